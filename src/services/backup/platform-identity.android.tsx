import type { ReactElement } from 'react';
import { GoogleOneTapSignIn, GoogleSignInButton } from 'react-native-nitro-google-signin';
import type { Identity, SignInButtonProps } from './identity';
import { createNonce } from './nonce';

function GoogleButton({ colorScheme, onPress }: SignInButtonProps): ReactElement {
  return (
    <GoogleSignInButton
      size="wide"
      colorScheme={colorScheme}
      disabled={false}
      signInBehavior="none"
      style={{ alignSelf: 'center', maxWidth: '100%' }}
      onPress={onPress}
    />
  );
}

export const platformIdentity: Identity = {
  provider: 'google',
  SignInButton: GoogleButton,

  async requestCredential() {
    const webClientId = process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID;
    if (!webClientId) throw new Error('EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID was not set when the app was built.');
    const { nonce, nonceDigest } = await createNonce();
    GoogleOneTapSignIn.configure({ webClientId, nonce: nonceDigest });
    await GoogleOneTapSignIn.checkPlayServices();
    // Unlike the bottom sheet, this flow can add an account and can re-authenticate one.
    const { type, data } = await GoogleOneTapSignIn.presentExplicitSignIn();
    if (type === 'cancelled') return undefined;
    if (!data) throw new Error(`presentExplicitSignIn returned type "${type}" without a credential.`);
    return { idToken: data.idToken, nonce, userId: data.user.id };
  },

  // Credential Manager does not report a revocation.
  isRevoked: () => Promise.resolve(false),
  subscribe: () => () => undefined,
};
