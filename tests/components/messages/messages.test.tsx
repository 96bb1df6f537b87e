import { screen } from '@testing-library/react-native';

import { sendCustomerMessage } from '@/actions/customerContact';
import { goOnClock } from '@/actions/shift';

import { DRIVER_ID, START_TIME } from '../../support/builders';
import { runInAct } from '../../support/renderApp';
import { advanceTime } from '../../support/testApp';
import { getButton, goOffline, ORDER_ID, renderOrder } from '../order/renderOrder';

const TEXT_BUTTON = 'Send “on our way”';

function buildMessage(overrides) {
  return {
    id: 'message-1',
    orderId: ORDER_ID,
    driverId: DRIVER_ID,
    channel: 'Email',
    requestedAt: START_TIME,
    error: null,
    ...overrides,
  };
}

async function queueTextOffline(app) {
  await goOffline(app);
  await sendCustomerMessage(app.driver, ORDER_ID, 'Sms');
}

describe('Email PDF', () => {
  test('shows the target address', async () => {
    const { pressButton } = await renderOrder();

    await pressButton('Email PDF');

    expect(screen.getByLabelText('Email Sam Rivera?')).toHaveTextContent(/sam@example\.com/);
  });

  test('requests the email on confirmation', async () => {
    const { pressButton, getServerOrder } = await renderOrder();

    await pressButton('Email PDF');
    await pressButton('Send email');

    expect(getServerOrder().messages).toMatchObject([{ channel: 'Email' }]);
  });

  test('is listed as Queued while offline', async () => {
    const { pressButton } = await renderOrder({}, { prepare: goOffline });

    await pressButton('Email PDF');
    await pressButton('Send email');

    expect(screen.getByText('Queued')).toBeOnTheScreen();
  });
});

describe('"on our way" text', () => {
  test('shows the exact text', async () => {
    const smsPreview = 'Hi Sam, track <b>your</b> order: https://example.com/t/abc';
    const { pressButton } = await renderOrder({ smsPreview });

    await pressButton(TEXT_BUTTON);

    expect(screen.getByText(smsPreview)).toBeOnTheScreen();
  });

  test('requests the text on confirmation', async () => {
    const { pressButton, getServerOrder } = await renderOrder();

    await pressButton(TEXT_BUTTON);
    await pressButton('Send text');

    expect(getServerOrder().messages).toMatchObject([{ channel: 'Sms' }]);
  });

  test('says when location sharing is off', async () => {
    const { pressButton } = await renderOrder();

    await pressButton(TEXT_BUTTON);

    expect(screen.getByText('The link won’t show where you are.')).toBeOnTheScreen();
  });

  test('has no sharing note while sharing', async () => {
    const { pressButton } = await renderOrder({}, { prepare: (app) => goOnClock(app.driver) });

    await pressButton(TEXT_BUTTON);

    expect(screen.queryByText('The link won’t show where you are.')).toBeNull();
  });

  test('is blocked with the time remaining, offline and after a restart', async () => {
    await renderOrder({}, { prepare: queueTextOffline });

    await runInAct(() => advanceTime(4.5 * 60_000));

    expect(getButton(TEXT_BUTTON)).toBeDisabled();
    expect(screen.getByText('You can text again in 11 min')).toBeOnTheScreen();
  });

  test('is available again after 15 minutes', async () => {
    await renderOrder({ smsAvailableAt: '2026-03-10T10:15:00.000Z' });

    await runInAct(() => advanceTime(15 * 60_000));

    expect(getButton(TEXT_BUTTON)).toBeEnabled();
  });
});

test.each([
  ['Email PDF', 'This customer has no email address', { customerEmail: null }, {}],
  ['Email PDF', 'Your company hasn’t set up email', {}, { canSendEmail: false }],
  [TEXT_BUTTON, 'This customer has no phone number', { customerPhone: null }, {}],
  [TEXT_BUTTON, 'Your company hasn’t set up texting', {}, { canSendSms: false }],
])('%s is disabled with the reason "%s"', async (name, reason, orderOverrides, tenant) => {
  const { pressButton } = await renderOrder(orderOverrides, { tenant });

  await pressButton(name);

  expect(getButton(name)).toBeDisabled();
  expect(screen.getByText(reason)).toBeOnTheScreen();
});

test('lists a sent message', async () => {
  await renderOrder({ messages: [buildMessage({ status: 'Sent' })] });

  expect(screen.getByText('PDF email')).toBeOnTheScreen();
  expect(screen.getByText('Sent')).toBeOnTheScreen();
});

test('lists a failed message with its reason', async () => {
  await renderOrder({ messages: [buildMessage({ status: 'Failed', error: 'delivery_failed' })] });

  expect(screen.getByText('Failed')).toBeOnTheScreen();
  expect(screen.getByText('It couldn’t be delivered after several tries.')).toBeOnTheScreen();
});
