// Stand-ins for the native modules, written from their sources. Their state is on `device`, so it outlives a restart.
const { device } = globalThis;

export const asyncStorage = {
  getItem: async (key) => device.preferences.get(key) ?? null,
  setItem: async (key, value) => void device.preferences.set(key, value),
};

export const netInfo = {
  configure: (options) => (device.netInfoOptions = options),
  refresh: async () => ({ isConnected: device.online }),
  addEventListener(listener) {
    listener({ isConnected: device.online });
    return () => {};
  },
};

const permission = () => ({ granted: device.permission === 'granted', status: device.permission });

export const notifications = {
  IosAuthorizationStatus: { PROVISIONAL: 3 },
  AndroidImportance: { DEFAULT: 5 },
  setNotificationHandler: (handler) => (device.notificationHandler = handler),
  setNotificationChannelAsync: async (id) => device.calls.push(`channel ${id}`),
  getPermissionsAsync: async () => permission(),
  async requestPermissionsAsync() {
    device.calls.push('ask permission');
    if (device.permission === 'undetermined') device.permission = device.permissionAnswer;
    return permission();
  },
  scheduleNotificationAsync: async (request) => device.notifications.push(request),
  addNotificationResponseReceivedListener(listener) {
    device.tapNotification = listener;
    return { remove() {} };
  },
  getLastNotificationResponse: () => device.launchResponse,
  clearLastNotificationResponse: () => (device.launchResponse = null),
};

export const taskManager = {
  defineTask: (name, run) => device.definedTasks.set(name, run),
  getRegisteredTasksAsync: async () =>
    [...device.registeredTasks].map(([taskName, options]) => ({ taskName, options })),
};

export const backgroundFetch = {
  BackgroundFetchResult: { NoData: 1, NewData: 2, Failed: 3 },
  async registerTaskAsync(name, options) {
    if (!device.definedTasks.has(name)) throw new Error(`Task '${name}' is not defined.`);
    device.registeredTasks.set(name, options);
  },
  unregisterTaskAsync: async (name) => device.registeredTasks.delete(name),
};

export const secureStore = {
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: 6,
  getItemAsync: async (key) => device.secrets.get(key) ?? null,
  setItemAsync: async (key, value) => void device.secrets.set(key, value),
  deleteItemAsync: async (key) => void device.secrets.delete(key),
};

export const fileSystem = {
  Paths: { cache: 'file:///cache' },
  File: class {
    constructor(folder, name) {
      this.uri = `${folder}/${name}`;
    }
    create({ overwrite } = {}) {
      if (device.files.has(this.uri) && !overwrite) throw new Error('The file exists.');
    }
    write(text) {
      device.files.set(this.uri, text);
    }
  },
};

export const sharing = {
  isAvailableAsync: async () => true,
  shareAsync: async (uri, options) => device.shared.push({ uri, text: device.files.get(uri), ...options }),
};
