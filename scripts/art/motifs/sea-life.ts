import { mix, shade, tint } from '../paints';
import { bright, type Motif } from '../pen';
import { blade, ellipse, repeat, scatter, times } from '../shapes';

// Swimmers are centred on (0, 0) and face right.

export const dolphin: Motif = ({ fill, clip, dot, line }, colour = mix('slate', 'blue', 0.4)) => {
  fill(
    'M-30-84Q-40-130-76-150Q-10-150 34-92ZM-176 50Q-220 50-250 84Q-206 90-186 78Q-180 110-150 128Q-146 84-160 50Z',
    shade(colour, 0.2),
  );
  const body =
    'M-186 66C-150-50-50-104 50-96C120-90 166-56 176-20L216 6Q216 20 196 18C130 10 90 4 30 0C-50-4-110 20-164 72Z';
  fill(body, colour);
  clip(body, () => fill('M-170 70C-90-30 60-50 216 14V80Z', mix('silver', 'white', 0.5)));
  fill('M70-20Q50 40 6 56Q14 10 30-24Z', shade(colour, 0.2));
  line('M-70-62Q0-94 80-78', tint(colour, 0.5), 6, 0.7);
  dot(142, -30, 5.5, 'ink');
};

export const fish: Motif = ({ fill, dot }, colour = 'yellow') => {
  fill('M-30 0L-58-20Q-50 0-58 20ZM-10-16L4-32 18-16Z', shade(colour, 0.14));
  fill('M-40 0Q10-42 52 0Q10 38-40 0Z', colour);
  dot(32, -3, 3.5, 'ink');
};

export const shoal: Motif = (pen, colour = 'silver') => {
  const one = pen.stamp(() => fish(pen, colour));
  for (const [x, y] of scatter(pen.random, 15, [0, 0], 190, 74)) one(x, y - x * 0.16, pen.random(0.34, 0.52), -10);
};

export const koi: Motif = ({ fill, clip }, colour = 'orange') => {
  fill(
    blade([-66, 8], -70, 44, 16) +
      blade([-66, 8], -124, 44, 16) +
      blade([30, 0], -40, 44, 14) +
      blade([30, 0], -140, 44, 14),
    'peach',
  );
  const body = 'M-74 10Q0-30 56-16Q84 0 56 14Q0 22-74 10Z';
  fill(body, 'white');
  clip(body, () => fill(ellipse(44, -4, 22, 18) + ellipse(-14, 4, 24, 20), colour));
};

export const manta: Motif = ({ both, fill, line }, colour = 'navy') => {
  line('M0 80Q10 190-20 280', colour, 6);
  both(() => {
    fill('M1-96H-26Q-28-130-44-128Q-56-110-52-84C-130-84-220-40-290 40C-190 10-110 30-40 90L1 110Z', colour);
    fill('M1-80H-40C-100-66-170-36-220 6C-150-4-90 20-32 72L1 88Z', mix('white', 'sky', 0.35));
    line(repeat(4, (n) => `M-44 ${-34 + n * 15}q12 6 26 3`) + 'M-24-62Q-12-56 0-56', 'slate', 3.5);
  });
};

export const whaleShark: Motif = ({ fill, clip, dots, random }, colour = 'blue') => {
  fill('M-40-56L-90-116Q-30-106 20-62ZM-220 0L-300-104Q-290-30-262 4L-290 70Z', shade(colour, 0.2));
  const body = 'M-250-6C-120-50 40-84 200-44Q262-26 256 4C220 60 0 76-250 14Z';
  fill(body, colour);
  clip(body, () => fill('M-250 14Q40 30 260 0V90H-250Z', 'silver'));
  fill('M110 24Q70 100 0 120Q30 70 40 26Z', shade(colour, 0.2));
  dots(scatter(random, 46, [20, -18], 180, 30), 3.6, 'white');
  dots([[216, -12]], 5, 'ink');
};

export const sunfish: Motif = ({ fill, clip, dot, dots, line, random }, colour = mix('periwinkle', 'stone', 0.45)) => {
  fill('M-100-90Q-120-200-90-280Q-30-210-10-120ZM-100 90Q-120 200-90 280Q-30 210-10 120Z', shade(colour, 0.3));
  fill(`M-110-110q-60 0-56 44q-34 20-14 46q-22 20 0 42q-18 28 14 44q0 46 56 44Z`, shade(colour, 0.18));
  const body = 'M-120-108C0-170 170-120 206-10L196 6 204 22C160 130 0 166-120 108Q-150 0-120-108Z';
  fill(body, colour);
  clip(body, () => fill('M-150 50Q40 90 210 6V170H-150Z', mix('silver', 'white', 0.5)));
  dots(scatter(random, 20, [-20, -50], 96, 54), 6, 'white', 0.45);
  fill('M50 0Q0-50-14-10Q0 26 50 14Z', shade(colour, 0.3));
  line('M76-14q-10 18 0 36', shade(colour, 0.4), 5);
  dot(130, -30, 19, 'white');
  dot(133, -30, 11, 'ink');
};

export const jellyfish: Motif = ({ fill, line, glow }, colour = 'pink') => {
  glow(0, 0, 120, colour, 0.4);
  line(
    repeat(5, (n) => `M${n * 16 - 32} 10q-14 30 0 56t0 ${40 + (n % 2) * 26}`),
    bright(colour),
    4,
    0.75,
  );
  fill(`M-56 10C-60-70 60-70 56 10${repeat(4, () => 'q-14 14-28 0')}Z`, bright(colour));
};

export const whaleSkeleton: Motif = ({ line, fill }, colour = 'cream') => {
  const spineY = (x: number) => -40 + ((x - 40) / 400) ** 2 * 110;
  fill(
    'M436 16C380-70 200-130 0-110S-280-30-360 40L-450 0Q-430 50-396 76Q-410 120-390 170L-340 92C-200 90-100 170 60 160S400 110 436 16Z',
    'sky',
    0.2,
  );
  line('M-220 0V-500M220-30V-500', 'stone', 2);
  times(3, (part) =>
    line(
      repeat(8, (n) => {
        const x = 150 - (part * 8 + n) * 23;
        return `M${x} ${spineY(x) + 6}l-5 ${-36 + (part * 8 + n) * 1.2}`;
      }),
      colour,
      15 - part * 2,
    ),
  );
  line(
    repeat(10, (n) => `M${136 - n * 25} -30q-46 50 ${-16 - n} ${150 - (n - 3) ** 2 * 2}`),
    colour,
    9,
  );
  fill('M156-66Q210-96 260-60Q350-44 420 6Q320-14 240 0Q180 20 156-10Z', colour);
  line('M186 20Q300 96 416 30', colour, 15);
  line('M130 50L96 120M96 120L30 190M96 120L48 200M96 120L70 196', shade(colour, 0.14), 10);
  fill(ellipse(214, -30, 15, 11), shade(colour, 0.6));
};

/** Stands on (0, 0). */
export const crab: Motif = ({ both, line, fill, dot, solid }, colour = 'red') => {
  both(() => {
    line('M-70-70L-136-76-166-30M-70-54L-122-44-138-4M-60-40L-94-24-100 4M-62-94L-116-130', shade(colour, 0.16), 13);
    fill('M-108-122C-170-130-170-200-128-222L-124-176-92-210C-70-170-80-136-108-122Z', colour);
    line('M-26-116v-24', colour, 8);
    dot(-26, -146, 12, 'white');
    dot(-25, -146, 6, 'ink');
  });
  solid(ellipse(0, -74, 88, 52), colour, 'M-90-60Q0-20 90-80V0H-90Z');
  line('M-18-84q18 14 36 0', shade(colour, 0.5), 4);
};
