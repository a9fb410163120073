import { Stack } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';
import { ScreenScrollView } from './screen-layout';

const TITLE_SCROLL_OFFSET = 90;

/** For a screen that opens with its own large title: `title` moves into the header once that has scrolled away. */
export function ArticleScrollView({ title, children }: { title: string; children: ReactNode }): ReactElement {
  const [isTitleInHeader, setIsTitleInHeader] = useState(false);
  return (
    <>
      <Stack.Screen options={{ title: isTitleInHeader ? title : '' }} />
      <ScreenScrollView
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) => setIsTitleInHeader(nativeEvent.contentOffset.y > TITLE_SCROLL_OFFSET)}
      >
        {children}
      </ScreenScrollView>
    </>
  );
}
