import times from 'lodash/times';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/core/Card';
import { Skeleton } from '@/components/core/Skeleton';
import { radii, sizes, space } from '@/constants/theme';

const ROW_COUNT = 3;

function StopSkeleton() {
  return (
    <View style={styles.stop}>
      <Skeleton width={38} height={38} borderRadius={radii.pill} />
      <View style={styles.lines}>
        <Skeleton width="55%" height={14} />
        <Skeleton width="80%" height={12} />
      </View>
    </View>
  );
}

export function RouteSkeleton() {
  return (
    <View accessible role="progressbar" aria-label="Loading your route" style={styles.list}>
      <Skeleton height={sizes.touchTarget} borderRadius={radii.md} />
      <Card style={styles.nextStop}>
        <StopSkeleton />
        <Skeleton width="85%" height={24} />
        <Skeleton width="50%" height={14} />
        <Skeleton height={sizes.largeControl} borderRadius={radii.pill} />
      </Card>
      {times(ROW_COUNT, (index) => (
        <Card key={index}>
          <StopSkeleton />
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.md, marginTop: 6 },
  nextStop: { gap: space.lg, padding: space.xl, borderRadius: radii.hero },
  stop: { flexDirection: 'row', alignItems: 'center', gap: space.md, minHeight: 60 },
  lines: { flex: 1, gap: 10 },
});
