// Each folder here holds a released version's server, backup and phone, with work that the phone has not yet sent.

import { hash } from 'node:crypto';
import { globSync } from 'node:fs';
import { cp, readFile, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { DatabaseSync } from 'node:sqlite';
import { getJobView, getThread, getUnsentCount, observeMaterialsList, openPhone } from '@field-service/client';
import { nodePlatform } from '@field-service/client/node';
import { restoreInto, startTestServer } from '@field-service/server/testing';
import { expect, onTestFinished, test } from 'vitest';
import { verifyRecords } from '../../apps/server/src/audit/verify.ts';
import { current, usePhone, useStorage } from '../support/phones.ts';
import { sampleFile } from '../support/sample-files.ts';

const VERSIONS = globSync('*/facts.json', { cwd: import.meta.dirname }).map(dirname);

/** 0.1.0 was recorded with random bytes for its photo, which no camera gives and the server now refuses. */
async function putPictureInPlaceOfNoise(phoneFolder: string): Promise<void> {
  using database = new DatabaseSync(join(phoneFolder, 'phone.sqlite'));
  const { id, name, sizeBytes } = database.prepare('select * from files').get();
  const bytes = sampleFile('image/jpeg', sizeBytes);
  await writeFile(join(phoneFolder, 'files', name), bytes);
  database.prepare('update media_items set sha256 = ? where id = ?').run(hash('sha256', bytes), id);
}

test.each(
  VERSIONS.flatMap((version) => [
    [version, 'server'],
    [version, 'backup'],
  ]),
)('the phone of %s opens whole, and sends its work to its %s', async (version, source) => {
  const storage = await useStorage({ local: source === 'server' });
  const copy = join(storage.DATA_DIR, 'copy');
  await cp(join(import.meta.dirname, version), copy, { recursive: true });
  if (version === '0.1.0') await putPictureInPlaceOfNoise(join(copy, 'phone'));
  const { recordedAt, session, submittedId, draftId, entries, files } = JSON.parse(
    await readFile(join(copy, 'facts.json'), 'utf8'),
  );
  if (source === 'backup') await restoreInto(storage, join(copy, 'backup'));
  const age = Date.now() - recordedAt;
  const server = await startTestServer(
    source === 'backup' ? storage : { DATA_DIR: join(copy, 'server') },
    () => Date.now() - age,
  );
  onTestFinished(server.close);
  expect(await verifyRecords(server.services)).toEqual({ entries, files, faults: [] });

  const phone = await openPhone(
    nodePlatform(join(copy, 'phone')),
    server.url,
    source === 'backup' ? await server.signIn(session.user) : session,
  );
  onTestFinished(phone.close);
  expect(await getUnsentCount(phone)).toBe(4);
  await phone.sync.run();
  expect(await getUnsentCount(phone)).toBe(0);

  const fresh = await usePhone(server, await server.signIn(session.user));
  await fresh.sync.run();
  expect(await getJobView(fresh, submittedId)).toMatchObject({
    job: { status: 'submitted', frozenRound: 1 },
    answers: { volts: 230, photo: [expect.any(String)] },
  });
  expect((await getJobView(fresh, draftId)).answers).toEqual({ note: 'आधा काम' });
  expect((await getThread(fresh, `job.${draftId}`)).messages).toMatchObject([{ text: 'Back tomorrow' }]);
  expect(await current(observeMaterialsList(fresh))).toMatchObject([{ note: 'Unsent', lines: [{ qty: 1.5 }] }]);
});
