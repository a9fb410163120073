import { useNavigation } from 'expo-router';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { ScreenScrollView } from './screen-layout';

const TITLE_SCROLL_OFFSET = 90;

/** For a screen that opens with its own large title: `title` moves into the header once that has scrolled away. */
export function ArticleScrollView({ title, children }: { title: string; children: ReactNode }): ReactElement {
  const navigation = useNavigation();
  const headerTitleRef = useRef('');

  function updateHeaderTitle(scrollOffset: number): void {
    const headerTitle = scrollOffset > TITLE_SCROLL_OFFSET ? title : '';
    // Setting options renders the whole navigator again.
    if (headerTitle !== headerTitleRef.current) navigation.setOptions({ title: headerTitle });
    headerTitleRef.current = headerTitle;
  }

  return (
    <ScreenScrollView
      scrollEventThrottle={32}
      onScroll={({ nativeEvent }) => updateHeaderTitle(nativeEvent.contentOffset.y)}
    >
      {children}
    </ScreenScrollView>
  );
}
