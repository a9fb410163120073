import { createStore } from 'zustand/vanilla';

export type TileResponse = 'blank' | 'error';

/** Answers every tile request with blank tiles or with an error. A mounted map follows a change of `response`. */
export function createFakeTileSource() {
  return createStore<{ response: TileResponse }>(() => ({ response: 'blank' }));
}
