import * as lucide from 'lucide-static';
import en from '../../../locales/en.json';
import ko from '../../../locales/ko.json';
import { FEATURES, type Feature } from '../../../src/lib/vocabulary';
import type { Hazard } from '../facts';
import { capitalise, HAZARD_NOUNS, type Status } from '../sentences';
import type { SlideOf } from '../storyboard';
import { Badge, Card, COLOURS, Icon, NoteCard, Page, Row, Words, type Mood } from './parts';

const FEATURE_SHAPES: Record<Feature, string> = {
  toilet: lucide.Toilet,
  parking: lucide.SquareParking,
  rampOrLift: lucide.TriangleRight,
  rentalWheelchair: lucide.Accessibility,
  brailleOrAudio: lucide.AudioLines,
  restArea: lucide.Armchair,
};

const STATUS_LOOKS: Record<Status, { shape: string; mood: Mood }> = {
  yes: { shape: lucide.Check, mood: 'good' },
  partial: { shape: lucide.CircleAlert, mood: 'warn' },
  no: { shape: lucide.X, mood: 'bad' },
  unknown: { shape: lucide.CircleQuestionMark, mood: 'muted' },
};

/** Lucide has no steps, so these two are drawn in its manner. */
const lineIcon = (path: string) => lucide.Minus.replace(/ d="[^"]+"/, ` d="${path}"`);

const HAZARD_SHAPES: Record<Hazard, string> = {
  stairs: lineIcon('M2 20h5v-5h5v-5h5V5h5'),
  lip: lineIcon('M2 16h10v-6h10'),
  steep: lucide.TriangleRight,
  sloped: lucide.TrendingUp,
  sand: lucide.Shell,
  surface: lucide.Activity,
  narrow: lucide.FoldHorizontal,
  traffic: lucide.CarFront,
  boat: lucide.Ship,
  restricted: lucide.Ban,
};

export const FeaturesSlide = ({ statuses }: SlideOf<'features'>) => (
  <Page title={{ en: en.access.features, ko: ko.access.features }}>
    <Card flex={1} padding="6px 20px 6px 26px" letterSpacing={-0.8} whiteSpace="nowrap">
      {FEATURES.map((feature, index) => (
        <Row key={feature} flex={1} gap={16} borderTop={`${index > 0 ? 2 : 0}px solid ${COLOURS.line}`}>
          <Icon shape={FEATURE_SHAPES[feature]} size={56} colour={COLOURS.accent} />
          <Words
            text={{ en: en.feature[feature], ko: ko.feature[feature] }}
            flex={1}
            flexDirection="row"
            alignItems="center"
          />
          <Badge {...STATUS_LOOKS[statuses[feature]]} label={en.value[statuses[feature]]} />
        </Row>
      ))}
    </Card>
  </Page>
);

const PART_ONLY_CARD = { shape: lucide.Contrast, text: { en: 'Step-free in part', ko: '일부만 계단 없음' } };

export function HazardsSlide({ hazards, unavoidable, partOnly, note }: SlideOf<'hazards'>) {
  const cards = hazards.map((hazard) => ({
    shape: HAZARD_SHAPES[hazard],
    text: { ...HAZARD_NOUNS[hazard], en: capitalise(HAZARD_NOUNS[hazard].en) },
    mood: (hazard === unavoidable ? 'bad' : 'warn') as Mood,
  }));
  if (partOnly) cards.push({ ...PART_ONLY_CARD, mood: 'warn' });
  const showsNote = note && cards.length <= 4;
  const upright = cards.length <= (showsNote ? 1 : 3);
  const layout = upright
    ? ({ flexDirection: 'column', justifyContent: 'center', flexBasis: 0 } as const)
    : { flexBasis: showsNote ? '100%' : '40%', paddingLeft: 24 };
  return (
    <Page title={{ en: en.access.obstacle.other, ko: ko.access.obstacle.other }}>
      <Row flex={1} gap={24} alignItems="stretch">
        <Row width={showsNote ? 510 : '100%'} gap={16} flexWrap="wrap" alignItems="stretch" alignContent="stretch">
          {cards.map(({ shape, text, mood }) => (
            <Row key={text.en} {...layout} flexGrow={1} gap={22} borderRadius={40} background={COLOURS[`${mood}Tint`]}>
              <Row padding={upright ? 40 : 16} borderRadius={120} background={COLOURS.card}>
                <Icon shape={shape} size={upright ? 130 : 60} colour={COLOURS[mood]} />
              </Row>
              <Words text={text} size={cards.length === 1 ? 58 : 46} alignItems={upright ? 'center' : 'flex-start'} />
            </Row>
          ))}
        </Row>
        {showsNote && <NoteCard note={note} />}
      </Row>
    </Page>
  );
}
