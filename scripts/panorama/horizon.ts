import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';
import { distanceM, type LatLng } from '../../src/lib/geo';
import { ContentError, Findings } from '../content/findings';
import { bilingual } from '../formats/common';

export const HORIZON_FILE = 'horizon.json';
/** A site may move this far before its horizon has to be measured again. */
const HOLDS_WITHIN_M = 100;

/** One figure for each degree, clockwise from north. */
const byBearing = z.array(z.int().nonnegative()).length(360);

const horizonFile = z.strictObject({
  from: z.strictObject({ lat: z.number(), lng: z.number() }),
  /** The skyline at three depths, in tenths of a degree above level. */
  near: byBearing,
  middle: byBearing,
  far: byBearing,
  /** Metres to the sea, or 0 where none is in view. */
  shore: byBearing,
  sights: z.array(z.strictObject({ name: bilingual, bearing: z.int().min(0).max(359), metres: z.int() })),
});

export type Horizon = z.infer<typeof horizonFile>;

/** Generated, so it needs no line numbers, and JSON.parse is far cheaper than the YAML reader. */
function parseHorizonFile(file: string): Horizon {
  try {
    return horizonFile.parse(JSON.parse(readFileSync(file, 'utf8')));
  } catch {
    const findings = new Findings();
    findings.problem({ file }, 'the file is damaged; restore it, or make it again: npm run content -- terrain TILES');
    throw new ContentError(findings.problems, 'This site was not drawn.');
  }
}

/** Undefined when the horizon was never measured, or was measured more than `HOLDS_WITHIN_M` from `viewpoint`. */
export function readHorizon(siteDir: string, viewpoint: LatLng): Horizon | undefined {
  const file = path.join(siteDir, HORIZON_FILE);
  if (!existsSync(file)) return undefined;
  const horizon = parseHorizonFile(file);
  return distanceM(horizon.from, viewpoint) <= HOLDS_WITHIN_M ? horizon : undefined;
}
