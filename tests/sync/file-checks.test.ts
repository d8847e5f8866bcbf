// What the server refuses to store, and what the phone then asks of its user.
import { hash, randomBytes, randomUUID } from 'node:crypto';
import { join } from 'node:path';
import { getJobView, hasLostFiles, reopenJob, setAnswer } from '@field-service/client';
import { DAY } from '@field-service/domain';
import { restoreInto } from '@field-service/server/testing';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { photo, useField } from '../support/field.ts';
import { useStorage } from '../support/phones.ts';
import { blackPng, greyJpeg, sampleFile } from '../support/sample-files.ts';

const fileRow = (home: object, bytes: Uint8Array, mime = 'image/jpeg') => ({
  id: randomUUID(),
  fieldKey: 'photo',
  kind: mime.startsWith('audio') ? 'voice' : 'photo',
  mime,
  sizeBytes: bytes.length,
  sha256: hash('sha256', bytes),
  capturedAt: 1,
  ...home,
});

async function useApi(environment = {}) {
  const field = await useField({ environment });
  const { server, technician } = field;
  const push = async (changes: Record<string, object[]>) =>
    (
      await server.call(technician, '/sync/push', {
        changes: Object.fromEntries(Object.entries(changes).map(([table, updated]) => [table, { updated }])),
      })
    ).body.rejected;
  async function upload(bytes: Uint8Array, mime: string, capturedAt = 1) {
    const home = mime.startsWith('audio')
      ? { conversationId: `general.${technician.user.id}` }
      : { jobId: field.jobId };
    const row = { ...fileRow(home, bytes, mime), capturedAt };
    expect(await push({ media_items: [row] })).toEqual([]);
    const { uploads } = (await server.call(technician, '/media/upload-urls', { ids: [row.id] })).body;
    const put = (offset: number, body: Uint8Array) =>
      fetch(`${server.url}${uploads[0].url}&offset=${offset}`, { method: 'PUT', body: new Uint8Array(body) });
    await put(0, bytes.subarray(0, 5));
    return (await put(5, bytes.subarray(5))).json();
  }
  return { ...field, push, upload };
}

test('a file is stored only if it is of its declared kind, and a picture only up to 25 megapixels', async () => {
  const { server, upload } = await useApi();
  const kinds = ['image/jpeg', 'image/png', 'audio/mpeg', 'audio/mp4'] as const;
  for (const declared of kinds) {
    for (const real of kinds) {
      const expected = real === declared ? { stored: true } : { error: 'wrong_content' };
      expect(await upload(sampleFile(real, 500), declared), `${real} as ${declared}`).toMatchObject(expected);
    }
    expect(await upload(Buffer.alloc(500), declared)).toMatchObject({ error: 'wrong_content' });
  }
  const onlyBeginsWell = Buffer.concat([greyJpeg(8, 8).subarray(0, 4), Buffer.alloc(500)]);
  expect(await upload(onlyBeginsWell, 'image/jpeg')).toMatchObject({ error: 'wrong_content' });
  const tagged = Buffer.concat([Buffer.from('ID3\x04\0\0\0\0\0\0'), sampleFile('audio/mpeg', 500)]);
  expect(await upload(tagged, 'audio/mpeg')).toMatchObject({ stored: true });

  expect(await upload(greyJpeg(5000, 5000), 'image/jpeg')).toMatchObject({ stored: true });
  expect(await upload(greyJpeg(16_000, 16_000), 'image/jpeg')).toEqual({
    error: 'too_many_pixels',
    message: 'This picture is 16,000 × 16,000 pixels. The limit is 25 megapixels, and 16,384 pixels a side.',
  });
  for (const png of [blackPng(5001, 5000), blackPng(1_000_000, 1)])
    expect(await upload(png, 'image/png')).toMatchObject({ error: 'too_many_pixels' });
  expect(await server.services.db.selectFrom('upload_parts').select('mediaId').execute()).toEqual([]);
});

test('for 90 days after an upgrade, what was captured before it is not refused for its kind', async () => {
  const storage = await useStorage();
  await restoreInto(storage, join(import.meta.dirname, '../stored-data/0.1.0/backup'));
  const { server, technician, upload } = await useApi(storage);
  const [noise, yesterday] = [Buffer.alloc(500), Date.now() - DAY];
  expect(await upload(noise, 'image/jpeg', yesterday)).toMatchObject({ stored: true });
  expect(await upload(noise, 'image/jpeg', Date.now() + DAY)).toMatchObject({ error: 'wrong_content' });
  expect(await upload(blackPng(6000, 6000), 'image/jpeg', yesterday)).toMatchObject({ error: 'too_many_pixels' });
  server.clock.aheadMs = 91 * DAY;
  Object.assign(technician, await server.signIn(technician.user));
  expect(await upload(noise, 'image/jpeg', yesterday)).toMatchObject({ error: 'wrong_content' });
});

test('a document that is a picture is held to the same limit', async () => {
  const { server } = await useField();
  const { token } = await server.addUser('ops');
  const add = async (body: Uint8Array) =>
    (
      await fetch(`${server.url}/api/documents?title=Wiring`, {
        method: 'POST',
        headers: { authorization: `Bearer ${token}` },
        body: new Uint8Array(body),
      })
    ).json();
  expect(await add(greyJpeg(16_000, 16_000))).toMatchObject({ error: 'too_many_pixels' });
  expect(await add(blackPng(9, 9).subarray(0, 12))).toMatchObject({ error: 'wrong_content' });
  const create = { width: 40, height: 30, channels: 3, background: 'red' } as const;
  expect(await add(await sharp({ create }).jpeg({ progressive: true }).toBuffer())).toHaveProperty('id');
});

test.each([
  ['is no picture', randomBytes(500).fill(0, 0, 1)],
  ['has too many pixels', greyJpeg(6000, 6000)],
])('when a photo %s, the phone asks at once for another, and holds no other job back', async (_, bytes) => {
  const { phone, submit, isInQc, jobIds } = await useField({ jobs: 2 });
  await submit(jobIds[0], [{ ...photo(), bytes: new Uint8Array(bytes) }]);
  await submit(jobIds[1], [photo(500)]);
  await phone.sync.run();
  expect(await Promise.all(jobIds.map(isInQc))).toEqual([false, true]);
  const view = await getJobView(phone, jobIds[0]);
  expect([view.syncState, hasLostFiles(view)]).toEqual(['failed', true]);

  await reopenJob(phone, jobIds[0]);
  await setAnswer(phone, jobIds[0], 'photo', []);
  await submit(jobIds[0], [photo(500)]);
  await phone.sync.run();
  expect([await isInQc(jobIds[0]), (await getJobView(phone, jobIds[0])).syncState]).toEqual([true, 'synced']);
});

test('a job, a material submission and a conversation each take only so many files, far more than a form holds', async () => {
  const { server, technician, outlet, jobId, push } = await useApi();
  const rows = (count: number, home: object, sizeBytes: number, mime = 'image/jpeg') =>
    Array.from({ length: count }, () => ({ ...fileRow(home, Buffer.from('x'), mime), sizeBytes }));
  const errorsOf = async (changes: Record<string, object[]>) => [
    ...new Set((await push(changes)).map(({ error }) => error)),
  ];
  const MB = 2 ** 20;

  // The form holds 20 photos.
  expect((await push({ media_items: rows(10_000, { jobId }, 1) }))[0]).toMatchObject({
    error: 'too_many_files',
    message: 'This job takes at most 300 files and 400 MB from one person, retakes included.',
  });
  expect(await errorsOf({ media_items: rows(41, { jobId }, 10 * MB) })).toEqual(['too_many_files']);
  const full = [...rows(20, { jobId }, 10 * MB), ...rows(280, { jobId }, MB / 2)];
  expect(await errorsOf({ media_items: full })).toEqual([]);
  expect(await errorsOf({ media_items: rows(1, { jobId }, 1) })).toEqual(['too_many_files']);
  expect(await errorsOf({ media_items: full }), 'a repeat').toEqual([]);

  const sheet = { id: 'tubes', outletId: outlet.id, status: 'draft', lines: '[]', deviceId: 'a', rev: 1, updatedAt: 1 };
  const home = { submissionId: sheet.id };
  expect(await errorsOf({ material_submissions: [sheet], media_items: rows(110, home, 1) })).toEqual([]);
  expect(await errorsOf({ media_items: rows(1, home, 1) })).toEqual(['too_many_files']);

  const clips = (count: number) =>
    rows(count, { conversationId: `general.${technician.user.id}` }, 10 * MB, 'audio/mp4');
  expect(await errorsOf({ media_items: clips(120) })).toEqual([]);
  expect(await errorsOf({ media_items: clips(1) })).toEqual(['too_many_files']);
  server.clock.aheadMs = DAY + 1;
  expect(await errorsOf({ media_items: clips(1) })).toEqual([]);
});
