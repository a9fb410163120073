import clamp from 'lodash-es/clamp';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { SHRINES } from '@/lib/catalog/catalog';
import { MapScreenLayout } from './map-screen-layout';

const COLLAPSED_DETENT = 0.26;
/** Holds the header, a region heading and one whole row at the default text size. In points. */
const MINIMUM_COLLAPSED_HEIGHT = 220;
/** Large text leaves at least the rest of the screen to the map. */
const MAXIMUM_COLLAPSED_DETENT = 0.52;

export function NationalMapScreen(): ReactElement {
  const { height, fontScale } = useWindowDimensions();
  const contentDetent = (MINIMUM_COLLAPSED_HEIGHT * Math.max(fontScale, 1)) / height;
  const collapsedDetent = clamp(contentDetent, COLLAPSED_DETENT, MAXIMUM_COLLAPSED_DETENT);
  return <MapScreenLayout title="全国" shrines={SHRINES} collapsedDetent={collapsedDetent} isGroupedByRegion />;
}
