import { readFile } from 'node:fs/promises';
import { LANGUAGES } from '@field-service/domain';
import { expect } from '@playwright/test';
import { test } from './support/devices.ts';
import { jobAt } from './support/work.ts';

/** Text that is cut off by its own box or by the screen's edge. Rows that scroll sideways are left out. */
function findClipped() {
  const scrollsSideways = (element) =>
    element && (/auto|scroll/.test(getComputedStyle(element).overflowX) || scrollsSideways(element.parentElement));
  return [...document.querySelectorAll('[dir="auto"]:not(input, textarea)')]
    .filter((text) => {
      const box = text.getBoundingClientRect();
      if (!text.checkVisibility() || box.width === 0 || text.closest('[aria-hidden="true"]')) return false;

      const outside = (box.right > innerWidth + 1 || box.left < -1) && !scrollsSideways(text.parentElement);
      return outside || text.scrollWidth > text.clientWidth + 1;
    })
    .map((text) => text.textContent);
}

for (const language of ['hi', 'bn', 'ta', 'es']) {
  test(`nothing is clipped at 360 px in ${language}`, async ({ signIn, server }) => {
    const words = async (file) =>
      JSON.parse(await readFile(`apps/mobile/src/locales/${language}/${file}.json`, 'utf8'));
    const draft = await jobAt(server, 'Station Canteen');
    const waiting = await jobAt(server, 'Market Juice Bar');
    const { id: materialsId } = await server.services.db
      .selectFrom('material_submissions')
      .select('id')
      .where('jobId', '=', (await jobAt(server, 'Garden Eatery')).id)
      .executeTakeFirstOrThrow();
    const screens = {
      tech: {
        jobs: 'Lotus Bakery',
        [`jobs/${draft.id}`]: 'BEN-109',
        [`jobs/${draft.id}/form`]: '12.98600',
        [`jobs/${waiting.id}/form`]: '12.99720',
        materials: 'Garden Eatery',
        [`materials/${materialsId}`]: 'Copper tube',
        messages: 'Temple Road',
        documents: 'Cooler service',
        settings: 'tech@example.com',
      },
      supervisor: { qc: 'Lakeview', [`qc/${waiting.id}`]: 'Demo Technician' },
    };
    for (const [name, paths] of Object.entries(screens)) {
      const device = await signIn(name);
      await device.tab('Settings');
      await device.tap(/English/);
      await device.page.getByRole('radio', { name: LANGUAGES[language] }).click();
      await expect(device.text((await words('settings')).allSent)).toBeVisible();
      for (const [index, [path, shown]] of Object.entries(paths).entries()) {
        await device.page.goto(`${server.url}/app/${path}`);
        await expect(device.text(shown)).toBeVisible();
        await device.picture(`${name}-${index}`);
        expect.soft(await device.page.evaluate(findClipped), path).toEqual([]);
      }
    }
  });
}
