import { canReopen, isWaitingForQc, JobRecord } from '@field-service/domain';
import { verifyRecords } from '@field-service/server/testing';
import * as v from 'valibot';
import { expect, test } from 'vitest';
import { DEMO_STATES } from '../../apps/server/src/demo/states.ts';
import { seedWholeDemo } from '../../apps/server/src/demo/whole-demo.ts';
import { useServer } from '../support/phones.ts';

test('the demo holds every state that a record can reach, and its records verify', async () => {
  const server = await useServer();
  const { services } = server;
  await seedWholeDemo(services);
  await server.background.run();
  const rows = (table) => services.db.selectFrom(table).selectAll().execute();
  const [jobs, late, units, materials, outlets, users, contracts, messages, drafts] = await Promise.all(
    'jobs late_work equipment material_submissions outlets users contracts messages form_drafts'.split(' ').map(rows),
  );
  const ops = await server.signIn(users.find(({ role }) => role === 'ops'));
  const records = await Promise.all(
    jobs.map(async ({ id }) => v.parse(JobRecord, (await server.call(ops, `/api/jobs/${id}`)).body)),
  );

  const held = {
    jobStatus: jobs.map(({ status }) => status),
    approvedJobType: records.filter(({ effect }) => effect?.state === 'applied').map(({ jobType }) => jobType),
    answeredKind: records.flatMap(({ steps, answers }) =>
      steps.flatMap(({ fields }) => fields.filter(({ key }) => key in answers).map(({ kind }) => kind)),
    ),
    failedVisit: records.map(({ answers }) => answers.visit_outcome),
    flag: records.flatMap(({ flags }) => flags.map(({ code }) => code)),
    effect: records.map(({ effect }) => effect?.state),
    clash: records.map(({ effect }) => effect?.clash),
    lateReason: late.map(({ reason }) => reason),
    lateState: late.map(({ state }) => state),
    unitStatus: units.map(({ status }) => status),
    unitFact: units.flatMap(({ facts }) => Object.keys(JSON.parse(facts))),
    materialsStatus: materials.map(({ status }) => status),
    fileKind: (await rows('media_items')).map(({ kind }) => kind),
    documentType: (await rows('documents')).map(({ mime }) => mime),
    role: users.map(({ role }) => role),
  };
  const missingMembers = Object.entries(DEMO_STATES).flatMap(([union, members]) =>
    members.filter((member) => !held[union].includes(member)).map((member) => `${union} ${member}`),
  );

  const { today } = (await server.call(ops, '/api/setup')).body;
  const cases = {
    'a job with files on their way': jobs.some(canReopen),
    'a job that is being mended': jobs.some((job) => job.status === 'draft' && job.returnedAnswers),
    'a resubmitted job': jobs.some((job) => isWaitingForQc(job) && job.round > job.firstRound),
    'a job reassigned after a return': records.some(
      ({ rounds }) => rounds[0]?.authorName !== rounds.at(-1)?.authorName,
    ),
    'a submission kept as a draft': jobs.some(({ problem }) => problem),
    'an overdue job': jobs.some((job) => job.status === 'assigned' && job.scheduledDate < today),
    'a job started in the field': jobs.some((job) => job.createdBy === job.assigneeId),
    'late work at another outlet': records.some(({ lateWork }) => lateWork.some(({ outletName }) => outletName)),
    'a follow-up': records.some(({ effect }) => effect?.state === 'applied' && effect.followUp),
    'a job on a later form': jobs.some(({ templateVersion }) => templateVersion > 1),
    "a deactivated technician's job": users.some(
      (user) => !user.active && jobs.some((job) => job.assigneeId === user.id),
    ),
    "a survey's placeholder": units.some((unit) => unit.status === 'surveyed' && !unit.serial && !unit.model),
    'a unit with no model': units.some((unit) => unit.serial && !unit.model),
    'a unit with no serial': units.some((unit) => !unit.serial && unit.model),
    'a running contract': contracts.some(({ endsOn }) => endsOn === null),
    'an ended contract': contracts.some(({ endsOn }) => endsOn && endsOn < today),
    'an outlet with no pin': outlets.some(({ lat }) => lat === null),
    'an outlet added in the field': outlets.some(({ duplicateOf }) => duplicateOf),
    'materials with a photo on its way': materials.some(canReopen),
    'resubmitted materials': materials.some((sheet) => isWaitingForQc(sheet) && sheet.round > 1),
    'materials for no job': materials.some(({ jobId }) => jobId === null),
    'a text message': messages.some(({ text }) => text),
    'a voice message': messages.some(({ voiceId }) => voiceId),
    'a form draft': drafts.length > 0,
  };
  expect([...missingMembers, ...Object.keys(cases).filter((name) => !cases[name])]).toEqual([]);
  expect(await verifyRecords(services)).toMatchObject({ faults: [] });

  await seedWholeDemo(services);
  expect(await rows('jobs')).toHaveLength(jobs.length);
}, 180_000);
