import '@expo/metro-runtime'; // Must be the first import.
import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { AppRoot } from './app-root';
import { createPlatformServices } from './services/platform-services';

void preventAutoHideAsync();

const services = createPlatformServices(process.env.EXPO_PUBLIC_API_URL);

registerRootComponent(() => <AppRoot services={services} />);
