import { networkInterfaces } from 'node:os';

import concurrently from 'concurrently';

const SERVER_PORT = process.env.PORT ?? '3000';
const METRO_PORT = process.env.METRO_PORT ?? '8081';
const PREVIEW_PORT = process.env.PREVIEW_PORT ?? '8082';

const lanInterface = Object.values(networkInterfaces())
  .flat()
  .find((candidate) => candidate?.family === 'IPv4' && !candidate.internal);
const lanAddress = process.env.LAN_ADDRESS ?? lanInterface?.address ?? 'localhost';
const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? `http://${lanAddress}:${SERVER_PORT}`;
const offlineEnvironment = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

console.log(`
  Browser preview   http://localhost:${PREVIEW_PORT}
  Server            ${apiUrl}
  Metro (phone)     http://${lanAddress}:${METRO_PORT}

  One-time codes are printed below. Ctrl-C stops everything.
`);

const { result } = concurrently(
  [
    {
      name: 'server',
      command: 'npm run --silent dev --prefix server',
      env: { PORT: SERVER_PORT, EXPO_PUBLIC_API_URL: apiUrl },
    },
    {
      name: 'phone',
      command: `expo start --dev-client --port ${METRO_PORT}`,
      env: {
        ...offlineEnvironment,
        EXPO_PUBLIC_API_URL: apiUrl,
        REACT_NATIVE_PACKAGER_HOSTNAME: lanAddress,
      },
    },
    {
      name: 'preview',
      command: `expo start dev --port ${PREVIEW_PORT}`,
      env: { ...offlineEnvironment, EXPO_PUBLIC_API_URL: `http://localhost:${SERVER_PORT}` },
    },
  ],
  { killOthersOn: ['failure', 'success'], prefixColors: ['auto'] },
);

result.catch(() => {
  process.exitCode = 1;
});
