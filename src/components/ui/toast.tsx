import { XStack } from '@tamagui/stacks';
import type { ReactElement, ReactNode } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { toast, Toaster } from 'sonner-native';
import { FLOATING_SHADOW } from '@/tamagui.config';
import { TAB_BAR_HEIGHT, useFloatingBottomOffset } from './screen-layout';
import { BodyText } from './text';
import { Touchable } from './touchable';

type ToastAction = { label: string; onPress: () => void };

const TOAST_DURATION_MS = 4000;
const ACTION_TOAST_DURATION_MS = 8000;
const TAB_BAR_GAP = 8;

/** Shows one short sentence, replacing any toast that is still visible. */
export function showToast(message: string, action?: ToastAction): void {
  AccessibilityInfo.announceForAccessibility(message);
  toast.dismiss();
  toast.custom(<ToastContent message={message} action={action} />, {
    duration: action ? ACTION_TOAST_DURATION_MS : TOAST_DURATION_MS,
  });
}

export function dismissToast(): void {
  toast.dismiss();
}

export function ToastHost(): ReactElement {
  return (
    <Toaster
      position="bottom-center"
      // `offset` replaces the safe-area inset, so it must include it.
      offset={useFloatingBottomOffset() + TAB_BAR_HEIGHT + TAB_BAR_GAP}
      ToasterOverlayWrapper={Platform.OS === 'ios' ? NonModalOverlay : undefined}
    />
  );
}

/** The default overlay is modal, which keeps VoiceOver from the screen while a toast is visible. */
function NonModalOverlay({ children }: { children: ReactNode }): ReactElement {
  return <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>{children}</FullWindowOverlay>;
}

function ToastContent({ message, action }: { message: string; action?: ToastAction }): ReactElement {
  return (
    <XStack
      items="center"
      gap={12}
      minH={52}
      mx="$screenPadding"
      px={16}
      rounded="$card"
      bg="$textPrimary"
      boxShadow={FLOATING_SHADOW}
    >
      <BodyText flex={1} py={12} size="footnote" fontSize={14} color="$screenBackground">
        {message}
      </BodyText>
      {action && (
        <Touchable
          label={action.label}
          style={{ flexShrink: 1 }}
          onPress={() => {
            dismissToast();
            action.onPress();
          }}
        >
          <BodyText bold size="footnote" fontSize={14} color="$accentOnInverse">
            {action.label}
          </BodyText>
        </Touchable>
      )}
    </XStack>
  );
}
