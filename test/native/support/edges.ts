/** Stand-ins for the device's native modules. Everything above them is the app's real code. */
import { configure } from "@testing-library/react-native";
import { AppState, Appearance } from "react-native";
import "./background";
import { phone as mockPhone } from "./phone";

require("expo-router/build/testing-library/mocks");

configure({ asyncUtilTimeout: 30_000 });

// Answers arrive from a real server whenever they like, so not every update can be inside act().
const logError = console.error;
console.error = (...parts) => /not wrapped in act|support act/.test(parts[0]) || logError(...parts);

globalThis.WebSocket = require("ws");
// As on a phone.
delete globalThis.MessageEvent;

// React Native's FormData takes a file as {uri, name, type}. Node's takes its bytes.
globalThis.FormData = class extends FormData {
  append(field, part) {
    if (!part?.uri) return super.append(field, part);
    if (!mockPhone.files.has(part.uri)) throw new Error(`No file at ${part.uri}`);
    super.append(field, new Blob([mockPhone.files.get(part.uri)], { type: part.type }), part.name);
  }
};

Object.defineProperty(AppState, "currentState", { get: () => mockPhone.appState });
AppState.addEventListener = (type, listener) => ({
  remove: type === "change" ? mockPhone.listen("appState", listener) : () => {},
});

jest.mock("react-native-worklets", () => require("react-native-worklets/src/mock"));

jest.mock("expo-localization", () => ({
  getLocales: () => [{ languageTag: "en-GB" }],
  getCalendars: () => [{ uses24hourClock: true }],
}));

// Android's picker is a native dialog: a test answers through the options that `open` was given.
jest.mock("@react-native-community/datetimepicker/src/DateTimePickerAndroid", () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));
// Its component, which only iOS draws, needs the native module as soon as it is imported.
jest.mock("@react-native-community/datetimepicker/src/datetimepicker.android", () => ({}));

jest.mock("@react-native-community/netinfo", () => ({
  configure() {},
  addEventListener(listener) {
    listener({ isConnected: mockPhone.connected });
    return mockPhone.listen("radio", listener);
  },
}));

jest.mock("@react-native-async-storage/async-storage", () => {
  const storage = {
    getAllKeys: async () => [...mockPhone.disk.keys()],
    getItem: async key => mockPhone.disk.get(key) ?? null,
    multiGet: async keys => keys.map(key => [key, mockPhone.disk.get(key) ?? null]),
    setItem: (key, value) => storage.multiSet([[key, value]]),
    async multiSet(pairs) {
      const disk = new Map([...mockPhone.disk, ...pairs]);
      const used = [...disk.values()].reduce((sum, row) => sum + row.length, 0);
      if (used > mockPhone.diskSpace) throw new Error("database or disk is full");
      mockPhone.disk = disk;
    },
    removeItem: key => storage.multiRemove([key]),
    multiRemove: async keys => keys.forEach(key => mockPhone.disk.delete(key)),
  };
  return storage;
});

jest.mock("expo-secure-store", () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  getItem(key) {
    const isHidden = mockPhone.locked && mockPhone.lockedAway.has(key);
    if (isHidden) throw new Error("User interaction is not allowed");
    return mockPhone.keychain.get(key) ?? null;
  },
  setItem(key, value, options) {
    if (!options?.keychainAccessible) mockPhone.lockedAway.add(key);
    mockPhone.keychain.set(key, value);
  },
  deleteItemAsync: async key => void mockPhone.keychain.delete(key),
}));

jest.mock("expo-crypto", () => ({
  getRandomValues: bytes => require("node:crypto").randomFillSync(bytes),
}));

jest.mock("expo-clipboard", () => ({
  async setStringAsync(text) {
    mockPhone.clipboard = text;
    return true;
  },
}));

jest.mock("expo-file-system", () => {
  class File {
    constructor(...parts) {
      this.uri = parts.join("/");
    }
    get exists() {
      return mockPhone.files.has(this.uri);
    }
    get size() {
      return mockPhone.files.get(this.uri)?.length ?? 0;
    }
    write(text) {
      mockPhone.files.set(this.uri, text);
    }
    async text() {
      return mockPhone.files.get(this.uri);
    }
    async copy(to) {
      if (!this.exists) throw new Error(`No file at ${this.uri}`);
      mockPhone.files.set(to.uri, mockPhone.files.get(this.uri));
    }
    delete() {
      mockPhone.files.delete(this.uri);
    }
  }
  class Directory {
    exists = true;
    constructor(...parts) {
      this.uri = `${parts.join("/")}/`;
    }
    list() {
      return [...mockPhone.files.keys()]
        .filter(uri => uri.startsWith(this.uri))
        .map(uri => new File(uri));
    }
  }
  return { Paths: { document: "file:///documents", cache: "file:///cache" }, File, Directory };
});

jest.mock("expo-notifications", () => ({
  AndroidImportance: { NONE: 2, HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: "date" },
  setNotificationHandler() {},
  async setNotificationChannelAsync(id, channel) {
    if (mockPhone.isExpoGo) throw new Error("The channel could not be made");
    // Once a channel exists, only the person can change it.
    if (!mockPhone.channels.has(id)) mockPhone.channels.set(id, channel);
  },
  getNotificationChannelAsync: async id => mockPhone.channels.get(id) ?? null,
  deleteNotificationChannelAsync: async id => void mockPhone.channels.delete(id),
  async requestPermissionsAsync() {
    mockPhone.askedForAlerts = true;
    return { granted: mockPhone.alertsAllowed };
  },
  getPermissionsAsync: async () => ({
    granted: mockPhone.askedForAlerts && mockPhone.alertsAllowed,
  }),
  async scheduleNotificationAsync(request) {
    if (request.trigger?.date) mockPhone.scheduled.set(request.identifier, request);
    else mockPhone.show(request);
  },
  getAllScheduledNotificationsAsync: async () => [...mockPhone.scheduled.values()],
  cancelScheduledNotificationAsync: async id => void mockPhone.scheduled.delete(id),
  dismissAllNotificationsAsync: async () => void (mockPhone.tray = []),
  getLastNotificationResponse: () => mockPhone.lastTap,
  clearLastNotificationResponse: () => void (mockPhone.lastTap = null),
  addNotificationResponseReceivedListener: listener => ({
    remove: mockPhone.listen("tap", listener),
  }),
}));

jest.mock("expo-splash-screen", () => ({
  preventAutoHideAsync: async () => true,
  hide: () => mockPhone.listeners.splashGone.forEach(listener => listener()),
}));

Appearance.setColorScheme = scheme => void (mockPhone.theme.scheme = scheme);
jest.mock("expo-system-ui", () => ({
  setBackgroundColorAsync: async colour => void (mockPhone.theme.window = colour),
}));
jest.mock("expo-navigation-bar", () => ({
  NavigationBar: ({ style }) => void (mockPhone.theme.buttons = style),
}));

jest.mock("@sentry/react-native", () => ({}));
