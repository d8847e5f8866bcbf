// Real servers on loopback, each in a folder of its own, for tests and benchmarks.

import { execFileSync, type SpawnOptions, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { globSync } from 'node:fs';
import { chown, mkdtemp, rm } from 'node:fs/promises';
import { type AddressInfo, createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { CreateBucketCommand, PutObjectCommand, S3Client } from '@aws-sdk/client-s3';
import { ensureTool } from './conda.ts';
import { endWithUs } from './run.ts';

/** `environment` holds the server's settings for reaching it. */
export type Daemon = AsyncDisposable & { environment: Record<string, string> };

export async function freePorts(count: number): Promise<number[]> {
  const servers = Array.from({ length: count }, () => createServer().listen(0, '127.0.0.1'));
  await Promise.all(servers.map((server) => once(server, 'listening')));
  const ports = servers.map((server) => (server.address() as AddressInfo).port);
  await Promise.all(servers.map((server) => once(server.close(), 'close')));
  return ports;
}

/** Starts a program and waits until `isReady` stops failing. Disposing ends it and removes `cwd`. */
export async function startDaemon(
  command: string,
  args: string[],
  options: SpawnOptions & { cwd: string },
  isReady: () => Promise<unknown>,
): Promise<AsyncDisposable> {
  const child = spawn(command, args, { ...options, stdio: ['ignore', 'ignore', 'pipe'] });
  const exited = endWithUs(child, options.killSignal);
  let log = '';
  child.stderr?.on('data', (text) => {
    log = (log + text).slice(-4000);
  });
  async function stop(): Promise<void> {
    child.kill(options.killSignal ?? 'SIGKILL');
    await exited;
    await rm(options.cwd, { recursive: true, force: true });
  }
  for (const deadline = Date.now() + 90_000; ; await sleep(200)) {
    try {
      await isReady();
      return { [Symbol.asyncDispose]: stop };
    } catch (cause) {
      if (child.exitCode === null && Date.now() < deadline) continue;
      await stop();
      throw new Error(`${command} did not start:\n${log}`, { cause });
    }
  }
}

export async function startPostgres(...settings: string[]): Promise<Daemon> {
  const bin = globSync('/usr/lib/postgresql/*/bin/initdb').map(dirname).at(-1) ?? join(ensureTool('postgresql'), 'bin');
  const cwd = await mkdtemp(join(tmpdir(), 'field-postgres-'));
  const [port] = await freePorts(1);
  // PostgreSQL refuses to run as root.
  const nobody = process.getuid?.() === 0 ? { uid: 65534, gid: 65534 } : undefined;
  if (nobody) await chown(cwd, nobody.uid, nobody.gid);
  execFileSync(
    join(bin, 'initdb'),
    ['-D', 'data', '-U', 'test', '-A', 'trust', '-E', 'UTF8', '--locale=C.UTF-8', '--no-sync'],
    { cwd, ...nobody },
  );
  const daemon = await startDaemon(
    join(bin, 'postgres'),
    ['-D', 'data', '-h', '127.0.0.1', '-p', `${port}`, '-k', '', '-N', '300', ...settings],
    { cwd, killSignal: 'SIGQUIT', ...nobody },
    async () => execFileSync(join(bin, 'pg_isready'), ['-h', '127.0.0.1', '-p', `${port}`]),
  );
  return { ...daemon, environment: { DATABASE_URL: `postgres://test@127.0.0.1:${port}/postgres` } };
}

export async function startS3(): Promise<Daemon> {
  const cwd = await mkdtemp(join(tmpdir(), 'field-s3-'));
  const flags = ['s3', 'master', 'volume', 'filer'].flatMap((part) => [`${part}.port`, `${part}.port.grpc`]);
  const ports = await freePorts(flags.length);
  const environment = {
    S3_ENDPOINT: `http://127.0.0.1:${ports[0]}`,
    S3_BUCKET: 'field-service',
    S3_ACCESS_KEY_ID: 'test',
    S3_SECRET_ACCESS_KEY: randomUUID(),
  };
  const {
    S3_ENDPOINT: endpoint,
    S3_BUCKET: Bucket,
    S3_ACCESS_KEY_ID: accessKeyId,
    S3_SECRET_ACCESS_KEY: secretAccessKey,
  } = environment;
  const client = new S3Client({
    endpoint,
    region: 'us-east-1',
    forcePathStyle: true,
    credentials: { accessKeyId, secretAccessKey },
  });
  let hasBucket = false;
  const daemon = await startDaemon(
    join(ensureTool('seaweedfs'), 'bin/weed'),
    [
      'server',
      '-s3',
      `-dir=${cwd}`,
      '-ip=127.0.0.1',
      '-ip.bind=127.0.0.1',
      '-volume.max=100',
      '-master.volumeSizeLimitMB=256',
      '-master.telemetry=false',
      '-s3.port.iceberg=0',
      `-filer.localSocket=${cwd}/filer.sock`,
      `-s3.localSocket=${cwd}/s3.sock`,
      ...flags.map((flag, index) => `-${flag}=${ports[index]}`),
    ],
    { cwd, env: { ...process.env, AWS_ACCESS_KEY_ID: accessKeyId, AWS_SECRET_ACCESS_KEY: secretAccessKey } },
    async () => {
      if (!hasBucket) await client.send(new CreateBucketCommand({ Bucket }));
      hasBucket = true;
      await client.send(new PutObjectCommand({ Bucket, Key: 'ready', Body: new Uint8Array(10_000) }));
    },
  );
  client.destroy();
  return { ...daemon, environment };
}
