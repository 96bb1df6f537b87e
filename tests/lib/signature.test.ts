import {
  addPoint,
  buildStrokePath,
  EMPTY_DRAWING,
  endStroke,
  getImageBounds,
} from '@/lib/signature';

function buildStroke(...coordinates) {
  return coordinates.map(([x, y]) => ({ x, y }));
}

test('a resting finger adds one point', () => {
  const drawing = buildStroke([5, 5], [5, 5], [5.4, 5]).reduce(addPoint, EMPTY_DRAWING);

  expect(endStroke(drawing).strokes).toEqual([[{ x: 5, y: 5 }]]);
});

test('a long stroke is split into parts that share their end points', () => {
  const points = Array.from({ length: 101 }, (_, index) => ({ x: index, y: 0 }));

  const drawing = points.reduce(addPoint, EMPTY_DRAWING);

  expect(drawing.strokes).toEqual([points.slice(0, 100)]);
  expect(drawing.activeStroke).toEqual(buildStroke([99, 0], [100, 0]));
});

test('ending a stroke that has no point adds nothing', () => {
  expect(endStroke(EMPTY_DRAWING).strokes).toEqual([]);
});

test('a path curves through the midpoints and ends at the last point', () => {
  expect(buildStrokePath(buildStroke([0, 0], [10, 20], [30, 0]))).toBe(
    'M0.0,0.0 L5.0,10.0 Q10.0,20.0 20.0,10.0 Q30.0,0.0 30.0,0.0',
  );
});

test('a single point becomes a zero-length line', () => {
  expect(buildStrokePath(buildStroke([4, 6]))).toBe('M4.0,6.0 L4.0,6.0');
});

test('the image holds every stroke with a margin', () => {
  const strokes = [buildStroke([20, 100], [150, 300]), buildStroke([320, 200])];

  expect(getImageBounds(strokes)).toEqual({ x: 4, y: 84, width: 332, height: 232 });
});

test('a small signature is centred in an image of the minimum size', () => {
  const strokes = [buildStroke([190, 290], [210, 310])];

  expect(getImageBounds(strokes)).toEqual({ x: 80, y: 250, width: 240, height: 100 });
});
