import { LegendList } from '@legendapp/list/react-native';
import partition from 'lodash/partition';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { retryAllOps } from '@/actions/syncQueue';
import { Button } from '@/components/core/Button';
import { EmptyState } from '@/components/core/EmptyState';
import { OfflineBanner } from '@/components/core/OfflineBanner';
import { Screen } from '@/components/core/Screen';
import { ScreenFooter } from '@/components/core/ScreenFooter';
import { ScreenHeader } from '@/components/core/ScreenHeader';
import { ScreenScrollView } from '@/components/core/ScreenScrollView';
import { space } from '@/constants/theme';
import { playMediumHaptic } from '@/device/haptics';
import { useAction } from '@/hooks/useAction';
import { useDriver, useDriverState } from '@/hooks/useDriver';
import { isFailedOp, isUnsentOp } from '@/lib/ops';

import { DiscardOpDialog } from './DiscardOpDialog';
import { OpCard } from './OpCard';

const TITLE = 'Sync queue';
const ESTIMATED_CARD_HEIGHT_DP = 130;

function formatOpCounts(failedCount: number, pendingCount: number): string {
  return [failedCount > 0 && `${failedCount} failed`, pendingCount > 0 && `${pendingCount} pending`]
    .filter(Boolean)
    .join(' · ');
}

export function SyncQueueScreen() {
  const driver = useDriver();
  const isOnline = useDriverState((state) => state.isOnline);
  const unsentOps = useDriverState(({ ops }) => ops.filter(isUnsentOp));
  const [discardOpId, setDiscardOpId] = useState<string | null>(null);
  const retryAction = useAction(async () => {
    playMediumHaptic();
    await retryAllOps(driver);
  });
  const [failedOps, pendingOps] = partition(unsentOps, isFailedOp);
  // Looking the op up closes the dialog when a background retry sends it.
  const opToDiscard = failedOps.find(({ id }) => id === discardOpId);

  if (unsentOps.length === 0) {
    return (
      <Screen>
        <ScreenHeader title={TITLE} />
        <ScreenScrollView>
          <EmptyState
            icon="cloud-done"
            title="Nothing waiting to send"
            body="Work that you save without a signal waits here, then sends by itself."
          />
        </ScreenScrollView>
      </Screen>
    );
  }

  return (
    <Screen>
      <ScreenHeader title={TITLE} subtitle={formatOpCounts(failedOps.length, pendingOps.length)} />
      <LegendList
        data={[...failedOps, ...pendingOps]}
        keyExtractor={(op) => op.id}
        renderItem={({ item }) => <OpCard op={item} onDiscard={setDiscardOpId} />}
        estimatedItemSize={ESTIMATED_CARD_HEIGHT_DP}
        recycleItems
        ListHeaderComponent={
          isOnline ? null : (
            <OfflineBanner
              body="Pending work sends by itself when you reconnect."
              style={styles.banner}
            />
          )
        }
        style={styles.list}
      />
      <ScreenFooter>
        <Button
          label="Retry all"
          icon="refresh"
          size="large"
          shape="rounded"
          disabledReason={isOnline ? null : 'Connect to retry'}
          isLoading={retryAction.isPending}
          onPress={retryAction.run}
        />
      </ScreenFooter>
      {opToDiscard && <DiscardOpDialog op={opToDiscard} onClose={() => setDiscardOpId(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  banner: { marginHorizontal: space.screen, marginBottom: space.md },
});
