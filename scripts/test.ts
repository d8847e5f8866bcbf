import { join } from 'node:path';
import { ROOT, run } from './run.ts';

run('biome', ['check', '--error-on-warnings', '.']);
for (const project of ['.', 'apps/mobile', 'apps/office']) run('tsc', ['-p', project]);
run('depcruise', ['packages', 'apps']);
run('vitest', ['run']);
// Hermes's compiler has no build for Arm.
const bytecode = process.arch === 'x64' ? [] : ['--no-bytecode'];
run(
  'expo',
  ['export', '--platform', 'android', '--platform', 'ios', '--output-dir', '.expo/native-export', ...bytecode],
  { cwd: join(ROOT, 'apps/mobile') },
);
run(process.execPath, ['scripts/test-browser.ts']);
