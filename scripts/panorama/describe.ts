import { formatDistance } from '../../src/lib/geo';
import type { Around } from '../art/scene';
import type { Bilingual } from '../formats/common';
import { COMPASS, degreesApart } from './compass';
import { CLOSE_BY_M, isCloseBy, nameOf, NO_POSITIONS } from './facilities';
import type { Horizon } from './horizon';
import type { View } from './view';

const SETTINGS: Record<Around['setting'], Bilingual> = {
  open: { en: 'in the open air', ko: '야외' },
  forest: { en: 'among trees', ko: '숲속' },
  market: { en: 'of a covered market', ko: '시장' },
  gallery: { en: 'of an exhibition hall', ko: '전시실' },
  aquarium: { en: 'under water', ko: '물속' },
};
const SEA = { en: 'the sea', ko: '바다' };
const HIGH_GROUND = { en: 'high ground', ko: '높은 지대' };
const LOW_HILLS = { en: 'gently rising land', ko: '완만하게 높아지는 땅' };
const OPEN_LAND = { en: 'a low skyline', ko: '낮은 지평선' };
const APPROACH_WARNING = {
  en: 'The way to a facility may have stairs or slopes, so read its note first.',
  ko: '시설까지 계단이나 경사가 있을 수 있으니 시설 안내를 먼저 확인하세요.',
};

const away = ({ en, ko }: Bilingual, metres: number) => ({
  en: `${en} at ${formatDistance(metres)}`,
  ko: `${formatDistance(metres)} 거리에 ${ko}`,
});
const midSentence = ({ en, ko }: Bilingual) => ({ en: en.toLowerCase(), ko });

function list(heading: Bilingual, items: Bilingual[]): Bilingual[] {
  const sentence = (language: keyof Bilingual) =>
    `${heading[language]}: ${[...new Set(items.map((item) => item[language]))].join(', ')}.`;
  return items.length > 0 ? [{ en: sentence('en'), ko: sentence('ko') }] : [];
}

function landscape(
  { near, middle, far, shore, sights }: Horizon,
  isThatWay: (bearing: number) => boolean,
): Bilingual[] {
  const sector = (figures: number[]) => figures.filter((_, bearing) => isThatWay(bearing));
  const degreesOfSea = sector(shore).filter(Boolean).length;
  const highest = Math.max(...[near, middle, far].flatMap(sector)) / 10;
  const named = sights.filter(({ bearing }) => isThatWay(bearing)).map(({ name, metres }) => away(name, metres));
  const land = highest > 5 ? HIGH_GROUND : highest > 1.5 ? LOW_HILLS : OPEN_LAND;
  return [...(degreesOfSea > 10 ? [SEA] : []), ...(degreesOfSea < 30 && named.length === 0 ? [land] : []), ...named];
}

/** What lies each way, for those who cannot see the video. `drawn` names the motifs in it. */
export function describeView({ around, horizon, signposts }: View, drawn: Bilingual[]): Bilingual {
  const setting = SETTINGS[around.setting];
  const sentences = [
    { en: `An illustrated view ${setting.en}.`, ko: `그림으로 만든 ${setting.ko} 풍경입니다.` },
    ...list({ en: 'Drawn around you, not in their real places', ko: '실제 위치와 관계없이 둘레에 그린 것' }, drawn),
    { en: 'It does not show real paths, surfaces or slopes.', ko: '실제 길과 바닥, 경사는 나타내지 않습니다.' },
  ];
  if (signposts.length === 0) sentences.push({ en: `${NO_POSITIONS.en}.`, ko: `${NO_POSITIONS.ko}.` });
  else sentences.push(APPROACH_WARNING);
  const directions = COMPASS.flatMap((point) => {
    const isThatWay = (bearing: number) => degreesApart(bearing, point.bearing) < 22.5;
    const facilities = signposts.filter((signpost) => !isCloseBy(signpost) && isThatWay(signpost.bearing));
    return list({ en: point.en, ko: `${point.ko}쪽` }, [
      ...(horizon ? landscape(horizon, isThatWay) : []),
      ...facilities.map((signpost) => away(midSentence(nameOf(signpost)), signpost.metres)),
    ]);
  });
  if (horizon || signposts.length > 0) {
    sentences.push(
      {
        en: 'These directions are real, with distances in a straight line from the map pin.',
        ko: '다음은 실제 방향이며, 거리는 지도 핀에서 잰 직선거리입니다.',
      },
      ...list(
        { en: `Within ${CLOSE_BY_M} m`, ko: `${CLOSE_BY_M} m 이내` },
        signposts.filter(isCloseBy).map(nameOf).map(midSentence),
      ),
      ...directions,
    );
  }
  return { en: sentences.map(({ en }) => en).join(' '), ko: sentences.map(({ ko }) => ko).join(' ') };
}
