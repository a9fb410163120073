import type { ComponentProps, ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { EmptyState } from '@/components/ui/empty-state';

/** A full-screen message, centred, that scrolls when large text makes it overflow. */
export function FailureLayout(props: ComponentProps<typeof EmptyState>): ReactElement {
  const insets = useSafeAreaInsets();
  const padding = { paddingHorizontal: 20, paddingTop: insets.top + 20, paddingBottom: insets.bottom + 64 };
  return (
    <ScrollView contentContainerStyle={{ flexGrow: 1, justifyContent: 'center', ...padding }}>
      <EmptyState {...props} />
    </ScrollView>
  );
}
