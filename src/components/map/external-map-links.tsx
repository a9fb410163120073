import { XStack } from '@tamagui/stacks';
import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactElement } from 'react';
import { BodyText } from '@/components/ui/text';
import { TextButton } from '@/components/ui/text-button';
import type { LatLng } from '@/lib/catalog/catalog-types';
import { useMapApps } from './use-map-apps';

// The buttons share a row, and take one each when the text is too large for that.
const BUTTON_STYLE = { flexGrow: 1 };

type Props = {
  name: string;
  position: LatLng;
  /** Says how the position differs from a destination to drive to. */
  caveat?: string;
};

export function ExternalMapLinks({ name, position, caveat }: Props): ReactElement {
  const { openAppleMaps, openGoogleMaps } = useMapApps(name, position);
  return (
    <XStack flexWrap="wrap" gap={8}>
      {Boolean(caveat) && (
        <BodyText width="100%" px={4} pb={4} size="footnote" secondary>
          {caveat}
        </BodyText>
      )}
      <TextButton
        variant="secondary"
        label="Appleマップ"
        icon={Navigation}
        style={BUTTON_STYLE}
        onPress={openAppleMaps}
      />
      <TextButton
        variant="secondary"
        label="Googleマップ"
        icon={Navigation}
        style={BUTTON_STYLE}
        onPress={openGoogleMaps}
      />
    </XStack>
  );
}
