import { act, screen } from 'expo-router/testing-library';
import { moveBy } from '@/lib/geo';
import { soundFocusStore } from '@/store/use-sound-focus';
import { simulatePosition, simulation } from '../../dev/simulated-position';
import { startWalk } from '../../dev/simulated-walk';
import { setAppState } from '../support/app-state';
import { fakePosition } from '../support/fake-services';
import { pressControl, settle } from '../support/render-app';
import { renderWithRoute } from '../support/render-route';
import { buildRoute, getPosition, ORIGIN } from '../support/route-builder';

const ROUTE = buildRoute(
  [{}, { slopePct: 12, lengthM: 20 }, { lengthM: 180 }],
  [{ kind: 'steps', count: 2, atM: 200 }],
);
const CLIMB_WARNING = 'In 30 metres: 12.0% climb for 20 metres. Over your limit.';

async function renderFollow({ position = fakePosition(ORIGIN), ...options } = {}) {
  const { services } = await renderWithRoute('/follow/lantern-cape', ROUTE, {
    mobility: 'manual',
    position,
    ...options,
  });

  /** Waits out the position store's throttle first. */
  async function sendFix(fix) {
    await settle(5000);
    act(() => position.moveTo(fix));
    await settle();
  }

  return {
    services,
    sendFix,
    moveTo: (atM) => sendFix(getPosition(ROUTE, atM)),
    getWarnings: () => services.announce.mock.calls.flat().filter((message) => /^(In \d|Here)/.test(message)),
  };
}

describe('warnings', () => {
  test('a climb 30 m ahead is shown, spoken, vibrated and announced', async () => {
    const { services, moveTo, getWarnings } = await renderFollow();
    await moveTo(70);
    expect(screen.getByText('In 30 m · Over your limit')).toBeTruthy();
    expect(services.handsFree.speak).toHaveBeenLastCalledWith(CLIMB_WARNING, 'en');
    expect(services.handsFree.vibrate).toHaveBeenLastCalledWith('warning');
    expect(getWarnings()).toEqual([CLIMB_WARNING]);
  });

  test('a warning is spoken in Korean', async () => {
    const { services, moveTo } = await renderFollow({ language: 'ko' });
    await moveTo(70);
    expect(services.handsFree.speak).toHaveBeenLastCalledWith(
      '30미터 앞: 12.0% 오르막, 길이 20미터. 내 한계 초과.',
      'ko',
    );
  });

  test('a warning is not repeated after a pause', async () => {
    const { moveTo, getWarnings } = await renderFollow();
    await moveTo(70);
    await pressControl('Pause');
    await pressControl('Resume');
    await moveTo(80);
    expect(getWarnings()).toEqual([CLIMB_WARNING]);
  });

  test('with speech off, a warning still vibrates', async () => {
    const { services, moveTo } = await renderFollow();
    await pressControl('Spoken warnings', 'switch');
    await moveTo(70);
    expect(services.handsFree.speak).not.toHaveBeenCalledWith(CLIMB_WARNING, 'en');
    expect(services.handsFree.vibrate).toHaveBeenLastCalledWith('warning');
  });

  test('a warning stops other audio', async () => {
    const { services, moveTo } = await renderFollow();
    const stopNarration = jest.fn();
    soundFocusStore(services).getState().take(stopNarration);
    await moveTo(70);
    expect(stopNarration).toHaveBeenCalledTimes(1);
  });

  test('in the other direction the climb is announced again, as a descent', async () => {
    const { moveTo, getWarnings } = await renderFollow();
    for (const atM of [70, 295]) await moveTo(atM);
    await pressControl('Follow the other way');
    await moveTo(150);
    expect(getWarnings()).toEqual([CLIMB_WARNING, CLIMB_WARNING.replace('climb', 'descent')]);
  });
});

describe('status', () => {
  test('progress is exposed to the screen reader', async () => {
    const { moveTo } = await renderFollow();
    await moveTo(150);
    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 50, text: '150 m to go' });
  });

  test.each([
    ['Your position is too uncertain', { ...ORIGIN, accuracyM: 60 }],
    ['Off the path', moveBy(ORIGIN, 200, 90)],
    ['This works at the site', { lat: 37.56, lng: 126.97 }],
  ])('"%s" is shown, and spoken once', async (expectedTitle, fix) => {
    const { services, sendFix } = await renderFollow();
    await sendFix(fix);
    await sendFix(fix);
    expect(screen.getByText(expectedTitle)).toBeTruthy();
    expect(services.handsFree.speak.mock.calls.filter(([text]) => text.startsWith(expectedTitle))).toHaveLength(1);
  });

  test('30 s without a fix is reported', async () => {
    await renderFollow();
    await settle(30_000);
    expect(screen.getByText('Waiting for your position')).toBeTruthy();
  });

  test('a live fix is used although its timestamp lags the device clock', async () => {
    const { sendFix, getWarnings } = await renderFollow();
    await sendFix({ ...getPosition(ROUTE, 70), at: Date.now() - 600_000 });
    expect(getWarnings()).toEqual([CLIMB_WARNING]);
  });

  test('tracking starts once location is allowed', async () => {
    await renderFollow({ position: fakePosition(ORIGIN, 'undetermined') });
    await pressControl('Use my location');
    expect(screen.getByText('On the route')).toBeTruthy();
  });

  test('a pause in the background is spoken, and shown on return', async () => {
    const { services } = await renderFollow();
    await setAppState('background');
    expect(services.handsFree.speak).toHaveBeenLastCalledWith(expect.stringMatching(/^Guidance paused/), 'en');
    await setAppState('active');
    expect(screen.getByText(/^Guidance paused while/)).toBeTruthy();
    expect(screen.getByText('On the route')).toBeTruthy();
  });

  test('a site without a route redirects to its Route tab', async () => {
    await renderWithRoute('/follow/lantern-cape', null);
    expect(screen.getByText('No surveyed route')).toBeTruthy();
  });
});

test.each([
  ['pausing', () => pressControl('Pause')],
  ['leaving', () => pressControl('Back')],
  ['arriving', (moveTo) => moveTo(295)],
])('%s releases the wake lock', async (_name, endGuidance) => {
  const { services, moveTo } = await renderFollow();
  await moveTo(150);
  expect(services.handsFree.hasWakeLock).toBe(true);
  await endGuidance(moveTo);
  expect(services.handsFree.hasWakeLock).toBe(false);
});

test('the simulated walk reaches the end with one warning per hazard', async () => {
  const { getWarnings } = await renderFollow({ position: simulatePosition(fakePosition()) });
  startWalk(ROUTE);
  for (let step = 0; step < 12; step++) await settle(5000);
  simulation.setState({ at: 'denied' });
  expect(screen.getByText('You have reached the end')).toBeTruthy();
  expect(getWarnings()).toEqual([expect.stringContaining('12.0% climb'), expect.stringContaining('2 steps')]);
});
