import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space, type Tone } from '@/constants/theme';

import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ListRowContent {
  icon: IconName;
  tone?: Tone;
  title: string;
  subtitle?: string;
}

interface ListRowProps extends ListRowContent {
  /** Must hold no control when the row has `onPress`. */
  trailing?: ReactNode;
  /** Makes the whole row a button named `title`. */
  onPress?: () => void;
  disabledReason?: string | null;
}

export function ListRow({
  icon,
  tone = 'primary',
  title,
  subtitle,
  trailing,
  onPress,
  disabledReason,
}: ListRowProps) {
  const row = (
    <View style={styles.row}>
      <IconTile icon={icon} tone={tone} />
      <View style={styles.texts}>
        <Text weight="semibold">{title}</Text>
        {subtitle !== undefined && (
          <Text variant="caption" color="textMuted">
            {subtitle}
          </Text>
        )}
      </View>
      {trailing}
    </View>
  );
  if (!onPress) return row;

  return (
    <Touchable
      label={title}
      accessibilityHint={subtitle}
      onPress={onPress}
      disabledReason={disabledReason}
    >
      {row}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.md },
  texts: { flex: 1 },
});
