import { expect } from '@playwright/test';
import hindi from '../../apps/mobile/src/locales/hi/common.json' with { type: 'json' };
import hindiJobs from '../../apps/mobile/src/locales/hi/jobs.json' with { type: 'json' };
import { test } from './support/devices.ts';
import { fillForm, startJob, submitForm } from './support/form.ts';
import { sessionOf } from './support/work.ts';

test('check 1: a draft resumes in airplane mode', async ({ signIn }) => {
  const tech = await signIn('tech');
  await expect(tech.text('Sunrise Provisions')).toBeVisible();
  await tech.setOffline(true);
  await startJob(tech, 'City Chemist');
  await fillForm(tech, 'amc', { steps: 2 });
  await tech.restart();
  await expect(tech.text('Offline.')).toBeVisible();
  await tech.tab('Drafts');
  await expect(tech.button(/City Chemist/)).toContainText(/Draft.*Saved on phone/);
  await tech.tap(/City Chemist/);
  await tech.tap('Continue');
  await expect(tech.text('Step 2 of 7')).toBeVisible();
  await expect(tech.page.getByTestId('field-serial').getByRole('textbox')).toHaveValue('serial');
});

test('check 2: a required photo blocks Next', async ({ signIn }) => {
  const tech = await signIn('tech');
  await startJob(tech, 'City Chemist');
  await tech.tap('Next');
  await expect(tech.page.getByTestId('field-shopfront').getByRole('alert')).toHaveText('Take a photo.');
  await expect(tech.text('Step 1 of 7')).toBeVisible();
});

test('check 3: an offline submission syncs on reconnect', async ({ signIn }) => {
  const tech = await signIn('tech');
  await expect(tech.text('Sunrise Provisions')).toBeVisible();
  await tech.setOffline(true);
  await startJob(tech, 'City Chemist');
  await fillForm(tech, 'amc');
  await submitForm(tech);
  await expect(tech.button(/City Chemist/)).toContainText('Saved on phone');
  await tech.setOffline(false);
  await expect(tech.button(/City Chemist/)).toContainText('Synced');
  const supervisor = await signIn('supervisor');
  await supervisor.page.mouse.move(180, 400);
  await expect(async () => {
    await supervisor.page.mouse.wheel(0, 2000);
    await expect(supervisor.button(/City Chemist.*AMC/)).toBeVisible({ timeout: 1000 });
  }).toPass({ timeout: 20_000 });
});

test('check 4: a before/after pair needs both images', async ({ signIn }) => {
  const tech = await signIn('tech');
  await startJob(tech, 'Daily Fresh');
  await fillForm(tech, 'replacement', { steps: 4, sides: ['before'] });
  await tech.tap('Steps');
  await tech.tap(/Review/);
  await expect(tech.text(/things to finish before you submit/)).toBeVisible();
  await expect(tech.text('The after photo is missing.')).toBeVisible();
  await expect(tech.button('Submit')).toBeDisabled();
});

test('check 5: a far GPS capture is flagged', async ({ signIn }) => {
  const tech = await signIn('tech');
  await tech.moveTo(12.97 + 0.007195);
  await startJob(tech, 'Sunrise Provisions');
  await fillForm(tech, 'recce');
  await submitForm(tech);
  await expect(tech.button(/Sunrise Provisions/)).toContainText('Synced');
  const supervisor = await signIn('supervisor');
  await supervisor.tap('Region');
  await supervisor.page.getByRole('radio', { name: 'Bengaluru' }).click();
  await supervisor.tap(/Sunrise Provisions/);
  await expect(supervisor.button('Approve')).toBeVisible();
  await expect(supervisor.text('Off-site: 800 m from the outlet')).toBeVisible();
});

test('check 6: a return needs a remark and reopens the job', async ({ signIn }) => {
  const supervisor = await signIn('supervisor');
  await supervisor.tap(/Lakeview Stores.*Demo Technician ·/);
  await supervisor.tap('Return');
  await supervisor.tap('Send back');
  await expect(supervisor.text('Say what must be corrected.')).toBeVisible();
  await supervisor.page.getByRole('textbox', { name: 'Remark' }).fill('Retake the plate');
  await supervisor.tap('Send back');
  await expect(supervisor.button('Sync now')).toBeVisible();
  const tech = await signIn('tech');
  await tech.tab('Returned');
  await expect(tech.button(/Lakeview Stores/)).toContainText('Retake the plate');
});

test('check 7: an approved job is read-only', async ({ signIn }) => {
  const tech = await signIn('tech');
  await tech.tab('Submitted');
  await tech.tap(/Garden Eatery/);
  await tech.tap('View answers');
  await expect(tech.text('This job is approved and cannot be changed.')).toBeVisible();
  await expect(tech.text('Can proceed')).toBeVisible();
  await expect(tech.page.getByRole('textbox').or(tech.page.getByRole('radio')).filter({ visible: true })).toHaveCount(
    0,
  );
});

test('check 11: a denied camera is explained', async ({ signIn }) => {
  const tech = await signIn('tech', { permissions: ['geolocation'] });
  await startJob(tech, 'City Chemist');
  await tech.tap('Add photo');
  await expect(tech.text('The camera is not allowed')).toBeVisible();
  await tech.text('Open settings').click();
  await expect(tech.text(/tap the icon beside the address/)).toBeVisible();
});

test('check 8: an offline voice clip is queued, sent and played', async ({ signIn, server }) => {
  const tech = await signIn('tech');
  await tech.tap(/Sunrise Provisions/);
  await tech.setOffline(true);
  await tech.tap('Message about this job');
  await tech.button('Hold to record').hover();
  await tech.page.mouse.down();
  await expect(tech.text('0:10')).toBeVisible();
  await tech.page.mouse.up();
  await expect(tech.page.getByTestId('message')).toContainText('Sending');
  await tech.setOffline(false);
  await expect(tech.page.getByTestId('message')).toContainText('Sent');

  const ops = await signIn('ops');
  await ops.tap(/Sunrise Provisions.*Voice clip/);
  await ops.tap('Play');
  await expect(ops.text(/^0:0[1-9] \/ 0:1[01]/)).toBeVisible();
  const clip = await server.services.db
    .selectFrom('media_items')
    .selectAll()
    .where('kind', '=', 'voice')
    .executeTakeFirstOrThrow();
  expect(clip).toMatchObject({ mime: 'audio/mpeg', lat: null });
});

test('check 9: a cached document opens offline', async ({ signIn }) => {
  const supervisor = await signIn('supervisor');
  const drawnPage = (name) => supervisor.page.getByRole('img', { name }).locator('canvas');
  await supervisor.tab('Documents');
  await supervisor.tap(/Cooler service guide/);
  await expect(drawnPage('Page 1 of 3')).toBeVisible();
  await supervisor.tap('Back');
  await supervisor.setOffline(true);
  await supervisor.restart();
  await supervisor.tab('Documents');
  await expect(supervisor.text(/Available when online/)).toBeVisible();
  await supervisor.picture('documents');
  await supervisor.tap(/Cooler service guide.*On this phone/);
  await supervisor.tap('Next page');
  await expect(drawnPage('Page 2 of 3')).toBeVisible();
  await expect
    .poll(() =>
      drawnPage('Page 2 of 3').evaluate((canvas) => {
        const { data } = canvas.getContext('2d').getImageData(0, 0, canvas.width, canvas.height);
        return data.filter((value) => value < 128).length;
      }),
    )
    .toBeGreaterThan(1000);
  await supervisor.picture('document');
});

test('check 10: a language switch falls back to English', async ({ signIn, server }) => {
  const title = { en: 'Arrive', hi: 'पहुँचें' };
  await server.publish('amc', [
    { id: 'arrive', title, fields: [{ key: 'note', kind: 'text', label: { en: 'Not translated' }, required: false }] },
  ]);
  const session = await sessionOf(server, 'tech');
  await server.addJob(session, await server.addOutlet({ name: 'Aaa Shop', region: 'Bengaluru' }), {
    scheduledDate: '2020-01-01',
  });
  const tech = await signIn('tech');
  await tech.tab('Settings');
  await tech.tap(/English/);
  await tech.page.getByRole('radio', { name: 'हिन्दी' }).click();
  await expect(tech.page.getByRole('heading', { name: hindi.tabs.settings })).toBeVisible();
  await tech.restart();
  await tech.tap(/Aaa Shop/);
  await tech.tap(hindiJobs.detail.start);
  await expect(tech.page.getByRole('heading', { name: title.hi })).toBeVisible();
  await expect(tech.text('Not translated')).toBeVisible();
});
