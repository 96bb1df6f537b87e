import { addNote } from '@/actions/notes';

import { buildServerOrder } from '../../support/builders';
import { renderApp } from '../../support/renderApp';

export const order = buildServerOrder();

/** Renders `url` with one note that `blockSending` has kept from reaching the server. */
export function renderWithUnsentNote(url, blockSending) {
  return renderApp({
    url,
    orders: [order],
    async prepare(app) {
      await blockSending(app);
      await addNote(app.driver, { id: 'note-1', orderId: order.id, text: 'Left at the side door' });
    },
  });
}

export function renderWithOfflineNote(url) {
  return renderWithUnsentNote(url, (app) => app.setPhoneState({ isOnline: false }));
}

export function renderWithRejectedNote(url) {
  return renderWithUnsentNote(url, (app) => app.server.setModeOnce('refusing', 'POST /ops'));
}
