import type { Ping } from '@/api/types';

import type { FakeNotifications } from '../phone/notifications';
import type { PhoneStore } from '../phone/phoneState';

/** The localStorage key of the preview's PhoneState. */
export const PHONE_STATE_KEY = 'simulatedPhone.state';

/** What the simulator panel and Playwright control. */
export interface SimulatedPhone extends PhoneStore, Pick<FakeNotifications, 'pressNotification'> {
  emitLocationFix(fix: Pick<Ping, 'lat' | 'lng'> & Partial<Ping>): Promise<void>;
}

declare global {
  interface Window {
    simulatedPhone: SimulatedPhone;
  }
}
