import type { ReactElement } from 'react';
import { Pressable, StyleSheet, Text } from 'react-native';
import { createStore } from 'zustand/vanilla';
import type { Identity, SignInButtonProps } from '@/services/backup/identity';

export const DEFAULT_SUBJECT = 'pilgrim';

export type FakeIdentity = Identity & {
  /** The platform account that the next sign-in uses. */
  subject: string;
  result: 'success' | 'cancelled' | 'failed';
  revokeAccess: () => void;
};

/** Has the size and the colours of Apple's button, which only an iPhone can draw. */
function FakeSignInButton({ colorScheme, onPress }: SignInButtonProps): ReactElement {
  const [backgroundColor, color] = colorScheme === 'dark' ? ['white', 'black'] : ['black', 'white'];
  return (
    <Pressable role="button" style={[styles.button, { backgroundColor }]} onPress={onPress}>
      <Text style={[styles.label, { color }]}>Appleで続ける</Text>
    </Pressable>
  );
}

/** Its ID token is the subject itself, which is what the fake server expects. */
export function createFakeIdentity(subject = DEFAULT_SUBJECT): FakeIdentity {
  const isRevokedStore = createStore(() => false);
  return {
    provider: 'apple',
    subject,
    result: 'success',
    SignInButton: FakeSignInButton,
    requestCredential() {
      if (this.result === 'failed') return Promise.reject(new Error('The fake identity has result "failed".'));
      if (this.result === 'cancelled') return Promise.resolve(undefined);
      isRevokedStore.setState(false);
      return Promise.resolve({ idToken: this.subject, nonce: 'nonce', userId: this.subject });
    },
    isRevoked: () => Promise.resolve(isRevokedStore.getState()),
    subscribe: isRevokedStore.subscribe,
    revokeAccess: () => isRevokedStore.setState(true),
  };
}

const styles = StyleSheet.create({
  button: { minHeight: 50, alignItems: 'center', justifyContent: 'center', borderRadius: 25 },
  label: { fontSize: 17, fontWeight: '600' },
});
