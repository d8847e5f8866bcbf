import { buildWeb } from './build-web.ts';
import { run } from './run.ts';

await buildWeb();
run(process.execPath, ['apps/server/src/cli.ts', 'demo']);
