import type { Page } from '@playwright/test';

import { expect, test } from '../support/fixtures';
import { buildOrder } from '../support/orders';
import { emitLocationFix, presetPhoneState } from '../support/phone';
import { signIn } from '../support/signIn';
import {
  captureSignature,
  draftNote,
  getButton,
  getVisibleText,
  openOrder,
  takePhotos,
} from './orderScreen';
import { readPdf } from './readPdf';

const TEXT_BUTTON = 'Send “on our way”';
// The app uploads pings every 10 s, and the page refreshes itself every 10 s.
const TRACKING_TIMEOUT_MS = 35_000;

async function sendText(page: Page): Promise<void> {
  await getButton(page, TEXT_BUTTON).click();
  await getButton(page, 'Send text').click();
}

test('acceptance check 8: a second text is blocked with the time remaining', async ({
  page,
  dispatch,
  driver,
}) => {
  const orderId = await dispatch.addStop(driver.id, buildOrder());
  await signIn(page, driver);
  await openOrder(page, 'Sam Rivera');
  await sendText(page);
  await getVisibleText(page, 'Sent').waitFor();

  await expect(getButton(page, TEXT_BUTTON)).toBeDisabled();
  await getButton(page, TEXT_BUTTON).click({ force: true });

  await expect(page.getByRole('tooltip')).toHaveText('You can text again in 15 min');
  expect(await dispatch.getOrder(orderId)).toMatchObject({
    messages: [{ channel: 'Sms', status: 'Sent' }],
  });
});

test('acceptance check 9: Email PDF is disabled without a customer email', async ({
  page,
  dispatch,
  driver,
}) => {
  const orderId = await dispatch.addStop(driver.id, buildOrder({ customerEmail: null }));
  await signIn(page, driver);
  await openOrder(page, 'Sam Rivera');

  await expect(getButton(page, 'Email PDF')).toBeDisabled();
  await getButton(page, 'Email PDF').click({ force: true });

  await expect(page.getByRole('tooltip')).toHaveText('This customer has no email address');
  expect(await dispatch.getOrder(orderId)).toMatchObject({ messages: [] });
});

test('the customer receives a PDF with the order and its proof, without notes', async ({
  page,
  dispatch,
  driver,
  inbox,
}) => {
  await dispatch.addStop(driver.id, buildOrder({ dispatchNotes: 'Internal: gate code 4417' }));
  await signIn(page, driver);
  await openOrder(page, 'Sam Rivera');
  await draftNote(page, 'Internal: dog in the yard');
  await getButton(page, 'Save').click();
  await takePhotos(page, 1);
  await captureSignature(page, 'Nguyễn Thị Ánh');

  await getButton(page, 'Email PDF').click();
  await getButton(page, 'Send email').click();

  const email = await inbox.waitForEmail();
  expect(email).toMatchObject({
    to: ['sam.rivera@example.com'],
    attachments: [{ contentType: 'application/pdf' }],
  });
  const { text, imageCount } = await readPdf(email.attachments[0]!.contentBase64);
  expect(text).toContain('Maple Street Furniture');
  expect(text).toContain('218 Alder Street');
  expect(text).toContain('Walnut dining table');
  expect(text).toContain('$1,285.77');
  expect(text).toContain('Nguyễn Thị Ánh');
  expect(text).not.toContain('Internal');
  expect(imageCount).toBe(2);
});

test('the customer receives exactly the text that the dialog showed', async ({
  page,
  dispatch,
  driver,
  inbox,
}) => {
  await dispatch.addStop(driver.id, buildOrder());
  await signIn(page, driver);
  await openOrder(page, 'Sam Rivera');
  await getButton(page, TEXT_BUTTON).click();
  const previewText = await getVisibleText(page, /^Hi Sam.+http/).textContent();

  await getButton(page, 'Send text').click();

  expect(await inbox.waitForSms()).toMatchObject({ to: '+18605550143', text: previewText });
});

test('the link in the text shows the distance as the truck approaches', async ({
  page,
  context,
  dispatch,
  driver,
  inbox,
}) => {
  test.slow();
  await dispatch.addStop(driver.id, buildOrder({ address: { lat: 42, lng: -73 } }));
  await presetPhoneState(page, { isDriving: false, locationAccess: 'granted' });
  await signIn(page, driver);
  await page.getByRole('switch', { name: 'Go on the clock' }).click();
  await expect
    .poll(() => dispatch.getDriver(driver.id))
    .toMatchObject({ shift: { sharing: true } });
  await emitLocationFix(page, { lat: 41.9, lng: -73 });
  await openOrder(page, 'Sam Rivera');
  await sendText(page);
  const [trackingUrl] = (await inbox.waitForSms()).text.match(/http\S+/)!;
  const trackingPage = await context.newPage();
  await trackingPage.goto(trackingUrl);
  await expect(trackingPage.getByText('6.9 mi away')).toBeVisible({ timeout: TRACKING_TIMEOUT_MS });

  await emitLocationFix(page, { lat: 41.98, lng: -73 });

  await expect(trackingPage.getByText('1.4 mi away')).toBeVisible({ timeout: TRACKING_TIMEOUT_MS });
});
