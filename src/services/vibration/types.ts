/** A `warning` is long enough to feel through a lap or a mount. A `status` change is a short pulse. */
export type AlertKind = 'warning' | 'status';

export type Vibrate = (kind: AlertKind) => void;
