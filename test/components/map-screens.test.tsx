import { TrueSheet } from '@lodev09/react-native-true-sheet';
import { act, screen, within } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Dimensions, type GestureResponderEvent, type ViewProps } from 'react-native';
import * as shrineLabels from '@/lib/catalog/shrine-labels';
import { getViewportPoint } from '@/lib/map/map-camera';
import { EMPTY_NOTEBOOK, putRows } from '@/lib/notebook/notebook';
import type { MapPin, TileMapProps } from '@/services/map/map-service';
import { createSampleRecord } from '../../dev/sample-notebooks';
import { renderApp } from '../support/render-app';
import { createTestServices } from '../support/test-services';

const TILE_NOTICE = '地図を読み込めません';

// The fourth shrine of 四国, 土佐神社, has no record.
const notebook = putRows(EMPTY_NOTEBOOK, {
  records: [
    createSampleRecord('awa-oasahiko', { seal: true }),
    createSampleRecord('sanuki-tamura', { visited: true }),
    createSampleRecord('iyo-oyamazumi', { wanted: true }),
  ],
});

const listPinIds = () => screen.queryAllByTestId(/^pin-/).map((pin) => pin.props.testID as string);
const listRowNames = () =>
  screen
    .queryAllByRole('button', { name: /国・/ })
    .map((row) => within(row).getAllByText(/神社|大社|宮/)[0]?.children[0]);
const expectShrineDetail = async (reading: string) => expect(await screen.findByText(reading)).toBeOnTheScreen();

const setFontScale = (fontScale: number) =>
  Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale } });

beforeEach(() => setFontScale(1));
afterEach(() => jest.restoreAllMocks());

describe('region map', () => {
  test('each pin shows the state of its shrine', async () => {
    await renderApp('/regions/shikoku', { notebook });

    expect(listPinIds()).toEqual([
      'pin-awa-oasahiko-seal-large',
      'pin-sanuki-tamura-visited-large',
      'pin-iyo-oyamazumi-wanted-large',
      'pin-tosa-tosa-unmarked-large',
    ]);
  });

  test('the list follows the order of the old provinces', async () => {
    await renderApp('/regions/shikoku');

    expect(listRowNames()).toEqual(['大麻比古神社', '田村神社', '大山祇神社', '土佐神社']);
  });

  test('a filter applies to the rows and the pins', async () => {
    const { press } = await renderApp('/regions/shikoku', { notebook });

    await press('radio', '行きたい');

    expect(listRowNames()).toEqual(['大山祇神社']);
    expect(listPinIds()).toEqual(['pin-iyo-oyamazumi-wanted-large']);
  });

  test('a filter with no match offers to show every shrine', async () => {
    const { press } = await renderApp('/regions/shikoku');
    await press('radio', '参拝済み');

    await press('button', 'すべて表示');

    expect(listRowNames()).toHaveLength(4);
  });

  test.each([
    ['賀茂別雷神社', 'かもわけいかづちじんじゃ'],
    ['賀茂御祖神社', 'かもみおやじんじゃ'],
  ])('the pin of %s opens its own shrine', async (name, reading) => {
    const { press } = await renderApp('/regions/kinki');

    await press('button', `地図のピン：${name}（未参拝）`);

    await expectShrineDetail(reading);
  });

  test('an unknown region shows the not-found screen', async () => {
    await renderApp('/regions/atlantis');

    expect(await screen.findByText('地方が見つかりません')).toBeOnTheScreen();
  });
});

describe('after marking a shrine visited', () => {
  async function markVisitedFromMap(initialUrl: string, buttonName: string | RegExp) {
    const { press } = await renderApp(initialUrl);
    await press('button', buttonName);
    // Only the rows of the sheet format this subtitle, once for each render.
    const formatSubtitle = jest.spyOn(shrineLabels, 'formatProvinceAndAddress');
    await press('switch', '参拝済み');
    await act(() => router.back());
    return { renderedRowIds: formatSubtitle.mock.calls.map(([shrine]) => shrine.id) };
  }

  test.each([
    ['/regions/shikoku', /^土佐神社、/, 'tosa-tosa'],
    ['/map', /^鹽竈神社、/, 'mutsu-shiogama'],
  ])('no other row of %s renders again', async (initialUrl, rowName, shrineId) => {
    const { renderedRowIds } = await markVisitedFromMap(initialUrl, rowName);

    expect(renderedRowIds).toEqual([shrineId]);
  });

  test('its pin is green on return', async () => {
    await markVisitedFromMap('/regions/shikoku', /^土佐神社、/);

    expect(listPinIds()).toContain('pin-tosa-tosa-visited-large');
  });

  test('a shrine of the same name is unchanged', async () => {
    await markVisitedFromMap('/regions/chugoku', '地図のピン：住吉神社（未参拝）');
    expect(listPinIds()).toContain('pin-nagato-sumiyoshi-visited-large');

    await act(() => router.push('/regions/kyushu'));

    expect(listPinIds()).toContain('pin-chikuzen-sumiyoshi-unmarked-large');
  });
});

describe('national map', () => {
  test('every shrine has a pin', async () => {
    await renderApp('/map');

    expect(listPinIds()).toHaveLength(109);
  });

  test('the list has a heading for each region with a match', async () => {
    const { press } = await renderApp('/map', { notebook });

    await press('radio', '参拝済み');

    expect(screen.getAllByRole('heading').map((heading) => heading.children[0])).toEqual(['全国', '四国']);
  });

  test('a crowded pin zooms in until it can be chosen', async () => {
    const { press } = await renderApp('/map');

    await press('button', '周辺を拡大：諏訪大社 下社春宮（未参拝）');

    expect(screen.getByRole('button', { name: '地図のピン：諏訪大社 下社春宮（未参拝）' })).toBeOnTheScreen();
  });

  test('a press on overlapping targets zooms to the pin under the finger', async () => {
    const services = createTestServices();
    const renderTileMap = jest.spyOn(services.map, 'TileMap');
    const { press } = await renderApp('/map', { services });
    const [{ pins, initialCamera, viewport }] = renderTileMap.mock.lastCall as [TileMapProps];
    const touchedPin = pins.find(({ name }) => name === '氣比神宮') as MapPin;
    const { x, y } = getViewportPoint(touchedPin.position, initialCamera, viewport);
    const [touchObserver] = screen.container.queryAll(({ props }) => props.style === viewport);
    (touchObserver?.props as ViewProps).onStartShouldSetResponderCapture?.({
      nativeEvent: { pageX: x, pageY: y },
    } as GestureResponderEvent);

    await press('button', /^周辺を拡大：賀茂別雷神社/);

    expect(screen.getByTestId('tile-map')).toHaveAccessibilityValue({ text: '35.65,136.07' });
  });

  test('全体を表示 undoes a zoom', async () => {
    const { press } = await renderApp('/map');
    await press('button', /^周辺を拡大：賀茂別雷神社/);

    await press('button', '全体を表示');

    expect(listPinIds()).toContain('pin-yamashiro-kamigamo-unmarked-small');
  });

  test.each([
    { fontScale: 1, expectedHeight: 220 },
    { fontScale: 1.5, expectedHeight: 330 },
    { fontScale: 3, expectedHeight: 439 },
  ])(
    'the collapsed sheet is $expectedHeight points high at font scale $fontScale',
    async ({ fontScale, expectedHeight }) => {
      setFontScale(fontScale);
      const renderSheet = jest.spyOn(TrueSheet.prototype, 'render');

      await renderApp('/map');

      const [collapsedDetent] = (renderSheet.mock.contexts.at(-1) as TrueSheet).props.detents ?? [];
      expect(Math.round(Number(collapsedDetent) * 844)).toBe(expectedHeight);
    },
  );
});

describe('national outline', () => {
  function renderOutline() {
    const services = createTestServices();
    services.network.setOnline(false);
    return renderApp('/map', { services });
  }

  const PIN_LABEL = /^(地図のピン|周辺を拡大)：/;

  test('every pin has a 44-point target', async () => {
    await renderOutline();

    const pins = screen.getAllByLabelText(PIN_LABEL, { includeHiddenElements: true });
    expect(pins).toHaveLength(109);
    for (const pin of pins) expect(pin).toHaveStyle({ width: 44, height: 44 });
  });

  test('a screen reader meets only the pins that open a shrine', async () => {
    await renderOutline();

    expect(screen.getByRole('button', { name: '地図のピン：波上宮（未参拝）' })).toBeOnTheScreen();
    expect(screen.queryAllByRole('button', { name: /^周辺を拡大/ })).toEqual([]);
  });
});

describe('missing tiles', () => {
  function renderWithFailure(cause: 'tile error' | 'no network' | 'no tile source') {
    const services = createTestServices();
    if (cause === 'tile error') services.map.tileSource.setState({ response: 'error' });
    if (cause === 'no network') services.network.setOnline(false);
    if (cause === 'no tile source') Object.assign(services.map, { TileMap: null });
    return renderApp('/regions/shikoku', { services });
  }

  test('blank tiles show no notice', async () => {
    await renderApp('/regions/shikoku');

    expect(screen.queryByText(TILE_NOTICE)).not.toBeOnTheScreen();
  });

  test.each(['tile error', 'no network', 'no tile source'] as const)(
    'with %s, the notice stands over the outline and its pins',
    async (cause) => {
      await renderWithFailure(cause);

      expect(screen.getByText(TILE_NOTICE)).toBeOnTheScreen();
      expect(screen.queryByTestId('tile-map')).not.toBeOnTheScreen();
      expect(screen.getAllByRole('button', { name: /^地図のピン/ })).toHaveLength(4);
    },
  );

  test.each([
    ['pin', '地図のピン：土佐神社（未参拝）'],
    ['row', /^土佐神社、/],
  ])('a %s still opens its shrine', async (_control, name) => {
    const { press } = await renderWithFailure('tile error');

    await press('button', name);

    await expectShrineDetail('とさじんじゃ');
  });

  test('a map that has loaded stays, under the notice', async () => {
    const { services } = await renderApp('/regions/shikoku');

    await act(() => services.network.setOnline(false));

    expect(screen.getByText(TILE_NOTICE)).toBeOnTheScreen();
    expect(screen.getByTestId('tile-map')).toBeOnTheScreen();
  });

  test('the tile map returns with the network', async () => {
    const { services } = await renderWithFailure('no network');

    await act(() => services.network.setOnline(true));

    expect(screen.getByTestId('tile-map')).toBeOnTheScreen();
    expect(screen.queryByText(TILE_NOTICE)).not.toBeOnTheScreen();
  });

  test('tiles that arrive late take over the camera of the outline', async () => {
    const { press, services } = await renderWithFailure('tile error');
    await press('button', '現在地を表示');

    await act(() => services.map.tileSource.setState({ response: 'blank' }));

    expect(screen.getByTestId('tile-map')).toHaveAccessibilityValue({ text: '35.68,139.77' });
  });
});

test.each(['/map', '/regions/shikoku'])('%s turns the full-screen back gesture off', async (url) => {
  await renderApp(url);

  const nativeScreens = screen.container.queryAll((element) => element.type === 'RNSScreen');

  expect(nativeScreens.at(-1)?.props.fullScreenSwipeEnabled).toBe('false');
});
