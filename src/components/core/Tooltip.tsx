import { useLayoutEffect, useRef, useState, type RefObject } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { boxShadows, palette, radii, space } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useTimeout } from '@/hooks/useTimeout';

import { Text } from './Text';
import { getTooltipPosition, type TooltipPosition } from './tooltipPosition';

const TOOLTIP_DURATION_MS = 4000;
const ARROW_SIZE_DP = 12;

export interface TooltipContent {
  text: string;
  anchorRef: RefObject<View | null>;
}

interface TooltipProps extends TooltipContent {
  onHide: () => void;
}

export function Tooltip({ text, anchorRef, onHide }: TooltipProps) {
  const { width: windowWidth } = useWindowDimensions();
  const { top: topInset } = useSafeAreaInsets();
  const tooltipRef = useRef<View>(null);
  const [position, setPosition] = useState<TooltipPosition | null>(null);
  useAnnouncement(text);
  useTimeout(onHide, TOOLTIP_DURATION_MS);

  useLayoutEffect(() => {
    if (position) return;
    // Until it has a position, the tooltip lies at the origin of its parent.
    tooltipRef.current?.measureInWindow((originX, originY, width, height) => {
      anchorRef.current?.measureInWindow((x, y, anchorWidth, anchorHeight) => {
        const anchor = { x: x - originX, y: y - originY, width: anchorWidth, height: anchorHeight };
        setPosition(
          getTooltipPosition(anchor, { width, height }, { width: windowWidth, topInset }),
        );
      });
    });
  }, [anchorRef, position, topInset, windowWidth]);

  // A transform, unlike `left`, cannot change how the measured text wraps.
  const positionStyle = position
    ? { transform: [{ translateX: position.left }, { translateY: position.top }] }
    : styles.unmeasured;

  return (
    <View ref={tooltipRef} role="tooltip" style={[styles.tooltip, positionStyle]}>
      {position && (
        <View
          style={[
            styles.arrow,
            position.isAboveAnchor ? styles.arrowDown : styles.arrowUp,
            { left: position.arrowOffset - ARROW_SIZE_DP / 2 },
          ]}
        />
      )}
      <Text variant="bodySmall" weight="semibold" color="background" align="center">
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tooltip: {
    position: 'absolute',
    top: 0,
    left: 0,
    maxWidth: 288,
    paddingHorizontal: space.lg,
    paddingVertical: 10,
    borderRadius: radii.sm,
    backgroundColor: palette.text,
    boxShadow: boxShadows.floating,
    pointerEvents: 'none',
  },
  unmeasured: { opacity: 0 },
  arrow: {
    position: 'absolute',
    width: ARROW_SIZE_DP,
    height: ARROW_SIZE_DP,
    borderRadius: 2,
    backgroundColor: palette.text,
    transform: [{ rotate: '45deg' }],
  },
  arrowDown: { bottom: -5 },
  arrowUp: { top: -5 },
});
