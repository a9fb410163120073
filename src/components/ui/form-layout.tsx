import { YStack } from '@tamagui/stacks';
import { useState, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CONTENT_COLUMN_STYLE, useFloatingBottomOffset } from './screen-layout';

type Props = { footer: ReactNode; children: ReactNode };

/** A screen whose footer stays above the keyboard. It must reach the bottom of the window. */
export function FormLayout({ footer, children }: Props): ReactElement {
  const windowHeight = useWindowDimensions().height;
  const bottomInset = useSafeAreaInsets().bottom;
  const bottomOffset = useFloatingBottomOffset();
  const [height, setHeight] = useState(windowHeight);
  // The height of the header or of the gap above a modal, less the inset that the keyboard covers anyway.
  const keyboardOffset = windowHeight - height - bottomInset;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={keyboardOffset}
      style={{ flex: 1 }}
      onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
    >
      <YStack flex={1} style={CONTENT_COLUMN_STYLE}>
        {children}
        <YStack gap={8} px="$screenPadding" pt={10} pb={bottomOffset} borderTopWidth={1} borderColor="$divider">
          {footer}
        </YStack>
      </YStack>
    </KeyboardAvoidingView>
  );
}
