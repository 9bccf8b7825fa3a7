import { mix, shade, tint } from '../paints';
import { type Motif, rightOf } from '../pen';
import { ellipse, repeat } from '../shapes';

const SKIN = mix('peach', 'ochre', 0.2);

/** Seen from behind, in a sun hat, looking at the view. */
export const visitor: Motif = ({ line, solid, dot, fill, oval }, colour = 'coral') => {
  oval(4, 0, 34, 6, 'ink', 0.18);
  fill('M-20-84H20L17 0H6L0-58-6 0H-17Z', 'navy');
  line('M-19-140Q-30-116-31-88M19-140Q30-116 31-88', shade(colour, 0.14), 11);
  solid('M-26-66L-21-140Q0-156 21-140L26-66Q0-58-26-66Z', colour, 'M12-156Q4-100 12-56H30V-156Z');
  dot(0, -163, 15, 'bark');
  const hat = colour === 'ink' ? colour : tint('straw', 0.4);
  fill('M-15-170C-16-194 16-194 15-170Z', hat);
  oval(0, -169, 28, 6, hat);
};

export const family: Motif = (pen, colour = 'coral') => {
  pen.at(-52, 0, 1, () => visitor(pen, colour));
  pen.at(0, 0, 0.62, () => visitor(pen, 'yellow'));
  pen.at(52, 0, 0.94, () => visitor(pen, 'white'));
};

/** The float and net that a haenyeo works from. Centred on the float. */
export const tewak: Motif = ({ solid, line, fill, clip, dots }) => {
  const net = 'M-40 24C-80 110-40 160 0 160S80 110 40 24Z';
  fill(net, 'forest', 0.35);
  dots(
    [
      [-20, 128],
      [14, 134],
      [30, 108],
      [-4, 104],
    ],
    16,
    'peach',
  );
  clip(net, () =>
    line(
      repeat(12, (n) => `M${n * 22 - 190} 20l140 140m0-140l-140 140`),
      'cream',
      2,
    ),
  );
  solid(ellipse(0, 0, 58, 50), 'orange', 'M30-50Q50 30-50 36V60H70V-50Z');
  line('M-20-46Q-40 0-20 46M20-46Q40 0 20 46', 'cream', 3);
};

/** A haenyeo swimming down to the right. Centred on her waist. */
export const diver: Motif = ({ line, fill, dot, oval, at }) => {
  line('M-30-14L-124-6-196-62', shade('basalt', 0.5), 36);
  fill('M-186-74L-270-140Q-296-110-290-80L-204-46Z', shade('yellow', 0.14));
  line('M-30-20L-104-74-142-156', 'ink', 38);
  fill('M-126-160L-150-268Q-190-262-208-236L-158-144Z', 'yellow');
  line('M70 40L60 116 110 166', shade('basalt', 0.5), 25);
  line('M-24-14L72 34', 'ink', 76);
  line('M12-38L-22 28', 'stone', 15);
  line('M84 50L146 112 216 140', 'ink', 27);
  dot(230, 146, 15, 'white');
  dot(120, 176, 14, 'white');
  dot(140, 44, 43, 'ink');
  at(
    156,
    52,
    1,
    () => {
      oval(0, 6, 27, 33, SKIN);
      oval(2, -4, 30, 25, 'orange');
      oval(2, -4, 24, 19, mix('sky', 'white', 0.4));
      line('M-8-4h0M12-4h0', 'ink', 6);
      line('M-3 28h9', 'wine', 3);
    },
    14,
  );
};

/** A haenyeo on her way to the water. */
export const haenyeo: Motif = (pen, colour = 'ink') => {
  const { line, solid, dot, oval, at } = pen;
  at(-72, -250, 0.9, () => tewak(pen));
  line('M-16-150L-26-14M20-150L34-80 30-14', colour, 34);
  line('M-28-6h22M28-6h24', SKIN, 15);
  solid('M-42-140Q-34-200-44-262Q0-292 44-262Q36-200 46-140Q0-116-42-140Z', 'white', rightOf(20));
  line('M-40-168Q0-156 42-168', 'slate', 12);
  line('M44-256L72-200 64-150M-40-256L-52-206-14-232', colour, 22);
  dot(63, -138, 11, SKIN);
  dot(-8, -236, 11, SKIN);
  dot(2, -316, 39, colour);
  oval(6, -306, 25, 26, SKIN);
  oval(6, -342, 27, 17, 'orange');
  oval(6, -342, 20, 11, 'sky');
  line('M-8-310q4-4 8 0M14-310q4-4 8 0M0-294q7 6 14 0', 'bark', 2.5);
};

/** A stone figure of a woman with a water jar in a basket on her back. */
export const waterCarrier: Motif = ({ solid, line, dot, oval }, colour = 'stone') => {
  oval(0, 0, 110, 12, 'ink', 0.18);
  solid('M-110-230C-140-290-104-316-88-320V-340H-60V-320C-40-316-10-290-36-230Z', 'clay', rightOf(-62));
  solid('M-126-256H-20L-30-160H-114Z', 'straw', rightOf(-50));
  line('M-120-232H-26M-118-208H-28M-116-184H-30', 'wood', 3);
  solid('M-62 0Q-56-110-30-170L-28-250Q10-282 48-246L50-170Q76-100 76 0Z', colour, 'M30-280Q20-140 44 0H90V-280Z');
  line('M-30-172Q10-160 50-172M-24-250L30-214', shade(colour, 0.4), 6);
  line('M8-240L20-190 58-214', tint(colour, 0.2), 23);
  dot(-14, -306, 17, shade(colour, 0.4));
  dot(20, -304, 36, shade(colour, 0.4));
  oval(29, -296, 28, 29, tint(colour, 0.2));
  line('M24-300h8M44-300h6M32-283q6 4 12 0', shade(colour, 0.55), 3);
};

export const womanInHanbok: Motif = ({ solid, line, dot, oval, fill }, colour = 'blue') => {
  oval(10, 0, 140, 12, 'ink', 0.18);
  solid('M-40-270C-90-200-120-90-116-6Q0 14 116-6C120-90 90-200 40-270Z', colour, 'M20-270Q70-130 56 10H130V-270Z');
  line('M-26-220Q-56-120-56-14M4-210V-10', shade(colour, 0.16), 4);
  line('M0-350v24', SKIN, 20);
  solid('M-16-336Q-56-330-68-290Q-90-236-50-226L0-236 50-226Q90-236 68-290Q56-330 16-336L0-316Z', 'cream', rightOf(40));
  line('M-16-336L8-300M16-336L-8-296M-44-290L-36-262-10-258M44-290L36-262 10-258', 'straw', 3.5);
  oval(0, -244, 17, 11, SKIN);
  line('M4-296l22-4M4-296Q22-250 16-190', 'wine', 8);
  line('M-4-356H52', 'gold', 5);
  dot(26, -358, 14, 'ink');
  oval(0, -376, 28, 33, SKIN);
  fill('M0-400Q-14-380-29-374C-38-428 38-428 29-374Q14-380 0-400Z', 'ink');
  line('M-16-374q5 3 9 0M7-374q5 3 9 0M-5-356q5 4 10 0', 'bark', 2.4);
};

/** A market grandmother, seated, in a headscarf. */
export const vendor: Motif = ({ solid, line, oval, fill, dots }, colour = 'rose') => {
  line('M-30-50L-84-28 10-14M30-50L84-28-10-14', 'plum', 40);
  solid('M-66-40Q-76-150-30-166H30Q76-150 66-40Z', colour, rightOf(36));
  fill('M-36-130H36L48-24H-48Z', 'cream');
  line('M-56-136L-84-84-34-70M56-136L92-104 112-146', shade(colour, 0.1), 25);
  dots(
    [
      [-24, -68],
      [116, -160],
    ],
    13,
    SKIN,
  );
  oval(0, -204, 47, 48, 'white');
  fill('M30-180l44 6-18 26Z', 'white');
  oval(0, -200, 35, 32, 'concrete');
  oval(0, -190, 33, 31, SKIN);
  dots(
    [
      [-21, -182],
      [21, -182],
    ],
    6.5,
    'coral',
    0.6,
  );
  line('M-20-194q6-7 12 0M8-194q6-7 12 0M-10-177q10 10 20 0', 'bark', 3);
};

/** Someone lying back on a wooden forest lounger. */
export const lounger: Motif = ({ line, dot, oval, fill }, colour = 'coral') => {
  oval(0, 0, 210, 14, 'ink', 0.2);
  line('M-120-100L-140-4M-30-44V-4M130-50L140-4', 'bark', 13);
  line('M-40-78L56-116 150-76', 'navy', 32);
  line('M160-74l14-24', 'white', 18);
  line('M-116-148L-50-84', colour, 48);
  line('M-110-150L-110-206-150-196', shade(colour, 0.12), 17);
  dot(-142, -184, 24, SKIN);
  fill('M-126-204C-160-226-184-180-156-162Q-156-192-126-204Z', 'ink');
  line('M-196-180C-140-130-100-44-44-46S30-88 60-86 130-48 190-46', 'ochre', 17);
};
