import type { ReactElement } from 'react';
import { Modal, Pressable, StyleSheet, Text, useColorScheme, View } from 'react-native';
import { createStore, useStore, type StoreApi } from 'zustand';
import { DEFAULT_CANCEL_LABEL, type Dialogs } from '@/services/dialogs';
import { PALETTES } from '@/tamagui.config';

type DialogButton = { label: string; isDestructive: boolean; onPress: () => void };
type OpenDialog = { title: string; message?: string; buttons: DialogButton[] };

export type FakeDialogs = Dialogs & { store: StoreApi<{ openDialog?: OpenDialog }> };

export function createFakeDialogs(): FakeDialogs {
  const store: FakeDialogs['store'] = createStore(() => ({}));
  return {
    store,
    confirm: ({ title, message, confirmLabel, cancelLabel = DEFAULT_CANCEL_LABEL }) =>
      new Promise((resolve) => {
        const buttons = [true, false].map((isConfirmed) => ({
          label: isConfirmed ? confirmLabel : cancelLabel,
          isDestructive: isConfirmed,
          onPress() {
            store.setState({ openDialog: undefined });
            resolve(isConfirmed);
          },
        }));
        store.setState({ openDialog: { title, message, buttons } });
      }),
  };
}

/** Draws the open dialog, because `Alert.alert` does nothing in a browser or in Jest. */
export function FakeDialogHost({ dialogs }: { dialogs: FakeDialogs }): ReactElement | null {
  const { openDialog } = useStore(dialogs.store);
  const palette = PALETTES[useColorScheme() === 'dark' ? 'dark' : 'light'];
  if (!openDialog) return null;
  return (
    <Modal transparent aria-label={openDialog.title}>
      <View style={styles.backdrop}>
        <View testID="dialog" style={[styles.dialog, { backgroundColor: palette.surface }]}>
          <View style={styles.text}>
            <Text style={[styles.title, { color: palette.textPrimary }]}>{openDialog.title}</Text>
            <Text style={[styles.message, { color: palette.textPrimary }]}>{openDialog.message}</Text>
          </View>
          {openDialog.buttons.map(({ label, isDestructive, onPress }) => (
            <Pressable
              key={label}
              role="button"
              style={[styles.button, { borderColor: palette.divider }]}
              onPress={onPress}
            >
              <Text style={{ fontSize: 17, color: isDestructive ? palette.accent : palette.textPrimary }}>{label}</Text>
            </Pressable>
          ))}
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: 'rgba(0, 0, 0, 0.4)' },
  dialog: { width: 280, borderRadius: 16 },
  text: { padding: 18, gap: 6 },
  title: { fontSize: 16, fontWeight: '700', textAlign: 'center' },
  message: { fontSize: 13, lineHeight: 19, textAlign: 'center' },
  button: { height: 46, alignItems: 'center', justifyContent: 'center', borderTopWidth: 1 },
});
