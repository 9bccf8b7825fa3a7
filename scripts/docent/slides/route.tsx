import { RouteOff } from 'lucide-static';
import { formatDistance } from '../../../src/lib/geo';
import { formatSlope, GENTLE_LIMIT_PCT, RAMP_LIMIT_PCT, slopeBand, type Grade } from '../../../src/lib/route/slope';
import type { RouteFacts } from '../facts';
import type { SlideOf } from '../storyboard';
import { Card, COLOURS, Icon, NoteCard, Page, Row, Stack, Words } from './parts';
import { lineThrough, projection } from './projection';

const MAP = { width: 700, height: 470, inset: 56 };

/** In drawing order, so that a short steep stretch is never hidden under its neighbours. */
const BANDS = {
  unknown: { line: COLOURS.slopeUnknown, text: COLOURS.muted, label: 'No reading' },
  gentle: { line: COLOURS.slopeGentle, text: COLOURS.good, label: `Under ${GENTLE_LIMIT_PCT}%` },
  moderate: { line: COLOURS.slopeModerate, text: COLOURS.warn, label: `${GENTLE_LIMIT_PCT}–${RAMP_LIMIT_PCT}%` },
  steep: { line: COLOURS.slopeSteep, text: COLOURS.bad, label: `Over ${RAMP_LIMIT_PCT}%` },
};

const bandOf = (grade: Grade) => (grade in BANDS ? grade : 'unknown');

function RouteMap({ strokes }: Pick<RouteFacts, 'strokes'>) {
  const { width, height, inset } = MAP;
  const places = strokes.flatMap(({ path }) => path);
  const project = projection(places, { left: inset, top: inset, width: width - 2 * inset, height: height - 2 * inset });
  const pathOf = (some: typeof strokes) => some.map(({ path }) => lineThrough(path.map(project))).join('');
  const [start, end] = [project(places[0]!), project(places.at(-1)!)];
  return (
    <svg
      width={width}
      height={height}
      viewBox={`0 0 ${width} ${height}`}
      fill="none"
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      <rect width={width} height={height} rx={40} fill={COLOURS.accentTint} />
      <path d={pathOf(strokes)} stroke={COLOURS.card} strokeWidth={30} />
      {Object.entries(BANDS).map(([name, { line }]) => (
        <path
          key={name}
          d={pathOf(strokes.filter(({ grade }) => bandOf(grade) === name))}
          stroke={line}
          strokeWidth={16}
        />
      ))}
      <circle cx={end.x} cy={end.y} r={16} fill={COLOURS.ink} stroke={COLOURS.card} strokeWidth={5} />
      <circle cx={start.x} cy={start.y} r={14} fill={COLOURS.card} stroke={COLOURS.ink} strokeWidth={7} />
    </svg>
  );
}

const Figure = ({ value, label, colour = COLOURS.ink }: { value: string; label: string; colour?: string }) => (
  <Stack>
    <Row fontSize={value.length > 8 ? 58 : 100} fontWeight={700} color={colour}>
      {value}
    </Row>
    <Row fontSize={44} color={COLOURS.muted} whiteSpace="pre-wrap">
      {label}
    </Row>
  </Stack>
);

export function RouteSlide({ route, partial }: SlideOf<'route'>) {
  const { strokes, lengthM, steepestPct } = route;
  const legend = Object.entries(BANDS).filter(([name]) => strokes.some(({ grade }) => bandOf(grade) === name));
  return (
    <Page title={partial ? { en: 'Mapped stretch', ko: '안내 구간' } : { en: 'Mapped route', ko: '안내 경로' }}>
      <Row gap={24} alignItems="stretch">
        <RouteMap strokes={strokes} />
        <Card flex={1} padding="0 36px" justifyContent="center" gap={22}>
          <Figure value={formatDistance(lengthM)} label="Length  길이" />
          <Figure
            value={steepestPct === null ? 'Not measured' : formatSlope(steepestPct)}
            label={steepestPct === null ? 'Slope\n경사 측정 안 됨' : 'Steepest reading\n측정된 최대 경사'}
            colour={BANDS[steepestPct === null ? 'unknown' : slopeBand(steepestPct)].text}
          />
        </Card>
      </Row>
      <Row gap={34} paddingLeft={8} fontSize={42}>
        {legend.map(([name, { line, label }]) => (
          <Row key={name} gap={12}>
            <Row width={44} height={18} borderRadius={9} background={line} />
            {label}
          </Row>
        ))}
      </Row>
    </Page>
  );
}

export const NoRouteSlide = ({ note }: SlideOf<'noRoute'>) => (
  <Page title={{ en: 'Getting round', ko: '이동 안내' }}>
    <Row flex={1} gap={24} alignItems="stretch">
      <Card
        width={note ? 510 : '100%'}
        alignItems="center"
        justifyContent="center"
        gap={22}
        background={COLOURS.mutedTint}
      >
        <Row padding={40} borderRadius={120} background={COLOURS.card}>
          <Icon shape={RouteOff} size={130} colour={COLOURS.muted} />
        </Row>
        <Words text={{ en: 'No surveyed route', ko: '조사된 경로 없음' }} size={50} alignItems="center" />
      </Card>
      {note && <NoteCard note={note} />}
    </Row>
  </Page>
);
