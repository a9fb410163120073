import type { Notebook } from '@/lib/notebook/notebook';
import { createCompleteNotebook, createInProgressNotebook, createLargeNotebook } from './sample-notebooks';

/** The named states that `?scenario=` starts in, with the notebook that each one stores first. */
export const SCENARIO_NOTEBOOKS = {
  empty: undefined,
  'in-progress': createInProgressNotebook,
  complete: createCompleteNotebook,
  large: () => createLargeNotebook(3000),
  offline: createInProgressNotebook,
  'sync-error': createInProgressNotebook,
  'no-account': createInProgressNotebook,
  'location-denied': createInProgressNotebook,
  'tile-error': createInProgressNotebook,
  'write-error': createInProgressNotebook,
  unreadable: undefined,
  crash: createInProgressNotebook,
} satisfies Record<string, (() => Notebook) | undefined>;

export type Scenario = keyof typeof SCENARIO_NOTEBOOKS;

export function parseScenario(name: string | undefined): Scenario | undefined {
  if (name === undefined || name in SCENARIO_NOTEBOOKS) return name as Scenario | undefined;
  throw new Error(`scenario "${name}" is not one of: ${Object.keys(SCENARIO_NOTEBOOKS).join(', ')}.`);
}
