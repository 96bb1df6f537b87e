import { fireEvent, screen } from '@testing-library/react-native';

import { addPhoto, saveSignature } from '@/actions/media';

import { runInAct } from '../../support/renderApp';
import { advanceTime } from '../../support/testApp';
import { getButton, ORDER_ID, ORDER_URL, renderOrder, SAVE_ERROR } from './renderOrder';

function selectReason(reasonCode) {
  fireEvent(screen.getByLabelText('Reason'), 'valueChange', reasonCode);
}

async function attachProof({ driver, phone }) {
  const photoUri = phone.mediaFiles.createCacheFile('photo');
  await addPhoto(driver, { id: 'photo-1', orderId: ORDER_ID, uri: photoUri });
  const uri = phone.mediaFiles.createCacheFile('signature');
  await saveSignature(driver, { id: 'signature-1', orderId: ORDER_ID, uri, signerName: 'Pat Lee' });
}

describe('Complete', () => {
  test('lists the attached proof', async () => {
    const { pressButton } = await renderOrder({}, { prepare: attachProof });

    await pressButton('Complete');

    expect(screen.getByText('1 photo')).toBeOnTheScreen();
    expect(screen.getByText('Signed by Pat Lee')).toBeOnTheScreen();
  });

  test('leaves out proof from before the order was reopened', async () => {
    const order = { reopenedAt: '2026-03-10T10:30:00Z' };
    const { pressButton } = await renderOrder(order, { prepare: attachProof });

    await pressButton('Complete');

    expect(screen.getByText('No photos')).toBeOnTheScreen();
    expect(screen.getByText('No signature')).toBeOnTheScreen();
  });

  test('says when no proof is attached', async () => {
    const { pressButton } = await renderOrder();

    await pressButton('Complete');

    expect(screen.getByText('No photos')).toBeOnTheScreen();
    expect(screen.getByText('No signature')).toBeOnTheScreen();
  });

  test('finishes the order and returns to Route', async () => {
    const { pressButton, getServerOrder } = await renderOrder();

    await pressButton('Complete');
    await pressButton('Complete order');

    expect(getServerOrder().status).toBe('Complete');
    expect(screen).toHavePathname('/');
  });

  test('changes nothing when cancelled', async () => {
    const { pressButton, getServerOrder } = await renderOrder();

    await pressButton('Complete');
    await pressButton('Cancel');

    expect(getServerOrder().status).toBe('Ready');
  });

  test('stays on the order with the error when the write fails', async () => {
    const { app, pressButton } = await renderOrder();
    app.phone.storage.failWrites();

    await pressButton('Complete');
    await pressButton('Complete order');

    expect(screen.getByRole('alert')).toHaveTextContent(SAVE_ERROR);
    expect(screen).toHavePathname(ORDER_URL);
  });
});

describe('Unable to deliver', () => {
  test('saves the selected reason and returns to Route', async () => {
    const { pressButton, getServerOrder } = await renderOrder();
    await pressButton('Unable to deliver');

    selectReason('AccessBlocked');
    await pressButton('Save');

    expect(getServerOrder().outcomes).toMatchObject([
      { type: 'Undeliverable', reasonCode: 'AccessBlocked', reasonText: null },
    ]);
    expect(screen).toHavePathname('/');
  });

  test('requires text for Other', async () => {
    const { user, pressButton } = await renderOrder();
    await pressButton('Unable to deliver');

    selectReason('Other');
    await user.paste(screen.getByLabelText('What happened'), '   ');
    await pressButton('Save');

    expect(getButton('Save')).toBeDisabled();
    expect(screen.getByText('Say what happened')).toBeOnTheScreen();
  });

  test('refuses 501 characters', async () => {
    const { user, pressButton } = await renderOrder();
    await pressButton('Unable to deliver');

    await user.paste(screen.getByLabelText('What happened'), 'x'.repeat(501));

    expect(screen.getByRole('alert')).toHaveTextContent('Keep the reason to 500 characters');
    expect(getButton('Save')).toBeDisabled();
  });

  test('keeps the text when the write fails', async () => {
    const { app, user, pressButton } = await renderOrder();
    await pressButton('Unable to deliver');
    await user.paste(screen.getByLabelText('What happened'), 'Road flooded');
    app.phone.storage.failWrites();

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(SAVE_ERROR);
    expect(screen.getByLabelText('What happened')).toHaveDisplayValue('Road flooded');
  });
});

test('Remove from route unassigns the order and returns to Route', async () => {
  const { pressButton, getServerOrder } = await renderOrder();

  await pressButton('More actions');
  await pressButton('Remove from route');
  await pressButton('Remove');

  expect(getServerOrder()).toMatchObject({ status: 'Removed', assignedDriverId: null });
  expect(screen).toHavePathname('/');
});

test('Mark on truck changes a Ready order to On Truck', async () => {
  const { pressButton, getServerOrder } = await renderOrder({ status: 'Ready' });

  await pressButton('Mark on truck');

  expect(screen.getByText('On Truck')).toBeOnTheScreen();
  expect(getServerOrder().status).toBe('OnTruck');
});

describe('Skip for now', () => {
  test('marks the stop as skipped', async () => {
    const { pressButton } = await renderOrder();

    await pressButton('More actions');
    await pressButton('Skip for now');

    expect(screen.getByText('Skipped for now')).toBeOnTheScreen();
  });

  test('can be undone', async () => {
    const { pressButton } = await renderOrder();
    await pressButton('More actions');
    await pressButton('Skip for now');

    await runInAct(() => advanceTime(1000));
    await pressButton('Undo skip');

    expect(screen.queryByText('Skipped for now')).toBeNull();
  });
});
