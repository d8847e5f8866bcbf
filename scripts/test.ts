import { join } from 'node:path';
import { ROOT, run } from './run.ts';

run('biome', ['check', '--error-on-warnings', '.']);
for (const project of ['.', 'apps/mobile', 'apps/office']) run('tsc', ['-p', project]);
run('depcruise', ['packages', 'apps']);
run('knip', []);
run('vitest', ['run']);
run('jest', [], { cwd: join(ROOT, 'apps/mobile') });
run(process.execPath, ['scripts/check-native.ts']);
run(process.execPath, ['scripts/test-browser.ts']);

run(process.execPath, ['scripts/test-package.ts']);
