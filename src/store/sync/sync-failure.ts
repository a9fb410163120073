import type { ApiFailure } from '@/services/backup/api-outcome';

export type SyncFailure =
  | ApiFailure
  /** This device could not write the notebook, a photo file or the session. */
  | { cause: 'write' }
  /** The server will never accept the file of a photo of `shrineId`. */
  | { cause: 'invalidPhoto'; shrineId: string };

export function hasStatus(failure: SyncFailure | undefined, status: number): boolean {
  return failure?.cause === 'refused' && failure.status === status;
}
