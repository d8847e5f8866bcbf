// Materials, messages, documents and forms.

import { randomUUID } from 'node:crypto';
import { generalConversationId, jobConversationId, mediaKey, type Step, type User } from '@field-service/domain';
import { addDocument } from '../../documents/documents.ts';
import { postMessage } from '../../messages/posting.ts';
import { ensureRegion } from '../../outlets/regions.ts';
import { saveDraft } from '../../templates/drafts.ts';
import { getSteps, publishTemplate } from '../../templates/templates.ts';
import { addSampleMessage } from '../sample-extras.ts';
import { captureSample, drawSample, uploadSamples } from '../sample-files.ts';
import type { Team } from '../sample-team.ts';
import { pushDecision, pushRows } from '../sample-visit.ts';

async function addMaterials({ services, technician, supervisor, addJobAt }: Team): Promise<void> {
  const job = await addJobAt('Harbour Ice Depot');

  async function send(name: string, given: object = {}, photo?: 'sent' | 'on its way') {
    const id = randomUUID();
    const now = services.now();
    const files = photo
      ? [await captureSample({ submissionId: id, kind: 'photo', fieldKey: 'photo', capturedAt: now })]
      : [];
    const sheet = {
      id,
      outletId: job.outletId,
      jobId: job.id,
      status: 'submitted',
      lines: JSON.stringify([{ name, qty: 2, unit: 'pcs' }]),
      photoId: files[0]?.item.id,
      deviceId: 'demo',
      rev: 1,
      updatedAt: now,
      ...given,
    };
    await pushRows(services, technician, { material_submissions: [sheet], media_items: files.map(({ item }) => item) });
    if (photo === 'sent') await uploadSamples(services, files);
    return sheet;
  }
  const decide = ({ id }: { id: string }, remark = ''): Promise<void> =>
    pushDecision(services, supervisor, { targetType: 'material', targetId: id, round: 1, remark });

  await send('', { status: 'draft', lines: JSON.stringify([{ name: 'Door hinge', qty: '1,500', unit: '' }]) });
  await send('Fan motor', {}, 'on its way');
  await send('Thermostat', { jobId: null, note: 'For the van stock.' }, 'sent');
  await decide(await send('LED strip'));
  await decide(await send('Shelf clip'), 'Please add a photo of the old ones.');
  const mended = await send('Relay');
  await decide(mended, 'Which rating?');
  await pushRows(services, technician, { material_submissions: [{ ...mended, note: '16 A', round: 2, rev: 2 }] });
}

async function addMessages({ services, ops, technician, supervisor, addJobAt }: Team): Promise<void> {
  async function speak(author: User, conversationId: string): Promise<void> {
    const sentAt = services.now();
    const clip = await captureSample({ conversationId, kind: 'voice', fieldKey: 'clip', capturedAt: sentAt });
    await pushRows(services, author, { media_items: [clip.item] });
    await uploadSamples(services, [clip]);
    const voice = { text: null, voiceMediaKey: mediaKey(clip.item), durationS: clip.item.durationS };
    await services.write((tx) => postMessage(tx, author, { id: randomUUID(), conversationId, sentAt, ...voice }));
  }
  const aboutJob = jobConversationId((await addJobAt('Golden Gate Hotel')).id);
  await addSampleMessage(services, technician, aboutJob, 'The manager wants the visit before ten.');
  await speak(supervisor, aboutJob);
  await speak(technician, generalConversationId(technician.id));
  await addSampleMessage(services, ops, generalConversationId(supervisor.id), 'Please clear the queue by Friday.');
}

const withField = (steps: Step[], key: string, en: string): Step[] =>
  steps.map((step, index) =>
    index < steps.length - 1
      ? step
      : { ...step, fields: [...step.fields, { key, kind: 'text', label: { en }, required: false }] },
  );

/** A second version of a form, with a job on it, and a draft that began before and one that began after. */
async function addFormVersions({ services, ops, latestForm, addJobAt }: Team): Promise<void> {
  const jobType = 'changeover';
  const first = await getSteps(services.db, (await latestForm(jobType)).id);
  const second = withField(first, 'order_no', 'Work order number');
  const draft = (basedOn: number, steps: Step[]) =>
    services.write((tx) =>
      saveDraft(tx, ops.id, randomUUID(), { jobType, basedOn, steps, editId: randomUUID(), seenRev: 0, rev: 1 }),
    );
  await draft(1, withField(first, 'printer', 'Who printed the panels?'));
  await services.write((tx) => publishTemplate(tx, ops.id, jobType, second));
  await draft(2, [...second, { id: 'promotion', title: { en: 'Promotion' }, fields: [] }]);
  await addJobAt('Stadium Refreshments', jobType);
}

export async function addPaperworkStories(team: Team): Promise<void> {
  const { services, ops } = team;
  await addMaterials(team);
  await addMessages(team);
  await addFormVersions(team);
  await addDocument(services, ops.id, { title: 'A well-stocked cooler', jobTypes: [] }, await drawSample());
  await services.write((tx) => ensureRegion(tx, ops.id, 'Pune'));
}
