import { INITIAL_RETRY_DELAY_MS, MAX_RETRY_DELAY_MS } from '@/lib/sync/backoff';
import type { LiveListener } from '@/services/backup/live-connection';
import { startLiveUpdates } from '@/store/sync/live-updates';

beforeEach(() => jest.useFakeTimers());

function startWithFakeConnections() {
  const listeners: LiveListener[] = [];
  const onInvalidSession = jest.fn();
  const stop = startLiveUpdates({
    sessionToken: 'token',
    onChange: jest.fn(),
    onInvalidSession,
    openLiveConnection(_sessionToken, listener) {
      listeners.push(listener);
      return jest.fn();
    },
  });
  const interruptConnection = () => listeners.at(-1)?.onClose('interrupted');
  return { listeners, onInvalidSession, stop, interruptConnection };
}

test('an interrupted connection is opened again', () => {
  const { listeners, interruptConnection } = startWithFakeConnections();

  interruptConnection();
  jest.advanceTimersByTime(INITIAL_RETRY_DELAY_MS);

  expect(listeners).toHaveLength(2);
});

test('a message resets the backoff', () => {
  const { listeners, interruptConnection } = startWithFakeConnections();
  for (let count = 0; count < 5; count += 1) {
    interruptConnection();
    jest.advanceTimersByTime(MAX_RETRY_DELAY_MS);
  }

  listeners.at(-1)?.onChange();
  interruptConnection();
  jest.advanceTimersByTime(INITIAL_RETRY_DELAY_MS);

  expect(listeners).toHaveLength(7);
});

test('an invalid session is reported and not retried', () => {
  const { listeners, onInvalidSession } = startWithFakeConnections();

  listeners[0]?.onClose('invalidSession');
  jest.advanceTimersByTime(MAX_RETRY_DELAY_MS);

  expect(onInvalidSession).toHaveBeenCalledTimes(1);
  expect(listeners).toHaveLength(1);
});

test('stopping cancels a scheduled reconnection', () => {
  const { listeners, interruptConnection, stop } = startWithFakeConnections();
  interruptConnection();

  stop();
  jest.advanceTimersByTime(MAX_RETRY_DELAY_MS);

  expect(listeners).toHaveLength(1);
});
