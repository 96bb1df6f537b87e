import { expect } from '@playwright/test';

import type { DispatchClient } from '../../dev/stack/dispatchClient';
import {
  fetchInbox,
  type ReceivedEmail,
  type ReceivedSms,
} from '../../dev/stack/fakeMessageServer';

const DELIVERY_TIMEOUT_MS = 30_000;

/** What the customers of one tenant have received. */
export interface CustomerInbox {
  listEmails(): Promise<ReceivedEmail[]>;
  listSmsMessages(): Promise<ReceivedSms[]>;
  /** Waits for the first email. */
  waitForEmail(): Promise<ReceivedEmail>;
  /** Waits for the first text. */
  waitForSms(): Promise<ReceivedSms>;
}

async function waitForFirstMessage<Message>(
  listMessages: () => Promise<Message[]>,
): Promise<Message> {
  await expect.poll(listMessages, { timeout: DELIVERY_TIMEOUT_MS }).not.toHaveLength(0);
  return (await listMessages())[0]!;
}

export function createCustomerInbox(
  inboxUrl: string,
  tenantEmail: string,
  dispatch: DispatchClient,
): CustomerInbox {
  async function listEmails(): Promise<ReceivedEmail[]> {
    const { emails } = await fetchInbox(inboxUrl);
    return emails.filter((email) => email.from?.address === tenantEmail);
  }

  /** All test tenants share one sender number, so the tracking link identifies the tenant. */
  async function listSmsMessages(): Promise<ReceivedSms[]> {
    const { smsMessages } = await fetchInbox(inboxUrl);
    const orders = await dispatch.listOrders();
    return smsMessages.filter(({ text }) =>
      orders.some((order) => text.includes(order.trackingToken)),
    );
  }

  return {
    listEmails,
    listSmsMessages,
    waitForEmail: () => waitForFirstMessage(listEmails),
    waitForSms: () => waitForFirstMessage(listSmsMessages),
  };
}
