import { screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { captureRef } from 'react-native-view-shot';

import { clockIn } from '@/actions/clock';

import { buildServerOrder } from '../../support/builders';
import { runInAct } from '../../support/renderApp';
import { getButton, ORDER_ID, ORDER_URL, renderOrder, SAVE_ERROR } from '../order/renderOrder';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

function drawStroke(pointCount) {
  const points = Array.from({ length: pointCount }, (_, index) => ({ x: 10 * index, y: 50 }));
  const events = [
    { ...points[0], state: State.BEGAN },
    ...points.map((point) => ({ ...point, state: State.ACTIVE })),
  ];
  return runInAct(() => fireGestureHandler(getByGestureTestId('drawSignature'), events));
}

async function draftSignature({ signerName = 'Pat Lee', pointCount = 10, ...options } = {}) {
  const view = await renderOrder({ status: 'OnTruck' }, options);
  captureRef.mockImplementation(async () => view.app.phone.mediaFiles.createCacheFile('signature'));
  await view.pressButton('Capture signature');
  await view.user.paste(screen.getByLabelText('Signer name'), signerName);
  await drawStroke(pointCount);
  return view;
}

describe('saving', () => {
  test('returns to the order, which shows the signature and stays open', async () => {
    const { pressButton, getServerOrder } = await draftSignature();

    await pressButton('Save');

    expect(getButton('Signature of Pat Lee')).toBeOnTheScreen();
    expect(getServerOrder()).toMatchObject({
      status: 'OnTruck',
      signatures: [{ signerName: 'Pat Lee' }],
    });
  });

  test('clocks the driver out', async () => {
    const prepare = (app) => clockIn(app.driver, ORDER_ID);
    const { pressButton } = await draftSignature({ prepare });

    await pressButton('Save');

    expect(screen.getByText('Clocked out by signature')).toBeOnTheScreen();
  });

  test('adds the file scheme that iOS leaves out', async () => {
    const { app, pressButton } = await draftSignature();
    captureRef.mockResolvedValueOnce('/tmp/capture.png');
    const storeFile = jest.spyOn(app.driver.device.mediaFiles, 'storeFile');

    await pressButton('Save');

    expect(storeFile).toHaveBeenCalledWith('file:///tmp/capture.png', expect.any(String));
  });

  test('shows a failure and keeps the name and drawing for a retry', async () => {
    const { app, pressButton, getServerOrder } = await draftSignature();
    app.phone.mediaFiles.isDiskFull = true;
    await pressButton('Save');
    expect(screen.getByRole('alert')).toHaveTextContent(SAVE_ERROR);

    app.phone.mediaFiles.isDiskFull = false;
    await pressButton('Save');

    expect(getServerOrder().signatures).toMatchObject([{ signerName: 'Pat Lee' }]);
  });

  test('works after dispatch removes the order', async () => {
    const { app, pressButton, getServerOrder } = await draftSignature();
    await runInAct(() => app.server.unassignOrder(ORDER_ID));

    await pressButton('Save');

    expect(getServerOrder().signatures).toHaveLength(1);
  });
});

describe('input', () => {
  test.each([
    ['Sign in the box first', { pointCount: 9 }],
    ['Enter the name of the person signing', { signerName: '  ' }],
  ])('Save is disabled with the reason "%s"', async (reason, input) => {
    const { pressButton } = await draftSignature(input);

    await pressButton('Save');

    expect(getButton('Save')).toBeDisabled();
    expect(screen.getByText(reason)).toBeOnTheScreen();
  });

  test('a name of 81 characters is refused beside the field', async () => {
    await draftSignature({ signerName: 'x'.repeat(81) });

    expect(screen.getByRole('alert')).toHaveTextContent('Keep the name to 80 characters');
    expect(getButton('Save')).toBeDisabled();
  });

  test("Same as order fills in the customer's name", async () => {
    const { pressButton } = await draftSignature({ signerName: '' });

    await pressButton('Same as order');

    expect(screen.getByLabelText('Signer name')).toHaveDisplayValue('Sam Rivera');
  });

  test('Clear erases the drawing and keeps the name', async () => {
    const { pressButton } = await draftSignature();

    await pressButton('Clear');

    expect(getButton('Save')).toBeDisabled();
    expect(screen.getByLabelText('Signer name')).toHaveDisplayValue('Pat Lee');
  });
});

describe('leaving', () => {
  test('Keep editing keeps the signature', async () => {
    const { pressButton } = await draftSignature();

    await pressButton('Back');
    await pressButton('Keep editing');

    expect(getButton('Save')).toBeEnabled();
  });

  test('Discard returns to the order and saves nothing', async () => {
    const { pressButton, getServerOrder } = await draftSignature();

    await pressButton('Back');
    await pressButton('Discard');

    expect(screen).toHavePathname(ORDER_URL);
    expect(getServerOrder().signatures).toEqual([]);
  });
});

test('a new assignment does not show another customer to the signer', async () => {
  const { app } = await draftSignature();
  const otherOrder = buildServerOrder({ sequence: 2, customerName: 'Priya Nair' });

  await runInAct(() => app.server.addOrders(otherOrder));

  expect(screen.queryByText(/Priya Nair/)).toBeNull();
});
