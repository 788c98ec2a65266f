// Stands in for the native modules under Push. Its state outlives the app, as a phone's does.

function newPhone() {
  return {
    stored: new Map(),
    languageTag: 'en-GB',
    permission: { status: 'granted', canAskAgain: true },
    appState: 'active',
    appStateListeners: new Set(),
    channels: new Map(),
    /** Every notification ever shown, and those not yet dismissed. */
    shown: [],
    tray: [],
    badge: 0,
    lastTap: null,
    tapListeners: new Set(),
    definedTasks: new Map(),
    registeredTasks: new Map(),
  };
}

export const phone = newPhone();

export function resetPhone() {
  moveApp('background');
  Object.assign(phone, newPhone());
}

export function moveApp(state) {
  phone.appState = state;
  for (const listener of phone.appStateListeners) listener(state);
}

export function tap(request) {
  const response = { notification: { request } };
  phone.lastTap = response;
  for (const listener of phone.tapListeners) listener(response);
}

export function runBackgroundTasks() {
  const names = [...phone.registeredTasks.keys()];
  return Promise.all(names.map((name) => phone.definedTasks.get(name)()));
}

function subscribe(listeners, listener) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}

export const disk = {
  getItem: async (key) => phone.stored.get(key) ?? null,
  setItem: async (key, value) => void phone.stored.set(key, value),
  getAllKeys: async () => [...phone.stored.keys()],
  multiRemove: async (keys) => keys.forEach((key) => phone.stored.delete(key)),
};

export const reactNative = {
  AppState: {
    get currentState() {
      return phone.appState;
    },
    addEventListener: (_, listener) =>
      subscribe(phone.appStateListeners, listener),
  },
};

export const localization = {
  getLocales: () => [{ languageTag: phone.languageTag }],
};

export const taskManager = {
  defineTask: (name, run) => phone.definedTasks.set(name, run),
};

export const backgroundTask = {
  BackgroundTaskResult: { Success: 'success', Failed: 'failed' },
  registerTaskAsync: async (name, options) =>
    phone.registeredTasks.set(name, options),
  unregisterTaskAsync: async (name) => phone.registeredTasks.delete(name),
};

export const notifications = {
  AndroidImportance: { HIGH: 'high' },
  PermissionStatus: { GRANTED: 'granted' },
  setNotificationHandler() {},
  getPermissionsAsync: async () => phone.permission,
  async requestPermissionsAsync() {
    if (phone.permission.canAskAgain && phone.channels.size > 0)
      phone.permission = { status: 'granted', canAskAgain: true };
    return phone.permission;
  },
  setNotificationChannelAsync: async (id, channel) =>
    phone.channels.set(id, channel),
  async scheduleNotificationAsync(request) {
    phone.shown.push(request);
    phone.tray.push(request);
  },
  dismissAllNotificationsAsync: async () => (phone.tray = []),
  setBadgeCountAsync: async (count) => (phone.badge = count),
  getLastNotificationResponse: () => phone.lastTap,
  clearLastNotificationResponse: () => (phone.lastTap = null),
  addNotificationResponseReceivedListener: (listener) =>
    subscribe(phone.tapListeners, listener),
};
