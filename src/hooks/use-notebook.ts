import { useDeferredValue } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { SHRINES } from '@/lib/catalog/catalog';
import type { Shrine } from '@/lib/catalog/catalog-types';
import type { Notebook } from '@/lib/notebook/notebook';
import { countProgress, type Progress } from '@/lib/notebook/progress';
import type { Flag, ShrineRecord } from '@/lib/notebook/rows';
import { useStores } from './use-app-context';

/** Renders again only when the selected value differs in a shallow comparison. */
export function useNotebook<Selected>(select: (notebook: Notebook) => Selected): Selected {
  return useStore(
    useStores().notebookStore,
    useShallow((state) => select(state.notebook)),
  );
}

/** For summaries of many shrines. They follow one paint behind, so that they never delay the control that was tapped. */
export function useDeferredNotebook<Selected>(select: (notebook: Notebook) => Selected): Selected {
  return useDeferredValue(useNotebook(select));
}

export function useShrineRecord(shrineId: string): ShrineRecord | undefined {
  return useNotebook((notebook) => notebook.records.get(shrineId));
}

export function useProgress(shrines: readonly Shrine[]): Progress {
  return useDeferredNotebook((notebook) => countProgress(notebook.records, shrines));
}

/** Returns the catalogue's shrines that have `flag` on, in catalogue order. */
export function useFlaggedShrines(flag: Flag): Shrine[] {
  return useDeferredNotebook((notebook) => SHRINES.filter((shrine) => notebook.records.get(shrine.id)?.[flag]));
}
