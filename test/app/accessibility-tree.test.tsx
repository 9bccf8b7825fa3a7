import { fireEvent, isHiddenFromAccessibility, screen } from 'expo-router/testing-library';
import { fakePosition, fakeStorage } from '../support/fake-services';
import { pressControl, renderApp, settle } from '../support/render-app';

const SITE = '/site/lantern-cape';
const FAVOURITE = { siteId: 'lantern-cape', name: 'Lantern Cape', savedAt: '2027-01-01T00:00:00Z' };

/** The accessibility state that each role must report. */
const REQUIRED_STATES = { checkbox: 'checked', radio: 'checked', switch: 'checked', tab: 'selected' };
const HANDLER_PROPS = ['onClick', 'onChangeText', 'onAccessibilityAction'];

const findControls = () =>
  screen.UNSAFE_root.findAll(
    ({ type, props }) => typeof type === 'string' && HANDLER_PROPS.some((name) => props[name]),
  ).filter((control) => !isHiddenFromAccessibility(control));

function listMissingAttributes({ props }) {
  const role = props.role ?? props.accessibilityRole;
  const name = props['aria-label'] ?? props.accessibilityLabel;
  const requiredState = REQUIRED_STATES[role];
  const hasValue = Boolean(props['aria-valuetext'] ?? props.accessibilityValue?.text);
  const missing = [
    !role && 'role',
    !name && 'name',
    requiredState && typeof props.accessibilityState?.[requiredState] !== 'boolean' && requiredState,
    ['slider', 'adjustable'].includes(role) && !hasValue && 'value',
  ];
  return missing.filter(Boolean).map((attribute) => `${role} "${name}" has no ${attribute}`);
}

test.each([
  ['/', []],
  ['/', [/^Filters/]],
  ['/', [/^Nearest toilet/]],
  ['/', [/^My needs/]],
  ['/', [/^Search by voice/]],
  ['/explore', []],
  ['/ar', []],
  ['/ar', [/^Use the camera/]],
  ['/ar', [/^List what is nearby/, /^Toilet/]],
  ['/saved', [/Pick a day/]],
  ['/saved', [/^Remove Lantern Cape/]],
  ['/saved?plan=kite-museum', []],
  [SITE, [/^Show a driver/]],
  [SITE, [/^Show on the map/]],
  [`${SITE}?tab=accessibility`, []],
  [`${SITE}?tab=media`, [/^More speeds/, /^Play narration/]],
  [`${SITE}?tab=media`, [/^Play narration/, /^Back$/]],
  [`${SITE}?tab=media`, [/^Look around/]],
  [`${SITE}?tab=media`, [/^Docent video/]],
  [`${SITE}?tab=route`, [/^Open the map full screen/]],
  ['/follow/lantern-cape', []],
  ['/settings', []],
  ['/about', []],
  ['/licences', []],
  ['/nowhere', []],
])('every control at %s after pressing %s has a role, a name and its state', async (url, buttonNames) => {
  await renderApp(url, {
    position: fakePosition({ lat: 33.4, lng: 126.5 }),
    storage: fakeStorage({ 'favourite.lantern-cape': JSON.stringify(FAVOURITE) }),
  });
  for (const name of buttonNames) {
    fireEvent.press(screen.getByRole('button', { name }));
    await settle(1000);
  }

  const controls = findControls();
  expect(controls).not.toHaveLength(0);
  expect(controls.flatMap(listMissingAttributes)).toEqual([]);
});

test.each([
  ['/', /^Filters/],
  [`${SITE}?tab=media`, /^Docent video/],
  [`${SITE}?tab=route`, /^Open the map full screen/],
])('the modal at %s opened by %s handles the escape gesture on a view that is not flattened', async (url, name) => {
  await renderApp(url);
  await pressControl(name);
  const view = screen.UNSAFE_root.find(({ type, props }) => typeof type === 'string' && props.onAccessibilityEscape);
  expect(view.props.collapsable).toBe(false);
});
