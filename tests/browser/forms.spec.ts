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
