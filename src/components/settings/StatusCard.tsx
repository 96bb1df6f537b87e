import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/core/Card';
import { ListRow, type ListRowContent } from '@/components/core/ListRow';
import { space } from '@/constants/theme';

interface StatusCardProps extends ListRowContent {
  /** The controls that change the status. */
  children?: ReactNode;
}

export function StatusCard({ children, ...content }: StatusCardProps) {
  return (
    <Card style={styles.card}>
      <ListRow {...content} />
      {children && <View style={styles.controls}>{children}</View>}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: space.xs },
  controls: { paddingBottom: space.md },
});
