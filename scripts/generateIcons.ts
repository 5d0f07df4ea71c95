import { mkdir } from 'node:fs/promises';
import path from 'node:path';

import sharp from 'sharp';

import { palette } from '@/theme/palette';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../assets/branding');

// Coordinates are on a square canvas whose origin is its centre.
const CANVAS_SIZE = 1024;
const RING_RADIUS = 318;
const RING_WIDTH = 100;
const RING_FILL_FRACTION = 0.8;
const MARK_DIAMETER = 2 * RING_RADIUS + RING_WIDTH;

// Android masks adaptive icons to a circle of at least 66 dp in a 108 dp layer.
const ADAPTIVE_MARK_SCALE = ((54 / 108) * CANVAS_SIZE) / MARK_DIAMETER;
const FULL_BLEED_MARK_SCALE = (0.96 * CANVAS_SIZE) / MARK_DIAMETER;

const GRADIENTS = `
  <linearGradient id="accent" gradientUnits="userSpaceOnUse" x1="0" y1="-368" x2="0" y2="368">
    <stop stop-color="${palette.accentLight}"/><stop offset="1" stop-color="${palette.accentDark}"/>
  </linearGradient>
  <linearGradient id="metal" gradientUnits="userSpaceOnUse" x1="0" y1="-120" x2="0" y2="120">
    <stop stop-color="#FFFFFF"/><stop offset="1" stop-color="${palette.text}"/>
  </linearGradient>
  <linearGradient id="page" x2="0" y2="1">
    <stop stop-color="${palette.card}"/><stop offset="0.8" stop-color="${palette.page}"/>
  </linearGradient>`;

interface MarkPaint {
  ring: string;
  dumbbell: string;
}

const COLOR_PAINT: MarkPaint = { ring: 'url(#accent)', dumbbell: 'url(#metal)' };
const MONOCHROME_PAINT: MarkPaint = { ring: '#FFFFFF', dumbbell: '#FFFFFF' };

function drawRing(paint: string): string {
  const endAngle = 2 * Math.PI * RING_FILL_FRACTION;
  const endX = RING_RADIUS * Math.sin(endAngle);
  const endY = -RING_RADIUS * Math.cos(endAngle);
  return `<g fill="none" stroke="${paint}" stroke-width="${RING_WIDTH}" stroke-linecap="round">
    <circle r="${RING_RADIUS}" opacity="0.16"/>
    <path d="M 0 ${-RING_RADIUS} A ${RING_RADIUS} ${RING_RADIUS} 0 1 1 ${endX} ${endY}"/>
  </g>`;
}

function drawRoundedBar(centerX: number, width: number, height: number): string {
  return `<rect x="${centerX - width / 2}" y="${-height / 2}" width="${width}" height="${height}" rx="20"/>`;
}

function drawDumbbell(paint: string): string {
  const plates = [-1, 1].map(
    (side) => drawRoundedBar(side * 98, 60, 224) + drawRoundedBar(side * 163, 46, 136),
  );
  return `<g fill="${paint}" transform="rotate(-45)">${drawRoundedBar(0, 200, 48)}${plates.join('')}</g>`;
}

function drawMark(paint: MarkPaint, scale: number): string {
  return `<g transform="scale(${scale})">${drawRing(paint.ring)}${drawDumbbell(paint.dumbbell)}</g>`;
}

function drawBackground(cornerRadius: number): string {
  const origin = -CANVAS_SIZE / 2;
  return `<rect x="${origin}" y="${origin}" width="${CANVAS_SIZE}" height="${CANVAS_SIZE}" rx="${cornerRadius}" fill="url(#page)"/>`;
}

function renderImage(content: string): sharp.Sharp {
  const origin = -CANVAS_SIZE / 2;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${origin} ${origin} ${CANVAS_SIZE} ${CANVAS_SIZE}">
    <defs>${GRADIENTS}</defs>${content}
  </svg>`;
  return sharp(Buffer.from(svg)).png({ compressionLevel: 9 });
}

async function generateIcons(): Promise<void> {
  const images = {
    // The App Store refuses an icon with an alpha channel.
    icon: renderImage(drawBackground(0) + drawMark(COLOR_PAINT, 1)).removeAlpha(),
    'adaptive-icon': renderImage(drawMark(COLOR_PAINT, ADAPTIVE_MARK_SCALE)),
    'monochrome-icon': renderImage(drawMark(MONOCHROME_PAINT, ADAPTIVE_MARK_SCALE)),
    splash: renderImage(drawMark(COLOR_PAINT, FULL_BLEED_MARK_SCALE)),
    favicon: renderImage(drawBackground(224) + drawMark(COLOR_PAINT, 1.1)).resize(96),
  };
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  for (const [name, image] of Object.entries(images)) {
    await image.toFile(path.join(OUTPUT_DIRECTORY, `${name}.png`));
  }
}

void generateIcons();
