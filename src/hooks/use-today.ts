import { useSyncExternalStore } from 'react';
import { getToday } from '@/lib/dates/visit-date';
import { useServices } from './use-app-context';

/** Returns the device's local date. It is read on every render, and when the app returns to the foreground. */
export function useToday(): string {
  return useSyncExternalStore(useServices().lifecycle.subscribe, getToday);
}
