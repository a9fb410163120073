import { TrueSheet } from '@lodev09/react-native-true-sheet';
import { screen } from '@testing-library/react-native';
import type { GestureResponderEvent, ViewProps } from 'react-native';
import { getViewportPoint } from '@/lib/map/map-camera';
import type { MapPin, TileMapProps } from '@/services/map/map-service';
import { setFontScale } from '../support/font-scale';
import { listPinIds, SHIKOKU_NOTEBOOK } from '../support/map-screens';
import { renderApp } from '../support/render-app';
import { createTestServices } from '../support/test-services';

beforeEach(() => setFontScale(1));
afterEach(() => jest.restoreAllMocks());

describe('national map', () => {
  test('every shrine has a pin', async () => {
    await renderApp('/map');

    expect(listPinIds()).toHaveLength(109);
  });

  test('the list has a heading for each region with a match', async () => {
    const { press } = await renderApp('/map', { notebook: SHIKOKU_NOTEBOOK });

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
