import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { goOnClock } from '@/actions/shift';
import { StatusPill } from '@/components/route/StatusPill';
import { space } from '@/constants/theme';
import { playLightHaptic } from '@/device/haptics';
import { useAction } from '@/hooks/useAction';
import { useDriver, useDriverState } from '@/hooks/useDriver';
import { canShareLocation } from '@/lib/shift';

import { GoOffClockDialog } from './GoOffClockDialog';
import { SharingExplanationDialog } from './SharingExplanationDialog';
import { SharingProblemBanner } from './SharingProblemBanner';

const ICON_MIN_WINDOW_WIDTH_DP = 355;

interface ShiftPanelProps {
  /** Shares the row of the shift pill. */
  trailing: ReactNode;
}

/** The shift pill, and below it the banner for when dispatch cannot see the driver. */
export function ShiftPanel({ trailing }: ShiftPanelProps) {
  const driver = useDriver();
  const isOnClock = useDriverState((state) => state.shift.onClock);
  const locationAccess = useDriverState((state) => state.locationAccess);
  const [dialog, setDialog] = useState<'explanation' | 'goOffClock' | null>(null);
  // For a driver who is already on the clock, this only resumes sharing.
  const shiftStart = useAction(() => goOnClock(driver));

  function requestSharing(): void {
    if (locationAccess !== null && canShareLocation(locationAccess)) shiftStart.run();
    else setDialog('explanation');
  }

  function toggleShift(): void {
    playLightHaptic();
    if (isOnClock) setDialog('goOffClock');
    else requestSharing();
  }

  return (
    <View>
      <View style={styles.pills}>
        <StatusPill
          role="switch"
          aria-checked={isOnClock}
          label={isOnClock ? 'On the clock' : 'Go on the clock'}
          icon={isOnClock ? 'toggle-on' : 'toggle-off'}
          iconSize={24}
          iconMinWindowWidthDp={ICON_MIN_WINDOW_WIDTH_DP}
          tone={isOnClock ? 'success' : 'primary'}
          onPress={toggleShift}
          containerStyle={styles.shiftPill}
        />
        {trailing}
      </View>
      {!shiftStart.isPending && <SharingProblemBanner onRequestSharing={requestSharing} />}
      {dialog === 'explanation' && (
        <SharingExplanationDialog onContinue={shiftStart.run} onClose={() => setDialog(null)} />
      )}
      {dialog === 'goOffClock' && <GoOffClockDialog onClose={() => setDialog(null)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  pills: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  shiftPill: { marginRight: 'auto' },
});
