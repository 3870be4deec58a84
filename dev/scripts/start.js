// Starts every development process, and stops all of them when one exits.
const { setTimeout: delay } = require('node:timers/promises');
const { concurrently } = require('concurrently');
const { loadEnvironment } = require('./environment');

loadEnvironment();

const LOOPBACK = '127.0.0.1';
const POLL_INTERVAL_MS = 500;
const {
  DEV_HOST = LOOPBACK,
  API_PORT = 8080,
  METRO_PORT = 8081,
  PREVIEW_PORT = 8082,
  SMTP_PORT = 1025,
  INBOX_PORT = 1080,
} = process.env;

const apiUrl = `http://${DEV_HOST}:${API_PORT}`;
const metroUrl = `http://${DEV_HOST}:${METRO_PORT}`;
const previewUrl = `http://${LOOPBACK}:${PREVIEW_PORT}`;
const inboxUrl = `http://${LOOPBACK}:${INBOX_PORT}`;
const metroHostType = DEV_HOST === LOOPBACK ? 'localhost' : 'lan';

const commands = [
  {
    name: 'server',
    command: 'go -C server run ./dev',
    env: {
      HTTP_ADDR: `${DEV_HOST}:${API_PORT}`,
      SMTP_URL: `smtp://${LOOPBACK}:${SMTP_PORT}?tls=none`,
    },
  },
  {
    name: 'mail',
    command: `maildev --ip ${LOOPBACK} --smtp ${SMTP_PORT} --web-ip ${LOOPBACK} --web ${INBOX_PORT}`,
  },
  {
    name: 'phone',
    command: `expo start --dev-client --host ${metroHostType} --port ${METRO_PORT}`,
    env: { EXPO_PUBLIC_API_URL: apiUrl },
  },
  {
    name: 'preview',
    command: `expo start dev --web --localhost --port ${PREVIEW_PORT}`,
    env: { EXPO_PUBLIC_API_URL: apiUrl, BROWSER: 'none' },
  },
];

async function waitUntilReady(url) {
  const isReady = () =>
    fetch(url).then(
      (response) => response.ok,
      () => false,
    );
  while (!(await isReady())) await delay(POLL_INTERVAL_MS);
}

async function printAddresses() {
  await Promise.all([`${apiUrl}/healthz`, `${metroUrl}/status`, previewUrl].map(waitUntilReady));
  console.log(`
Swallowtail is running. Ctrl-C stops it.

  Browser preview  ${previewUrl}
  Metro (phone)    ${metroUrl}
  API              ${apiUrl}
  Mail inbox       ${inboxUrl}
  Test logins      dev/logins.json
`);
}

const { result } = concurrently(commands, {
  killOthersOn: ['success', 'failure'],
  prefixColors: ['auto'],
  padPrefix: true,
});
result.then(
  () => process.exit(0),
  () => process.exit(1),
);
printAddresses();
