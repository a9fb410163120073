import { XStack } from '@tamagui/stacks';
import X from 'lucide-react-native/icons/x';
import { useEffect, useSyncExternalStore, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { toast, Toaster } from 'sonner-native';
import { useServices } from '@/hooks/use-app-context';
import { FLOATING_SHADOW } from '@/tamagui.config';
import { Icon } from './icon';
import { TAB_BAR_HEIGHT, useFloatingBottomOffset } from './screen-layout';
import { BodyText } from './text';
import { Touchable } from './touchable';

type ToastAction = { label: string; onPress: () => void };

const TOAST_DURATION_MS = 4000;
const ACTION_TOAST_DURATION_MS = 8000;
const TAB_BAR_GAP = 8;

/** Shows one short sentence, replacing any toast that is still visible. */
export function showToast(message: string, action?: ToastAction): void {
  AccessibilityInfo.announceForAccessibility(
    action ? `${message}\n画面の下に「${action.label}」ボタンがあります` : message,
  );
  toast.dismiss();
  toast.custom(<ToastContent message={message} action={action} />, {
    // `ToastButtons` holds the timer of a toast with an action.
    duration: action ? Infinity : TOAST_DURATION_MS,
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
      flexWrap="wrap"
      justify="flex-end"
      content="center"
      columnGap={12}
      minH={52}
      mx="$screenPadding"
      px={16}
      rounded="$card"
      bg="$textPrimary"
      boxShadow={FLOATING_SHADOW}
    >
      <BodyText grow={1} shrink={1} py={12} size="footnote" fontSize={14} color="$screenBackground">
        {message}
      </BodyText>
      {action && <ToastButtons action={action} />}
    </XStack>
  );
}

/** Dismisses the toast after `ACTION_TOAST_DURATION_MS`, or shows a close button while a screen reader is on. */
function ToastButtons({ action }: { action: ToastAction }): ReactElement {
  const { screenReader } = useServices();
  const isScreenReaderEnabled = useSyncExternalStore(screenReader.subscribe, screenReader.isEnabled);

  useEffect(() => {
    if (isScreenReaderEnabled) return undefined;
    const timer = setTimeout(dismissToast, ACTION_TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isScreenReaderEnabled]);

  return (
    <XStack shrink={1} gap={12}>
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
      {isScreenReaderEnabled && (
        <Touchable
          label="お知らせを閉じる"
          style={{ alignItems: 'center', marginHorizontal: -12 }}
          onPress={dismissToast}
        >
          <Icon icon={X} color="screenBackground" size={18} />
        </Touchable>
      )}
    </XStack>
  );
}
