import { ANALYTICS_BATCH_DELAY_MS, createAnalytics } from '@/store/analytics';
import { createPrefsStore } from '@/store/prefs-store';
import { createFakeEventCollector } from '../../dev/fakes/event-collector';
import { createFakeLifecycle } from '../../dev/fakes/lifecycle';
import { createFakeStorage } from '../../dev/fakes/storage';

jest.useFakeTimers();

function startAnalytics(storage = createFakeStorage()) {
  const services = { storage, eventCollector: createFakeEventCollector(), lifecycle: createFakeLifecycle() };
  const prefsStore = createPrefsStore(storage);
  const analytics = createAnalytics(services, prefsStore);
  analytics.start();
  return { ...services, analytics, setEnabled: prefsStore.getState().setAnalyticsEnabled };
}

const waitForBatch = () => jest.advanceTimersByTimeAsync(ANALYTICS_BATCH_DELAY_MS);

test('repeated views are sent as one count', async () => {
  const { analytics, eventCollector } = startAnalytics();

  analytics.trackScreenView('shrine');
  analytics.trackScreenView('shrine');
  await waitForBatch();

  expect(eventCollector.batches).toEqual([[{ kind: 'screenView', screen: 'shrine', count: 2 }]]);
});

test('leaving the foreground sends the batch at once', () => {
  const { analytics, eventCollector, lifecycle } = startAnalytics();
  analytics.trackScreenView('shrine');

  lifecycle.setForeground(false);

  expect(eventCollector.batches).toHaveLength(1);
});

test('turning analytics off discards the unsent events', async () => {
  const { analytics, eventCollector, setEnabled } = startAnalytics();
  analytics.trackScreenView('shrine');

  setEnabled(false);
  setEnabled(true);
  await waitForBatch();

  expect(eventCollector.batches).toEqual([]);
});

test('analytics stays off after a restart', () => {
  const { storage, setEnabled } = startAnalytics();
  setEnabled(false);
  const restarted = startAnalytics(storage);

  restarted.analytics.trackCrash();

  expect(restarted.eventCollector.batches).toEqual([]);
});

test('a failed batch is not sent again', async () => {
  const { analytics, eventCollector } = startAnalytics();
  const sendEvents = jest.spyOn(eventCollector, 'sendEvents').mockRejectedValue(new Error('Network Error'));

  analytics.trackScreenView('shrine');
  await waitForBatch();
  await waitForBatch();

  expect(sendEvents).toHaveBeenCalledTimes(1);
});

test('a fatal error is reported by the next launch', async () => {
  const { analytics, lifecycle, storage } = startAnalytics();
  analytics.trackScreenView('bulkEntry');
  lifecycle.emitFatalError();

  const restarted = startAnalytics(storage);
  await waitForBatch();

  expect(restarted.eventCollector.batches).toEqual([[{ kind: 'crash', screen: 'bulkEntry', count: 1 }]]);
});
