import { XStack } from '@tamagui/stacks';
import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { TextButton } from '@/components/ui/text-button';
import { showToast } from '@/components/ui/toast';
import { useServices } from '@/hooks/use-app-context';
import type { LatLng } from '@/lib/catalog/catalog-types';
import { buildAppleMapsUrl, buildGeoUrl, buildGoogleMapsUrl } from '@/lib/map/map-links';

// The buttons share a row, and take one each when the text is too large for that.
const BUTTON_STYLE = { flexGrow: 1 };

export function ExternalMapLinks({ name, position }: { name: string; position: LatLng }): ReactElement {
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

  return (
    <XStack flexWrap="wrap" gap={8}>
      <TextButton
        variant="secondary"
        label="Apple マップ"
        icon={Navigation}
        style={BUTTON_STYLE}
        onPress={openAppleMaps}
      />
      <TextButton
        variant="secondary"
        label="Google マップ"
        icon={Navigation}
        style={BUTTON_STYLE}
        onPress={openGoogleMaps}
      />
    </XStack>
  );
}
