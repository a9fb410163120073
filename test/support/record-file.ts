import { createBlankRecord, setFlags } from '@/lib/notebook/flags';
import type { Flags } from '@/lib/notebook/rows';
import sampleExport from '../fixtures/export-schema-1.json';

export const SHRINE_ID = 'hitachi-kashima';

/** Returns the text of the sample export, with `overrides` in place of its top-level keys. */
export const formatExport = (overrides: object) => JSON.stringify({ ...sampleExport, ...overrides });

/** Returns the record of `SHRINE_ID` after `flags` were set at `updatedAt`. */
export const createLocalRecord = (flags: Partial<Flags>, updatedAt: string) =>
  setFlags(createBlankRecord(SHRINE_ID), flags, Date.parse(updatedAt));
