import { readFileSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { expect } from '@playwright/test';
import sharp from 'sharp';
import { scene } from '../support/scenes.ts';
import { test } from './support/devices.ts';
import { jobAt, submitAt } from './support/work.ts';

const hindi = Object.fromEntries(
  ['common', 'failures', 'qc'].map((name) => [
    name,
    JSON.parse(readFileSync(new URL(`../../apps/mobile/src/locales/hi/${name}.json`, import.meta.url), 'utf8')),
  ]),
);

const DESK = { viewport: { width: 1280, height: 800 } };

test('a returned field takes the technician straight to it, and the resubmission shows old beside new', async ({
  signIn,
  server,
}) => {
  await submitAt(server, 'City Chemist', { given: { supply_v: 23 } });
  const supervisor = await signIn('supervisor', DESK);
  await supervisor.tap('Flags');
  await supervisor.page.getByRole('radio', { name: 'Unusual reading' }).click();
  await supervisor.tap(/City Chemist/);
  await expect(supervisor.text('Approval will change')).toBeVisible();
  await supervisor.tap('Add a note: Live to neutral');
  await supervisor.page.getByLabel('Note for the technician').fill('Did you mean 230?');
  await supervisor.tap('Keep note');
  await expect(supervisor.button('Keep note')).toBeHidden();
  await supervisor.page.keyboard.press('r');
  await expect(supervisor.page.getByRole('textbox', { name: 'Remark' })).toHaveValue('Did you mean 230?');
  await supervisor.page.getByRole('textbox', { name: 'Remark' }).fill('Check the voltage');
  await supervisor.tap('Send back');

  const tech = await signIn('tech');
  await tech.tab('Returned');
  await tech.tap(/City Chemist/);
  await tech.tap('Correct and resubmit');
  const field = tech.page.getByTestId('field-supply_v');
  await expect(field.getByText('Did you mean 230?')).toBeInViewport();
  await tech.picture('returned-field');
  await field.getByRole('textbox').fill('230');
  await tech.tap('Next');
  await tech.tap('Submit');

  await supervisor.tap('Flags');
  await supervisor.page.getByRole('radio', { name: 'All work' }).click();
  await supervisor.page.mouse.move(640, 500);
  await supervisor.page.mouse.wheel(0, 2000);
  await supervisor.tap(/City Chemist.*Round 2/);
  await expect(supervisor.page.getByTestId('change-supply_v')).toHaveText(/Was\s*23 V\s*Now\s*230 V/);
  await expect(supervisor.page.getByTestId(/^change-/)).toHaveCount(1);
  await supervisor.picture('comparison');
  await supervisor.page.waitForTimeout(700);
  await supervisor.page.keyboard.press('a');
  await expect(supervisor.page.getByRole('heading', { name: 'Lakeview Stores' })).toBeVisible();

  await expect(supervisor.text('Approved: City Chemist')).toBeVisible();
  await tech.tap(/City Chemist.*Approved/);
  const download = tech.page.waitForEvent('download');
  await tech.tap('Service report (PDF)');
  expect((await readFile(await (await download).path(), 'latin1')).slice(0, 5)).toBe('%PDF-');
});

test('a reused photo is shown beside the earlier one, and a wrong pin is moved', async ({ signIn, server }) => {
  const photo = await scene(1);
  await submitAt(server, 'Highway Fuels', { photos: { shopfront: photo } });
  const copy = await sharp(photo).resize(800).jpeg({ quality: 45 }).toBuffer();
  await submitAt(server, 'City Chemist', { photos: { shopfront: copy }, place: { lat: 13.1, lng: 77.6 } });
  const supervisor = await signIn('supervisor');
  await supervisor.tap('Flags');
  await supervisor.page.getByRole('radio', { name: 'Reused photo' }).click();
  await supervisor.picture('queue');
  await supervisor.tap(/City Chemist/);
  await supervisor.page.getByRole('checkbox', { name: /Move the outlet's pin/ }).click();
  await supervisor.picture('review');
  const answer = supervisor.page.getByTestId('answer-shopfront');
  await expect(answer).toContainText('Photo already used at Highway Fuels');
  await answer.getByRole('img', { name: 'Highway Fuels' }).scrollIntoViewIfNeeded();
  await expect(answer.getByRole('img', { name: 'Highway Fuels' })).toHaveJSProperty('naturalWidth', 400);
  await supervisor.picture('reused');
  await supervisor.tap('Approve');
  await expect.poll(() => jobAt(server, 'City Chemist')).toMatchObject({ status: 'approved', lat: 13.1, lng: 77.6 });
});

test('a decision made offline is listed as decided, and one that came second is told in the chosen language', async ({
  signIn,
}) => {
  const [late, first] = [await signIn('supervisor'), await signIn('supervisor')];
  await late.setOffline(true);
  await late.tap(/Lakeview Stores.*Demo Technician ·/);
  await late.tap('Approve');
  await late.tab('Decided');
  await late.tap(/Lakeview Stores.*Approved.*Saved on phone/);
  await expect(late.text('This decision is not sent yet')).toBeVisible();
  await expect(late.button('Message about this job')).toBeVisible();
  await expect(late.button('Return')).toBeHidden();
  await late.tap('Back');
  await late.tab('Settings');
  await late.tap(/English/);
  await late.page.getByRole('radio', { name: 'Español' }).click();
  await late.tab('Cola QC');

  await first.tap(/Lakeview Stores.*Demo Technician ·/);
  const pushed = first.page.waitForResponse(/sync\/push/);
  await first.tap('Approve');
  await pushed;
  await late.setOffline(false);
  await expect(late.text('Demo Supervisor ya lo había aprobado')).toBeVisible();
});

test('a decision and a message for a region that was lost meanwhile are each told of, in Hindi', async ({
  signIn,
  server,
}) => {
  const supervisor = await signIn('supervisor');
  await supervisor.setOffline(true);
  await supervisor.tap(/Lakeview Stores.*Demo Technician ·/);
  await supervisor.tap('Message about this job');
  await supervisor.page.getByRole('textbox', { name: 'Message' }).fill('Well done');
  await supervisor.tap('Send');
  await supervisor.tap('Open the job');
  await supervisor.tap('Add a note: Shop front');
  await supervisor.page.getByLabel('Note for the technician').fill('Too dark');
  await supervisor.tap('Keep note');
  await supervisor.tap('Return');
  await supervisor.tap('Send back');
  await supervisor.tab('Settings');
  await supervisor.tap(/English/);
  await supervisor.page.getByRole('radio', { name: 'हिन्दी' }).click();
  await supervisor.tab(hindi.common.tabs.qc);
  await supervisor.tab(hindi.qc.tab.decided);
  await supervisor.picture('decided-unsent');
  await supervisor.tap(new RegExp(`Lakeview Stores.*Demo Technician.*${hindi.common.syncState.pending}`));
  await expect(supervisor.text(hindi.qc.unsent)).toBeInViewport();
  await supervisor.picture('review-unsent');
  await supervisor.tap(hindi.common.back);

  const ops = await server.addUser('ops');
  const { rows } = (await server.call(ops, '/api/users?search=supervisor')).body;
  const user = rows.find(({ email }) => email === 'supervisor@example.com');
  const { regionId } = await server.addOutlet({ region: 'Hills' });
  await server.call(ops, `/api/users/${user.id}`, { ...user, regionIds: [regionId] }, 'PUT');
  await supervisor.setOffline(false);
  await expect(supervisor.button(/Lakeview Stores.*Demo Technician/)).toBeHidden();
  await expect(supervisor.text(hindi.failures.refusal.not_your_review)).toBeInViewport();
  await supervisor.picture('refused');
  await supervisor.tap(hindi.common.dismiss);
  await expect(supervisor.text(hindi.failures.refusal.message_redirected)).toBeInViewport();
  await supervisor.tab(new RegExp(hindi.common.tabs.messages));
  await supervisor.tap(/Well done/);
  await expect(supervisor.page.getByTestId('message').last()).toHaveText(/Lakeview Stores.*के बारे में\s*Well done/);
  await supervisor.picture('redirected');
});

test('a flag leads to its answer, notes are kept on leaving and not dropped without a question, and the queue confirms the decision', async ({
  signIn,
  server,
}) => {
  await submitAt(server, 'City Chemist', { given: { supply_v: 23 } });
  const supervisor = await signIn('supervisor');
  await supervisor.tap('Flags');
  await supervisor.page.getByRole('radio', { name: 'Unusual reading' }).click();
  await supervisor.tap(/City Chemist/);
  await supervisor.tap(/^Live to neutral · Normal: \d+ to \d+ V/);
  await expect(supervisor.page.getByTestId('answer-supply_v')).toBeInViewport();
  await supervisor.tap('Add a note: Live to neutral');
  await supervisor.page.getByLabel('Note for the technician').fill('Did you mean 230?');
  await supervisor.tap('Keep note');
  await supervisor.page.evaluate(() => history.back());
  await supervisor.tap(/City Chemist/);
  await supervisor.tap('Approve');
  await expect(supervisor.text('Drop what you wrote?')).toBeVisible();
  await supervisor.tap('Cancel');
  await supervisor.tap('Message about this job');
  await supervisor.tap('Open the job');
  await supervisor.tap('Return');
  await expect(supervisor.text('1 note on a field goes with it.')).toBeVisible();
  await supervisor.tap('Send back');
  await expect(supervisor.text('Returned: City Chemist')).toBeVisible();
});

test('at a desk, photos, answers and the queue are gone through by keyboard', async ({ signIn }) => {
  const supervisor = await signIn('supervisor', DESK);
  const { keyboard } = supervisor.page;
  const heading = (name: string) => supervisor.page.getByRole('heading', { name });
  await supervisor.page
    .getByRole('button', { name: /Lakeview Stores/ })
    .first()
    .click();
  await expect(supervisor.text('Installation · 1 of 6')).toBeVisible();
  await keyboard.press('End');
  await expect(supervisor.text('Directions')).toBeInViewport();
  await supervisor.tap('Enlarge: Shop front');
  await expect(supervisor.button('Previous photo')).toBeDisabled();
  await keyboard.press('ArrowRight');
  await expect(supervisor.text(/^2 of \d+$/)).toBeVisible();
  await keyboard.press('Escape');
  await expect(supervisor.button('Next photo')).toBeHidden();

  await keyboard.press('r');
  await supervisor.page.getByRole('textbox', { name: 'Remark' }).fill('On second thoughts');
  await supervisor.tap('Cancel');
  await keyboard.press('n');
  await expect(heading('Market Juice Bar')).toBeVisible();
  await keyboard.press('r');
  await supervisor.page.getByRole('textbox', { name: 'Remark' }).fill('You were not at the shop');
  await keyboard.press('Control+Enter');
  await expect(supervisor.text('Returned: Market Juice Bar')).toBeVisible();
  await expect(supervisor.text('2 of 5')).toBeVisible();
});

/** Presses a key in the instant in which a heading enters the page, as the fastest reviewer might. */
function pressOnSight({ key, heading }: { key: string; heading: string }): void {
  new MutationObserver((_changes, observer) => {
    if (![...document.querySelectorAll('[role="heading"]')].some(({ textContent }) => textContent === heading)) return;
    observer.disconnect();
    document.body.dispatchEvent(new KeyboardEvent('keydown', { key, bubbles: true }));
  }).observe(document.body, { childList: true, subtree: true });
}

/** Presses keys with no time between them for the page to change. */
function pressAtOnce(keys: string[]): void {
  for (const key of keys) document.body.dispatchEvent(new KeyboardEvent('keydown', { key, bubbles: true }));
}

test('a key acts on work from the instant that it appears, and not once the reviewer has moved on', async ({
  signIn,
}) => {
  const supervisor = await signIn('supervisor', DESK);
  const { page } = supervisor;
  await page
    .getByRole('button', { name: /Lakeview Stores/ })
    .first()
    .click();
  await expect(supervisor.text('Installation · 1 of 6')).toBeVisible();
  await page.evaluate(pressOnSight, { key: 'r', heading: 'Market Juice Bar' });
  await page.keyboard.press('n');
  await expect(page.getByRole('textbox', { name: 'Remark' })).toBeFocused();
  await supervisor.tap('Cancel');

  // Until then an approval would be taken for a key that was pressed twice.
  await page.waitForTimeout(700);
  await page.evaluate(pressAtOnce, ['p', 'a']);
  await expect(supervisor.text(/^Installation · 1 of/)).toBeVisible();
  await supervisor.tap('Back');
  await expect(page.getByRole('tab', { name: /Waiting/ })).toContainText('6');
});
