import { expect, onTestFinished, test } from 'vitest';
import { readWhole } from '../../apps/server/src/files/file-store.ts';
import { useField } from '../support/field.ts';

test('sixty stalled downloads do not hold up an upload', async () => {
  const { files } = (await useField()).server.services;
  await files.put('docs/manual.pdf', Buffer.alloc(2_000_000));
  for (let phone = 0; phone < 60; phone++) {
    const download = await files.read('docs/manual.pdf');
    onTestFinished(() => download.destroy());
  }
  await files.put('docs/note.pdf', Buffer.from('note'));
  expect(String(await readWhole(files, 'docs/note.pdf'))).toBe('note');
});
