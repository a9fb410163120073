import { createStore, type StoreApi } from 'zustand/vanilla';
import { applyLocalChanges, EMPTY_NOTEBOOK, type Notebook } from '@/lib/notebook/notebook';
import { findExceededLimit } from '@/lib/notebook/notebook-limits';
import { parseNotebook, serializeNotebook } from '@/lib/notebook/notebook-serialization';
import type { RowBatch } from '@/lib/notebook/rows';
import type { SaveFailure } from '@/lib/notebook/save-failure';
import type { KeyValueStorage } from '@/services/key-value-storage';

export const NOTEBOOK_KEY = 'notebook';
const ARCHIVE_KEY_PREFIX = `${NOTEBOOK_KEY}.unreadable.`;

/** Each action is one write. It returns a failure, in which case nothing has changed, or undefined. */
export type NotebookState = {
  notebook: Notebook;
  /** The stored value when it does not parse. Every write fails until `archiveUnreadableText` is called. */
  unreadableText: string | undefined;
  /** True while a value that `archiveUnreadableText` moved is stored. */
  hasArchives: boolean;
  /** Saves rows that the user edited and queues them for sync. */
  saveChanges: (changes: Partial<RowBatch>) => SaveFailure | undefined;
  replaceNotebook: (notebook: Notebook) => SaveFailure | undefined;
  /** Moves the unreadable value to a key of its own and starts an empty notebook. */
  archiveUnreadableText: () => SaveFailure | undefined;
  removeArchives: () => SaveFailure | undefined;
};

export type NotebookStore = StoreApi<NotebookState>;

function loadNotebook(storage: KeyValueStorage): Pick<NotebookState, 'notebook' | 'unreadableText'> {
  const text = storage.getString(NOTEBOOK_KEY);
  try {
    return { notebook: text === undefined ? EMPTY_NOTEBOOK : parseNotebook(text), unreadableText: undefined };
  } catch {
    return { notebook: EMPTY_NOTEBOOK, unreadableText: text };
  }
}

export function createNotebookStore(storage: KeyValueStorage): NotebookStore {
  const getArchiveKeys = (): string[] => storage.getAllKeys().filter((key) => key.startsWith(ARCHIVE_KEY_PREFIX));

  return createStore<NotebookState>((set, get) => ({
    ...loadNotebook(storage),
    hasArchives: getArchiveKeys().length > 0,

    saveChanges(changes) {
      const { notebook, replaceNotebook } = get();
      const nextNotebook = applyLocalChanges(notebook, changes);
      const table = findExceededLimit(notebook, nextNotebook);
      return table ? { cause: 'limit', table } : replaceNotebook(nextNotebook);
    },

    replaceNotebook(notebook) {
      if (get().unreadableText !== undefined) return { cause: 'write' };
      try {
        storage.set(NOTEBOOK_KEY, serializeNotebook(notebook));
      } catch {
        return { cause: 'write' };
      }
      set({ notebook });
      return undefined;
    },

    archiveUnreadableText() {
      const { unreadableText } = get();
      if (unreadableText === undefined) return undefined;
      try {
        storage.set(`${ARCHIVE_KEY_PREFIX}${Date.now()}`, unreadableText);
        storage.remove(NOTEBOOK_KEY);
      } catch {
        return { cause: 'write' };
      }
      set({ unreadableText: undefined, hasArchives: true });
      return undefined;
    },

    removeArchives() {
      try {
        for (const key of getArchiveKeys()) storage.remove(key);
      } catch {
        return { cause: 'write' };
      }
      set({ hasArchives: false });
      return undefined;
    },
  }));
}
