import { SHORT_FORM, startTestServer, type TestServer } from '@field-service/server/testing';
import { expect, type Page, test } from '@playwright/test';
import { officeOn } from './support/office.ts';

let server: TestServer;
test.beforeEach(async () => {
  server = await startTestServer();
});
test.afterEach(() => server.close());

const addOps = () => server.addUser('ops', { email: 'ops@example.com', name: 'Olivia', regions: [] });

test('no change to a form is lost: in two tabs, offline, or left in the browser by 0.1.0', async ({
  page,
  context,
}) => {
  const ops = await addOps();
  await server.publish('amc');
  const labels = async () =>
    (await server.call(ops, '/api/form-drafts')).body
      .map(({ steps }) => steps[0].fields.map(({ label }) => label.en).join(', '))
      .sort();
  async function addField(tab: Page, name: string) {
    await tab.getByLabel('New field').fill(name);
    await officeOn(tab, server).click('Add field');
  }
  const left = officeOn(page, server);
  await left.signIn();
  const [step] = SHORT_FORM;
  await page.evaluate(
    ([key, draft]) => localStorage.setItem(key, draft),
    [
      `field-service.office.draft.${ops.serverId}.${ops.user.id}.amc`,
      JSON.stringify({ basedOn: 1, steps: [{ ...step, fields: [{ ...step.fields[0], label: { en: 'Old' } }] }] }),
    ],
  );
  await left.open('Forms');
  await expect(page.getByRole('row', { name: 'AMC' })).toContainText('1 draft');
  await left.open('AMC');
  await expect(left.section('Steps')).toContainText('Old');

  const stale = await context.newPage();
  const right = officeOn(stale, server);
  await stale.goto(page.url());
  await expect(right.section('Steps')).toContainText('Old');
  await addField(page, 'Left');
  await expect.poll(labels).toEqual(['Old, Left']);
  await addField(stale, 'Right');
  await expect(stale.getByRole('alert')).toContainText('This draft was changed in another tab');
  await expect(right.section('Other drafts of this form')).toContainText('It differs in: Left, Right.');
  expect(await labels()).toEqual(['Old, Left', 'Old, Right']);
  await right.checkAccess('two-drafts');

  await context.setOffline(true);
  await addField(stale, 'Offline');
  await expect(stale.getByText('Your last changes are only in this browser.')).toBeVisible();
  await stale.close();
  await context.setOffline(false);
  await left.click('Check and publish');
  await left.save('Publish');
  await expect(page.getByText('Version 2 is published')).toBeVisible();
  await expect.poll(labels).toEqual(['Old, Right, Offline']);

  await left.click('Open this draft');
  await expect(page.getByText('Version 2 was published after this draft began')).toBeVisible();
  await left.click('Check and publish');
  await left.save('Publish over version 2');
  await expect(page.getByText('Version 3 is published')).toBeVisible();
  await expect(left.section('Steps')).toContainText('Offline');
  expect(await labels()).toEqual([]);
});

test('retyped English keeps its translations for checking, and a doubtful limit is asked about', async ({ page }) => {
  const ops = await addOps();
  const hint = { en: 'At the socket', hi: 'सॉकेट पर', es: 'En el enchufe' };
  const [volts, note] = SHORT_FORM[1].fields.map((field) => ({ ...field, hint }));
  await server.publish('amc', [{ ...SHORT_FORM[1], fields: [volts, note] }]);
  const { signIn, click, save, section, checkAccess } = officeOn(page, server);
  async function retype(label: string, text: string) {
    await page.getByLabel(label, { exact: true }).clear();
    await page.getByLabel(label, { exact: true }).pressSequentially(text);
  }
  await signIn('forms/amc');
  await section('Steps').getByRole('button', { name: 'Note' }).click();
  await retype('Hint', '');
  await section('Steps').getByRole('button', { name: 'Volts' }).click();
  await retype('Hint', 'At the plug');
  await retype('Label', 'Volts');
  await retype('Healthy to', '1,250');
  await retype('Highest allowed', '1,500');
  await expect(page.getByText('Which do you mean? Until you choose, it stays 253.')).toBeVisible();
  await checkAccess('doubtful-limit');
  await click('Check and publish');
  await expect(page.getByText('Settle the marked limit first')).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
  await click('1500');

  await page.getByRole('tab', { name: 'Translations' }).click();
  await expect(page.getByLabel('Translation of At the plug')).toHaveValue(hint.hi);
  await expect(page.getByText('Check this. The English was: At the socket')).toBeVisible();
  await checkAccess('translation-to-check');
  await click('Still right');
  await click('Check and publish');
  await expect(page.getByRole('dialog')).toContainText('shown as they are: 1 text in Español.');
  await save('Publish');
  const [latest] = (await server.call(ops, '/api/templates')).body;
  expect((await server.call(ops, `/api/templates/${latest.id}`)).body.steps[0].fields).toEqual([
    { ...volts, max: 1500, hint: { ...hint, en: 'At the plug', 'es:from': hint.en } },
    SHORT_FORM[1].fields[1],
  ]);
});
