// Stand-ins for native modules, built from their types. They show how the app's side behaves, not that a phone agrees.
const { File, Paths } = require('./file-system');

/** What the stand-ins' hardware does. Tests change it. */
global.device = {
  secrets: new Map(),
  tasks: new Map(),
  shared: [],
  wakeLocks: new Set(),
  notifications: new Map(),
  roomInBytes: Infinity,
  build: { scheme: 'fieldservice' },
  network: { isConnected: true, type: 'CELLULAR' },
  networkListeners: new Set(),
  locate: async () => ({ coords: { latitude: 12.976, longitude: 77.59, accuracy: 8 } }),
  cameraAllowed: true,
  locationPermission: 'granted',
  preciseLocation: true,
  microphoneBusy: false,
  recordingSpoilt: false,
  shot: { width: 4000, height: 3000, orientation: 1 },
  // Begins as an M4A file does, since the server checks that.
  recording: new Uint8Array(Buffer.from('\0\0\0\x14ftypM4A \0\0\0\0isom\0\0\0\0free'.padEnd(900, '\0'), 'latin1')),
  snapshot: 'drawn',
  async cached(bytes) {
    const file = new File(Paths.cache, require('node:crypto').randomUUID());
    await file.write(bytes);
    return file.uri;
  },
};
process.env.EXPO_PUBLIC_SERVER_URL = outside.url;

jest.doMock('expo-file-system', () => require('./file-system'));
jest.doMock('react-native-worklets', () => require('react-native-worklets/src/mock'));
// Reanimated's stand-in borrows from the real library, so it must load before it takes that library's place.
const reanimated = require('react-native-reanimated/mock');
jest.doMock('react-native-reanimated', () => reanimated);

jest.doMock('../../src/locales/files', () => {
  const folder = `${__dirname}/../../src/locales`;
  const keys = () =>
    require('node:fs')
      .globSync('*/*.json', { cwd: folder })
      .map((path) => `./${path}`);
  return { files: Object.assign((path) => require(`${folder}/${path}`), { keys }) };
});

jest.doMock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 360, height: 2000 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 360, height: 2000 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 360, height: 100 }),
}));

jest.doMock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { deviceName: 'Test phone', expoConfig: device.build },
}));

jest.doMock('expo-sqlite', () => {
  const pathOf = (name) => `${require('./file-system').Paths.document.path}/${name}`;
  return {
    deleteDatabaseAsync: async (name) => require('node:fs').rmSync(pathOf(name)),
    async openDatabaseAsync(name) {
      const database = new outside.sqlite.DatabaseSync(pathOf(name));
      return {
        execAsync: async (sql) => database.exec(sql),
        getAllAsync: async (sql, values) =>
          database
            .prepare(sql)
            .all(...values)
            .map((row) => ({ ...row })),
        prepareAsync: async (sql) => ({
          executeAsync: async (values) => database.prepare(sql).run(...values),
          finalizeAsync: async () => {},
        }),
        isInTransactionAsync: async () => database.isTransaction,
        closeAsync: async () => database.close(),
      };
    },
  };
});

jest.doMock('expo-secure-store', () => ({
  getItemAsync: async (key) => device.secrets.get(key) ?? null,
  setItemAsync: async (key, value) => void device.secrets.set(key, value),
  deleteItemAsync: async (key) => void device.secrets.delete(key),
}));

jest.doMock('expo-crypto', () => {
  const { hash, randomUUID } = require('node:crypto');
  return {
    CryptoDigestAlgorithm: { SHA256: 'sha256' },
    randomUUID,
    digest: async (algorithm, bytes) => new Uint8Array(hash(algorithm, bytes, 'buffer')).buffer,
    digestStringAsync: async (algorithm, text) => hash(algorithm, text),
  };
});

jest.doMock('expo-network', () => ({
  NetworkStateType: { WIFI: 'WIFI', ETHERNET: 'ETHERNET', UNKNOWN: 'UNKNOWN' },
  getNetworkStateAsync: async () => device.network,
  addNetworkStateListener(listener) {
    device.networkListeners.add(listener);
    return { remove: () => device.networkListeners.delete(listener) };
  },
}));

jest.doMock('expo-location', () => ({
  Accuracy: { High: 4 },
  async requestForegroundPermissionsAsync() {
    device.locationPermission = 'granted';
    return { status: 'granted' };
  },
  getForegroundPermissionsAsync: async () => ({
    status: device.locationPermission,
    ...require('react-native').Platform.select({
      android: { android: { accuracy: device.preciseLocation ? 'fine' : 'coarse' } },
      ios: { ios: { scope: 'whenInUse', accuracy: device.preciseLocation ? 'full' : 'reduced' } },
    }),
  }),
  getCurrentPositionAsync: () => device.locate(),
  getLastKnownPositionAsync: async () => null,
}));

jest.doMock('expo-camera', () => require('./camera'));

jest.doMock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate(uri, { maxWidth, maxHeight }) {
      const picture = outside
        .sharp(uri.replace('file://', ''))
        .autoOrient()
        .resize(maxWidth, maxHeight, { fit: 'inside' });
      return {
        release() {},
        async renderAsync() {
          const { data, info } = await picture.jpeg().toBuffer({ resolveWithObject: true });
          return {
            width: info.width,
            height: info.height,
            release() {},
            saveAsync: async () => ({ uri: await device.cached(data) }),
          };
        },
      };
    },
  },
}));

jest.doMock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: async (tag) => device.wakeLocks.add(tag),
  deactivateKeepAwake: async (tag) => device.wakeLocks.delete(tag),
}));

jest.doMock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  PermissionStatus: { UNDETERMINED: 'undetermined' },
  SchedulableTriggerInputTypes: { TIME_INTERVAL: 'timeInterval' },
  setNotificationChannelAsync: async () => null,
  getPermissionsAsync: async () => ({ status: 'undetermined' }),
  requestPermissionsAsync: async () => ({ status: 'granted' }),
  getAllScheduledNotificationsAsync: async () => [...device.notifications.values()],
  scheduleNotificationAsync: async (request) => void device.notifications.set(request.identifier, request),
  cancelScheduledNotificationAsync: async (identifier) => void device.notifications.delete(identifier),
  dismissNotificationAsync: async () => {},
}));

jest.doMock('expo-audio', () => {
  const recorder = {
    async prepareToRecordAsync() {
      if (recorder.prepared) throw new Error('AudioRecorder has already been prepared');
      recorder.prepared = true;
    },
    record() {
      if (device.microphoneBusy) throw new Error('start failed');
    },
    async stop() {
      recorder.prepared = false;
      recorder.uri = await device.cached(device.recording);
      recorder.onStatus({ isFinished: true, hasError: device.recordingSpoilt });
    },
  };
  return {
    AudioQuality: {},
    IOSOutputFormat: {},
    getRecordingPermissionsAsync: async () => ({ status: 'granted' }),
    setAudioModeAsync: async () => {},
    useAudioRecorder: (_options, onStatus) => Object.assign(recorder, { onStatus }),
    useAudioPlayer: () => ({}),
    useAudioPlayerStatus: () => ({ playing: false, currentTime: 0, duration: 0 }),
  };
});

jest.doMock('react-native-view-shot', () => ({
  async captureRef() {
    if (device.snapshot === 'fails') throw new Error('Failed to snapshot view');
    const stroke = device.snapshot === 'drawn' ? '<path d="M5 5l40 20" stroke="navy"/>' : '';
    return (
      await outside
        .sharp(Buffer.from(`<svg width="60" height="40"><rect width="60" height="40" fill="#fff"/>${stroke}</svg>`))
        .png()
        .toBuffer()
    ).toString('base64');
  },
}));

jest.doMock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Marker: 'Marker',
  Circle: 'Circle',
  PROVIDER_GOOGLE: 'google',
}));
jest.doMock('expo-sharing', () => ({ shareAsync: async (uri) => void device.shared.push(uri) }));
jest.doMock('expo-task-manager', () => ({ defineTask: (name, task) => device.tasks.set(name, task) }));
jest.doMock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: async () => {},
}));
// It runs in a web view, which the browser tests stand for.
jest.doMock('../../src/features/documents/pdf-page', () => ({
  __esModule: true,
  default: (props) => require('react').createElement('PdfPage', props),
}));
