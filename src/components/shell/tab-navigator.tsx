import { router, useNavigation } from 'expo-router';
import { TabList, Tabs, TabSlot, TabTrigger, type TabsDescriptor, type TabsSlotRenderOptions } from 'expo-router/ui';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Screen } from 'react-native-screens';
import { AfterFirstPaint } from '@/components/ui/after-first-paint';
import { FloatingTabBar, TABS } from './floating-tab-bar';

export function TabNavigator(): ReactElement {
  return (
    <Tabs>
      <TabSlot style={{ flex: 1 }} renderFn={renderTabScreen} />
      <FloatingTabBar />
      {/* The router reads the tabs from this list; FloatingTabBar draws them. */}
      <TabList style={{ display: 'none' }}>
        {TABS.map(({ name, href }) => (
          <TabTrigger key={name} name={name} href={href} />
        ))}
      </TabList>
      <AfterFirstPaint>
        <TabPrefetcher />
      </AfterFirstPaint>
    </Tabs>
  );
}

/** Mounts every tab in a background render, so that the first visit to a tab is as fast as a later one. */
function TabPrefetcher(): null {
  const navigation = useNavigation();
  useEffect(() => {
    // Under a deep link the router would prefetch a second tab navigator onto the stack.
    if (navigation.isFocused()) TABS.forEach(({ href }) => router.prefetch(href));
  }, [navigation]);
  return null;
}

/**
 * Unlike the router's default, this renders a prefetched tab, and detaches an inactive tab without `display: none`.
 * That style would discard the tab's layout and native views, and each tab change would build them again.
 */
function renderTabScreen(descriptor: TabsDescriptor, { isFocused }: TabsSlotRenderOptions): ReactElement {
  return (
    <Screen enabled activityState={isFocused ? 2 : 0} aria-hidden={!isFocused} style={StyleSheet.absoluteFill}>
      {descriptor.render()}
    </Screen>
  );
}
