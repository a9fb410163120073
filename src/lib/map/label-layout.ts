import type { ScreenPoint, Size } from './map-camera';

export type Rectangle = ScreenPoint & Size;

/** A pin to name. `x` and `y` are its centre. */
export type LabelAnchor = ScreenPoint & { id: string; text: string; radius: number };

export type Label = Rectangle & { id: string; text: string };

export const LABEL_FONT_SIZE = 11;
const LABEL_HEIGHT = 14;
// A label is closer to its own pin than to anything else, so that it is not read as another pin's name.
const PIN_GAP = 2;
const OBSTACLE_GAP = 5;

/** Puts each text beside its pin. A text that would leave `bounds`, or crowd anything else, is omitted. */
export function layOutLabels(
  anchors: readonly LabelAnchor[],
  bounds: Rectangle,
  coveredAreas: readonly Rectangle[] = [],
): Label[] {
  const labels: Label[] = [];
  for (const anchor of anchors) {
    const obstacles = [...anchors.filter((other) => other !== anchor).map(getPinArea), ...labels, ...coveredAreas];
    const area = listCandidateAreas(anchor).find(
      (candidate) => isInside(candidate, bounds) && !obstacles.some((obstacle) => isNear(candidate, obstacle)),
    );
    if (area) labels.push({ ...area, id: anchor.id, text: anchor.text });
  }
  return labels;
}

function getPinArea({ x, y, radius }: LabelAnchor): Rectangle {
  return { x: x - radius, y: y - radius, width: 2 * radius, height: 2 * radius };
}

/** Returns the areas below, right of, left of and above the pin, in order of preference. */
function listCandidateAreas({ x, y, radius, text }: LabelAnchor): Rectangle[] {
  // Every character of a shrine name is one em wide.
  const width = text.length * LABEL_FONT_SIZE;
  const offset = radius + PIN_GAP;
  return [
    { x: x - width / 2, y: y + offset },
    { x: x + offset, y: y - LABEL_HEIGHT / 2 },
    { x: x - offset - width, y: y - LABEL_HEIGHT / 2 },
    { x: x - width / 2, y: y - offset - LABEL_HEIGHT },
  ].map((origin) => ({ ...origin, width, height: LABEL_HEIGHT }));
}

export function isInside(inner: Rectangle, outer: Rectangle): boolean {
  return (
    inner.x >= outer.x &&
    inner.y >= outer.y &&
    inner.x + inner.width <= outer.x + outer.width &&
    inner.y + inner.height <= outer.y + outer.height
  );
}

function isNear(first: Rectangle, second: Rectangle): boolean {
  return (
    first.x < second.x + second.width + OBSTACLE_GAP &&
    second.x < first.x + first.width + OBSTACLE_GAP &&
    first.y < second.y + second.height + OBSTACLE_GAP &&
    second.y < first.y + first.height + OBSTACLE_GAP
  );
}
