// Finds Node 24 and installs the packages, then runs a task. Plain JavaScript, since Node 20 must be able to run it.
import { spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { delimiter, dirname, join, relative } from 'node:path';
import { fileURLToPath } from 'node:url';

const root = dirname(dirname(fileURLToPath(import.meta.url)));

/** Set-up writes to standard error only, so that a command's own output stays clean. */
function setUp(what, command, args, advice) {
  console.error(`${what}…`);
  if (spawnSync(command, args, { cwd: root, stdio: ['ignore', 2, 2] }).status === 0) return;
  console.error(advice);
  process.exit(1);
}

const stamp = join(root, 'node_modules/.installed');
const lock = createHash('sha256')
  .update(readFileSync(join(root, 'package-lock.json')))
  .digest('hex');

// npm prepares after each install. Only an install from a git URL, begun in another folder, needs the package built.
const { npm_lifecycle_event: event, npm_command: command, INIT_CWD: begunIn } = process.env;
if (event === 'prepare' && command !== 'pack' && command !== 'publish') {
  if (!relative(root, begunIn).startsWith('..')) process.exit(0);
  writeFileSync(stamp, lock);
}

let node = process.execPath;
if (Number.parseInt(process.versions.node, 10) < 24) {
  const prefix = join(root, '.tools/node');
  node = join(prefix, 'bin/node');
  if (!existsSync(node))
    setUp(
      'Installing Node 24',
      'micromamba',
      ['create', '-y', '-q', '-p', prefix, '-c', 'conda-forge', 'nodejs=24'],
      'Install Node 24 or micromamba, then try again.',
    );
}
process.env.PATH = [dirname(node), join(root, 'node_modules/.bin'), process.env.PATH].join(delimiter);

if (!existsSync(stamp) || readFileSync(stamp, 'utf8') !== lock) {
  setUp(
    'Installing packages',
    'npm',
    ['ci', '--include=dev', '--loglevel=error'],
    'The packages could not be installed.',
  );
  writeFileSync(stamp, lock);
}

const [task, ...args] = process.argv.slice(2);
process.exit(
  spawnSync(node, [join(root, task), ...args], { stdio: ['inherit', event === 'prepare' ? 2 : 1, 2] }).status ?? 1,
);
