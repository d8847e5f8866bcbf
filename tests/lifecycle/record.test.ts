import { hash } from 'node:crypto';
import { sql } from 'kysely';
import { getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { expect, test } from 'vitest';
import { verifyRecords } from '../../apps/server/src/audit/verify.ts';
import { useFleet } from './support.ts';

const MARKUP = '#panic("x") *bold* $a^2$ <b> // \\ @ref ] "';

async function approvedVisit() {
  const fleet = await useFleet();
  const outlet = await fleet.server.addOutlet({ name: `शर्मा ${MARKUP}`, code: '../A"1' });
  const jobId = await fleet.approve(await fleet.visit('installation', outlet, 'VC-001', { remarks: MARKUP }), {
    remark: 'Neat work',
  });
  const download = (who, path) => fetch(fleet.server.url + path, { headers: { authorization: `Bearer ${who.token}` } });
  return { ...fleet, outlet, jobId, download };
}

async function textOf(response) {
  const pdf = await getDocument({ data: new Uint8Array(await response.arrayBuffer()) }).promise;
  const pages = await Promise.all(
    Array.from({ length: pdf.numPages }, async (_, index) => (await pdf.getPage(index + 1)).getTextContent()),
  );
  return pages
    .flatMap(({ items }) => items.map(({ str }) => str))
    .join('')
    .replace(/\s/g, '');
}

test("a report holds the visit, its decision and its chain hash, with users' text as text", async () => {
  const { jobId, download, technician, api } = await approvedVisit();
  const text = await textOf(await download(technician, `/reports/${jobId}`));
  const { hash: chainHash } = (await api(`/jobs/${jobId}`)).trail.find(({ action }) => action === 'job.approved');
  for (const part of [
    `Remarks${MARKUP}`,
    'VC-001',
    'Live to neutral 207 V',
    'Before',
    'After',
    '12.97000, 77.59000',
    'Shop owner',
    'Neat work',
    chainHash,
  ])
    expect(text).toContain(part.replace(/\s/g, ''));
  expect(await textOf(await download(technician, `/reports/${jobId}?language=es`))).toContain('Informedeservicio');
});

test('a report says what a payer must know: a bad reading, a far position, a failed visit and a reversal', async () => {
  const { server, visit, approve, api, download, ops } = await approvedVisit();
  const outlet = await server.addOutlet({ lat: 12.98, lng: 77.59 });
  const read = async (jobId) => textOf(await download(ops, `/reports/${jobId}`));
  const survey = await read(await approve(await visit('recce', outlet, '', { supply_v: 190 })));
  expect(survey).toMatch(/Suitable.*1112mOffsite.*190VHealthyrange:207…253/);
  const shut = await approve(await visit('recce', outlet, '', { visit_outcome: 'shop_closed' }));
  await api(`/jobs/${shut}/effect`, { action: 'reverse', reason: 'Was open' });
  expect(await read(shut)).toMatch(/laterreversed\.Theworkcouldnotbedone.*ResultShopclosed.*ReversedWasopen/);
});

test('a long word and many lines stay on the page', async () => {
  const { visit, approve, download, ops, outlet } = await approvedVisit();
  const remarks = `${'Q'.repeat(200)}${'\nZ'.repeat(100)}`;
  const text = await textOf(
    await download(ops, `/reports/${await approve(await visit('recce', outlet, '', { remarks }))}`),
  );
  // Text beyond a page's edge is not extracted.
  expect([text.match(/Q/g).length, text.match(/Z/g).length]).toEqual([200, 100]);
});

test('only an approved job has a report, for those who may see it; operations get a ZIP of them', async () => {
  const { server, jobId, download, technician, ops, visit, outlet } = await approvedVisit();
  const waiting = await visit('recce', outlet, '');
  const [other, faraway] = [
    await server.addUser('technician'),
    await server.addUser('supervisor', { regions: ['South'] }),
  ];
  const statuses = await Promise.all(
    [
      [technician, waiting],
      [other, jobId],
      [faraway, jobId],
    ].map(async ([who, id]) => (await download(who, `/reports/${id}`)).status),
  );
  expect(statuses).toEqual([409, 404, 404]);
  const zip = Buffer.from(await (await download(ops, '/api/reports/ta')).arrayBuffer()).toString('latin1');
  expect(zip.match(/%PDF-/g)).toHaveLength(1);
  expect(zip).toContain(`_A1_installation_${jobId}.pdf`);
});

/** Changes the log as only someone with the database's password could. */
async function tamperWithLog({ db, dialect }, change) {
  const triggers =
    dialect.name === 'sqlite' ? ['audit_log_no_update', 'audit_log_no_delete'] : ['audit_log_no_change on audit_log'];
  for (const trigger of triggers) await sql.raw(`drop trigger ${trigger}`).execute(db);
  await change.execute();
}

test.each([
  [
    'a changed answer',
    (s) => s.db.updateTable('jobs').set({ answers: sql`replace(answers, '"207"', '"230"')` }).execute(),
    /answers or author of round 1 have been changed/,
  ],
  [
    'a changed decision',
    (s) => s.db.updateTable('qc_decisions').set({ remark: 'Other' }).execute(),
    /decision on round 1/,
  ],
  [
    'a reworded question',
    (s) => s.db.updateTable('form_templates').set({ steps: sql`replace(steps, 'neutral', 'earth')` }).execute(),
    /^Version 1 of the \w+ form is missing or has been changed/,
  ],
  [
    'a job given another form',
    (s) =>
      s.db
        .updateTable('jobs')
        .set({ templateId: sql`(select max(id) from form_templates where id <> jobs."templateId")` })
        .execute(),
    /has been given another form/,
  ],
  [
    'a job moved to another outlet',
    (s) => s.db.updateTable('jobs').set({ outletId: sql`(select id from outlets where name = 'Next door')` }).execute(),
    /has been moved to another outlet/,
  ],
  ['a removed job', (s) => s.db.deleteFrom('jobs').execute(), /^Job .* is missing/],
  [
    'a changed entry',
    (s) => tamperWithLog(s, s.db.updateTable('audit_log').set({ at: 1 }).where('action', '=', 'job.queued')),
    /entry 3 \(job.queued .*has been changed/,
  ],
  [
    'a removed entry',
    (s) => tamperWithLog(s, s.db.deleteFrom('audit_log').where('action', '=', 'job.queued')),
    /entries 3 to 3 are missing/,
  ],
  [
    'a cut-off chain',
    (s) => tamperWithLog(s, s.db.deleteFrom('audit_log').where('action', '=', 'effect.applied')),
    /entries 6 to 6 are missing/,
  ],
  ['a changed file', (s, key) => s.files.put(key, Buffer.from('other')), /^File jobs\/.* has been changed/],
  ['a removed file', (s, key) => s.files.remove(key), /^File jobs\/.* is missing/],
  [
    'a file changed together with its hash',
    async (s, key) => {
      await s.files.put(key, Buffer.from('other'));
      await s.db
        .updateTable('media_items')
        .set({ sha256: hash('sha256', 'other') })
        .where('remoteKey', '=', key)
        .execute();
    },
    /record of file jobs\//,
  ],
])('verify names %s', async (_name, tamper, named) => {
  const { services, background, addOutlet } = (await approvedVisit()).server;
  await addOutlet({ name: 'Next door' });
  await background.run();
  expect((await verifyRecords(services)).faults).toEqual([]);
  await tamper(
    services,
    (await services.db.selectFrom('media_items').select('remoteKey').executeTakeFirstOrThrow()).remoteKey,
  );
  expect((await verifyRecords(services)).faults[0]).toMatch(named);
});
