import type { ReactElement } from 'react';
import { SHRINES } from '@/lib/catalog/catalog';
import { MapScreenLayout } from './map-screen-layout';

const COLLAPSED_DETENT = 0.26;

export function NationalMapScreen(): ReactElement {
  return <MapScreenLayout title="全国" shrines={SHRINES} collapsedDetent={COLLAPSED_DETENT} isGroupedByRegion />;
}
