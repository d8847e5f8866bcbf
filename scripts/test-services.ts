import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { startPostgres, startS3 } from './daemons.ts';
import { ROOT } from './run.ts';

// Runs the server's tests on a real PostgreSQL and a real S3 store, with those for several processes.
// No test cuts PostgreSQL's power, and each makes and drops a database, which flushing would slow.
await using postgres = await startPostgres('--fsync=off');
await using s3 = await startS3();
const settings = Object.entries({ ...postgres.environment, ...s3.environment }).map(([name, value]) => [
  `TEST_${name}`,
  value,
]);
const tests = spawn('vitest', ['run', ...process.argv.slice(2)], {
  cwd: ROOT,
  stdio: 'inherit',
  env: { ...process.env, ...Object.fromEntries(settings) },
});
process.exitCode = (await once(tests, 'exit'))[0] ?? 1;
