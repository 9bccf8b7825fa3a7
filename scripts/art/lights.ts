import type { Hex } from './paints';

export interface Light {
  /** From overhead down to the horizon. */
  sky: readonly [Hex, Hex, Hex];
  /** Far, then near. */
  sea: readonly [Hex, Hex];
  sun: Hex;
  cloud: Hex;
  /** What distant things fade to. */
  haze: Hex;
  /** Every paint is multiplied by this. */
  cast: Hex;
}

export const LIGHTS = {
  dawn: {
    sky: ['#78c2dc', '#f6ecd2', '#ffcf94'],
    sea: ['#3b9db0', '#126579'],
    sun: '#fffbe6',
    cloud: '#fff3df',
    haze: '#b5cbc8',
    cast: '#fff8ee',
  },
  sunrise: {
    sky: ['#ef8f86', '#fcbd8c', '#ffeab0'],
    sea: ['#e9a68c', '#2f6f8c'],
    sun: '#fffbe0',
    cloud: '#ffe2bd',
    haze: '#d99a96',
    cast: '#ffe6d6',
  },
  morning: {
    sky: ['#79c4e6', '#b9e2ee', '#f1f7e8'],
    sea: ['#1f8fb4', '#45cbc8'],
    sun: '#fffdf0',
    cloud: '#ffffff',
    haze: '#aed3dc',
    cast: '#ffffff',
  },
  noon: {
    sky: ['#2584d0', '#62b8ea', '#cdeef6'],
    sea: ['#12599f', '#1fb2c4'],
    sun: '#fffdf0',
    cloud: '#ffffff',
    haze: '#93c3e2',
    cast: '#ffffff',
  },
  spring: {
    sky: ['#a5d3ea', '#f0e2ea', '#ffeede'],
    sea: ['#58a9c8', '#7fd8d2'],
    sun: '#fffef6',
    cloud: '#fffaf8',
    haze: '#c3c6de',
    cast: '#fffafa',
  },
  breeze: {
    sky: ['#4fbdc2', '#a8e2d6', '#fbf5d4'],
    sea: ['#0f7f96', '#3cc7bb'],
    sun: '#fffdea',
    cloud: '#fffef4',
    haze: '#a4d3cb',
    cast: '#fffffa',
  },
  golden: {
    sky: ['#eda24e', '#f9cf78', '#fff0bd'],
    sea: ['#6aa9a2', '#16697a'],
    sun: '#fffdf0',
    cloud: '#fff0c6',
    haze: '#e3b97f',
    cast: '#fff0d4',
  },
  sunset: {
    sky: ['#69498f', '#ea7473', '#ffc46e'],
    sea: ['#de7f78', '#3d3f78'],
    sun: '#fff2bc',
    cloud: '#ffb592',
    haze: '#b8688a',
    cast: '#f2c8c0',
  },
  dusk: {
    sky: ['#22306c', '#6f62ac', '#f7ab9e'],
    sea: ['#6767a8', '#1a2a5a'],
    sun: '#fff3d2',
    cloud: '#d79bb8',
    haze: '#7a6ba6',
    cast: '#b9b0de',
  },
  night: {
    sky: ['#0b1a3e', '#173b6e', '#3b7399'],
    sea: ['#245585', '#0b2046'],
    sun: '#fff3c8',
    cloud: '#4872a0',
    haze: '#29527f',
    cast: '#7f9fcf',
  },
  mist: {
    sky: ['#a9c4c2', '#d7e2d8', '#f5f2e3'],
    sea: ['#8fb5b6', '#4f8c94'],
    sun: '#fffef6',
    cloud: '#f8f8f0',
    haze: '#cbdad2',
    cast: '#f2f6f2',
  },
  glade: {
    sky: ['#9ed096', '#dcedb4', '#fcf9d8'],
    sea: ['#49b2a0', '#11707a'],
    sun: '#fffde6',
    cloud: '#fbfde8',
    haze: '#c6e2b0',
    cast: '#fcfff2',
  },
  winter: {
    sky: ['#5f97d2', '#b2d0ec', '#fbeae6'],
    sea: ['#4d86b4', '#28608e'],
    sun: '#fffef8',
    cloud: '#ffffff',
    haze: '#c2d4ec',
    cast: '#f8faff',
  },
  paper: {
    sky: ['#e6d8ba', '#f1e7cf', '#f8f2e2'],
    sea: ['#9db7b0', '#5b8c8e'],
    sun: '#fffcf2',
    cloud: '#fcf8ec',
    haze: '#e6dcc4',
    cast: '#fffaf0',
  },
  indoors: {
    sky: ['#e4ded2', '#f1ece2', '#f7f5f0'],
    sea: ['#25b0b8', '#17335c'],
    sun: '#fff6d8',
    cloud: '#ffffff',
    haze: '#e9dfcc',
    cast: '#ffffff',
  },
  underwater: {
    sky: ['#54d2d2', '#1596b4', '#0d6294'],
    sea: ['#1596b4', '#0b2f5c'],
    sun: '#e6fffa',
    cloud: '#c8f6f2',
    haze: '#117aa4',
    cast: '#f4ffff',
  },
} as const satisfies Record<string, Light>;

export type LightName = keyof typeof LIGHTS;
export const LIGHT_NAMES = Object.keys(LIGHTS) as LightName[];
