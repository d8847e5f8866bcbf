import type { Readable } from 'node:stream';
import { ById, JobFilter, Language, LIMITS, ROLES } from '@field-service/domain';
import type { FastifyInstance } from 'fastify';
import PQueue from 'p-queue';
import * as v from 'valibot';
import { ZipFile } from 'yazl';
import { todayOf } from '../calendar.ts';
import type { JobRow } from '../database/tables.ts';
import { route, sendAttachment } from '../http/route.ts';
import { streamFromDisk } from '../http/scratch-files.ts';
import { queryJobs } from '../jobs/job-list.ts';
import { requireJob } from '../jobs/job-record.ts';
import { findJob } from '../jobs/job-rows.ts';
import { findOutlet } from '../outlets/outlets.ts';
import { Refusal } from '../refusal.ts';
import type { Services } from '../services.ts';
import { canSeeWork } from '../sync/scope.ts';
import { makeReport } from './service-report.ts';

const InLanguage = v.object({ language: v.optional(Language, 'en') });

/** Made of nothing that a user typed but the letters and digits of the outlet's code. */
const fileNameOf = (job: { id: string; jobType: string; scheduledDate: string; outletCode: string }): string =>
  `${job.scheduledDate}_${job.outletCode.replace(/[^\w-]/g, '')}_${job.jobType}_${job.id}.pdf`;

export function reportRoutes(app: FastifyInstance, services: Services): void {
  const { db } = services;
  // One can gather its photos while the other is typeset.
  const making = new PQueue({ concurrency: 2 });
  const streamReport = (job: JobRow, language: Language): Promise<Readable> =>
    making.add(async () => streamFromDisk(await makeReport(services, job, language), services.settings.DATA_DIR));

  route(app, {
    method: 'GET',
    url: '/reports/:id',
    summary: 'The PDF service report of an approved job',
    access: ROLES,
    perMinute: 120,
    params: ById,
    query: InLanguage,
    async handle({ user, params, query, reply }) {
      const job = await findJob(db, params.id);
      if (!job || !canSeeWork(user, job, job.assigneeId, services.now()))
        throw new Refusal(404, 'not_found', 'There is no such job.');
      const outletCode = (await findOutlet(db, job.outletId))?.code ?? '';
      return sendAttachment(
        reply,
        fileNameOf({ ...job, outletCode }),
        'application/pdf',
        await streamReport(job, query.language),
      );
    },
  });

  route(app, {
    method: 'GET',
    url: '/api/reports/:language',
    summary: "A ZIP with the report of each approved job that the list's filter matches",
    access: ['ops'],
    perMinute: 20,
    params: InLanguage,
    query: JobFilter,
    async handle({ params, query, reply }) {
      const jobs = await queryJobs(db, query, todayOf(services))
        .where('status', '=', 'approved')
        .limit(LIMITS.reportsPerZip + 1)
        .execute();
      if (jobs.length === 0)
        throw new Refusal(404, 'not_found', 'None of these jobs is approved, so there is no report.');
      if (jobs.length > LIMITS.reportsPerZip)
        throw new Refusal(400, 'too_many', `More than ${LIMITS.reportsPerZip} approved jobs match. Narrow the list.`);
      const zip = new ZipFile();
      const output = zip.outputStream as Readable;
      zip.on('error', (error) => output.destroy(error));
      let current: Readable | undefined;
      output.on('close', () => current?.destroy());
      // Each is made only when the one before it has gone out.
      for (const job of jobs) {
        zip.addReadStreamLazy(fileNameOf(job), { compress: false }, (give) => {
          requireJob(db, job.id)
            .then((row) => streamReport(row, params.language))
            .then(
              (pdf) => {
                if (output.destroyed) return pdf.destroy();
                current = pdf.on('error', (error) => output.destroy(error));
                give(null, pdf);
              },
              (error) => output.destroy(error),
            );
        });
      }
      zip.end();
      return sendAttachment(reply, `reports-${todayOf(services)}.zip`, 'application/zip', output);
    },
  });
}
