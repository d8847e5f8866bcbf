import {
  addCapture,
  fieldsWithLostFiles,
  getJobView,
  observeOutletMatches,
  openForm,
  openingPlace,
  submitJob,
} from '@field-service/client';
import { expect, onTestFinished, test, vi } from 'vitest';
import { current, usePhone, useServer } from '../support/phones.ts';

async function openedForm() {
  const server = await useServer();
  await server.publish('amc');
  const technician = await server.addUser('technician');
  const jobId = await server.addJob(technician, await server.addOutlet());
  const phone = await usePhone(server, technician);
  await phone.sync.run();
  const form = openForm(phone, jobId);
  const close = form.follow();
  onTestFinished(close);
  await expect.poll(() => form.get().view).toBeTruthy();
  const saved = async () => (await getJobView(phone, jobId)).answers;
  return { phone, jobId, form, close, saved };
}

test('fast typing shows at once, never steps back, and is saved in few writes', async () => {
  const { phone, form, saved } = await openedForm();
  const writes = vi.spyOn(phone.platform.sql, 'transaction');
  const shown = [];
  form.subscribe(() => shown.push(form.get().form.answers.volts));
  for (let volts = 1; volts <= 200; volts++) {
    form.change('volts', volts);
    expect(form.get().form.answers.volts).toBe(volts);
    if (volts % 50 === 0) await new Promise(setImmediate);
  }
  expect(await form.save()).toBe(true);
  expect(await saved()).toEqual({ volts: 200 });
  expect(shown).toEqual(shown.toSorted((a, b) => a - b));
  expect(writes.mock.calls.length).toBeLessThan(10);
});

test('an answer changed back while it is being saved ends as it was last typed', async () => {
  const { form, saved } = await openedForm();
  form.change('volts', 230);
  form.change('volts', null);
  await form.save();
  expect(await saved()).toEqual({ volts: null });
  expect(form.get().form.answers.volts).toBeNull();
});

test('on a full disk the answer stays on screen, and is saved on the way out once there is room', async () => {
  const { phone, form, close, saved } = await openedForm();
  const disk = vi.spyOn(phone.platform.sql, 'transaction').mockRejectedValue(new Error('database or disk is full'));
  form.change('volts', 230);
  expect(await form.save()).toBe(false);
  expect(form.get()).toMatchObject({
    form: { answers: { volts: 230 } },
    failure: { message: 'database or disk is full' },
  });
  disk.mockRestore();
  close();
  await expect.poll(saved).toEqual({ volts: 230 });
  await expect.poll(() => form.get().failure).toBeNull();
});

test('a job whose photo is gone opens at that photo', async () => {
  const { phone, jobId, form } = await openedForm();
  await addCapture(phone, jobId, 'photo', { kind: 'photo', mime: 'image/jpeg', bytes: new Uint8Array(9), place: null });
  form.change('volts', 230);
  await form.save();
  for (const name of await phone.platform.files.list()) await phone.platform.files.remove(name);
  await submitJob(phone, jobId);
  await phone.sync.run();
  const view = await getJobView(phone, jobId);
  expect(fieldsWithLostFiles(view)).toHaveLength(1);
  expect(openingPlace(view).fieldKey).toBe('photo');
});

test('outlets are found by any part of their name, and a wildcard is only text', async () => {
  const { phone, form } = await openedForm();
  const { outlet } = form.get().view;
  const found = (search, exceptId = '') => current(observeOutletMatches(phone, search, exceptId));
  expect(await found(` ${outlet.name.slice(1).toUpperCase()} `)).toMatchObject([{ id: outlet.id }]);
  expect(await found('%')).toEqual([]);
  expect(await found('', outlet.id)).toEqual([]);
});
