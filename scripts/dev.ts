// Starts the API with demo data, Metro for a phone, and the browser preview.
import { networkInterfaces } from 'node:os';

import concurrently from 'concurrently';

const API_PORT = 8000;
const METRO_PORT = 8081;
const PREVIEW_PORT = 8082;

function getLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  const lanAddress = addresses.find((entry) => entry?.family === 'IPv4' && !entry.internal);
  return lanAddress?.address ?? 'localhost';
}

console.log(`
  Browser preview   http://localhost:${PREVIEW_PORT}
  Phone             exp://${getLanAddress()}:${METRO_PORT}  (Expo Go, on the same network)
  API               http://localhost:${API_PORT}

  Press Ctrl-C to stop.
`);

const { result } = concurrently(
  [
    {
      name: 'api',
      command: `poetry -C server run python -m dev --port ${API_PORT} --host 0.0.0.0 --data-directory .data`,
      env: { PYTHONUNBUFFERED: '1' },
    },
    { name: 'phone', command: `expo start --go --port ${METRO_PORT}` },
    {
      name: 'preview',
      command: `expo start dev --web --port ${PREVIEW_PORT}`,
      env: { BROWSER: 'none' },
    },
  ],
  { prefix: 'name', padPrefix: true, killOthersOn: ['failure', 'success'] },
);

result.catch(() => {
  process.exitCode = 1;
});
