import { useEffect, useEffectEvent, useState } from 'react';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { markUndeliverable } from '@/actions/outcomes';
import type { ReasonCode } from '@/api/types';
import { Sheet } from '@/components/core/Sheet';
import { SheetTextField } from '@/components/core/SheetTextField';
import { Text } from '@/components/core/Text';
import { playMediumHaptic } from '@/device/haptics';
import { useDriver } from '@/hooks/useDriver';
import { useReturnToRoute } from '@/hooks/useReturnToRoute';
import { getClosedOrderReason } from '@/lib/actionRules';
import { getReasonError, MAX_REASON_TEXT_LENGTH, REASON_LABELS } from '@/lib/formRules';
import type { Order } from '@/lib/orders';

import { formatOrderCaption } from './orderCaption';
import { ReasonPicker } from './ReasonPicker';
import { SaveButton } from './SaveButton';

interface UndeliverableSheetProps {
  order: Order;
  onClose: () => void;
}

export function UndeliverableSheet({ order, onClose }: UndeliverableSheetProps) {
  const driver = useDriver();
  const returnToRoute = useReturnToRoute();
  // A small phone has no room for the iOS picker wheel, the text field and the keyboard together.
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const [reasonCode, setReasonCode] = useState<ReasonCode>('CustomerAbsent');
  const [reasonText, setReasonText] = useState('');
  const [isSaved, setIsSaved] = useState(false);
  const reasonError = getReasonError(reasonCode, reasonText);
  const hasText = reasonText.trim() !== '';

  async function saveOutcome(): Promise<void> {
    await markUndeliverable(driver, order.id, reasonCode, reasonText);
    playMediumHaptic();
    setIsSaved(true);
  }

  const leaveOrder = useEffectEvent(() => {
    onClose();
    returnToRoute(`Order #${order.orderNumber} marked unable to deliver`);
  });
  // The sheet must render without unsaved input before the screen is removed.
  useEffect(() => {
    if (isSaved) leaveOrder();
  }, [isSaved]);

  return (
    <Sheet
      title="Unable to deliver"
      subtitle={isKeyboardVisible ? REASON_LABELS[reasonCode] : formatOrderCaption(order)}
      hasUnsavedInput={hasText && !isSaved}
      discardTitle="Discard this reason?"
      footer={
        <SaveButton
          variant="danger"
          disabledReason={getClosedOrderReason(order) ?? reasonError}
          onSave={saveOutcome}
        />
      }
      onClose={onClose}
    >
      {!isKeyboardVisible && <ReasonPicker value={reasonCode} onChange={setReasonCode} />}
      <SheetTextField
        multiline
        label="What happened"
        placeholder={reasonCode === 'Other' ? 'Required for Other' : 'Optional'}
        value={reasonText}
        characterLimit={MAX_REASON_TEXT_LENGTH}
        errorMessage={hasText ? reasonError : null}
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
        onChangeText={setReasonText}
      />
      <Text variant="caption" color="textMuted">
        Saving closes this order and can’t be undone.
      </Text>
    </Sheet>
  );
}
