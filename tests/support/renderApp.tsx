import { act, userEvent } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import once from 'lodash/once';
import type { PropsWithChildren } from 'react';
import { Platform } from 'react-native';

import { ServicesContext } from '@/context/ServicesContext';

import { flushPromises, startApp, type TestApp, type TestAppOptions } from './testApp';

interface RenderAppOptions extends TestAppOptions {
  url?: string;
  /** Runs in an earlier process of the app, so only what it stores reaches the rendered one. */
  prepare?: (app: TestApp) => unknown;
}

/** Runs something that happens outside the screen, and renders its effects. */
export async function runInAct(runEvent: () => unknown): Promise<void> {
  await act(async () => {
    await runEvent();
    await flushPromises();
  });
}

/** Signs in, then cold-starts the app's routes at `url` on the platform of the Jest project. */
export async function renderApp({ url = '/', prepare, ...options }: RenderAppOptions = {}) {
  const os = Platform.OS === 'ios' ? 'ios' : 'android';
  const app = await startApp({ ...options, phone: { os, ...options.phone } });
  await prepare?.(app);
  await flushPromises();
  app.kill();

  // renderRouter installs a new fake clock, which would drop the timers of a running app.
  const launchOnce = once(app.launch);
  function ServicesProvider({ children }: PropsWithChildren) {
    launchOnce();
    return <ServicesContext value={app.services}>{children}</ServicesContext>;
  }
  renderRouter('./src/app', { initialUrl: url, wrapper: ServicesProvider });
  await act(flushPromises);

  return { app, user: userEvent.setup({ advanceTimers: jest.advanceTimersByTime }) };
}
