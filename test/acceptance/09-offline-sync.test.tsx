import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { advanceTime, renderApp } from '../support/render-app';
import { createSignedInDevice, SHRINE_ID } from '../support/sync-device';
import { createTestServices } from '../support/test-services';

test('a shrine marked in airplane mode goes offline, syncing, idle, and reaches a second device', async () => {
  const services = createTestServices();
  services.backup.seedSession();
  services.network.setOnline(false);
  const { press } = await renderApp(`/shrines/${SHRINE_ID}`, { services });
  const secondDevice = await createSignedInDevice(services.backup.server);

  await press('switch', '参拝済み');
  await act(() => router.navigate('/settings'));
  expect(await screen.findByRole('button', { name: /オフラインです.*未送信の変更 1件/ })).toBeOnTheScreen();
  expect(secondDevice.getRecord().visited).toBe(false);

  services.backup.transport.fault = { delayMs: 1_000 };
  await act(() => services.network.setOnline(true));
  expect(screen.getByText('同期しています')).toBeOnTheScreen();

  await advanceTime(10_000);
  expect(screen.getByText('バックアップ済み')).toBeOnTheScreen();
  expect(secondDevice.getRecord().visited).toBe(true);
});
