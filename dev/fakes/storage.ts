import type { Notebook } from '@/lib/notebook/notebook';
import { serializeNotebook } from '@/lib/notebook/notebook-serialization';
import type { KeyValueStorage } from '@/services/key-value-storage';
import { NOTEBOOK_KEY } from '@/store/notebook-store';

export type FakeStorage = KeyValueStorage & {
  values: Map<string, string>;
  writeCount: number;
  /** While true, `set` throws. */
  isFull: boolean;
};

export function createFakeStorage(notebook?: Notebook): FakeStorage {
  return {
    values: new Map(notebook ? [[NOTEBOOK_KEY, serializeNotebook(notebook)]] : []),
    writeCount: 0,
    isFull: false,
    getString(key) {
      return this.values.get(key);
    },
    getAllKeys() {
      return [...this.values.keys()];
    },
    set(key, value) {
      if (this.isFull) throw new Error(`Cannot write key "${key}": the fake storage is full.`);
      this.values.set(key, value);
      this.writeCount += 1;
    },
    remove(key) {
      this.values.delete(key);
    },
  };
}
