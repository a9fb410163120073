import { addNetworkStateListener } from 'expo-network';
import { AccessibilityInfo, Alert } from 'react-native';
import { createMMKV } from 'react-native-mmkv';
import { nativeDialogs } from '@/services/dialogs';
import { createMmkvStorage } from '@/services/key-value-storage';
import { nativeLifecycle } from '@/services/lifecycle';
import { createNativeNetwork } from '@/services/network';
import { createNativeScreenReader } from '@/services/screen-reader';

jest.mock('react-native-mmkv', () => ({ createMMKV: jest.fn() }));
jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: () => new Promise(() => undefined),
}));

test('MMKV recovers from a checksum error instead of discarding the data', () => {
  createMmkvStorage();

  expect(createMMKV).toHaveBeenCalledWith(expect.objectContaining({ recoveryStrategy: 'recover-on-error' }));
});

describe('the native dialog', () => {
  function openDialog() {
    const alert = jest.spyOn(Alert, 'alert');
    const confirmation = nativeDialogs.confirm({ title: '削除しますか？', confirmLabel: '削除' });
    const [, , buttons, options] = alert.mock.lastCall!;
    return { confirmation, buttons, options };
  }

  test('resolves to true when confirmed', async () => {
    const { confirmation, buttons } = openDialog();

    buttons?.find((button) => button.text === '削除')?.onPress?.();

    expect(await confirmation).toBe(true);
  });

  test('resolves to false when Android dismisses it', async () => {
    const { confirmation, options } = openDialog();

    options?.onDismiss?.();

    expect(await confirmation).toBe(false);
  });
});

test.each([
  [{ isConnected: false }, false],
  [{ isConnected: true, isInternetReachable: false }, false],
  [{ isConnected: true, isInternetReachable: true }, true],
  [{}, true],
])('the network state %j maps to isOnline %s', (state, expected) => {
  const network = createNativeNetwork();

  jest.mocked(addNetworkStateListener).mock.lastCall?.[0](state);

  expect(network.isOnline()).toBe(expected);
});

test('a fatal error reaches the listener before the previous handler', () => {
  const calls: string[] = [];
  ErrorUtils.setGlobalHandler(() => calls.push('previous'));
  nativeLifecycle.subscribeToFatalError(() => calls.push('listener'));

  ErrorUtils.getGlobalHandler()(new Error('Fatal error.'), true);

  expect(calls).toEqual(['listener', 'previous']);
});

test('the screen reader state is read at launch and follows its changes', async () => {
  const accessibilityInfo = jest.mocked(AccessibilityInfo);
  accessibilityInfo.isScreenReaderEnabled.mockResolvedValue(true);

  const screenReader = createNativeScreenReader();
  await Promise.resolve();
  expect(screenReader.isEnabled()).toBe(true);
  accessibilityInfo.addEventListener.mock.lastCall?.[1](false);

  expect(screenReader.isEnabled()).toBe(false);
});
