import {
  describeIssues,
  type Equipment,
  type FormTemplate,
  type JobType,
  normalSerial,
  type Outlet,
  type Point,
  PushedOutlet,
} from '@field-service/domain';
import * as v from 'valibot';
import { Failure } from '../failure.ts';
import type { Device } from '../phone.ts';
import { inAnyCase } from '../store/any-case.ts';
import { UNREVIEWED } from '../store/schema.ts';
import { type Edits, type Live, selectIds } from '../store/store.ts';

export type NewOutlet = {
  name: string;
  regionId: string;
  addressText: string;
  pin: (Point & { accuracyM?: number }) | null;
};

export type UnplannedJob = {
  outlet: string | NewOutlet;
  jobType: JobType;
  equipmentId: string | null;
  scheduledDate: string;
};

/** Starts a job that nobody assigned, at a known outlet or at one that is added with it. Returns the job's id. */
export function startUnplannedJob(
  device: Device,
  { outlet: place, jobType, equipmentId, scheduledDate }: UnplannedJob,
): Promise<string> {
  const { store, memory, platform } = device;
  const { user } = device.status.get();

  function addOutlet(edits: Edits, { pin, ...given }: NewOutlet): Outlet {
    const parsed = v.safeParse(PushedOutlet, { ...given, ...pin, id: platform.randomId() });
    if (!parsed.success) throw new Failure('invalid', describeIssues(parsed.issues));
    edits.put('outlets', { ...parsed.output, visits: '[]', hidden: 0 });
    return parsed.output;
  }

  return store.write(async (edits) => {
    const outlet = typeof place === 'string' ? await store.get('outlets', place) : addOutlet(edits, place);
    if (!outlet || !user.regionIds.includes(outlet.regionId))
      throw new Failure('not_your_region', 'You can start jobs only at the outlets of your regions.');
    const [template] = await store.select<FormTemplate>(
      'select id, version from form_templates where jobType = ? order by version desc limit 1',
      jobType,
    );
    if (!template) throw new Failure('unknown_template', "This job's form has not reached the phone yet.");
    const id = platform.randomId();
    edits.put('jobs', {
      ...UNREVIEWED,
      id,
      jobType,
      equipmentId,
      scheduledDate,
      outletId: outlet.id,
      regionId: outlet.regionId,
      assigneeId: user.id,
      assigneeName: user.name,
      templateId: template.id,
      templateVersion: template.version,
      firstRound: 1,
      currentStep: 0,
      flags: '[]',
      fieldNotes: '{}',
      returnedAnswers: null,
      effect: null,
      faults: null,
      clockErrorMs: null,
      seal: null,
      deviceId: memory.current.deviceId,
      rev: memory.nextRev(),
      updatedAt: device.now(),
    });
    return id;
  });
}

export function observeUnitsAt({ store }: Device, outletId: string): Live<Equipment[]> {
  return store.observe(['equipment'], () =>
    store.select<Equipment>('select * from equipment where outletId = ? and not hidden order by serial', outletId),
  );
}

/** What a scanned code leads to: a unit, if the phone knows its serial, and the user's open job on it or its outlet. */
export async function findByScan(
  { store }: Device,
  code: string,
): Promise<{ unit: Equipment; jobId: string | null } | null> {
  const [unit] = await store.select<Equipment>(
    "select * from equipment where replace(replace(serial, ' ', ''), '-', '') glob ?",
    inAnyCase(normalSerial(code)),
  );
  if (!unit) return null;
  const [jobId = null] = await selectIds(
    store,
    `select id from jobs where (equipmentId = ?1 or (equipmentId is null and outletId = ?2)) and status in ('assigned', 'draft', 'returned') and not hidden
     order by equipmentId is null, scheduledDate`,
    unit.id,
    unit.outletId,
  );
  return { unit, jobId };
}
