import { useState } from 'react';

import { startSharing, stopSharing } from '@/actions/shift';
import { Button } from '@/components/core/Button';
import { Section } from '@/components/core/Section';
import { SharingExplanationDialog } from '@/components/shift/SharingExplanationDialog';
import { SharingProblemBanner } from '@/components/shift/SharingProblemBanner';
import { useDriver, useDriverState } from '@/hooks/useDriver';
import { useToggleAction } from '@/hooks/useToggleAction';
import { getSharingProblem } from '@/lib/sharingProblem';
import { isSharing } from '@/lib/shift';

import { StatusCard } from './StatusCard';

export function LocationSettings() {
  const driver = useDriver();
  const isOnClock = useDriverState(({ shift }) => shift.onClock);
  const isSharingOn = useDriverState(({ shift }) => isSharing(shift));
  const problem = useDriverState((state) => getSharingProblem(state.shift, state.locationAccess));
  const [isExplaining, setIsExplaining] = useState(false);
  const startAction = useToggleAction('sharing', () => startSharing(driver));
  const stopAction = useToggleAction('sharing', () => stopSharing(driver));
  const hasAccessProblem = problem !== null && problem !== 'stopped';

  return (
    <Section caption="Location sharing">
      {isSharingOn ? (
        <StatusCard
          icon="share-location"
          tone="success"
          title="Sharing is on"
          subtitle="Dispatch can see where you are."
        >
          <Button
            label="Stop sharing"
            variant="secondary"
            isLoading={stopAction.isPending}
            onPress={stopAction.run}
          />
        </StatusCard>
      ) : (
        <StatusCard
          icon="location-off"
          tone={isOnClock ? 'warning' : 'neutral'}
          title="Sharing is off"
          subtitle={
            isOnClock
              ? 'You’re on the clock, but dispatch can’t see where you are.'
              : 'It starts when you go on the clock.'
          }
        >
          {problem === 'stopped' && (
            <Button
              label="Resume sharing"
              isLoading={startAction.isPending}
              onPress={startAction.run}
            />
          )}
        </StatusCard>
      )}
      {hasAccessProblem && <SharingProblemBanner onRequestSharing={() => setIsExplaining(true)} />}
      {isExplaining && (
        <SharingExplanationDialog
          onContinue={startAction.run}
          onClose={() => setIsExplaining(false)}
        />
      )}
    </Section>
  );
}
