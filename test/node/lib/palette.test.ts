import { PALETTES } from '@/lib/palette';

function luminance(hex) {
  const [r, g, b] = [1, 3, 5]
    .map((start) => parseInt(hex.slice(start, start + 2), 16) / 255)
    .map((c) => (c <= 0.04045 ? c / 12.92 : ((c + 0.055) / 1.055) ** 2.4));
  return 0.2126 * r + 0.7152 * g + 0.0722 * b + 0.05;
}
const contrast = (a, b) => Math.max(luminance(a) / luminance(b), luminance(b) / luminance(a));

const MOODS = ['accent', 'good', 'warn', 'bad', 'muted'];
const PAIRS = [
  ...['paper', 'card', 'sunken'].flatMap((ground) => ['ink', ...MOODS].map((text) => [text, ground])),
  ...MOODS.flatMap((mood) => [mood, 'ink', 'muted'].map((text) => [text, `${mood}Tint`])),
  ['onAccent', 'accent'],
  ['onInverse', 'inverse'],
  ['ink', 'sea'],
  ['muted', 'land'],
];

test.each(Object.entries(PALETTES))('text in the %s theme has enough contrast', (name, palette) => {
  const least = name.endsWith('Contrast') ? 7 : 4.5;
  expect(PAIRS.filter(([text, ground]) => !(contrast(palette[text], palette[ground]) >= least))).toEqual([]);
});
