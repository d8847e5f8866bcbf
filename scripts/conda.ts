import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT } from './run.ts';

const TOOLS = join(ROOT, '.tools');

/** Installs a program from conda-forge, once, and returns the folder that it lies in. */
export function ensureTool(name: string): string {
  const prefix = join(TOOLS, name);
  if (!existsSync(join(prefix, 'conda-meta/history'))) {
    console.error(`Installing ${name} with micromamba…`);
    execFileSync('micromamba', ['create', '-y', '-q', '-p', prefix, '-c', 'conda-forge', name], {
      stdio: ['ignore', 2, 2],
    });
  }
  return prefix;
}
