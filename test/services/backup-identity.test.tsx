import { createHash } from 'node:crypto';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { AppleAuthenticationCredentialState, getCredentialStateAsync, signInAsync } from 'expo-apple-authentication';
import type * as AppleAuthentication from 'expo-apple-authentication';
import { GoogleOneTapSignIn } from 'react-native-nitro-google-signin';
import { Platform } from 'react-native';
import { platformIdentity } from '@/services/backup/platform-identity';
import { platformIdentity as googleIdentity } from '@/services/backup/platform-identity.android';
import { platformIdentity as appleIdentity } from '@/services/backup/platform-identity.ios';

const mockComputeDigest = (text: string) => createHash('sha256').update(text).digest('hex');

jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
  randomUUID: () => String(Math.random()),
  digestStringAsync: (_algorithm: string, text: string) => Promise.resolve(mockComputeDigest(text)),
}));
jest.mock('expo-apple-authentication', () => ({
  ...jest.requireActual<typeof AppleAuthentication>('expo-apple-authentication'),
  AppleAuthenticationButton: 'AppleAuthenticationButton',
  signInAsync: jest.fn(),
  getCredentialStateAsync: jest.fn(),
}));
jest.mock('react-native-nitro-google-signin', () => ({
  GoogleSignInButton: 'GoogleSignInButton',
  GoogleOneTapSignIn: { configure: jest.fn(), checkPlayServices: jest.fn(), presentExplicitSignIn: jest.fn() },
}));

beforeEach(() => jest.clearAllMocks());

test('iOS signs in with Apple and Android with Google', () => {
  expect(platformIdentity.provider).toBe(Platform.select({ ios: 'apple', android: 'google' }));
});

test("the provider's button only reports the press", async () => {
  const onPress = jest.fn();
  await render(<platformIdentity.SignInButton colorScheme="light" onPress={onPress} />);

  await fireEvent.press(screen.root!);

  expect(onPress).toHaveBeenCalledTimes(1);
});

describe('Apple', () => {
  const mockSignIn = signInAsync as jest.Mock;
  const mockGetCredentialState = jest.mocked(getCredentialStateAsync);
  const createCodedError = (code: string) => Object.assign(new Error(code), { code });

  test("receives the nonce's digest and no scope", async () => {
    mockSignIn.mockResolvedValue({ identityToken: 'token', user: 'user' });

    const credential = await appleIdentity.requestCredential();

    expect(credential).toMatchObject({ idToken: 'token', userId: 'user' });
    expect(mockSignIn).toHaveBeenCalledWith({ nonce: mockComputeDigest(credential?.nonce ?? ''), requestedScopes: [] });
  });

  test('a cancelled sheet gives no credential', async () => {
    mockSignIn.mockRejectedValue(createCodedError('ERR_REQUEST_CANCELED'));

    expect(await appleIdentity.requestCredential()).toBeUndefined();
  });

  test('any other error rejects', async () => {
    mockSignIn.mockRejectedValue(createCodedError('ERR_REQUEST_UNKNOWN'));

    await expect(appleIdentity.requestCredential()).rejects.toThrow('ERR_REQUEST_UNKNOWN');
  });

  test.each([
    ['REVOKED', true],
    ['NOT_FOUND', true],
    ['AUTHORIZED', false],
    ['TRANSFERRED', false],
  ] as const)('the credential state %s gives isRevoked %s', async (state, expected) => {
    mockGetCredentialState.mockResolvedValue(AppleAuthenticationCredentialState[state]);

    expect(await appleIdentity.isRevoked('user')).toBe(expected);
  });

  test('a failed check is no revocation', async () => {
    mockGetCredentialState.mockRejectedValue(createCodedError('ERR_REQUEST_UNKNOWN'));

    expect(await appleIdentity.isRevoked('user')).toBe(false);
  });
});

describe('Google', () => {
  const { configure, presentExplicitSignIn } = GoogleOneTapSignIn as unknown as Record<
    'configure' | 'presentExplicitSignIn',
    jest.Mock
  >;

  beforeEach(() => void (process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID = 'web-client'));
  afterEach(() => void delete process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID);

  test("receives the web client id and the nonce's digest", async () => {
    presentExplicitSignIn.mockResolvedValue({ type: 'success', data: { idToken: 'token', user: { id: 'user' } } });

    const credential = await googleIdentity.requestCredential();

    expect(credential).toMatchObject({ idToken: 'token', userId: 'user' });
    expect(configure).toHaveBeenCalledWith({
      webClientId: 'web-client',
      nonce: mockComputeDigest(credential?.nonce ?? ''),
    });
  });

  test('a cancelled dialog gives no credential', async () => {
    presentExplicitSignIn.mockResolvedValue({ type: 'cancelled', data: null });

    expect(await googleIdentity.requestCredential()).toBeUndefined();
  });

  test('a device without a usable account rejects', async () => {
    presentExplicitSignIn.mockResolvedValue({ type: 'noSavedCredentialFound', data: null });

    await expect(googleIdentity.requestCredential()).rejects.toThrow('noSavedCredentialFound');
  });

  test('a build without a client id rejects and names the variable', async () => {
    delete process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID;

    await expect(googleIdentity.requestCredential()).rejects.toThrow('EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID');
  });
});
