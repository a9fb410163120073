import { YStack } from '@tamagui/stacks';
import Locate from 'lucide-react-native/icons/locate';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Maximize from 'lucide-react-native/icons/maximize';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { FloatingSurface } from '@/components/ui/floating-surface';
import { RoundButton } from '@/components/ui/round-button';
import { usePalette } from '@/hooks/use-palette';
import type { Rectangle } from '@/lib/map/label-layout';
import type { Size } from '@/lib/map/map-camera';
import { CONTROL_SIZE, SCREEN_PADDING } from '@/tamagui.config';
import { CONTROL_GAP } from './map-top-bar';

/** Returns the part of `viewport` that `CameraButtons` covers. */
export function getCameraButtonsArea(viewport: Size, buttonCount: number): Rectangle {
  const width = CONTROL_SIZE + SCREEN_PADDING;
  const height = buttonCount * (CONTROL_SIZE + CONTROL_GAP) - CONTROL_GAP + SCREEN_PADDING;
  return { x: viewport.width - width, y: viewport.height - height, width, height };
}

type CameraButtonsProps = {
  isLocating: boolean;
  hasPosition: boolean;
  onLocate: () => void;
  /** Undefined while the camera already shows every shrine. */
  onFit: (() => void) | undefined;
};

export function CameraButtons({ isLocating, hasPosition, onLocate, onFit }: CameraButtonsProps): ReactElement {
  const spinnerColor = usePalette().textPrimary;
  return (
    <YStack position="absolute" r={SCREEN_PADDING} b={SCREEN_PADDING} gap={CONTROL_GAP} pointerEvents="box-none">
      {onFit && <RoundButton label="全体を表示" icon={Maximize} onPress={onFit} />}
      {isLocating ? (
        <FloatingSurface width={CONTROL_SIZE} height={CONTROL_SIZE} justify="center">
          <ActivityIndicator accessible accessibilityLabel="現在地を取得しています" color={spinnerColor} />
        </FloatingSurface>
      ) : (
        <RoundButton label="現在地を表示" icon={hasPosition ? LocateFixed : Locate} onPress={onLocate} />
      )}
    </YStack>
  );
}
