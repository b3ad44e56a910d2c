// Stand-ins for the phone, built from the libraries' types. What they hold lives in `device`, and so outlasts a relaunch.
globalThis.newDevice = () => {
  globalThis.device = {
    values: new Map(),
    secrets: new Map(),
    files: new Map(),
    tasks: {},
    scheduled: [],
    shown: [],
    requests: [],
    mayNotify: true,
    link: null,
    network: (_request, send) => send(),
  };
};
globalThis.newDevice();

jest.mock('@react-native-async-storage/async-storage', () => ({
  getItem: async (key) => global.device.values.get(key) ?? null,
  setItem: async (key, value) => {
    if (global.device.isFull?.(key)) throw new Error('SQLITE_FULL');
    global.device.values.set(key, value);
  },
  removeItem: async (key) => void global.device.values.delete(key),
  getAllKeys: async () => [...global.device.values.keys()],
  multiGet: async (keys) => keys.map((key) => [key, global.device.values.get(key)]),
  multiRemove: async (keys) => keys.forEach((key) => global.device.values.delete(key)),
}));

jest.mock('expo-secure-store', () => ({
  getItemAsync: async (key) =>
    global.device.locked ? Promise.reject(new Error('Locked')) : (global.device.secrets.get(key) ?? null),
  setItemAsync: async (key, value) => void global.device.secrets.set(key, value),
  deleteItemAsync: async (key) => void global.device.secrets.delete(key),
}));

jest.mock('expo-file-system', () => {
  const files = () => global.device.files;
  class Entry {
    constructor(...parts) {
      this.uri = parts.map((part) => part.uri ?? part).join('/');
      this.name = this.uri.split('/').pop();
      this.exists = files().has(this.uri);
    }
    create() {}
    write = (bytes) => files().set(this.uri, bytes);
    bytes = async () => files().get(this.uri);
    delete = () => files().delete(this.uri);
    move = async ({ uri }) => files().set(uri, files().get(this.uri)).delete(this.uri);
    list = () => [...files().keys()].filter((uri) => uri.startsWith(`${this.uri}/`)).map((uri) => new Entry(uri));
  }
  return { File: Entry, Directory: Entry, Paths: { cache: 'file:///cache', document: 'file:///document' } };
});

jest.mock('expo-notifications', () => {
  const permission = async () => ({ granted: global.device.mayNotify });
  return {
    AndroidImportance: { HIGH: 6 },
    SchedulableTriggerInputTypes: { DATE: 'date' },
    setNotificationHandler() {},
    setNotificationChannelAsync: async () => null,
    getPermissionsAsync: permission,
    requestPermissionsAsync: permission,
    scheduleNotificationAsync: async (request) =>
      global.device[request.trigger.date ? 'scheduled' : 'shown'].push(request),
    cancelAllScheduledNotificationsAsync: async () => void global.device.scheduled.splice(0),
    dismissAllNotificationsAsync: async () => {
      global.device.shown.splice(0);
      await global.device.whileDismissing?.();
    },
    getLastNotificationResponse: () => global.device.launchedBy ?? null,
    clearLastNotificationResponse: () => delete global.device.launchedBy,
    addNotificationResponseReceivedListener: () => ({ remove() {} }),
  };
});

jest.mock('expo-task-manager', () => ({ defineTask: (name, task) => (global.device.tasks[name] = task) }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: async (name) => void (global.device.registeredTask = name),
}));
jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { executionEnvironment: 'standalone', expoConfig: { scheme: 'corporatecar' } },
}));
jest.mock('expo-crypto', () => ({
  randomUUID: require('node:crypto').randomUUID,
  CryptoDigestAlgorithm: { SHA256: 'sha256' },
  digestStringAsync: async (name, text) => require('node:crypto').createHash(name).update(text).digest('hex'),
}));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'en-GB' }],
  getCalendars: () => [{ timeZone: 'Europe/Berlin' }],
}));
jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  requestForegroundPermissionsAsync: async () => ({ granted: Boolean(global.device.gps) }),
  getLastKnownPositionAsync: async () => global.device.gps.recent ?? null,
  getCurrentPositionAsync: () => global.device.gps.fix(),
}));
jest.mock('expo-linking', () => ({
  parse: jest.requireActual('expo-linking').parse,
  openURL: async (url) => void (global.device.opened = url),
  useLinkingURL: () => global.device.link,
}));
jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: async () => ({ assets: [{ uri: 'file:///cache/picked.jpg' }] }),
}));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate: (uri) => ({
      renderAsync: async () => {
        await global.device.whileDecoding;
        return { width: 40, height: 30, saveAsync: async () => ({ uri }) };
      },
    }),
  },
}));
jest.mock('expo-image', () => ({ Image: 'Image' }));
jest.mock('@expo/vector-icons/Ionicons', () => 'Icon');
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: (dialog) => (global.device.dateDialog = dialog) },
}));
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));
jest.mock('@react-native-firebase/crashlytics', () => ({}));
jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('@shopify/flash-list', () => ({ FlashList: require('react-native').FlatList }));

globalThis.XMLHttpRequest = require('./network');
globalThis.FormData = require('react-native/Libraries/Network/FormData').default;
