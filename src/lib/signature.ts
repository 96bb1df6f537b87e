export interface Point {
  x: number;
  y: number;
}

export type Stroke = Point[];

export interface Drawing {
  strokes: Stroke[];
  /** The stroke under the finger. It is the only one that is redrawn on each touch event. */
  activeStroke: Stroke;
}

interface Bounds extends Point {
  width: number;
  height: number;
}

export const EMPTY_DRAWING: Drawing = { strokes: [], activeStroke: [] };

const MIN_POINT_DISTANCE_DP = 1;
const MAX_ACTIVE_POINT_COUNT = 100;
const IMAGE_MARGIN_DP = 16;
const MIN_IMAGE_WIDTH_DP = 240;
const MIN_IMAGE_HEIGHT_DP = 100;

/** Ignores a resting finger, and splits a long stroke so that the cost of a redraw is bounded. */
export function addPoint(drawing: Drawing, point: Point): Drawing {
  const { strokes, activeStroke } = drawing;
  const lastPoint = activeStroke.at(-1);
  if (!lastPoint) return { strokes, activeStroke: [point] };

  const distanceDp = Math.hypot(point.x - lastPoint.x, point.y - lastPoint.y);
  if (distanceDp < MIN_POINT_DISTANCE_DP) return drawing;
  return activeStroke.length < MAX_ACTIVE_POINT_COUNT
    ? { strokes, activeStroke: [...activeStroke, point] }
    : { strokes: [...strokes, activeStroke], activeStroke: [lastPoint, point] };
}

export function endStroke(drawing: Drawing): Drawing {
  if (drawing.activeStroke.length === 0) return drawing;
  return { strokes: [...drawing.strokes, drawing.activeStroke], activeStroke: [] };
}

export function countPoints(strokes: Stroke[]): number {
  return strokes.reduce((count, stroke) => count + stroke.length, 0);
}

function formatPoint({ x, y }: Point): string {
  return `${x.toFixed(1)},${y.toFixed(1)}`;
}

/** Builds SVG path data that curves through the midpoints. A single point becomes a dot. */
export function buildStrokePath(stroke: Stroke): string {
  return stroke
    .map((point, index) => {
      const nextPoint = stroke[index + 1] ?? point;
      const midpoint = { x: (point.x + nextPoint.x) / 2, y: (point.y + nextPoint.y) / 2 };
      return index === 0
        ? `M${formatPoint(point)} L${formatPoint(midpoint)}`
        : `Q${formatPoint(point)} ${formatPoint(midpoint)}`;
    })
    .join(' ');
}

function getCenteredRange(values: number[], minLength: number): [start: number, length: number] {
  const min = Math.min(...values);
  const max = Math.max(...values);
  const length = Math.max(minLength, Math.ceil(max - min) + 2 * IMAGE_MARGIN_DP);
  return [(min + max - length) / 2, length];
}

/** Returns the area of the saved image: `strokes`, which must not be empty, with a margin. */
export function getImageBounds(strokes: Stroke[]): Bounds {
  const xValues = strokes.flat().map((point) => point.x);
  const yValues = strokes.flat().map((point) => point.y);
  const [x, width] = getCenteredRange(xValues, MIN_IMAGE_WIDTH_DP);
  const [y, height] = getCenteredRange(yValues, MIN_IMAGE_HEIGHT_DP);
  return { x, y, width, height };
}
