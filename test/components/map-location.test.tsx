import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { POSITION_TIMEOUT_MS } from '@/hooks/use-current-position';
import type { LatLng } from '@/lib/catalog/catalog-types';
import type { FakeLocationState } from '../../dev/fakes/location';
import { advanceTime, renderApp } from '../support/render-app';
import { createTestServices, type TestServices } from '../support/test-services';

const LOCATE_LABEL = '現在地を表示';

const queryPositionDot = () => screen.queryByRole('img', { name: '現在地' });

function renderWithLocation(state: Partial<FakeLocationState>, initialUrl = '/regions/kanto') {
  const services = createTestServices();
  Object.assign(services.location.state, state);
  return renderApp(initialUrl, { services });
}

async function changeInSystemSettings({ lifecycle, location }: TestServices, state: Partial<FakeLocationState>) {
  await act(() => lifecycle.setForeground(false));
  Object.assign(location.state, state);
  await act(() => lifecycle.setForeground(true));
}

test.each(['/regions/kanto', '/map', '/settings'])('opening %s does not ask for permission', async (initialUrl) => {
  const { services } = await renderApp(initialUrl);

  expect(services.location.state.permission).toBe('undetermined');
});

test('the locate button asks for permission', async () => {
  const { press, services } = await renderApp('/regions/kinki');

  await press('button', LOCATE_LABEL);

  expect(services.location.state.permission).toBe('granted');
});

test('the locate button centres the map on the dot', async () => {
  const { press } = await renderApp('/regions/kinki');

  await press('button', LOCATE_LABEL);

  expect(queryPositionDot()).toBeOnTheScreen();
  expect(screen.getByTestId('tile-map')).toHaveAccessibilityValue({ text: '35.68,139.77' });
});

test('with permission granted earlier, the dot appears without a press', async () => {
  await renderWithLocation({ permission: 'granted' });

  expect(queryPositionDot()).toBeOnTheScreen();
});

test('the outline shows the dot too', async () => {
  const services = createTestServices();
  services.network.setOnline(false);
  const { press } = await renderApp('/regions/kanto', { services });

  await press('button', LOCATE_LABEL);

  expect(queryPositionDot()).toBeOnTheScreen();
});

test('locating writes nothing to storage', async () => {
  const { press, services } = await renderApp('/regions/kanto');
  const writeValue = jest.spyOn(services.storage, 'set');

  await press('button', LOCATE_LABEL);

  expect(writeValue).not.toHaveBeenCalled();
});

test.each([
  { state: { promptAnswer: 'denied' }, expected: '位置情報が許可されていません' },
  { state: { isEnabled: false, permission: 'denied' }, expected: '位置情報サービスがオフです' },
  { state: { position: null }, expected: '現在地を取得できません' },
] as const)('$state shows the hint $expected', async ({ state, expected }) => {
  const { press } = await renderWithLocation(state);

  await press('button', LOCATE_LABEL);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('the hint for services off opens the device-wide switch', async () => {
  const { press, services } = await renderWithLocation({ isEnabled: false });
  const openDeviceSettings = jest.fn(() => Promise.resolve());
  services.location.openDeviceSettings = openDeviceSettings;
  await press('button', LOCATE_LABEL);

  await press('button', '設定を開く');

  expect(openDeviceSettings).toHaveBeenCalledTimes(1);
});

test('a fix that never arrives times out with a hint', async () => {
  const { press, services } = await renderApp('/regions/kanto');
  services.location.getPosition = () => new Promise(() => undefined);
  await press('button', LOCATE_LABEL);

  await advanceTime(POSITION_TIMEOUT_MS);

  expect(screen.getByText('現在地を取得できません')).toBeOnTheScreen();
});

describe('with a known position', () => {
  const KYOTO_STATION = { lat: 34.99, lng: 135.76 };

  /** Presses the locate button. The new fix stays pending until `resolveFix` is called. */
  async function locateWithPendingFix() {
    const { press, services } = await renderWithLocation({ permission: 'granted' }, '/regions/shikoku');
    let resolvePosition: (position: LatLng) => void;
    services.location.getPosition = () => new Promise((resolve) => (resolvePosition = resolve));
    await press('button', LOCATE_LABEL);
    return { press, resolveFix: (position: LatLng) => act(() => resolvePosition(position)) };
  }

  test('the map moves to it before the new fix arrives', async () => {
    await locateWithPendingFix();

    expect(screen.getByTestId('tile-map')).toHaveAccessibilityValue({ text: '35.68,139.77' });
  });

  test('the map then follows the new fix', async () => {
    const { resolveFix } = await locateWithPendingFix();

    await resolveFix(KYOTO_STATION);

    expect(screen.getByTestId('tile-map')).toHaveAccessibilityValue({ text: '34.99,135.76' });
  });

  test('the new fix does not undo a later move by the user', async () => {
    const { press, resolveFix } = await locateWithPendingFix();
    await press('button', '全体を表示');

    await resolveFix(KYOTO_STATION);

    expect(screen.getByTestId('tile-map')).not.toHaveAccessibilityValue({ text: '34.99,135.76' });
  });

  test('a timeout shows no hint', async () => {
    await locateWithPendingFix();

    await advanceTime(POSITION_TIMEOUT_MS);

    expect(screen.queryByText('現在地を取得できません')).not.toBeOnTheScreen();
  });
});

describe('reading the position without a press', () => {
  test.each([
    { screenState: 'focused', isCovered: false, expectedCount: 1 },
    { screenState: 'covered', isCovered: true, expectedCount: 0 },
  ])(
    'a $screenState map reads it $expectedCount times on return to the foreground',
    async ({ isCovered, expectedCount }) => {
      const { services } = await renderWithLocation({ permission: 'granted' });
      if (isCovered) await act(() => router.push('/shrines/tosa-tosa'));
      const getPosition = jest.spyOn(services.location, 'getPosition');

      await changeInSystemSettings(services, {});

      expect(getPosition).toHaveBeenCalledTimes(expectedCount);
    },
  );

  test('a change of app state within the foreground does not read it', async () => {
    const services = createTestServices();
    services.location.state.permission = 'granted';
    const subscribe = jest.spyOn(services.lifecycle, 'subscribe');
    await renderApp('/regions/kanto', { services });
    const getPosition = jest.spyOn(services.location, 'getPosition');

    await act(() => subscribe.mock.calls.forEach(([listener]) => listener()));

    expect(getPosition).not.toHaveBeenCalled();
  });

  test('a map notices on focus that permission was revoked while it was covered', async () => {
    const { services } = await renderWithLocation({ permission: 'granted' });
    await act(() => router.push('/shrines/tosa-tosa'));
    await changeInSystemSettings(services, { permission: 'denied' });

    await act(() => router.back());

    expect(queryPositionDot()).not.toBeOnTheScreen();
  });
});

test('granting permission in system settings replaces the hint with the dot', async () => {
  const { press, services } = await renderWithLocation({ permission: 'denied' });
  await press('button', LOCATE_LABEL);

  await changeInSystemSettings(services, { permission: 'granted' });

  expect(queryPositionDot()).toBeOnTheScreen();
  expect(screen.queryByText('位置情報が許可されていません')).not.toBeOnTheScreen();
});

test('revoking permission in system settings removes the dot', async () => {
  const { services } = await renderWithLocation({ permission: 'granted' });

  await changeInSystemSettings(services, { permission: 'denied' });

  expect(queryPositionDot()).not.toBeOnTheScreen();
});

describe('the row in 設定', () => {
  test.each([
    ['undetermined', '未設定'],
    ['granted', '使用中のみ許可'],
    ['denied', '許可しない'],
  ] as const)('shows %s as %s', async (permission, expected) => {
    await renderWithLocation({ permission }, '/settings');

    expect(await screen.findByText(expected)).toBeOnTheScreen();
  });

  test('opens system settings', async () => {
    const { press, services } = await renderWithLocation({ permission: 'denied' }, '/settings');

    await press('button', '位置情報、許可しない');

    expect(services.links.openSystemSettings).toHaveBeenCalledTimes(1);
  });

  test('follows a change in system settings', async () => {
    const { services } = await renderWithLocation({ permission: 'denied' }, '/settings');

    await changeInSystemSettings(services, { permission: 'granted' });

    expect(screen.getByText('使用中のみ許可')).toBeOnTheScreen();
  });
});
