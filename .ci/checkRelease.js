// Fails when an exported bundle or the server binary contains development code or a test login.
// Usage: node .ci/checkRelease.js EXPORT_DIRECTORY SERVER_BINARY
const fs = require('node:fs');
const path = require('node:path');
const logins = require('../dev/logins.json');

const DEV_MODULE_PATTERN = /(^|\/)(dev|e2e|src\/testing)\//;
const DEV_GO_PACKAGE = 'swallowtail/server/dev';
const credentials = logins.flatMap(({ email, password }) => [email, password]);

function readJson(filePath) {
  return JSON.parse(fs.readFileSync(filePath, 'utf8'));
}

function findStrings(filePath, strings) {
  const content = fs.readFileSync(filePath);
  return strings
    .filter((string) => content.includes(string))
    .map((string) => `${filePath} contains "${string}"`);
}

function findDevModules(bundlePath) {
  return readJson(`${bundlePath}.map`)
    .sources.filter((source) => !source.includes('node_modules/'))
    .filter((source) => DEV_MODULE_PATTERN.test(source))
    .map((source) => `${bundlePath} contains the module ${source}`);
}

const [exportDirectory, serverBinary] = process.argv.slice(2);
const { fileMetadata } = readJson(path.join(exportDirectory, 'metadata.json'));
const bundlePaths = [fileMetadata.ios, fileMetadata.android].map(({ bundle }) =>
  path.join(exportDirectory, bundle),
);
const violations = [
  ...bundlePaths.flatMap(findDevModules),
  ...bundlePaths.flatMap((bundlePath) => findStrings(bundlePath, credentials)),
  ...findStrings(serverBinary, [DEV_GO_PACKAGE, ...credentials]),
];

if (violations.length > 0) {
  console.error(violations.join('\n'));
  process.exit(1);
}
console.log('The bundles and the server binary contain no development code.');
