import {
  answerText,
  type FieldDef,
  type Flag,
  type JobFilter,
  mediaIdsOf,
  readValue,
  visibleForm,
} from '@field-service/domain';
import { type RawBuilder, sql } from 'kysely';
import { localTime, todayOf } from '../calendar.ts';
import { readBatches } from '../database/lists.ts';
import type { Db } from '../database/tables.ts';
import { dateColumnOf, queryJobs } from '../jobs/job-list.ts';
import { getOutletNames } from '../jobs/job-record.ts';
import { readStoredAnswers, valuesOf } from '../jobs/stored-answers.ts';
import type { Services } from '../services.ts';
import { getSteps } from '../templates/templates.ts';
import type { Batches, Cell } from './spreadsheets.ts';

const HEADINGS = [
  'Job id',
  'Outlet',
  'Outlet code',
  'Region',
  'Job type',
  'Date',
  'Technician',
  'Technician email',
  'Serial',
  'Status',
  'Round',
  'Form version',
  'Submitted',
  'Decided',
  'Approved',
  'QC remark',
  'Flags',
  'Equipment change',
];

/** Files are counted; they are in the job's report. */
function cellOf(field: FieldDef, value: unknown, outletNames: Record<string, string>): Cell {
  if (value === null) return null;
  if (field.kind === 'number') return readValue('number', value);
  if (field.kind === 'checkbox') return value === true ? 'Yes' : 'No';
  if (field.kind === 'outlet') return outletNames[String(value)] ?? null;
  return answerText(field, value, 'en') ?? (mediaIdsOf(field, value).length || null);
}

/** A column for each field key of the forms that these jobs use, headed as its newest version words it. */
async function getAnswerColumns(
  db: Db,
  jobs: ReturnType<typeof queryJobs>,
  date: RawBuilder<unknown>,
): Promise<Map<string, string>> {
  const used = new Set(['']);
  for await (const batch of readBatches(jobs.clearSelect().select(['id', 'templateId']), { key: date, order: 'asc' }))
    for (const { templateId } of batch) used.add(templateId);
  const columns = new Map<string, string>();
  for (const { id } of await db
    .selectFrom('form_templates')
    .select('id')
    .where('id', 'in', [...used])
    .orderBy('jobType')
    .orderBy('version')
    .execute()) {
    for (const { key, label, unit } of (await getSteps(db, id)).flatMap((step) => step.fields))
      columns.set(key, `${label.en}${unit ? `, ${unit}` : ''} [${key}]`);
  }
  return columns;
}

export async function* exportJobs(services: Services, filter: JobFilter): Batches {
  const { db } = services;
  const timeZone = services.timeZone();
  const jobs = queryJobs(db, filter, todayOf(services));
  const date = sql.ref(dateColumnOf(filter));
  const columns = await getAnswerColumns(db, jobs, date);
  const keys = [...columns.keys()];
  const when = (time: number | null): Cell => (time === null ? null : { date: localTime(time, timeZone) });
  yield [[...HEADINGS, ...columns.values()]];

  const whole = jobs
    .select(['templateId', 'round', 'firstRound', 'submittedAt', 'decidedAt', 'qcRemark', 'flags', 'effect', 'answers'])
    .select(({ selectFrom }) => [
      selectFrom('users').select('email').whereRef('users.id', '=', 'jobs.assigneeId').as('email'),
      selectFrom('equipment').select('serial').whereRef('equipment.id', '=', 'jobs.equipmentId').as('serial'),
    ]);
  for await (const batch of readBatches(whole, { key: date, order: filter.order })) {
    const rows: Cell[][] = [];
    for (const job of batch) {
      const steps = await getSteps(db, job.templateId);
      const { fields, answers } = visibleForm(steps, valuesOf(readStoredAnswers(job)));
      const outletNames = await getOutletNames(db, steps, [answers]);
      const cells = new Map(fields.map((field) => [field.key, cellOf(field, answers[field.key], outletNames)]));
      const flags = [...new Set((JSON.parse(job.flags) as Flag[]).map(({ code }) => code))].join('; ');
      rows.push([
        job.id,
        job.outletName,
        job.outletCode,
        job.regionName,
        job.jobType,
        { date: job.scheduledDate },
        job.assigneeName,
        job.email,
        job.serial,
        job.status,
        job.round - job.firstRound + 1,
        job.templateVersion,
        when(job.submittedAt),
        when(job.decidedAt),
        job.approvedOn && { date: job.approvedOn },
        job.qcRemark,
        flags || null,
        JSON.parse(job.effect ?? '{}').state ?? null,
        ...keys.map((key) => cells.get(key) ?? null),
      ]);
    }
    yield rows;
  }
}
