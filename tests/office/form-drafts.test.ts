import { join } from 'node:path';
import { restoreInto, SHORT_FORM, takeBackup } from '@field-service/server/testing';
import { expect, test } from 'vitest';
import { useServer, useStorage } from '../support/phones.ts';
import { useOffice } from './office.ts';

const titled = (en: string) => [{ ...SHORT_FORM[0], title: { en } }];
const editOf = (editId: string, seenRev: number, rev: number, steps: unknown = titled(`${editId} ${rev}`)) => ({
  jobType: 'amc',
  basedOn: 1,
  editId,
  seenRev,
  rev,
  steps,
});

async function useDrafts() {
  const office = await useOffice();
  return {
    ...office,
    save: async (id, ...edit: Parameters<typeof editOf>) =>
      (await office.call(`/form-drafts/${id}`, editOf(...edit), 'PUT')).body,
    titles: async () => (await office.call('/form-drafts')).body.map(({ steps }) => steps[0].title.en).sort(),
  };
}

test('a save that has not seen the last change is kept beside it, once', async () => {
  const { save, titles } = await useDrafts();
  await save('draft', 'begun', 0, 1);
  expect(await save('draft', 'left', 1, 2)).toMatchObject({ id: 'draft', rev: 2, editorName: 'ops' });
  const apart = await save('draft', 'right', 1, 2);
  expect(apart.id).not.toBe('draft');
  expect(await save('draft', 'right', 1, 2)).toEqual(apart);
  expect((await save('draft', 'right', 1, 3)).id).toBe(apart.id);
  expect(await titles()).toEqual(['left 2', 'right 3']);

  await save(apart.id, 'third', 3, 4);
  await save('draft', 'right', 1, 4);
  expect(await titles()).toEqual(['left 2', 'right 4', 'third 4']);
});

test("a lost reply or a late request of the tab's own makes no second draft, and undoes nothing", async () => {
  const { save, titles } = await useDrafts();
  for (const rev of [1, 3, 2, 3]) expect((await save('draft', 'tab', 0, rev)).id).toBe('draft');
  expect(await titles()).toEqual(['tab 3']);
});

test('publishing and discarding take only what their sender has seen', async () => {
  const { call, save, titles } = await useDrafts();
  const [step] = titled('Mine');
  await save('mine', 'one', 0, 1, [
    { ...step, fields: step.fields.map((field) => ({ ...field, hint: { en: '', hi: 'संकेत' } })) },
  ]);
  await save('theirs', 'other', 0, 2);
  expect((await call('/templates', { jobType: 'amc', basedOn: 0, steps: [step] })).status).toBe(409);
  expect(await titles()).toEqual(['Mine', 'other 2']);
  expect((await call('/templates', { jobType: 'amc', basedOn: 1, steps: [step] })).status).toBe(200);
  const discard = async (rev) => (await call(`/form-drafts/theirs?rev=${rev}`, undefined, 'DELETE')).body;
  expect((await discard(1)).error).toBe('draft_changed');
  expect(await titles()).toEqual(['other 2']);
  expect([await discard(2), await discard(2)]).toEqual([{ ok: true }, { ok: true }]);
  expect(await titles()).toEqual([]);
});

test("a draft may be unfinished, but not of a shape that would break a colleague's editor", async () => {
  const { server, ops, save } = await useDrafts();
  const unfinished = [{ id: 'new', title: { en: '' }, fields: [] }];
  expect((await save('draft', 'tab', 0, 1, unfinished)).steps).toEqual(unfinished);
  expect(await save('draft', 'tab', 0, 2, [{ id: 'new' }])).toMatchObject({ error: 'invalid' });

  const rule = `${'{"all":['.repeat(9000)}${']}'.repeat(9000)}`;
  const body = JSON.stringify(editOf('tab', 0, 2, [{ ...SHORT_FORM[0], showIf: 'RULE' }])).replace('"RULE"', rule);
  const headers = { authorization: `Bearer ${ops.token}`, 'content-type': 'application/json' };
  for (const [method, path] of [
    ['PUT', 'form-drafts/draft'],
    ['POST', 'templates'],
  ]) {
    const response = await fetch(`${server.url}/api/${path}`, { method, headers, body });
    expect(await response.json()).toEqual({ error: 'invalid', message: expect.stringContaining('nested too deeply') });
  }
});

test('a draft comes back with a backup', async () => {
  const { server, ops, call, save } = await useDrafts();
  await save('draft', 'tab', 0, 1);
  const folder = join(server.dataDir, 'backup');
  await takeBackup(server.services, folder);
  const environment = await useStorage();
  await restoreInto(environment, folder);
  const restored = await useServer(environment);
  expect((await restored.call(await restored.signIn(ops.user), '/api/form-drafts')).body).toEqual([
    (await call('/form-drafts')).body[0],
  ]);
});
