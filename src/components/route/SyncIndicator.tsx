import { router } from 'expo-router';

import type { IconName } from '@/components/core/Icon';
import { IconButton } from '@/components/core/IconButton';
import { tones, type Tone } from '@/constants/theme';
import { useDriverState } from '@/hooks/useDriver';
import type { DriverState } from '@/store/driverState';
import { selectFailedOpCount, selectPendingOpCount, selectSyncStatus } from '@/store/selectors';

import { StatusPill } from './StatusPill';

const OFFLINE_ICON_MIN_WINDOW_WIDTH_DP = 385;

interface Indicator {
  label: string;
  icon: IconName;
  tone: Tone;
}

function selectStatusIndicator(state: DriverState): Indicator | null {
  switch (selectSyncStatus(state)) {
    case 'synced':
      return { label: 'Synced', icon: 'cloud-done', tone: 'success' };
    case 'syncing':
      return { label: 'Syncing', icon: 'sync', tone: 'primary' };
    case 'offline':
      return {
        label: `Offline · ${selectPendingOpCount(state)} pending`,
        icon: 'cloud-off',
        tone: 'warning',
      };
    case 'failed':
      return null;
  }
}

function selectFailureIndicator(state: DriverState): Indicator | null {
  const failedCount = selectFailedOpCount(state);
  return failedCount > 0 ? { label: `${failedCount} failed`, icon: 'error', tone: 'danger' } : null;
}

function openSyncQueue(): void {
  router.navigate('/sync-queue');
}

function IndicatorPill({ label, icon, tone }: Indicator) {
  const needsAttention = tone === 'warning' || tone === 'danger';
  return (
    <StatusPill
      label={label}
      icon={icon}
      iconColor={tones[tone].foreground}
      iconMinWindowWidthDp={icon === 'cloud-off' ? OFFLINE_ICON_MIN_WINDOW_WIDTH_DP : 0}
      tone={needsAttention ? tone : 'neutral'}
      accessibilityHint="Opens the sync queue"
      onPress={openSyncQueue}
    />
  );
}

export function SyncIndicator() {
  const status = useDriverState(selectStatusIndicator);
  const failure = useDriverState(selectFailureIndicator);
  return (
    <>
      {status && <IndicatorPill {...status} />}
      {failure && <IndicatorPill {...failure} />}
    </>
  );
}

/** The indicator as one icon, for the header after the pills have scrolled away. */
export function CompactSyncIndicator() {
  const indicator = useDriverState(
    (state) => selectFailureIndicator(state) ?? selectStatusIndicator(state),
  );
  return indicator && <IconButton {...indicator} variant="plain" onPress={openSyncQueue} />;
}
