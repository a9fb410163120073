import { Alert } from 'react-native';

export type ConfirmRequest = { title: string; message?: string; confirmLabel: string; cancelLabel?: string };

export type Dialogs = {
  /** Asks the user to confirm a destructive action. Resolves to false when the dialog is cancelled or dismissed. */
  confirm(request: ConfirmRequest): Promise<boolean>;
};

export const DEFAULT_CANCEL_LABEL = 'キャンセル';

export const nativeDialogs: Dialogs = {
  confirm: ({ title, message, confirmLabel, cancelLabel = DEFAULT_CANCEL_LABEL }) =>
    new Promise((resolve) => {
      const cancel = (): void => resolve(false);
      Alert.alert(
        title,
        message,
        [
          { text: cancelLabel, style: 'cancel', onPress: cancel },
          { text: confirmLabel, style: 'destructive', onPress: () => resolve(true) },
        ],
        { cancelable: true, onDismiss: cancel },
      );
    }),
};
