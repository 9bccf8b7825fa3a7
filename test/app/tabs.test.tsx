import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';
import { Platform, StyleSheet } from 'react-native';
import { renderApp, settle } from '../support/render-app';

async function leaveMapTab() {
  await renderApp('/');
  act(() => router.navigate('/explore'));
  await settle();
}

test('an unfocused tab keeps its full size', async () => {
  await leaveMapTab();
  const unfocusedTab = screen.UNSAFE_root.findByProps({ activityState: 0 });
  expect(unfocusedTab.props.style).toEqual(StyleSheet.absoluteFill);
});

test('an unfocused tab is hidden from screen readers', async () => {
  await leaveMapTab();
  expect(screen.getByLabelText('Zoom in', { includeHiddenElements: true })).toBeTruthy();
  expect(screen.queryByLabelText('Zoom in')).toBeNull();
});

test.each([
  ['/explore', 'Explore'],
  ['/site/lantern-cape?tab=media', 'Media'],
])('the selected tab at %s has a role that the screen reader announces', async (url, name) => {
  const expectedRole = Platform.OS === 'ios' ? 'button' : 'tab';
  await renderApp(url);
  expect(screen.getByRole(expectedRole, { name, selected: true })).toBeTruthy();
});

test('a tab label that shrinks to fit has no fixed line height', async () => {
  await renderApp('/');
  const { adjustsFontSizeToFit, style } = screen.getByText('Saved').props;
  expect(adjustsFontSizeToFit).toBe(true);
  expect(StyleSheet.flatten(style).lineHeight).toBeUndefined();
});
