import { saveMaterials, startMaterials, submitMaterials } from '@field-service/client';
import { addDays } from '@field-service/domain';
import { expect, test } from 'vitest';
import { review, submit, useOffice } from './office.ts';

test("work is listed, exported and reported by its day of approval in the server's time zone", async () => {
  const { server, rows, send, exportRows } = await useOffice({ TIME_ZONE: 'Asia/Kolkata' });
  const technician = await server.addUser('technician');
  const outlet = await server.addOutlet();
  const day = addDays(new Date().toISOString().slice(0, 10), 1);
  const next = addDays(day, 1);

  async function decideAt(utc: string, decision: string, scheduledDate: string): Promise<string> {
    server.clock.aheadMs = Date.parse(`${day}T${utc}Z`) - Date.now();
    const jobId = await server.addJob(technician, outlet, { scheduledDate });
    const phone = await submit(server, technician, jobId);
    const sheetId = await startMaterials(phone, outlet.id, jobId);
    await saveMaterials(phone, sheetId, { lines: [{ name: 'Gasket', qty: 2, unit: 'pcs' }], note: '' });
    await submitMaterials(phone, sheetId);
    await phone.sync.run();
    await review(server, jobId, decision);
    await review(server, sheetId, decision, { targetType: 'material' });
    return jobId;
  }
  // Midnight in India is 18:30 UTC.
  const before = await decideAt('18:20', 'approved', '2026-03-02');
  const after = await decideAt('18:40', 'approved', '2026-03-01');
  await decideAt('18:50', 'returned', next);

  for (const [narrowing, ids] of [
    ['order=asc', [before, after]],
    ['order=desc', [after, before]],
    [`to=${day}`, [before]],
    [`from=${next}&to=${next}`, [after]],
    [`from=${next}&search=corner&regionId=${outlet.regionId}`, [after]],
  ] as const) {
    const query = `dateOf=approval&${narrowing}`;
    expect(
      (await rows(`/jobs?${query}`)).map(({ id }) => id),
      query,
    ).toEqual(ids);
    expect((await rows(`/materials?${query}`)).map(({ jobId }) => jobId)).toEqual(ids);
    expect((await exportRows('jobs', 'csv', query)).map((row) => row['Job id'])).toEqual(ids);
  }
  const period = `dateOf=approval&from=${next}`;
  expect(await exportRows('jobs', 'csv', `${period}&assigneeId=${technician.user.id}`)).toMatchObject([
    { Date: '2026-03-01', Approved: next },
  ]);
  expect(await exportRows('materials', 'csv', period)).toMatchObject([
    { Job: after, Approved: expect.stringContaining(`${next} 00:1`) },
    { Submitted: 'Total', Quantity: '2' },
  ]);
  const zip = await (await send(`/reports/en?${period}`)).text();
  expect([before, after].filter((id) => zip.includes(`${id}.pdf`))).toEqual([after]);
});
