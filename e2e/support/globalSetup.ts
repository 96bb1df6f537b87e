import { startStack } from '../../dev/stack/stack';
import { createCleanupStack, type CleanupStack } from '../../scripts/support/cleanup';
import { BROWSER_APP_URL, findChromium } from './browser';
import { serveWebBuild } from './webBuild';

/** The servers of one run. Workers receive it as JSON in E2E_ENVIRONMENT. */
export interface TestEnvironment {
  appPort: number;
  /** The API process that the app calls. */
  driverApiPort: number;
  /** A second API process, so that each dispatch change has to cross between processes. */
  dispatchApiUrl: string;
  databaseUrl: string;
  inboxUrl: string;
}

export async function startTestEnvironment(cleanup: CleanupStack): Promise<TestEnvironment> {
  const stack = await startStack(cleanup, { corsOrigins: [BROWSER_APP_URL] });
  const dispatchApi = await stack.addApi();
  return {
    appPort: await serveWebBuild(cleanup),
    driverApiPort: stack.api.port,
    dispatchApiUrl: dispatchApi.url,
    databaseUrl: stack.settings.DATABASE_URL,
    inboxUrl: stack.inboxUrl,
  };
}

/** Returns the teardown function. */
export default async function setUpTestRun(): Promise<() => Promise<void>> {
  // Reports a missing browser once, instead of in every test.
  findChromium();

  const cleanup = createCleanupStack();
  try {
    process.env.E2E_ENVIRONMENT = JSON.stringify(await startTestEnvironment(cleanup));
  } catch (error) {
    await cleanup.run();
    throw error;
  }
  return cleanup.run;
}
