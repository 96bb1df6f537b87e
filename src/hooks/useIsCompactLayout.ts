import { useIsNarrowLayout } from './useIsNarrowLayout';

const REGULAR_LAYOUT_MIN_WIDTH_DP = 370;

/** Whether Route uses its denser layout: on a small phone, or with a large system font. */
export function useIsCompactLayout(): boolean {
  return useIsNarrowLayout(REGULAR_LAYOUT_MIN_WIDTH_DP);
}
