import { execFile, spawn } from 'node:child_process';
import { globSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { endWithUs } from '../../scripts/run.ts';

export type ServerProcess = Awaited<ReturnType<typeof spawnServer>>;

export const CLI = join(import.meta.dirname, '../../apps/server/src/cli.ts');

/** Halves the start of each process after the first. */
const NODE_COMPILE_CACHE = join(import.meta.dirname, '../../node_modules/.cache/node');

/** Runs a command to its end. `code` is its exit code, or the signal that ended it. */
export function runCli(
  environment: Record<string, string>,
  ...args: string[]
): Promise<{ code: unknown; output: string }> {
  return new Promise((resolve) =>
    execFile(
      process.execPath,
      [CLI, ...args],
      { env: { NODE_COMPILE_CACHE, ...environment } },
      (error, stdout, stderr) => resolve({ code: error?.signal ?? error?.code ?? 0, output: stdout + stderr }),
    ),
  );
}

/** The code in the last mail to an address, in a server's outbox. */
function lastCodeIn(dataDir: string, email: string): string {
  const mails = globSync('outbox/*.eml', { cwd: dataDir })
    .sort()
    .map((name) => readFileSync(join(dataDir, name), 'utf8'));
  return mails.findLast((mail) => mail.includes(`To: ${email}\r`))?.match(/^Subject: (\d{6})/m)?.[1] as string;
}

/** The server as a process of its own. */
export async function spawnServer(
  environment: Record<string, string>,
  [program, ...args] = [process.execPath, CLI, 'serve'],
) {
  const child = spawn(program as string, args, {
    env: {
      PATH: process.env.PATH,
      NODE_COMPILE_CACHE,
      NODE_OPTIONS: process.env.SERVER_NODE_OPTIONS,
      PORT: '0',
      ...environment,
    },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = endWithUs(child);
  const lines: string[] = [];
  const url = await new Promise<string>((resolve, reject) => {
    createInterface({ input: child.stdout }).on('line', (line) => {
      lines.push(line);
      const [, address] = line.match(/(http:\/\/127[\d.:]+)/) ?? [];
      if (address) resolve(address);
    });
    void exited.then(() => reject(new Error(`The server did not start:\n${lines.join('\n')}`)));
  });
  /** Resolves with the exit code. */
  async function stop(signal: NodeJS.Signals = 'SIGKILL'): Promise<number | null> {
    child.kill(signal);
    return (await exited)[0];
  }
  return {
    url,
    lines,
    stop,
    lastCode: (email: string) => lastCodeIn(environment.DATA_DIR as string, email),
    pid: child.pid as number,
    [Symbol.asyncDispose]: async () => void (await stop()),
  };
}
