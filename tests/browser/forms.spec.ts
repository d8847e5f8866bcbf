import { expect } from '@playwright/test';
import { test } from './support/devices.ts';
import { fillForm, startJob, submitForm } from './support/form.ts';

const OUTLETS = {
  recce: 'Sunrise Provisions',
  installation: 'Lotus Bakery',
  deployment: 'Green Leaf Mart',
  amc: 'City Chemist',
  changeover: 'Highway Fuels',
  refurbishment: 'Corner Tea Stall',
  relocation: 'Royal Sweets',
  replacement: 'Daily Fresh',
};

for (const [jobType, outlet] of Object.entries(OUTLETS)) {
  test(`the ${jobType} form is filled in, submitted and accepted`, async ({ signIn }) => {
    const tech = await signIn('tech');
    await startJob(tech, outlet);
    await fillForm(tech, jobType);
    await submitForm(tech);
    await expect(tech.button(new RegExp(outlet))).toContainText(/Submitted.*Synced/);
  });
}

test("the browser's back button asks before it drops a photo", async ({ signIn }) => {
  const tech = await signIn('tech');
  await startJob(tech, 'City Chemist');
  await tech.tap('Add photo');
  await tech.tap('Take photo');
  await tech.button('Use photo').waitFor();
  await tech.page.evaluate(() => history.back());
  await tech.tap('Stay');
  await tech.tap('Use photo');
  await expect(tech.button('Enlarge: Photo 1')).toBeVisible();
  await tech.tap('Close');
  await expect(tech.button('Continue')).toBeVisible();
});
