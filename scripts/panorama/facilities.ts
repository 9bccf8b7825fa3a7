import type { LatLng } from '../../src/lib/geo';
import type { Bilingual } from '../formats/common';
import type { FacilityFile } from '../formats/site-file';
import { degreesApart, sightline, thinOut } from './compass';

/** Positions are too rough to give the direction of anything closer. */
export const CLOSE_BY_M = 10;
const SAME_WAY_DEG = 45;

/** Without this, a view with no signs would read as a site with no facilities. */
export const NO_POSITIONS = { en: 'Facility positions not surveyed', ko: '시설 위치 미조사' };

export interface Signpost {
  kind: FacilityFile['kind'];
  accessible?: boolean;
  bearing: number;
  metres: number;
}

const NAMES: Record<Signpost['kind'], Bilingual> = {
  toilet: { en: 'Toilet', ko: '화장실' },
  parking: { en: 'Parking', ko: '주차장' },
  lift: { en: 'Lift', ko: '승강기' },
  rest: { en: 'Rest area', ko: '쉼터' },
  info: { en: 'Information', ko: '안내' },
  charger: { en: 'Wheelchair charger', ko: '휠체어 충전기' },
};

export function nameOf({ kind, accessible }: Signpost): Bilingual {
  const { en, ko } = NAMES[kind];
  if (accessible === false) return { en: `${en} (not accessible)`, ko: `${ko}(휠체어 이용 어려움)` };
  if (kind !== 'toilet' && kind !== 'parking') return { en, ko };
  if (accessible) return { en: `Accessible ${en.toLowerCase()}`, ko: `장애인 ${ko}` };
  return { en: `${en} (access unknown)`, ko: `${ko}(접근성 미확인)` };
}

export const isCloseBy = ({ metres }: Signpost) => metres < CLOSE_BY_M;

/** Facilities with a position of their own, nearest first. Of like ones that lie the same way, only the nearest. */
export function signpostsFrom(viewpoint: LatLng, facilities: FacilityFile[]): Signpost[] {
  const signposts = facilities
    .flatMap(({ kind, accessible, position }) =>
      position ? [{ kind, accessible, ...sightline(viewpoint, position) }] : [],
    )
    .sort((a, b) => a.metres - b.metres);
  return thinOut(signposts, (a, b) => {
    const sameWay = isCloseBy(a) ? isCloseBy(b) : degreesApart(a.bearing, b.bearing) < SAME_WAY_DEG;
    return sameWay && nameOf(a).en === nameOf(b).en;
  });
}
