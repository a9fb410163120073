export { CrashScreen as ErrorBoundary } from '@/components/shell/crash-screen';
export { RootNavigator as default } from '@/components/shell/root-navigator';

// A deep link opens above the tabs, so it has a back button.
export const unstable_settings = { anchor: '(tabs)' };
