import { Picker } from '@react-native-picker/picker';
import { StyleSheet, View } from 'react-native';

import type { ReasonCode } from '@/api/types';
import { Text } from '@/components/core/Text';
import { fontFamilies, palette, radii, sizes, space } from '@/constants/theme';
import { REASON_LABELS } from '@/lib/formRules';

const LABEL = 'Reason';

interface ReasonPickerProps {
  value: ReasonCode;
  onChange: (value: ReasonCode) => void;
}

export function ReasonPicker({ value, onChange }: ReasonPickerProps) {
  return (
    <View style={styles.field}>
      <Text aria-hidden variant="overline" color="textMuted">
        {LABEL}
      </Text>
      <View style={styles.frame}>
        <Picker
          accessibilityLabel={LABEL}
          prompt={LABEL}
          selectedValue={value}
          dropdownIconColor={palette.textSecondary}
          style={styles.picker}
          itemStyle={styles.iosWheel}
          onValueChange={(reasonCode) => onChange(reasonCode)}
        >
          {Object.entries(REASON_LABELS).map(([reasonCode, label]) => (
            <Picker.Item key={reasonCode} value={reasonCode} label={label} />
          ))}
        </Picker>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.sm },
  frame: {
    overflow: 'hidden',
    paddingHorizontal: 10,
    borderWidth: 1,
    borderRadius: radii.md,
    borderColor: palette.borderStrong,
    backgroundColor: palette.surfaceOpaque,
  },
  picker: {
    minHeight: sizes.largeControl,
    borderWidth: 0,
    color: palette.text,
    backgroundColor: palette.surfaceOpaque,
    fontFamily: fontFamilies.medium,
    fontSize: 16,
  },
  iosWheel: { height: 150, color: palette.text, fontSize: 18 },
});
