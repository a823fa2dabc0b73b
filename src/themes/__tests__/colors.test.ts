import { darkColors, lightColors } from '../colors';

const PLAIN_BACKGROUNDS = ['background', 'surface', 'tint'];
const ALL_BACKGROUNDS = [...PLAIN_BACKGROUNDS, 'successContainer', 'errorContainer', 'warningContainer'];

function createPairs(foregrounds, backgrounds) {
  return foregrounds.flatMap((foreground) => backgrounds.map((background) => [foreground, background]));
}

const TEXT_PAIRS = [
  ...createPairs(['onSurface', 'onSurfaceVariant', 'primary'], ALL_BACKGROUNDS),
  ...createPairs(['success', 'error', 'warning'], PLAIN_BACKGROUNDS),
  ['success', 'successContainer'],
  ['error', 'errorContainer'],
  ['warning', 'warningContainer'],
  ['onPrimary', 'primary'],
  ['onAppBar', 'appBar'],
  ['onSurfaceVariant', 'outlineVariant'],
  ['inverseOnSurface', 'inverseSurface'],
];

/** Relative luminance as defined by WCAG 2. */
function calculateLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5]
    .map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrastRatio(...hexColors) {
  const luminances = hexColors.map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('%s palette', (_, palette) => {
  it.each(TEXT_PAIRS)('has a contrast of 4.5 or more for %s text on %s', (foreground, background) => {
    expect(calculateContrastRatio(palette[foreground], palette[background])).toBeGreaterThanOrEqual(4.5);
  });

  it.each(PLAIN_BACKGROUNDS)('has a contrast of 3 or more for control outlines on %s', (background) => {
    expect(calculateContrastRatio(palette.outline, palette[background])).toBeGreaterThanOrEqual(3);
  });
});
