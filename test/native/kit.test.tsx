import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { performAndroidHapticsAsync } from "expo-haptics";
import { DeviceEventEmitter, Keyboard, Modal } from "react-native";
import { currentPath, openApp, setUpSite } from "./support/app";
import { androidTest } from "./support/platforms";

jest.mock("expo-haptics", () => ({
  AndroidHaptics: {},
  performAndroidHapticsAsync: jest.fn(() => Promise.reject(new Error("No motor"))),
  selectionAsync: jest.fn(() => Promise.reject(new Error("No motor"))),
}));

const site = setUpSite();
const button = name => screen.findByRole("button", { name });
const give = (title, dueAt) =>
  site.lead.post("/tasks", { title, dueAt, assigneeId: site.picker.id });
const finger = { timeStamp: 0, nativeEvent: { touches: [] } };

afterEach(() => jest.restoreAllMocks());

androidTest(
  "a sheet is in the main window, hides the page from screen readers, and closes on Back",
  async () => {
    await openApp("/tasks", { as: site.lead });
    const dismissKeyboard = jest.spyOn(Keyboard, "dismiss");
    fireEvent.changeText(await screen.findByLabelText("Search tasks"), "pallet");
    fireEvent.press(await button(/^Priority: /));

    await screen.findByRole("radio", { name: "Urgent" });
    expect(performAndroidHapticsAsync).toHaveBeenCalled();
    expect(dismissKeyboard).toHaveBeenCalled();
    expect(screen.UNSAFE_queryByType(Modal)).toBeNull();
    expect(screen.queryByLabelText("Search tasks")).toBeNull();

    await act(async () => DeviceEventEmitter.emit("hardwareBackPress", {}));
    expect(screen.queryByRole("radio", { name: "Urgent" })).toBeNull();
    expect(currentPath()).toBe("/tasks");
    expect(screen.getByLabelText("Search tasks")).toHaveDisplayValue("pallet");
  }
);

test("a finger that lands on a row which has just moved does nothing", async () => {
  const task = await give("Wrap pallet 7");
  await openApp("/tasks", { as: site.picker });
  await button(/^Wrap pallet 7,/);
  const movedAt = performance.now();
  const clock = jest.spyOn(performance, "now").mockReturnValue(movedAt);
  await give("Seal the trailer", "2020-01-01T00:00:00Z");
  await button(/^Seal the trailer,/);

  fireEvent.press(await button(/^Wrap pallet 7,/), finger);
  expect(currentPath()).toBe("/tasks");

  clock.mockReturnValue(movedAt + 1000);
  fireEvent.press(await button(/^Wrap pallet 7,/), finger);
  await waitFor(() => expect(currentPath()).toBe(`/task/${task.id}`));
});

test("opening another page puts the keyboard away", async () => {
  await openApp("/tasks", { as: site.lead });
  const profile = await button("Profile");
  const dismissKeyboard = jest.spyOn(Keyboard, "dismiss");
  fireEvent.press(profile);
  await button("Sign out");
  expect(dismissKeyboard).toHaveBeenCalled();
});
