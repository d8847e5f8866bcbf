import { keepReviewDraft, keepUnsentText, readReviewDraft, readUnsentText } from '@field-service/client';
import { expect, test } from 'vitest';
import { useField } from '../support/field.ts';

const DRAFT = { fieldNotes: { volts: 'Too low' }, remark: null, movePin: false };

test('a screen that is opened again gets what was typed, though that still waits its turn to be saved', async () => {
  const { phone, jobId } = await useField();
  const sync = Promise.withResolvers<void>();
  const writes = [
    phone.store.write(() => sync.promise),
    keepReviewDraft(phone, jobId, 1, DRAFT),
    keepUnsentText(phone, `job.${jobId}`, 'Call m'),
  ];
  const read = Promise.all([readReviewDraft(phone, jobId, 1), readUnsentText(phone, `job.${jobId}`)]);
  sync.resolve();
  expect(await read).toEqual([DRAFT, 'Call m']);
  await Promise.all(writes);
});

test("a review's notes belong to their round", async () => {
  const { phone, jobId } = await useField();
  await keepReviewDraft(phone, jobId, 1, DRAFT);
  expect((await readReviewDraft(phone, jobId, 2)).fieldNotes).toEqual({});
});
