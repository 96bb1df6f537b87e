/**
 * Each file in formats/ is a phone's storage as one released format version wrote it: a shift, three
 * orders, and one op of each kind, saved offline. Add a file for a new version; never edit one.
 */
import { buildServerOrder, DRIVER_ID } from '../support/builders';
import { listStopNumbers } from '../support/driverWork';
import { advanceTime, createTestApp, flushPromises } from '../support/testApp';
import version1 from './formats/1.json';

const FINISHED_ORDER_ID = '30000000-0000-4000-8000-000000000001';
const SKIPPED_ORDER_ID = '30000000-0000-4000-8000-000000000002';

describe.each([[1, version1]])('format version %i', (_, { mediaFiles, secureStorage, storage }) => {
  async function launchOffline() {
    const orders = [buildServerOrder({ id: FINISHED_ORDER_ID })];
    const app = createTestApp({ orders, phone: { isOnline: false, locationAccess: 'granted' } });
    for (const entry of Object.entries(storage)) app.phone.storage.items.set(...entry);
    for (const entry of Object.entries(secureStorage)) app.phone.secureStorage.items.set(...entry);
    for (const [path, base64] of Object.entries(mediaFiles)) {
      app.phone.mediaFiles.storedFiles.set(path, Buffer.from(base64, 'base64'));
    }
    app.launch();
    await flushPromises();
    return app;
  }

  test('opens the route', async () => {
    const app = await launchOffline();

    expect(listStopNumbers(app)).toEqual(['1002', '1003']);
  });

  test('keeps the shift, the marks and the preferences', async () => {
    const app = await launchOffline();

    expect(app.getState()).toMatchObject({
      shift: { onClock: true, sharingId: expect.any(String) },
      marks: { skippedOrderIds: [SKIPPED_ORDER_ID] },
      navigationPreferences: { appId: 'waze', avoidedRoadTypes: ['tolls'] },
    });
  });

  test('sends the unsent work', async () => {
    const app = await launchOffline();

    // This server did not issue the stored session, so the driver has to sign in again.
    await app.setPhoneState({ isOnline: true });
    await app.signIn();
    await advanceTime(1000);

    expect(app.server.appliedOps.map((op) => op.kind).join()).toBe(
      'markOnTruck,clock,note,photo,signature,clock,outcome,message',
    );
    expect(app.server.getAccount(DRIVER_ID).pings).toHaveLength(1);
  });
});
