import { mix, shade } from '../paints';
import { bright, type Motif } from '../pen';
import { blade, ellipse, puff, repeat, scatter, times, wavy } from '../shapes';
import { bush } from './trees';

/** Open water from the horizon at y = 0 to the foot of the picture. */
export const sea: Motif = ({ box, fill, line, fade, light, random }) => {
  const [far, near] = light.sea;
  box(-600, 0, 1200, 800, fade(bright(far), bright(near), bright(near), bright(shade(near))));
  times(3, (band) =>
    fill(
      `${wavy(-700 - band * 70, 46 + band * band * 34 + band * 50, 150 + band * 60, 7 + band * 7, 10)}v${22 + band * 22}H-700Z`,
      fade(bright(shade(near, 0.3)), null),
      0.25,
    ),
  );
  times(3, (band) =>
    line(
      repeat(
        8,
        (n) => `M${-600 + n * 150 + random(0, 110)} ${14 + band * 105 + random(0, 95)}h${random(20, 50) + band * 18}`,
      ),
      bright(light.cloud),
      2.5 + band,
      0.5,
    ),
  );
};

/** The path of light under a low sun or moon. */
export const glitter: Motif = ({ fill, light, random }, colour = light.sun) =>
  times(3, (band) =>
    fill(
      repeat(9, (n) => {
        const length = random(36, 130 - band * 16);
        return blade([random(-44, 44) * (1 + band * 0.4) - length / 2, 6 + (band * 9 + n) * (6 + band)], 90, length, 6);
      }),
      bright(colour),
      0.9 - band * 0.24,
    ),
  );

export const surf: Motif = ({ fill, fade, random }, colour = 'white') =>
  fill(
    `M-640 0${repeat(9, (n) => `Q${-570 + n * 150 + random(-40, 40)} ${random(18, 40)} ${-490 + n * 150 + random(-40, 40)} ${random(0, 16)}`)}V-30H-640Z`,
    fade(null, colour),
    0.8,
  );

export const spray: Motif = ({ fill, dots, random }) => {
  fill(puff(random, [10, -120], 62, 104, 13) + puff(random, [0, -40], 140, 50, 14), mix('white', 'sky', 0.55));
  fill(puff(random, [-6, -96], 44, 84, 12) + puff(random, [-14, -22], 150, 32, 16), 'white');
  dots(scatter(random, 26, [0, -150], 140, 130), 4, 'white');
  dots(scatter(random, 11, [0, -140], 120, 120), 8, 'white');
};

export const wave: Motif = ({ fill, line, clip, dots, fade, random }, colour = 'blue') => {
  const body = 'M-520 0C-320-20-280-330-40-370C90-390 200-320 200-230C160-280 60-280 30-200C0-100 140-20 420 0Z';
  fill(body, fade(mix(colour, 'aqua', 0.75), colour, shade(colour, 0.3)));
  clip(body, () => {
    line('M150-290C20-330-60-200 0-100S200 10 260 10', shade(colour, 0.35), 56, 0.6);
    line(
      repeat(
        4,
        (n) =>
          `M${60 - n * 20} ${-316 - n * 14}C${-90 - n * 44} ${-310 - n * 6} ${-110 - n * 50} -120 ${-70 - n * 96} 0`,
      ),
      'white',
      6,
      0.4,
    );
  });
  const crest = [
    [-190, -280, 30],
    [-130, -334, 40],
    [-50, -366, 48],
    [40, -366, 52],
    [120, -334, 50],
    [178, -280, 42],
    [200, -226, 26],
  ] as const;
  fill(
    crest.map(([x, y, size]) => puff(random, [x, y], size * 1.15, size * 0.75, 9)).join('') +
      puff(random, [250, -6], 190, 16, 22) +
      puff(random, [-330, -2], 210, 12, 24),
    'white',
  );
  dots(scatter(random, 22, [230, -200], 70, 130), 5, 'white');
};

export const waterfall: Motif = ({ fill, line, oval, fade, random }) => {
  fill('M-74-380Q0-394 74-380C92-300 96-120 100 0H-100C-96-120-92-300-74-380Z', fade('sky', 'white', 'white'));
  line(
    repeat(12, (n) => `M${-72 + n * 13} ${random(-370, -170)}v${random(70, 160)}`),
    mix('sky', 'lagoon', 0.25),
    5,
    0.7,
  );
  line(
    repeat(6, (n) => `M${-60 + n * 24} -378v${random(50, 130)}`),
    'white',
    8,
  );
  line(ellipse(0, 22, 220, 26) + ellipse(0, 30, 300, 46), 'white', 4, 0.4);
  oval(0, 12, 170, 22, 'white', 0.6);
  fill(puff(random, [0, -10], 136, 28, 16), 'white');
};

export const ripples: Motif = ({ line }, colour = 'white') =>
  times(3, (ring) => line(ellipse(0, 0, 60 + ring * 55, 9 + ring * 10), colour, 4, 0.7 - ring * 0.22));

/** The lamps of squid boats along the horizon. */
export const boatLamps: Motif = ({ glow, dots, random }) => {
  const lamps = times(8, (n) => [-560 + n * 155 + random(-50, 50), 0] as const);
  for (const [x, y] of lamps) glow(x, y, 34, 'cream', 0.9);
  dots(lamps, 4, bright('white'));
};

export const bubbles: Motif = ({ line, random }) =>
  line(
    repeat(8, (n) => ellipse(random(-22, 22), -n * 30, Math.round(random(4, 7 + n)))),
    'white',
    3,
    0.7,
  );

export const kelp: Motif = ({ fill, line, random }, colour = 'leaf') =>
  times(3, (stalk) => {
    const x = (stalk - 1) * 52;
    const fronds = 5 + ((stalk * 2) % 3) * 2;
    const tone = stalk === 1 ? colour : shade(colour);
    line(`M${x} 0V${-fronds * 32}`, tone, 6);
    fill(
      repeat(fronds + 1, (n) => blade([x, -n * 32], (n % 2 ? 1 : -1) * random(24, 44), 92, 24)),
      tone,
    );
  });

export const coral: Motif = ({ line }, colour = 'coral') => {
  line('M0 0V-70Q-50-90-56-150M0-70Q10-130-6-190M0-40Q60-60 70-130M0-30Q-70-40-96-90', colour, 17);
  line('M-44-112l-40-26M4-130l34-36M56-86l46-8M-56-150l14-30M70-130l20-26M2-150l-26-14', colour, 12);
};

/** A waterfall with its own cliff and pool, to stand alone. */
export const cascade: Motif = (pen) => {
  pen.oval(0, 20, 420, 70, pen.fade('lagoon', 'teal'));
  pen.solid(
    'M-380 0L-340-250-270-380H270L350-240 380 0Z',
    'slate',
    repeat(9, (rib) => `M${rib * 80 - 330} -380l-20 380h44Z`),
  );
  waterfall(pen);
  const leaves = pen.stamp(() => bush(pen));
  pen.both(() => times(3, (n) => leaves(-200 - n * 76, -320 + n * 160, 1.2)));
};
