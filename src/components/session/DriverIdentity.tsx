import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/core/Text';
import { palette, radii, sizes, space } from '@/constants/theme';
import { useDriverState } from '@/hooks/useDriver';
import { getInitials } from '@/lib/initials';

/** The signed-in driver's initials and name, above one line of `detail`. */
export function DriverIdentity({ detail }: { detail: string }) {
  const displayName = useDriverState(({ session }) => session.user.displayName);
  return (
    <View style={styles.identity}>
      <View aria-hidden style={styles.avatar}>
        <Text variant="title" color="onPrimary" allowFontScaling={false}>
          {getInitials(displayName)}
        </Text>
      </View>
      <View style={styles.texts}>
        <Text variant="title">{displayName}</Text>
        <Text variant="bodySmall" color="textMuted">
          {detail}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.largeControl,
    height: sizes.largeControl,
    borderRadius: radii.pill,
    backgroundColor: palette.primary,
  },
  texts: { flex: 1 },
});
