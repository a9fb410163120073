import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { OutlineMap } from '@/components/map/outline/outline-map';
import type { MapService, TileMapProps } from '@/services/map/map-service';
import type { Scenario } from '../scenarios';

/** The coastline has no detail at the street scales that real tiles serve. In points per degree. */
const MAXIMUM_INITIAL_SCALE = 300;

/** Stands in for a tile map that loads at once. */
function OutlineTileMap({ onTilesLoad, initialCamera, ...props }: TileMapProps): ReactElement {
  const reportLoad = useEffectEvent(onTilesLoad);
  useEffect(() => reportLoad(), []);
  const scale = Math.min(initialCamera.scale, MAXIMUM_INITIAL_SCALE);
  return <OutlineMap {...props} initialCamera={{ ...initialCamera, scale }} />;
}

function FailingTileMap({ onTilesError }: TileMapProps): null {
  const reportError = useEffectEvent(onTilesError);
  useEffect(() => reportError(), []);
  return null;
}

export function createPreviewMapService(scenario: Scenario | undefined): MapService {
  return { TileMap: scenario === 'tile-error' ? FailingTileMap : OutlineTileMap };
}
