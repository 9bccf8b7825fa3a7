import type { Route, Site, Suit } from '../../src/lib/catalogue';
import { slopeBand } from '../../src/lib/route/slope';
import { hindersWheels, isRoughSurface } from '../../src/lib/route/wheels';
import {
  CAUTIONS,
  TRAVELLER_TYPES,
  type Caution,
  type Feature,
  type MainObstacle,
  type RouteObstacleKind,
  type SuitQualifier,
  type SuitReason,
  type TravellerType,
} from '../../src/lib/vocabulary';
import type { SiteFile } from '../formats/site-file';

/** One in five: beyond it, a companion's push cannot be counted on. */
const BLOCKING_SLOPE_PCT = 20;

const CAUTION_OF: Partial<Record<MainObstacle | RouteObstacleKind, Caution>> = {
  stairs: 'steps',
  steps: 'steps',
  boat: 'boat',
  steep: 'steep',
  lip: 'lips',
  sand: 'rough',
  surface: 'rough',
  rough: 'rough',
  narrow: 'narrow',
  crossSlope: 'sloped',
};

const holding = <T extends string>(facts: Partial<Record<T, unknown>>) =>
  (Object.keys(facts) as T[]).filter((key) => facts[key]);

function findCautions({ obstacle, stepFree }: SiteFile, route: Route | undefined): Caution[] {
  const found = new Set(route?.obstacles?.filter(hindersWheels).map(({ kind }) => CAUTION_OF[kind]));
  if (obstacle && !obstacle.avoidable) found.add(CAUTION_OF[obstacle.kind]);
  for (const { slopePct, reported, surface } of route?.segments ?? []) {
    if (slopePct !== null && slopeBand(slopePct) === 'steep') found.add('steep');
    if (reported === 'sloped') found.add('sloped');
    if (isRoughSurface(surface)) found.add('rough');
  }
  if (found.has('steep')) found.delete('sloped');
  if (stepFree && stepFree.extent !== 'main') found.add('partOnly');
  return CAUTIONS.filter((caution) => found.has(caution));
}

/** The share of the route that wheels can cover before steps or a blocking slope. */
function rollableShare(route: Route | undefined): number {
  const blocksM = (route?.obstacles ?? []).filter((o) => o.kind === 'steps' && hindersWheels(o)).map((o) => o.atM);
  let totalM = 0;
  for (const { slopePct, lengthM } of route?.segments ?? []) {
    if (Math.abs(slopePct ?? 0) > BLOCKING_SLOPE_PCT) blocksM.push(totalM);
    totalM += lengthM;
  }
  return blocksM.length > 0 ? Math.min(...blocksM) / totalM : 1;
}

type Evidence = {
  enough: unknown;
  reasons: Partial<Record<SuitReason, unknown>>;
  qualifiers?: Partial<Record<SuitQualifier, unknown>>;
};

function gatherEvidence(
  site: SiteFile,
  route: Route | undefined,
  cautions: Caution[],
): Record<TravellerType, Evidence> {
  const share = rollableShare(route);
  const { stepFree, support, obstacle } = site;
  const has = (feature: Feature) => site.features[feature]?.value === 'yes';
  const rolls = stepFree && share >= 0.5;
  const steep = cautions.includes('steep');
  const extent = {
    partOnly: stepFree?.extent === 'part' || share < 1,
    outdoorOnly: stepFree?.extent === 'outdoorOnly',
    indoorOnly: stepFree?.extent === 'indoorOnly',
    unsurveyed: !route && site.setting !== 'indoor',
  };
  const needsPush =
    stepFree?.companion || cautions.some((caution) => caution !== 'partOnly') || obstacle?.avoidable === false;
  return {
    wheelchair: {
      // A ferry with steps counts only where a source shows that wheelchairs board it with help.
      enough: rolls && (stepFree.companion || !cautions.includes('boat')),
      reasons: { stepFree, toilet: has('toilet') },
      qualifiers: { companion: needsPush, ...extent, steep },
    },
    visual: {
      enough: has('brailleOrAudio') || support?.visual,
      reasons: { brailleOrAudio: has('brailleOrAudio'), visualSupport: support?.visual },
      // Only the surveyors' own word says that a blind visitor can manage alone.
      qualifiers: { companion: site.recommended?.visual !== 'yes' },
    },
    hearing: {
      enough: support?.hearing || site.dependsOnSound === false,
      reasons: { hearingAids: support?.hearing, noSoundNeeded: site.dependsOnSound === false },
    },
    senior: {
      enough: rolls && (has('restArea') || has('rentalWheelchair')),
      reasons: { restArea: has('restArea'), rentalWheelchair: has('rentalWheelchair') },
      qualifiers: { steep },
    },
    stroller: {
      enough: rolls,
      reasons: { stepFree, infantSupport: support?.stroller },
      qualifiers: { ...extent, steep },
    },
  };
}

/** The one rule behind a site's badge and the traveller types that it suits. */
export function judgeSite(
  site: SiteFile,
  route: Route | undefined,
): Pick<Site, 'barrierFree' | 'cautions' | 'suits' | 'travellerTypes'> {
  const cautions = findCautions(site, route);
  const evidence = gatherEvidence(site, route, cautions);
  const suits = TRAVELLER_TYPES.flatMap((traveller): Suit[] => {
    const advice = site.recommended?.[traveller];
    const { enough, reasons, qualifiers } = evidence[traveller];
    if (advice ? advice === 'no' : !enough) return [];
    return [
      {
        traveller,
        reasons: holding({ recommended: advice, ...reasons }),
        qualifiers: holding({ ...qualifiers, companion: advice === 'companion' || qualifiers?.companion }),
      },
    ];
  });
  return { barrierFree: !!site.stepFree, cautions, suits, travellerTypes: suits.map(({ traveller }) => traveller) };
}
