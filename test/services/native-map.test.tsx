import { PIN_IMAGES } from '@assets/map/pin-images.generated';
import { act, fireEvent, isHiddenFromAccessibility, render, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import React from 'react';
import { Platform } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import type { MapHandle, MapPin, TileMapProps } from '@/services/map/map-service';
import { createNativeMapService } from '@/services/map/native-map-service';
import { NativeTileMap, TILE_TIMEOUT_MS } from '@/services/map/native-tile-map';

const mockAnimateToRegion = jest.fn();

jest.mock('react-native-reanimated', () => ({ useReducedMotion: jest.fn() }));
jest.mock('expo-constants', () => ({ __esModule: true, default: { expoConfig: {} } }));
jest.mock('react-native-maps', () => {
  const { createElement, useImperativeHandle } = jest.requireActual<typeof React>('react');
  function MockMapView({ ref, ...props }: { ref: React.Ref<object> }) {
    useImperativeHandle(ref, () => ({ animateToRegion: mockAnimateToRegion }));
    return createElement('MapView', { testID: 'map', ...props });
  }
  const MockMarker = (props: object) => createElement('Marker', { testID: 'marker', ...props });
  const MockPolyline = (props: object) => createElement('Polyline', { testID: 'polyline', ...props });
  return { __esModule: true, default: MockMapView, Marker: MockMarker, Polyline: MockPolyline };
});

const isAndroid = Platform.OS === 'android';
const CAMERA = { center: { lat: 35, lng: 135 }, scale: 100 };
const PIN: MapPin = {
  id: 'tosa-tosa',
  name: '土佐神社',
  position: { lat: 33.6, lng: 133.6 },
  kind: 'unmarked',
  size: 'large',
  site: { lat: 33.5, lng: 133.5 },
  isCrowded: false,
  isDisplaced: false,
  accessibilityLabel: '土佐神社',
};

async function renderMap(overrides: Partial<TileMapProps> = {}) {
  const props: TileMapProps = {
    viewport: { width: 400, height: 500 },
    initialCamera: CAMERA,
    pins: [PIN],
    colorScheme: 'light',
    onPinPress: jest.fn(),
    onCameraChange: jest.fn(),
    onTilesLoad: jest.fn(),
    onTilesError: jest.fn(),
    ...overrides,
  };
  await render(<NativeTileMap {...props} />);
  const updateProps = (changes: Partial<TileMapProps>) => screen.rerender(<NativeTileMap {...props} {...changes} />);
  return { props, updateProps };
}

const getMap = () => screen.getByTestId('map', { includeHiddenElements: true });
const getMarker = () => screen.getByTestId('marker', { includeHiddenElements: true });

function getMarkerImages() {
  const [child] = getMarker().children;
  const childImage: unknown = typeof child === 'object' ? child.props.source : undefined;
  return { imageProp: getMarker().props.image as unknown, childImage };
}

beforeEach(() => jest.useFakeTimers());

test.each([
  { hasAndroidMapsKey: true, expected: NativeTileMap },
  { hasAndroidMapsKey: false, expected: isAndroid ? null : NativeTileMap },
])('only Android needs a Maps key (hasAndroidMapsKey: $hasAndroidMapsKey)', ({ hasAndroidMapsKey, expected }) => {
  Object.assign(Constants, { expoConfig: { extra: { hasAndroidMapsKey } } });

  expect(createNativeMapService().TileMap).toBe(expected);
});

test('the initial camera becomes a region that fills the viewport', async () => {
  await renderMap();

  expect(getMap()).toHaveProp('initialRegion', {
    latitude: 35,
    longitude: 135,
    latitudeDelta: expect.closeTo(4.09, 1) as number,
    longitudeDelta: 4,
  });
});

test.each([
  { isReducedMotion: false, expectedDurationMs: 500 },
  { isReducedMotion: true, expectedDurationMs: 0 },
])(
  'moveCamera takes $expectedDurationMs ms when isReducedMotion is $isReducedMotion',
  async ({ isReducedMotion, expectedDurationMs }) => {
    jest.mocked(useReducedMotion).mockReturnValue(isReducedMotion);
    const ref = React.createRef<MapHandle>();
    await renderMap({ ref });

    ref.current?.moveCamera({ center: { lat: 36, lng: 138 }, scale: 400 });

    expect(mockAnimateToRegion).toHaveBeenLastCalledWith(
      expect.objectContaining({ latitude: 36, longitudeDelta: 1 }),
      expectedDurationMs,
    );
  },
);

test.each([
  { longitudeDelta: 4, expectedCalls: [[CAMERA]] },
  { longitudeDelta: 0, expectedCalls: [] },
])('a region $longitudeDelta degrees wide reports $expectedCalls', async ({ longitudeDelta, expectedCalls }) => {
  const onCameraChange = jest.fn();
  await renderMap({ onCameraChange });

  await fireEvent(getMap(), 'regionChangeComplete', { latitude: 35, longitude: 135, latitudeDelta: 4, longitudeDelta });

  expect(onCameraChange.mock.calls).toEqual(expectedCalls);
});

test.each(['unmarked', 'wanted', 'visited', 'seal'] as const)(
  'a %s pin uses the image prop on Android and a child view on iOS',
  async (kind) => {
    await renderMap({ pins: [{ ...PIN, kind }] });

    const image = PIN_IMAGES[`light-large-${kind}`];
    expect(getMarkerImages()).toEqual(isAndroid ? { imageProp: image } : { childImage: image });
  },
);

test('the child view of a small pin on iOS is as large as a touch target', async () => {
  await renderMap({ pins: [{ ...PIN, size: 'small' }] });

  const childStyles = getMarker().children.map((child): unknown => typeof child === 'object' && child.props.style);
  expect(childStyles).toEqual(isAndroid ? [] : [{ width: 44, height: 44 }]);
});

test('a change of state replaces the marker', async () => {
  const { updateProps } = await renderMap();
  const previousMarker = getMarker();

  await updateProps({ pins: [{ ...PIN, kind: 'visited' }] });

  expect(getMarker() === previousMarker).toBe(false);
});

test('pressing a marker reports its pin', async () => {
  const { props } = await renderMap();

  await fireEvent.press(getMarker());

  expect(props.onPinPress).toHaveBeenCalledWith('tosa-tosa');
});

test.each([
  { currentPosition: undefined, expected: false },
  { currentPosition: CAMERA.center, expected: true },
])('showsUserLocation is $expected when currentPosition is $currentPosition', async ({ currentPosition, expected }) => {
  await renderMap({ currentPosition });

  expect(getMap()).toHaveProp('showsUserLocation', expected);
});

test('a change of theme recreates the map only on Android', async () => {
  const { updateProps } = await renderMap();
  const previousMap = getMap();

  await updateProps({ colorScheme: 'dark' });

  expect(getMap()).toHaveProp('userInterfaceStyle', 'dark');
  expect(getMap() !== previousMap).toBe(isAndroid);
});

test('a map without onPinPress takes no gestures', async () => {
  await renderMap({ onPinPress: undefined });

  expect(getMap().props).toMatchObject({ scrollEnabled: false, zoomEnabled: false });
});

test('the load event of the platform reports the tiles and cancels the timeout', async () => {
  const { props } = await renderMap();

  await fireEvent(getMap(), isAndroid ? 'mapLoaded' : 'mapReady');
  await act(() => jest.advanceTimersByTime(TILE_TIMEOUT_MS));

  expect(props.onTilesLoad).toHaveBeenCalledTimes(1);
  expect(props.onTilesError).not.toHaveBeenCalled();
});

test('a ready map that never loads is an error only on Android', async () => {
  const { props } = await renderMap();

  await fireEvent(getMap(), 'mapReady');
  await act(() => jest.advanceTimersByTime(TILE_TIMEOUT_MS));

  expect(props.onTilesError).toHaveBeenCalledTimes(isAndroid ? 1 : 0);
});

test('the map is hidden from screen readers', async () => {
  await renderMap();

  expect(isHiddenFromAccessibility(getMap())).toBe(true);
});

test('only a displaced pin has a line to its site', async () => {
  await renderMap({ pins: [PIN, { ...PIN, id: 'displaced', isDisplaced: true }] });

  expect(screen.getByTestId('polyline', { includeHiddenElements: true })).toHaveProp('coordinates', [
    { latitude: 33.6, longitude: 133.6 },
    { latitude: 33.5, longitude: 133.5 },
  ]);
});
