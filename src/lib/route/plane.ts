import type { LatLng } from '../geo';
import { lengthOf, type Piece } from './course';

// Over the length of a path the ground is as good as flat, which keeps these cheap for thousands of segments.

const METRES_PER_DEGREE = 111_195;

/** Metres east and north. */
export type Offset = { x: number; y: number };

export const offsetFrom = (origin: LatLng, { lat, lng }: LatLng): Offset => ({
  x: (lng - origin.lng) * METRES_PER_DEGREE * Math.cos((origin.lat * Math.PI) / 180),
  y: (lat - origin.lat) * METRES_PER_DEGREE,
});

const dot = (a: Offset, b: Offset) => a.x * b.x + a.y * b.y;

/** 1 when two offsets point the same way, −1 when opposite, and 0 when either has no length. */
export const agreement = (a: Offset, b: Offset) => dot(a, b) / (Math.sqrt(dot(a, a) * dot(b, b)) || 1);

/** The point of a piece that is nearest to a place: how far along the route it is, and how far from the place. */
export function nearestOn(piece: Piece, place: LatLng): { atM: number; offM: number } {
  const along = offsetFrom(piece.from, piece.to);
  const toPlace = offsetFrom(piece.from, place);
  const share = Math.min(1, Math.max(0, dot(along, toPlace) / (dot(along, along) || 1)));
  return {
    atM: piece.fromM + share * lengthOf(piece),
    offM: Math.hypot(toPlace.x - share * along.x, toPlace.y - share * along.y),
  };
}
