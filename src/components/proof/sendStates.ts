import type { SendState } from '@/lib/orders';

const UNSENT_BADGES = {
  pending: { label: 'Not sent yet', icon: 'cloud-upload', tone: 'warning' },
  failed: { label: 'Failed to send', icon: 'error', tone: 'danger' },
} as const;

/** Returns null for a record that the server has. */
export function getUnsentBadge(sendState: SendState = 'sent') {
  return sendState === 'sent' ? null : UNSENT_BADGES[sendState];
}
