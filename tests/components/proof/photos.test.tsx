import { screen } from '@testing-library/react-native';

import { runInAct } from '../../support/renderApp';
import { flushPromises } from '../../support/testApp';
import { getButton, goOffline, renderOrder } from '../order/renderOrder';
import { addPhotos } from './addPhotos';

test('a thumbnail opens its photo full screen', async () => {
  const { pressButton } = await renderOrder({}, { prepare: (app) => addPhotos(app, 3) });

  await pressButton('Photo 2');

  expect(screen.getByRole('img', { name: 'Photo 2 of 3' })).toBeOnTheScreen();
});

test('Next wraps from the last photo to the first', async () => {
  const { pressButton } = await renderOrder({}, { prepare: (app) => addPhotos(app, 3) });
  await pressButton('Photo 3');

  await pressButton('Next');

  expect(screen.getByRole('img', { name: 'Photo 1 of 3' })).toBeOnTheScreen();
});

test('a photo taken offline is marked as not sent', async () => {
  const { app } = await renderOrder({}, { prepare: goOffline });

  await runInAct(() => addPhotos(app, 1));

  expect(getButton('Photo 1, Not sent yet')).toBeOnTheScreen();
});

test('a photo that only the server has loads on reconnect', async () => {
  async function addServerOnlyPhotoAndGoOffline(app) {
    await addPhotos(app, 1);
    await flushPromises();
    app.phone.mediaFiles.storedFiles.clear();
    await goOffline(app);
  }
  const { app, pressButton } = await renderOrder({}, { prepare: addServerOnlyPhotoAndGoOffline });
  await pressButton('Photo 1');
  expect(screen.getByText('This photo isn’t on your phone')).toBeOnTheScreen();

  await runInAct(() => app.setPhoneState({ isOnline: true }));
  await runInAct(flushPromises);

  expect(screen.queryByText('This photo isn’t on your phone')).toBeNull();
});

test('Add photo is disabled with its reason at 10 photos', async () => {
  const { pressButton } = await renderOrder({}, { prepare: (app) => addPhotos(app, 10) });

  await pressButton('Add photo');

  expect(getButton('Add photo')).toBeDisabled();
  expect(screen.getByText('This order already has 10 photos')).toBeOnTheScreen();
});
