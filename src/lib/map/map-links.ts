import type { LatLng } from '@/lib/catalog/catalog-types';

// Each link shows one point by its coordinates. None searches by name, because shrines share names, and none
// starts directions, because some sites are summits.

export function buildAppleMapsUrl(name: string, { lat, lng }: LatLng): string {
  return `https://maps.apple.com/?ll=${lat},${lng}&q=${encodeURIComponent(name)}`;
}

/** Opens the Google Maps app where it is installed, and the browser otherwise. The format has no label. */
export function buildGoogleMapsUrl({ lat, lng }: LatLng): string {
  return `https://www.google.com/maps/search/?api=1&query=${lat}%2C${lng}`;
}

/** Android only. Parentheses delimit the label, so those in `name` are escaped. */
export function buildGeoUrl(name: string, { lat, lng }: LatLng): string {
  const label = encodeURIComponent(name).replaceAll('(', '%28').replaceAll(')', '%29');
  return `geo:0,0?q=${lat},${lng}(${label})`;
}
