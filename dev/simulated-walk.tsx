import { useGlobalSearchParams } from 'expo-router';
import { createStore, useStore } from 'zustand';
import { Button } from '@/components/ui/button';
import { Section, Wrap } from '@/components/ui/card';
import { Chip } from '@/components/ui/chip';
import { Text } from '@/components/ui/text';
import type { Route } from '@/lib/catalogue';
import { boundsAround } from '@/lib/geo';
import { courseOf, placeAt } from '@/lib/route/course';
import { reverseRoute } from '@/lib/route/reverse';
import { useCatalogue } from '@/store/use-catalogue';
import { usePosition } from '@/store/use-position';
import { simulation } from './simulated-position';

const TICK_MS = 500;
const SPEED_MPS = { normal: 1.4, fast: 6 };
const ACCURACY_M = { good: 5, poor: 60 };
const OFF_PATH_MARGIN_M = 160;
const OPTION_LABELS = {
  isFast: 'Fast',
  isStopped: 'Stand still',
  hasPoorFix: 'Poor signal',
  isOffPath: 'Off the path',
};

type Option = keyof typeof OPTION_LABELS;

const walkOptions = createStore(() => ({ isFast: true, isStopped: false, hasPoorFix: false, isOffPath: false }));

/** Moves the simulated position along `route`, until something else sets that position. */
export function startWalk(route: Route): void {
  const { pieces, path, totalM } = courseOf(route);
  const offPathLat = boundsAround(path, OFF_PATH_MARGIN_M).north;
  let atM = 0;

  function publishPosition() {
    const { hasPoorFix, isOffPath } = walkOptions.getState();
    const { lat, lng } = placeAt(pieces, atM);
    const at = { lat: isOffPath ? offPathLat : lat, lng, accuracyM: hasPoorFix ? ACCURACY_M.poor : ACCURACY_M.good };
    simulation.setState({ at });
    return at;
  }

  let publishedPosition = publishPosition();
  const timer = setInterval(() => {
    if (simulation.getState().at !== publishedPosition) return clearInterval(timer);
    const { isFast, isStopped, isOffPath } = walkOptions.getState();
    const stepM = ((isFast ? SPEED_MPS.fast : SPEED_MPS.normal) * TICK_MS) / 1000;
    if (!isStopped && !isOffPath) atM = Math.min(totalM, atM + stepM);
    publishedPosition = publishPosition();
  }, TICK_MS);
}

export function WalkControls({ onStart }: { onStart(): void }) {
  const { id } = useGlobalSearchParams<{ id?: string }>();
  const guide = useCatalogue((state) => state.guide);
  const resumePosition = usePosition((state) => state.resume);
  const options = useStore(walkOptions);
  const site = id ? guide?.site(id) : undefined;
  const route = site && guide?.routeOf(site);

  function handleStart(directedRoute: Route) {
    startWalk(directedRoute);
    void resumePosition();
    onStart();
  }

  return (
    <Section title="Walk">
      {route ? (
        <Wrap>
          <Button kind="tinted" label="Walk the route" onPress={() => handleStart(route)} />
          <Button kind="tinted" label="Walk the way back" onPress={() => handleStart(reverseRoute(route))} />
          {(Object.keys(OPTION_LABELS) as Option[]).map((option) => (
            <Chip
              key={option}
              label={OPTION_LABELS[option]}
              checked={options[option]}
              onPress={() => walkOptions.setState({ [option]: !options[option] })}
            />
          ))}
        </Wrap>
      ) : (
        <Text variant="small" tone="muted">
          Open a site that has a route, or its Follow route screen, to walk it.
        </Text>
      )}
    </Section>
  );
}
