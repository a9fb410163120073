import type { Shrine } from '@/lib/catalog-types';
export function NearbyShrines(_props: { shrine: Shrine }): null {
  return null;
}
