import { usePathname, useSegments } from 'expo-router';
import { useEffect } from 'react';
import type { ScreenName } from '@/services/event-collector';
import { useStores } from './use-app-context';

// The keys are route patterns, so no route parameter can reach an event.
const SCREEN_NAMES: Record<string, ScreenName> = {
  '(tabs)': 'explore',
  '(tabs)/records': 'records',
  '(tabs)/settings': 'settings',
  search: 'search',
  map: 'nationalMap',
  'regions/[regionId]': 'regionMap',
  'shrines/[shrineId]': 'shrine',
  'inner-shrines': 'innerShrineList',
  'inner-shrines/[innerShrineId]': 'innerShrine',
  visit: 'visitEditor',
  'bulk-entry': 'bulkEntry',
  wanted: 'wantedList',
  backup: 'backup',
  export: 'export',
  import: 'import',
  privacy: 'privacy',
  'data-sources': 'dataSources',
  photos: 'photoViewer',
  '+not-found': 'notFound',
};

export function useScreenTracking(): void {
  const { analytics } = useStores();
  const screenName = SCREEN_NAMES[useSegments().join('/')];
  // Moving from one shrine to another changes only the pathname, and counts as a view.
  const pathname = usePathname();

  useEffect(() => {
    if (screenName) analytics.trackScreenView(screenName);
  }, [analytics, screenName, pathname]);
}
