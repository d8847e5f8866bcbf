import {
  createLocalTransport,
  getJobView,
  getThread,
  markRead,
  observeConversations,
  observeUnreadCount,
  sendClip,
  sendText,
} from '@field-service/client';
import { expect, test } from 'vitest';
import { clip, cut, useField } from '../support/field.ts';
import { createManualClock } from '../support/manual-clock.ts';
import { current } from '../support/phones.ts';

const about = (jobId) => ({ conversationId: `job.${jobId}`, title: 'Corner Shop' });
const threadOf = async (phone, jobId) =>
  (await getThread(phone, `job.${jobId}`)).messages.map(({ text, state }) => `${text ?? 'clip'} ${state}`);

test('three queued messages arrive once each and in order, though the reply to the first is lost', async () => {
  const { phone, phoneOf, network, jobId } = await useField();
  phone.sync.setOnline(false);
  await sendText(phone, about(jobId), 'one');
  await sendClip(phone, about(jobId), clip());
  await sendText(phone, about(jobId), 'three');
  expect(await threadOf(phone, jobId)).toEqual(['one queued', 'clip queued', 'three queued']);

  let posts = 0;
  network.intercept = ({ path }, send) => path === '/messages' && ++posts === 1 && send().then(cut);
  phone.sync.setOnline(true);
  await phone.sync.run();
  await phone.sync.run();
  for (const device of [phone, await phoneOf('supervisor'), await phoneOf('ops')])
    expect(await threadOf(device, jobId)).toEqual(['one sent', 'clip sent', 'three sent']);
});

test('the socket brings messages and new jobs without a pass being asked for', async () => {
  const { server, technician, outlet, phone, phoneOf, jobId } = await useField({
    platform: { clock: createManualClock() },
  });
  phone.sync.start();
  await expect.poll(() => phone.status.get().live && !phone.status.get().syncing).toBe(true);
  const newJob = await server.addJob(technician, outlet);
  await expect.poll(() => getJobView(phone, newJob)).not.toBeNull();

  await sendText(await phoneOf('ops'), about(jobId), 'Go today');
  await expect.poll(() => current(observeUnreadCount(phone))).toBe(1);
  await markRead(phone, `job.${jobId}`, (await getThread(phone, `job.${jobId}`)).messages[0].position);
  expect(await current(observeUnreadCount(phone))).toBe(0);
});

test('without a socket, messages are polled for', async () => {
  const clock = createManualClock();
  const { server, phone, jobId } = await useField({ platform: { clock, openSocket: undefined } });
  phone.sync.start();
  await phone.sync.run();
  await server.call(await server.addUser('ops'), '/messages', {
    id: 'one',
    ...about(jobId),
    text: 'Go today',
    sentAt: 1,
  });
  clock.advance(10_000);
  await expect.poll(() => threadOf(phone, jobId)).toEqual(['Go today sent']);
});

test("a conversation is named after its job's outlet, though its screen had no name for it yet", async () => {
  const { phone, outlet, jobId } = await useField();
  phone.sync.setOnline(false);
  await sendText(phone, { ...about(jobId), title: '' }, 'On my way');
  expect((await current(observeConversations(phone))).at(-1).title).toBe(outlet.name);
});

test('the local transport keeps messages on the device', async () => {
  const { server, technician, phone, jobId } = await useField({
    platform: { createChatTransport: createLocalTransport },
  });
  await sendText(phone, about(jobId), 'A note');
  await phone.sync.run();
  expect(await threadOf(phone, jobId)).toEqual(['A note sent']);
  expect((await server.call(technician, '/messages')).body.messages).toEqual([]);
});
