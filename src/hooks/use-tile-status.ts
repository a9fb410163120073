import { useState, useSyncExternalStore } from 'react';
import { useServices } from './use-app-context';

export type TileStatus = {
  /** A tile map stays mounted behind the outline after an error, because its tiles may still arrive. */
  isTileMapMounted: boolean;
  isOutlineVisible: boolean;
  /** True when tiles cannot load now, even if a map that loaded earlier is still shown. */
  isUnavailable: boolean;
  onTilesLoad: () => void;
  onTilesError: () => void;
};

/** Decides between the tile map and the bundled outline. */
export function useTileStatus(): TileStatus {
  const { map, network } = useServices();
  const isOnline = useSyncExternalStore(network.subscribe, network.isOnline);
  const [outcome, setOutcome] = useState<'pending' | 'loaded' | 'failed'>('pending');

  const isTileMapMounted = map.TileMap !== null && (isOnline || outcome === 'loaded');
  const isOutlineVisible = !isTileMapMounted || outcome === 'failed';
  return {
    isTileMapMounted,
    isOutlineVisible,
    isUnavailable: isOutlineVisible || !isOnline,
    onTilesLoad: () => setOutcome('loaded'),
    onTilesError: () => setOutcome((current) => (current === 'loaded' ? current : 'failed')),
  };
}
