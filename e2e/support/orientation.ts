import { DECLINATION_DEG, wrapDegrees } from '../../src/lib/pose';

/** Holds a simulated phone upright, with its camera on the true `bearing`. Repeats the event, as a real sensor does. */
export function pointCamera(page, bearing) {
  return page.evaluate(
    (alpha) => {
      const reading = { alpha, beta: 90, gamma: 0, absolute: true };
      clearInterval(window.orientationTimer);
      window.orientationTimer = setInterval(
        () => dispatchEvent(new DeviceOrientationEvent('deviceorientationabsolute', reading)),
        50,
      );
    },
    wrapDegrees(DECLINATION_DEG - bearing),
  );
}
