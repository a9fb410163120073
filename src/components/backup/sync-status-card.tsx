import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StatusCard } from './status-card';

/** The card at the top of Settings, which opens the backup screen. */
export function SyncStatusCard(): ReactElement {
  return <StatusCard onPress={() => router.push('/backup')} />;
}
