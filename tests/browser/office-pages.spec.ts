import { addCapture, decide, setAnswer, submitJob } from '@field-service/client';
import { seedDemo, startTestServer, type TestServer } from '@field-service/server/testing';
import { expect, test } from '@playwright/test';
import sharp from 'sharp';
import { onPhone } from './support/node-phone.ts';
import { officeOn } from './support/office.ts';

let server: TestServer;
test.beforeEach(async ({ page }) => {
  server = await startTestServer();
  page.on('dialog', (question) => question.accept());
});
test.afterEach(() => server.close());

const addOps = () => server.addUser('ops', { email: 'ops@example.com', name: 'Olivia', regions: [] });

test("the demo's work can be followed from the dashboard to a unit, a report and a document", async ({ page }) => {
  await seedDemo(server.services);
  const { signIn, click, open, field, pick, save, section, upload, download, checkAccess } = officeOn(page, server);
  await signIn();
  const chennai = section('Progress by region').getByRole('row', { name: 'Chennai' });
  await expect(chennai.getByRole('cell')).toHaveText(['Chennai', '7 %', '1', '2', '1', '1', '8', '0']);
  await checkAccess('dashboard');
  await chennai.getByRole('link', { name: '2', exact: true }).click();
  await expect(page.getByText('Found: 2 jobs')).toBeVisible();
  await open('Market Juice Bar');
  await expect(section('Flags')).toContainText('Off site, 801 m from the outlet');
  await expect(section('Answers').getByRole('img', { name: 'Shop front' })).toHaveJSProperty('naturalWidth', 400);
  await checkAccess('job');
  await section('Job').getByRole('link', { name: 'VC-CHE-111' }).click();
  await expect(section('Timeline')).toContainText('Change awaiting QC');
  await checkAccess('unit');

  await open('Overview');
  await page.getByRole('link', { name: '2 Approved' }).click();
  const zip = await download('Reports (ZIP)', 'English');
  expect(new Set(zip.toString('latin1').match(/[A-Z]{3}-113_changeover/g))).toEqual(
    new Set(['BEN-113_changeover', 'CHE-113_changeover']),
  );
  await open('Garden Eatery');
  expect(String(await download('PDF report', 'हिन्दी'))).toMatch(/^%PDF.*\/Lang \(hi\)/s);
  await click('Reverse');
  await field('Reason').fill('Wrong shop');
  await save('Reverse this approval');
  await expect(section('Audit trail')).toContainText('Equipment change reversed: Wrong shop');
  await open('Garden Eatery');
  await expect(section('Timeline')).toContainText(/Reversed.*Reason: Wrong shop/);
  await checkAccess('outlet');
  await open('See its jobs');
  await expect(page.getByText('Found: 1 job')).toBeVisible();
  await expect(page.getByRole('combobox', { name: 'Outlet' })).toHaveValue('Garden Eatery');

  await open('Equipment');
  await page.getByLabel('Select VC-BEN-104').check();
  await checkAccess('equipment');
  await click('Set AMC contract');
  await pick('Technician', /^Demo Technician$/);
  await field('Next visit').fill('2031-03-01');
  await checkAccess('contract');
  await save();
  await open('VC-BEN-104');
  await expect(section('AMC contract')).toContainText(/Every 90 days.*Mar 1, 2031.*Demo Technician/);

  await open('Materials');
  await expect(page.getByRole('row').nth(1)).toContainText('Copper tube, 1.5 m');
  await checkAccess('materials');
  await open('Users');
  await expect(page.getByRole('row', { name: 'tech2@' }).getByRole('link', { name: 'Message' })).toHaveAttribute(
    'href',
    /^\/app\/messages\/general\.[\w-]+\?title=Demo%20Technician%202$/,
  );
  await checkAccess('users');
  await open('Regions');
  expect(String(await download('Export', 'CSV'))).toContain('Chennai,13');
  await checkAccess('regions');

  await open('Documents');
  await click('Add document');
  await upload('File', 'Wiring <b>.pdf', '%PDF-1.7 wiring');
  await pick('Job types', 'AMC');
  await checkAccess('document');
  await save();
  const row = page.getByRole('row', { name: 'Wiring <b>' });
  const file = await page.request.get(server.url + (await row.getByRole('link').getAttribute('href')));
  expect(await file.text()).toBe('%PDF-1.7 wiring');
  await checkAccess('documents');
  await click('Wiring <b>');
  await field('Title').fill('Wiring');
  await save();
  await click('Wiring');
  await save('Remove document');
  await expect(page.getByText('Found: 2 documents')).toBeVisible();
});

test('a job shows its rounds and a reused photo; its held change and late work can be settled', async ({ page }) => {
  const ops = await addOps();
  await server.publish('amc');
  const [asha, vik, supervisor] = [
    await server.addUser('technician', { name: 'Asha' }),
    await server.addUser('technician', { name: 'Vik' }),
    await server.addUser('supervisor', { name: 'Sunita' }),
  ];
  const outlet = await server.addOutlet();
  const [first, jobId] = [
    await server.addJob(vik, await server.addOutlet({ name: 'First Shop' })),
    await server.addJob(asha, outlet),
  ];
  const shapes =
    '<svg width="640" height="480"><rect width="640" height="480" fill="#cde"/><circle cx="200" cy="200" r="150" fill="#c33"/><rect x="400" y="90" width="150" height="330"/></svg>';
  const photo = {
    kind: 'photo',
    mime: 'image/jpeg',
    bytes: await sharp(Buffer.from(shapes)).jpeg().toBuffer(),
    place: { lat: 12.97, lng: 77.59 },
  };
  async function fillIn(phone, id, volts, withPhoto = false) {
    if (withPhoto) await addCapture(phone, id, 'photo', photo);
    await setAnswer(phone, id, 'volts', volts);
    await submitJob(phone, id);
  }
  const review = (verdict) =>
    onPhone(server, supervisor, (phone) => decide(phone, { targetType: 'job', targetId: jobId, ...verdict }));
  await onPhone(server, asha, async (phone) => {
    await server.call(ops, '/api/jobs/changes', {
      action: 'reassign',
      assigneeId: vik.user.id,
      jobs: { ids: [jobId] },
    });
    await fillIn(phone, jobId, 222);
  });
  await onPhone(server, vik, (phone) => fillIn(phone, first, 230, true));
  await server.background.run();
  await onPhone(server, vik, (phone) => fillIn(phone, jobId, 19, true));
  await review({ round: 2, decision: 'returned', remark: '<i>Measure</i> again', fieldNotes: { volts: 'Too low' } });
  await onPhone(server, vik, (phone) => fillIn(phone, jobId, 190));
  await server.background.run();
  await review({ round: 3, decision: 'approved', remark: '' });
  await server.call(supervisor, '/messages', {
    id: 'hello',
    conversationId: `job.${jobId}`,
    text: 'Which meter?',
    sentAt: Date.now(),
  });

  const { signIn, click, open, section, checkAccess } = officeOn(page, server);
  await signIn('jobs?status=held');
  await open('Corner Shop');
  await expect(section('Flags')).toContainText('190 is outside the healthy range (207 to 253)');
  await expect(section('Flags').getByRole('figure')).toHaveText([
    /This job.*12\.97000, 77\.59000/,
    /Earlier, at First Shop/,
  ]);
  await expect(section('Answers')).toContainText(/Volts190Before the return19Note/);
  await expect(section('Rounds and decisions')).toContainText(
    /Approved by Sunita.*<i>Measure<\/i> againVolts: Too low/,
  );
  await expect(section('Conversation')).toContainText('Which meter?');
  await expect(section('Conversation').getByRole('link')).toHaveAttribute(
    'href',
    `/app/messages/job.${jobId}?title=Corner%20Shop`,
  );
  await click('Try again');
  await expect(section('Equipment change').getByRole('alert')).toContainText('No unit');
  await page.getByText('Answers by Asha').click();
  await checkAccess('troubled-job');
  await server.call(ops, '/api/equipment', {
    serial: 'VC-1',
    model: 'Visi',
    status: 'in_service',
    outletId: outlet.id,
  });
  await click('Try again');
  await expect(section('Equipment change')).toContainText(/Applied.*VC-1.*Last serviced/);

  await click('Send to QC');
  await expect(section('Job')).toContainText(/Submitted.*Asha/);
  await expect(section('Answers')).toContainText('222');

  await open('Jobs');
  await page.getByLabel('By date of', { exact: true }).first().click();
  await page.getByRole('option', { name: 'Approval' }).click();
  await expect(page.getByRole('columnheader', { name: 'Approved' })).toBeVisible();
  await expect(page.getByRole('row', { name: 'Shop' })).toHaveText([/Corner Shop.*Vik.*Approved/]);
  await checkAccess('approved-jobs');
});

test('the example files import in turn, and a doubtful file is asked about', async ({ page }) => {
  const ops = await addOps();
  await server.publish('amc');
  const { signIn, click, upload, download, checkAccess } = officeOn(page, server);
  await signIn('import');
  await checkAccess('import');
  for (const [kind, rows] of [
    ['Outlets', '2 rows'],
    ['Users', '2 rows'],
    ['Equipment', '2 rows'],
    ['Jobs', '1 row'],
  ]) {
    await page.getByRole('tab', { name: kind }).click();
    await expect(page.getByRole('tabpanel', { name: kind })).toBeVisible();
    await upload('Choose a file', 'example.csv', await download('Download an example'));
    await click(`Import ${rows}`);
    await expect(page.getByRole('link', { name: `Open ${kind.toLowerCase()}` })).toBeVisible();
  }
  await upload('Choose a file', 'latin.csv', Buffer.from('Café', 'latin1'));
  await expect(page.getByRole('alert')).toContainText('not UTF-8');
  await upload(
    'Choose a file',
    'jobs.csv',
    'outlet,type,technician,date\nEX-001,AMC,Example Technician,03/04/2031\nEX-404,AMC,Example Technician,03/04/2031\n',
  );
  await page.getByLabel('March 4').check();
  await expect(
    page.getByRole('row', { name: 'no outlet has the code or name "EX-404"' }).getByRole('cell').first(),
  ).toHaveText('3');
  await expect(page.getByRole('button', { name: 'Import 1 row' })).toBeDisabled();
  await checkAccess('import-preview');
  await page.getByLabel('Skip the 1 row with errors').check();
  await click('Import 1 row');
  await expect(page.getByText('1 created, 0 changed, 0 unchanged, 1 skipped')).toBeVisible();
  expect((await server.call(ops, '/api/jobs')).body.rows.map((job) => job.scheduledDate)).toEqual([
    '2030-04-23',
    '2031-03-04',
  ]);
});

test('a form is edited, tried, translated and published with its nested rules intact', async ({ page }) => {
  const ops = await addOps();
  await server.publish('amc');
  const rule = (door, above) => ({
    any: [
      {
        all: [
          { field: door, in: ['torn'] },
          { field: 'gap', above },
        ],
      },
      { field: door, notIn: ['fine', 'torn'] },
    ],
  });
  const steps = (door, above, added = {}) => [
    {
      id: 'check',
      title: { en: 'Check' },
      fields: [
        {
          key: door,
          kind: 'choice',
          label: { en: 'Door seal' },
          required: true,
          options: ['fine', 'torn', 'missing'],
          optionLabels: { fine: { en: 'Fine' }, torn: { en: 'Torn' }, missing: { en: 'Missing' } },
        },
        {
          key: 'gap',
          kind: 'number',
          label: { en: 'Gap', ...added },
          required: true,
          unit: 'mm',
          max: 50,
          healthy: [{ min: -1.5, max: 2 }],
        },
        { key: 'repair', kind: 'text', label: { en: 'Repair' }, required: true, showIf: rule(door, above) },
      ],
    },
  ];
  const { signIn, click, open, save, section, upload, download, checkAccess } = officeOn(page, server);
  const choose = (name) => section('Steps').getByRole('button', { name }).click();
  await signIn('forms');
  await checkAccess('forms');
  await open('AMC');
  await upload('Import JSON', 'form.json', JSON.stringify({ steps: steps('door', 5) }));

  const preview = section('Preview');
  await preview.getByLabel('Torn').check();
  await preview.getByLabel('Gap').fill('4');
  await expect(preview).toContainText('the healthy range is -1.5 to 2 mm');
  await expect(preview.getByLabel('Repair')).toBeHidden();
  await choose('Repair');
  await page.getByLabel('is above').fill('3');
  await expect(preview.getByLabel('Repair')).toBeVisible();
  await preview.getByLabel('Gap').fill('51');
  await expect(preview).toContainText('"Gap" must be at most 50.');
  await checkAccess('form-rule');

  await click('Move field up');
  await click('Check and publish');
  await expect(page.getByRole('dialog')).toContainText('"gap", which is not an earlier field');
  await click('Check: Repair');
  await click('Move field down');
  await choose('Door seal');
  await page.getByLabel('Key', { exact: true }).fill('seal');
  await checkAccess('form-options');
  await choose('Gap');
  await page.getByLabel('Healthy from').clear();
  await page.getByLabel('Healthy from').pressSequentially('-1.5');
  await checkAccess('form-number');
  await page.getByRole('tab', { name: 'Translations' }).click();
  await page.getByLabel('Translation of Gap').fill('दरार');
  await checkAccess('form-translations');

  await page.reload();
  await page.getByLabel('Preview language').selectOption('hi');
  await expect(preview.getByLabel('दरार')).toBeVisible();
  const edited = steps('seal', 3, { hi: 'दरार' });
  expect(JSON.parse(String(await download('Export JSON')))).toEqual({ jobType: 'amc', steps: edited });
  await click('Check and publish');
  await save('Publish');
  const [latest] = (await server.call(ops, '/api/templates')).body;
  expect((await server.call(ops, `/api/templates/${latest.id}`)).body.steps).toEqual(edited);

  await page.getByRole('tab', { name: 'Versions' }).click();
  await expect(page.getByRole('row').nth(1)).toContainText('2, used for new jobs');
  await checkAccess('form-versions');
  await click('Open as a draft');
  await expect(section('Steps')).toContainText('2. Measure');
  await click('Discard draft');
  await expect(section('Steps')).toContainText('Door seal');
});
