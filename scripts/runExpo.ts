import { execFileSync } from 'node:child_process';

/** Runs the Expo CLI as a release build would, without network access. */
export function runExpo(cliArguments: string[], workingDirectory = '.'): void {
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...cliArguments], {
    cwd: workingDirectory,
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_PUBLIC_API_URL: 'https://api.karite.test',
    },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}
