import { View } from '@tamagui/core';
import type { ReactElement } from 'react';
import type { ViewStyle } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { Touchable } from '@/components/ui/touchable';
import { usePalette } from '@/hooks/use-palette';
import type { ScreenPoint } from '@/lib/map/map-camera';
import { PIN_TARGET_SIZE } from '@/lib/map/pin-layout';
import type { MapPin } from '@/services/map/map-service';
import { drawPin } from '@/services/map/pin-drawing';

const POSITION_HALO_SIZE = 36;
const POSITION_DOT_SIZE = 16;

/** A crowded pin only zooms in, which does not help a screen reader or a keyboard: the list opens the same shrine. */
const UNFOCUSABLE_PROPS = { accessible: false, 'aria-hidden': true, tabIndex: -1 } as const;

function createSquareStyle({ x, y }: ScreenPoint, size: number): ViewStyle {
  return {
    position: 'absolute',
    left: x - size / 2,
    top: y - size / 2,
    width: size,
    height: size,
    alignItems: 'center',
    justifyContent: 'center',
  };
}

type Props = ScreenPoint & { pin: MapPin; onPress?: (pinId: string) => void };

export function OutlinePin({ pin, x, y, onPress }: Props): ReactElement {
  const style = createSquareStyle({ x, y }, PIN_TARGET_SIZE);
  const image = (
    <View aria-hidden pointerEvents="none">
      <SvgXml xml={drawPin(pin.kind, pin.size, usePalette())} />
    </View>
  );
  if (!onPress) return <View style={style}>{image}</View>;
  return (
    <Touchable
      label={pin.accessibilityLabel}
      style={style}
      onPress={() => onPress(pin.id)}
      {...(pin.isCrowded && UNFOCUSABLE_PROPS)}
    >
      {image}
    </Touchable>
  );
}

export function PositionDot(point: ScreenPoint): ReactElement {
  return (
    <View
      accessible
      role="img"
      aria-label="現在地"
      pointerEvents="none"
      style={createSquareStyle(point, POSITION_HALO_SIZE)}
    >
      <View position="absolute" inset={0} rounded="$pill" bg="$textPrimary" opacity={0.14} />
      <View
        width={POSITION_DOT_SIZE}
        height={POSITION_DOT_SIZE}
        rounded="$pill"
        borderWidth={3}
        borderColor="$surface"
        bg="$textPrimary"
      />
    </View>
  );
}
