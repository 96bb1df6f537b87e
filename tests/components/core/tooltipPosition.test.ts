import { getTooltipPosition } from '@/components/core/tooltipPosition';

function getPositionAt(x, y) {
  const anchor = { x, y, width: 48, height: 48 };
  return getTooltipPosition(anchor, { width: 200, height: 40 }, { width: 320, topInset: 20 });
}

test('centres the tooltip above its anchor', () => {
  expect(getPositionAt(136, 300)).toEqual({
    left: 60,
    top: 250,
    arrowOffset: 100,
    isAboveAnchor: true,
  });
});

test('stops at the left margin with the arrow on the anchor', () => {
  expect(getPositionAt(20, 300)).toMatchObject({ left: 12, arrowOffset: 32 });
});

test('stops at the right margin with the arrow on the anchor', () => {
  expect(getPositionAt(252, 300)).toMatchObject({ left: 108, arrowOffset: 168 });
});

test('moves below an anchor that is next to the status bar', () => {
  expect(getPositionAt(136, 32)).toMatchObject({ top: 90, isAboveAnchor: false });
});
