import { buildWeb } from './build-web.ts';
import { run } from './run.ts';

run('biome', ['check', '--error-on-warnings', '.']);
run('tsc', ['-p', '.']);
run('tsc', ['-p', 'apps/mobile']);
run('depcruise', ['packages', 'apps']);
run('vitest', ['run']);
await buildWeb();
