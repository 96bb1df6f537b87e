import type { Page } from '@playwright/test';

export interface Login {
  username: string;
  password: string;
}

/** Fills in and submits the Sign-in screen, which must be open. */
export async function submitSignInForm(page: Page, { username, password }: Login): Promise<void> {
  await page.getByLabel('Email or username').fill(username);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Sign in' }).click();
}

/** Opens the app, signs in, and waits until the route has loaded. */
export async function signIn(page: Page, login: Login): Promise<void> {
  await page.goto('/');
  await submitSignInForm(page, login);
  await waitUntilSynced(page);
}

/** Waits until the indicator on the Route screen reads Synced. */
export async function waitUntilSynced(page: Page): Promise<void> {
  await page.getByText('Synced', { exact: true }).filter({ visible: true }).first().waitFor();
}
