import type { Command } from './processes';

/** Builds an Expo CLI command. Offline mode keeps the CLI from calling Expo's hosted services. */
export function buildExpoCommand(
  projectDirectory: string,
  args: string[],
  env: Record<string, string> = {},
): Command {
  return {
    name: `expo ${args[0]}`,
    executable: process.execPath,
    args: [require.resolve('expo/bin/cli'), ...args],
    cwd: projectDirectory,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
  };
}
