import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { kill, launch, phone, sees, setNetwork, signIn, tab, tap } from './support/app';

// An address is sent only a few codes, so these tests share one session.
beforeEach(() => (device.secrets.has('field-service.session') ? launch() : signIn('supervisor')));
afterEach(kill);

const JUICE_BAR = /Market Juice Bar.*Demo Technician ·/;
const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);
const shows = (label, text) => waitFor(() => expect(screen.getByLabelText(label)).toHaveDisplayValue(text));

async function restart() {
  await kill();
  await launch();
}

async function asOperations(path, body, method = body ? 'POST' : 'GET') {
  const call = async (to, sent, how, token) =>
    (
      await outside.fetch(outside.url + to, {
        method: how,
        headers: { 'content-type': 'application/json', ...(token && { authorization: `Bearer ${token}` }) },
        body: sent && JSON.stringify(sent),
      })
    ).json();
  if (!asOperations.token) {
    const [email, earlier] = ['ops@example.com', outside.lastCode()];
    await call('/auth/request', { email }, 'POST');
    await waitFor(() => expect(outside.lastCode()).not.toBe(earlier));
    asOperations.token = (await call('/auth/verify', { email, code: outside.lastCode() }, 'POST')).token;
  }
  return call(path, body, method, asOperations.token);
}

test('a note that was removed is not offered as the remark', async () => {
  await tap(JUICE_BAR);
  await tap('Add a note: Shop front');
  await type('Note for the technician', 'Too dark');
  await tap('Keep note');
  await tap('Return');
  await shows('Remark', 'Too dark');
  await tap('Cancel');
  await tap('Add a note: Shop front');
  await tap('Remove');
  await tap('Return');
  await shows('Remark', '');
});

test('a note, a remark and half a message last through a restart, until they are sent', async () => {
  await tap(/Lakeview Stores.*Demo Technician ·/);
  await tap('Return');
  await type('Remark', 'Go ba');
  await tap('Cancel');
  await tap('Message about this job');
  await type('Message', 'Call m');
  await tap('Back');
  await tap('Add a note: Shop front');
  await type('Note for the technician', 'Blurr');

  await restart();
  await tap(/Lakeview Stores.*Demo Technician ·/);
  await sees('Blurr');
  await tap('Message about this job');
  await shows('Message', 'Call m');
  await tap('Send');
  await sees('Sent');
  await tap('Back');
  await tap('Return');
  await shows('Remark', 'Go ba');
  await tap('Send back');
  await sees(/^Returned: Lakeview Stores/);
  expect(await phone().store.select('select * from typing')).toEqual([]);
});

test('a decision that is not yet sent says so, and shows its notes', async () => {
  await screen.findByRole('button', { name: JUICE_BAR });
  await setNetwork({ isConnected: false });
  await tap(JUICE_BAR);
  await tap('Add a note: Shop front');
  await type('Note for the technician', 'Too dark');
  await tap('Keep note');
  await tap('Return');
  await tap('Send back');
  await tab(/Decided/);
  await tap(/Market Juice Bar.*Returned.*Saved on phone/);
  await sees(/^This decision is not sent yet/);
  expect(within(screen.getByTestId('answer-shopfront')).getByText('Too dark')).toBeOnTheScreen();

  await setNetwork({ isConnected: true });
  await waitFor(() => expect(screen.queryByText(/^This decision is not sent yet/)).toBeNull());
  await sees('Note for the technician');
});

test('the queue is no longer filtered by a region that was taken away', async () => {
  await screen.findByRole('button', { name: 'Region' });
  const { user } = phone().status.get();
  const added = await asOperations('/api/regions', { name: 'Hills' });
  const giveRegions = async (regionIds) => {
    await asOperations(`/api/users/${user.id}`, { ...user, active: true, regionIds }, 'PUT');
    await act(() => phone().sync.run());
  };
  await giveRegions([...user.regionIds, added.id]);
  await tap('Region');
  await fireEvent.press(await screen.findByRole('radio', { name: 'Hills' }));
  await sees('No work matches the filters');

  await giveRegions(user.regionIds);
  await screen.findAllByRole('button', { name: /Demo Technician ·/ });
  expect(screen.queryByText('No work matches the filters')).toBeNull();
});
