import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/core/Icon';
import { Text } from '@/components/core/Text';
import type { ColorName } from '@/constants/theme';

interface IconLineProps {
  icon: IconName;
  text: string;
  color: ColorName;
}

export function IconLine({ icon, text, color }: IconLineProps) {
  return (
    <View style={styles.line}>
      <Icon name={icon} size={18} color={color} />
      <Text color={color} style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  text: { flex: 1, minWidth: 0 },
});
