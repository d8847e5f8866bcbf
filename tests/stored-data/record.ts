// Records what this version stores, for every later one to open: node tests/stored-data/record.ts

import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import {
  addCapture,
  openPhone,
  saveMaterials,
  sendText,
  setAnswer,
  startMaterials,
  submitJob,
} from '@field-service/client';
import { nodePlatform } from '@field-service/client/node';
import { seedDemo, startTestServer, takeBackup } from '@field-service/server/testing';
import { verifyRecords } from '../../apps/server/src/audit/verify.ts';
import manifest from '../../package.json' with { type: 'json' };
import { photo } from '../support/field.ts';

const folder = join(import.meta.dirname, manifest.version);
// Fails if the folder exists: a released version's data is never recorded again.
await mkdir(folder);
const server = await startTestServer({ DATA_DIR: join(folder, 'server') });
await seedDemo(server.services);
await server.publish('amc');
const session = await server.addUser('technician', { regions: ['Bengaluru'] });
const outlet = await server.addOutlet({ region: 'Bengaluru' });
const [submittedId, draftId] = [await server.addJob(session, outlet), await server.addJob(session, outlet)];

const phone = await openPhone(nodePlatform(join(folder, 'phone')), server.url, session);
await phone.sync.run();
phone.sync.setOnline(false);
await addCapture(phone, submittedId, 'photo', photo(500));
await setAnswer(phone, submittedId, 'volts', 230);
await submitJob(phone, submittedId);
await setAnswer(phone, draftId, 'note', 'आधा काम');
await sendText(phone, { conversationId: `job.${draftId}`, title: outlet.name }, 'Back tomorrow');
await saveMaterials(phone, await startMaterials(phone, outlet.id, draftId), {
  lines: [{ name: 'Tube', qty: 1.5, unit: 'm' }],
  note: 'Unsent',
});
await phone.close();

await server.background.run();
await takeBackup(server.services, join(folder, 'backup'));
const { entries, files } = await verifyRecords(server.services);
await writeFile(
  join(folder, 'facts.json'),
  `${JSON.stringify({ recordedAt: Date.now(), session, submittedId, draftId, entries, files })}\n`,
);
await server.close();
