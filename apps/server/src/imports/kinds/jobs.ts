import type { JobType } from '@field-service/domain';
import { isForStandingUnit, JOB_TYPES, normalSerial, plainName } from '@field-service/domain';
import { idFrom } from '../../database/lasting-id.ts';
import type { NewJob } from '../../jobs/job-rows.ts';
import { createJobs, hasHeld } from '../../jobs/job-rows.ts';
import { findSoleUnits } from '../../outlets/equipment.ts';
import type { TemplateRef } from '../../templates/templates.ts';
import { getLatestTemplate } from '../../templates/templates.ts';
import { findTechnicians } from '../../users/users.ts';
import { badRow, isBlank, readCode, readDate, readKeyword } from '../cells.ts';
import type { Importer } from '../importer.ts';
import { findOutletsByCode } from '../importer.ts';

type Item = { outletCode: string; jobType: JobType; technician: string; scheduledDate: string; serialKey: string };

/** The id follows from the visit, which is what makes a second import harmless. */
const idOf = ({ outletCode, jobType, scheduledDate, serialKey }: Item): string =>
  idFrom('import', outletCode, jobType, scheduledDate, serialKey);

export const jobImporter: Importer<'jobs', Item, NewJob> = {
  read: ({ outlet, type, technician, date, serial }, dateOrder) => ({
    outletCode: readCode(outlet, 'outlet'),
    jobType: readKeyword(type, 'type', JOB_TYPES, { sitesurvey: 'recce', survey: 'recce', maintenance: 'amc' }),
    technician: plainName(technician),
    scheduledDate: readDate(date, dateOrder),
    serialKey: isBlank(serial) ? '' : normalSerial(readCode(serial, 'serial')),
  }),
  keyOf: idOf,
  async planner(db, items) {
    const outletOf = await findOutletsByCode(
      db,
      items.map(({ outletCode }) => outletCode),
    );
    const outletIds = db
      .selectFrom('outlets')
      .select('id')
      .where(
        'code',
        'in',
        items.map(({ outletCode }) => outletCode),
      );
    const technicians = await findTechnicians(db);
    const byEmail = Map.groupBy(technicians, ({ email }) => email);
    const byName = Map.groupBy(technicians, ({ name }) => plainName(name));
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
    const soleUnits = await findSoleUnits(
      db,
      (await outletIds.execute()).map(({ id }) => id),
    );
    const jobs = await db
      .selectFrom('jobs')
      .select(['id', 'assigneeId', 'formerAssignees'])
      .where('id', 'in', items.map(idOf))
      .execute();
    const stored = new Map(jobs.map((job) => [job.id, job]));
    return (item) => {
      const { jobType, scheduledDate, serialKey } = item;
      const outlet = outletOf(item.outletCode);
      const [technician, namesake] = byEmail.get(item.technician) ?? byName.get(item.technician) ?? [];
      const template = templates.get(jobType);
      const unit = units.find((candidate) => candidate.serialKey === serialKey);
      if (!technician) throw badRow(`technician: no active technician has the e-mail or name "${item.technician}".`);
      if (namesake) throw badRow(`technician: several are named ${technician.name}. Give the e-mail address.`);
      if (!template) throw badRow(`type: publish a form for ${jobType} jobs first.`);
      if (serialKey && !unit) throw badRow(`serial: no unit has the serial "${serialKey}".`);
      const known = stored.get(idOf(item));
      if (known && !hasHeld(known, technician.id))
        throw badRow('This job exists for another technician. Reassign it in the Jobs list.');
      if (known) return { name: outlet.name, action: 'unchanged' };
      const equipmentId = unit?.id ?? (isForStandingUnit(jobType) ? soleUnits.get(outlet.id) : null) ?? null;
      const record = { id: idOf(item), outlet, template, equipmentId, assigneeId: technician.id, scheduledDate };
      return {
        name: outlet.name,
        action: 'create',
        record,
        detail: `${jobType}, ${scheduledDate}, ${technician.name}`,
      };
    };
  },
  create: createJobs,
  // A job is changed in the Jobs list, which knows what has been done on it.
  update: async () => {},
};
