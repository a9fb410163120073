import { AppState } from 'react-native';

/** Each `subscribe` function returns the function that unsubscribes. */
export type Lifecycle = {
  isForeground: () => boolean;
  /** Calls `listener` when the app enters or leaves the foreground. */
  subscribe: (listener: () => void) => () => void;
  /** Calls `listener` synchronously before an uncaught error ends the process. */
  subscribeToFatalError: (listener: () => void) => () => void;
};

export const nativeLifecycle: Lifecycle = {
  // iOS reports `inactive` under a system sheet, such as the sign-in sheet, while the app is still visible.
  isForeground: () => AppState.currentState !== 'background',
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', listener);
    return () => subscription.remove();
  },
  subscribeToFatalError(listener) {
    const previousHandler = ErrorUtils.getGlobalHandler();
    ErrorUtils.setGlobalHandler((error, isFatal) => {
      if (isFatal) listener();
      previousHandler(error, isFatal);
    });
    return () => ErrorUtils.setGlobalHandler(previousHandler);
  },
};
