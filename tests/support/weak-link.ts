import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import {
  addCapture,
  type Clock,
  getJobView,
  getThread,
  openPhone,
  sendText,
  setAnswer,
  submitJob,
  systemClock,
} from '@field-service/client';
import { nodePlatform } from '@field-service/client/node';
import { isWaitingForQc, jobConversationId, MINUTE, SECOND } from '@field-service/domain';
import { startTestServer } from '@field-service/server/testing';
import { openLink } from './link.ts';
import { sampleFile } from './sample-files.ts';

const PHOTO_BYTES = 300_000;
const PHOTOS = 10;

/**
 * Sends a job with ten photos over 50 kbit/s that is cut every 30 s, with nobody touching the phone. A minute in,
 * a message goes each way and a new job is assigned. Link and phone run `speed` times as fast as real time.
 */
export async function sendOverWeakLink(speed: number) {
  await using cleanUp = new AsyncDisposableStack();
  const server = cleanUp.adopt(await startTestServer({ LOG_LEVEL: 'silent' }), ({ close }) => close());
  await server.publish('amc');
  const technician = await server.addUser('technician');
  const outlet = await server.addOutlet();
  const jobId = await server.addJob(technician, outlet);
  const origin = Date.now();
  const clock: Clock = {
    now: () => origin + (Date.now() - origin) * speed,
    after: (ms, callback) => systemClock.after(ms / speed, callback),
  };
  const phone = cleanUp.adopt(
    await openPhone({ ...nodePlatform(join(server.dataDir, 'phone')), clock }, server.url, technician),
    ({ close }) => close(),
  );
  await phone.sync.run();
  for (let taken = 0; taken < PHOTOS; taken++)
    await addCapture(phone, jobId, 'photo', {
      kind: 'photo',
      mime: 'image/jpeg',
      bytes: sampleFile('image/jpeg', PHOTO_BYTES),
      place: null,
    });
  await setAnswer(phone, jobId, 'volts', 230);
  await submitJob(phone, jobId);

  const link = cleanUp.use(
    await openLink(server.url, {
      upBitsPerS: 50_000 * speed,
      downBitsPerS: 50_000 * speed,
      roundTripMs: 600 / speed,
      cutEveryMs: 30_000 / speed,
    }),
  );
  phone.connection.serverUrl = link.url;
  phone.sync.start();
  const started = clock.now();
  async function secondsUntil(holds: () => Promise<unknown>): Promise<number> {
    while (!(await holds())) await sleep(50);
    return (clock.now() - started) / SECOND;
  }

  await sleep(MINUTE / speed);
  const conversationId = jobConversationId(jobId);
  await sendText(phone, { conversationId, title: '' }, 'On my way');
  await server.call(await server.addUser('ops'), '/messages', { id: 'reply', conversationId, text: 'Good', sentAt: 1 });
  const newJobId = await server.addJob(technician, outlet);
  const [messagesAtS, newJobAtS, inQcAtS] = await Promise.all([
    secondsUntil(
      async () =>
        (await getThread(phone, conversationId)).messages.filter(({ state }) => state === 'sent').length === 2,
    ),
    secondsUntil(() => getJobView(phone, newJobId)),
    secondsUntil(async () => isWaitingForQc(await server.getJob(jobId))),
  ]);
  return { sentOverSize: link.up.bytes / (PHOTOS * PHOTO_BYTES), cuts: link.cuts, messagesAtS, newJobAtS, inQcAtS };
}
