/** The rows that a user creates. They are stored, synced and exported under these field names. */

export const FLAGS = ['visited', 'seal', 'wanted'] as const;
export type Flag = (typeof FLAGS)[number];
export type Flags = Record<Flag, boolean>;

export type ShrineRecord = Flags & {
  shrineId: string;
  updatedAt: string;
  /** When each flag was last written; null until its first write. */
  flagUpdatedAt: Record<Flag, string | null>;
};

export type Precision = 'day' | 'month' | 'year' | 'unknown';

export type Visit = {
  id: string;
  shrineId: string;
  /** `YYYY`, `YYYY-MM` or `YYYY-MM-DD`; absent when `precision` is `unknown`. */
  date?: string;
  precision: Precision;
  note?: string;
  createdAt: string;
  updatedAt: string;
  deleted: boolean;
};

export type SealPhoto = {
  id: string;
  shrineId: string;
  createdAt: string;
  updatedAt: string;
  deleted: boolean;
};

export type RowBatch = { records: ShrineRecord[]; visits: Visit[]; photos: SealPhoto[] };

/** Returns the `updatedAt` of an edit. It exceeds `previousUpdatedAt` even when the clock is behind. */
export function getNextTimestamp(previousUpdatedAt: string | undefined, nowMs: number): string {
  const minimumMs = previousUpdatedAt === undefined ? 0 : Date.parse(previousUpdatedAt) + 1;
  return new Date(Math.max(nowMs, minimumMs)).toISOString();
}
