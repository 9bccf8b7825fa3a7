import {
  applyDelta,
  applyStep,
  easeView,
  getDragDelta,
  INITIAL_VIEW,
  roundToCompassPoint,
  type Point,
  type Size,
  type View,
  type ViewDelta,
} from '../lib/panorama/view';
import { postEvent } from './bridge';
import type { Renderer } from './renderer';

const getViewportSize = (): Size => ({ width: innerWidth, height: innerHeight });

/** Holds the view and renders on demand, so a paused video that nobody moves uses no GPU time. */
export function createViewController(renderer: Renderer, reduceMotion: boolean) {
  let targetView = INITIAL_VIEW;
  let currentView = INITIAL_VIEW;
  let isRenderPending = false;

  const renderNow = () => renderer.renderView(currentView, getViewportSize());

  function requestRender() {
    if (isRenderPending) return;
    isRenderPending = true;
    const requestedAtMs = performance.now();
    requestAnimationFrame(() => {
      isRenderPending = false;
      currentView = easeView(currentView, targetView, performance.now() - requestedAtMs);
      if (currentView !== targetView) requestRender();
      renderNow();
    });
  }

  function setView(view: View, { animated }: { animated: boolean }) {
    const bearing = roundToCompassPoint(view.bearing);
    if (bearing !== roundToCompassPoint(targetView.bearing)) postEvent({ type: 'bearing', bearing });
    targetView = view;
    if (!animated || reduceMotion) currentView = view;
    requestRender();
  }

  const moveView = (delta: ViewDelta) => setView(applyDelta(targetView, delta), { animated: false });

  return {
    renderNow,
    requestRender,
    moveView,
    dragView: (from: Point, to: Point) => moveView(getDragDelta(from, to, targetView, getViewportSize())),
    stepView: (delta: ViewDelta) => setView(applyStep(targetView, delta), { animated: true }),
    resetView: () => setView(INITIAL_VIEW, { animated: true }),
  };
}

export type ViewController = ReturnType<typeof createViewController>;
