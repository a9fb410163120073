import attempt from 'lodash-es/attempt';
import type { AnalyticsEvent, ScreenName } from '@/services/event-collector';
import type { Services } from '@/services/services';
import type { PrefsStore } from './prefs-store';

export const ANALYTICS_BATCH_DELAY_MS = 10_000;

const FATAL_ERROR_SCREEN_KEY = 'analytics.fatalErrorScreen';

export type Analytics = {
  /** Starts listening to the app's lifecycle, and returns the function that stops. */
  start(): () => void;
  trackScreenView(screen: ScreenName): void;
  /** Reports a render error against the screen that was last viewed. */
  trackCrash(): void;
};

type AnalyticsServices = Pick<Services, 'eventCollector' | 'lifecycle' | 'storage'>;

export function createAnalytics(services: AnalyticsServices, prefsStore: PrefsStore): Analytics {
  const { eventCollector, lifecycle, storage } = services;
  const unsentEvents = new Map<string, AnalyticsEvent>();
  let currentScreen: ScreenName = 'explore';
  let batchTimer: ReturnType<typeof setTimeout> | undefined;

  const isEnabled = (): boolean => prefsStore.getState().analyticsEnabled;

  function discardEvents(): void {
    unsentEvents.clear();
    clearTimeout(batchTimer);
    batchTimer = undefined;
  }

  function sendEvents(): void {
    const events = [...unsentEvents.values()];
    discardEvents();
    // A failed batch is dropped.
    if (events.length > 0) eventCollector?.sendEvents(events).catch(() => undefined);
  }

  function countEvent(kind: AnalyticsEvent['kind'], screen: ScreenName): void {
    if (!isEnabled()) return;
    const key = `${kind}:${screen}`;
    unsentEvents.set(key, { kind, screen, count: (unsentEvents.get(key)?.count ?? 0) + 1 });
    batchTimer ??= setTimeout(sendEvents, ANALYTICS_BATCH_DELAY_MS);
  }

  // The process ends before a request could complete, so the next launch reports the error.
  function storeFatalError(): void {
    if (isEnabled()) attempt(() => storage.set(FATAL_ERROR_SCREEN_KEY, currentScreen));
  }

  function countStoredFatalError(): void {
    const screen = storage.getString(FATAL_ERROR_SCREEN_KEY);
    if (screen === undefined) return;
    storage.remove(FATAL_ERROR_SCREEN_KEY);
    countEvent('crash', screen as ScreenName);
  }

  return {
    start() {
      countStoredFatalError();
      const unsubscribers = [
        lifecycle.subscribe(sendEvents),
        lifecycle.subscribeToFatalError(storeFatalError),
        prefsStore.subscribe((prefs) => {
          if (!prefs.analyticsEnabled) discardEvents();
        }),
      ];
      return () => {
        unsubscribers.forEach((unsubscribe) => unsubscribe());
        discardEvents();
      };
    },
    trackScreenView(screen) {
      currentScreen = screen;
      countEvent('screenView', screen);
    },
    trackCrash() {
      countEvent('crash', currentScreen);
      sendEvents();
    },
  };
}
