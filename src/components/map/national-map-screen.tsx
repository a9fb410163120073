import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { SHRINES } from '@/lib/catalog/catalog';
import { MapScreenLayout } from './map-screen-layout';

const COLLAPSED_DETENT = 0.26;
// Holds the header, a region heading and one whole row.
const MIN_COLLAPSED_HEIGHT = 220;

export function NationalMapScreen(): ReactElement {
  const collapsedDetent = Math.max(COLLAPSED_DETENT, MIN_COLLAPSED_HEIGHT / useWindowDimensions().height);
  return <MapScreenLayout title="全国" shrines={SHRINES} collapsedDetent={collapsedDetent} isGroupedByRegion />;
}
