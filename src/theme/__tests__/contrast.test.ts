import { colors } from '@/theme/tokens';

const MIN_CONTRAST = 4.5;
const SURFACES = ['page', 'card', 'raised'];
const TONES = ['accent', 'green', 'amber', 'red'];

function parseColor(hex) {
  const [red, green, blue, alpha = 1] = hex
    .match(/\w\w/g)
    .map((channel) => parseInt(channel, 16) / 255);
  return { channels: [red, green, blue], alpha };
}

/** The WCAG relative luminance of `name` drawn over `surfaceName`. */
function getLuminance(name, surfaceName = name) {
  const { channels, alpha } = parseColor(colors[name]);
  const surface = parseColor(colors[surfaceName]).channels;
  const [red, green, blue] = channels
    .map((channel, index) => channel * alpha + surface[index] * (1 - alpha))
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(first, second) {
  return (Math.max(first, second) + 0.05) / (Math.min(first, second) + 0.05);
}

function listPairs(firstNames, secondNames) {
  return firstNames.flatMap((first) => secondNames.map((second) => [first, second]));
}

test.each([
  ...listPairs(['text', 'textSecondary', ...TONES], SURFACES),
  ...listPairs(['onAccent'], [...TONES, 'accentLight', 'accentDark']),
])('%s is readable on %s', (text, background) => {
  expect(getContrast(getLuminance(text), getLuminance(background))).toBeGreaterThanOrEqual(
    MIN_CONTRAST,
  );
});

test.each(listPairs(TONES, ['page', 'card']))(
  '%s and secondary text are readable on its tint over %s',
  (tone, surface) => {
    const background = getLuminance(`${tone}Tint`, surface);
    expect(getContrast(getLuminance(tone), background)).toBeGreaterThanOrEqual(MIN_CONTRAST);
    expect(getContrast(getLuminance('textSecondary'), background)).toBeGreaterThanOrEqual(
      MIN_CONTRAST,
    );
  },
);
