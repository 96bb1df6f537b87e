import { fireEvent, screen } from '@testing-library/react-native';

import { ConfirmDialog } from '@/components/core/ConfirmDialog';
import { RuleError } from '@/lib/errors';

import { renderUi } from './renderUi';

const onClose = jest.fn();

function renderDialog(onConfirm) {
  return renderUi(
    <ConfirmDialog
      icon="check"
      title="Complete this order?"
      orderNumber="10482"
      confirmLabel="Complete"
      onConfirm={onConfirm}
      onClose={onClose}
    />,
  );
}

test('shows the title and the order number', () => {
  renderDialog(jest.fn());

  expect(screen.getByRole('heading', { name: 'Complete this order?' })).toBeOnTheScreen();
  expect(screen.getByText('#10482')).toBeOnTheScreen();
});

test('closes after onConfirm succeeds', async () => {
  const onConfirm = jest.fn();
  const user = renderDialog(onConfirm);

  await user.press(screen.getByRole('button', { name: 'Complete' }));

  expect(onConfirm).toHaveBeenCalledTimes(1);
  expect(onClose).toHaveBeenCalledTimes(1);
});

test('stays open with the error when onConfirm rejects', async () => {
  const user = renderDialog(() => Promise.reject(new RuleError('This order is finished')));

  await user.press(screen.getByRole('button', { name: 'Complete' }));

  expect(await screen.findByRole('alert')).toHaveTextContent('This order is finished');
  expect(onClose).not.toHaveBeenCalled();
});

test('Cancel closes without confirming', async () => {
  const onConfirm = jest.fn();
  const user = renderDialog(onConfirm);

  await user.press(screen.getByRole('button', { name: 'Cancel' }));

  expect(onClose).toHaveBeenCalledTimes(1);
  expect(onConfirm).not.toHaveBeenCalled();
});

test('the Android back button closes it', () => {
  renderDialog(jest.fn());

  fireEvent(screen.getByRole('heading'), 'requestClose');

  expect(onClose).toHaveBeenCalledTimes(1);
});

test('cannot be cancelled while onConfirm is pending', async () => {
  const user = renderDialog(() => new Promise(() => {}));
  await user.press(screen.getByRole('button', { name: 'Complete' }));

  await user.press(screen.getByRole('button', { name: 'Cancel' }));

  expect(onClose).not.toHaveBeenCalled();
});
