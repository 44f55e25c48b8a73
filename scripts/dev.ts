// Starts the API with demo data, Metro for a phone, and the browser preview.
import { networkInterfaces } from 'node:os';

import concurrently from 'concurrently';
import qrcode from 'qrcode-terminal';

const API_PORT = 8000;
const METRO_PORT = 8081;
const PREVIEW_PORT = 8082;

function getLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  const lanAddress = addresses.find((entry) => entry?.family === 'IPv4' && !entry.internal);
  return lanAddress?.address ?? 'localhost';
}

const metroHost = `${getLanAddress()}:${METRO_PORT}`;
const developmentBuildUrl = `exp+koupe://expo-development-client/?url=${encodeURIComponent(`http://${metroHost}`)}`;
const expoGoUrl = `exp://${metroHost}`;
const usesExpoGo = process.argv.includes('--go');

// Expo prints its own code only to a terminal, and `concurrently` pipes its output.
qrcode.generate(usesExpoGo ? expoGoUrl : developmentBuildUrl, { small: true });
console.log(`  Scan the code with a phone on this network that has ${usesExpoGo ? 'Expo Go for SDK 57' : 'the development build'}.

  Browser preview     http://localhost:${PREVIEW_PORT}
  Development build   ${developmentBuildUrl}
  Expo Go             ${expoGoUrl}  (npm run dev -- --go prints its code)
  API                 http://localhost:${API_PORT}

  Press Ctrl-C to stop.
`);

const { result } = concurrently(
  [
    {
      name: 'api',
      command: `poetry -C server run python -m dev --port ${API_PORT} --host 0.0.0.0 --data-directory .data`,
      env: { PYTHONUNBUFFERED: '1' },
    },
    {
      name: 'phone',
      command: `expo start ${usesExpoGo ? '--go' : '--dev-client'} --port ${METRO_PORT}`,
      // Overrides `.env`, whose URL is that of the production server.
      env: { KOUPE_API_URL: process.env.KOUPE_API_URL ?? '' },
    },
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
