import { useEffect, useRef, type ReactElement } from 'react';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { useShrineRecord } from '@/hooks/use-notebook';
import type { Shrine } from '@/lib/catalog/catalog-types';
import { formatProvinceStem } from '@/lib/catalog/shrine-labels';
import { getShrineState } from '@/lib/notebook/flags';
import { ProvinceSeal } from './province-seal';

const LIFTED_SCALE = 1.45;
const STAMP_SPRING = { duration: 380, dampingRatio: 0.62 };

/** The shrine's seal. It is pressed onto the page when 御朱印 turns on, unless the system reduces motion. */
export function AnimatedSeal({ shrine, size }: { shrine: Shrine; size: number }): ReactElement {
  const state = getShrineState(useShrineRecord(shrine.id));
  const isStamped = state === 'seal';
  const wasStamped = useRef(isStamped);
  const scale = useSharedValue(1);

  useEffect(() => {
    if (isStamped && !wasStamped.current) {
      scale.set(
        withSequence(ReduceMotion.System, withTiming(LIFTED_SCALE, { duration: 0 }), withSpring(1, STAMP_SPRING)),
      );
    }
    wasStamped.current = isStamped;
  }, [isStamped, scale]);

  const style = useAnimatedStyle(() => ({
    transform: [{ scale: scale.get() }, { rotate: isStamped ? '-4deg' : '0deg' }],
  }));

  return (
    <Animated.View style={style}>
      <ProvinceSeal provinceStem={formatProvinceStem(shrine)} state={state} size={size} />
    </Animated.View>
  );
}
