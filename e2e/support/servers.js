import path from 'node:path';
import { loadEnvironment } from '../../dev/scripts/environment';

loadEnvironment();

const HOST = '127.0.0.1';
const START_TIMEOUT_MS = 10 * 60_000;
const basePort = Number(process.env.E2E_BASE_PORT ?? 8180);
const ports = {
  api: basePort,
  preview: basePort + 1,
  inbox: basePort + 2,
  smtp: basePort + 3,
  emptyApi: basePort + 4,
};

/** `api` has the demo data, and `emptyApi` is a new installation. */
export const serverUrls = {
  api: `http://${HOST}:${ports.api}`,
  emptyApi: `http://${HOST}:${ports.emptyApi}`,
  preview: `http://${HOST}:${ports.preview}`,
  inbox: `http://${HOST}:${ports.inbox}`,
};

function defineApiServer({ port, databaseSuffix, hasDemoData }) {
  const databaseUrl = new URL(process.env.DATABASE_URL);
  databaseUrl.pathname += `_${databaseSuffix}`;
  return {
    command: `go -C server run ./dev -reset -seed=${hasDemoData}`,
    url: `http://${HOST}:${port}/healthz`,
    env: {
      DATABASE_URL: databaseUrl.href,
      HTTP_ADDR: `${HOST}:${port}`,
      SMTP_URL: `smtp://${HOST}:${ports.smtp}?tls=none`,
      UPLOAD_DIR: path.resolve('test-results', `uploads_${databaseSuffix}`),
    },
  };
}

const servers = [
  defineApiServer({ port: ports.api, databaseSuffix: 'e2e', hasDemoData: true }),
  defineApiServer({ port: ports.emptyApi, databaseSuffix: 'e2e_empty', hasDemoData: false }),
  {
    command: `npx maildev --ip ${HOST} --smtp ${ports.smtp} --web-ip ${HOST} --web ${ports.inbox}`,
    url: serverUrls.inbox,
  },
  {
    command: `npx expo export --platform web --output-dir dist dev && npx expo serve dev/dist --port ${ports.preview}`,
    url: serverUrls.preview,
  },
];

/** With E2E_EXTERNAL_SERVERS set, the tests use whatever already listens on these ports. */
export const webServers = process.env.E2E_EXTERNAL_SERVERS
  ? []
  : servers.map((server) => ({ ...server, timeout: START_TIMEOUT_MS }));
