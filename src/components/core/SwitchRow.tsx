import { StyleSheet, Switch, View } from 'react-native';

import { palette } from '@/constants/theme';
import { playLightHaptic } from '@/device/haptics';

import { ListRow, type ListRowContent } from './ListRow';
import { Touchable } from './Touchable';

const TRACK_COLORS = { false: palette.controlOff, true: palette.success };

interface SwitchRowProps extends ListRowContent {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the control; the native switch only displays `value`. */
export function SwitchRow({ value, onChange, ...content }: SwitchRowProps) {
  function toggleValue(): void {
    playLightHaptic();
    onChange(!value);
  }

  return (
    <Touchable
      role="switch"
      label={content.title}
      accessibilityHint={content.subtitle}
      aria-checked={value}
      onPress={toggleValue}
    >
      <ListRow
        {...content}
        trailing={
          <View aria-hidden style={styles.indicator}>
            <Switch
              value={value}
              trackColor={TRACK_COLORS}
              thumbColor={palette.onPrimary}
              ios_backgroundColor={palette.controlOff}
            />
          </View>
        }
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  indicator: { pointerEvents: 'none' },
});
