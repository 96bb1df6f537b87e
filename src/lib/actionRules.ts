import type { Tenant } from '@/api/types';

import { isClockedIn } from './clock';
import { formatRemainingTime } from './format';
import { isRemovedByDispatch, type Order } from './orders';
import { TEXT_INTERVAL_MS } from './textMessages';
import { HOUR_MS } from './time';

// Each rule returns the text of the disabled control's tooltip, or null when the action is valid.

export const MAX_PHOTO_COUNT = 10;
const MAX_EMAILS_PER_HOUR = 5;

function getRemovedReason(order: Order): string | null {
  if (isRemovedByDispatch(order)) return 'Dispatch removed this order from your route';
  return order.status === 'Removed' ? 'You removed this order from your route' : null;
}

/** The rule for Complete, Unable to deliver, Remove from route and Skip for now. */
export function getClosedOrderReason(order: Order): string | null {
  if (order.status === 'Complete') return 'This order is already complete';
  if (order.status === 'Undeliverable') return 'This order is marked unable to deliver';
  return getRemovedReason(order);
}

export function getNavigateDisabledReason(order: Order): string | null {
  return getRemovedReason(order);
}

export function getClockInDisabledReason(order: Order, driverId: string): string | null {
  if (isClockedIn(order, driverId)) return 'You’re already clocked in to this order';
  return getClosedOrderReason(order);
}

export function getClockOutDisabledReason(order: Order, driverId: string): string | null {
  return isClockedIn(order, driverId) ? null : 'You’re not clocked in to this order';
}

export function getMarkOnTruckDisabledReason(order: Order): string | null {
  const isOnTruck = order.status === 'OnTruck';
  return getClosedOrderReason(order) ?? (isOnTruck ? 'This order is already on the truck' : null);
}

/** The limit is per driver, so a redelivery can still be photographed. */
export function countOwnPhotos(order: Order, driverId: string): number {
  return order.photos.filter((photo) => photo.driverId === driverId).length;
}

export function getPhotoDisabledReason(order: Order, driverId: string): string | null {
  return countOwnPhotos(order, driverId) < MAX_PHOTO_COUNT
    ? null
    : `This order already has ${MAX_PHOTO_COUNT} photos`;
}

/** A removal by dispatch does not block a signature, because the customer may be signing. */
export function getSignatureDisabledReason(order: Order): string | null {
  return isRemovedByDispatch(order) ? null : getClosedOrderReason(order);
}

export function getCallDisabledReason(order: Order): string | null {
  if (order.customerPhone === null) return 'This customer has no phone number';
  return order.dialablePhone === null ? 'This customer’s phone number isn’t valid' : null;
}

export function getEmailDisabledReason(order: Order, tenant: Tenant, nowMs: number): string | null {
  if (order.customerEmail === null) return 'This customer has no email address';
  if (!tenant.canSendEmail) return 'Your company hasn’t set up email';
  const emails = order.messages.filter(({ channel }) => channel === 'Email');
  if (emails.some(({ status }) => status === 'Queued'))
    return 'An email is already waiting to send';
  const recentEmails = emails.filter(
    ({ status, requestedAt }) => status === 'Sent' && nowMs - Date.parse(requestedAt) < HOUR_MS,
  );
  if (recentEmails.length >= MAX_EMAILS_PER_HOUR) {
    return `This order was emailed ${MAX_EMAILS_PER_HOUR} times in the last hour`;
  }
  return getRemovedReason(order);
}

export function getTextDisabledReason(order: Order, tenant: Tenant, nowMs: number): string | null {
  const orderReason = getClosedOrderReason(order) ?? getCallDisabledReason(order);
  if (orderReason !== null) return orderReason;
  if (!tenant.canSendSms) return 'Your company hasn’t set up texting';
  const remainingMs = order.smsAvailableAt === null ? 0 : Date.parse(order.smsAvailableAt) - nowMs;
  if (remainingMs <= 0) return null;
  // `smsAvailableAt` follows the server's clock, which can be ahead of `nowMs`.
  return `You can text again in ${formatRemainingTime(Math.min(remainingMs, TEXT_INTERVAL_MS))}`;
}
