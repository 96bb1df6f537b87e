import { expect, test } from './support/fixtures';
import {
  emitLocationFix,
  getPhoneState,
  presetPhoneState,
  pressNotification,
  setPhoneState,
} from './support/phone';
import { signIn } from './support/signIn';

const PING_UPLOAD_TIMEOUT_MS = 30_000;

test('acceptance check 10: Stop sharing from another app stops pings and stays on the clock', async ({
  page,
  dispatch,
  driver,
}) => {
  async function listPingLatitudes(): Promise<number[]> {
    return (await dispatch.listPings(driver.id)).map(({ lat }) => lat);
  }
  await presetPhoneState(page, { isDriving: false });
  await signIn(page, driver);
  await page.getByRole('switch', { name: 'Go on the clock' }).click();
  await page.getByRole('button', { name: 'Continue' }).click();
  await expect.poll(() => getPhoneState(page)).toMatchObject({ isTrackingLocation: true });
  await emitLocationFix(page, { lat: 41.1, lng: -73 });
  await expect.poll(listPingLatitudes, { timeout: PING_UPLOAD_TIMEOUT_MS }).toEqual([41.1]);

  await setPhoneState(page, { isForeground: false });
  await pressNotification(page, 'Sharing your location', 'Stop sharing');

  await expect.poll(() => getPhoneState(page)).toMatchObject({ isTrackingLocation: false });
  await expect
    .poll(() => dispatch.getDriver(driver.id))
    .toMatchObject({ shift: { onClock: true, sharing: false } });

  // Pings upload in order, so the arrival of a later one proves that this fix was not recorded.
  await emitLocationFix(page, { lat: 41.2, lng: -73 });
  await setPhoneState(page, { isForeground: true });
  await page.getByRole('button', { name: 'Resume sharing' }).click();
  await expect.poll(() => getPhoneState(page)).toMatchObject({ isTrackingLocation: true });
  await emitLocationFix(page, { lat: 41.3, lng: -73 });
  await expect.poll(listPingLatitudes, { timeout: PING_UPLOAD_TIMEOUT_MS }).toEqual([41.1, 41.3]);
});
