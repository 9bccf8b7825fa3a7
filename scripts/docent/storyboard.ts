import type { LatLng } from '../../src/lib/geo';
import { FEATURE_VALUES, FEATURES, type Feature } from '../../src/lib/vocabulary';
import type { CompiledSite } from '../compile/site';
import type { Bilingual } from '../formats/common';
import { hazardsOf, routeFacts, whereabouts, type Hazard, type RouteFacts } from './facts';
import * as sentences from './sentences';

export type Slide =
  | { kind: 'title'; name: Bilingual }
  | { kind: 'island'; pin: LatLng; place: Bilingual }
  | { kind: 'features'; statuses: Record<Feature, sentences.Status> }
  | { kind: 'hazards'; hazards: Hazard[]; unavoidable?: Hazard; partOnly: boolean; note?: string }
  | { kind: 'route'; route: RouteFacts; partial: boolean }
  | { kind: 'noRoute' }
  | { kind: 'farewell' };

export type SlideOf<Kind extends Slide['kind']> = Extract<Slide, { kind: Kind }>;

/** A slide stays up while its lines are spoken. */
export type Scene = { slide: Slide; lines: Bilingual[] };

/** About 45 seconds at a brisk pace. */
const MOST_LETTERS = 620;
/** "8.7%" takes as long to say as a word of twenty letters. */
const LETTERS_IN_A_FIGURE = 6;

/** Said only if there is time, the most useful first. A note is never cut short: its end often qualifies its start. */
const EXTRAS = ['obstacleNote', 'unsurveyed', 'routeLimits', 'stepFreeNote', 'name', 'farewell'] as const;
type Extra = (typeof EXTRAS)[number];

export const linesOf = (scenes: Scene[]) => scenes.flatMap(({ lines }) => lines);

const spokenLetters = (scenes: Scene[]) =>
  linesOf(scenes)
    .map(({ en }) => en.replace(/[\d%]/g, 'x'.repeat(LETTERS_IN_A_FIGURE)))
    .join(' ').length;

const inBoth = (en: string, ko = en): Bilingual => ({ en: en.replace(/\s+/g, ' '), ko: ko.replace(/\s+/g, ' ') });

/** A scene with nothing to say is cut. */
function scene(slide: Slide, ...candidates: (Bilingual | false | undefined)[]): Scene[] {
  const lines = candidates.filter((line) => !!line).flatMap(sentences.bySentence);
  return lines.length > 0 ? [{ slide, lines }] : [];
}

function scenesOf({ site, accessibility, route }: CompiledSite, extras: Extra[]): Scene[] {
  const { obstacle, stepFree, lat, lng } = site;
  const extra = (which: Extra, line?: Bilingual) => (extras.includes(which) ? line : undefined);
  const name = inBoth(site.name, site.ko?.name);
  const opening = sentences.firstSentence(inBoth(site.description, site.ko?.description));
  const isNamedInOpening = opening.en.startsWith(name.en.split(' ')[0]!) || opening.en.includes(name.en);
  const where = whereabouts(site);
  const statuses = Object.fromEntries(
    FEATURES.map((feature) => [feature, accessibility.find((row) => row.feature === feature)?.value ?? 'unknown']),
  ) as Record<Feature, sentences.Status>;
  const known = FEATURE_VALUES.map((value) => sentences.sayStatus(value, statuses));
  const unsurveyed = sentences.sayStatus('unknown', statuses);
  const hazards = hazardsOf(site);
  const partOnly = !!site.cautions?.includes('partOnly');
  const obstacleNote = obstacle && extra('obstacleNote', inBoth(obstacle.note, obstacle.ko?.note));
  const stepFreeNote = stepFree && extra('stepFreeNote', inBoth(stepFree.note, stepFree.ko?.note));
  const unavoidable = obstacle?.avoidable ? undefined : obstacle?.kind;
  const path = route?.segments.length ? routeFacts(route) : undefined;
  const partial = !!route?.coverage;

  return [
    scene({ kind: 'title', name }, !isNamedInOpening && extra('name', sentences.sayName(name)), opening),
    scene({ kind: 'island', pin: { lat, lng }, place: sentences.placePhrase(where) }, sentences.sayWhere(where)),
    scene({ kind: 'features', statuses }, ...known, known.some(Boolean) ? extra('unsurveyed', unsurveyed) : unsurveyed),
    scene(
      { kind: 'hazards', hazards, unavoidable, partOnly, note: obstacleNote?.en },
      partOnly && sentences.PART_ONLY,
      hazards.length > 0 && sentences.sayHazards(hazards),
      obstacleNote,
    ),
    path
      ? scene(
          { kind: 'route', route: path, partial },
          ...sentences.sayRoute(path, partial),
          partial && extra('routeLimits', sentences.ROUTE_LIMITS),
        )
      : scene({ kind: 'noRoute' }, sentences.NO_ROUTE, stepFreeNote),
    scene({ kind: 'farewell' }, extra('farewell', sentences.FAREWELL)),
  ].flat();
}

/** Every fact that a site's docent video shows or speaks, and no other. */
export function storyboard(site: CompiledSite): Scene[] {
  const extras: Extra[] = [];
  for (const extra of EXTRAS) if (spokenLetters(scenesOf(site, [...extras, extra])) <= MOST_LETTERS) extras.push(extra);
  return scenesOf(site, extras);
}
