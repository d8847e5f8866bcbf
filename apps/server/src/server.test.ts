import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { startServer } from './server.ts';
import { openServices } from './services.ts';
import { readSettings } from './settings.ts';

test('a port that is in use is named', async () => {
  const DATA_DIR = await mkdtemp(join(tmpdir(), 'field-service-'));
  onTestFinished(() => rm(DATA_DIR, { recursive: true }));
  const start = async (PORT: string) =>
    startServer(await openServices(readSettings({ PORT, DATA_DIR, DATABASE_URL: ':memory:', LOG_LEVEL: 'silent' })));
  const first = await start('0');
  onTestFinished(() => first.close());
  const { port } = new URL(first.url);

  await expect(start(port)).rejects.toThrow(`PORT: ${port} is already in use`);
});
