import { screen } from '@testing-library/react-native';

import { runInAct } from '../../support/renderApp';
import { getButton, ORDER_ID, ORDER_URL, renderOrder, SAVE_ERROR } from '../order/renderOrder';
import { addPhotos } from './addPhotos';
import { camera } from './fakeCamera';

jest.mock('expo-camera', () => jest.requireActual('./fakeCamera'));

async function openCameraScreen({ isGranted = true, ...options } = {}) {
  camera.isGranted = isGranted;
  const view = await renderOrder({}, options);
  camera.takePictureAsync.mockImplementation(async () => ({
    uri: view.app.phone.mediaFiles.createCacheFile('photo'),
  }));
  await view.pressButton('Add photo');
  return view;
}

async function startCamera(options = {}) {
  const view = await openCameraScreen(options);
  await runInAct(camera.props.onCameraReady);
  return view;
}

describe('capture', () => {
  test('the shutter is disabled until the camera is ready', async () => {
    await openCameraScreen();

    expect(getButton('Take photo')).toBeDisabled();
  });

  test('saves and counts several photos in one visit', async () => {
    const { pressButton, getServerOrder } = await startCamera();

    await pressButton('Take photo');
    await pressButton('Use photo');
    await pressButton('Take photo');
    await pressButton('Use photo');

    expect(screen.getByText('2 of 10')).toBeOnTheScreen();
    expect(getServerOrder().photos).toHaveLength(2);
  });

  test.each(['Use photo', 'Retake'])('%s leaves no file in the cache', async (buttonName) => {
    const { app, pressButton } = await startCamera();

    await pressButton('Take photo');
    await pressButton(buttonName);

    expect(app.phone.mediaFiles.cacheFiles.size).toBe(0);
  });

  test('Retake returns to the camera and saves nothing', async () => {
    const { pressButton, getServerOrder } = await startCamera();

    await pressButton('Take photo');
    await pressButton('Retake');

    expect(getButton('Take photo')).toBeEnabled();
    expect(getServerOrder().photos).toEqual([]);
  });

  test('the tenth photo disables the shutter', async () => {
    const { pressButton } = await startCamera({ prepare: (app) => addPhotos(app, 9) });

    await pressButton('Take photo');
    await pressButton('Use photo');

    expect(getButton('Take photo')).toBeDisabled();
  });

  test('the flashlight button turns the torch on', async () => {
    const { pressButton } = await startCamera();

    await pressButton('Turn flashlight on');

    expect(camera.props.enableTorch).toBe(true);
  });

  test('Done returns to the order', async () => {
    const { pressButton } = await startCamera();

    await pressButton('Done');

    expect(screen).toHavePathname(ORDER_URL);
  });

  test('leaving an unsaved photo asks first', async () => {
    const { pressButton } = await startCamera();
    await pressButton('Take photo');

    await pressButton('Back');

    expect(screen.getByText('Discard this photo?')).toBeOnTheScreen();
  });

  test('a photo under review can be saved after dispatch removes the order', async () => {
    const { app, pressButton, getServerOrder } = await startCamera();
    await pressButton('Take photo');
    await runInAct(() => app.server.unassignOrder(ORDER_ID));

    await pressButton('Use photo');

    expect(getServerOrder().photos).toHaveLength(1);
  });
});

describe('failures', () => {
  test('a failed save shows its error and keeps the photo for a retry', async () => {
    const { app, pressButton, getServerOrder } = await startCamera();
    await pressButton('Take photo');
    app.phone.storage.failWrites();
    await pressButton('Use photo');
    expect(screen.getByRole('alert')).toHaveTextContent(SAVE_ERROR);

    app.phone.storage.clearFailures();
    await pressButton('Use photo');

    expect(getServerOrder().photos).toHaveLength(1);
  });

  test('a failed capture shows its error', async () => {
    const { pressButton } = await startCamera();
    camera.takePictureAsync.mockRejectedValueOnce(new Error('Image could not be captured'));

    await pressButton('Take photo');

    expect(screen.getByRole('alert')).toHaveTextContent(SAVE_ERROR);
  });

  test('a camera that does not start can be tried again', async () => {
    const { pressButton } = await openCameraScreen();
    await runInAct(camera.props.onMountError);

    await pressButton('Try again');
    await runInAct(camera.props.onCameraReady);

    expect(getButton('Take photo')).toBeEnabled();
  });
});

describe('denied permission', () => {
  test('explains and links to the system settings', async () => {
    const { app, pressButton } = await openCameraScreen({ isGranted: false });

    await pressButton('Open settings');

    expect(screen.getByText('Camera access is off')).toBeOnTheScreen();
    expect(app.phone.getState().openedUrls).toEqual(['app-settings:']);
  });

  test('opens the camera on returning from the settings with access granted', async () => {
    const { app } = await openCameraScreen({ isGranted: false });
    await runInAct(() => app.setPhoneState({ isForeground: false }));

    camera.isGranted = true;
    await runInAct(() => app.setPhoneState({ isForeground: true }));

    expect(getButton('Take photo')).toBeOnTheScreen();
  });
});
