// Photos that are damaged, out of reach, or larger than the server would now take.
import { setAnswer } from '@field-service/client';
import { HOUR } from '@field-service/domain';
import { getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs';
import sharp from 'sharp';
import { expect, test, vi } from 'vitest';
import { photo, useField } from '../support/field.ts';
import { greyJpeg } from '../support/sample-files.ts';
import { scene } from '../support/scenes.ts';

const shot = async (seed: number, width = 640) => ({ ...photo(), bytes: new Uint8Array(await scene(seed, { width })) });

async function useVisits() {
  const field = await useField({ jobs: 4, environment: { LOG_LEVEL: 'silent' } });
  const { server, phone, submit } = field;
  const ops = await server.addUser('ops');
  const recordOf = async (jobId: string) => (await server.call(ops, `/api/jobs/${jobId}`)).body;
  return {
    ...field,
    async send(jobId: string, photos: object[]) {
      const items = await submit(jobId, photos);
      await phone.sync.run();
      await server.background.run();
      return items;
    },
    reusedIn: async (jobId: string) =>
      JSON.parse((await server.getJob(jobId)).flags)
        .filter(({ code }) => code === 'reused_photo')
        .map(({ mediaId }) => mediaId),
    entriesOf: async (jobId: string, wanted: string) =>
      (await recordOf(jobId)).trail.filter(({ action }) => action === wanted).map(({ detail }) => JSON.parse(detail)),
    async reportOf(jobId: string) {
      const decision = { id: jobId, targetType: 'job', targetId: jobId, round: 1, decision: 'approved', decidedAt: 1 };
      await server.call(await server.addUser('supervisor'), '/sync/push', {
        changes: { qc_decisions: { updated: [decision] } },
      });
      const response = await fetch(`${server.url}/reports/${jobId}`, {
        headers: { authorization: `Bearer ${ops.token}` },
      });
      expect(response.status).toBe(200);
      const pdf = await getDocument({ data: new Uint8Array(await response.arrayBuffer()) }).promise;
      const { items } = await (await pdf.getPage(1)).getTextContent();
      return items.map(({ str }) => str).join('');
    },
  };
}

test('a damaged earlier photo is skipped and named, and every other photo is still checked', async () => {
  const { server, jobIds, send, reusedIn, entriesOf } = await useVisits();
  const [damaged] = await send(jobIds[0], [await shot(1), await shot(2), await shot(3)]);
  await server.services.files.put(damaged.remoteKey, (await scene(1)).subarray(0, 3000));

  const [, copy] = await send(jobIds[1], [await shot(1, 800), await shot(2, 800)]);
  const [later] = await send(jobIds[2], [await shot(3)]);
  expect([await reusedIn(jobIds[1]), await reusedIn(jobIds[2])]).toEqual([[copy.id], [later.id]]);
  expect(await entriesOf(jobIds[1], 'job.photos_not_compared')).toEqual([{ unreadable: [damaged.remoteKey] }]);
  expect(await entriesOf(jobIds[2], 'job.photos_not_compared')).toEqual([]);
});

test('a photo that the store cannot give holds no other back, and is checked once it can', async () => {
  const { server, jobIds, send, reusedIn, entriesOf } = await useVisits();
  await send(jobIds[0], [await shot(1), await shot(2), await shot(3)]);
  const { files } = server.services;
  const read = files.read;
  let failing: string | undefined;
  const outage = vi.spyOn(files, 'read').mockImplementation((key, range) => {
    failing ??= key;
    return key === failing ? Promise.reject(new Error('EIO')) : read(key, range);
  });
  const copies = await send(jobIds[1], [await shot(1), await shot(2)]);
  const [later] = await send(jobIds[2], [await shot(3)]);
  expect(await reusedIn(jobIds[1])).toEqual(copies.filter((item) => item.remoteKey !== failing).map(({ id }) => id));
  expect(await reusedIn(jobIds[2])).toEqual([later.id]);

  server.clock.aheadMs += HOUR;
  await server.background.run();
  expect(await entriesOf(jobIds[1], 'job.photos_reused'), 'the same finding is recorded once').toHaveLength(1);
  outage.mockRestore();
  server.clock.aheadMs += HOUR;
  await server.background.run();
  expect((await reusedIn(jobIds[1])).toSorted()).toEqual(copies.map(({ id }) => id).toSorted());
  expect(await entriesOf(jobIds[1], 'job.photos_not_compared')).toEqual([]);
});

test('a very large picture from before the limit is shown only if it can be read a few lines at a time', async () => {
  const { server, technician, jobIds, send, reportOf } = await useVisits();
  const large = greyJpeg(6000, 4500);
  const [[plain], [progressive]] = [await send(jobIds[0], [photo(500)]), await send(jobIds[1], [photo(500)])];
  await server.services.files.put(plain.remoteKey, large);
  await server.services.files.put(
    progressive.remoteKey,
    await sharp(large).toColourspace('b-w').jpeg({ progressive: true }).toBuffer(),
  );
  const keys = [plain.remoteKey, progressive.remoteKey];
  const { downloads } = (await server.call(technician, '/media/download-urls', { keys })).body;
  const statuses = (suffix: string) =>
    Promise.all(downloads.map(async ({ url }) => (await fetch(server.url + url + suffix)).status));
  expect(await statuses('&thumbnail')).toEqual([200, 422]);
  expect(await statuses('')).toEqual([200, 200]);
  expect(await reportOf(jobIds[0])).not.toContain('This picture cannot be shown');
  expect(await reportOf(jobIds[1])).toContain('This picture cannot be shown');
});

test('half of a character in an answer does not break its report', async () => {
  const { phone, jobId, send, reportOf } = await useVisits();
  await setAnswer(phone, jobId, 'note', 'Door \ud83d shuts \ude00 well');
  await send(jobId, []);
  expect(await reportOf(jobId)).toMatch(/Door.*shuts.*well/);
});
