import { act, renderHook, screen } from '@testing-library/react-native';

import { UiProvider } from '@/components/core/UiProvider';
import { useAction } from '@/hooks/useAction';
import { RuleError } from '@/lib/errors';

function renderAction(action, options = {}) {
  return renderHook((currentAction) => useAction(currentAction, options), {
    initialProps: action,
    wrapper: UiProvider,
  });
}

function createFailingAction() {
  return jest.fn().mockRejectedValueOnce(new RuleError('Clock in first'));
}

test('a double tap runs the action once', async () => {
  const action = jest.fn();
  const { result } = renderAction(action);

  await act(async () => {
    result.current.run('first');
    result.current.run('second');
  });

  expect(action.mock.calls).toEqual([['first']]);
});

test('isPending is true until the action settles', async () => {
  let resolveAction;
  const { result } = renderAction(() => new Promise((resolve) => (resolveAction = resolve)));

  act(() => result.current.run());
  expect(result.current.isPending).toBe(true);

  await act(async () => resolveAction());
  expect(result.current.isPending).toBe(false);
});

test('a failure appears as a toast', async () => {
  const { result } = renderAction(createFailingAction());

  await act(async () => result.current.run());

  expect(screen.getByRole('alert')).toHaveTextContent('Clock in first');
});

test('with inline errorDisplay a failure is returned and shows no toast', async () => {
  const { result } = renderAction(createFailingAction(), { errorDisplay: 'inline' });

  await act(async () => result.current.run());

  expect(result.current.errorMessage).toBe('Clock in first');
  expect(screen.queryByRole('alert')).toBeNull();
});

test('a successful retry clears errorMessage', async () => {
  const { result } = renderAction(createFailingAction(), { errorDisplay: 'inline' });
  await act(async () => result.current.run());

  await act(async () => result.current.run());

  expect(result.current.errorMessage).toBeNull();
});

test('a run function from an earlier render calls the latest action', async () => {
  const latestAction = jest.fn();
  const { result, rerender } = renderAction(jest.fn());
  const { run } = result.current;
  rerender(latestAction);

  await act(async () => run());

  expect(latestAction).toHaveBeenCalledTimes(1);
});
