// Sets the scene through the server and the real client, for tests whose subject comes later.

import type { JobType, Session } from '@field-service/domain';
import type { TestServer } from '@field-service/server/testing';
import { startSession } from '../../../apps/server/src/auth/sessions.ts';
import { sendSampleVisit, type Visit } from '../../../apps/server/src/demo/sample-visit.ts';
import { addDocument } from '../../../apps/server/src/documents/documents.ts';
import { toUser } from '../../../apps/server/src/users/users.ts';

export async function sessionOf(server: TestServer, name: string): Promise<Session> {
  const { db, install } = server.services;
  const user = toUser(
    await db.selectFrom('users').selectAll().where('email', '=', `${name}@example.com`).executeTakeFirstOrThrow(),
  );
  return { user, token: await startSession(server.services, user.id), serverId: install.serverId };
}

/** The first technician's job at an outlet. */
export function jobAt(server: TestServer, outletName: string) {
  return server.services.db
    .selectFrom('jobs')
    .innerJoin('outlets', 'outlets.id', 'outletId')
    .selectAll('jobs')
    .select(['lat', 'lng', 'code'])
    .where('name', '=', outletName)
    .where('code', 'like', 'BEN-%')
    .executeTakeFirstOrThrow();
}

/** Submits that job with sample answers. `more` may give the place, the serial or the bytes of photos. */
export async function submitAt(server: TestServer, outletName: string, more: Partial<Visit> = {}) {
  const job = await jobAt(server, outletName);
  const { user } = await sessionOf(server, 'tech');
  await sendSampleVisit(server.services, {
    job,
    author: user,
    place: { lat: job.lat ?? 0, lng: job.lng ?? 0 },
    serial: `VC-${job.code}`,
    submit: true,
    ...more,
  });
  await server.background.run();
  return job;
}

export const publishDocument = (server: TestServer, title: string, bytes: Buffer, jobTypes: JobType[] = []) =>
  addDocument(server.services, null, { title, jobTypes }, bytes);
