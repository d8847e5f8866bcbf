import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Platform } from 'react-native';
import { kill, launch, pause, phone, sees, setNetwork, signIn, tab, tap, viewsOf } from './support/app';
import { Directory, File, Paths } from './support/file-system';

afterEach(kill);

test("a technician's screens", async () => {
  await signIn('tech');
  expect(JSON.parse(device.secrets.get('field-service.session')).token).toBe(phone().connection.token);
  await tap(/City Chemist/);
  await sees('Outlet pin: 12.97600, 77.59000');
  expect(screen.queryByTestId('google-map')).toBeNull();

  await tap('Message about this job');
  await fireEvent.changeText(await screen.findByLabelText('Message'), 'On my way');
  await tap('Send');
  await sees('Sent');
  const microphone = await screen.findByRole('button', { name: 'Hold to record' });
  await fireEvent(microphone, 'pressIn', { nativeEvent: { pageX: 300 } });
  await pause(700);
  await fireEvent(microphone, 'pressOut', { nativeEvent: { pageX: 295 } });
  await waitFor(() => expect(screen.getAllByText('Sent')).toHaveLength(2));
  await tap('Back');

  await tap('Add materials');
  for (const [label, text] of [
    ['Material', 'Cable'],
    ['Quantity', '4,5'],
    ['Unit', 'm'],
  ])
    await fireEvent.changeText(await screen.findByLabelText(label), text);
  await tap('Submit');

  await tap(/Cooler service guide/);
  const [page] = await viewsOf('PdfPage');
  expect(atob(await page.props.readPart(1, 4))).toBe('PDF');

  await act(() => router.dismissTo('/jobs?tab=submitted'));
  await tap(/Garden Eatery/);
  await tap('Service report (PDF)');
  await waitFor(() => expect(device.shared).toHaveLength(1));
  expect(Buffer.from(await new File(device.shared[0]).bytes()).toString('latin1', 0, 5)).toBe('%PDF-');
  await tap('View answers');
  await sees('This job is approved and cannot be changed.');

  await act(() => router.dismissTo('/jobs'));
  await tap('New job');
  await tap('Add an outlet here');
  await screen.findByLabelText('Outlet name');
  await tap('Close');
  await tap('Close');
  await tab('Materials');
  await tap(/City Chemist/);
  await sees('4.5 m');
  await tap('Back');
  await tab(/Messages/);
  await sees(/Spare gaskets/);
  await tab('Documents');
  await sees(/Available when online/);
  await setNetwork({ isConnected: true, type: 'WIFI' });
  await waitFor(() => expect(screen.getAllByText(/On this phone/)).toHaveLength(2));
  await tab('Settings');
  await sees('Everything has been sent.');
  await act(() => router.navigate('/nowhere'));
  await sees('There is no such page');
});

test("a supervisor's screens, with Google's map once the build has a key", async () => {
  device.build.extra = { hasMaps: { [Platform.OS]: true } };
  await signIn('supervisor');
  await tap(/Market Juice Bar.*Demo Technician ·/);
  await sees('Off-site: 801 m from the outlet');
  expect(await viewsOf('Marker')).toHaveLength(2);
  await tap('Enlarge: Shop front');
  await tap('Zoom in');
  await tap('Close');
  await tap('Approve');
  await tap(/Garden Eatery.*Demo Technician ·/);
  await sees('Copper tube');
  await tap('Return');
  await tap('Send back');
  await sees('Say what must be corrected.');
  await fireEvent.changeText(screen.getByLabelText('Remark'), 'Too much');
  await tap('Send back');
  await tab('Settings');
  await sees('Everything has been sent.');
  await tap('Sign out');
  await screen.findByLabelText('Work e-mail');
  expect(device.secrets.has('field-service.session')).toBe(false);
});

test('a new install does not open the session that the last one left in the keychain', async () => {
  await signIn('tech2');
  await kill();
  Paths.document = new Directory(outside.folder, 'reinstalled');
  Paths.document.create({ intermediates: true, idempotent: true });
  await launch();
  await screen.findByLabelText('Work e-mail');
  expect(device.secrets.has('field-service.session')).toBe(false);
});
