import { isForStandingUnit, JOB_TYPES, type JobType, normalSerial, plainName, type User } from '@field-service/domain';
import { idFrom } from '../../database/lasting-id.ts';
import type { Db } from '../../database/tables.ts';
import { createJobs, hasHeld, type NewJob } from '../../jobs/job-rows.ts';
import { findSoleUnits } from '../../outlets/equipment.ts';
import { getLatestTemplate, type TemplateRef } from '../../templates/templates.ts';
import { findTechnicians } from '../../users/users.ts';
import { badRow, readCode, readDate, readKeyword } from '../cells.ts';
import { findNamedOutlets, type Importer } from '../importer.ts';

type Item = {
  outletCode: string;
  jobType: JobType;
  technician: string;
  scheduledDate: string;
  serialKey: string;
  jobId: string;
};

const TYPE_WORDS: Record<string, JobType> = {
  sitesurvey: 'recce',
  survey: 'recce',
  install: 'installation',
  maintenance: 'amc',
  preventivemaintenance: 'amc',
  pm: 'amc',
  amcvisit: 'amc',
};

/** The id follows from the row, so that a second import is harmless even after the job was rescheduled. */
const idOf = ({ outletCode, jobType, scheduledDate, serialKey, jobId }: Item): string =>
  idFrom('import', outletCode, jobType, scheduledDate, serialKey, jobId);

async function technicianFinder(db: Db): Promise<(emailOrName: string) => User> {
  const technicians = await findTechnicians(db);
  const byEmail = Map.groupBy(technicians, ({ email }) => email);
  const byName = Map.groupBy(technicians, ({ name }) => plainName(name));
  return (emailOrName) => {
    const [technician, namesake] = byEmail.get(emailOrName) ?? byName.get(emailOrName) ?? [];
    if (!technician) throw badRow(`technician: no active technician has the e-mail or name "${emailOrName}".`);
    if (namesake) throw badRow(`technician: several are named ${technician.name}. Give the e-mail address.`);
    return technician;
  };
}

/** The jobs that these rows could mean. */
function findKnownJobs(db: Db, items: Item[], outletIds: string[]) {
  return db
    .selectFrom('jobs')
    .innerJoin('users', 'users.id', 'assigneeId')
    .select([
      'jobs.id',
      'outletId',
      'jobType',
      'scheduledDate',
      'status',
      'equipmentId',
      'assigneeId',
      'formerAssignees',
      'email',
      'name',
    ])
    .where((job) =>
      job.or([
        job(
          'jobs.id',
          'in',
          items.map(({ jobId }) => jobId),
        ),
        job('outletId', 'in', ['', ...outletIds]),
      ]),
    )
    .execute();
}

export const jobImporter: Importer<'jobs', Item, NewJob> = {
  read: ({ outlet, type, technician, date, serial, jobId }, { dateOrder }) => ({
    outletCode: readCode(outlet, 'outlet'),
    jobType: readKeyword(type, 'type', JOB_TYPES, TYPE_WORDS),
    technician: plainName(technician),
    scheduledDate: readDate(date, dateOrder),
    serialKey: normalSerial(readCode(serial, 'serial')),
    jobId,
  }),
  keyOf: idOf,
  async planner(db, items) {
    const { outletOf, outletIds } = await findNamedOutlets(
      db,
      items.map(({ outletCode }) => outletCode),
    );
    const technicianOf = await technicianFinder(db);
    const templates = new Map<JobType, TemplateRef | undefined>();
    for (const jobType of new Set(items.map((item) => item.jobType)))
      templates.set(jobType, await getLatestTemplate(db, jobType));
    const units = await db
      .selectFrom('equipment')
      .select(['id', 'serialKey'])
      .where(
        'serialKey',
        'in',
        items.map(({ serialKey }) => serialKey),
      )
      .execute();
    const soleUnits = await findSoleUnits(db, outletIds);
    const known = await findKnownJobs(db, items, outletIds);
    const byId = new Map(known.map((job) => [job.id, job]));
    const byOutlet = Map.groupBy(known, (job) => job.outletId);
    const planned = new Map<string, string>();

    return (item) => {
      const { jobType, scheduledDate, serialKey } = item;
      const outlet = outletOf(item.outletCode);
      const unchanged = { name: outlet.name, action: 'unchanged' } as const;
      const alike = (byOutlet.get(outlet.id) ?? []).filter(
        (job) => job.jobType === jobType && job.scheduledDate === scheduledDate,
      );
      const exported = byId.get(item.jobId);
      if (exported) {
        if (alike.includes(exported) && [exported.email, plainName(exported.name)].includes(item.technician))
          return unchanged;
        throw badRow(
          'This job exists with other values. Change it in the Jobs list, or empty its id to add a new one.',
        );
      }

      const technician = technicianOf(item.technician);
      const template = templates.get(jobType);
      const unit = units.find((candidate) => candidate.serialKey === serialKey);
      if (!template) throw badRow(`type: publish a form for ${jobType} jobs first.`);
      if (serialKey && !unit) throw badRow('serial: no unit has this serial. Import the equipment first.');
      const equipmentId = unit?.id ?? (isForStandingUnit(jobType) ? soleUnits.get(outlet.id) : null) ?? null;
      const id = idOf({ ...item, outletCode: outlet.code });
      const imported = byId.get(id);
      const same = imported
        ? [imported]
        : alike.filter((job) => job.status !== 'cancelled' && job.equipmentId === equipmentId);
      if (same.some((job) => hasHeld(job, technician.id))) return unchanged;
      if (imported?.status === 'cancelled')
        throw badRow(
          'This job was imported before, and has been cancelled. Give it another date, or add it in the Jobs list.',
        );
      if (same.length > 0) throw badRow('This job exists for another technician. Reassign it in the Jobs list.');
      // Two rows can spell one visit differently: by code and by name, or with and without its serial.
      const visit = JSON.stringify([outlet.id, jobType, scheduledDate, equipmentId, item.jobId]);
      if (planned.get(visit) === technician.id) return unchanged;
      if (planned.has(visit)) throw badRow('An earlier row gives this job to another technician.');
      planned.set(visit, technician.id);
      return {
        name: outlet.name,
        action: 'create',
        record: { id, outlet, template, equipmentId, assigneeId: technician.id, scheduledDate },
        detail: `${jobType}, ${scheduledDate}, ${technician.name}`,
        note: technician.regionIds.includes(outlet.regionId)
          ? undefined
          : "The outlet lies outside the technician's regions",
      };
    };
  },
  create: createJobs,
  // A job is changed in the Jobs list, which knows what has been done on it.
  update: async () => {},
};
