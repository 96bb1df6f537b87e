import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { Sheet } from '@/components/core/Sheet';
import { Text } from '@/components/core/Text';

import { renderUi } from './renderUi';

const onClose = jest.fn();

function renderSheet(hasUnsavedInput) {
  return renderUi(
    <Sheet
      title="Add note"
      hasUnsavedInput={hasUnsavedInput}
      discardTitle="Discard this note?"
      onClose={onClose}
    >
      <Text>Left at the side door</Text>
    </Sheet>,
  );
}

test('Close closes a sheet with no unsaved input', async () => {
  const user = renderSheet(false);

  await user.press(screen.getByRole('button', { name: 'Close' }));

  expect(onClose).toHaveBeenCalledTimes(1);
});

test('the Android back button closes the sheet', () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  renderSheet(false);

  act(() => {
    addEventListener.mock.calls.findLast(([, listener]) => listener());
  });

  expect(onClose).toHaveBeenCalledTimes(1);
});

describe('closing with unsaved input', () => {
  let user;

  beforeEach(async () => {
    user = renderSheet(true);
    await user.press(screen.getByRole('button', { name: 'Close' }));
  });

  test('asks first', () => {
    expect(screen.getByRole('heading', { name: 'Discard this note?' })).toBeOnTheScreen();
    expect(onClose).not.toHaveBeenCalled();
  });

  test('Keep editing returns to the sheet', async () => {
    await user.press(screen.getByRole('button', { name: 'Keep editing' }));

    expect(screen.queryByText('Discard this note?')).toBeNull();
    expect(onClose).not.toHaveBeenCalled();
  });

  test('Discard closes the sheet', async () => {
    await user.press(screen.getByRole('button', { name: 'Discard' }));

    expect(onClose).toHaveBeenCalledTimes(1);
  });
});
