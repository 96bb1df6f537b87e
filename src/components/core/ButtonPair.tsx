import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

interface ButtonPairProps {
  secondary: ReactNode;
  primary: ReactNode;
}

/** Two buttons side by side. When their labels do not fit, they stack with `primary` on top. */
export function ButtonPair({ secondary, primary }: ButtonPairProps) {
  return (
    <View style={styles.pair}>
      <View style={styles.secondary}>{secondary}</View>
      <View style={styles.primary}>{primary}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', flexWrap: 'wrap-reverse', gap: 10 },
  secondary: { flexGrow: 2, maxWidth: '100%' },
  primary: { flexGrow: 3, maxWidth: '100%' },
});
