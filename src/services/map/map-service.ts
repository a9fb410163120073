import type { ComponentType, Ref } from 'react';
import type { LatLng } from '@/lib/catalog/catalog-types';
import type { Rectangle } from '@/lib/map/label-layout';
import type { Camera, Size } from '@/lib/map/map-camera';
import type { PinSize } from '@/lib/map/pin-layout';
import type { ColorScheme } from '@/tamagui.config';
import type { PinKind } from './pin-drawing';

export type MapPin = {
  id: string;
  position: LatLng;
  /** The true position of what the pin marks. */
  site: LatLng;
  kind: PinKind;
  size: PinSize;
  /** True when the target overlaps that of another pin. A press then zooms in. */
  isCrowded: boolean;
  /** True when the pin does not cover `site`. A leader line then joins them. */
  isDisplaced: boolean;
  /** Written beside the pin by a view that has no place names of its own. */
  name: string;
  accessibilityLabel: string;
};

export type MapHandle = { moveCamera: (camera: Camera) => void };

/** What every map view takes, with or without tiles. */
export type MapViewProps = {
  ref?: Ref<MapHandle>;
  viewport: Size;
  /** The parts of `viewport` that controls cover. */
  coveredAreas?: readonly Rectangle[];
  initialCamera: Camera;
  pins: readonly MapPin[];
  /** Defined only while location permission is granted. */
  currentPosition?: LatLng;
  /** Without it the view is a still picture, with no gestures and no pressable pins. */
  onPinPress?: (pinId: string) => void;
  /** Called when the camera comes to rest. */
  onCameraChange?: (camera: Camera) => void;
};

export type TileMapProps = MapViewProps & {
  colorScheme: ColorScheme;
  /** May follow `onTilesError`, when the tiles arrive late. */
  onTilesLoad: () => void;
  onTilesError: () => void;
};

export type MapService = {
  /** The tile source, as a view. Null in a build that has none. */
  TileMap: ComponentType<TileMapProps> | null;
};
