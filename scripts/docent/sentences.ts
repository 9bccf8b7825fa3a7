import { josa } from 'es-hangul';
import { formatDistance } from '../../src/lib/geo';
import { formatSlope } from '../../src/lib/route/slope';
import { FEATURES, type Feature, type FeatureValue } from '../../src/lib/vocabulary';
import type { Bilingual } from '../formats/common';
import { COMPASS } from '../panorama/compass';
import type { Hazard, RouteFacts, Whereabouts } from './facts';

export type Status = FeatureValue | 'unknown';

/** Within this, a direction from the middle of a city means little. */
const IN_TOWN_KM = 2;

/** English needs three forms: "It has …", "There is no …" and "… is not surveyed". */
const noun = (subject: string, ko: string, had = subject, lacked = subject) => ({ subject, ko, had, lacked });

const FEATURE_NOUNS = {
  toilet: noun('toilet access', '장애인 화장실', 'an accessible toilet', 'accessible toilet'),
  parking: noun('accessible parking', '장애인 주차구역'),
  rampOrLift: noun('ramp or lift access', '경사로·승강기', 'a ramp or lift', 'ramp or lift'),
  rentalWheelchair: noun('wheelchair rental', '대여 휠체어'),
  brailleOrAudio: noun('braille or audio guidance', '점자·음성 안내'),
  restArea: noun('rest space', '쉼터', 'a rest area', 'rest area'),
} satisfies Record<Feature, unknown>;

export const HAZARD_NOUNS: Record<Hazard, Bilingual> = {
  stairs: { en: 'stairs', ko: '계단' },
  steep: { en: 'steep slopes', ko: '급경사' },
  sloped: { en: 'slopes', ko: '경사' },
  sand: { en: 'sand', ko: '모래' },
  surface: { en: 'rough ground', ko: '거친 노면' },
  lip: { en: 'raised edges', ko: '턱' },
  narrow: { en: 'narrow places', ko: '좁은 길' },
  traffic: { en: 'traffic', ko: '차량' },
  boat: { en: 'ferry boarding', ko: '배 승하선' },
};

export const PART_ONLY = { en: 'Only part of the site is step-free.', ko: '일부 구역만 계단 없이 다닐 수 있습니다.' };
export const NO_ROUTE = { en: 'No route has been surveyed here.', ko: '이곳은 조사된 경로가 없습니다.' };
export const ROUTE_LIMITS = { en: 'It may not cover the whole visit.', ko: '관람 구간 전체가 아닐 수 있습니다.' };
export const FAREWELL = {
  en: 'Places change, so check before you go.',
  ko: '현장은 달라질 수 있으니 방문 전에 확인해 주세요.',
};

export const capitalised = (text: string) => text.charAt(0).toUpperCase() + text.slice(1);
const listed = (words: string[]) => new Intl.ListFormat('en').format(words);

export const sayName = ({ en, ko }: Bilingual): Bilingual => ({ en: `${en}.`, ko: `${ko}입니다.` });

const SEGMENTER = new Intl.Segmenter('en', { granularity: 'sentence' });
const sentencesIn = (text: string) => Array.from(SEGMENTER.segment(text), ({ segment }) => segment.trim());

export const firstSentence = ({ en, ko }: Bilingual): Bilingual => ({
  en: sentencesIn(en)[0] ?? en,
  ko: sentencesIn(ko)[0] ?? ko,
});

/** One caption for each sentence, where the two languages have equally many. */
export function bySentence(text: Bilingual): Bilingual[] {
  const [english, korean] = [sentencesIn(text.en), sentencesIn(text.ko)];
  return english.length === korean.length ? english.map((en, n) => ({ en, ko: korean[n]! })) : [text];
}

export function placePhrase({ city, km, eighth }: Whereabouts): Bilingual {
  if (km <= IN_TOWN_KM) return { en: `near the centre of ${city.en}`, ko: `${city.ko} 중심부 근처` };
  const { en, ko } = COMPASS[eighth]!;
  return { en: `${km} km ${en.toLowerCase()} of ${city.en}`, ko: `${city.ko} 중심에서 ${ko}쪽으로 ${km}km` };
}

export function sayWhere(where: Whereabouts): Bilingual {
  const { en, ko } = placePhrase(where);
  return { en: `It lies ${en}.`, ko: `${ko}${where.km > IN_TOWN_KM ? ' 떨어져' : '에'} 있습니다.` };
}

/** Names the features that have one status. */
export function sayStatus(status: Status, statuses: Record<Feature, Status>): Bilingual | undefined {
  const nouns = FEATURES.filter((feature) => statuses[feature] === status).map((feature) => FEATURE_NOUNS[feature]);
  if (nouns.length === 0) return undefined;
  const subjects = `${capitalised(listed(nouns.map(({ subject }) => subject)))} ${nouns.length > 1 ? 'are' : 'is'}`;
  const korean = nouns.map(({ ko }) => ko).join(', ');
  const topic = josa(korean, '은/는');
  switch (status) {
    case 'yes':
      return { en: `It has ${listed(nouns.map(({ had }) => had))}.`, ko: `${josa(korean, '이/가')} 있습니다.` };
    case 'partial':
      return { en: `${subjects} limited or uncertain.`, ko: `${topic} 제약이 있거나 확인이 필요합니다.` };
    case 'no':
      return { en: `There is ${listed(nouns.map(({ lacked }) => `no ${lacked}`))}.`, ko: `${topic} 없습니다.` };
    case 'unknown':
      return nouns.length > 1 && nouns.length < FEATURES.length
        ? { en: 'Other facilities are not surveyed.', ko: `${topic} 조사되지 않았습니다.` }
        : { en: `${subjects} not surveyed.`, ko: `${topic} 조사되지 않았습니다.` };
  }
}

export const sayHazards = (hazards: Hazard[]): Bilingual => ({
  en: `Watch for ${listed(hazards.map((hazard) => HAZARD_NOUNS[hazard].en))}.`,
  ko: `${hazards.map((hazard) => HAZARD_NOUNS[hazard].ko).join(', ')}에 주의하세요.`,
});

export function sayRoute({ lengthM, steepestPct, strokes }: RouteFacts, partial: boolean): Bilingual[] {
  const hasUnmeasuredSlope = strokes.some(({ grade }) => grade === 'sloped');
  const length = formatDistance(lengthM);
  const en = `The surveyed ${partial ? 'stretch' : 'route'} is ${length}`;
  const ko = `조사된 ${partial ? '구간은' : '경로는'} ${length.replace(' ', '')}이며`;
  if (steepestPct === null) {
    return hasUnmeasuredSlope
      ? [{ en: `${en}, with slopes that were not measured.`, ko: `${ko}, 측정되지 않은 경사가 있습니다.` }]
      : [{ en: `${en}, and its slope was not measured.`, ko: `${ko}, 경사는 측정되지 않았습니다.` }];
  }
  const slope = formatSlope(steepestPct);
  return [
    { en: `${en}, and its steepest reading is ${slope}.`, ko: `${ko}, 측정된 최대 경사는 ${slope}입니다.` },
    ...(hasUnmeasuredSlope ? [{ en: 'Some slopes were not measured.', ko: '측정되지 않은 경사도 있습니다.' }] : []),
  ];
}
