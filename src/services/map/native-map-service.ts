import type { MapService } from './map-service';
export function createNativeMapService(): MapService {
  return {};
}
