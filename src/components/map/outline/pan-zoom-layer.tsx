import { useImperativeHandle, type ReactElement, type ReactNode, type Ref } from 'react';
import { View } from 'react-native';
import { GestureDetector, usePanGesture, usePinchGesture, useSimultaneousGestures } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { getViewportPoint, transformCamera, type Camera, type Size } from '@/lib/map/map-camera';
import type { MapHandle } from '@/services/map/map-service';

// In points per degree. The coastline has no more detail beyond the maximum, and no more extent below the minimum.
const MINIMUM_SCALE = 14;
const MAXIMUM_SCALE = 2400;
const MOVE_DURATION_MS = 240;

/** A scale about the centre of the viewport, then an offset. */
type Transform = { x: number; y: number; factor: number };

type Props = {
  ref?: Ref<MapHandle>;
  /** The camera that `children` are drawn for. */
  camera: Camera;
  viewport: Size;
  /** The parent must then draw for the new camera under a new `key`, which resets the transform in the same frame. */
  onSettle: (camera: Camera) => void;
  children: ReactNode;
};

/** Moves and scales `children` as one picture on the UI thread, so that a gesture redraws nothing. */
export function PanZoomLayer({ ref, camera, viewport, onSettle, children }: Props): ReactElement {
  const transform = useSharedValue<Transform>({ x: 0, y: 0, factor: 1 });
  const activeGestureCount = useSharedValue(0);
  const minimumFactor = Math.min(1, MINIMUM_SCALE / camera.scale);
  const maximumFactor = Math.max(1, MAXIMUM_SCALE / camera.scale);

  const settleTransform = ({ x, y, factor }: Transform): void => onSettle(transformCamera(camera, { x, y }, factor));

  const onActivate = (): void => {
    'worklet';
    activeGestureCount.set(activeGestureCount.get() + 1);
  };
  const onDeactivate = (): void => {
    'worklet';
    const remainingCount = activeGestureCount.get() - 1;
    activeGestureCount.set(remainingCount);
    if (remainingCount === 0) scheduleOnRN(settleTransform, transform.get());
  };

  const pan = usePanGesture({
    averageTouches: true,
    onActivate,
    onDeactivate,
    onUpdate: ({ changeX, changeY }) => {
      'worklet';
      const { x, y, factor } = transform.get();
      transform.set({ x: x + changeX, y: y + changeY, factor });
    },
  });
  const pinch = usePinchGesture({
    onActivate,
    onDeactivate,
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      'worklet';
      const previous = transform.get();
      const factor = Math.min(Math.max(previous.factor * scaleChange, minimumFactor), maximumFactor);
      const ratio = factor / previous.factor;
      const pivotX = focalX - viewport.width / 2;
      const pivotY = focalY - viewport.height / 2;
      transform.set({ x: pivotX + (previous.x - pivotX) * ratio, y: pivotY + (previous.y - pivotY) * ratio, factor });
    },
  });
  const gesture = useSimultaneousGestures(pan, pinch);

  useImperativeHandle(ref, () => ({
    moveCamera(target) {
      const { x, y } = getViewportPoint(camera.center, target, { width: 0, height: 0 });
      const finalTransform = { x, y, factor: target.scale / camera.scale };
      transform.set(
        withTiming(finalTransform, { duration: MOVE_DURATION_MS }, (isFinished) => {
          'worklet';
          if (isFinished) scheduleOnRN(onSettle, target);
        }),
      );
    },
  }));

  const animatedStyle = useAnimatedStyle(() => {
    const { x, y, factor } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale: factor }] };
  });

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={viewport}>
        <Animated.View style={[viewport, animatedStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}
