import { openSettings, openURL } from 'expo-linking';
import { openBrowserAsync } from 'expo-web-browser';

export type Links = {
  /** Hands `url` to the system. Rejects when no app handles it. */
  openExternally(url: string): Promise<unknown>;
  openInAppBrowser(url: string): Promise<unknown>;
  openSystemSettings(): Promise<unknown>;
};

export const nativeLinks: Links = {
  openExternally: (url) => openURL(url),
  openInAppBrowser: (url) => openBrowserAsync(url),
  openSystemSettings: () => openSettings(),
};
