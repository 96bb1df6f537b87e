/** Each function does what a screen would, and then runs the work that waits for no timer. */
import { randomUUID } from 'node:crypto';

import { addPhoto, saveSignature } from '@/actions/media';
import { addNote } from '@/actions/notes';

import { flushPromises, type TestApp } from './testApp';

export async function saveNote(app: TestApp, orderId: string, text = 'Side gate') {
  await addNote(app.driver, { id: randomUUID(), orderId, text });
  await flushPromises();
}

export async function savePhoto(app: TestApp, orderId: string) {
  const uri = app.phone.mediaFiles.createCacheFile('photo');
  await addPhoto(app.driver, { id: randomUUID(), orderId, uri });
  await flushPromises();
}

export async function signForOrder(app: TestApp, orderId: string, signerName = 'Sam Rivera') {
  const uri = app.phone.mediaFiles.createCacheFile('signature');
  await saveSignature(app.driver, { id: randomUUID(), orderId, uri, signerName });
  await flushPromises();
}

export function listStopNumbers(app: TestApp): string[] {
  return app.getState().openOrders.map((order) => order.orderNumber);
}

export function listServerNotes(app: TestApp, orderId: string): string[] {
  return app.server.getOrder(orderId).notes.map((note) => note.text);
}
