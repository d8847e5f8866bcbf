import { getDocuments } from '@field-service/client';
import { expect, test } from 'vitest';
import { usePhone } from '../support/phones.ts';
import { useOffice } from './office.ts';

test('a document reaches phones, changes on them and leaves them', async () => {
  const { server, call, send, rows, exportRows } = await useOffice();
  const phone = await usePhone(server, await server.addUser('technician'));
  async function onPhone() {
    await phone.sync.run();
    return (await getDocuments(phone)).map(({ title, jobTypes }) => [title, jobTypes]);
  }
  const pdf = `%PDF-1.7\n${'page '.repeat(400_000)}`;
  const { id } = await (
    await send(`/documents?title=${encodeURIComponent('सेवा guide')}&jobTypes=amc,recce`, pdf)
  ).json();
  const [{ url, ...listed }] = await rows('/documents?jobType=recce');
  expect(listed).toEqual({
    id,
    title: 'सेवा guide',
    jobTypes: ['amc', 'recce'],
    mime: 'application/pdf',
    sizeBytes: pdf.length,
  });
  expect(await (await fetch(server.url + url)).text()).toBe(pdf);
  expect(await onPhone()).toEqual([['सेवा guide', ['amc', 'recce']]]);

  await call(`/documents/${id}`, { title: 'Manual', jobTypes: ['amc'] }, 'PUT');
  expect(await rows('/documents?jobType=recce')).toEqual([]);
  expect(await exportRows('documents', 'xlsx')).toEqual([
    { Title: 'Manual', Kind: 'application/pdf', Bytes: pdf.length, 'Job types': 'amc' },
  ]);
  expect(await onPhone()).toEqual([['Manual', ['amc']]]);

  await call(`/documents/${id}`, undefined, 'DELETE');
  expect((await fetch(server.url + url)).status).toBe(404);
  expect(await onPhone()).toEqual([]);
});

test('a file that is no PDF or picture is refused', async () => {
  const { send, rows } = await useOffice();
  for (const file of ['<html>Manual</html>', ''])
    expect((await send('/documents?title=Manual', file)).status).toBe(415);
  expect(await rows('/documents')).toEqual([]);
});
