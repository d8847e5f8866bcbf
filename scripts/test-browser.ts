import { buildWeb } from './build-web.ts';
import { ensureChromium } from './chromium.ts';
import { run } from './run.ts';

ensureChromium();
await buildWeb();
run('playwright', ['test', ...process.argv.slice(2)]);
