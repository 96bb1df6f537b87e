import clamp from 'lodash/clamp';
import type { LayoutRectangle } from 'react-native';

import { space } from '@/constants/theme';

const ANCHOR_GAP_DP = 10;
const WINDOW_MARGIN_DP = space.md;

export interface TooltipPosition {
  left: number;
  top: number;
  /** The arrow's centre, from the tooltip's left edge. */
  arrowOffset: number;
  isAboveAnchor: boolean;
}

/** Centres the tooltip above `anchor`, or below it when there is no room, within the window. */
export function getTooltipPosition(
  anchor: LayoutRectangle,
  tooltip: { width: number; height: number },
  window: { width: number; topInset: number },
): TooltipPosition {
  const anchorCenterX = anchor.x + anchor.width / 2;
  const maxLeft = window.width - WINDOW_MARGIN_DP - tooltip.width;
  const left = clamp(anchorCenterX - tooltip.width / 2, WINDOW_MARGIN_DP, maxLeft);
  const topWhenAbove = anchor.y - ANCHOR_GAP_DP - tooltip.height;
  const isAboveAnchor = topWhenAbove >= window.topInset;
  return {
    left,
    top: isAboveAnchor ? topWhenAbove : anchor.y + anchor.height + ANCHOR_GAP_DP,
    arrowOffset: anchorCenterX - left,
    isAboveAnchor,
  };
}
