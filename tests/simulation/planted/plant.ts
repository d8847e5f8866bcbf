// `npm run plant-bugs -- [--all] [numbers]` puts each bug into a temporary copy of the source, and expects tests to fail.
// With `--all` it runs every sync, access, lifecycle and simulation test, to find out which do.
import { execFileSync, spawnSync } from 'node:child_process';
import {
  cpSync,
  existsSync,
  mkdirSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  symlinkSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join, relative } from 'node:path';
import { parseArgs } from 'node:util';
import { PLANTED_BUGS, type PlantedBug } from './bugs.ts';

const ROOT = join(import.meta.dirname, '../../..');
const ALL_TESTS = [
  'tests/sync',
  'tests/server/access',
  'tests/lifecycle',
  'tests/simulation/found-faults',
  'tests/simulation/promises',
];

/** The workspace's own packages must resolve to the copy, and all others to the original. */
function copySource(copy: string): void {
  const listed = execFileSync('git', ['ls-files', '--cached', '--others', '--exclude-standard'], {
    cwd: ROOT,
    encoding: 'utf8',
  });
  for (const file of listed.split('\n').filter((name) => name && existsSync(join(ROOT, name))))
    cpSync(join(ROOT, file), join(copy, file));
  mkdirSync(join(copy, 'node_modules'));
  for (const name of readdirSync(join(ROOT, 'node_modules')).filter((entry) => !entry.startsWith('.'))) {
    const [from, to] = [join(ROOT, 'node_modules', name), join(copy, 'node_modules', name)];
    if (name === '@field-service') cpSync(from, to, { recursive: true, verbatimSymlinks: true });
    else symlinkSync(from, to);
  }
}

/** The test files in which a test fails. One that cannot even be loaded has caught nothing. */
function findFailing(copy: string, tests: string[]): string[] {
  const report = join(copy, 'report.json');
  rmSync(report, { force: true });
  const vitest = join(ROOT, 'node_modules/vitest/vitest.mjs');
  spawnSync(
    process.execPath,
    [vitest, 'run', ...tests, '--maxWorkers=1', '--reporter=json', `--outputFile=${report}`],
    { cwd: copy },
  );
  const results: { name: string; assertionResults: { status: string }[] }[] = JSON.parse(
    readFileSync(report, 'utf8'),
  ).testResults;
  return results
    .filter(({ assertionResults }) => assertionResults.some(({ status }) => status === 'failed'))
    .map(({ name }) => relative(copy, name));
}

function tryBug(copy: string, { file, right, wrong }: PlantedBug, tests: string[]): string[] {
  const path = join(copy, file);
  const source = readFileSync(path, 'utf8');
  if (!source.includes(right)) throw new Error(`${file} no longer holds: ${right}`);
  writeFileSync(
    path,
    source.replace(right, () => wrong),
  );
  // A change that no longer compiles would fail tests for the wrong reason.
  execFileSync(join(ROOT, 'node_modules/.bin/tsc'), ['-p', copy], { stdio: 'inherit' });
  const failing = findFailing(copy, tests);
  writeFileSync(path, source);
  return failing;
}

const { values, positionals } = parseArgs({ options: { all: { type: 'boolean' } }, allowPositionals: true });
const copy = mkdtempSync(join(tmpdir(), 'planted-bugs-'));
try {
  copySource(copy);
  const chosen = [...PLANTED_BUGS.entries()].filter(
    ([index]) => positionals.length === 0 || positionals.includes(String(index + 1)),
  );
  const testsOf = (bug: PlantedBug): string[] => (values.all ? ALL_TESTS : bug.caughtBy);
  const broken = findFailing(copy, [...new Set(chosen.flatMap(([, bug]) => testsOf(bug)))]);
  if (broken.length > 0) throw new Error(`With no bug planted, these fail already: ${broken.join(', ')}`);
  for (const [index, bug] of chosen) {
    const failing = tryBug(copy, bug, testsOf(bug));
    console.log(`${index + 1}. ${bug.name}: ${failing.length > 0 ? `caught by ${failing.join(', ')}` : 'NOT CAUGHT'}`);
    if (failing.length === 0) process.exitCode = 1;
  }
} finally {
  rmSync(copy, { recursive: true });
}
