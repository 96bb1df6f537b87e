import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { boxShadows, durationsMs, palette, radii, sizes, space, tones } from '@/constants/theme';
import type { ToastContent } from '@/context/ToastContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';
import { useTimeout } from '@/hooks/useTimeout';

import { Button } from './Button';
import { TONE_ICONS } from './Icon';
import { IconButton } from './IconButton';
import { IconTile } from './IconTile';
import { Text } from './Text';

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 6000;
const SLIDE_DISTANCE_DP = 24;
const ICON_WITH_ACTION_MIN_WIDTH_DP = 380;

interface ToastProps extends ToastContent {
  onHide: () => void;
}

export function Toast({ title, body, tone, icon = TONE_ICONS[tone], action, onHide }: ToastProps) {
  const { top } = useSafeAreaInsets();
  const isNarrow = useIsNarrowLayout();
  const isIconHidden = useIsNarrowLayout(ICON_WITH_ACTION_MIN_WIDTH_DP) && action !== undefined;
  const progress = useSharedValue(0);
  const slideStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (progress.get() - 1) * SLIDE_DISTANCE_DP }],
  }));
  useAnnouncement(body === undefined ? title : `${title}. ${body}`);
  useTimeout(onHide, tone === 'success' && !action ? SHORT_DURATION_MS : LONG_DURATION_MS);

  useEffect(() => {
    progress.set(withTiming(1, { duration: durationsMs.normal }));
  }, [progress]);

  const actionButton = action && (
    <Button
      label={action.label}
      variant="tinted"
      tone={tone}
      style={isNarrow && styles.stackedAction}
      onPress={() => {
        onHide();
        action.onPress();
      }}
    />
  );

  return (
    <View style={[styles.container, { top: top + space.sm }]}>
      <Animated.View
        style={[styles.toast, { borderColor: tones[tone].surface.borderColor }, slideStyle]}
      >
        {!isIconHidden && <IconTile icon={icon} tone={tone} />}
        <View style={[styles.content, !isIconHidden && styles.contentAfterIcon]}>
          <View accessible role="alert">
            <Text variant="bodySmall" weight="bold">
              {title}
            </Text>
            {body !== undefined && (
              <Text variant="caption" color="textSecondary" numberOfLines={4}>
                {body}
              </Text>
            )}
          </View>
          {isNarrow && actionButton}
        </View>
        {!isNarrow && actionButton}
        <IconButton
          icon="close"
          label="Dismiss message"
          variant="plain"
          tone="neutral"
          onPress={onHide}
        />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: space.sm,
    right: space.sm,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    width: '100%',
    maxWidth: sizes.maxOverlayWidth,
    paddingLeft: space.md,
    paddingVertical: space.sm,
    borderWidth: 1,
    borderRadius: radii.lg,
    backgroundColor: palette.surfaceRaised,
    boxShadow: boxShadows.floating,
  },
  content: { flex: 1, padding: space.xs },
  contentAfterIcon: { marginLeft: space.sm },
  stackedAction: { alignSelf: 'flex-start', marginTop: space.sm },
});
