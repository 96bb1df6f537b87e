import type { MaintainVisibleContentPositionConfig } from '@legendapp/list/react-native';
import { useEffect, useMemo, useRef } from 'react';

interface KeyedItem {
  key: string;
}

/**
 * Keeps the visible rows still when `items` changes. A list that is not scrolled has no anchor,
 * so that a new first row appears in view and not above it.
 */
export function useScrollAnchoring(
  items: KeyedItem[],
  isScrolled: boolean,
): MaintainVisibleContentPositionConfig<KeyedItem> {
  const previousItemsRef = useRef(items);

  // The list picks its anchor in a layout effect, which runs before this one.
  useEffect(() => {
    previousItemsRef.current = items;
  }, [items]);

  return useMemo(
    () => ({
      data: isScrolled,
      // The list follows its anchor, so a row that was moved away from its successor is not one.
      shouldRestorePosition: (item, index, currentItems) => {
        const previousItems = previousItemsRef.current;
        const previousIndex = previousItems.findIndex(({ key }) => key === item.key);
        return previousItems[previousIndex + 1]?.key === currentItems[index + 1]?.key;
      },
    }),
    [isScrolled],
  );
}
