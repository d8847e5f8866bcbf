// Each folder here holds a released version's server, backup and phone, with work that the phone has not yet sent.

import { globSync } from 'node:fs';
import { cp, readFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { getJobView, getThread, getUnsentCount, observeMaterialsList, openPhone } from '@field-service/client';
import { nodePlatform } from '@field-service/client/node';
import { restoreInto, startTestServer } from '@field-service/server/testing';
import { expect, onTestFinished, test } from 'vitest';
import { verifyRecords } from '../../apps/server/src/audit/verify.ts';
import { current, usePhone, useStorage } from '../support/phones.ts';

const VERSIONS = globSync('*/facts.json', { cwd: import.meta.dirname }).map(dirname);

test.each(
  VERSIONS.flatMap((version) => [
    [version, 'server'],
    [version, 'backup'],
  ]),
)('the phone of %s opens whole, and sends its work to its %s', async (version, source) => {
  const storage = await useStorage({ local: source === 'server' });
  const copy = join(storage.DATA_DIR, 'copy');
  await cp(join(import.meta.dirname, version), copy, { recursive: true });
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
