import { act, fireEvent, screen } from 'expo-router/testing-library';
import { fakeApi, fakeCatalogueCopy, fakePosition, fakeStorage } from '../support/fake-services';
import { fixtureCatalogue } from '../support/fixture-catalogue';
import { renderApp, settle } from '../support/render-app';

const press = (role, name) => fireEvent.press(screen.getByRole(role, { name }));
const rowNames = () =>
  screen.queryAllByRole('button', { name: /360° video$/ }).map((row) => row.props.accessibilityLabel.split(',')[0]);

describe('Explore', () => {
  test('dragging the results dismisses the keyboard', async () => {
    await renderApp('/explore');
    expect(screen.UNSAFE_getByType('RCTScrollView').props.keyboardDismissMode).toBe('on-drag');
  });

  test('lists a catalogue that has only the required fields, by name', async () => {
    await renderApp('/explore');
    expect(rowNames()).toEqual(['Driftwood Beach', 'Kite Museum', 'Lantern Cape']);
  });

  test('sorts by distance on the island, and by name again after leaving it', async () => {
    const position = fakePosition({ lat: 33.4, lng: 126.499 });
    await renderApp('/explore', { position });
    press('button', /Sort by distance/);
    await settle();
    expect(screen.getByText('Nature · 93 m')).toBeTruthy();
    expect(screen.getByRole('button', { name: /Sorted by distance/ })).toBeTruthy();

    act(() => position.moveTo({ lat: 37.56, lng: 126.97 }));
    expect(screen.getByRole('button', { name: /Sorted by name/ })).toBeTruthy();
    expect(screen.queryByText(/ k?m$/)).toBeNull();
  });

  test('gives the reason before it asks for the location', async () => {
    const { services } = await renderApp('/explore');
    press('button', /Sort by distance/);
    await settle();
    expect(screen.getByText(/never leaves this device/)).toBeTruthy();
    expect(services.position.requestPermission).not.toHaveBeenCalled();
    press('button', 'Use my location');
    await settle();
    expect(services.position.requestPermission).toHaveBeenCalledTimes(1);
  });

  test('counts matches in the filter sheet, and changes the list only on Apply', async () => {
    await renderApp('/explore');
    press('button', 'Filters');
    press('checkbox', 'Wheelchair user');
    press('checkbox', 'Accessible toilet');
    expect(screen.getByText('1 site matches')).toBeTruthy();
    expect(screen.getByText('3 sites')).toBeTruthy();
    press('button', 'Apply');
    await settle();
    expect(rowNames()).toEqual(['Lantern Cape']);
    expect(screen.getByRole('button', { name: 'Filters, 2 active' })).toBeTruthy();
  });
});

describe('a site', () => {
  test('is open by Korea time, and dials its phone', async () => {
    jest.useFakeTimers({ now: Date.parse('2027-01-08T01:00Z') });
    const { services } = await renderApp('/site/lantern-cape');
    expect(screen.getByText('Open now')).toBeTruthy();
    expect(screen.getByText('Closes at 18:00 · Korea time')).toBeTruthy();
    press('button', 'Call 064-000-7911~2');
    expect(services.links.dial).toHaveBeenCalledWith('064-000-7911~2');
  });

  test('shows what no source says as not surveyed', async () => {
    await renderApp('/site/lantern-cape?tab=accessibility');
    expect(screen.getByText('Beside the gate.')).toBeTruthy();
    expect(screen.getAllByText('Not surveyed')).toHaveLength(5);
  });

  test('is saved by a button that a screen reader can find', async () => {
    const { services } = await renderApp('/site/lantern-cape');
    press('button', 'Save Lantern Cape');
    expect(screen.getByRole('button', { name: 'Remove Lantern Cape from Saved' })).toBeTruthy();
    expect(services.announce).toHaveBeenCalledWith('Saved Lantern Cape');
  });

  test('says so when a save fails', async () => {
    const { services } = await renderApp('/site/lantern-cape');
    services.storage.set = () => {
      throw new Error('full');
    };
    press('button', 'Save Lantern Cape');
    await settle();
    expect(screen.getByText(/could not be saved/)).toBeTruthy();
    expect(screen.getByRole('button', { name: 'Save Lantern Cape' })).toBeTruthy();
  });

  test('speaks Korean', async () => {
    await renderApp('/site/kite-museum', { storage: fakeStorage({ 'settings.language': '"ko"' }) });
    expect(screen.getByText('이용 시간 정보 없음')).toBeTruthy();
  });
});

describe('launch', () => {
  test('with no copy and no connection asks to connect once, and Retry recovers', async () => {
    const api = fakeApi();
    api.fetchCatalogue.mockRejectedValueOnce(new Error('offline'));
    await renderApp('/explore', { api });
    expect(screen.getByText('Connect once to download site information')).toBeTruthy();
    press('button', 'Retry');
    await settle();
    expect(rowNames()).toHaveLength(3);
  });

  test('shows the stored copy while the server hangs', async () => {
    const api = { ...fakeApi(), fetchCatalogue: () => new Promise(() => {}) };
    await renderApp('/explore', { api, catalogueCopy: fakeCatalogueCopy(JSON.stringify(fixtureCatalogue())) });
    expect(rowNames()).toHaveLength(3);
  });

  test('at an unknown address offers the way back', async () => {
    const { view } = await renderApp('/nowhere');
    press('button', 'Open the Map');
    await settle();
    expect(view.getPathname()).toBe('/');
  });
});
