import { act, screen, waitFor } from "@testing-library/react-native";
import { startBackgroundSync } from "../../src/store/backgroundSync";
import { statusChange } from "../../src/store/outbox/taskEdits";
import { signIn, signOut } from "../../src/store/session/signIn";
import { PASSWORD, hire } from "../support/client";
import { currentUserSession, killApp, openApp, phone, setUpSite, until } from "./support/app";
import { androidTest } from "./support/platforms";

const site = setUpSite();
const inTwoDays = () => new Date(Date.now() + 2 * 86_400_000).toISOString();
const assign = (person, title, more) =>
  site.lead.post("/tasks", { title, assigneeId: person.id, ...more });
const statusOf = async task => (await site.lead.get(`/tasks/${task.id}`)).status;
const textOf = alerts => JSON.stringify([...alerts].map(alert => alert.content));
const serviceRuns = () => waitFor(() => expect(phone.service?.running).toBe(true));
const switchService = on => act(() => currentUserSession().pushes.stayConnected.setState({ on }));

let hired = 0;
async function openAsNewPicker() {
  const picker = await hire(site.server.url, site.admin, `Picker ${++hired}`, 6, site.lead);
  await openApp("/", { as: picker });
  await waitFor(() => expect(site.wifi.sent(/reminders/)[0]?.status).toBe(200));
  return picker;
}

async function finishInDeadSpot(task) {
  site.wifi.cut();
  await act(() => currentUserSession().outbox.add(statusChange(task, "done")));
  await waitFor(() => expect(site.wifi.sent(/PATCH/)).not.toEqual([]));
}

/** What the app's entry does when the process starts. */
let stopEntry;
function startProcess() {
  stopEntry = startBackgroundSync();
}
beforeEach(startProcess);
afterEach(() => {
  stopEntry();
  expect(phone.crashes).toEqual([]);
});

androidTest(
  "in a pocket, a handheld back from a dead spot sends its Done and gets an assignment",
  async () => {
    const picker = await openAsNewPicker();
    const task = await assign(picker, "Count aisle 4");
    await serviceRuns();
    await finishInDeadSpot(task);
    act(phone.pocket);
    await assign(picker, "Unload dock 2");

    site.wifi.mend();
    await until(async () => expect(await statusOf(task)).toBe("done"));
    await until(() => expect(textOf(phone.shown)).toContain("Unload dock 2"));
    expect(phone.service.taskDesc).toBe(`Signed in as Picker ${hired}`);
    expect(JSON.stringify(phone.service)).not.toMatch(/aisle|dock/);
  }
);

androidTest("in a pocket it fetches only what it needs for alerts and offline work", async () => {
  const picker = await openAsNewPicker();
  await screen.findByLabelText("My tasks: 0");
  await serviceRuns();
  act(phone.pocket);
  await assign(picker, "Stack bay 6", { dueAt: inTwoDays() });
  await until(() => expect(phone.scheduled.size).toBeGreaterThan(0));

  site.wifi.requests.length = 0;
  await assign(picker, "Stack bay 7", { dueAt: inTwoDays() });
  await until(() => expect(textOf(phone.scheduled.values())).toContain("Stack bay 7"));
  expect(site.wifi.sent(/dashboard/)).toEqual([]);
  act(phone.takeOut);
  await screen.findByLabelText("My tasks: 2");
});

androidTest("swiped away, the app still rings and follows its reminders", async () => {
  const picker = await openAsNewPicker();
  await serviceRuns();
  act(phone.pocket);
  screen.unmount();

  const task = await assign(picker, "Check the chiller", { dueAt: inTwoDays() });
  await until(() => expect(textOf(phone.shown)).toContain("Check the chiller"));
  await until(() => expect(phone.scheduled.size).toBeGreaterThan(0));
  await site.lead.patch(`/tasks/${task.id}`, { assigneeId: site.colleague.id });
  await until(() => expect(phone.scheduled.size).toBe(0));
});

androidTest(
  "the service ends at sign-out, and one person's switch is not the next one's",
  async () => {
    const picker = await openAsNewPicker();
    await serviceRuns();
    for (const on of [false, true, false]) await switchService(on);
    await waitFor(() => expect(phone.service).toBeNull());
    await act(signOut);

    await act(() => signIn({ email: site.colleague.email, password: PASSWORD }));
    await serviceRuns();
    await act(signOut);
    expect([phone.service, phone.registeredTasks.size]).toEqual([null, 0]);

    await act(() => signIn({ email: picker.email, password: PASSWORD }));
    expect(currentUserSession().pushes.stayConnected.getState().on).toBe(false);
  }
);

androidTest("in Expo Go, with no service and no channel, an assignment still rings", async () => {
  phone.isExpoGo = true;
  await assign(await openAsNewPicker(), "Sweep bay 1");
  await waitFor(() => expect(textOf(phone.shown)).toContain("Sweep bay 1"));
  expect(phone.service).toBeNull();
});

androidTest("alerts vibrate, also on a handheld that has version 0.1.0's channel", async () => {
  phone.channels.set("work", { name: "Assignments and reminders" });
  await assign(await openAsNewPicker(), "Wrap pallet 7");
  await waitFor(() => expect(phone.shown).toHaveLength(1));
  expect([...phone.channels]).toEqual([
    [phone.shown[0].trigger.channelId, expect.objectContaining({ enableVibrate: true })],
  ]);
});

test("with notifications refused, what came while nobody looked is shown on their return", async () => {
  phone.alertsAllowed = false;
  const picker = await openAsNewPicker();
  act(() => phone.setAppState("background"));
  await assign(picker, "Label rack 9");
  const hasArrived = () =>
    [...phone.disk].some(([key, ids]) => /^alerts/.test(key) && ids !== "[]");
  await waitFor(() => expect(hasArrived()).toBe(true));
  expect(screen.queryByText(/: Label rack 9/)).toBeNull();

  act(() => phone.setAppState("active"));
  await screen.findByText(/: Label rack 9/);
  expect(phone.shown).toEqual([]);
});

test.each(["asleep", "closed"])(
  "with no service, the background task of an app that is %s sends a Done and refreshes reminders",
  async state => {
    const picker = await openAsNewPicker();
    await switchService(false);
    const task = await assign(picker, "Count aisle 5");
    await finishInDeadSpot(task);
    act(phone.pocket);
    await until(() => expect(phone.dueTimers.size).toBeGreaterThan(0));
    if (state === "closed") {
      stopEntry();
      await killApp();
      startProcess();
    }
    await assign(picker, "Check the sprinklers", { dueAt: inTwoDays() });
    site.wifi.mend();
    site.wifi.carriesSockets = false;
    expect([await statusOf(task), phone.scheduled.size]).toEqual(["open", 0]);

    await phone.runBackgroundTasks();
    expect(await statusOf(task)).toBe("done");
    expect(textOf(phone.scheduled.values())).toContain("Check the sprinklers");
  }
);
