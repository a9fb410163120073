import type { SessionResponse } from '@/services/backup/backup-api';
import type { SecureStorage } from '@/services/backup/secure-storage';

export const SESSION_KEY = 'session';

export type Session = SessionResponse & { platformUserId: string };

/** A session that cannot be read counts as none: the user can sign in again. */
export function loadSession(secureStorage: SecureStorage): Session | undefined {
  try {
    const text = secureStorage.getString(SESSION_KEY);
    return text === undefined ? undefined : (JSON.parse(text) as Session);
  } catch {
    return undefined;
  }
}

/** Stores `session`, or removes the stored one when it is undefined. Resolves to whether that succeeded. */
export async function storeSession(secureStorage: SecureStorage, session: Session | undefined): Promise<boolean> {
  try {
    await (session ? secureStorage.set(SESSION_KEY, JSON.stringify(session)) : secureStorage.remove(SESSION_KEY));
    return true;
  } catch {
    return false;
  }
}
