import { expect } from '@playwright/test';
import { test } from './support/devices.ts';

test('materials are drafted offline, returned, mended and approved', async ({ signIn }) => {
  const tech = await signIn('tech');
  const line = (number, label) => tech.page.getByTestId(`line-${number}`).getByLabel(label, { exact: true });
  await tech.tab('Materials');
  await tech.setOffline(true);
  await tech.tap('Add materials');
  await tech.page.getByLabel('Name, code or address').fill('Lotus');
  await tech.tap(/Lotus Bakery.*Installation/);
  await line(1, 'Material').fill('gask');
  await tech.picture('suggestion');
  await tech.tap('Door gasket (pcs)');
  await tech.tap('Submit');
  await expect(tech.text('Enter a number above 0.')).toBeVisible();
  await line(1, 'Quantity').fill('2');
  await tech.tap('Add an item');
  await line(2, 'Material').fill('Cable');
  await line(2, 'Quantity').fill('4,5');
  await tech.tap('m');
  await tech.tap('Add photo');
  await tech.tap('Take photo');
  await tech.tap('Use photo');
  await expect(tech.button('Enlarge: Photo')).toBeVisible();

  await tech.restart();
  await tech.tab('Settings');
  await expect(tech.button(/Lotus Bakery/)).toContainText('Saved on phone');
  await tech.picture('settings');
  await tech.tap(/Lotus Bakery/);
  await expect(line(2, 'Quantity')).toHaveValue('4.5');
  await tech.tap('Submit');
  await tech.setOffline(false);
  await expect(tech.text('Everything has been sent.')).toBeVisible();

  const supervisor = await signIn('supervisor', { viewport: { width: 360, height: 2000 } });
  await supervisor.tap(/Lotus Bakery.*Materials/);
  await expect(supervisor.text('4.5 m')).toBeVisible();
  await supervisor.tap('Return');
  await supervisor.page.getByRole('textbox', { name: 'Remark' }).fill('One gasket is enough');
  await supervisor.tap('Send back');

  await tech.tab('Materials');
  await expect(tech.button(/Lotus Bakery/)).toContainText('One gasket is enough');
  await tech.picture('list');
  await tech.tap(/Lotus Bakery/);
  await line(1, 'Quantity').fill('1');
  await tech.tap('Submit');
  await supervisor.tap(/Lotus Bakery.*Round 2/);
  await supervisor.tap('Approve');
  await expect(tech.button(/Lotus Bakery/)).toContainText(/Approved.*Synced/);

  await tech.tab('Settings');
  await tech.tap(/^Free space/);
  await expect(tech.button('Free space (0 MB)')).toBeDisabled();
});
