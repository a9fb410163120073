import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { NotFoundScreen } from '@/components/shell/not-found-screen';
import { findRegion, getRegionShrines } from '@/lib/catalog/catalog';
import { MapScreenLayout } from './map-screen-layout';

const COLLAPSED_DETENT = 0.4;

export function RegionMapScreen(): ReactElement {
  const { regionId } = useLocalSearchParams<{ regionId: string }>();
  const region = findRegion(regionId);
  if (!region) return <NotFoundScreen title="地方が見つかりません" />;
  return (
    <MapScreenLayout
      key={region.id}
      title={region.nameJa}
      shrines={getRegionShrines(region.id)}
      collapsedDetent={COLLAPSED_DETENT}
    />
  );
}
