import { RADIANS, turnBetween, wrapDegrees } from '../pose';

/** In degrees. Bearing 0 is the video's centre column, and `fieldOfView` spans the viewport's diagonal. */
export type View = { bearing: number; pitch: number; fieldOfView: number };
/** `yaw` is degrees to the right, `pitch` is degrees upwards, and `zoom` is a magnification factor. */
export type ViewDelta = { yaw?: number; pitch?: number; zoom?: number };
export type Size = { width: number; height: number };
export type Point = { x: number; y: number };

export const INITIAL_VIEW: View = { bearing: 0, pitch: 0, fieldOfView: 100 };
export const MIN_FIELD_OF_VIEW = 40;
export const MAX_FIELD_OF_VIEW = 120;

const EASING_TIME_CONSTANT_MS = 80;
const EASING_TOLERANCE_DEG = 0.05;

export const BUTTON_DELTAS = {
  left: { yaw: -30 },
  up: { pitch: 15 },
  down: { pitch: -15 },
  right: { yaw: 30 },
  zoomOut: { zoom: 1 / 1.25 },
  zoomIn: { zoom: 1.25 },
} satisfies Record<string, ViewDelta>;

/** Rotations are smaller than a button's, because a held key repeats. */
const KEY_DELTAS: Record<string, ViewDelta> = {
  ArrowLeft: { yaw: -7.5 },
  ArrowRight: { yaw: 7.5 },
  ArrowUp: { pitch: 5 },
  ArrowDown: { pitch: -5 },
  '-': BUTTON_DELTAS.zoomOut,
  '+': BUTTON_DELTAS.zoomIn,
  '=': BUTTON_DELTAS.zoomIn,
};

type KeyPress = { key: string; altKey: boolean; ctrlKey: boolean; metaKey: boolean };

/** Undefined with a modifier, since those combinations are the browser's history and zoom shortcuts. */
export const getKeyDelta = ({ key, altKey, ctrlKey, metaKey }: KeyPress) =>
  altKey || ctrlKey || metaKey ? undefined : KEY_DELTAS[key];

const clamp = (value: number, min: number, max: number) => Math.min(max, Math.max(min, value));

export const applyDelta = (view: View, { yaw = 0, pitch = 0, zoom = 1 }: ViewDelta): View => ({
  bearing: wrapDegrees(view.bearing + yaw),
  pitch: clamp(view.pitch + pitch, -90, 90),
  fieldOfView: clamp(view.fieldOfView / zoom, MIN_FIELD_OF_VIEW, MAX_FIELD_OF_VIEW),
});

/** Scales the rotation by the field of view, so that a button press skips no part of a zoomed-in scene. */
export function applyStep(view: View, { yaw = 0, pitch = 0, zoom }: ViewDelta): View {
  const scale = view.fieldOfView / INITIAL_VIEW.fieldOfView;
  return applyDelta(view, { yaw: yaw * scale, pitch: pitch * scale, zoom });
}

/** The angle between the viewport's centre and a point `offsetPx` from it. */
function getAngleAtOffset(offsetPx: number, { fieldOfView }: View, { width, height }: Size): number {
  return Math.atan2(offsetPx * Math.tan((fieldOfView / 2) * RADIANS), Math.hypot(width, height) / 2) / RADIANS;
}

export const getVerticalFieldOfView = (view: View, size: Size) => 2 * getAngleAtOffset(size.height / 2, view, size);

/** The scene stays under the pointer, so a drag to the left rotates the view to the right. */
export function getDragDelta(from: Point, to: Point, view: View, size: Size): ViewDelta {
  const getYaw = ({ x }: Point) => getAngleAtOffset(x - size.width / 2, view, size);
  const getPitch = ({ y }: Point) => getAngleAtOffset(size.height / 2 - y, view, size);
  return { yaw: getYaw(from) - getYaw(to), pitch: getPitch(from) - getPitch(to) };
}

export function getPinchDelta(from: Point, to: Point, otherPointer: Point): ViewDelta {
  const getDistance = ({ x, y }: Point) => Math.max(1, Math.hypot(x - otherPointer.x, y - otherPointer.y));
  return { zoom: getDistance(to) / getDistance(from) };
}

/** Eases `view` towards `target` along the shorter arc. Returns the `target` object itself once within tolerance. */
export function easeView(view: View, target: View, elapsedMs: number): View {
  const decay = Math.exp(-elapsedMs / EASING_TIME_CONSTANT_MS);
  const bearingOffset = turnBetween(target.bearing, view.bearing) * decay;
  const pitchOffset = (view.pitch - target.pitch) * decay;
  const fieldOfViewOffset = (view.fieldOfView - target.fieldOfView) * decay;
  if (Math.hypot(bearingOffset, pitchOffset, fieldOfViewOffset) < EASING_TOLERANCE_DEG) return target;
  return {
    bearing: wrapDegrees(target.bearing + bearingOffset),
    pitch: target.pitch + pitchOffset,
    fieldOfView: target.fieldOfView + fieldOfViewOffset,
  };
}

export const roundToCompassPoint = (bearing: number) => wrapDegrees(Math.round(bearing / 45) * 45);
