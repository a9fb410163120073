import { buildAppleMapsUrl, buildGeoUrl, buildGoogleMapsUrl } from '@/lib/map/map-links';

const POSITION = { lat: 36.5732, lng: 137.61792 };

test('the Apple Maps link has only the coordinates and the name', () => {
  const url = new URL(buildAppleMapsUrl('雄山神社 峰本社', POSITION));

  expect(Object.fromEntries(url.searchParams)).toEqual({ ll: '36.5732,137.61792', q: '雄山神社 峰本社' });
});

test('a name cannot add a parameter to the Apple Maps link', () => {
  const url = new URL(buildAppleMapsUrl('奥宮&daddr=1#', POSITION));

  expect(url.searchParams.get('q')).toBe('奥宮&daddr=1#');
});

test('the Google Maps link shows a point, not directions', () => {
  expect(buildGoogleMapsUrl(POSITION)).toBe('https://www.google.com/maps/search/?api=1&query=36.5732%2C137.61792');
});

test('the geo link escapes parentheses and spaces in its label', () => {
  expect(buildGeoUrl('A (B)', POSITION)).toBe('geo:0,0?q=36.5732,137.61792(A%20%28B%29)');
});
