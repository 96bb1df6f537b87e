import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { palette, space } from '@/constants/theme';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';

/** The strip of secondary actions along the bottom edge of a stop's card. */
export function CardFooter({ children }: PropsWithChildren) {
  const isCompact = useIsCompactLayout();
  return <View style={[styles.footer, isCompact && styles.compactFooter]}>{children}</View>;
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    paddingHorizontal: space.md,
    borderTopWidth: 1,
    borderTopColor: palette.border,
  },
  compactFooter: { paddingHorizontal: 6 },
});
