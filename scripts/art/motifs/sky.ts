import { mix, shade, tint } from '../paints';
import { bright, type Motif } from '../pen';
import { blade, ellipse, scatter } from '../shapes';

export const sun: Motif = ({ dot, glow, light }, colour = light.sun) => {
  glow(0, 0, 300, colour, 0.55);
  dot(0, 0, 132, bright(colour), 0.13);
  dot(0, 0, 98, bright(colour), 0.2);
  dot(0, 0, 70, bright(colour));
};

export const moon: Motif = (pen) => {
  sun(pen);
  pen.fill(
    ellipse(-24, -18, 15) + ellipse(22, 20, 19) + ellipse(20, -34, 8) + ellipse(-26, 30, 7),
    bright('gold'),
    0.22,
  );
};

/** A plain disc that sets a subject off from its background. */
export const disc: Motif = ({ dot }, colour = 'cream') => {
  dot(0, 0, 350, bright(colour), 0.18);
  dot(0, 0, 300, bright(colour));
};

export const cloud: Motif = ({ fill, clip, light }) => {
  const outline =
    'M-150 0a24 24 0 0 1 8-44a40 40 0 0 1 58-22a58 58 0 0 1 110-10a42 42 0 0 1 64 30a34 34 0 0 1 44 16a16 16 0 0 1 14 30Z';
  fill(outline, bright(light.cloud));
  clip(outline, () =>
    fill('M-170-8q50-22 96-8q40-26 90-6q50-22 150 0V9H-170Z', bright(mix(light.cloud, light.sky[0], 0.2))),
  );
};

export const cloudBank: Motif = ({ fill, fade, light }) => {
  const low = bright(mix(light.cloud, light.sky[2], 0.8));
  fill(
    'M-420 0a60 60 0 0 1 70-62a76 76 0 0 1 110-58a70 70 0 0 1 76-70a104 104 0 0 1 196-44a70 70 0 0 1 92 74a72 72 0 0 1 104 62a62 62 0 0 1 96 40a56 56 0 0 1 86 58Z',
    fade(bright(light.cloud), bright(light.cloud), low),
  );
  fill(
    'M-250 0a54 54 0 0 1 76-48a66 66 0 0 1 116-36a74 74 0 0 1 140 10a52 52 0 0 1 84 30a48 48 0 0 1 76 44Z',
    fade(bright(mix(light.cloud, light.sky[0], 0.2)), low),
  );
};

export const streaks: Motif = ({ line, light }) => {
  line('M-150 0H110M-70-22H40M-20 22H190', bright(light.cloud), 24, 0.7);
  line('M-210 30h110M150-8h60', bright(light.cloud), 10, 0.5);
};

export const mist: Motif = ({ box, fade, light }, colour = light.sky[2]) =>
  box(-620, -90, 1240, 180, fade(null, bright(colour), null));

export const stars: Motif = ({ dots, fill, random }, colour = 'white') => {
  dots(scatter(random, 70, [0, 0], 680, 230), 1.6, bright(colour), 0.7);
  dots(scatter(random, 19, [30, 0], 620, 210), 2.6, bright(colour));
  fill(
    scatter(random, 6, [0, 0], 520, 170)
      .map(([x, y]) => `M${x} ${y}q2 11 13 13q-11 2-13 13q-2-11-13-13q11-2 13-13`)
      .join(''),
    bright(colour),
  );
};

/** Shafts of light that fall from (0, 0). */
export const beams: Motif = ({ fill, fade, light }, colour = light.sun) =>
  fill(
    'M-90 0h40L130 760H-10ZM-20 0h22L290 760H220ZM30 0h46L560 760H380ZM110 0h18L720 760H650Z',
    fade(bright(colour), null),
    0.55,
  );

export const aurora: Motif = ({ fill, fade }, colour = 'aqua') => {
  fill('M-620-200H620V-90C420-170 300 40 60-20S-320-130-620 30Z', fade(null, bright('violet')), 0.7);
  fill(
    'M-620-150C-300-260-100-60 160-150S480-180 620-200V30C400-70 280 130 20 70S-360-20-620 120Z',
    fade(null, bright(colour)),
    0.75,
  );
};

export const snowfall: Motif = ({ dots, random }, colour = 'white') => {
  dots(scatter(random, 70, [0, 0], 700, 460), 3, bright(colour), 0.7);
  dots(scatter(random, 31, [20, 10], 680, 440), 5.5, bright(colour), 0.9);
};

export const petals: Motif = ({ fill, random }, colour = 'pink') =>
  fill(
    scatter(random, 26, [0, 0], 520, 260)
      .map((point) => blade(point, random(40, 160), random(16, 26), 12))
      .join(''),
    colour,
  );

export const planet: Motif = ({ at, clip, dot, line, glow }, colour = 'gold') => {
  glow(0, 0, 220, colour, 0.35);
  at(
    0,
    0,
    1,
    () => {
      line('M-140 0a140 36 0 0 1 280 0', bright(tint(colour, 0.4)), 16);
      dot(0, 0, 78, bright(colour));
      clip(ellipse(0, 0, 78), () =>
        line(
          'M-80-44q80 22 160 0M-80-10q80 22 160 0M-80 46q80 22 160 0',
          bright(shade(mix(colour, 'coral', 0.6), 0.05)),
          13,
        ),
      );
      line('M-140 0a140 36 0 0 0 280 0', bright(tint(colour, 0.7)), 16);
    },
    -18,
  );
};
