// A notification's id is all that identifies it in a response. An order's notice uses the order id.

export const SUMMARY_NOTIFICATION_ID = 'route-summary';
export const REORDER_NOTIFICATION_ID = 'route-reordered';

const SHARING_ID_PREFIX = 'sharing:';
const WARNING_ID_PREFIX = 'destination:';

function removePrefix(notificationId: string, prefix: string): string | null {
  return notificationId.startsWith(prefix) ? notificationId.slice(prefix.length) : null;
}

export function getWarningNotificationId(orderId: string): string {
  return `${WARNING_ID_PREFIX}${orderId}`;
}

/** Returns null unless `notificationId` belongs to a destination warning. */
export function parseWarningOrderId(notificationId: string): string | null {
  return removePrefix(notificationId, WARNING_ID_PREFIX);
}

export function getSharingNotificationId(sharingId: string): string {
  return `${SHARING_ID_PREFIX}${sharingId}`;
}

/** Returns null unless `notificationId` belongs to a sharing notification. */
export function parseSharingId(notificationId: string): string | null {
  return removePrefix(notificationId, SHARING_ID_PREFIX);
}
