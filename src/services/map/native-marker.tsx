import { PIN_IMAGES } from '@assets/map/pin-images.generated';
import type { ReactElement } from 'react';
import { Image, Platform } from 'react-native';
import { Marker } from 'react-native-maps';
import { PIN_TARGET_SIZE } from '@/lib/map/pin-layout';
import type { ColorScheme } from '@/tamagui.config';
import type { MapPin } from './map-service';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

type Props = { pin: MapPin; colorScheme: ColorScheme; onPress?: (pinId: string) => void };

export function NativeMarker({ pin, colorScheme, onPress }: Props): ReactElement {
  const image = PIN_IMAGES[`${colorScheme}-${pin.size}-${pin.kind}`];
  const markerProps = {
    coordinate: { latitude: pin.position.lat, longitude: pin.position.lng },
    onPress: () => onPress?.(pin.id),
  };

  // Google Maps draws child views unreliably, and Apple Maps cannot load the `image` prop.
  if (Platform.OS === 'android') {
    return <Marker {...markerProps} image={image} anchor={CENTER_ANCHOR} tracksViewChanges={false} />;
  }
  return (
    <Marker {...markerProps}>
      <Image source={image} style={{ width: PIN_TARGET_SIZE, height: PIN_TARGET_SIZE }} />
    </Marker>
  );
}
