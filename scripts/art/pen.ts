import type { Light } from './lights';
import { type Colour, hex, mix, multiply, shade } from './paints';
import { type Random, seededRandom } from './random';
import { type Point, xy } from './shapes';

/** A colour, which the scene's light will tint, or a finished SVG paint. */
type Paint = Colour | { svg: string };
type Draw = () => void;
type Scale = number | readonly [x: number, y: number];
export type Stamp = (x: number, y: number, scale?: Scale, turn?: number) => void;

export interface Pen {
  light: Light;
  random: Random;
  fill(outline: string, paint: Paint, opacity?: number): void;
  line(course: string, paint: Paint, width: number, opacity?: number): void;
  /** A filled outline with rounded corners. */
  soft(outline: string, paint: Paint, radius: number): void;
  /** A filled outline that is darker where `shadow` overlaps it. */
  solid(outline: string, colour: Colour, shadow: string): void;
  box(x: number, y: number, width: number, height: number, paint: Paint, radius?: number): void;
  oval(x: number, y: number, rx: number, ry: number, paint: Paint, opacity?: number): void;
  dot(x: number, y: number, radius: number, paint: Paint, opacity?: number): void;
  dots(points: Point[], radius: number, paint: Paint, opacity?: number): void;
  glow(x: number, y: number, radius: number, colour: Colour, opacity?: number): void;
  image(png: Buffer, x: number, y: number, width: number, height: number): void;
  /** A gradient from top to bottom. `null` is transparent. */
  fade(...stops: (Paint | null)[]): Paint;
  at(x: number, y: number, scale: Scale, draw: Draw, turn?: number): void;
  clip(outline: string, draw: Draw): void;
  faint(opacity: number, draw: Draw): void;
  /** Draws one half of something symmetrical, then its mirror image. */
  both(draw: Draw): void;
  /** Draws once, to be placed many times. */
  stamp(draw: Draw): Stamp;
}

/** Stands on (0, 0), lit from the left. At size 1 a cover's main subject is 300 to 500 units tall. */
export type Motif = (pen: Pen, colour?: Colour) => void;

/** A colour that gives its own light, and so ignores the time of day. */
export const bright = (colour: Colour): Paint => ({ svg: hex(colour) });

/** The right-hand side of a motif, as the `shadow` of `solid`. */
export const rightOf = (x: number) => `M${x} -900H900V900H${x}Z`;

const whole = Math.round;
const fine = (value: number) => Number(value.toFixed(2));
const compact = (path: string) =>
  path
    .replace(/-?\d+(\.\d+)?(e-\d+)?/g, (number) => ` ${whole(Number(number))}`)
    .replace(/ +/g, ' ')
    .replace(/ ?([a-z]) ?| (-)/gi, '$1$2');
const alpha = (name: string, opacity = 1) => (opacity < 1 ? ` ${name}="${fine(opacity)}"` : '');

function transform(x: number, y: number, scale: Scale = 1, turn = 0): string {
  const factors = [scale].flat().map(fine).join(' ');
  return `transform="translate(${fine(x)} ${fine(y)})${turn ? `rotate(${fine(turn)})` : ''}${factors === '1' ? '' : `scale(${factors})`}"`;
}

export interface Sheet {
  /** `haze` is 0 close by and 1 at the limit of sight. What is `lit` keeps its daytime colours. */
  pen(seed: string, air?: { haze?: number; lit?: boolean }): Pen;
  toSvg(left: number, top: number, width: number, height: number): string;
}

export function createSheet(light: Light): Sheet {
  const ids = new Map<string, string>();
  let marks: string[] = [];
  const add = (mark: string) => void marks.push(mark);

  function define(element: string): string {
    const id = ids.get(element) ?? `a${ids.size.toString(36)}`;
    ids.set(element, id);
    return id;
  }

  function capture(draw: Draw): string {
    const outer = marks;
    marks = [];
    draw();
    const drawn = marks.join('');
    marks = outer;
    return drawn;
  }

  const makePen: Sheet['pen'] = (seed, { haze = 0, lit = false } = {}) => {
    const ink = (paint: Paint) =>
      typeof paint === 'string' ? mix(lit ? paint : multiply(paint, light.cast), light.haze, haze) : paint.svg;
    const filled = (paint: Paint, opacity?: number) => `fill="${ink(paint)}"${alpha('fill-opacity', opacity)}`;
    const stop = (offset: number, paint: Paint, opacity: number) =>
      `<stop offset="${fine(offset)}" stop-color="${ink(paint)}"${alpha('stop-opacity', opacity)}/>`;

    const pen: Pen = {
      light,
      random: seededRandom(seed),
      fill: (outline, paint, opacity) => add(`<path d="${compact(outline)}" ${filled(paint, opacity)}/>`),
      line: (course, paint, width, opacity) =>
        add(
          `<path d="${compact(course)}" stroke="${ink(paint)}" stroke-width="${fine(width)}"${alpha('stroke-opacity', opacity)}/>`,
        ),
      soft: (outline, paint, radius) =>
        add(
          `<path d="${compact(outline)}" ${filled(paint)} stroke="${ink(paint)}" stroke-width="${fine(radius * 2)}"/>`,
        ),
      solid(outline, colour, shadow) {
        pen.fill(outline, colour);
        pen.clip(outline, () => pen.fill(shadow, shade(colour)));
      },
      box: (x, y, width, height, paint, radius) =>
        add(
          `<rect x="${whole(x)}" y="${whole(y)}" width="${whole(width)}" height="${whole(height)}"${radius ? ` rx="${radius}"` : ''} ${filled(paint)}/>`,
        ),
      oval: (x, y, rx, ry, paint, opacity) =>
        add(
          `<ellipse cx="${whole(x)}" cy="${whole(y)}" rx="${whole(rx)}" ry="${whole(ry)}" ${filled(paint, opacity)}/>`,
        ),
      dot: (x, y, radius, paint, opacity) =>
        add(`<circle cx="${whole(x)}" cy="${whole(y)}" r="${fine(radius)}" ${filled(paint, opacity)}/>`),
      dots: (points, radius, paint, opacity) =>
        pen.line(points.map((point) => `M${xy(point)}h0`).join(''), paint, radius * 2, opacity),
      glow(x, y, radius, colour, opacity = 0.7) {
        const stops =
          stop(0, bright(colour), opacity) + stop(0.45, bright(colour), opacity * 0.36) + stop(1, bright(colour), 0);
        pen.dot(x, y, radius, { svg: `url(#${define(`<radialGradient>${stops}</radialGradient>`)})` });
      },
      image: (png, x, y, width, height) =>
        add(
          `<image ${transform(x, y)} width="${fine(width)}" height="${fine(height)}" href="data:image/png;base64,${png.toString('base64')}"/>`,
        ),
      fade(...paints) {
        const stops = paints.map((paint, index) =>
          stop(index / (paints.length - 1), paint ?? paints[index - 1] ?? paints[index + 1] ?? 'white', paint ? 1 : 0),
        );
        return { svg: `url(#${define(`<linearGradient x2="0" y2="1">${stops.join('')}</linearGradient>`)})` };
      },
      at: (x, y, scale, draw, turn) => add(`<g ${transform(x, y, scale, turn)}>${capture(draw)}</g>`),
      clip: (outline, draw) =>
        add(
          `<g clip-path="url(#${define(`<clipPath><path d="${compact(outline)}"/></clipPath>`)})">${capture(draw)}</g>`,
        ),
      faint: (opacity, draw) => add(`<g${alpha('opacity', opacity)}>${capture(draw)}</g>`),
      both(draw) {
        const half = pen.stamp(draw);
        half(0, 0);
        half(0, 0, [-1, 1]);
      },
      stamp(draw) {
        const id = define(`<g>${capture(draw)}</g>`);
        return (x, y, scale, turn = 0) =>
          add(`<use href="#${id}" ${transform(whole(x), whole(y), scale, whole(turn))}/>`);
      },
    };
    return pen;
  };

  return {
    pen: makePen,
    toSvg(left, top, width, height) {
      const definitions = [...ids].map(([element, id]) => element.replace(/^<\w+/, `$& id="${id}"`));
      const frame = `width="${width}" height="${height}" viewBox="${left} ${top} ${width} ${height}"`;
      return `<svg xmlns="http://www.w3.org/2000/svg" ${frame} fill="none" stroke-linecap="round" stroke-linejoin="round"><defs>${definitions.join('')}</defs>${marks.join('')}</svg>\n`;
    },
  };
}
