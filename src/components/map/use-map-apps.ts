import { Platform } from 'react-native';
import { showToast } from '@/components/ui/toast';
import { useServices } from '@/hooks/use-app-context';
import type { LatLng } from '@/lib/catalog/catalog-types';
import { buildAppleMapsUrl, buildGeoUrl, buildGoogleMapsUrl } from '@/lib/map/map-links';

type MapApps = Record<'openAppleMaps' | 'openGoogleMaps' | 'openPlatformMaps', () => void>;

/** Returns the functions that show `position` in a map app. */
export function useMapApps(name: string, position: LatLng): MapApps {
  const { links } = useServices();

  /** Tries `appUrl`, then `webUrl` in whichever app claims it, then `webUrl` in the in-app browser. */
  function openMap(webUrl: string, appUrl?: string): void {
    const openWebUrl = (): Promise<unknown> => links.openExternally(webUrl);
    (appUrl ? links.openExternally(appUrl).catch(openWebUrl) : openWebUrl())
      .catch(() => links.openInAppBrowser(webUrl))
      .catch(() => showToast('地図を開けません。地図アプリかブラウザをご確認ください。'));
  }

  const openAppleMaps = (): void => openMap(buildAppleMapsUrl(name, position));
  const openGoogleMaps = (): void =>
    openMap(buildGoogleMapsUrl(position), Platform.OS === 'android' ? buildGeoUrl(name, position) : undefined);

  return { openAppleMaps, openGoogleMaps, openPlatformMaps: Platform.OS === 'ios' ? openAppleMaps : openGoogleMaps };
}
