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

function deriveDatabaseUrl(suffix) {
  const databaseUrl = new URL(process.env.DATABASE_URL);
  databaseUrl.pathname += suffix;
  return databaseUrl.href;
}

export const databaseUrls = {
  api: deriveDatabaseUrl('_e2e'),
  emptyApi: deriveDatabaseUrl('_e2e_empty'),
};

function defineApiServer(name, { hasDemoData }) {
  return {
    command: `go -C server run ./dev -reset -seed=${hasDemoData}`,
    url: `${serverUrls[name]}/healthz`,
    env: {
      DATABASE_URL: databaseUrls[name],
      HTTP_ADDR: `${HOST}:${ports[name]}`,
      SMTP_URL: `smtp://${HOST}:${ports.smtp}?tls=none`,
      UPLOAD_DIR: path.resolve('test-results', 'uploads', name),
    },
  };
}

const servers = [
  defineApiServer('api', { hasDemoData: true }),
  defineApiServer('emptyApi', { hasDemoData: false }),
  {
    command: `npx maildev --ip ${HOST} --smtp ${ports.smtp} --web-ip ${HOST} --web ${ports.inbox}`,
    url: serverUrls.inbox,
  },
  {
    command: `npx expo export --platform web --output-dir dist dev && node dev/scripts/servePreview.js ${ports.preview}`,
    url: serverUrls.preview,
  },
];

/** With E2E_EXTERNAL_SERVERS set, the tests use whatever already listens on these ports. */
export const webServers = process.env.E2E_EXTERNAL_SERVERS
  ? []
  : servers.map((server) => ({ ...server, timeout: START_TIMEOUT_MS }));
