import { spawnSync } from 'node:child_process';
import concurrently from 'concurrently';
import { DEV_SERVER_COMMAND, getReadinessUrl } from './devServer';

const MIN_NODE_VERSION = 24;
const API_PORT = 8080;

function findMissingPrerequisite(): string | null {
  if (parseInt(process.versions.node) < MIN_NODE_VERSION)
    return `Node ${MIN_NODE_VERSION} or newer is required, found ${process.version}.`;
  if (spawnSync('cargo', ['--version']).status !== 0) return 'Rust is required, but cargo is not on PATH.';
  return null;
}

const missingPrerequisite = findMissingPrerequisite();
if (missingPrerequisite) {
  console.error(missingPrerequisite);
  process.exit(1);
}

// DEV_HOST is this computer's address in the network of a physical phone. Without it, both parts bind loopback.
const devHost = process.env.DEV_HOST;
const apiUrl = `http://${devHost ?? 'localhost'}:${API_PORT}`;

const { result } = concurrently(
  [
    {
      command: DEV_SERVER_COMMAND,
      env: { BIND_ADDRESS: `${devHost ?? '127.0.0.1'}:${API_PORT}` },
    },
    { command: `wait-on ${getReadinessUrl(apiUrl)} && tsx dev/scripts/loadDemoDiary.ts ${apiUrl}` },
    {
      command: `expo start --dev-client ${devHost ? '--lan' : '--localhost'}`,
      cwd: 'dev',
      env: { EXPO_PUBLIC_API_URL: apiUrl },
    },
  ],
  { raw: true, killOthersOn: ['failure'] },
);
result.catch(() => {
  process.exitCode = 1;
});
