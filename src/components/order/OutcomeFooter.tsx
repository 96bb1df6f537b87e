import { useState } from 'react';

import { Button } from '@/components/core/Button';
import { ButtonPair } from '@/components/core/ButtonPair';
import { ScreenFooter } from '@/components/core/ScreenFooter';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';
import { getClosedOrderReason } from '@/lib/actionRules';
import type { Order } from '@/lib/orders';

import { CompleteDialog } from './CompleteDialog';

const LARGE_BUTTONS_MIN_WIDTH_DP = 360;

interface OutcomeFooterProps {
  order: Order;
  onUndeliverable: () => void;
}

export function OutcomeFooter({ order, onUndeliverable }: OutcomeFooterProps) {
  const [isConfirming, setIsConfirming] = useState(false);
  const isNarrow = useIsNarrowLayout(LARGE_BUTTONS_MIN_WIDTH_DP);
  const buttonProps = {
    shape: 'rounded',
    size: isNarrow ? 'regular' : 'large',
    disabledReason: getClosedOrderReason(order),
  } as const;

  return (
    <>
      <ScreenFooter>
        <ButtonPair
          secondary={
            <Button
              {...buttonProps}
              label="Unable to deliver"
              variant="secondary"
              onPress={onUndeliverable}
            />
          }
          primary={
            <Button
              {...buttonProps}
              label="Complete"
              icon={isNarrow ? undefined : 'check-circle'}
              variant="success"
              onPress={() => setIsConfirming(true)}
            />
          }
        />
      </ScreenFooter>
      {isConfirming && <CompleteDialog order={order} onClose={() => setIsConfirming(false)} />}
    </>
  );
}
