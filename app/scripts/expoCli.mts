import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';

export const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Keeps the Expo CLI from contacting Expo's servers. */
export const EXPO_ENVIRONMENT: NodeJS.ProcessEnv = {
  ...process.env,
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_NO_TYPESCRIPT_SETUP: '1',
};

export function runExpo(args: string[]): void {
  execFileSync(process.execPath, [EXPO_CLI_PATH, ...args], {
    env: EXPO_ENVIRONMENT,
    stdio: 'inherit',
  });
}
