import { act, fireEvent, screen, within } from 'expo-router/testing-library';
import { PALETTES } from '@/lib/palette';
import { degreesToPercent } from '@/lib/route/slope';
import { pressControl, settle } from '../support/render-app';
import { getFeatureProperties, getMapSource, renderWithRoute } from '../support/render-route';
import { buildRoute } from '../support/route-builder';

const ROUTE = buildRoute(
  [
    { slopePct: degreesToPercent(4), surface: 'brick', row: 7 },
    {},
    { slopePct: -12, lengthM: 10, noLength: true },
    { reported: 'level', lengthM: 40 },
    { reported: 'sloped', direction: 'up', lengthM: 50 },
  ],
  [{ kind: 'lip', heightCm: 4, atM: 150 }],
);

const renderTab = (route = ROUTE, options?) => renderWithRoute('/site/lantern-cape?tab=route', route, options);
const getRows = (options?) => within(screen.getByLabelText('Segments')).queryAllByRole('radio', options);
const getRowLabels = (options?) => getRows(options).map(({ props }) => props.accessibilityLabel);

function pressMapFeature(sourceId, index) {
  const { shape, onPress } = getMapSource(sourceId);
  return act(async () =>
    onPress({ features: [shape.features.at(index)], coordinates: { latitude: 33, longitude: 126 } }),
  );
}

test('acceptance 8: a 4° segment is amber and labelled 7.0% in the list and on the map', async () => {
  await renderTab();
  const row = within(screen.getByRole('radio', { name: /^Moderate, uphill/ }));
  expect(row.getByText('7.0%')).toBeTruthy();
  expect(row.getByTestId('slope-colour')).toHaveStyle({ backgroundColor: PALETTES.light.slopeModerate });

  const [{ id, grade }] = getFeatureProperties('route-slopes');
  const layer = screen.UNSAFE_getByProps({ id: `route-${grade}-line` });
  expect(layer.props.style.lineColor).toBe(PALETTES.light.slopeModerate);
  expect(getFeatureProperties('route-slope-labels')).toContainEqual(expect.objectContaining({ id, text: '7.0%' }));
});

describe('list', () => {
  test('the row labels describe the whole route in order', async () => {
    await renderTab(ROUTE, { mobility: 'manual' });
    expect(getRowLabels()).toEqual([
      'Moderate, uphill, 7.0%, At the start, 100 m long, brick',
      'Cape toilet, At 78 m, Access not surveyed',
      'No slope reported, At 100 m, 100 m long',
      'Raised edge, Over your limit, At 150 m, 4 cm high',
      'Steep, downhill, 12.0%, Over your limit, At 200 m, length not recorded',
      'Level, At 210 m, 40 m long, as the survey describes it',
      'Slope, not measured, At 250 m, uphill, 50 m long',
    ]);
  });

  test('the way back reverses the order and the slopes', async () => {
    await renderTab();
    await pressControl('Way back', 'radio');
    expect(screen.getByText('Start: Lookout')).toBeTruthy();
    expect(getRowLabels()).toContain('Moderate, downhill, 7.0%, At 200 m, 100 m long, brick');
  });

  test('a long route renders its remaining rows on request', async () => {
    await renderTab(buildRoute(Array.from({ length: 34 }, (_, row) => ({ slopePct: 2, row }))));
    expect(getRows()).toHaveLength(30);
    await pressControl('Show 5 more');
    expect(getRows()).toHaveLength(35);
  });
});

describe('selection', () => {
  test('a row highlights its stretch on the map and cites its survey row', async () => {
    await renderTab();
    await pressControl(/^Moderate, uphill/, 'radio');
    expect(getFeatureProperties('route-highlight')[0].grade).toBe('moderate');
    expect(screen.getByText(/survey row 7/)).toBeTruthy();
  });

  test('a tap on the map selects the row and previews it', async () => {
    await renderTab();
    await pressMapFeature('route-obstacles', 0);
    expect(getRowLabels({ checked: true })).toEqual(['Raised edge, At 150 m, 4 cm high']);
    expect(within(screen.getByTestId('selection-preview')).getByText('Raised edge')).toBeTruthy();
  });

  test('a tap on the chart selects the row', async () => {
    await renderTab();
    const chart = screen.getByTestId('slope-chart');
    fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 300 } } });
    fireEvent(chart, 'responderRelease', { nativeEvent: { locationX: 20 } });
    expect(getRowLabels({ checked: true })).toEqual([expect.stringMatching(/^Moderate, uphill/)]);
  });

  test('changing direction clears the selection', async () => {
    await renderTab();
    await pressMapFeature('route-slopes', 0);
    await pressControl('Way back', 'radio');
    expect(getRows({ checked: true })).toEqual([]);
  });

  test('the full-screen stepper announces the entry and moves the camera to it', async () => {
    const { services, camera } = await renderTab();
    await pressControl('Open the map full screen');
    act(() =>
      screen
        .UNSAFE_getAllByType('MapView')
        .at(-1)
        .props.onMapIdle({ properties: { zoom: 16 } }),
    );
    await pressControl('Previous on the route');
    expect(services.announce).toHaveBeenLastCalledWith('Slope, not measured, At 250 m, uphill, 50 m long');
    expect(camera.setCamera).toHaveBeenCalledTimes(1);
  });
});

describe('map', () => {
  test('without tiles, land is painted between the coast and the route', async () => {
    await renderTab();
    act(() => screen.UNSAFE_getByType('MapView').props.onMapLoadingError());
    const expectedOrder = ['island-coast', 'route-land', 'island-heights', 'route-slopes'];
    const sourceIds = screen.UNSAFE_getAllByType('ShapeSource').map(({ props }) => props.id);
    expect(sourceIds.filter((id) => expectedOrder.includes(id))).toEqual(expectedOrder);
  });

  test('the scale bar follows the zoom', async () => {
    await renderTab();
    act(() => screen.UNSAFE_getByType('MapView').props.onMapIdle({ properties: { zoom: 16 } }));
    expect(screen.getByRole('img', { name: 'Scale: 50 m' })).toBeTruthy();
  });

  test('without a token, a labelled diagram replaces the native map', async () => {
    await renderTab(ROUTE, { mapToken: undefined });
    expect(screen.UNSAFE_queryByType('MapView')).toBeNull();
    const diagram = within(screen.getByRole('img', { name: /^Map of the route/ }));
    for (const text of ['Start', 'End', '7.0%', '12.0%']) expect(diagram.getByText(text)).toBeTruthy();
  });

  test('a site without a route says so and maps its facilities', async () => {
    await renderTab(null);
    expect(screen.getByText('No surveyed route')).toBeTruthy();
    expect(getFeatureProperties('facilities')).toMatchObject([{ id: 'cape-toilet' }]);
  });
});

describe('verdict', () => {
  const UNMEASURED_CLIMB = { reported: 'sloped', direction: 'up' };

  test.each([
    [
      'manual',
      [{}, { slopePct: 9 }],
      'You may need a push',
      'One place is over your limits, about 100 m from the start. Only part of the path was measured.',
    ],
    [
      'manual',
      [UNMEASURED_CLIMB, { slopePct: -11 }],
      'You may need help',
      'One place is over your limits, about 100 m from the start. An unmeasured slope comes sooner.',
    ],
    [
      'manual',
      [{ slopePct: -9 }],
      'You may need help coming back',
      'On the way back, one slope is over your limits. The whole path was measured.',
    ],
    [
      'powered',
      [{}, { slopePct: 9 }],
      'Steep in places',
      'No measured slope is over your limits. Only part of the path was measured.',
    ],
    ['cane', [UNMEASURED_CLIMB], 'Take care in places', 'One slope was reported but not measured, and may be steep.'],
    ['walker', [{}], 'No barrier reported on this route', 'No slope was measured here, so the path may not be level.'],
    [
      'stroller',
      [{ slopePct: 7 }],
      'Within your limits',
      'No measured slope is over your limits. The whole path was measured.',
    ],
    [
      'none',
      [{}, { slopePct: 9 }],
      'Steep in places',
      'One stretch is steep (over 8.33%). Only part of the path was measured.',
    ],
  ])('%s on %j reads "%s"', async (mobility, legs, expectedTitle, expectedExplanation) => {
    await renderTab(buildRoute(legs), { mobility });
    expect(screen.getByText(expectedTitle)).toBeTruthy();
    expect(screen.getByText(expectedExplanation)).toBeTruthy();
  });

  test('a red stretch within the limits is still named', async () => {
    await renderTab(buildRoute([{}, { slopePct: 9 }]), { mobility: 'powered' });
    expect(screen.getByText('9.0% climb for 100 m · At 100 m, within your limit')).toBeTruthy();
  });

  test('steps are named in Korean', async () => {
    await renderTab(buildRoute([{}], [{ kind: 'steps', count: 3, atM: 40 }]), { mobility: 'manual', language: 'ko' });
    expect(screen.getByText('경로에 계단이 있습니다')).toBeTruthy();
    expect(screen.getByText('계단 3개 · 40 m 지점')).toBeTruthy();
  });

  test('the steepest climb is a lower bound where another climb is unmeasured', async () => {
    await renderTab(buildRoute([UNMEASURED_CLIMB, { slopePct: 7 }]));
    expect(screen.getByText('At least 7.0%')).toBeTruthy();
  });

  test('an Explore row carries the short form', async () => {
    await renderWithRoute('/explore', ROUTE, { mobility: 'manual' });
    expect(screen.getByRole('button', { name: /^Lantern Cape.*2 places over your limit/ })).toBeTruthy();
  });
});

describe('My needs', () => {
  test('choosing a mobility announces the new verdict', async () => {
    const { services } = await renderTab();
    await pressControl('My needs');
    await pressControl(/^Walker/, 'radio');
    await settle(1000);
    expect(services.announce).toHaveBeenLastCalledWith(expect.stringMatching(/^You may need help\. 2 places/));
  });

  test('lowering a custom limit below a slope puts it over the limit', async () => {
    await renderTab(buildRoute([{ slopePct: 7.5 }]), { mobility: 'own' });
    expect(screen.getByText('Within your limits')).toBeTruthy();
    await pressControl('My needs: My own limits');
    await pressControl('Steepest climb: lower');
    await pressControl('Done');
    expect(screen.getByText('You may need help')).toBeTruthy();
  });

  test('an invalid stored choice falls back to none', async () => {
    await renderTab(ROUTE, { mobility: 'skateboard' });
    expect(screen.getByRole('button', { name: 'My needs' })).toBeTruthy();
  });
});
