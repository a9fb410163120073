import minBy from 'lodash-es/minBy';
import type { LatLng } from '@/lib/catalog/catalog-types';
import { getViewportPoint, type Camera, type ScreenPoint, type Size } from './map-camera';
import { PIN_TARGET_SIZE, type PinPlacement } from './pin-layout';
import { measureDistance } from './point-separation';

/** Where a press on a crowded pin zooms to, in points per degree. Pins are large there, so none is crowded. */
export const CROWDED_PIN_SCALE = 160;

type Press<Pin> = {
  /** The pin that the view reported. Where targets overlap, it is the topmost and not the nearest. */
  reportedPin: Pin;
  /** Where the latest touch started, measured from the top left corner of the viewport. */
  touchPoint: ScreenPoint | undefined;
};

/** Returns the pin nearest to `touchPoint`, or `reportedPin` when that touch cannot have caused the press. */
export function findIntendedPin<Pin extends PinPlacement<LatLng>>(
  { reportedPin, touchPoint }: Press<Pin>,
  pins: readonly Pin[],
  camera: Camera,
  viewport: Size,
): Pin {
  if (!reportedPin.isCrowded || !touchPoint) return reportedPin;
  const measureTouchDistance = (pin: Pin): number =>
    measureDistance(getViewportPoint(pin.position, camera, viewport), touchPoint);
  if (measureTouchDistance(reportedPin) > PIN_TARGET_SIZE) return reportedPin;
  return minBy(pins, measureTouchDistance) ?? reportedPin;
}
