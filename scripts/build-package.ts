// Node runs no TypeScript under node_modules, so the package holds the server compiled, with the domain in it.

import { rmSync } from 'node:fs';
import { join } from 'node:path';
import { build } from 'esbuild';
import manifest from '../package.json' with { type: 'json' };
import { buildWeb } from './build-web.ts';
import { ROOT } from './run.ts';

await buildWeb();
rmSync(join(ROOT, 'apps/server/dist'), { recursive: true, force: true });
await build({
  absWorkingDir: join(ROOT, 'apps/server'),
  // The workbook reader starts itself as a thread, so it must not share a file with the command line.
  entryPoints: { cli: 'src/cli.ts', workbooks: 'src/imports/workbooks.ts' },
  // As deep as the source file that finds the pages by a relative path.
  outdir: 'dist/bundle',
  bundle: true,
  splitting: true,
  format: 'esm',
  platform: 'node',
  target: 'node24',
  external: Object.keys(manifest.dependencies),
});
