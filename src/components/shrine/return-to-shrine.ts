import { router, useNavigation } from 'expo-router';
import { openShrine } from './open-shrine';

const SHRINE_ROUTE_NAME = 'shrines/[shrineId]';

/**
 * Pops to the nearest Shrine detail and sets its `shrineId`, whichever shrine it showed.
 * If the stack has none, Shrine detail replaces the current screen.
 */
export function dismissToShrine(shrineId: string): void {
  router.dismissTo({ pathname: `/${SHRINE_ROUTE_NAME}`, params: { shrineId } });
}

/** Returns a function that goes back if the previous screen shows `shrineId`, and otherwise opens that shrine. */
export function useReturnToShrine(): (shrineId: string) => void {
  const navigation = useNavigation();
  return (shrineId) => {
    const state = navigation.getState();
    const { name, params = {} } = state?.routes[state.index - 1] ?? {};
    // Unlike `router.back`, `dismissTo` pops only one screen on a double tap.
    if (name === SHRINE_ROUTE_NAME && 'shrineId' in params && params.shrineId === shrineId) dismissToShrine(shrineId);
    else openShrine(shrineId);
  };
}
