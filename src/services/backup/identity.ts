import type { ComponentType } from 'react';
import type { ColorScheme } from '@/tamagui.config';
import type { SessionRequest } from './backup-api';

export type Provider = SessionRequest['provider'];

/** `userId` is the platform's id of the user. It stays on the device, for `isRevoked`. */
export type Credential = { idToken: string; nonce: string; userId: string };

export type SignInButtonProps = { colorScheme: ColorScheme; onPress: () => void };

export type Identity = {
  provider: Provider;
  /** The provider's own button, which its branding guidelines require. */
  SignInButton: ComponentType<SignInButtonProps>;
  /** Shows the system sheet. Resolves to undefined when the user cancels, and rejects when the platform fails. */
  requestCredential(): Promise<Credential | undefined>;
  /** Whether the user withdrew the app's access. Resolves to false when the platform cannot tell. */
  isRevoked(userId: string): Promise<boolean>;
  /** Calls `listener` when the result of `isRevoked` may have changed, and returns the function that unsubscribes. */
  subscribe(listener: () => void): () => void;
};
