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
    /** Expo Go has no foreground service, and refuses to make a channel. */
    isExpoGo: false,
    appState: "active",
    locked: false,
    dueTimers: new Map(),
    /** Android's foreground service, with the options that it was given. */
    service: null,
    definedTasks: new Map(),
    registeredTasks: new Map(),
    runningTasks: 0,
    /** Why the system would have ended the app. */
    crashes: [],
    /** The keychain's entries that can be read only while the phone is unlocked. */
    lockedAway: new Set(),
    /** What the person answers when asked. Until then nothing is allowed. */
    alertsAllowed: true,
    askedForAlerts: false,
    channels: new Map(),
    /** Notification requests: those waiting for their time, and every one that has been shown. */
    scheduled: new Map(),
    shown: [],
    tray: [],
    lastTap: null,
    /** What the app has told the system about its theme. */
    theme: {},
    listeners: { radio: new Set(), appState: new Set(), tap: new Set(), splashGone: new Set() },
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

  /** Only tells the app. Its timers, and so `waitFor`, go on. */
  setAppState(state) {
    phone.appState = state;
    for (const listener of [...phone.listeners.appState]) listener(state);
  },

  /** Locks the screen, which stops timers. Until `takeOut`, wait with `until` and not `waitFor`. */
  pocket() {
    phone.locked = true;
    phone.setAppState("background");
  },

  takeOut() {
    phone.locked = false;
    phone.setAppState("active");
    phone.fireDueTimers();
  },

  isAsleep: () => phone.locked && !phone.service?.running && phone.runningTasks === 0,

  fireDueTimers() {
    for (const [timer, fire] of phone.dueTimers) {
      phone.dueTimers.delete(timer);
      fire();
    }
  },

  /** The system's periodic wake-up. The app runs until its tasks are over. */
  async runBackgroundTasks() {
    phone.runningTasks += 1;
    phone.fireDueTimers();
    for (const name of phone.registeredTasks.keys()) await phone.definedTasks.get(name)();
    phone.runningTasks -= 1;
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
