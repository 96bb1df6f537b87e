import { act, userEvent } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

import { UiProvider } from '@/components/core/UiProvider';

/** Renders `element` as the only screen, with fake timers. Returns the user who operates it. */
export function renderUi(element) {
  renderRouter({ index: () => <UiProvider>{element}</UiProvider> });
  return userEvent.setup({ advanceTimers: jest.advanceTimersByTime });
}

export function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}
