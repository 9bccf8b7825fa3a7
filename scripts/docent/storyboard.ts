import type { Site } from '../../src/lib/catalogue';
import type { LatLng } from '../../src/lib/geo';
import { FEATURE_VALUES, FEATURES, type Feature } from '../../src/lib/vocabulary';
import type { CompiledSite } from '../compile/site';
import type { Bilingual } from '../formats/common';
import { hazardsOf, routeFacts, whereabouts, type Hazard, type RouteFacts } from './facts';
import * as sentences from './sentences';

export type Slide =
  | { kind: 'title'; name: Bilingual }
  | { kind: 'island'; pin: LatLng; location: Bilingual }
  | { kind: 'features'; statuses: Record<Feature, sentences.Status> }
  | { kind: 'hazards'; hazards: Hazard[]; unavoidable?: Hazard; partOnly: boolean; note?: string }
  | { kind: 'route'; route: RouteFacts; partial: boolean }
  | { kind: 'noRoute'; note?: string }
  | { kind: 'farewell' };

export type SlideOf<Kind extends Slide['kind']> = Extract<Slide, { kind: Kind }>;

/** A slide stays up while its lines are spoken. */
export type Scene = { slide: Slide; lines: Bilingual[] };

/** Script lengths, in characters, that fill 45 s at a fast and at a normal tempo. */
const SCRIPT_LENGTH = { fast: 660, normal: 540 };
/** "8.7%" takes as long to say as a word of twenty characters. */
const CHARACTERS_PER_DIGIT = 6;

/** In priority order. Each is included if the script then stays within `maxLength`; only facts justify a fast tempo. */
const OPTIONAL_LINES = [
  { name: 'hazardList', maxLength: SCRIPT_LENGTH.fast },
  { name: 'unsurveyedFeatures', maxLength: SCRIPT_LENGTH.fast },
  { name: 'routeLimits', maxLength: SCRIPT_LENGTH.fast },
  { name: 'stepFreeNote', maxLength: SCRIPT_LENGTH.fast },
  { name: 'farewell', maxLength: SCRIPT_LENGTH.normal },
  { name: 'secondSentence', maxLength: SCRIPT_LENGTH.normal },
] as const;

type Included = Partial<Record<(typeof OPTIONAL_LINES)[number]['name'], true>>;
type SceneDraft = { slide: Slide; lines: (Bilingual | false | undefined)[] };
type SceneBuilder = (compiled: CompiledSite, included: Included) => SceneDraft;

const toBilingual = (en: string, ko = en): Bilingual => ({
  en: en.trim().replace(/\s+/g, ' '),
  ko: ko.trim().replace(/\s+/g, ' '),
});

/** A note is used whole or not at all, because its end often qualifies its start. */
function getUsableNote(fact: Site['stepFree']): Bilingual | undefined {
  const note = fact && toBilingual(fact.note, fact.ko?.note);
  return note && !sentences.mentionsHoursOrPhone(note) ? note : undefined;
}

const buildTitleScene: SceneBuilder = ({ site }, included) => {
  const name = toBilingual(site.name, site.ko?.name);
  const [first, second] = sentences
    .splitDescription(toBilingual(site.description, site.ko?.description))
    .filter((sentence) => !sentences.mentionsHoursOrPhone(sentence));
  return {
    slide: { kind: 'title', name },
    lines: [sentences.sayIntroduction(name, first), included.secondSentence && second],
  };
};

const buildIslandScene: SceneBuilder = ({ site: { lat, lng } }) => {
  const location = whereabouts({ lat, lng });
  return {
    slide: { kind: 'island', pin: { lat, lng }, location: sentences.describeLocation(location) },
    lines: [sentences.sayLocation(location)],
  };
};

const buildFeaturesScene: SceneBuilder = ({ accessibility }, included) => {
  const statuses = Object.fromEntries(
    FEATURES.map((feature) => [feature, accessibility.find((row) => row.feature === feature)?.value ?? 'unknown']),
  ) as Record<Feature, sentences.Status>;
  return {
    slide: { kind: 'features', statuses },
    lines: [
      ...FEATURE_VALUES.map((value) => sentences.sayStatus(value, statuses)),
      (included.unsurveyedFeatures || accessibility.length === 0) && sentences.sayStatus('unknown', statuses),
    ],
  };
};

const buildHazardsScene: SceneBuilder = ({ site }, included) => {
  const hazards = hazardsOf(site);
  const partOnly = !!site.cautions?.includes('partOnly');
  const unavoidable = site.obstacle?.avoidable ? undefined : site.obstacle?.kind;
  const note = getUsableNote(site.obstacle);
  // The note already describes the first hazard.
  const listsHazards = note ? included.hazardList && hazards.length > 1 : hazards.length > 0;
  return {
    slide: { kind: 'hazards', hazards, unavoidable, partOnly, note: note?.en },
    lines: [partOnly && sentences.PART_ONLY, listsHazards && sentences.sayHazards(hazards), note],
  };
};

const buildRouteScene: SceneBuilder = ({ site, route }, included) => {
  if (!route?.segments.length) {
    const note = included.stepFreeNote && getUsableNote(site.stepFree);
    return { slide: { kind: 'noRoute', note: note?.en }, lines: [sentences.NO_ROUTE, note] };
  }
  const facts = routeFacts(route);
  const partial = !!route.coverage;
  return {
    slide: { kind: 'route', route: facts, partial },
    lines: [
      sentences.sayRoute(facts, partial),
      partial && included.routeLimits && sentences.ROUTE_LIMITS,
      sentences.sayUnmeasuredSlopes(facts),
    ],
  };
};

const buildFarewellScene: SceneBuilder = (_, included) => ({
  slide: { kind: 'farewell' },
  lines: [included.farewell && sentences.FAREWELL],
});

const SCENE_BUILDERS = [
  buildTitleScene,
  buildIslandScene,
  buildFeaturesScene,
  buildHazardsScene,
  buildRouteScene,
  buildFarewellScene,
];

const buildScenes = (site: CompiledSite, included: Included): Scene[] =>
  SCENE_BUILDERS.map((buildScene) => buildScene(site, included))
    .map(({ slide, lines }) => ({ slide, lines: lines.filter((line) => !!line).flatMap(sentences.splitIntoCaptions) }))
    .filter(({ lines }) => lines.length > 0);

export const listLines = (scenes: Scene[]) => scenes.flatMap(({ lines }) => lines);

const measureScript = (scenes: Scene[]) =>
  listLines(scenes)
    .map(({ en }) => en.replace(/[\d%]/g, 'x'.repeat(CHARACTERS_PER_DIGIT)))
    .join(' ').length;

/** Every fact that a site's docent video shows or speaks, and no other. */
export function buildStoryboard(site: CompiledSite): Scene[] {
  const included: Included = {};
  for (const { name, maxLength } of OPTIONAL_LINES) {
    if (measureScript(buildScenes(site, { ...included, [name]: true })) <= maxLength) included[name] = true;
  }
  return buildScenes(site, included);
}
