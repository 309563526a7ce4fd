/** What the mocked edges hold. It outlives a restart of the app, and is wiped between tests. */
function blank() {
  return {
    disk: new Map(),
    /** Writes that would take the disk past this many characters fail. */
    diskSpace: Infinity,
    keychain: new Map(),
    /** Contents by address, for expo-file-system's File and for uploads. */
    files: new Map(),
    clipboard: "",
    connected: true,
    alertsAllowed: true,
    /** Notification requests: those waiting for their time, and every one that has been shown. */
    scheduled: new Map(),
    shown: [],
    tray: [],
    lastTap: null,
    listeners: { radio: new Set(), appState: new Set(), tap: new Set() },
  };
}

export const phone = {
  ...blank(),
  wipe: () => Object.assign(phone, blank()),

  listen(kind, listener) {
    const listeners = phone.listeners[kind];
    listeners.add(listener);
    return () => listeners.delete(listener);
  },

  /** What NetInfo reports. Whether requests get through is up to the Wi-Fi relay. */
  setRadio(connected) {
    phone.connected = connected;
    for (const listener of phone.listeners.radio) listener({ isConnected: connected });
  },

  setAppState(state) {
    for (const listener of phone.listeners.appState) listener(state);
  },

  show(request) {
    phone.scheduled.delete(request.identifier);
    phone.shown.push(request);
    phone.tray.push(request);
  },

  tap(request) {
    phone.lastTap = { notification: { request } };
    for (const listener of phone.listeners.tap) listener(phone.lastTap);
  },
};
