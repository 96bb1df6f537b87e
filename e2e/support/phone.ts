import type { Page } from '@playwright/test';

import { PHONE_STATE_KEY, type SimulatedPhone } from '../../dev/standIns/browser/simulatedPhone';
import type { PhoneState } from '../../dev/standIns/phone/phoneState';

/** Sets the state that the app first starts with. Call it before the first `page.goto`. */
export async function presetPhoneState(page: Page, state: Partial<PhoneState>): Promise<void> {
  await page.addInitScript(
    ({ key, initialState }) => {
      // This script also runs on a reload, when the stored state must win.
      const storedState = JSON.parse(localStorage.getItem(key) ?? '{}');
      localStorage.setItem(key, JSON.stringify({ ...initialState, ...storedState }));
    },
    { key: PHONE_STATE_KEY, initialState: state },
  );
}

export function setPhoneState(page: Page, changes: Partial<PhoneState>): Promise<void> {
  return page.evaluate((state) => window.simulatedPhone.setState(state), changes);
}

export function getPhoneState(page: Page): Promise<PhoneState> {
  return page.evaluate(() => window.simulatedPhone.getState());
}

export async function getLastOpenedUrl(page: Page): Promise<string | undefined> {
  return (await getPhoneState(page)).openedUrls.at(-1);
}

/** Resolves once the location task has handled `fix`. `at` defaults to the current time. */
export function emitLocationFix(
  page: Page,
  fix: Parameters<SimulatedPhone['emitLocationFix']>[0],
): Promise<void> {
  return page.evaluate((locationFix) => window.simulatedPhone.emitLocationFix(locationFix), fix);
}

/** Waits for the notification that contains `text`, and presses it or its `buttonLabel` button. */
export async function pressNotification(
  page: Page,
  text: string | RegExp,
  buttonLabel?: string,
): Promise<void> {
  const simulator = page.locator('#simulator');
  await simulator.getByRole('button', { name: 'Simulator' }).click();
  const notification = simulator.getByRole('article').filter({ hasText: text });
  await notification
    .getByRole('button', { name: buttonLabel ?? text, exact: buttonLabel !== undefined })
    .click();
  await simulator.getByRole('button', { name: 'Hide', exact: true }).click();
}
