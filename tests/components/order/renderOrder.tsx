import { screen } from '@testing-library/react-native';

import { buildServerOrder } from '../../support/builders';
import { renderApp, runInAct } from '../../support/renderApp';

export const ORDER_ID = '30000000-0000-4000-8000-000000000001';
export const ORDER_URL = `/order/${ORDER_ID}`;
export const SAVE_ERROR = 'That didn’t work. Check your phone’s free space and try again.';

export function getButton(name) {
  return screen.getByRole('button', { name });
}

export function goOffline(app) {
  return app.setPhoneState({ isOnline: false });
}

/** Opens Order detail for order #1001, which has `overrides`. */
export async function renderOrder(overrides = {}, { otherOrders = [], ...options } = {}) {
  const orders = [buildServerOrder({ id: ORDER_ID, ...overrides }), ...otherOrders];
  const { app, user } = await renderApp({ url: ORDER_URL, orders, ...options });

  /** Resolves once the work that the press starts has settled. */
  async function pressButton(name) {
    await user.press(getButton(name));
    await runInAct(() => {});
  }

  return { app, user, pressButton, getServerOrder: () => app.server.getOrder(ORDER_ID) };
}
