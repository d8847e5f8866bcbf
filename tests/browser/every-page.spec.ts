// Opens every list and every record of the whole demo, and fails on any error that is shown or logged.
import { isWaitingForQc, JOB_TYPES, JobFilter } from '@field-service/domain';
import { startTestServer, type TestServer } from '@field-service/server/testing';
import { expect, type Page, test } from '@playwright/test';
import { seedWholeDemo } from '../../apps/server/src/demo/whole-demo.ts';
import { openDevice } from './support/device.ts';
import { QUICKLY, watchErrors } from './support/error-watch.ts';
import { officeOn } from './support/office.ts';
import { sessionOf } from './support/work.ts';

// These tests only look, so they share one demo.
test.describe.configure({ mode: 'default', timeout: 300_000 });
let server: TestServer;
test.beforeAll(async () => {
  server = await startTestServer();
  await seedWholeDemo(server.services);
  await server.background.run();
});
test.afterAll(() => server.close());

const rowsOf = (table) => server.services.db.selectFrom(table).selectAll().execute();
const idsOf = (rows) => rows.map(({ id }) => id).sort();

async function walkOffice(page: Page) {
  const office = officeOn(page, server);
  const watch = watchErrors(page, '[role="alert"]', /could not be shown|no such page/);
  await office.signIn();

  /** As the browser's Back and Forward do, which spares each page the loading of the whole office. */
  const goTo = (path: string) =>
    page.evaluate((address) => {
      history.pushState(null, '', address);
      dispatchEvent(new PopStateEvent('popstate'));
    }, `/office/${path}`);

  return {
    ...office,
    ...watch,
    async visit(path: string): Promise<void> {
      // A page shows its last record while the next one loads, so each is entered from an empty page.
      await goTo('nowhere');
      await page.waitForFunction(() => document.title.startsWith('There is no such page'), null, QUICKLY);
      await goTo(path);
      await page.waitForFunction(() => !document.title.startsWith('There is no such page'), null, QUICKLY);
      await watch.look();
    },
  };
}

test('in the back office, every list and record opens without an error', async ({ page }) => {
  const { visit, look, errors, click } = await walkOffice(page);
  const sections = await page.getByRole('navigation').locator('a[href^="/office"]').all();
  expect(sections.length).toBeGreaterThanOrEqual(10);
  for (const link of sections) await visit((await link.getAttribute('href')).replace(/^\/office\/?/, ''));
  for (const status of JobFilter.entries.status.wrapped.options) await visit(`jobs?status=${status}`);
  for (const list of ['jobs', 'materials']) await visit(`${list}?dateOf=approval`);

  for (const list of ['jobs', 'outlets', 'equipment']) {
    const records = await rowsOf(list);
    for (let number = 2; number <= Math.ceil(records.length / 50); number++) await visit(`${list}?page=${number}`);
    for (const { id } of records) await visit(`${list}/${id}`);
  }
  for (const jobType of JOB_TYPES) {
    await visit(`forms/${jobType}`);
    for (const name of ['Translations', 'Versions']) {
      await page.getByRole('tab', { name }).click();
      await look();
    }
  }
  // These records open in dialogs.
  for (const list of ['users', 'regions', 'documents']) {
    await visit(list);
    for (const { name, title } of await rowsOf(list)) {
      await click(name ?? title);
      await page.getByRole('dialog').waitFor();
      await look();
      await click('Back');
    }
  }
  expect(errors).toEqual([]);
});

test('every figure on the Overview equals the list that it opens', async ({ page }) => {
  const { visit, errors } = await walkOffice(page);
  const ops = await sessionOf(server, 'ops');
  const { months } = (await server.call(ops, '/api/dashboard')).body;
  expect(months.length).toBeGreaterThan(1);
  for (const month of ['', ...months]) {
    await visit(month && `?month=${month}`);
    const figures = await page.evaluate(() => {
      const sumOf = (cells: Iterable<Element>) => [...cells].reduce((sum, cell) => sum + Number(cell.textContent), 0);
      return [...document.querySelectorAll<HTMLAnchorElement>('main a[href*="status="]')].map((link) => ({
        list: link.search,
        count:
          link.textContent === 'See these jobs'
            ? sumOf(link.closest('section').querySelectorAll('td:last-child'))
            : Number.parseInt(link.firstChild.textContent, 10),
      }));
    });
    expect(figures.length).toBeGreaterThan(6);
    const listed = figures.map(async ({ list }) => ({
      list,
      count: (await server.call(ops, `/api/jobs${list}`)).body.total,
    }));
    expect(figures).toEqual(await Promise.all(listed));
  }

  await visit('');
  const waiting = (await rowsOf('jobs')).filter(isWaitingForQc).length;
  await page.getByRole('link', { name: `${waiting} Waiting for QC` }).click();
  await expect(page.getByText(`Found: ${waiting} jobs`)).toBeVisible();
  await expect(page.getByRole('combobox', { name: 'Status' })).toHaveValue('Waiting for QC');
  expect(errors).toEqual([]);
});

async function walkApp(name: string) {
  // So tall that a list draws all of its rows, and so coarse that this costs little.
  const viewport = { width: 360, height: 6000 };
  const device = await openDevice(server, { viewport, deviceScaleFactor: 0.2, reducedMotion: 'reduce' });
  const { page } = device;
  page.setDefaultNavigationTimeout(20_000);
  const watch = watchErrors(page, '[role="alert"], [aria-label="Not on this phone yet"]', /That did not work/);
  await device.signIn(`${name}@example.com`);
  // A tab that was left stays drawn behind the present one.
  const shown = (selector: string) => page.locator(`:is(${selector}):not([inert] *)`).filter({ visible: true });
  const { user } = await sessionOf(server, name);

  async function leave(): Promise<void> {
    const address = page.url();
    await shown('[aria-label="Back"], [aria-label="Close"]').first().dispatchEvent('click');
    await page.waitForURL((url) => url.href !== address);
  }

  /** Opens each row of a tab that holds one of `words`, and returns the ids of their records. */
  async function openRows(tab: string | RegExp, words: string[], inRecord = (_id: string) => watch.look()) {
    await device.tab(tab);
    await page.getByRole('tab', { name: tab, selected: true }).waitFor();
    await watch.look();
    const list = page.url();
    const rows = shown('[role="button"]').filter({ hasText: new RegExp(words.join('|')) });
    await rows.first().waitFor();
    const ids: string[] = [];
    for (const row of await rows.all()) {
      await row.dispatchEvent('click');
      await page.waitForURL((url) => url.href !== list);
      ids.push(new URL(page.url()).pathname.split('/').at(-1));
      await inRecord(ids.at(-1));
      await leave();
    }
    return ids.sort();
  }

  return {
    ...watch,
    device,
    user,
    leave,
    openRows,
    outlets: (await rowsOf('outlets')).map((outlet) => outlet.name),

    /** The tabs that roles share. It returns the conversations that it opened. */
    async openSharedTabs(): Promise<string[]> {
      if (user.role !== 'ops') {
        const documents = await rowsOf('documents');
        const titles = documents.map(({ title }) => title);
        expect(await openRows('Documents', titles)).toEqual(idsOf(documents));
      }
      await device.tab('Settings');
      await watch.look();
      const titles = (await rowsOf('conversations')).map(({ title }) => title);
      return openRows(/Messages/, [...titles, 'Operations']);
    },
    [Symbol.asyncDispose]: device.close,
  };
}

/** A file that is still on its way from another phone cannot be shown. */
const awaitsFiles = (work) => work.status === 'submitted' && !isWaitingForQc(work);

/** What the app rightly shows in red for a job or materials. */
const noticesOf = (work): RegExp =>
  new RegExp(
    [work.qcRemark, work.problem && 'Enter 480 or less', awaitsFiles(work) && 'Not on this phone yet', '^$']
      .filter(Boolean)
      .map((words) => words.replace('?', '\\?'))
      .join('|'),
    'i',
  );

test("in the app, all of a technician's lists and records open without an error", async () => {
  await using app = await walkApp('tech3');
  const { device, user, outlets, openRows, look, leave } = app;
  const jobs = (await rowsOf('jobs')).filter(({ assigneeId }) => assigneeId === user.id);
  const opened: string[] = [];
  for (const tab of [/Assigned/, /Drafts/, /Submitted/, /Returned/]) {
    const ids = await openRows(tab, outlets, async (id) => {
      const notices = noticesOf(jobs.find((job) => job.id === id));
      await look(notices);
      await device.text(/^(Start|Continue|Correct and resubmit|View answers)$/).dispatchEvent('click');
      await device.page.waitForURL(/\/form/);
      await look(notices);
      await leave();
    });
    opened.push(...ids);
  }
  expect(opened.sort()).toEqual(idsOf(jobs));

  const materials = (await rowsOf('material_submissions')).filter(({ submitterId }) => submitterId === user.id);
  const inMaterials = (id) => look(noticesOf(materials.find((sheet) => sheet.id === id)));
  expect(await openRows('Materials', outlets, inMaterials)).toEqual(idsOf(materials));
  expect(await app.openSharedTabs()).toHaveLength(2);
  expect(app.errors).toEqual([]);
});

test("in the app, all of a supervisor's lists and records open without an error", async () => {
  await using app = await walkApp('supervisor2');
  const { user, outlets, openRows } = app;
  const ofRegion = async (table) => (await rowsOf(table)).filter(({ regionId }) => user.regionIds.includes(regionId));
  const [jobs, materials] = [await ofRegion('jobs'), await ofRegion('material_submissions')];
  expect(await openRows(/Waiting/, outlets)).toEqual(idsOf([...jobs, ...materials].filter(isWaitingForQc)));
  expect(await openRows(/Held/, outlets)).toEqual(
    idsOf(jobs.filter((job) => JSON.parse(job.effect)?.state === 'held')),
  );
  expect(await openRows(/Decided/, outlets)).toEqual(
    idsOf(jobs.filter(({ status }) => status === 'approved' || status === 'returned')),
  );
  expect(await app.openSharedTabs()).toHaveLength(2);
  expect(app.errors).toEqual([]);
});

test('in the app, every conversation opens for operations without an error', async () => {
  await using app = await walkApp('ops');
  expect(await app.openSharedTabs()).toEqual(idsOf(await rowsOf('conversations')));
  expect(app.errors).toEqual([]);
});
