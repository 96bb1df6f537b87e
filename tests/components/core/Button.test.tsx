import { screen } from '@testing-library/react-native';

import { Button } from '@/components/core/Button';
import { IconButton } from '@/components/core/IconButton';

import { advanceTime, renderUi } from './renderUi';

describe.each([
  ['Button', Button],
  ['IconButton', IconButton],
])('%s', (_name, Component) => {
  const onPress = jest.fn();

  async function pressButton(props) {
    const user = renderUi(<Component label="Call" icon="call" onPress={onPress} {...props} />);
    await user.press(screen.getByRole('button', { name: 'Call' }));
  }

  test('calls onPress without the press event', async () => {
    await pressButton({});

    expect(onPress.mock.calls).toEqual([[]]);
  });

  test('ignores a press while loading', async () => {
    await pressButton({ isLoading: true });

    expect(screen.getByRole('button', { name: 'Call' })).toBeBusy();
    expect(onPress).not.toHaveBeenCalled();
  });

  test('ignores a press while disabled', async () => {
    await pressButton({ disabledReason: 'No phone number' });

    expect(screen.getByRole('button', { name: 'Call' })).toBeDisabled();
    expect(onPress).not.toHaveBeenCalled();
  });

  test('shows disabledReason in a tooltip when pressed', async () => {
    await pressButton({ disabledReason: 'No phone number' });

    expect(screen.getByText('No phone number')).toBeOnTheScreen();
  });

  test('hides the tooltip after 4 seconds', async () => {
    await pressButton({ disabledReason: 'No phone number' });

    await advanceTime(4000);

    expect(screen.queryByText('No phone number')).toBeNull();
  });
});
