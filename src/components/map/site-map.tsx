import type { LatLng } from '@/lib/catalog-types';
export function SiteMap(_props: { name: string; position: LatLng }): null {
  return null;
}
