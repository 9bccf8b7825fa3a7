import { shade, tint } from '../paints';
import { type Motif, rightOf } from '../pen';
import { ellipse, repeat } from '../shapes';

export const parasol: Motif = ({ fill, line, oval }, colour = 'red') => {
  oval(24, 0, 150, 17, 'ink', 0.16);
  line('M0 0V-312', 'ochre', 8);
  fill(`M-180-200Q-140-300 0-300T180-200${repeat(5, () => 'q-36 20-72 0')}Z`, colour);
  fill('M0-300Q-84-284-108-200q36 20 72 0Q-30-270 0-300Q84-284 108-200q-36 20-72 0Q30-270 0-300Z', 'white');
  fill('M0-300Q140-300 180-200q-36 20-72 0q-18 10-36 10Q64-270 0-300Z', 'navy', 0.13);
};

export const surfboard: Motif = ({ solid, line, oval }, colour = 'coral') => {
  oval(16, 0, 56, 8, 'ink', 0.16);
  solid('M-30 0C-56-130-46-260 0-330C46-260 56-130 30 0Z', colour, rightOf(22));
  line('M0-316V-6', 'white', 11);
};

export const swimRing: Motif = ({ line, oval }, colour = 'red') => {
  oval(10, 0, 104, 20, 'ink', 0.14);
  line(ellipse(0, -30, 72, 26), 'white', 34);
  line('M-72-30q0-10 14-16M72-30q0 10-14 16M20-55l16 2M-20-5l-16-2', colour, 34);
};

export const sandcastle: Motif = ({ solid, fill, line, oval, stamp }, colour = 'gold') => {
  oval(20, 0, 230, 22, shade(colour, 0.2));
  const tower = stamp(() => {
    solid(
      'M-56 0L-44-130H-54V-172h22v18h21v-18h22v18h21v-18h22V-130H44L56 0Z',
      tint(colour, 0.2),
      'M18-180L26 0H60V-180Z',
    );
    fill('M-14-80v-20a10 10 0 0 1 20 0v20Z', 'wood');
  });
  line('M0-270V-350', 'bark', 4);
  fill('M2-350l62 18-62 20Z', 'red');
  tower(0, -84, 1.12);
  fill('M-120 0V-104H120V0Z', colour);
  fill('M-30 0v-40a30 30 0 0 1 60 0V0Z', 'wood');
  tower(-136, 0);
  tower(136, 0);
};

/** Centred on the kite, with its string running down to the left. */
export const kite: Motif = ({ fill, line }, colour = 'red') => {
  line('M0 0Q-90 260-270 370', 'white', 2);
  line('M-24 96c-10 60 60 40 60 90s70 20 90 70', colour, 6);
  fill('M22-90L72-4-24 96-58-36Z', colour);
  fill('M22-90L6-20 72-4ZM-58-36L6-20-24 96Z', 'yellow');
};

export const paraglider: Motif = ({ fill, line, dot }, colour = 'coral') => {
  line('M-120-130L0 0 120-130M-50-156L0 0 50-156', 'white', 1.5);
  fill('M-136-120C-110-230 110-230 136-120Q0-186-136-120Z', colour);
  fill('M-44-198Q0-207 44-198L34-151Q0-156-34-151Z', 'white');
  line('M0 0v16l16 8', 'navy', 13);
  dot(0, -13, 7, 'peach');
};

export const flowerVase: Motif = ({ line, dots, solid, box }, colour = 'rose') => {
  line('M-44 0V-110M44 0V-110', 'white', 11);
  box(-66, -122, 132, 16, 'white', 6);
  line('M0-170L-34-226M0-170V-246M0-170L36-222', 'leaf', 5);
  solid('M-18-122Q-34-156-12-184H12Q34-156 18-122Z', 'blue', rightOf(8));
  dots(
    [
      [-36, -228],
      [0, -250],
      [38, -224],
    ],
    21,
    colour,
  );
  dots(
    [
      [-36, -228],
      [0, -250],
      [38, -224],
    ],
    7,
    'yellow',
  );
};
