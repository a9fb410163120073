import { act, screen } from '@testing-library/react-native';
import { setFontScale } from '../support/font-scale';
import { expectShrineDetail } from '../support/map-screens';
import { renderApp } from '../support/render-app';
import { createTestServices } from '../support/test-services';

const TILE_NOTICE = '地図を読み込めません';

beforeEach(() => setFontScale(1));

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
    'with %s, the notice is shown above the outline and its pins',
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
