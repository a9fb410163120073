import type { ComponentProps, ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { EmptyState } from '@/components/ui/empty-state';

/** A full-screen message, centred, that scrolls when large text makes it overflow. */
export function FailureLayout(props: ComponentProps<typeof EmptyState>): ReactElement {
  return (
    <ScrollView contentContainerStyle={{ flexGrow: 1, justifyContent: 'center', padding: 20, paddingBottom: 64 }}>
      <EmptyState {...props} />
    </ScrollView>
  );
}
