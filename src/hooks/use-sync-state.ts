import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { SyncState } from '@/store/sync/sync-store';
import { useStores } from './use-app-context';

/** Renders again only when the selected value differs in a shallow comparison. */
export function useSyncState<Selected>(select: (state: SyncState) => Selected): Selected {
  return useStore(useStores().syncStore, useShallow(select));
}
