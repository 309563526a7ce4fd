/** What a phone does with an app that is out of sight, and the two ways to keep one running. */
import { AppRegistry, NativeModules, Platform } from "react-native";
import { phone as mockPhone } from "./phone";

// As in React Native's JavaTimerManager, a timer that falls due in a pocket waits until the app is
// in view again or a headless task is running.
for (const kind of ["Timeout", "Interval"]) {
  const [set, clear] = [globalThis[`set${kind}`], globalThis[`clear${kind}`]];
  globalThis[`set${kind}`] = (callback, delay, ...values) => {
    const fire = () => callback(...values);
    const timer = set(
      () => (mockPhone.isAsleep() ? mockPhone.dueTimers.set(timer, fire) : fire()),
      delay
    );
    return timer;
  };
  globalThis[`clear${kind}`] = timer => {
    mockPhone.dueTimers.delete(timer);
    clear(timer);
  };
}

// The native half of react-native-background-actions. Its JavaScript is the real one.
const serviceModule = {
  addListener() {},
  removeListeners() {},
  async start(options) {
    if (mockPhone.appState !== "active") throw new Error("ForegroundServiceStartNotAllowed");
    const service = (mockPhone.service = { ...options, running: false });
    setImmediate(() => {
      if (mockPhone.service !== service) return;
      service.running = true;
      AppRegistry.startHeadlessTask(1, options.taskName, options);
    });
  },
  updateNotification: async options => void Object.assign(mockPhone.service, options),
  async stop() {
    if (mockPhone.service?.running === false) mockPhone.crashes.push("ServiceDidNotStartInTime");
    mockPhone.service = null;
  },
};
if (Platform.OS === "android") {
  Object.defineProperty(NativeModules, "RNBackgroundActions", {
    get: () => (mockPhone.isExpoGo ? undefined : serviceModule),
  });
}

jest.mock("expo-task-manager", () => ({
  defineTask: (name, task) => void mockPhone.definedTasks.set(name, task),
}));

jest.mock("expo-background-task", () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  async registerTaskAsync(name, options) {
    if (!mockPhone.definedTasks.has(name)) throw new Error(`Task '${name}' is not defined`);
    mockPhone.registeredTasks.set(name, options);
  },
  unregisterTaskAsync: async name => void mockPhone.registeredTasks.delete(name),
}));
