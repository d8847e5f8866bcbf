// Messages that arrive when their conversation is no longer the writer's, or that the server does not take.
import {
  dismissNotice,
  ensureFile,
  getThread,
  getUnsentCount,
  observeNotices,
  retryMessage,
  sendClip,
  sendText,
} from '@field-service/client';
import { expect, test } from 'vitest';
import { clip, cut, useField } from '../support/field.ts';
import { current } from '../support/phones.ts';
import { backUp } from './restoring.ts';

const about = (jobId) => ({ conversationId: `job.${jobId}`, title: 'Corner Shop' });
const channelOf = ({ user }) => `general.${user.id}`;
const messagesIn = async (phone, id) => (await getThread(phone, id)).messages;
const linesIn = async (phone, id) =>
  (await messagesIn(phone, id)).map(({ aboutTitle, text, state }) =>
    [aboutTitle, text ?? 'clip', state].filter(Boolean).join(', '),
  );
const noticesOn = async (phone) =>
  (await current(observeNotices(phone))).map(({ subject, reason }) => `${subject}: ${reason}`);
const play = (phone, { voiceId, voiceMediaKey, voiceBytes }) =>
  ensureFile(phone, { id: voiceId, remoteKey: voiceMediaKey, sizeBytes: voiceBytes });

async function dismissAll(phone) {
  for (const { id } of await current(observeNotices(phone))) await dismissNotice(phone, id);
}

async function writeOffline(phone, jobId) {
  phone.sync.setOnline(false);
  await sendText(phone, about(jobId), 'one');
  await sendClip(phone, about(jobId), clip(500));
  await sendText(phone, about(jobId), 'three');
  phone.sync.setOnline(true);
}
const WRITTEN = ['Corner Shop, one, sent', 'Corner Shop, clip, sent', 'Corner Shop, three, sent'];

async function reassign(server, jobId, to?) {
  const next = to ?? (await server.addUser('technician'));
  const change = { action: 'reassign', jobs: { ids: [jobId] }, assigneeId: next.user.id };
  expect((await server.call(await server.addUser('ops'), '/api/jobs/changes', change)).status).toBe(200);
  return next;
}

test('what a former assignee wrote goes to operations, who can answer, and to nobody else', async () => {
  const { server, technician, phone, phoneOf, jobId } = await useField();
  await writeOffline(phone, jobId);
  const next = await reassign(server, jobId);
  const [successor, ops] = [await phoneOf(next), await phoneOf('ops')];
  await sendText(successor, about(jobId), 'Mine now');
  await successor.sync.run();

  await phone.sync.run();
  expect(await linesIn(phone, channelOf(technician))).toEqual(WRITTEN);
  expect(await noticesOn(phone)).toEqual(['Corner Shop: message_redirected']);
  await dismissAll(phone);

  await ops.sync.run();
  expect(await linesIn(ops, channelOf(technician))).toEqual(WRITTEN);
  await sendText(ops, { conversationId: channelOf(technician), title: '' }, 'Leave it');
  await ops.sync.run();
  await phone.sync.run();
  expect(await phone.store.select('select text from messages order by position')).toEqual(
    ['one', null, 'three', 'Leave it'].map((text) => ({ text })),
  );
  expect(await noticesOn(phone)).toEqual([]);
  expect(await getUnsentCount(phone)).toBe(0);

  const [, spoken] = await messagesIn(phone, channelOf(technician));
  for (const listener of [ops, await phoneOf(technician)]) await play(listener, spoken);
  for (const other of [successor, await phoneOf('supervisor')]) {
    await other.sync.run();
    expect(await other.store.select('select text from messages')).toEqual([{ text: 'Mine now' }]);
    await expect(play(other, spoken)).rejects.toThrow();
  }
});

test('a clip that was uploaded before the job moved goes with its message', async () => {
  const { server, technician, phone, phoneOf, network, jobId } = await useField();
  network.intercept = ({ path }) => path === '/messages' && cut();
  await sendClip(phone, about(jobId), clip(500));
  await phone.sync.run();
  const next = await reassign(server, jobId);
  const successor = await phoneOf(next);
  await sendText(successor, about(jobId), 'Mine now');
  await successor.sync.run();
  network.intercept = null;
  await phone.sync.run();

  const [spoken] = await messagesIn(phone, channelOf(technician));
  await play(await phoneOf(technician), spoken);
  await expect(play(successor, spoken)).rejects.toThrow();
});

test('the writer is told though the reply is lost, and a repeat stays put when the job comes back', async () => {
  const { server, technician, phone, network, jobId } = await useField();
  phone.sync.setOnline(false);
  await sendText(phone, about(jobId), 'one');
  phone.sync.setOnline(true);
  await reassign(server, jobId);
  let request: unknown;
  network.intercept = ({ path, body }, send) => {
    if (path !== '/messages') return null;
    request = JSON.parse(body);
    return send().then(cut);
  };
  await phone.sync.run();
  await phone.sync.run();
  expect(await noticesOn(phone)).toEqual(['Corner Shop: message_redirected']);

  await reassign(server, jobId, technician);
  await server.call(technician, '/messages', request);
  expect((await server.call(technician, '/messages')).body.messages).toMatchObject([
    { conversationId: channelOf(technician), aboutTitle: 'Corner Shop', aboutJobType: 'amc' },
  ]);
});

test("a former assignee's request that names no job is given the job's name", async () => {
  const { server, technician, outlet, jobId } = await useField();
  await reassign(server, jobId);
  const sent = { id: 'one', conversationId: `job.${jobId}`, text: 'one', sentAt: 1 };
  expect((await server.call(technician, '/messages', sent)).body).toMatchObject({
    conversationId: channelOf(technician),
    aboutTitle: outlet.name,
  });
});

test('what a supervisor wrote before losing the region goes to operations, and stays there through a restore', async () => {
  const { server, phone, phoneOf, jobId } = await useField();
  const supervisor = await server.addUser('supervisor');
  const [reviewer, ops] = [await phoneOf(supervisor), await server.addUser('ops')];
  const restore = await backUp(server);
  await writeOffline(reviewer, jobId);
  const moved = {
    ...supervisor.user,
    active: true,
    regionIds: [(await server.addOutlet({ region: 'South' })).regionId],
  };
  expect((await server.call(ops, `/api/users/${moved.id}`, moved, 'PUT')).status).toBe(200);
  // The first pass learns that the clip is refused for the job's conversation.
  await reviewer.sync.run();
  await reviewer.sync.run();
  expect(await linesIn(reviewer, channelOf(supervisor))).toEqual(WRITTEN);
  expect(await noticesOn(reviewer)).toEqual(['Corner Shop: message_redirected']);
  await dismissAll(reviewer);

  const office = await phoneOf(ops);
  await restore(phone, reviewer, office);
  for (const device of [reviewer, reviewer, phone, office]) await device.sync.run();
  expect(await linesIn(reviewer, channelOf(supervisor))).toEqual(WRITTEN);
  expect(await noticesOn(reviewer)).toEqual([]);
  await play(office, (await messagesIn(office, channelOf(supervisor)))[1]);
  expect(await phone.store.select('select * from messages')).toEqual([]);
});

test('a message about a job that a restore took waits for it, and says so meanwhile', async () => {
  const { server, technician, outlet, phone, phoneOf } = await useField();
  const ops = await phoneOf('ops');
  const restore = await backUp(server);
  const jobId = await server.addJob(technician, outlet);
  await phone.sync.run();
  await restore(phone, ops);
  await ops.sync.run();

  await sendText(ops, about(jobId), 'one');
  await ops.sync.run();
  expect(await noticesOn(ops)).toEqual(['Corner Shop: message_waiting']);
  await phone.sync.run();
  await ops.sync.run();
  expect(await linesIn(ops, `job.${jobId}`)).toEqual(['one, sent']);
  expect(await noticesOn(ops)).toEqual([]);
});

test('a refused message is told of once, and goes again only when its writer asks', async () => {
  const { phone, network, jobId } = await useField();
  network.intercept = ({ path, body, ...init }) =>
    path === '/messages' && fetch(phone.connection.serverUrl + path, { ...init, body: body.replace('"one"', '""') });
  await sendText(phone, about(jobId), 'one');
  await sendText(phone, about(jobId), 'two');
  await phone.sync.run();
  expect(await noticesOn(phone)).toEqual(['Corner Shop: message_refused']);
  await dismissAll(phone);

  network.intercept = null;
  await phone.sync.retry();
  expect(await linesIn(phone, `job.${jobId}`)).toEqual(['two, sent', 'one, failed']);
  expect(await noticesOn(phone)).toEqual([]);
  await retryMessage(phone, (await messagesIn(phone, `job.${jobId}`))[1].id);
  expect(await linesIn(phone, `job.${jobId}`)).toEqual(['two, sent', 'one, sent']);
});

test('a clip that the server cleared while its message waited goes again with Retry', async () => {
  const { server, phone, phoneOf, network, jobId } = await useField();
  network.intercept = ({ path }) => path === '/messages' && cut();
  await sendClip(phone, about(jobId), clip(500));
  await phone.sync.run();
  await server.services.write(({ db }) => db.deleteFrom('media_items').execute());
  network.intercept = null;
  await phone.sync.run();
  expect(await noticesOn(phone)).toEqual(['Corner Shop: message_refused']);

  await retryMessage(phone, (await messagesIn(phone, `job.${jobId}`))[0].id);
  expect(await linesIn(phone, `job.${jobId}`)).toEqual(['clip, sent']);
  await play(await phoneOf('ops'), (await messagesIn(phone, `job.${jobId}`))[0]);
});
