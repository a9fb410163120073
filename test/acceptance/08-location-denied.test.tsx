import { screen } from '@testing-library/react-native';
import { renderApp } from '../support/render-app';
import { createTestServices } from '../support/test-services';

async function pressLocateWithoutPermission() {
  const services = createTestServices();
  services.location.state.permission = 'denied';
  const app = await renderApp('/regions/kanto', { services });
  await app.press('button', '現在地を表示');
  return app;
}

test('with location denied, the locate button shows the settings hint and no position dot', async () => {
  await pressLocateWithoutPermission();

  expect(await screen.findByText('端末の設定で許可してください。')).toBeOnTheScreen();
  expect(screen.queryByRole('img', { name: '現在地' })).not.toBeOnTheScreen();
});

test('the hint opens system settings', async () => {
  const { press, services } = await pressLocateWithoutPermission();

  await press('button', '設定を開く');

  expect(services.links.openSystemSettings).toHaveBeenCalledTimes(1);
});
