import type { LocationTracker } from '@/device/location';

import type { PhoneStore } from './phoneState';

export function createFakeLocationTracker(phone: PhoneStore): LocationTracker {
  return {
    getAccess: async () => phone.getState().locationAccess,
    async requestAccess() {
      const { locationAccess, locationPromptResult } = phone.getState();
      if (locationAccess !== 'undetermined') return locationAccess;
      phone.setState({ locationAccess: locationPromptResult });
      return locationPromptResult;
    },
    async startUpdates() {
      if (!phone.getState().isForeground) {
        throw new Error('Location updates cannot start while isForeground is false');
      }
      phone.setState({ isTrackingLocation: true });
    },
    stopUpdates: async () => phone.setState({ isTrackingLocation: false }),
  };
}
