// What the app does by itself around a session: in the background, when it is signed out from afar, and while work waits.
import { cpSync } from 'node:fs';
import { addCapture, getUnsentCount, setAnswer } from '@field-service/client';
import { act, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import '../src/session/background-sync';
import { appSession } from '../src/session/session';
import { kill, launch, phone, sees, setNetwork, signIn, tab } from './support/app';
import { Directory, Paths } from './support/file-system';

const usual = { ...device };
const OFFLINE = { isConnected: false };
const runInBackground = () => device.tasks.get('sync')();
const jobsAt = async (outlet) =>
  phone().store.select('select jobs.id from jobs join outlets on outlets.id = outletId where name = ?', outlet);

let opsToken;

async function asOps(path, method = 'GET', body) {
  const headers = { authorization: `Bearer ${opsToken}`, ...(body && { 'content-type': 'application/json' }) };
  return (await outside.fetch(outside.url + path, { method, headers, body: JSON.stringify(body) })).json();
}

beforeAll(async () => {
  const email = 'ops@example.com';
  await asOps('/auth/request', 'POST', { email });
  await waitFor(() => outside.lastCode());
  opsToken = (await asOps('/auth/verify', 'POST', { email, code: outside.lastCode() })).token;
});

afterEach(async () => {
  await kill();
  Object.assign(device, usual);
});

/** Signs in, goes offline and answers a field there. */
async function workOffline(outlet) {
  await signIn('tech');
  await sees(outlet);
  await act(() => phone().sync.run());
  await setNetwork(OFFLINE);
  const [{ id }] = await jobsAt(outlet);
  await act(() => setAnswer(phone(), id, 'visit_outcome', 'can_proceed'));
  return id;
}

async function addPhoto(jobId) {
  const create = { width: 64, height: 48, channels: 3, background: 'teal' };
  const bytes = new Uint8Array(await outside.sharp({ create }).jpeg().toBuffer());
  await addCapture(phone(), jobId, 'shopfront', { kind: 'photo', mime: 'image/jpeg', bytes, place: null });
}

const leaveApp = () =>
  act(() => {
    for (const [event, listener] of AppState.addEventListener.mock.calls)
      if (event === 'change') listener('background');
  });

test('waiting work sets a reminder, and a background pass asks the network afresh and sends it', async () => {
  const jobId = await workOffline('Sunrise Provisions');
  await act(() => addPhoto(jobId));
  await leaveApp();
  await waitFor(() =>
    expect([...device.notifications.values()]).toMatchObject([
      { content: { title: 'Work is waiting to be sent' }, trigger: { seconds: 4 * 3600 } },
    ]),
  );
  await act(async () => expect(await runInBackground()).toBe(2));

  // A suspended app is not told that the network is back.
  device.network = usual.network;
  const awakeDuringUploads = [];
  const send = global.fetch;
  global.fetch = async (url, request) => {
    const reply = await send(url, request);
    if (request.method === 'PUT') awakeDuringUploads.push(device.wakeLocks.size > 0);
    return reply;
  };
  await act(async () => expect(await runInBackground()).toBe(1));
  expect(await getUnsentCount(phone())).toBe(0);
  expect(awakeDuringUploads).toEqual([true]);
  await waitFor(() => expect(device.wakeLocks.size).toBe(0));
  expect(device.notifications.size).toBe(0);
});

test('a capture that a full disk cut short is refused, and a copy on another phone takes a new identity', async () => {
  const jobId = await workOffline('Lotus Bakery');
  device.roomInBytes = 100;
  await expect(addPhoto(jobId)).rejects.toMatchObject({ code: 'storage_full' });
  device.roomInBytes = usual.roomInBytes;

  const { deviceId } = phone().memory.current;
  await kill();
  device.network = usual.network;
  await signIn('tech');
  expect(phone().memory.current.deviceId).toBe(deviceId);
  await kill();
  const copy = new Directory(outside.folder, 'second-phone');
  cpSync(Paths.document.path, copy.path, { recursive: true });
  Paths.document = copy;
  device.secrets.clear();
  await signIn('tech');
  expect(phone().memory.current.deviceId).not.toBe(deviceId);
});

test("a deactivated user's phone keeps only unsent work, also if it is killed midway, and tells operations", async () => {
  await workOffline('City Chemist');
  const { user } = phone().status.get();
  await kill();
  await asOps(`/api/users/${user.id}`, 'PUT', { ...user, active: false });

  // The app dies just after it has noted the refusal, and next starts with no network.
  device.network = usual.network;
  const keep = jest.spyOn(device.secrets, 'set').mockImplementationOnce((key, value) => {
    Map.prototype.set.call(device.secrets, key, value);
    throw new Error('Killed');
  });
  await runInBackground();
  expect(keep).toHaveBeenCalledWith('field-service.session', expect.stringContaining('account_off'));
  keep.mockRestore();
  expect(appSession.get().account).toBeNull();
  expect(await asOps('/api/unsent-work')).toMatchObject([{ userId: user.id, count: 1, standing: 'deactivated' }]);
  await kill();
  device.network = OFFLINE;
  await launch();
  await sees(/This account is switched off/);
  expect(screen.queryByRole('tab')).toBeNull();
  await kill();

  await asOps(`/api/users/${user.id}`, 'PUT', { ...user, active: true });
  const held = Paths.document
    .list()
    .filter(({ name }) => name.endsWith('.db'))
    .flatMap(({ path }) => {
      const database = new outside.sqlite.DatabaseSync(path);
      const rows = database.prepare('select name from jobs join outlets on outlets.id = outletId').all();
      database.close();
      return rows.map(({ name }) => name);
    });
  expect(held).toEqual(['City Chemist']);
  device.network = usual.network;
  await signIn('tech');
  await tab('Settings');
  await sees('Everything has been sent.');
  await waitFor(async () => expect(await asOps('/api/unsent-work')).toEqual([]));
});
