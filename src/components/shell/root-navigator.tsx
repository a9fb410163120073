import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import type { ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { ToastHost } from '@/components/ui/toast';
import { useStores } from '@/hooks/use-app-context';
import { useColorSchemeName, usePalette } from '@/hooks/use-palette';
import { useScreenTracking } from '@/hooks/use-screen-tracking';
import { FONT_SIZES } from '@/tamagui.config';
import { UnreadableDataScreen } from './unreadable-data-screen';

// The full-screen back gesture of iOS would take a rightward pan from the map.
const MAP_SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

export function RootNavigator(): ReactElement {
  const palette = usePalette();
  const baseTheme = useColorSchemeName() === 'dark' ? DarkTheme : DefaultTheme;
  const unreadableText = useStore(useStores().notebookStore, (state) => state.unreadableText);
  const colors = {
    ...baseTheme.colors,
    primary: palette.accent,
    background: palette.screenBackground,
    card: palette.screenBackground,
    text: palette.textPrimary,
    border: palette.divider,
  };

  return (
    <SafeAreaProvider>
      <ThemeProvider value={{ ...baseTheme, colors }}>
        {unreadableText === undefined ? <ScreenStack /> : <UnreadableDataScreen unreadableText={unreadableText} />}
        <ScreenTracker />
        <ToastHost />
      </ThemeProvider>
    </SafeAreaProvider>
  );
}

// A component of its own, so that a change of route does not render the navigator again.
function ScreenTracker(): null {
  useScreenTracking();
  return null;
}

function ScreenStack(): ReactElement {
  return (
    <Stack
      screenOptions={{
        title: '',
        headerBackTitle: '戻る',
        headerBackButtonDisplayMode: 'minimal',
        headerShadowVisible: false,
        headerTintColor: usePalette().textPrimary,
        headerTitleAlign: 'center',
        headerTitleStyle: { fontSize: FONT_SIZES.rowTitle, fontWeight: '700' },
      }}
    >
      <Stack.Screen name="(tabs)" options={{ headerShown: false }} />
      <Stack.Screen name="search" options={{ headerShown: false, animation: 'fade' }} />
      <Stack.Screen name="map" options={MAP_SCREEN_OPTIONS} />
      <Stack.Screen name="regions/[regionId]" options={MAP_SCREEN_OPTIONS} />
      <Stack.Screen name="visit" options={{ headerShown: false, presentation: 'modal' }} />
      <Stack.Screen name="photos" options={{ headerShown: false, animation: 'fade' }} />
      <Stack.Screen name="inner-shrines/index" options={{ title: '奥宮・聖地' }} />
      <Stack.Screen name="wanted" options={{ title: '行きたい' }} />
      <Stack.Screen name="bulk-entry" options={{ title: 'まとめて入力' }} />
      <Stack.Screen name="backup" options={{ title: 'バックアップ' }} />
      <Stack.Screen name="export" options={{ title: '記録を書き出す' }} />
      <Stack.Screen name="import" options={{ title: '記録を読み込む' }} />
      <Stack.Screen name="privacy" options={{ title: 'プライバシーについて' }} />
      <Stack.Screen name="data-sources" options={{ title: 'データの出典' }} />
    </Stack>
  );
}
