const fs = require('node:fs');
const path = require('node:path');

const ENV_FILE = path.join(__dirname, '../../.env');

const DEFAULTS = {
  DATABASE_URL: 'postgres://localhost:5432/swallowtail_dev',
  // The project uses no Expo account or hosted service.
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
};

/** Fills the unset variables of `process.env` from .env, and then from the defaults. */
function loadEnvironment() {
  if (fs.existsSync(ENV_FILE)) process.loadEnvFile(ENV_FILE);
  Object.assign(process.env, { ...DEFAULTS, ...process.env });
}

module.exports = { loadEnvironment };
