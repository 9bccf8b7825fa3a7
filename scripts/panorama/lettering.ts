import sharp from 'sharp';
import { type Colour, hex } from '../art/paints';
import type { Pen } from '../art/pen';

const FONT_FILE = require.resolve('pretendard/dist/public/static/Pretendard-SemiBold.otf');
/** Set large and shrunk, because small type is spaced unevenly. */
const OVERSAMPLING = 3;

export interface Lettering {
  width: number;
  draw(pen: Pen, left: number, middle: number): void;
}

const escapeMarkup = (text: string) => text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');

/** One line in the app's typeface. SVG text would be set in whichever fonts the machine has. */
export async function letter(words: string, size: number, colour: Colour): Promise<Lettering> {
  const text = `<span foreground="${hex(colour)}">${escapeMarkup(words)}</span>`;
  const { data, info } = await sharp({
    text: { text, font: `Pretendard SemiBold ${size * OVERSAMPLING}`, fontfile: FONT_FILE, rgba: true },
  })
    .png({ compressionLevel: 1 })
    .toBuffer({ resolveWithObject: true });
  const [width, height] = [info.width / OVERSAMPLING, info.height / OVERSAMPLING];
  return { width, draw: (pen, left, middle) => pen.image(data, left, middle - height / 2, width, height) };
}
