// A real server on a loopback port with its own folder, and shortcuts to fill it.
import { randomUUID } from 'node:crypto';
import type { JobType, Outlet, Role, Session, Step, User } from '@field-service/domain';
import { startSession } from '../auth/sessions.ts';
import { restoreBackup } from '../backup/restore.ts';
import { createJobs, findJob } from '../jobs/job-rows.ts';
import { createOutlets } from '../outlets/outlets.ts';
import { ensureRegion } from '../outlets/regions.ts';
import { startServer } from '../server.ts';
import { openServices } from '../services.ts';
import { readSettings } from '../settings.ts';
import { getLatestTemplate, publishTemplate } from '../templates/templates.ts';
import { addUser } from '../users/users.ts';
import { createTestStorage } from './storage.ts';

export { verifyRecords } from '../audit/verify.ts';
export { takeBackup } from '../backup/backup.ts';
export { seedDemo } from '../demo/seed.ts';
export { readWhole } from '../files/file-store.ts';
export { cancelJob, reassignJob } from '../jobs/assignment.ts';
export { STARTER_FORMS } from '../templates/starters/forms.ts';
export { createTestStorage, type TestStorage } from './storage.ts';

/** A form small enough to read in a test. */
export const SHORT_FORM: Step[] = [
  {
    id: 'arrive',
    title: { en: 'Arrive' },
    fields: [
      { key: 'gps', kind: 'gps', label: { en: 'Position' }, required: false },
      { key: 'photo', kind: 'photo', label: { en: 'Photo' }, required: false },
    ],
  },
  {
    id: 'measure',
    title: { en: 'Measure' },
    fields: [
      {
        key: 'volts',
        kind: 'number',
        label: { en: 'Volts' },
        required: true,
        min: 0,
        max: 480,
        healthy: [{ min: 207, max: 253 }],
      },
      { key: 'note', kind: 'text', label: { en: 'Note' }, required: false },
    ],
  },
];

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** The code in the last mail to an address, among the lines that a server printed. */
const lastCodeIn = (printed: string[], email: string) =>
  printed.findLast((line) => line.includes(` ${email}:`))?.match(/: (\d{6})/)?.[1] as string;

export const restoreInto = (environment: Record<string, string>, folder: string) =>
  restoreBackup(readSettings(environment), folder);

/** With `DATA_DIR` it opens the caller's installation. Otherwise it makes one, and removes it on closing. */
export async function startTestServer(environment: Record<string, string> = {}, now = Date.now) {
  const storage = environment.DATA_DIR ? null : await createTestStorage();
  const clock = { aheadMs: 0 };
  const printed: string[] = [];
  const settings = readSettings({ PORT: '0', LOG_LEVEL: 'error', ...storage?.environment, ...environment });
  const services = await openServices(settings, {
    now: () => now() + clock.aheadMs,
    print: (line) => printed.push(line),
  });
  const server = await startServer(services);
  const { write } = services;
  const regionId = async (name: string) => (await write((tx) => ensureRegion(tx, null, name))).id;
  const signIn = async (user: User): Promise<Session> => ({
    user,
    token: await startSession(services, user.id),
    serverId: services.install.serverId,
  });

  return {
    ...server,
    services,
    dataDir: settings.DATA_DIR,
    clock,
    signIn,
    lastCode: (email: string) => lastCodeIn(printed, email),

    async close() {
      await server.close();
      await storage?.remove();
    },

    /** Adds a user and signs them in. */
    async addUser(
      role: Role,
      { regions = ['North'], name = role as string, email = `${randomUUID()}@example.com` } = {},
    ): Promise<Session> {
      const regionIds = await Promise.all(regions.map(regionId));
      return signIn(await write((tx) => addUser(tx, null, { email, name, role, regionIds })));
    },

    async addOutlet({ region = 'North', ...given }: Partial<Outlet> & { region?: string } = {}): Promise<Outlet> {
      const id = randomUUID();
      const outlet = {
        id,
        name: 'Corner Shop',
        code: id.slice(0, 8),
        regionId: await regionId(region),
        lat: 12.97,
        lng: 77.59,
        addressText: '1 Market Road',
        ...given,
      };
      await write((tx) => createOutlets(tx, null, [outlet]));
      return outlet;
    },

    publish: (jobType: JobType, steps: Step[] = SHORT_FORM) => write((tx) => publishTemplate(tx, null, jobType, steps)),

    /** Assigns a job on the latest template of its type, and returns its id. */
    async addJob(
      assignee: Session,
      outlet: Outlet,
      { jobType = 'amc' as JobType, scheduledDate = '2027-01-06', equipmentId = null as string | null } = {},
    ): Promise<string> {
      const id = randomUUID();
      const template = await getLatestTemplate(services.db, jobType);
      if (!template) throw new Error(`Publish a ${jobType} template first.`);
      await write((tx) =>
        createJobs(tx, null, [{ id, outlet, template, equipmentId, assigneeId: assignee.user.id, scheduledDate }]),
      );
      return id;
    },

    async getJob(id: string) {
      const job = await findJob(services.db, id);
      if (!job) throw new Error(`No job ${id}`);
      return job;
    },

    /** Calls the API over HTTP: a POST if there is a body, unless `method` says otherwise. */
    async call(
      who: Pick<Session, 'token'> | null,
      path: string,
      json?: unknown,
      method = json === undefined ? 'GET' : 'POST',
    ) {
      const headers = {
        ...(who && { authorization: `Bearer ${who.token}` }),
        ...(json !== undefined && { 'content-type': 'application/json' }),
      };
      const response = await fetch(server.url + path, { method, headers, body: JSON.stringify(json) });
      return { status: response.status, body: await response.json() };
    },
  };
}
