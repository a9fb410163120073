import { View } from '@tamagui/core';
import { useState, type ReactElement } from 'react';
import { Card } from '@/components/ui/card';
import { useTileStatus } from '@/hooks/use-tile-status';
import type { LatLng } from '@/lib/catalog/catalog-types';
import type { MapPin } from '@/services/map/map-service';
import { MapSurface } from './map-surface';
import { TileNotice } from './tile-notice';

const MAP_HEIGHT = 190;

// In points per degree. Tiles show the paths around a site, but the outline needs a coast in view.
const TILE_SCALE = 6000;
const OUTLINE_SCALE = 90;

/** A still map of one site. */
export function SiteMap({ name, position }: { name: string; position: LatLng }): ReactElement {
  const tileStatus = useTileStatus();
  const [width, setWidth] = useState<number>();
  const camera = { center: position, scale: tileStatus.isOutlineVisible ? OUTLINE_SCALE : TILE_SCALE };
  const pin: MapPin = {
    id: name,
    name,
    position,
    kind: 'site',
    size: 'large',
    site: position,
    isCrowded: false,
    isDisplaced: false,
    accessibilityLabel: name,
  };

  return (
    <Card height={MAP_HEIGHT} overflow="hidden" bg="$mapSea" position="relative">
      <View
        accessible
        role="img"
        aria-label={`${name}の地図`}
        flex={1}
        pointerEvents="none"
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        {width !== undefined && (
          <MapSurface tileStatus={tileStatus} viewport={{ width, height: MAP_HEIGHT }} camera={camera} pins={[pin]} />
        )}
      </View>
      {tileStatus.isUnavailable && (
        <View position="absolute" t={10} l={10} r={10}>
          <TileNotice />
        </View>
      )}
    </Card>
  );
}
