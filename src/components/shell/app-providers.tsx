import { ShipporiMincho_700Bold } from '@expo-google-fonts/shippori-mincho/700Bold';
import { TamaguiProvider, Theme } from '@tamagui/core';
import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { AppContext } from '@/hooks/use-app-context';
import type { Services } from '@/services/services';
import { createStores } from '@/store/stores';
import { MINCHO_FONT_FAMILY, PALETTES, tamaguiConfig } from '@/tamagui.config';

type Props = { services: Services; children: ReactNode };

/** Creates the stores and the theme. It wraps the router, so the crash screen has both. */
export function AppProviders({ services, children }: Props): ReactElement | null {
  const [context] = useState(() => ({ services, stores: createStores(services) }));
  const [isFontLoaded, fontError] = useFonts({ [MINCHO_FONT_FAMILY]: ShipporiMincho_700Bold });
  const colorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';

  useEffect(() => context.stores.analytics.start(), [context]);
  useEffect(() => context.stores.syncStore.getState().start(), [context]);

  // The splash screen stays until the first layout. If the font fails, the system font is used.
  if (!isFontLoaded && !fontError) return null;

  return (
    <AppContext value={context}>
      <TamaguiProvider config={tamaguiConfig} defaultTheme={colorScheme}>
        <Theme name={colorScheme}>
          <GestureHandlerRootView
            onLayout={hideSplashScreen}
            style={{ flex: 1, backgroundColor: PALETTES[colorScheme].screenBackground }}
          >
            <StatusBar style="auto" />
            {children}
          </GestureHandlerRootView>
        </Theme>
      </TamaguiProvider>
    </AppContext>
  );
}
