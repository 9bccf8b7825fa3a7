import { mix, shade, tint } from '../paints';
import { type Motif, rightOf } from '../pen';
import { blade, ellipse, polar, repeat, scatter, times, xy } from '../shapes';

export const pony: Motif = ({ fill, line, dot, solid }, colour = 'wood') => {
  const dark = shade(colour, 0.6);
  line('M-56-104L-50-56-58-6M44-100L56-54 50-6', shade(colour, 0.3), 15);
  fill('M-92-156C-140-160-132-90-150-50C-104-60-106-110-90-130Z', dark);
  line('M-78-110L-90-56-86-6M30-100L28-6', colour, 17);
  solid(
    'M-60-168Q-10-156 30-172Q56-224 96-240L104-262 116-236Q136-214 158-180Q160-160 140-160L104-180Q84-150 74-112Q60-84 20-86Q-20-80-50-92L-84-70Q-128-150-60-168Z',
    colour,
    'M-60-100Q20-96 80-130V-70H-60Z',
  );
  fill('M104-244Q40-240 14-168L40-176 46-194 62-196 70-214 88-216 116-226Z', dark);
  line('M-88-3h5M26-3h5M-59-3h4M49-3h4', dark, 15);
  dot(120, -208, 4, 'ink');
};

export const deer: Motif = ({ fill, line, dot, solid, oval }, colour = 'ochre') => {
  line('M-54-130L-52-70-62-4M40-126L56-66 52-4', shade(colour, 0.3), 10);
  line(
    'M78-296L70-340 76-384M71-334L48-358M73-356L94-374M94-296L104-336 122-366M103-332L128-338',
    colour === 'white' ? 'silver' : 'bark',
    7,
  );
  line('M-82-130L-100-72-92-4M28-126L26-4', colour, 12);
  fill(blade([74, -284], -56, 56, 22), shade(colour, 0.14));
  solid(
    'M-70-196Q-10-184 30-198Q52-230 62-276Q76-306 104-296L152-262Q154-246 136-246L100-250Q92-200 74-150Q60-112 20-112Q-20-108-52-122L-92-90Q-130-180-70-196Z',
    colour,
    'M-56-130Q20-120 84-170V-90H-56Z',
  );
  fill('M100-250Q94-206 80-170Q74-220 100-250Z', 'cream');
  oval(-102, -168, 12, 22, 'white');
  dot(106, -276, 5, 'ink');
  dot(150, -256, 6.5, 'ink');
};

export const gulls: Motif = ({ fill, stamp }, colour = 'white') => {
  const gull = stamp(() => fill('M-44-8Q-18-26 0-2Q20-30 48-18Q20-16 1 9Q-18-12-44-8Z', colour));
  gull(0, 0);
  gull(92, -44, 0.7, 12);
  gull(-70, -58, 0.55, -8);
};

export const egret: Motif = ({ fill, line, dot, solid }) => {
  line('M-6-100V0M10-100L22-56 12 0', 'basalt', 4);
  line('M30-140C70-170 14-200 30-240Q38-254 52-246', 'white', 15);
  solid('M-84-84Q-50-164 14-160Q54-150 38-118Q10-88-84-84Z', 'white', 'M-90-84Q-10-100 20-134Q20-90-20-80Z');
  fill('M56-254l50 14-52 2Z', 'gold');
  dot(48, -248, 2.5, 'ink');
};

/** A warbling white-eye, which feeds on camellias in winter. */
export const songbird: Motif = ({ fill, line, dot, clip }, colour = 'lime') => {
  line('M-4-24V0M14-24V0', 'bark', 4);
  const body = 'M-110-24L-50-66Q-24-104 14-116Q34-148 64-132Q84-118 76-90Q70-20 0-20Q-30-22-50-38Z';
  fill(body, colour);
  clip(body, () => {
    fill(ellipse(24, -26, 60, 36), 'cream');
    fill(ellipse(72, -84, 26, 24), 'yellow');
  });
  fill(blade([22, -88], -116, 100, 36), shade(mix(colour, 'leaf', 0.5), 0.1));
  fill('M76-120l28 8-26 8Z', 'basalt');
  dot(56, -114, 10, 'white');
  dot(56, -114, 5.5, 'ink');
};

export const mandarinDuck: Motif = ({ fill, line, dot }) => {
  line('M-120 2H110M-70 16H60', 'white', 5, 0.6);
  fill('M-124-66Q-70-50 20-70H76Q104-30 70 0H-60Q-100-20-124-66Z', 'straw');
  fill('M30-70H76Q104-30 70 0H36Z', 'plum');
  fill('M-110-60Q-40-90 30-70Q-20-30-110-60Z', 'teal');
  fill('M-60-52Q-70-104-34-112Q-10-80-6-54Z', 'orange');
  line('M30-62Q22-30 34-4', 'white', 6);
  fill('M0-88Q30-156 72-142Q96-130 90-100L60-80Z', 'pine');
  fill('M14-92Q46-136 84-122L88-100Z', 'white');
  fill('M22-92L88-106Q84-60 52-60Z', 'orange');
  fill('M88-114l30 14-30 4Z', 'red');
  dot(70, -116, 4, 'ink');
};

export const owl: Motif = ({ solid, both, fill, dot, line, oval, random }, colour = 'ochre') => {
  solid('M-40 0C-130-40-124-180-96-230C-120-330-60-350 0-350S120-330 96-230C124-180 130-40 40 0Z', colour, rightOf(70));
  oval(0, -110, 68, 100, tint(colour, 0.5));
  line(
    scatter(random, 22, [0, -112], 52, 78)
      .map((point) => `M${xy(point)}v15`)
      .join(''),
    'wood',
    5,
  );
  both(() => {
    fill('M-98-220C-150-150-120-40-64 10Q-50-130-98-220Z', 'bark');
    line('M-106-160q0 40 14 70M-88-130q0 40 10 70', colour, 4);
    dot(-44, -266, 48, tint(colour, 0.62));
    dot(-42, -268, 26, 'orange');
    dot(-42, -268, 14, 'ink');
    dot(-47, -274, 4.5, 'white');
    fill('M2-268Q-30-330-122-392Q-110-330-84-310Q-40-306 2-268Z', 'bark');
    line('M-40-6v18m14-18v20m14-20v18', 'gold', 9);
  });
  fill('M-12-254Q0-270 12-254L0-220Z', 'ink');
};

export const peacock: Motif = ({ fill, dots, line, oval, dot }) => {
  const base = [0, -50] as const;
  fill(
    repeat(17, (n) => blade(base, n * 12 - 96, 250, 54)),
    'pine',
  );
  fill(
    repeat(16, (n) => blade(base, n * 12 - 90, 196, 30)),
    'lagoon',
  );
  fill(
    repeat(11, (n) => blade(base, n * 18 - 90, 110, 22)),
    'lime',
  );
  const eyes = [...times(15, (n) => polar(n * 13 - 91, 200, base)), ...times(10, (n) => polar(n * 19 - 85, 142, base))];
  dots(eyes, 15, 'gold');
  dots(eyes, 8.5, 'navy');
  line('M-10-30V0M10-30V0M0-176l-10-22M0-176v-26M0-176l10-22', 'navy', 4);
  oval(0, -66, 33, 44, 'blue');
  line('M0-90Q-8-130 0-164', 'blue', 24);
  fill('M10-172l22 9-22 6Z', 'gold');
  dot(3, -167, 3.5, 'white');
};

/** In flight, with an olive sprig. Centred on its body. */
export const dove: Motif = ({ fill, dot, line, solid }) => {
  fill(
    repeat(5, (n) => blade([30, -10], 14 - n * 11, 250 - n * 14, 44)),
    'silver',
  );
  fill(
    repeat(5, (n) => blade([-60, 44], -92 - n * 11, 190, 36)),
    'white',
  );
  solid(
    'M-110 50Q-20 0 70-30Q96-90 146-76Q176-64 174-34Q160 0 140 30Q80 120-110 70Z',
    'white',
    'M-110 66Q70 90 160 0V130H-110Z',
  );
  fill(
    repeat(7, (n) => blade([50, 20], -20 - n * 10, 310 - n * 18, 52)),
    'white',
  );
  fill('M170-56l36 14-34 10Z', 'coral');
  dot(146, -52, 6, 'ink');
  line('M196-42Q230-10 236 50', 'pine', 4);
  fill(
    repeat(5, (n) => blade([212 + n * 6, -24 + n * 18], n % 2 ? 220 : 110, 46, 16)),
    'leaf',
  );
};

export const butterfly: Motif = ({ both, fill, line }, colour = 'yellow') => {
  both(() => {
    fill('M0 0C-20-60-70-56-60-14Q-50 4 0 0Z', colour);
    fill('M0 0C-60 0-50 56-18 40Q-4 28 0 0Z', shade(colour, 0.12));
  });
  line('M0-16V22', 'bark', 6);
};
