import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { INNER_SHRINES } from '@/lib/catalog/catalog';
import { renderApp } from '../support/render-app';
import { createTestServices } from '../support/test-services';

// 尾張 大神神社 is in 一宮市. A search for its name would find the shrine in 奈良.
const SHRINE_URL = '/shrines/owari-omiwa';
const ENCODED_NAME = encodeURIComponent('大神神社');
const GOOGLE_MAPS_URL = 'https://www.google.com/maps/search/?api=1&query=35.29142%2C136.79322';

describe('map links', () => {
  test('Appleマップ opens the coordinates, labelled with the name', async () => {
    const { press, services } = await renderApp(SHRINE_URL);

    await press('button', 'Appleマップ');

    expect(services.links.openExternally.mock.calls).toEqual([
      [`https://maps.apple.com/?ll=35.29142,136.79322&q=${ENCODED_NAME}`],
    ]);
  });

  test('Googleマップ opens the coordinates', async () => {
    const { press, services } = await renderApp(SHRINE_URL);

    await press('button', 'Googleマップ');

    const expected = Platform.OS === 'android' ? `geo:0,0?q=35.29142,136.79322(${ENCODED_NAME})` : GOOGLE_MAPS_URL;
    expect(services.links.openExternally.mock.calls).toEqual([[expected]]);
  });

  test('without a map app, the web address is opened', async () => {
    const { press, services } = await renderApp(SHRINE_URL);
    services.links.openExternally.mockImplementation((url) =>
      url?.startsWith('geo:') ? Promise.reject(new Error('No handler.')) : Promise.resolve(),
    );

    await press('button', 'Googleマップ');

    expect(services.links.openExternally).toHaveBeenLastCalledWith(GOOGLE_MAPS_URL);
  });

  test('when no app takes the link, the in-app browser does', async () => {
    const { press, services } = await renderApp(SHRINE_URL);
    services.links.openExternally.mockRejectedValue(new Error('No handler.'));

    await press('button', 'Googleマップ');

    expect(services.links.openInAppBrowser).toHaveBeenCalledWith(GOOGLE_MAPS_URL);
  });

  test('when nothing opens the link, a toast says so', async () => {
    const { press, services } = await renderApp(SHRINE_URL);
    services.links.openExternally.mockRejectedValue(new Error('No handler.'));
    services.links.openInAppBrowser.mockRejectedValue(new Error('No browser.'));

    await press('button', 'Appleマップ');

    expect(await screen.findByText(/^地図を開けません/)).toBeOnTheScreen();
  });
});

test('a nearby shrine is listed with its distance and state', async () => {
  await renderApp(SHRINE_URL);

  expect(await screen.findByRole('button', { name: '真清田神社、直線で1.9km・愛知県、未参拝' })).toBeOnTheScreen();
});

describe('the map of an inner shrine', () => {
  const innerShrine = INNER_SHRINES.find((site) => !site.isApproximate && site.reachability === 'walkable')!;

  async function renderSiteMap({ isOnline }: { isOnline: boolean }) {
    const services = createTestServices();
    services.network.setOnline(isOnline);
    await renderApp(`/inner-shrines/${innerShrine.id}`, { services });
    const layout = { x: 0, y: 0, width: 358, height: 190 };
    await fireEvent(await screen.findByRole('img', { name: /の地図$/ }), 'layout', { nativeEvent: { layout } });
  }

  test('is centred on the site', async () => {
    await renderSiteMap({ isOnline: true });

    const text = `${innerShrine.lat.toFixed(2)},${innerShrine.lng.toFixed(2)}`;
    expect(screen.getByTestId('tile-map')).toHaveAccessibilityValue({ text });
  });

  test('falls back to the outline without a network', async () => {
    await renderSiteMap({ isOnline: false });

    expect(screen.getByText('地図を読み込めません')).toBeOnTheScreen();
    expect(screen.queryByTestId('tile-map')).not.toBeOnTheScreen();
  });
});
