import { execFileSync } from 'node:child_process';

/** Runs the Expo CLI without any download or telemetry. */
export function runExpo(
  args: string[],
  environment: Record<string, string> = {}
): void {
  execFileSync('npx', ['expo', ...args], {
    stdio: 'inherit',
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      ...environment,
    },
  });
}
