import { describe, expect, it } from 'vitest';

import { palettes } from './tokens';

function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5]
    .map(index => parseInt(hexColor.slice(index, index + 2), 16) / 255)
    .map(channel => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor, secondColor) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const textColors = ['ink', 'muted', 'brandText', 'good', 'bad'];
const backgrounds = ['page', 'panel', 'peach', 'produce', 'grocery', 'cheese', 'butcher', 'fish'];
const colorPairs = [
  ...textColors.flatMap(text => backgrounds.map(background => [text, background])),
  ['onBrand', 'brand'],
  ['brandTextInverse', 'ink'],
];

describe.each(Object.entries(palettes))('%s palette', (_scheme, palette) => {
  it.each(colorPairs)('gives %s on %s a contrast ratio of 4.5', (text, background) => {
    expect(getContrastRatio(palette[text], palette[background])).toBeGreaterThanOrEqual(4.5);
  });
});
