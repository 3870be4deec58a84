// Runs the command in the arguments with the variables of .env.
const { spawnSync } = require('node:child_process');
const { loadEnvironment } = require('./environment');

loadEnvironment();
const [command, ...commandArguments] = process.argv.slice(2);
const { error, status } = spawnSync(command, commandArguments, { stdio: 'inherit' });
if (error) throw error;
process.exitCode = status ?? 1;
