import uniqueId from 'lodash/uniqueId';
import { createContext, use, useCallback, useState, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { Tooltip, type TooltipContent } from './Tooltip';

type ShowTooltip = (content: TooltipContent) => void;

const ShowTooltipContext = createContext<ShowTooltip | null>(null);

export function useShowTooltip(): ShowTooltip {
  const showTooltip = use(ShowTooltipContext);
  if (!showTooltip) throw new Error('useShowTooltip requires a TooltipProvider ancestor');
  return showTooltip;
}

/** Draws the tooltip above `children`, so that no card or scroll view clips it. */
export function TooltipProvider({ children }: PropsWithChildren) {
  const [tooltip, setTooltip] = useState<{ id: string; content: TooltipContent } | null>(null);
  const showTooltip = useCallback<ShowTooltip>(
    (content) => setTooltip({ id: uniqueId(), content }),
    [],
  );

  function handleTouchStart(): boolean {
    setTooltip(null);
    // Declining the responder role lets the touch continue to its target.
    return false;
  }

  return (
    <ShowTooltipContext value={showTooltip}>
      <View style={styles.container} onStartShouldSetResponderCapture={handleTouchStart}>
        {children}
        {tooltip && (
          <Tooltip key={tooltip.id} {...tooltip.content} onHide={() => setTooltip(null)} />
        )}
      </View>
    </ShowTooltipContext>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
