import type { NotificationCategory, NotificationResponse } from './notifications';

interface NotificationButton {
  action: Exclude<NotificationResponse['action'], 'open'>;
  label: string;
  opensApp: boolean;
}

export const NOTIFICATION_BUTTONS: Record<NotificationCategory, NotificationButton[]> = {
  route: [],
  // Neither platform lets an app in the background open another app.
  destination: [{ action: 'navigate', label: 'Navigate', opensApp: true }],
  sharing: [
    { action: 'stopSharing', label: 'Stop sharing', opensApp: false },
    // The warning about unsent work needs a screen.
    { action: 'logOut', label: 'Log out', opensApp: true },
  ],
};
