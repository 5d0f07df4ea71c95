import { DataTexture, LinearFilter, LinearMipmapLinearFilter, MathUtils } from 'three';

// u crosses the fibres and v follows them. The pattern varies slowly along v, so only a few rows
// are computed, which is fast without a JIT.
const WIDTH = 1024;
const NOISE_ROW_COUNT = 8;
/** Repeating each row stops the first mipmap levels from averaging different rows. */
const ROW_REPEAT_COUNT = 4;
const HEIGHT = NOISE_ROW_COUNT * ROW_REPEAT_COUNT;
const CHANNEL_COUNT = 4;
const MIN_GRAY = 0.72;

const OCTAVES = [
  { cellCount: 110, weight: 0.55 },
  { cellCount: 260, weight: 0.45 },
];

function createNoiseRow(rowIndex: number): Float32Array {
  const row = new Float32Array(WIDTH);
  for (const { cellCount, weight } of OCTAVES) {
    const lattice = Array.from({ length: cellCount + 1 }, (_, index) =>
      MathUtils.seededRandom(rowIndex * WIDTH + cellCount + index),
    );
    row.forEach((value, column) => {
      const position = (column * cellCount) / WIDTH;
      const cell = Math.floor(position);
      const blend = MathUtils.smoothstep(position, cell, cell + 1);
      row[column] =
        value + weight * MathUtils.lerp(lattice[cell] ?? 0, lattice[cell + 1] ?? 0, blend);
    });
  }
  return row;
}

/** Deterministic grey value noise, stretched along the fibres. */
export function createFiberTexture(): DataTexture {
  const pixels = new Uint8Array(WIDTH * HEIGHT * CHANNEL_COUNT);
  const rowPixels = new Uint8Array(WIDTH * CHANNEL_COUNT).fill(255);
  for (let rowIndex = 0; rowIndex < HEIGHT; rowIndex += 1) {
    if (rowIndex % ROW_REPEAT_COUNT === 0) {
      createNoiseRow(rowIndex).forEach((noise, column) => {
        const offset = column * CHANNEL_COUNT;
        rowPixels.fill(255 * MathUtils.lerp(MIN_GRAY, 1, noise), offset, offset + 3);
      });
    }
    pixels.set(rowPixels, rowIndex * rowPixels.length);
  }
  const texture = new DataTexture(pixels, WIDTH, HEIGHT);
  texture.generateMipmaps = true;
  texture.minFilter = LinearMipmapLinearFilter;
  texture.magFilter = LinearFilter;
  texture.needsUpdate = true;
  return texture;
}
