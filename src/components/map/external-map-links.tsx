import type { LatLng } from '@/lib/catalog-types';
export function ExternalMapLinks(_props: { name: string; position: LatLng }): null {
  return null;
}
