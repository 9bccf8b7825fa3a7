/** One box of paints for every picture, so that 110 covers read as one set. */
const PAINTS = {
  white: '#fffdf6',
  cream: '#f7ecd2',
  sand: '#f3e2b8',
  gold: '#eebf55',
  straw: '#d6ac62',
  ochre: '#c58f4c',
  wood: '#9a6540',
  bark: '#5e4034',
  clay: '#b85c3c',
  red: '#d9402f',
  wine: '#9c2a3a',
  coral: '#f07f62',
  peach: '#fbc9a0',
  orange: '#f68e22',
  yellow: '#f9d03a',
  pink: '#f6b0c0',
  rose: '#e2578a',
  violet: '#8a6fcb',
  plum: '#4b3568',
  periwinkle: '#8fa6ee',
  blue: '#2f74c0',
  navy: '#17335c',
  sky: '#a9dbee',
  aqua: '#6fdcd0',
  lagoon: '#25b0b8',
  teal: '#0f7482',
  mint: '#bfe8cf',
  lime: '#b4d35c',
  grass: '#79b456',
  leaf: '#3f9156',
  pine: '#226548',
  forest: '#143f38',
  moss: '#7d9147',
  silver: '#d5dde0',
  concrete: '#b9bab4',
  stone: '#858a8c',
  slate: '#58636b',
  basalt: '#3a4049',
  ink: '#17242a',
} as const;

export type PaintName = keyof typeof PAINTS;
export type Hex = `#${string}`;
export type Colour = PaintName | Hex;
export const PAINT_NAMES = Object.keys(PAINTS) as PaintName[];

const isHex = (colour: Colour): colour is Hex => colour.startsWith('#');
export const hex = (colour: Colour): Hex => (isHex(colour) ? colour : PAINTS[colour]);

function blend(first: Colour, second: Colour, rule: (a: number, b: number) => number): Hex {
  const channel = (colour: Colour, at: number) => parseInt(hex(colour).slice(at, at + 2), 16);
  const channels = [1, 3, 5].map((at) => Math.round(rule(channel(first, at), channel(second, at))));
  return `#${Buffer.from(channels).toString('hex')}`;
}

export const mix = (from: Colour, to: Colour, amount: number) => blend(from, to, (a, b) => a + (b - a) * amount);
export const multiply = (colour: Colour, filter: Colour) => blend(colour, filter, (a, b) => (a * b) / 255);
/** Shadows lean to blue and highlights to yellow, as they do in daylight. */
export const shade = (colour: Colour, amount = 0.22) => mix(colour, multiply(colour, '#14285a'), amount);
export const tint = (colour: Colour, amount = 0.22) => mix(colour, '#fff6cf', amount);

/** Brighter without turning pale, as leaves are in the sun. */
export const sunlit = (colour: Colour, amount: number) =>
  blend(colour, '#a08c00', (a, warm) => Math.min(255, a + (a * (1.6 - a / 200) + warm * (1 - a / 255)) * amount));
