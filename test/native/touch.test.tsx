import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import * as Haptics from "expo-haptics";
import { DeviceEventEmitter, Keyboard, Modal, Platform } from "react-native";
import { currentPath, goTo, openApp, setUpSite } from "./support/app";

jest.mock("expo-haptics", () => {
  const noMotor = () => jest.fn(() => Promise.reject(new Error("This device has no motor")));
  return { AndroidHaptics: {}, performAndroidHapticsAsync: noMotor(), selectionAsync: noMotor() };
});

const site = setUpSite();
const isAndroid = Platform.OS === "android";

afterEach(() => jest.restoreAllMocks());

test("a sheet is drawn in the app's own window, and no keyboard outlives its field", async () => {
  await openApp("/profile", { as: site.picker });
  const opener = await screen.findByRole("button", { name: /^Change password/ });
  const dismiss = jest.spyOn(Keyboard, "dismiss");
  fireEvent.press(opener);
  await screen.findByLabelText("Current password");
  expect(screen.UNSAFE_queryAllByType(Modal)).toEqual([]);
  expect(dismiss).toHaveBeenCalled();

  if (isAndroid) {
    act(() => DeviceEventEmitter.emit("hardwareBackPress", {}));
    expect([currentPath(), screen.queryByLabelText("Current password")]).toEqual([
      "/profile",
      null,
    ]);
  }
  dismiss.mockClear();
  await goTo("/issue/new");
  expect(dismiss).toHaveBeenCalled();
});

test("a tap asks for the system's own feedback, and works where there is none", async () => {
  await openApp("/", { as: site.picker });
  fireEvent.press(await screen.findByRole("button", { name: "Profile" }));
  await waitFor(() => expect(currentPath()).toBe("/profile"));
  expect(
    isAndroid ? Haptics.performAndroidHapticsAsync : Haptics.selectionAsync
  ).toHaveBeenCalled();
});

test("nothing stands between a tab's page and the keyboard", async () => {
  await openApp("/tasks", { as: site.picker });
  await screen.findAllByRole("tab");
  const shown = { endCoordinates: { screenX: 0, screenY: 500, width: 390, height: 344 } };
  act(() => DeviceEventEmitter.emit(isAndroid ? "keyboardDidShow" : "keyboardWillShow", shown));
  expect(screen.queryByRole("tab", { name: "Dashboard" })).toBeNull();
  act(() => DeviceEventEmitter.emit(isAndroid ? "keyboardDidHide" : "keyboardWillHide", shown));
  await screen.findByRole("tab", { name: "Dashboard" });
});

test("a finger that lands just after its row has moved opens nothing", async () => {
  const assign = (title, hours) =>
    site.lead.post("/tasks", {
      title,
      assigneeId: site.colleague.id,
      dueAt: new Date(Date.now() + hours * 3_600_000).toISOString(),
    });
  const task = await assign("Later task", 100);
  await openApp("/tasks", { as: site.colleague });
  await screen.findByText("Later task");
  const frozenAt = performance.now();
  const uptime = jest.spyOn(performance, "now").mockReturnValue(frozenAt);
  await assign("Sooner task", 99);
  await screen.findByText("Sooner task");
  const touch = pageX => ({ nativeEvent: { touches: [], pageX, pageY: 0 } });

  fireEvent.press(screen.getByText("Later task"), touch(0));
  await act(async () => {});
  expect(currentPath()).toBe("/tasks");
  uptime.mockReturnValue(frozenAt + 1000);
  fireEvent.press(screen.getByText("Later task"), touch(200));
  await waitFor(() => expect(currentPath()).toBe(`/task/${task.id}`));
});
