import { act, fireEvent, screen } from 'expo-router/testing-library';
import { Magnetometer } from 'expo-sensors';
import { Dimensions, StyleSheet, View } from 'react-native';
import { TAB_ROLE } from '@/components/ui/access-props';
import { getPointsPerDegree } from '@/lib/label-layout';
import { createOrientationService } from '@/services/orientation';
import { fakeCamera } from '../support/fake-sensors';
import { createFacility, createSite, offsetOrigin } from '../support/nearby-fixture';
import { pressControl, settle } from '../support/render-app';
import { moveUser, renderAtOrigin } from '../support/render-nearby';
import { emitSensorEvents } from '../support/sensor-events';

const mockOnCommit = jest.fn();

jest.mock('expo-location', () => ({ getForegroundPermissionsAsync: async () => ({ granted: false }) }));
// Reports every React commit in the app.
jest.mock('@/components/shell/providers', () => {
  const { Profiler } = jest.requireActual('react');
  const { Providers } = jest.requireActual('@/components/shell/providers');
  return {
    Providers: (props) => (
      <Profiler id="app" onRender={mockOnCommit}>
        <Providers {...props} />
      </Profiler>
    ),
  };
});

const OVERLAY_SIZE = { width: 726, height: 600 };
const POINTS_PER_DEGREE = getPointsPerDegree(Dimensions.get('window'));
const setNativeProps = View.prototype.setNativeProps;

const queryLabels = () => screen.queryAllByRole('button', { name: /, \d+ m, / });
const getLabel = (name) => screen.getByRole('button', { name: new RegExp(`^${name}, `) });
const emitLayout = (element, layout) => fireEvent(element, 'layout', { nativeEvent: { layout } });

async function renderViewfinder(catalogueFields) {
  const overrides = { camera: fakeCamera('granted'), orientation: createOrientationService() };
  const services = await renderAtOrigin('/ar', catalogueFields, overrides);
  for (const overlay of screen.queryAllByTestId('label-overlay')) emitLayout(overlay, OVERLAY_SIZE);
  for (const label of queryLabels()) emitLayout(label, { width: 200, height: 58 });
  return services;
}

/** The time step is long enough for the smoothing to converge in one reading. */
async function pointCamera(pose, options?) {
  await settle(1500);
  act(() => emitSensorEvents(pose, options));
}

/** Returns the styles of the Views around `element` that were updated through setNativeProps, innermost first. */
function getPoseStyles(element) {
  const styles = [];
  for (let node = element; node; node = node.parent) {
    const callIndex = node.type === View ? setNativeProps.mock.contexts.lastIndexOf(node.instance) : -1;
    if (callIndex >= 0)
      styles.push(StyleSheet.flatten([node.props.style, setNativeProps.mock.calls[callIndex][0].style]));
  }
  return styles;
}

const isVisible = (element) => getPoseStyles(element).every(({ opacity }) => opacity === 1);

/** The label's horizontal offset from the centre of the view, in degrees. */
function getOffsetDeg(name) {
  const [anchor, container] = getPoseStyles(getLabel(name));
  const centreX = container.transform[0].translateX + anchor.transform[0].translateX + anchor.left + anchor.width / 2;
  return (centreX - OVERLAY_SIZE.width / 2) / POINTS_PER_DEGREE;
}

beforeEach(() => jest.clearAllMocks());

test.each([
  [{ bearing: 90 }, 0],
  [{ bearing: 80, pitch: -30 }, 10],
  [{ bearing: 102, pitch: 10, roll: 90 }, -12],
])('sensor readings for %j put a toilet due east %d° from the centre', async (pose, expectedOffsetDeg) => {
  await renderViewfinder({ facilities: [createFacility('East', 80, 90)] });
  await pointCamera(pose);
  expect(isVisible(getLabel('East'))).toBe(true);
  expect(getOffsetDeg('East')).toBeCloseTo(expectedOffsetDeg, 1);
});

test('labels on both sides of north move continuously as the heading wraps', async () => {
  await renderViewfinder({ facilities: [createFacility('Left', 80, 357), createFacility('Right', 90, 3)] });
  for (const bearing of [-2, -0.5, 0.5, 2]) {
    await pointCamera({ bearing });
    expect(getOffsetDeg('Left')).toBeCloseTo(-3 - bearing, 1);
    expect(getOffsetDeg('Right')).toBeCloseTo(3 - bearing, 1);
  }
});

test('a facility behind the user has no label, only a hint at the nearer edge', async () => {
  await renderViewfinder({ facilities: [createFacility('Behind', 80, 200)] });
  await pointCamera({ bearing: 0 });
  const getHint = (side) => screen.getByTestId(`edge-hint-${side}`, { includeHiddenElements: true });
  expect([getLabel('Behind'), getHint('left'), getHint('right')].map(isVisible)).toEqual([false, true, false]);
});

test('turning re-renders no React tree', async () => {
  const facilities = Array.from({ length: 15 }, (_, index) => createFacility(`Toilet ${index}`, 100, index * 24));
  await renderViewfinder({ facilities });
  await pointCamera({ bearing: 0 });
  expect(mockOnCommit).toHaveBeenCalled();
  mockOnCommit.mockClear();
  for (let bearing = 3; bearing <= 336; bearing += 3) {
    // Advances the clock without running timers, which would refresh the opening hours.
    jest.setSystemTime(Date.now() + 1000);
    act(() => emitSensorEvents({ bearing }));
  }
  expect(getOffsetDeg('Toilet 14')).toBeCloseTo(0, 1);
  expect(mockOnCommit).not.toHaveBeenCalled();
});

test('labels that do not fit are counted on a button that opens the list', async () => {
  const facilities = Array.from({ length: 20 }, (_, index) => createFacility(`Toilet ${index}`, 100 + index));
  await renderViewfinder({ facilities });
  await pressControl(`+${15 - queryLabels().length} more this way. List what is nearby`);
  expect(screen.getByRole(TAB_ROLE, { name: 'Nearby', selected: true })).toBeTruthy();
});

test('distances refresh once a second, not on each fix', async () => {
  const services = await renderViewfinder({ facilities: [createFacility('North', 80)] });
  await moveUser(services, offsetOrigin(30));
  expect(getLabel('North')).toHaveAccessibleName('North, 80 m, Accessible toilet');
  await settle(1000);
  expect(getLabel('North')).toHaveAccessibleName('North, 50 m, Accessible toilet');
});

test('a toilet that is not known to be accessible says so on its label', async () => {
  await renderViewfinder({
    facilities: [
      createFacility('Steps', 80, 0, { accessible: false }),
      createFacility('Unsurveyed', 90, 0, { accessible: undefined }),
    ],
  });
  expect(getLabel('Steps')).toHaveTextContent(/Toilet, not accessible/);
  expect(getLabel('Unsurveyed')).toHaveTextContent(/Toilet, access unknown/);
});

test("a site's label opens its page", async () => {
  await renderViewfinder({ sites: [createSite('cape', 300)] });
  await pressControl('cape, 300 m, Nature');
  expect(screen).toHavePathname('/site/cape');
});

test("a facility's label opens its card", async () => {
  await renderViewfinder({ facilities: [createFacility('Harbour', 80)] });
  await pressControl(/^Harbour, /);
  expect(screen.getByRole('heading', { name: 'Harbour' })).toBeTruthy();
});

test('the figure-8 hint shows while accuracy is low', async () => {
  await renderViewfinder({ facilities: [createFacility('North', 80)] });
  await pointCamera({ bearing: 0 }, { fieldScale: 4 });
  expect(screen.getByText('Move phone in a figure-8')).toBeTruthy();
  await settle(2000);
  await pointCamera({ bearing: 0 });
  expect(screen.queryByText('Move phone in a figure-8')).toBeNull();
});

test('without a compass, each label states its direction', async () => {
  Magnetometer.isAvailableAsync.mockResolvedValueOnce(false);
  await renderViewfinder({ facilities: [createFacility('East', 80, 90)] });
  expect(getLabel('East')).toHaveAccessibleName('East, 80 m, to the east, Accessible toilet');
});

test('with nothing within 1 km, the nearest site is named', async () => {
  await renderViewfinder({ sites: [createSite('Far Cape', 5000), createSite('Kite Museum', 2400, 225)] });
  expect(screen.getByText('Nothing within 1 km')).toBeTruthy();
  expect(screen.getByText('The nearest site is Kite Museum, 2.4 km to the south-west.')).toBeTruthy();
});
