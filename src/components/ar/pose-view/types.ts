/** `x` and `y` are in points, and `rotationDeg` is clockwise. */
export type ViewTransform = { x?: number; y?: number; rotationDeg?: number; hidden?: boolean };
