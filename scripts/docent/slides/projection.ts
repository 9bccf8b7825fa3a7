import { boundsAround, type LatLng } from '../../../src/lib/geo';
import { offsetFrom, type Offset } from '../../../src/lib/route/plane';

type Box = { left: number; top: number; width: number; height: number };

/** Centres the places in the box, north up and as large as will fit. */
export function projection(places: LatLng[], { left, top, width, height }: Box) {
  const { west, south, east, north } = boundsAround(places, 1);
  const middle = { lat: (south + north) / 2, lng: (west + east) / 2 };
  const corner = offsetFrom(middle, { lat: north, lng: east });
  const scale = Math.min(width / corner.x, height / corner.y) / 2;
  return (place: LatLng): Offset => {
    const { x, y } = offsetFrom(middle, place);
    return { x: left + width / 2 + x * scale, y: top + height / 2 - y * scale };
  };
}

export const lineThrough = (points: Offset[]) =>
  `M${points.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`;
