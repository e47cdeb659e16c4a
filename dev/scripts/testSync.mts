import concurrently from 'concurrently';
import { createTestServerEnvironment, DEV_SERVER_COMMAND, getReadinessUrl } from './devServer';

const API_URL = 'http://127.0.0.1:8087';

// The optional argument is the number of histories of the sync model.
const runCount = process.argv[2] ?? process.env.SYNC_RUN_COUNT;

const { result } = concurrently(
  [
    { name: 'server', command: DEV_SERVER_COMMAND, env: createTestServerEnvironment(API_URL) },
    {
      name: 'tests',
      command: `wait-on ${getReadinessUrl(API_URL)} && jest --selectProjects logic -- contract syncModel`,
      env: { TEST_API_URL: API_URL, SYNC_RUN_COUNT: runCount },
    },
  ],
  { raw: true, hide: ['server'], killOthersOn: ['success', 'failure'], successCondition: 'command-tests' },
);
result.catch(() => {
  console.error(`The tests failed, or the server did not start; "${DEV_SERVER_COMMAND}" shows its output.`);
  process.exitCode = 1;
});
