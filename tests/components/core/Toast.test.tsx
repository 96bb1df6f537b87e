import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { Button } from '@/components/core/Button';
import { useShowToast } from '@/hooks/useShowToast';

import { advanceTime, renderUi } from './renderUi';

const onUndo = jest.fn();

function ToastButtons() {
  const showToast = useShowToast();
  const action = { label: 'Undo', onPress: onUndo };
  return (
    <>
      <Button
        label="Copy"
        onPress={() => showToast({ tone: 'success', title: 'Address copied' })}
      />
      <Button
        label="Skip"
        onPress={() => showToast({ tone: 'neutral', title: 'Skipped', body: 'Stop 4', action })}
      />
    </>
  );
}

async function pressButtons(...names) {
  const user = renderUi(<ToastButtons />);
  for (const name of names) await user.press(screen.getByRole('button', { name }));
}

test('a toast replaces the previous one', async () => {
  await pressButtons('Skip', 'Copy');

  expect(screen.getByRole('alert')).toHaveTextContent('Address copied');
});

test('a toast is announced to screen readers', async () => {
  await pressButtons('Skip');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Skipped. Stop 4');
});

test('a success toast hides after 3 seconds', async () => {
  await pressButtons('Copy');

  await advanceTime(3000);

  expect(screen.queryByRole('alert')).toBeNull();
});

test('a toast outlives the timeout of the one that it replaced', async () => {
  await pressButtons('Copy', 'Skip');

  await advanceTime(5000);

  expect(screen.getByText('Skipped')).toBeOnTheScreen();
});

test('the action runs and hides the toast', async () => {
  await pressButtons('Skip', 'Undo');

  expect(onUndo).toHaveBeenCalledTimes(1);
  expect(screen.queryByRole('alert')).toBeNull();
});

test('dismissing hides the toast without running the action', async () => {
  await pressButtons('Skip', 'Dismiss message');

  expect(onUndo).not.toHaveBeenCalled();
  expect(screen.queryByRole('alert')).toBeNull();
});
