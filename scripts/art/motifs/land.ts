import { mix, shade, sunlit, tint } from '../paints';
import { bright, type Motif } from '../pen';
import { ellipse, polar, puff, repeat, scatter, times, wavy } from '../shapes';

const HALLASAN =
  'M-900 0Q-620-34-470-74Q-440-96-404-90L-300-122Q-262-154-220-146L-120-176-96-214Q-70-232-40-224L-6-214Q30-224 56-210L104-172Q200-150 270-122Q306-130 340-104Q600-30 900 0V40H-900Z';
const HALLASAN_GULLIES =
  'M40-222L34-176 110-128 96-96 260 40H900V-260ZM-72-222L-92-166-170-116-160-92-290-10-130-84-136-116-66-160ZM-20-212L-40-150-14-100-50-20 14-96-12-154ZM-250-146L-300-84-420-24-276-76Z';

export const hallasan: Motif = ({ solid }, colour = 'teal') => solid(HALLASAN, colour, HALLASAN_GULLIES);

export const snowyHallasan: Motif = ({ fill, clip, fade }, colour = 'blue') => {
  fill(HALLASAN, fade(bright('white'), mix(colour, 'white', 0.8), colour, colour));
  clip(HALLASAN, () => fill(HALLASAN_GULLIES, shade(colour), 0.3));
};

export const ilchulbong: Motif = ({ fill, clip, fade, random }, colour = 'leaf') => {
  const outline =
    'M-316 0L-296-30-284-88-268-112-256-150-238-164-226-156-208-174-190-164-168-172-140-164-116-170-70-166-40-172-4-168 22-178 44-172 66-188 84-180 106-196 122-184 146-190 166-170 186-140C230-76 320-30 470-10V0Z';
  const rock = mix('stone', 'ochre', 0.4);
  fill(outline, fade(tint(rock, 0.15), shade(rock, 0.2)));
  clip(outline, () => {
    fill(
      repeat(
        11,
        (n) =>
          `M${-246 + n * 40 + random(-12, 12)} -170l-14 ${random(50, 80)} 5 20-16 90h${random(14, 34)}l-4-70 9-30Z`,
      ),
      shade(rock, 0.42),
      0.75,
    );
    fill(
      `M-280-220V-150${repeat(14, () => `l${random(10, 20)} ${random(8, 26)} ${random(14, 24)} -16`)}V-220Z`,
      tint(colour, 0.1),
    );
    fill(
      puff(random, [210, 0], 230, 104, 30) + puff(random, [180, -110], 60, 56) + puff(random, [-70, 14], 130, 34, 16),
      colour,
    );
    fill('M60 0C160-20 200-70 250-80L480-30V0Z', sunlit(colour, 0.3));
  });
};

export const sanbangsan: Motif = ({ fill, clip, random }, colour = 'pine') => {
  const outline =
    'M-400 0C-300-22-240-60-214-120L-196-190-170-222-150-264Q-110-310-50-316Q10-330 70-306Q130-290 160-236L188-196 204-130C240-60 300-22 400 0Z';
  const rock = mix('concrete', 'ochre', 0.3);
  const face =
    'M-220-110L-200-200-150-250-128-226-96-270-60-240-30-262 0-222 40-256 76-226 110-250 170-220 210-120 150-140 120-92 80-132 40-84 0-122-44-78-84-128-124-90-160-130Z';
  fill(outline, colour);
  clip(outline, () => {
    fill(face, rock);
    clip(face, () =>
      fill(
        repeat(
          10,
          (rib) =>
            `M${-170 + rib * 38 + random(-12, 12)} ${random(-280, -220)}l${rib * 2 - 20} 70 5 24-10 110h${random(10, 26)}l-4-100Z`,
        ),
        shade(rock, 0.36),
      ),
    );
    fill(
      scatter(random, 7, [0, -170], 180, 44)
        .map((ledge) => puff(random, ledge, random(12, 26), 9, 7))
        .join(''),
      colour,
    );
    fill(puff(random, [-60, -304], 80, 24) + puff(random, [-130, 10], 280, 66, 28), sunlit(colour, 0.25));
    fill('M50-340C130-240 90-130 170 0H400V-340Z', 'navy', 0.2);
  });
};

export const biyangdo: Motif = ({ solid, fill, box, dots, random }, colour = 'leaf') => {
  solid(
    'M-340 0C-240-14-190-40-130-104Q-92-146-52-130Q-14-108 22-122Q60-140 96-104C160-40 230-16 350 0Z',
    colour,
    'M-52-130Q-30-80 10-70Q0-100 30-124L50-140Q70-50 150 0H400V-150Z',
  );
  fill(puff(random, [-40, -20], 170, 12, 22), shade(colour, 0.32));
  box(-76, -156, 10, 24, 'white', 3);
  box(-352, -6, 710, 9, 'basalt', 4);
  dots(scatter(random, 7, [120, -11], 80, 2), 4, 'white');
  dots(scatter(random, 5, [130, -13], 70, 2), 4, 'coral');
};

export const brotherIslets: Motif = ({ solid }, colour = 'basalt') => {
  solid('M-400 0L-340-20-310-84-270-122-190-134-130-116-104-60-70-16-20 0Z', colour, 'M-190-134L-210-60-170 0H0V-140Z');
  solid(
    'M70 0L100-24 110-120 140-166 176-150 194-70 206-30 222-84 246-76 262-16 310 0Z',
    colour,
    'M146-170L156-70 140 0H320V-170Z',
  );
};

/** Sheer sides under a flat green top, like Beomseom. */
export const cliffIslet: Motif = ({ solid, fill, random }, colour = 'leaf') => {
  solid(
    'M-190 0L-176-84-140-116 110-112 156-84 172 0ZM196 0l10-44 26-6 18 50Z',
    'stone',
    `${repeat(7, (rib) => `M${-150 + rib * 38 + random(-12, 12)} -110l-10 50 4 14-6 46h${random(8, 26)}Z`)}M110-120V0H260V-120Z`,
  );
  fill('M-180-80Q-160-136-60-140Q100-146 158-82L110-94 70-82 10-98-50-86-110-100Z', colour);
};

/** A wooded peak in the sea, like Seopseom. */
export const peakIslet: Motif = ({ solid }, colour = 'pine') => {
  solid(
    'M-210 0L-184-56H176L206 0Z',
    'stone',
    repeat(8, (rib) => `M${-160 + rib * 46} -60l-12 60h26Z`),
  );
  solid(
    'M-190-46Q-140-110-70-140Q-20-190 30-160Q120-130 182-44L120-30 60-44 0-24-70-42-130-28Z',
    colour,
    'M0-180Q50-100 30 0H220V-180Z',
  );
};

export const flatIslet: Motif = ({ fill }, colour = 'grass') => {
  fill('M-240 0l22-18 420-4 36 22Z', 'basalt');
  fill('M-216-16Q-120-38 0-36T204-20Z', colour);
};

export const oreum: Motif = ({ fill, clip, fade }, colour = 'grass') => {
  const outline = 'M-420 0C-250-24-200-130-110-168Q-66-184-20-170Q20-160 56-164C170-166 220-30 420 0Z';
  fill(outline, fade(sunlit(colour, 0.14), colour));
  clip(outline, () =>
    fill(
      'M50-170C130-130 100-50 190 0H430V-190ZM-84-170Q-10-126 66-160L0-190ZM-110-130Q-130-60-220-10Q-110-50-110-130ZM-20-120Q-20-50-60 0Q0-50-20-120Z',
      shade(colour),
      0.7,
    ),
  );
};

export const crater: Motif = ({ fill, clip, fade, stamp, random }, colour = 'moss') => {
  fill(
    'M-760 150C-600 110-520-20-400-76Q-250-150-90-120Q60-104 190-128Q330-130 420-60C520 10 600 110 760 150V420H-760Z',
    fade(sunlit(colour, 0.4), colour),
  );
  const bowl = 'M-400-40Q-260-128-90-102Q60-88 190-110Q330-108 400-30Q330 130 0 150T-400-40Z';
  fill(bowl, fade('leaf', 'pine'));
  clip(bowl, () => {
    const woods = (['pine', 'leaf', 'ochre', 'pine', 'leaf', 'clay', 'pine'] as const).map((tone) =>
      stamp(() => fill(puff(random, [0, 0], 30, 17, 8), tone)),
    );
    for (const tier of [0, 1, 2, 3])
      times(19 - tier * 2, (n) => {
        const [x, y] = polar(-100 + (n * 200) / (18 - tier * 2), 1);
        woods[Math.floor(random(0, woods.length))]?.(
          x * (390 - tier * 58),
          70 + tier * 14 + y * (140 - tier * 24) + random(-8, 8),
          random(0.8, 1.2),
        );
      });
    fill(ellipse(0, 112, 150, 40), sunlit(colour, 0.45));
    fill('M-420-140H-170Q-270 0-60 160H-420Z', 'ink', 0.36);
  });
  fill('M-400-40Q-330 130 0 150T400-30Q380 150 0 180T-400-40Z', sunlit(colour, 0.6));
};

/** A cone cut open to show the lava that ran from it and left a tube. */
export const volcanoSection: Motif = (pen) => {
  const { at, fill, line, glow, random } = pen;
  fill(puff(random, [10, -290], 60, 36) + puff(random, [90, -350], 90, 44), 'cream', 0.9);
  at(0, 2, [1.15, 1.3], () => oreum(pen, 'leaf'));
  fill('M-10-214L-210 4H190Z', 'wood');
  fill('M-10-150L-140 4H120Z', 'clay');
  (['grass', 'wood', 'bark', 'basalt', 'ink'] as const).forEach((bed, depth) =>
    fill(`${wavy(-700 - depth * 40, depth ? depth * 62 - 40 : -4, 200, depth * 6, 8)}V420H-700Z`, bed),
  );
  glow(-10, 190, 260, 'orange');
  const lava = 'M-10 190V-206M-10 30C100 30 120 96 260 90S480 130 700 110';
  line(lava, bright('red'), 38);
  fill(ellipse(-10, 196, 150, 62), bright('red'));
  line(lava, bright('orange'), 20);
  fill(ellipse(-10, 196, 126, 46), bright('orange'));
  line(lava, bright('yellow'), 6);
  fill(ellipse(-10, 196, 80, 24), bright('yellow'));
};
