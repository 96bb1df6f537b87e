import { assertAllowed } from '@/lib/errors';
import { getNoteError, normalizeText } from '@/lib/formRules';
import { getTimestamp } from '@/lib/time';
import { requireOrder } from '@/store/selectors';

import type { DriverServices } from './services';

interface NoteInput {
  /** Created when the form opens, so that saving the same form twice adds one note. */
  id: string;
  orderId: string;
  text: string;
}

export function addNote(
  { store }: DriverServices,
  { id, orderId, text }: NoteInput,
): Promise<void> {
  return store.appendOps((state) => {
    if (requireOrder(state, orderId).notes.some((note) => note.id === id)) return [];
    assertAllowed(getNoteError(text));
    const payload = { orderId, text: normalizeText(text), createdAt: getTimestamp() };
    return [{ id, kind: 'note', payload }];
  });
}
