import type { FeatureCollection, MultiPolygon } from 'geojson';
import drawing from '../../../src/lib/island/drawing.json';
import { LANDMARKS } from '../facts';
import { capitalise } from '../sentences';
import type { SlideOf } from '../storyboard';
import { COLOURS, Frame, FRAME, Label, MARGIN, Row, Words } from './parts';
import { lineThrough, projection } from './projection';

const PIN = 'M0 0C-10 -18 -30 -34 -30 -56A30 30 0 1 1 30 -56C30 -34 10 -18 0 0Z';

const shapesOf = (kind: string) =>
  (drawing as FeatureCollection).features
    .filter(({ properties }) => properties?.kind === kind)
    .map(({ geometry }) => (geometry as MultiPolygon).coordinates.flat())
    .map((rings) => rings.map((ring) => ring.map(([lng = 0, lat = 0]) => ({ lat, lng }))));

const project = projection(shapesOf('coast').flat(2), { left: 160, top: 130, width: 1040, height: 566 });
const outlinesOf = (kind: string) =>
  shapesOf(kind).map((rings) => rings.map((ring) => `${lineThrough(ring.map(project))}Z`).join(''));
const [COAST, BANDS] = [outlinesOf('coast').join(''), outlinesOf('band')];
const MARKS = LANDMARKS.map((landmark) => ({ ...landmark, ...project(landmark) }));

export function IslandSlide({ pin, location }: SlideOf<'island'>) {
  const at = project(pin);
  // A name goes under its mark, unless the pin stands there: then it goes to the far side.
  const positionLabel = ({ x, y }: typeof at) => {
    const isCovered = Math.abs(at.x - x) < 125 && at.y > y + 14 && at.y < y + 150;
    return isCovered ? { left: x - 150 + (at.x > x ? -135 : 135), top: y - 26 } : { left: x - 150, top: y + 12 };
  };
  return (
    <Frame background={COLOURS.sea}>
      <svg {...FRAME} viewBox={`0 0 ${FRAME.width} ${FRAME.height}`}>
        <path d={COAST} stroke={COLOURS.shallows} strokeWidth={26} strokeLinejoin="round" />
        <path d={COAST} fill={COLOURS.land} />
        {BANDS.map((band, level) => (
          <path key={level} d={band} fill={COLOURS.summit} fillOpacity={0.17} fillRule="evenodd" />
        ))}
        {MARKS.map(({ name, isCity, x, y }) =>
          isCity ? (
            <circle key={name.en} cx={x} cy={y} r={9} fill={COLOURS.card} stroke={COLOURS.ink} strokeWidth={5} />
          ) : (
            <path key={name.en} d={`M${x} ${y - 13}l14 23h-28Z`} fill={COLOURS.ink} />
          ),
        )}
        <g transform={`translate(${at.x} ${at.y})`}>
          <circle r={30} fill={COLOURS.accent} fillOpacity={0.2} />
          <path d={PIN} fill={COLOURS.accent} stroke={COLOURS.card} strokeWidth={5} strokeLinejoin="round" />
          <circle cy={-56} r={11} fill={COLOURS.card} />
        </g>
      </svg>
      {MARKS.map((mark) => (
        <Row
          key={mark.name.en}
          position="absolute"
          {...positionLabel(mark)}
          width={300}
          justifyContent="center"
          fontSize={42}
        >
          {mark.name.en}
        </Row>
      ))}
      <Words text={{ ...location, en: capitalise(location.en) }} size={58} position="absolute" left={MARGIN} top={24} />
      <Label position="absolute" bottom={MARGIN} right={MARGIN} />
    </Frame>
  );
}
