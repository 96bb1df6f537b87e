import path from 'node:path';

import { IDLE_DRIVER, INACTIVE_DRIVER, ROUTE_DRIVER, SEED_PASSWORD } from '../seed/shop';
import { SEED_STOPS } from '../seed/stops';
import type { ReceivedEmail, ReceivedSms } from '../stack/fakeMessageServer';
import { writeDevFile } from './devFiles';

export function printSms({ to, text }: ReceivedSms): void {
  console.log(`\nText to ${to}: ${text}`);
}

export function printEmail({ to, subject, attachments, receivedAt }: ReceivedEmail): void {
  console.log(`\nEmail to ${to.join(', ')}: ${subject}`);
  for (const { filename, contentBase64 } of attachments) {
    const relativePath = `attachments/${receivedAt}-${path.basename(filename)}`;
    const filePath = writeDevFile(relativePath, Buffer.from(contentBase64, 'base64'));
    console.log(`  Attachment: ${filePath}`);
  }
}

export function printStartupSummary(appUrl: string, apiUrl: string): void {
  console.log(`
Curbline is running. Ctrl-C stops it.

  App       ${appUrl}
  API       ${apiUrl}
  Dispatch  npm run dispatch -- assign | reorder | remove | reset

  Username  ${ROUTE_DRIVER.username} (${SEED_STOPS.length} stops), ${IDLE_DRIVER.username} (no stops) or ${INACTIVE_DRIVER.username} (inactive)
  Password  ${SEED_PASSWORD}

Emails and texts to customers are printed here instead of being delivered.
`);
}
