import { act, cleanup, configure, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { appSession } from '../../src/session/session';

configure({ asyncUtilTimeout: 20_000 });

beforeEach(() => {
  global.fetch = (...request) =>
    device.network.isConnected ? outside.fetch(...request) : Promise.reject(new TypeError('Network request failed'));
  global.WebSocket = outside.WebSocket;
});

export const pause = (ms) => act(() => new Promise((resolve) => setTimeout(resolve, ms)));
export const phone = () => appSession.get().account.phone;
export const sees = async (text) => (await screen.findAllByText(text))[0];

const tapped = new WeakSet();

export async function tap(name, within = screen) {
  const find = async () => (await within.findAllByRole('button', { name, disabled: false, busy: false })).at(-1);
  // The app takes two quick taps on one button as one.
  await pause(tapped.has(await find()) ? 360 : 0);
  const button = await find();
  tapped.add(button);
  await fireEvent.press(button);
}

export async function launch() {
  await renderRouter('./src/app');
  // The router's test set-up stops the clock, but the server and the database are real.
  jest.runAllTicks();
  jest.useRealTimers();
}

/** Ends the app as the system would, with no goodbye to the screens. */
export async function kill() {
  const open = appSession.get().account;
  await cleanup();
  await open?.phone.close();
  appSession.update({ account: null, starting: true });
}

export async function signIn(name) {
  device.secrets.delete('field-service.session');
  await launch();
  await fireEvent.changeText(await screen.findByLabelText('Work e-mail'), `${name}@example.com`);
  await tap('Send code');
  await fireEvent.changeText(await screen.findByLabelText('Six-digit code'), outside.lastCode());
  await tap('Sign in');
  await screen.findByRole('button', { name: 'Sync now' });
}

export async function setNetwork(network) {
  device.network = network;
  await act(async () => {
    for (const listener of device.networkListeners) listener(network);
  });
}

/** The native views of one kind, once there are some. */
export const viewsOf = (kind) =>
  waitFor(() => {
    const views = screen.container.queryAll(({ type }) => type === kind);
    expect(views).not.toEqual([]);
    return views;
  });

export const tab = async (name) => fireEvent.press(await screen.findByRole('tab', { name }));
