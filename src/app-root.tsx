import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';
import { AppProviders } from '@/components/shell/app-providers';
import type { Services } from '@/services/services';

// An explicit context lets both entry points share one route tree.
const routeContext = require.context('./app', true, /\.tsx$/);

export function AppRoot({ services }: { services: Services }): ReactElement {
  return (
    <AppProviders services={services}>
      <ExpoRoot context={routeContext} />
    </AppProviders>
  );
}
