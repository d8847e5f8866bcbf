import { type ChildProcess, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { dirname } from 'node:path';

export const ROOT = dirname(import.meta.dirname);

/** Runs a program, and ends this script if it fails. */
export function run(command: string, args: string[], { cwd = ROOT, env = {} } = {}): void {
  const { status, error } = spawnSync(command, args, {
    cwd,
    stdio: 'inherit',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
  });
  if (error) console.error(error.message);
  if (status !== 0) process.exit(status ?? 1);
}

/** Resolves when a child has exited, and sees to it that it does not outlive this process. */
export function endWithUs(
  child: ChildProcess,
  signal: NodeJS.Signals | number = 'SIGKILL',
): Promise<[code: number | null]> {
  const end = (): boolean => child.kill(signal);
  process.on('exit', end);
  return once(child, 'exit').finally(() => process.off('exit', end)) as Promise<[number | null]>;
}
