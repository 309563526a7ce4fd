import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { router } from "expo-router";
import { DeviceEventEmitter, Linking, Platform } from "react-native";
import { clock } from "../../src/lib/clock";
import { openPage } from "../../src/lib/openPage";
import { chooseAppearance } from "../../src/store/appearance";
import { PALETTES } from "../../src/theme";
import { currentPath, goTo, killApp, openApp, phone, setUpSite } from "./support/app";
import { androidTest } from "./support/platforms";

const site = setUpSite();
const arriveAt = path => waitFor(() => expect(currentPath()).toBe(path));
const pressBack = () => act(async () => DeviceEventEmitter.emit("hardwareBackPress", {}));
const tap = async (name, role = "button") =>
  fireEvent.press(await screen.findByRole(role, { name }));
const newTask = title => site.lead.post("/tasks", { title, assigneeId: site.picker.id });

afterEach(() => {
  jest.restoreAllMocks();
  chooseAppearance("system");
});

/** Resolves with what was on show at the moment that the splash left. */
async function launch(path, options) {
  let uncovered;
  phone.listen("splashGone", () => (uncovered ??= { path: currentPath(), ...phone.theme }));
  await openApp(path, options);
  await waitFor(() => expect(uncovered).toBeDefined());
  return uncovered;
}

async function endedBySystemAt(path) {
  await launch("/", { as: site.picker });
  await goTo(path);
  await act(async () => phone.setAppState("background"));
  await killApp();
  phone.setAppState("active");
}

test("the splash stays until a visitor's sign-in screen is there, in the saved theme", async () => {
  phone.disk.set("appearance", JSON.stringify({ state: { choice: "dark" }, version: 0 }));
  expect(await launch("/")).toEqual({
    path: "/sign-in",
    scheme: "dark",
    window: PALETTES.dark.canvas,
    buttons: "light",
  });
  act(() => chooseAppearance("system"));
  expect(phone.theme).toEqual({
    scheme: "unspecified",
    window: PALETTES.light.canvas,
    buttons: "dark",
  });
});

test("an app that the system ended reopens on the person's page, with the Dashboard behind it", async () => {
  const page = `/task/${(await newTask("Count aisle 4")).id}`;
  await endedBySystemAt(page);
  expect((await launch("/")).path).toBe(page);
  act(() => router.back());
  await arriveAt("/");
});

test("it starts at the Dashboard for someone else, or an hour later", async () => {
  await endedBySystemAt("/profile");
  expect((await launch("/", { as: site.colleague })).path).toBe("/");
  await killApp();

  await endedBySystemAt("/profile");
  jest.spyOn(clock, "now").mockReturnValue(clock.now() + 3_600_000);
  expect((await launch("/")).path).toBe("/");
});

test("an alert that opens the app wins over the recent page", async () => {
  const href = `/task/${(await newTask("Unload dock 2")).id}`;
  await endedBySystemAt("/profile");
  phone.tap({ identifier: "tapped", content: { data: { href } } });
  expect((await launch("/")).path).toBe(href);
});

test("opening a tab from a page returns to the tabs that are there", async () => {
  await launch("/", { as: site.picker });
  await goTo("/profile");
  act(() => openPage("/issues"));
  await arriveAt("/issues");
  expect(router.canDismiss()).toBe(false);
});

androidTest("Back leaves selection, and then each tab in turn", async () => {
  await newTask("Wrap pallet 7");
  await launch("/", { as: site.lead });
  await goTo("/issues");
  await goTo("/tasks");
  await tap("Move tasks");
  await screen.findByText("Select all");

  await pressBack();
  expect([currentPath(), screen.queryByText("Select all")]).toEqual(["/tasks", null]);
  await pressBack();
  await arriveAt("/issues");
  await pressBack();
  await arriveAt("/");
});

test("Profile says when the system has notifications off, and leads to Settings", async () => {
  phone.alertsAllowed = false;
  await launch("/profile", { as: site.picker });
  await tap(/^Notifications are off/);
  expect(Linking.openSettings).toHaveBeenCalled();
  expect(screen.queryAllByRole("switch", { name: "Stay connected" })).toHaveLength(
    Platform.OS === "android" ? 1 : 0
  );

  act(() => phone.setAppState("background"));
  phone.alertsAllowed = true;
  act(() => phone.setAppState("active"));
  await screen.findByText("Sound and vibration");
});

androidTest(
  "Profile sees a channel that was turned off, and its switch stops the service",
  async () => {
    phone.channels.set("alerts", { importance: 2 });
    await launch("/profile", { as: site.picker });
    await screen.findByText("Notifications are off");
    await waitFor(() => expect(phone.service?.running).toBe(true));
    await tap("Stay connected", "switch");
    await waitFor(() => expect(phone.service).toBeNull());
  }
);
