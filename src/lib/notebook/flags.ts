import { FLAGS, getNextTimestamp, type Flag, type Flags, type ShrineRecord } from './rows';

/** The most significant flag that is on. It selects the colour of a province seal or a pin. */
export type ShrineState = Flag | 'unmarked';

export const FLAG_LABELS: Record<Flag, string> = { visited: '参拝済み', seal: '御朱印', wanted: '行きたい' };

/** Returns a record with no flag written. Its `updatedAt` is the Unix epoch, so any edit is later. */
export function createBlankRecord(shrineId: string): ShrineRecord {
  return {
    shrineId,
    visited: false,
    seal: false,
    wanted: false,
    updatedAt: new Date(0).toISOString(),
    flagUpdatedAt: { visited: null, seal: null, wanted: null },
  };
}

/** Applies the flag rules: returns `requested` together with the flags that it implies. */
function addImpliedFlags(current: Flags, requested: Partial<Flags>): Partial<Flags> {
  const written = { ...requested };
  if (written.seal) written.visited = true;
  if (written.visited === false) written.seal = false;
  if (written.visited && !current.visited) written.wanted = false;
  return written;
}

/** Returns `record` after a user action that sets `requested`. Every written flag gets a new timestamp. */
export function setFlags(record: ShrineRecord, requested: Partial<Flags>, nowMs: number): ShrineRecord {
  const written = addImpliedFlags(record, requested);
  const updatedAt = getNextTimestamp(record.updatedAt, nowMs);
  const flagUpdatedAt = { ...record.flagUpdatedAt };
  for (const flag of FLAGS) {
    if (flag in written) flagUpdatedAt[flag] = updatedAt;
  }
  return { ...record, ...written, updatedAt, flagUpdatedAt };
}

export function getShrineState(flags: Flags | undefined): ShrineState {
  if (flags?.seal) return 'seal';
  if (flags?.visited) return 'visited';
  if (flags?.wanted) return 'wanted';
  return 'unmarked';
}

/** Names the flags that are on, for an accessibility label. */
export function describeFlags(flags: Flags | undefined): string {
  const labels = FLAGS.filter((flag) => flags?.[flag]).map((flag) => FLAG_LABELS[flag]);
  return labels.length === 0 ? '未参拝' : labels.join('、');
}
