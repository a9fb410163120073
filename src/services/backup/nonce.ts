import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';

/** The platform signs `nonceDigest` and the server receives `nonce`, so a leaked ID token alone cannot sign in. */
export async function createNonce(): Promise<{ nonce: string; nonceDigest: string }> {
  const nonce = randomUUID();
  return { nonce, nonceDigest: await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce) };
}
