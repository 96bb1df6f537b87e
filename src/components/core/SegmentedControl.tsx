import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withTiming } from 'react-native-reanimated';

import {
  durationsMs,
  gradientStops,
  maxFontScales,
  palette,
  radii,
  space,
} from '@/constants/theme';
import { playLightHaptic } from '@/device/haptics';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';

import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Segment<Value extends string> {
  value: Value;
  label: string;
  count: number;
}

interface SegmentedControlProps<Value extends string> {
  /** The accessible name of the group. */
  label: string;
  segments: readonly Segment<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  segments,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const textProps = {
    variant: useIsCompactLayout() ? 'label' : 'bodySmall',
    weight: 'semibold',
    maxFontSizeMultiplier: maxFontScales.compact,
  } as const;
  const segmentWidthPercent = 100 / segments.length;
  const selectedIndex = segments.findIndex((segment) => segment.value === value);
  const leftPercent = useDerivedValue(() =>
    withTiming(selectedIndex * segmentWidthPercent, { duration: durationsMs.normal }),
  );
  const slideStyle = useAnimatedStyle(() => ({ left: `${leftPercent.get()}%` }));

  function selectSegment(segment: Segment<Value>): void {
    playLightHaptic();
    onChange(segment.value);
  }

  return (
    <View role="tablist" aria-label={label} style={styles.track}>
      <Animated.View style={[styles.selection, { width: `${segmentWidthPercent}%` }, slideStyle]}>
        <LinearGradient
          colors={gradientStops.selection}
          start={[0, 0]}
          end={[1, 1]}
          style={styles.selectionFill}
        />
      </Animated.View>
      {segments.map((segment) => {
        const isSelected = segment.value === value;
        return (
          <Touchable
            key={segment.value}
            role="tab"
            label={`${segment.label}, ${segment.count}`}
            aria-selected={isSelected}
            onPress={() => selectSegment(segment)}
            containerStyle={styles.segmentContainer}
            style={styles.segment}
          >
            <Text {...textProps} color={isSelected ? 'highlight' : 'textSecondary'}>
              {segment.label}
            </Text>
            <Text {...textProps} color={isSelected ? 'highlight' : 'textMuted'}>
              {segment.count}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    borderWidth: 1,
    borderRadius: radii.md,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  selection: { position: 'absolute', top: 0, bottom: 0, padding: 3 },
  selectionFill: {
    flex: 1,
    borderWidth: 1,
    borderRadius: radii.sm,
    borderColor: palette.selectionBorder,
  },
  segmentContainer: { flex: 1 },
  segment: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'center',
    columnGap: space.xs,
    paddingHorizontal: space.xs,
  },
});
