import { getPinchDelta, type Point } from '../lib/panorama/view';
import type { ViewController } from './view-controller';

const WHEEL_ZOOM_PER_PX = 1 / 800;
const TRACKPAD_ZOOM_PER_PX = 1 / 100;

/** Binds drag, pinch and wheel input. Keys are handled by the app, which keeps the focus. */
export function bindPointerInput(canvas: HTMLCanvasElement, controller: ViewController): void {
  const pointers = new Map<number, Point>();

  canvas.addEventListener('pointerdown', ({ pointerId, x, y }) => {
    canvas.setPointerCapture(pointerId);
    pointers.set(pointerId, { x, y });
  });
  canvas.addEventListener('pointermove', ({ pointerId, x, y }) => {
    const from = pointers.get(pointerId);
    if (!from) return;
    const to = { x, y };
    const otherPointer = [...pointers.values()].find((pointer) => pointer !== from);
    pointers.set(pointerId, to);
    if (otherPointer) controller.moveView(getPinchDelta(from, to, otherPointer));
    else controller.dragView(from, to);
  });
  for (const eventName of ['pointerup', 'pointercancel'] as const) {
    canvas.addEventListener(eventName, ({ pointerId }) => pointers.delete(pointerId));
  }
  // Keeps the focus in the app's dialog, where Escape, Tab and the arrow keys are handled.
  canvas.addEventListener('mousedown', (event) => event.preventDefault());
  canvas.addEventListener('wheel', (event) => {
    event.preventDefault();
    // A trackpad pinch arrives as wheel events with `ctrlKey` set.
    const zoomPerPx = event.ctrlKey ? TRACKPAD_ZOOM_PER_PX : WHEEL_ZOOM_PER_PX;
    controller.moveView({ zoom: Math.exp(-event.deltaY * zoomPerPx) });
  });
}
