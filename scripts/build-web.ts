import { createHash } from 'node:crypto';
import { existsSync, globSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT, run } from './run.ts';

const MOBILE = join(ROOT, 'apps/mobile');
const DIST = join(MOBILE, 'dist');
const SOURCES = [
  'package-lock.json',
  'scripts/build-web.ts',
  'packages/*/src/**/*.*',
  'apps/{mobile,office}/*.*',
  'apps/{mobile,office}/{src,public}/**/*.*',
];

/** Builds the phone app for the web and the back office, unless nothing that goes into them has changed. */
export async function buildWeb(): Promise<void> {
  const hash = createHash('sha256');
  for (const path of globSync(SOURCES, { cwd: ROOT }).sort()) hash.update(path).update(readFileSync(join(ROOT, path)));
  const sources = hash.digest('hex');
  const stamp = join(DIST, '.sources');
  if (existsSync(stamp) && readFileSync(stamp, 'utf8') === sources) return;

  console.log('Building the app; the first time takes a minute or two…');
  run('expo', ['export', '--platform', 'web'], { cwd: MOBILE, env: { WEB_BASE_PATH: '/app' } });
  run('vite', ['build', '--logLevel', 'warn'], { cwd: join(ROOT, 'apps/office') });
  const { generateSW } = await import('workbox-build');
  await generateSW({
    globDirectory: DIST,
    globPatterns: ['**/*'],
    // The default leaves out `node_modules`, under which SQLite's WebAssembly is exported.
    globIgnores: [],
    // Kept under its own address, a script is compiled once, at install, instead of at each start.
    dontCacheBustURLsMatching: /[\da-f]{32}/,
    maximumFileSizeToCacheInBytes: 20_000_000,
    swDest: join(DIST, 'service-worker.js'),
    navigateFallback: '/app/index.html',
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
  });
  writeFileSync(stamp, sources);
}
