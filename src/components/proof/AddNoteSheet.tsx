import { useState } from 'react';

import { addNote } from '@/actions/notes';
import { Sheet } from '@/components/core/Sheet';
import { SheetTextField } from '@/components/core/SheetTextField';
import { formatOrderCaption } from '@/components/order/orderCaption';
import { SaveButton } from '@/components/order/SaveButton';
import { playMediumHaptic } from '@/device/haptics';
import { useDriver } from '@/hooks/useDriver';
import { useRecordId } from '@/hooks/useRecordId';
import { getNoteError, MAX_NOTE_LENGTH } from '@/lib/formRules';
import type { Order } from '@/lib/orders';

interface AddNoteSheetProps {
  order: Order;
  onClose: () => void;
}

export function AddNoteSheet({ order, onClose }: AddNoteSheetProps) {
  const driver = useDriver();
  const noteId = useRecordId();
  const [text, setText] = useState('');
  const noteError = getNoteError(text);
  const hasText = text.trim() !== '';

  async function saveNote(): Promise<void> {
    await addNote(driver, { id: noteId, orderId: order.id, text });
    playMediumHaptic();
    onClose();
  }

  return (
    <Sheet
      title="Add note"
      subtitle={formatOrderCaption(order)}
      hasUnsavedInput={hasText}
      discardTitle="Discard this note?"
      footer={<SaveButton disabledReason={noteError} onSave={saveNote} />}
      onClose={onClose}
    >
      <SheetTextField
        autoFocus
        multiline
        label="Note"
        placeholder="Dispatch sees this. The customer doesn’t."
        value={text}
        characterLimit={MAX_NOTE_LENGTH}
        errorMessage={hasText ? noteError : null}
        onChangeText={setText}
      />
    </Sheet>
  );
}
