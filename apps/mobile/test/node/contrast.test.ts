import { expect, test } from 'vitest';
import { backdrop, colors, tones } from '@/theme/tokens';

// WCAG's relative luminance and contrast ratio.
function luminance(hex) {
  const [red, green, blue] = hex.match(/\w\w/g).map((pair) => {
    const share = parseInt(pair, 16) / 255;
    return share <= 0.04045 ? share / 12.92 : ((share + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}
const contrast = (text, ground) => (luminance(ground) + 0.05) / (luminance(text) + 0.05);

test.each(Object.entries(tones))(
  '%s text is readable on its fill, on a card and on the backdrop',
  (_, tone) => {
    const grounds = [tone.fill, colors.surface, ...backdrop];
    expect(grounds.filter((ground) => contrast(tone.text, ground) < 4.5)).toEqual([]);
  },
);
