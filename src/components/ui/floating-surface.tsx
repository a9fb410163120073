import { XStack, type XStackProps } from '@tamagui/stacks';
import { BlurView } from 'expo-blur';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useColorSchemeName } from '@/hooks/use-palette';
import { FLOATING_SHADOW } from '@/tamagui.config';

/** A blurred pill that floats above the content. Its children are laid out in a row. */
export function FloatingSurface({ children, ...props }: XStackProps): ReactElement {
  return (
    <XStack items="center" rounded="$pill" boxShadow={FLOATING_SHADOW} position="relative" z={0} {...props}>
      <BlurView intensity={60} tint={useColorSchemeName()} style={styles.blur}>
        <XStack flex={1} rounded="$pill" bg="$floatingSurface" borderWidth={1} borderColor="$floatingBorder" />
      </BlurView>
      {children}
    </XStack>
  );
}

const styles = StyleSheet.create({
  blur: { position: 'absolute', inset: 0, zIndex: -1, borderRadius: 999, overflow: 'hidden', pointerEvents: 'none' },
});
