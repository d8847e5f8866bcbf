import { readFile } from 'node:fs/promises';
import AxeBuilder from '@axe-core/playwright';
import { expect, type Page, test } from '@playwright/test';

type Server = { url: string; lastCode(email: string): string | undefined };

/** The back office as its user works it. */
export function officeOn(page: Page, server: Server) {
  const click = (name) => page.getByRole('button', { name, exact: true }).last().click();
  const field = (label) => page.getByRole('dialog').getByLabel(label, { exact: true }).first();

  async function askForCode(email, path = '') {
    await page.emulateMedia({ reducedMotion: 'reduce' });
    await page.goto(`${server.url}/office/${path}`);
    await page.getByLabel('E-mail').fill(email);
    await click('Send code');
    await expect(page.getByLabel('Six-digit code')).toBeVisible();
  }

  async function enterCode(email) {
    await expect.poll(() => server.lastCode(email)).toBeTruthy();
    await page.getByLabel('Six-digit code').fill(server.lastCode(email));
    await click('Sign in');
  }

  return {
    click,
    field,
    askForCode,
    enterCode,
    open: (name) => page.getByRole('link', { name, exact: true }).first().click(),
    section: (name) => page.getByRole('region', { name, exact: true }),

    async signIn(path = '') {
      await askForCode('ops@example.com', path);
      await enterCode('ops@example.com');
      await expect(page.getByRole('navigation')).toBeVisible();
    },

    async pick(label, name) {
      await field(label).press('ArrowDown');
      await page.getByRole('option', { name }).click();
      await page.getByRole('dialog').getByRole('heading').click();
    },

    async save(action = 'Save') {
      await click(action);
      await expect(page.getByRole('dialog')).toBeHidden();
    },

    async upload(button, name, content) {
      const chooser = page.waitForEvent('filechooser');
      await click(button);
      await (await chooser).setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) });
    },

    async download(button, choice?) {
      const saved = page.waitForEvent('download');
      await click(button);
      if (choice) await page.getByRole('menuitem', { name: choice }).click();
      return readFile(await (await saved).path());
    },

    /** Only colours differ in the dark, so only they are checked twice. */
    async checkAccess(name) {
      await expect(page.getByRole('status', { name: 'Loading' })).toHaveCount(0);
      for (const colorScheme of ['dark', 'light'] as const) {
        await page.emulateMedia({ colorScheme });
        await expect(page.locator('html')).toHaveAttribute('data-mantine-color-scheme', colorScheme);
        if (process.env.SCREENSHOTS)
          await page.screenshot({
            path: test.info().outputPath(`${name}-${colorScheme}.png`),
            fullPage: true,
            animations: 'disabled',
          });
        const axe = new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ['violations'] });
        const { violations } = await (colorScheme === 'dark'
          ? axe.withRules(['color-contrast', 'link-in-text-block'])
          : axe
        ).analyze();
        const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
        expect.soft(serious.map(({ id, nodes }) => `${name}, ${colorScheme}, ${id}: ${nodes[0].html}`)).toEqual([]);
      }
    },
  };
}
