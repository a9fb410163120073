import { Alert } from 'react-native';

export type DialogOption<Value> = { value: Value; label: string; isDestructive?: boolean };

export type DialogRequest<Value> = {
  title: string;
  message?: string;
  /** Android shows three buttons at most, and one is the cancel button. */
  options: [DialogOption<Value>] | [DialogOption<Value>, DialogOption<Value>];
  cancelLabel?: string;
};

export type Dialogs = {
  /** Resolves to the chosen option's value, or to undefined when the dialog is cancelled. */
  choose<Value>(request: DialogRequest<Value>): Promise<Value | undefined>;
};

export const DEFAULT_CANCEL_LABEL = 'キャンセル';

export const nativeDialogs: Dialogs = {
  choose: ({ title, message, options, cancelLabel = DEFAULT_CANCEL_LABEL }) =>
    new Promise((resolve) => {
      const cancel = (): void => resolve(undefined);
      const optionButtons = options.map(({ value, label, isDestructive }) => ({
        text: label,
        style: isDestructive ? ('destructive' as const) : ('default' as const),
        onPress: () => resolve(value),
      }));
      Alert.alert(title, message, [{ text: cancelLabel, style: 'cancel', onPress: cancel }, ...optionButtons], {
        cancelable: true,
        onDismiss: cancel,
      });
    }),
};
