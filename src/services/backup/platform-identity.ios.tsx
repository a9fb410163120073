import {
  addRevokeListener,
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
  AppleAuthenticationCredentialState,
  getCredentialStateAsync,
  signInAsync,
} from 'expo-apple-authentication';
import type { ReactElement } from 'react';
import { hasErrorCode } from '../error-code';
import type { Identity, SignInButtonProps } from './identity';
import { createNonce } from './nonce';

const BUTTON_HEIGHT = 50;

function AppleSignInButton({ colorScheme, onPress }: SignInButtonProps): ReactElement {
  return (
    <AppleAuthenticationButton
      buttonType={AppleAuthenticationButtonType.CONTINUE}
      buttonStyle={colorScheme === 'dark' ? AppleAuthenticationButtonStyle.WHITE : AppleAuthenticationButtonStyle.BLACK}
      cornerRadius={BUTTON_HEIGHT / 2}
      style={{ height: BUTTON_HEIGHT }}
      onPress={onPress}
    />
  );
}

export const platformIdentity: Identity = {
  provider: 'apple',
  SignInButton: AppleSignInButton,

  async requestCredential() {
    const { nonce, nonceDigest } = await createNonce();
    try {
      // No scope is requested, so Apple shares neither a name nor an email address.
      const { identityToken, user } = await signInAsync({ nonce: nonceDigest, requestedScopes: [] });
      if (identityToken === null) throw new Error('signInAsync returned a credential without identityToken.');
      return { idToken: identityToken, nonce, userId: user };
    } catch (error) {
      if (hasErrorCode(error, 'ERR_REQUEST_CANCELED')) return undefined;
      throw error;
    }
  },

  async isRevoked(userId) {
    const state = await getCredentialStateAsync(userId).catch(() => undefined);
    return (
      state === AppleAuthenticationCredentialState.REVOKED || state === AppleAuthenticationCredentialState.NOT_FOUND
    );
  },

  subscribe(listener) {
    const subscription = addRevokeListener(listener);
    return () => subscription.remove();
  },
};
