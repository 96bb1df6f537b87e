import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/core/Icon';
import { Text } from '@/components/core/Text';
import { Touchable, type ControlProps } from '@/components/core/Touchable';
import { palette, radii, space } from '@/constants/theme';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';

interface TileAction extends ControlProps {
  icon: IconName;
  /** The action's full name, when `label` is shortened to fit. */
  accessibilityLabel?: string;
}

/** A row of equal tiles, which becomes a column when large text leaves no room. */
export function ActionTiles({ actions }: { actions: TileAction[] }) {
  const isStacked = useIsNarrowLayout();
  return (
    <View style={[styles.tiles, !isStacked && styles.row]}>
      {actions.map(({ icon, label, accessibilityLabel = label, ...controlProps }) => (
        <Touchable
          key={label}
          {...controlProps}
          label={accessibilityLabel}
          containerStyle={!isStacked && styles.column}
          style={[styles.tile, isStacked && styles.row]}
        >
          <Icon name={icon} color="primaryText" />
          <Text variant="label" align="center">
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { gap: 10 },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: space.xs,
    paddingVertical: 13,
    borderWidth: 1,
    borderRadius: radii.lg,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
});
