// Faults that users of other field apps have reported, where they concern the screens or the device.
import { renameSync } from 'node:fs';
import { runInNewContext } from 'node:vm';
import { getJobView, setAnswer } from '@field-service/client';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { router } from 'expo-router';
import { BackHandler, Linking, Platform } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { appSession } from '../src/session/session';
import { kill, launch, pause, phone, sees, setNetwork, signIn, tab, tap, viewsOf } from './support/app';
import { Directory, File, Paths } from './support/file-system';

const usual = { ...device };
const field = async (key) => within(await screen.findByTestId(`field-${key}`));
let jobId;
const answers = async () => (await getJobView(phone(), jobId)).answers;
const files = () => phone().platform.files.list();

/** Opens an outlet's job offline, at the step of the last of `given`. */
async function openJob(outlet, given = {}) {
  await signIn('tech');
  await sees(outlet);
  await setNetwork({ isConnected: false });
  [{ id: jobId }] = await phone().store.select(
    'select jobs.id from jobs join outlets on outlets.id = outletId where name = ?',
    outlet,
  );
  for (const [key, value] of Object.entries(given)) await act(() => setAnswer(phone(), jobId, key, value));
  await act(() => router.navigate(`/jobs/${jobId}/form`));
}

async function takePhoto(opener = 'Add photo') {
  await tap(opener);
  await tap('Take photo');
  await tap('Use photo');
  await waitFor(() => expect(screen.queryByText('Use photo')).toBeNull());
}

async function record() {
  await tap('Start recording');
  await sees('Stop');
  await pause(600);
  expect(device.wakeLocks.size).toBe(1);
  await tap('Stop');
  await waitFor(() => expect(device.wakeLocks.size).toBe(0));
}

const runningClock = performance.now;
/** Stops the clock that times taps and scans, a little after its present reading. */
function stopClock(afterMs = 0) {
  const time = performance.now() + afterMs;
  performance.now = () => time;
}

afterEach(async () => {
  performance.now = runningClock;
  await kill();
  Object.assign(device, usual);
});

test('rows 3, 4, 6 and 22: photos are upright and small, and outlast a cancelled retake, a kill and a moved folder', async () => {
  await openJob('Sunrise Provisions', { visit_outcome: 'can_proceed' });
  await takePhoto();
  device.shot = { width: 4000, height: 3000, orientation: 6 };
  await takePhoto();
  expect(device.decodedWhole).toBe(false);
  const kept = await answers();
  const sizes = [];
  for (const id of kept.shopfront)
    sizes.push(await outside.sharp(await phone().platform.files.read(`${id}.jpg`)).metadata());
  expect(sizes.map(({ width, height, orientation }) => [width, height, orientation])).toEqual([
    [1920, 1440, undefined],
    [1440, 1920, undefined],
  ]);

  await tap('Retake');
  await tap('Take photo');
  await sees('Use photo');
  await tap('Close');
  await tap('Discard');
  expect(await answers()).toEqual(kept);
  expect(Paths.cache.list()).toEqual([]);

  await tap('Retake');
  await sees('Take photo');
  await phone().platform.files.write('half-saved.jpg', new Uint8Array(9));
  await kill();
  const moved = new Directory(outside.folder, 'updated');
  renameSync(Paths.document.path, moved.path);
  Paths.document = moved;
  await launch();
  await screen.findByRole('button', { name: 'Sync now' });
  await act(() => router.navigate(`/jobs/${jobId}/form`));
  await sees('Step 1 of 6');
  expect(await answers()).toEqual(kept);
  expect((await files()).sort()).toEqual(kept.shopfront.map((id) => `${id}.jpg`).sort());
  expect((await appSession.get().account.files.uriOf(`${kept.shopfront[0]}.jpg`)).uri).toContain(moved.uri);

  await kill();
  device.network = usual.network;
  require('../src/session/background-sync');
  expect(await device.tasks.get('sync')()).toBe(1);
  expect((await getJobView(phone(), jobId)).syncState).toBe('synced');
});

test('row 5: an empty or failed recording is refused at once, and the next is kept without a question', async () => {
  await openJob('Lotus Bakery', { visit_outcome: 'shop_closed' });
  device.locationPermission = 'undetermined';
  device.recording = new Uint8Array(0);
  device.microphoneBusy = true;
  await tap('Record voice note');
  await tap('Start recording');
  await sees(/The recording did not work/);

  device.microphoneBusy = false;
  await record();
  await sees(/Nothing was recorded/);
  expect((await answers()).outcome_voice).toBeUndefined();

  device.recording = usual.recording;
  device.recordingSpoilt = true;
  await record();
  await sees(/Nothing was recorded/);

  device.recordingSpoilt = false;
  await record();
  await tap('Record again');
  await sees('Drop this recording?');
  await tap('Keep');
  await tap('Use recording');
  await waitFor(async () => expect(await files()).toContain(`${(await answers()).outcome_voice}.m4a`));
  expect(device.locationPermission).toBe('undetermined');
});

test('rows 18 and 19: numbers are read as people type them, and the back button goes a step back', async () => {
  const backListeners = jest.spyOn(BackHandler, 'addEventListener');
  await openJob('City Chemist', { found_state: 'cooling' });
  const temperature = await field('found_c');
  async function type(text, meaning) {
    await fireEvent.changeText(temperature.getByLabelText('Temperature as found'), text);
    await waitFor(async () => expect((await answers()).found_c).toBe(meaning));
  }
  await type('18.5', 18.5);
  await tap('Plus or minus', temperature);
  await waitFor(async () => expect((await answers()).found_c).toBe(-18.5));
  await type('4,5', 4.5);
  await type('२३', 23);
  await type('0', 0);
  await type('1,250', '1,250');
  await tap('1.25', temperature);
  await waitFor(async () => expect((await answers()).found_c).toBe(1.25));
  await type('1.2.3', '1.2.3');
  await tap('Next');
  await sees('Enter a number, such as 12 or 4.5.');

  if (Platform.OS === 'android') await act(async () => backListeners.mock.lastCall[1]());
  else await tap('Back');
  await sees('Step 2 of 7');
});

test('row 21: a GPS call that never answers times out, and a photo still saves', async () => {
  device.locate = () => new Promise(() => {});
  await openJob('Highway Fuels');
  await takePhoto();
  expect([...(await getJobView(phone(), jobId)).media.values()]).toMatchObject([{ lat: null }]);

  const timers = jest.spyOn(global, 'setTimeout');
  await tap('Capture position');
  await waitFor(() => expect(timers).toHaveBeenCalledWith(expect.any(Function), 30_000, null));
  const [timeOut, , value] = timers.mock.calls.findLast(([, ms]) => ms === 30_000);
  timers.mockRestore();
  await act(async () => timeOut(value));
  await sees(/No position was found/);
  device.locate = usual.locate;
  await tap('Try again');
  await tap('Use position');
  await waitFor(async () => expect((await answers()).gps).toMatchObject({ lat: 12.976, accuracyM: 8 }));
});

test('row 23: a failed or blank snapshot keeps the strokes and leaves the field invalid', async () => {
  await openJob('Green Leaf Mart', { signer_role: 'owner' });
  await tap('Get signature');
  await fireEvent.changeText(await screen.findByLabelText("Signer's name"), 'Shop owner');
  await act(async () =>
    fireGestureHandler(getByGestureTestId('pen'), [
      { x: 5, y: 5 },
      { x: 30, y: 20 },
      { x: 80, y: 40 },
      { x: 90, y: 45 },
    ]),
  );
  for (const snapshot of ['fails', 'blank']) {
    device.snapshot = snapshot;
    await tap('Use signature');
    await sees(/could not be turned into a picture/);
    await pause(100);
    expect((await answers()).signature).toBeUndefined();
  }
  device.snapshot = 'drawn';
  await tap('Use signature');
  await waitFor(async () =>
    expect((await answers()).signature).toMatchObject({ signerName: 'Shop owner', strokes: 1 }),
  );
});

test("a denied camera leads to the system's settings", async () => {
  device.cameraAllowed = false;
  Linking.openSettings.mockResolvedValue();
  await openJob('Royal Sweets');
  await tap('Add photo');
  await tap('Open settings');
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

test('a position that is rough because only approximate location is allowed says so', async () => {
  device.locate = async () => ({ coords: { latitude: 12.98, longitude: 77.6, accuracy: 2000 } });
  await openJob('Daily Fresh');
  await tap('Capture position');
  await sees('Accept with flag');
  expect(screen.queryByText(/Allow precise location/)).toBeNull();
  device.preciseLocation = false;
  await tap('Retake');
  await sees(/Allow precise location/);
  await sees('Open settings');
});

test('an answer that could not be saved is not left behind without a question', async () => {
  await openJob('Corner Tea Stall');
  const write = jest.spyOn(phone().store, 'write').mockRejectedValue(new Error('database or disk is full'));
  await fireEvent.press(await screen.findByRole('radio', { name: 'Shop closed' }));
  await sees(/storage is full/);
  for (const leave of [() => act(async () => router.back()), () => tap('Close')]) {
    await leave();
    await sees('Leave without saving?');
    await tap('Stay');
  }
  write.mockRestore();
  await tap('Close');
  await screen.findByRole('button', { name: 'Sync now' });
  expect((await answers()).visit_outcome).toBe('shop_closed');
});

test('the scanner takes the code that is aimed at, as it is printed', async () => {
  await signIn('tech');
  /** Holds the camera for a second over codes in a view of 360 by 500. */
  async function hold(...codes) {
    for (let frame = 0; frame < 5; frame++) {
      stopClock(200);
      for (const code of codes) {
        const [camera] = screen.container.queryAll(({ type }) => type === 'CameraView');
        if (camera) await fireEvent(camera, 'sees', code);
      }
    }
  }
  async function openScanner() {
    stopClock(1000);
    await tap('Scan a unit');
    const [camera] = await viewsOf('CameraView');
    await fireEvent(camera.parent, 'layout', { nativeEvent: { layout: { width: 360, height: 500 } } });
  }
  const isRead = (text) => waitFor(() => expect(screen.getByLabelText('Search outlets')).toHaveDisplayValue(text));

  await openScanner();
  await hold({ text: 'NEIGHBOUR', x: 180, y: 40 });
  expect(screen.getByLabelText('Search outlets', { includeHiddenElements: true })).toHaveDisplayValue('');
  await sees(/outside the box/);
  await hold({ text: 'MODEL', x: 180, y: 170 }, { text: 'URLTO:VC-1', shown: 'VC-1', x: 175, y: 255 });
  await isRead('URLTO:VC-1');

  await openScanner();
  await hold({ text: 'VC-39', type: 'code39', x: 180, y: 250 });
  if (Platform.OS === 'ios') await tap('Use VC-39');
  await isRead('VC-39');
});

test('a double tap on a bin takes one material line, and a failed action is tried again as itself', async () => {
  await signIn('tech');
  await tab('Materials');
  await tap('Add materials');
  await fireEvent.changeText(await screen.findByLabelText('Name, code or address'), 'Lotus');
  await tap(/Lotus Bakery.*Installation/);
  await setNetwork({ isConnected: false });
  for (const [index, name] of ['Cable', 'Gasket', 'Relay'].entries()) {
    if (index > 0) await tap('Add an item');
    const line = within(await screen.findByTestId(`line-${index + 1}`));
    for (const [label, text] of Object.entries({ Material: name, Quantity: '1', Unit: 'pcs' }))
      await fireEvent.changeText(line.getByLabelText(label), text);
  }
  stopClock();
  for (const _half of [1, 2]) await fireEvent.press(screen.getByRole('button', { name: 'Remove item 1' }));
  performance.now = runningClock;
  expect(screen.getAllByLabelText('Material').map(({ props }) => props.value)).toEqual(['Gasket', 'Relay']);

  await pause(0);
  const { store } = phone();
  const write = store.write.bind(store);
  const writes = jest.spyOn(store, 'write');
  writes.mockImplementationOnce(write).mockRejectedValueOnce(new Error('database or disk is full'));
  await tap('Submit');
  await sees(/storage is full/);
  await tap('Try again');
  await waitFor(async () =>
    expect(await store.select("select status from material_submissions where lines like '%Relay%'")).toEqual([
      { status: 'submitted' },
    ]),
  );
});

test('a web view that is too old for the PDF reader says so, and another app can open the file', async () => {
  await signIn('tech2');
  await tab('Documents');
  await tap(/Cooler service guide/);
  const { dom } = (await viewsOf('PdfPage'))[0].props;
  // The web view runs this once its page has loaded, whether or not the page's own script did.
  const window = { ReactNativeWebView: { postMessage: (data) => dom.onMessage({ nativeEvent: { data } }) } };
  await act(async () => runInNewContext(dom.injectedJavaScript ?? '', { window }));
  await sees('The PDF reader did not start');
  await sees(Platform.OS === 'android' ? /Android System WebView/ : /Update iOS/);
  await tap('Open in another app');
  await waitFor(() => expect(device.shared.at(-1)).toMatch(/Cooler service guide.*\.pdf$/));

  const shared = new File(device.shared.at(-1));
  expect(shared.exists).toBe(true);
  await appSession.get().account.files.wipe();
  expect(shared.exists).toBe(false);
});

test('a document that will not open is not dropped while it cannot be downloaded again', async () => {
  await signIn('tech');
  await tab('Documents');
  await tap(/Cooler service guide/);
  const [page] = await viewsOf('PdfPage');
  await setNetwork({ isConnected: false });
  await act(() => page.props.onDamaged());
  expect(await screen.findByRole('button', { name: 'Download again' })).toBeDisabled();
});

test('with the keyboard up, the first tap reaches a tab or a button', async () => {
  // A scroll view takes the tap from everything that is rendered inside it, dialogs included.
  function takers(control) {
    const around = control.parent ? takers(control.parent) : [];
    const takes = control.type === 'RCTScrollView' && control.props.keyboardShouldPersistTaps !== 'handled';
    return takes ? [...around, control.type] : around;
  }
  await signIn('tech');
  expect(takers(await screen.findByRole('tab', { name: /Drafts/ }))).toEqual([]);
  await kill();
  await signIn('supervisor');
  await tap(/Market Juice Bar.*Demo Technician ·/);
  await tap('Add a note: Shop front');
  expect(takers(await screen.findByRole('button', { name: 'Keep note' }))).toEqual([]);
});
