import type { Motif } from '../pen';
import * as animals from './animals';
import * as blossoms from './blossoms';
import * as buildings from './buildings';
import * as exhibits from './exhibits';
import * as fields from './fields';
import * as land from './land';
import * as landmarks from './landmarks';
import * as market from './market';
import * as peninsula from './peninsula';
import * as people from './people';
import * as plants from './plants';
import * as produce from './produce';
import * as rock from './rock';
import * as sea from './sea';
import * as seaLife from './sea-life';
import * as seaside from './seaside';
import * as sky from './sky';
import * as trees from './trees';
import * as vehicles from './vehicles';
import * as village from './village';

/** Whatever a family exports is a motif that scenes may name. */
export const MOTIFS = {
  ...animals,
  ...blossoms,
  ...buildings,
  ...exhibits,
  ...fields,
  ...land,
  ...landmarks,
  ...market,
  ...peninsula,
  ...people,
  ...plants,
  ...produce,
  ...rock,
  ...sea,
  ...seaLife,
  ...seaside,
  ...sky,
  ...trees,
  ...vehicles,
  ...village,
} satisfies Record<string, Motif>;

export type MotifName = keyof typeof MOTIFS;
export const MOTIF_NAMES = Object.keys(MOTIFS) as MotifName[];
