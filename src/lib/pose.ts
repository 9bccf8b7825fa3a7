/** In the phone's own axes: x to the right of the upright screen, y to its top, z out of the glass. */
export type Vector = { x: number; y: number; z: number };

/** Where the back camera looks, whichever way up the phone is held. */
export type Pose = {
  /** Degrees clockwise from true north, 0 to 360. For a phone held flat, where its far edge points. */
  bearing: number;
  /** Degrees above the horizon, -90 to 90. */
  pitch: number;
  /** With `none`, the bearing follows every turn but starts from no known direction. */
  compass: 'good' | 'poor' | 'none';
};

/** Magnetic north lies this far east of true north on Jeju (World Magnetic Model 2025, for 2027). */
export const DECLINATION_DEG = -7.8;
export const RADIANS = Math.PI / 180;
const SMOOTHING_MS = 90;
/** From here to straight down, the camera says less and less about which way its holder faces. */
const STEEP_DEG = 50;
const CAMERA: Vector = { x: 0, y: 0, z: -1 };
const TOP_EDGE: Vector = { x: 0, y: 1, z: 0 };
const RIGHT_EDGE: Vector = { x: 1, y: 0, z: 0 };

export const lengthOf = ({ x, y, z }: Vector) => Math.hypot(x, y, z);
export const scale = ({ x, y, z }: Vector, by: number): Vector => ({ x: x * by, y: y * by, z: z * by });
export const add = (a: Vector, b: Vector): Vector => ({ x: a.x + b.x, y: a.y + b.y, z: a.z + b.z });
const unit = (vector: Vector) => scale(vector, 1 / (lengthOf(vector) || 1));
const blend = (from: Vector, to: Vector, share: number) => add(scale(from, 1 - share), scale(to, share));
const dot = (a: Vector, b: Vector) => a.x * b.x + a.y * b.y + a.z * b.z;
const cross = (a: Vector, b: Vector): Vector => ({
  x: a.y * b.z - a.z * b.y,
  y: a.z * b.x - a.x * b.z,
  z: a.x * b.y - a.y * b.x,
});

export const wrapDegrees = (degrees: number) => ((degrees % 360) + 360) % 360;

/** The shorter turn between two bearings, -180 to 180, positive to the right. */
export const turnBetween = (from: number, to: number) => wrapDegrees(to - from + 180) - 180;

/** `field` is the magnetic field, or any vector whose level part points to magnetic north. */
export type Attitude = { up: Vector; field: Vector };

/** Turns a stream of attitudes into steady angles. It smooths the vectors, which unlike angles have no seam at north. */
export function createPoseTracker() {
  let last: (Attitude & { atMs: number }) | undefined;
  let farEdge = TOP_EDGE;

  return (attitude: Attitude, atMs: number): Omit<Pose, 'compass'> => {
    const share = last ? 1 - Math.exp(-Math.abs(atMs - last.atMs) / SMOOTHING_MS) : 1;
    const smooth = (key: keyof Attitude) => unit(blend((last ?? attitude)[key], unit(attitude[key]), share));
    last = { up: smooth('up'), field: smooth('field'), atMs };

    const { up, field } = last;
    const east = cross(field, up);
    const north = cross(up, east);
    const pitch = Math.atan2(-up.z, Math.hypot(up.x, up.y)) / RADIANS;
    const steepness = Math.max(0, (Math.abs(pitch) - STEEP_DEG) / (90 - STEEP_DEG));
    // The edge that was uppermost is the one that points ahead once the phone is laid flat.
    if (steepness === 0) {
      farEdge = Math.abs(up.x) > Math.abs(up.y) ? scale(RIGHT_EDGE, Math.sign(up.x)) : scale(TOP_EDGE, Math.sign(up.y));
    }
    const ahead = add(CAMERA, scale(farEdge, -Math.sign(pitch) * steepness));
    const magnetic = Math.atan2(dot(ahead, east), dot(ahead, north)) / RADIANS;
    return { bearing: wrapDegrees(magnetic + DECLINATION_DEG), pitch };
  };
}

/**
 * From the angles of a browser's orientation event. Safari's `alpha` starts anywhere, so it also gives the magnetic
 * heading of the phone's top edge, or of its back when upright.
 */
export function attitudeFromAngles(alpha: number, beta: number, gamma: number, heading?: number): Attitude {
  const sin = (degrees: number) => Math.sin(degrees * RADIANS);
  const cos = (degrees: number) => Math.cos(degrees * RADIANS);
  const up = { x: -cos(beta) * sin(gamma), y: sin(beta), z: cos(beta) * cos(gamma) };
  const turnLeft = (level: Vector, by: number) => add(scale(level, cos(by)), scale(cross(up, level), sin(by)));
  if (heading !== undefined) return { up, field: turnLeft(add(cross(up, RIGHT_EDGE), TOP_EDGE), heading) };
  return { up, field: turnLeft({ x: sin(beta) * sin(gamma), y: cos(beta), z: -sin(beta) * cos(gamma) }, -alpha) };
}
