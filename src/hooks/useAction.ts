import { useCallback, useLayoutEffect, useRef, useState } from 'react';

import { getErrorMessage } from '@/lib/errorMessages';

import { useShowToast } from './useShowToast';

interface ActionOptions {
  /** With `inline`, the caller renders `errorMessage` and no toast appears. */
  errorDisplay?: 'toast' | 'inline';
}

export interface ActionState<Args extends unknown[]> {
  /** Starts the action unless it is already running. Its identity is stable. */
  run: (...args: Args) => void;
  isPending: boolean;
  /** The latest run's failure, in the driver's words. */
  errorMessage: string | null;
  clearError: () => void;
}

/** Tracks an async action. Steps that depend on its success belong inside `action`. */
export function useAction<Args extends unknown[]>(
  action: (...args: Args) => unknown,
  { errorDisplay = 'toast' }: ActionOptions = {},
): ActionState<Args> {
  const showToast = useShowToast();
  const [isPending, setIsPending] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  // The second tap of a double tap can arrive before `isPending` is rendered.
  const isRunningRef = useRef(false);
  const actionRef = useRef(action);

  useLayoutEffect(() => {
    actionRef.current = action;
  });

  const run = useCallback(
    (...args: Args) => {
      async function runAction(): Promise<void> {
        isRunningRef.current = true;
        setIsPending(true);
        setErrorMessage(null);
        try {
          await actionRef.current(...args);
        } catch (error) {
          const message = getErrorMessage(error);
          setErrorMessage(message);
          if (errorDisplay === 'toast') showToast({ tone: 'danger', title: message });
        } finally {
          isRunningRef.current = false;
          setIsPending(false);
        }
      }
      if (!isRunningRef.current) void runAction();
    },
    [errorDisplay, showToast],
  );

  const clearError = useCallback(() => setErrorMessage(null), []);

  return { run, isPending, errorMessage, clearError };
}
