export type LocationService = object;
export const nativeLocation: LocationService = {};
