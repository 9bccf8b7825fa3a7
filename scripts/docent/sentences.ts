import { josa } from 'es-hangul';
import { formatDistance } from '../../src/lib/geo';
import { formatSlope } from '../../src/lib/route/slope';
import { FEATURES, type Feature, type FeatureValue } from '../../src/lib/vocabulary';
import type { Bilingual } from '../formats/common';
import { SENTENCE_BREAK } from '../narration/script';
import { COMPASS } from '../panorama/compass';
import type { Hazard, RouteFacts, Whereabouts } from './facts';

// These sentences are fingerprinted, so they avoid Intl: its output depends on the machine's ICU version.

export type Status = FeatureValue | 'unknown';

/** Within this, a direction from the middle of a city means little. */
const IN_TOWN_KM = 2;

/** `present` and `absent` replace `subject` in "It has …" and "There is no …". */
const FEATURE_NOUNS: Record<Feature, { subject: Bilingual; present?: Partial<Bilingual>; absent?: string }> = {
  toilet: {
    subject: { en: 'toilet access', ko: '장애인 화장실' },
    present: { en: 'an accessible toilet' },
    absent: 'accessible toilet',
  },
  parking: { subject: { en: 'accessible parking', ko: '장애인 주차구역' } },
  rampOrLift: {
    subject: { en: 'ramp or lift access', ko: '경사로·승강기' },
    present: { en: 'a ramp or lift', ko: '경사로 또는 승강기' },
    absent: 'ramp or lift',
  },
  rentalWheelchair: { subject: { en: 'wheelchair rental', ko: '대여용 휠체어' } },
  brailleOrAudio: {
    subject: { en: 'braille or audio guidance', ko: '점자·음성 안내' },
    present: { ko: '점자 또는 음성 안내' },
  },
  restArea: { subject: { en: 'rest space', ko: '쉼터' }, present: { en: 'a rest area' }, absent: 'rest area' },
};

export const HAZARD_NOUNS: Record<Hazard, Bilingual> = {
  stairs: { en: 'stairs', ko: '계단' },
  steep: { en: 'steep slopes', ko: '급경사' },
  sloped: { en: 'slopes', ko: '경사' },
  sand: { en: 'sand', ko: '모래' },
  surface: { en: 'rough ground', ko: '거친 노면' },
  lip: { en: 'raised edges', ko: '턱' },
  narrow: { en: 'narrow places', ko: '좁은 길' },
  traffic: { en: 'traffic', ko: '차량' },
  boat: { en: 'ferry boarding', ko: '여객선 승하선' },
  restricted: { en: 'areas closed to wheels', ko: '출입 제한 구역' },
};

export const PART_ONLY = {
  en: 'Only part of it is known to be step-free.',
  ko: '계단 없는 길은 일부 구역에서만 확인되었습니다.',
};
export const NO_ROUTE = { en: 'This site has no surveyed route.', ko: '조사된 경로가 없는 곳입니다.' };
export const ROUTE_LIMITS = { en: 'It may not cover the whole visit.', ko: '전체 관람로의 일부일 수 있습니다.' };
const UNMEASURED_SLOPES = { en: 'Some slopes were not measured.', ko: '측정되지 않은 경사도 있습니다.' };
export const FAREWELL = {
  en: 'Places change, so check before you go.',
  ko: '현장은 달라질 수 있으니 방문 전에 확인해 주세요.',
};

export const capitalise = (text: string) => text.charAt(0).toUpperCase() + text.slice(1);

const joinEnglish = (nouns: string[]) =>
  nouns.length > 2 ? `${nouns.slice(0, -1).join(', ')}, and ${nouns.at(-1)}` : nouns.join(' and ');

const joinKorean = (nouns: string[]) =>
  nouns.length === 2 ? `${josa(nouns[0]!, '와/과')} ${nouns[1]}` : nouns.join(', ');

const joinNouns = (nouns: Bilingual[]): Bilingual => ({
  en: joinEnglish(nouns.map(({ en }) => en)),
  ko: joinKorean(nouns.map(({ ko }) => ko)),
});

const splitSentences = (text: string) => text.split(SENTENCE_BREAK);

/** One caption for each sentence, or one for the whole text when the languages' sentence counts differ. */
export function splitIntoCaptions(text: Bilingual): Bilingual[] {
  const [english, korean] = [splitSentences(text.en), splitSentences(text.ko)];
  return english.length === korean.length ? english.map((en, index) => ({ en, ko: korean[index]! })) : [text];
}

/** When the languages' sentence counts differ, only the first sentences can be assumed to correspond. */
export function splitDescription(description: Bilingual): Bilingual[] {
  const captions = splitIntoCaptions(description);
  if (captions.length > 1) return captions;
  return [{ en: splitSentences(description.en)[0]!, ko: splitSentences(description.ko)[0]! }];
}

const HOURS_AND_PHONE_PATTERNS = [
  /\b\d{1,2}:[0-5][05]\b(?! (?:ramp|slope))/,
  /\d ?[ap]\.?m\b|o'clock/i,
  /\b(?:opens?|close[sd]?) (?:every|daily|after|until|late|on \w+days?)\b/i,
  /\d ?시(?:부터|까지|에)/,
  /\b(?:0\d{1,3}-\d{3,4}|1[568](?:00|44|66|77|88|99))-\d{4}\b/,
];

export const mentionsHoursOrPhone = ({ en, ko }: Bilingual) =>
  HOURS_AND_PHONE_PATTERNS.some((pattern) => pattern.test(en) || pattern.test(ko));

function containsName(sentence: string, name: string): boolean {
  const shortName = name.replace(/^(?:Jeju|Seogwipo) /, '');
  return sentence.includes(shortName) || sentence.startsWith(shortName.split(' ')[0]!);
}

/** Prefixes `sentence` with `name` in each language where it does not name the site itself. */
export const sayIntroduction = (name: Bilingual, sentence: Bilingual = { en: '', ko: '' }): Bilingual => ({
  en: containsName(sentence.en, name.en) ? sentence.en : `${name.en}. ${sentence.en}`.trim(),
  ko: sentence.ko.includes(name.ko) ? sentence.ko : `${name.ko}입니다. ${sentence.ko}`.trim(),
});

export function describeLocation({ city, km, eighth }: Whereabouts): Bilingual {
  if (km <= IN_TOWN_KM) return { en: `near the centre of ${city.en}`, ko: `${city.ko} 중심부 근처` };
  const { en, ko } = COMPASS[eighth]!;
  return { en: `${km} km ${en.toLowerCase()} of ${city.en}`, ko: `${city.ko} 중심에서 ${ko}쪽으로 ${km}km` };
}

export function sayLocation(location: Whereabouts): Bilingual {
  const { en, ko } = describeLocation(location);
  return { en: `It lies ${en}.`, ko: `${ko}${location.km > IN_TOWN_KM ? ' 떨어져' : '에'} 있습니다.` };
}

/** Names the features that have one status. */
export function sayStatus(status: Status, statuses: Record<Feature, Status>): Bilingual | undefined {
  const nouns = FEATURES.filter((feature) => statuses[feature] === status).map((feature) => FEATURE_NOUNS[feature]);
  if (nouns.length === 0) return undefined;
  const subjects = joinNouns(nouns.map(({ subject }) => subject));
  const en = `${capitalise(subjects.en)} ${nouns.length > 1 ? 'are' : 'is'}`;
  const ko = josa(subjects.ko, '은/는');
  switch (status) {
    case 'yes': {
      const objects = joinNouns(nouns.map(({ subject, present }) => ({ ...subject, ...present })));
      return { en: `It has ${objects.en}.`, ko: `${josa(objects.ko, '이/가')} 있습니다.` };
    }
    case 'partial':
      return { en: `${en} limited or uncertain.`, ko: `${ko} 제약이 있거나 확인이 필요합니다.` };
    case 'no':
      return {
        en: `There is ${joinEnglish(nouns.map(({ subject, absent }) => `no ${absent ?? subject.en}`))}.`,
        ko: `${ko} 없습니다.`,
      };
    case 'unknown':
      return nouns.length > 1 && nouns.length < FEATURES.length
        ? { en: 'Other facilities are not surveyed.', ko: '그 밖의 편의시설은 조사되지 않았습니다.' }
        : { en: `${en} not surveyed.`, ko: `${ko} 조사되지 않았습니다.` };
  }
}

export function sayHazards(hazards: Hazard[]): Bilingual {
  const { en, ko } = joinNouns(hazards.map((hazard) => HAZARD_NOUNS[hazard]));
  return { en: `Watch for ${en}.`, ko: `${ko}에 주의하세요.` };
}

const hasUnmeasuredSlope = ({ strokes }: RouteFacts) => strokes.some(({ grade }) => grade === 'sloped');

/** "Mapped", not "surveyed": a route often leaves out surveyed paths that are steeper or have stairs. */
export function sayRoute(route: RouteFacts, partial: boolean): Bilingual {
  const length = formatDistance(route.lengthM);
  const en = `The mapped ${partial ? 'stretch' : 'route'} is ${length}`;
  const ko = `안내 ${partial ? '구간은' : '경로는'} ${length.replace(' ', '')}이며`;
  if (route.steepestPct !== null) {
    const slope = formatSlope(route.steepestPct);
    return { en: `${en}, and its steepest reading is ${slope}.`, ko: `${ko}, 측정된 최대 경사는 ${slope}입니다.` };
  }
  return hasUnmeasuredSlope(route)
    ? { en: `${en}, with slopes that were not measured.`, ko: `${ko}, 측정되지 않은 경사가 있습니다.` }
    : { en: `${en}, and its slope was not measured.`, ko: `${ko}, 경사는 측정되지 않았습니다.` };
}

/** Qualifies a steepest reading. Without a reading, `sayRoute` has already said this. */
export const sayUnmeasuredSlopes = (route: RouteFacts) =>
  route.steepestPct !== null && hasUnmeasuredSlope(route) ? UNMEASURED_SLOPES : undefined;
