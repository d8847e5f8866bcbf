import { decide, setAnswer, submitJob } from '@field-service/client';
import { parse } from 'csv-parse/sync';
import readWorkbook from 'read-excel-file/node';
import { expect } from 'vitest';
import { usePhone, useServer } from '../support/phones.ts';

/** A server with a short AMC form, and its API as an operations user calls it. */
export async function useOffice(environment = {}) {
  const server = await useServer(environment);
  await server.publish('amc');
  const ops = await server.addUser('ops', { regions: [] });
  const call = (path, body?, method?) => server.call(ops, `/api${path}`, body, method);
  const send = (path, body?) =>
    fetch(`${server.url}/api${path}`, {
      method: body === undefined ? 'GET' : 'POST',
      headers: { authorization: `Bearer ${ops.token}` },
      body,
    });

  async function exportFile(list, format, query = '') {
    const response = await send(`/exports/${list}/${format}?${query}`);
    expect(response.status).toBe(200);
    return Buffer.from(await response.arrayBuffer());
  }

  return {
    server,
    ops,
    call,
    send,
    exportFile,
    rows: async (path) => (await call(path)).body.rows,
    importFile: async (kind, file, options = {}) =>
      (await send(`/imports/${kind}?${new URLSearchParams({ options: JSON.stringify(options) })}`, file)).json(),

    /** An export's rows by heading, as another library reads them. */
    async exportRows(list, format, query = '') {
      const file = await exportFile(list, format, query);
      const [headings, ...rows] = format === 'csv' ? parse(file, { bom: true }) : (await readWorkbook(file))[0].data;
      return rows.map((cells) => Object.fromEntries(headings.map((heading, index) => [heading, cells[index]])));
    },
  };
}

export async function submit(server, technician, jobId, answers: object = { volts: 230 }) {
  const phone = await usePhone(server, technician);
  await phone.sync.run();
  for (const [key, value] of Object.entries(answers)) await setAnswer(phone, jobId, key, value);
  await submitJob(phone, jobId);
  await phone.sync.run();
  return phone;
}

export async function review(server, targetId, decision, { round = 1, targetType = 'job', regions = ['North'] } = {}) {
  const reviewer = await usePhone(server, await server.addUser('supervisor', { regions }));
  await reviewer.sync.run();
  await decide(reviewer, {
    targetType,
    targetId,
    round,
    decision,
    remark: decision === 'returned' ? 'Measure again' : '',
  });
  await reviewer.sync.run();
}
