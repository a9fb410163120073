import { createStore, type StoreApi } from 'zustand/vanilla';
import { DATA_VERSION } from '@/lib/catalog/catalog';
import type { SaveFailure } from '@/lib/notebook/save-failure';
import type { KeyValueStorage } from '@/services/key-value-storage';

const ANALYTICS_ENABLED_KEY = 'prefs.analyticsEnabled';

export type PrefsState = {
  analyticsEnabled: boolean;
  /** The version of the bundled catalogue. */
  dataVersion: string;
  setAnalyticsEnabled: (analyticsEnabled: boolean) => SaveFailure | undefined;
};

export type PrefsStore = StoreApi<PrefsState>;

export function createPrefsStore(storage: KeyValueStorage): PrefsStore {
  return createStore<PrefsState>((set) => ({
    analyticsEnabled: storage.getString(ANALYTICS_ENABLED_KEY) !== 'false',
    dataVersion: DATA_VERSION,
    setAnalyticsEnabled(analyticsEnabled) {
      try {
        storage.set(ANALYTICS_ENABLED_KEY, String(analyticsEnabled));
      } catch {
        return { cause: 'write' };
      }
      set({ analyticsEnabled });
      return undefined;
    },
  }));
}
