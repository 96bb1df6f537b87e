import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/constants/theme';

import { Text } from './Text';

interface SectionProps {
  caption: string;
  children: ReactNode;
}

export function Section({ caption, children }: SectionProps) {
  return (
    <View style={styles.section}>
      <Text role="heading" variant="overline" color="textMuted">
        {caption}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.md, paddingTop: 6 },
});
