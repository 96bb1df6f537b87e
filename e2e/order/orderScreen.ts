import type { Locator, Page } from '@playwright/test';

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

/** Route stays mounted under Order detail, so its hidden text has to be left out. */
export function getVisibleText(page: Page, text: string | RegExp): Locator {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

export async function openOrder(page: Page, customerName: string): Promise<void> {
  await getButton(page, new RegExp(`^Stop \\d+, ${customerName}`)).click();
  await getButton(page, 'More actions').waitFor();
}

export async function draftNote(page: Page, text: string): Promise<void> {
  await getButton(page, 'Add note').click();
  await page.getByRole('textbox', { name: 'Note' }).fill(text);
}

export async function takePhotos(page: Page, photoCount: number): Promise<void> {
  await getButton(page, 'Add photo').click();
  // In a browser, expo-camera reports that it is ready before the video has a frame.
  await page.waitForFunction(
    () => document.querySelector('video')?.readyState === HTMLMediaElement.HAVE_ENOUGH_DATA,
  );
  for (let index = 0; index < photoCount; index += 1) {
    await getButton(page, 'Take photo').click();
    await getButton(page, 'Use photo').click();
  }
  await getButton(page, 'Done').click();
}

export async function drawSignature(page: Page): Promise<void> {
  const { x, y } = (await page.getByRole('img', { name: 'Signature box' }).boundingBox())!;
  await page.mouse.move(x + 40, y + 160);
  await page.mouse.down();
  await page.mouse.move(x + 100, y + 80, { steps: 6 });
  await page.mouse.move(x + 140, y + 170, { steps: 6 });
  await page.mouse.move(x + 240, y + 100, { steps: 6 });
  await page.mouse.up();
}

export async function captureSignature(page: Page, signerName: string): Promise<void> {
  await getButton(page, 'Capture signature').click();
  await page.getByLabel('Signer name').fill(signerName);
  await drawSignature(page);
  await getButton(page, 'Save').click();
  await getButton(page, `Signature of ${signerName}`).waitFor();
}

export async function completeOrder(page: Page): Promise<void> {
  await getButton(page, 'Complete').click();
  await getButton(page, 'Complete order').click();
}
