import { camera } from "./support/camera";
import { randomUUID } from "node:crypto";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { Linking } from "react-native";
import { flagImage, photoForm } from "../support/photos";
import { goTo, openApp, outboxDrained, phone, setUpSite } from "./support/app";

const site = setUpSite();
const SPILL = { title: "Spill", category: "safety", severity: "high" };

const button = name => screen.findByRole("button", { name, disabled: false });
const tap = async name => fireEvent.press(await button(name));
const photo = () => flagImage().jpeg().toBuffer();
const rows = () => screen.queryAllByText(/^Leak \w+$/).map(row => row.props.children);

test("the list puts open issues first, and is searched and narrowed offline too", async () => {
  const { picker, lead } = site;
  await picker.post("/issues", { ...SPILL, title: "Leak old", locationText: "Dock 3" });
  await picker.post("/issues", { ...SPILL, title: "Leak slight", severity: "low" });
  const seen = await picker.post("/issues", {
    ...SPILL,
    title: "Leak seen",
    locationText: "Dock 3",
  });
  await lead.patch(`/issues/${seen.id}`, { status: "acknowledged" });
  await openApp("/issues", { as: lead });
  await waitFor(() => expect(rows()).toEqual(["Leak old", "Leak slight", "Leak seen"]));

  site.wifi.cut();
  fireEvent.changeText(screen.getByLabelText("Search issues"), "dock leak");
  await waitFor(() => expect(rows()).toEqual(["Leak old", "Leak seen"]));
  await tap(/^Status/);
  fireEvent.press(await screen.findByRole("radio", { name: "Acknowledged" }));
  await waitFor(() => expect(rows()).toEqual(["Leak seen"]));
});

test("an issue with a long description is converted, and again once its task is cancelled", async () => {
  const description = `See https://example.test/sop ${"x".repeat(1965)}`;
  const { id } = await site.picker.post("/issues", {
    ...SPILL,
    description,
    locationText: "Dock 3",
  });
  const first = await site.lead.post(`/issues/${id}/convert`, {});
  await site.lead.patch(`/tasks/${first.id}`, { status: "cancelled" });
  await openApp(`/issue/${id}`, { as: site.lead });
  await screen.findByText("Task cancelled");
  jest.mocked(Linking.openURL).mockResolvedValue(true);
  fireEvent.press(screen.getByRole("link", { name: "https://example.test/sop" }));
  expect(Linking.openURL).toHaveBeenCalledWith("https://example.test/sop");

  await tap("Convert to task");
  await tap("Create task");
  await button("Open the task, Task open");
  await outboxDrained();
  const { taskId } = await site.lead.get(`/issues/${id}`);
  expect(await site.lead.get(`/tasks/${taskId}`)).toMatchObject({ description, status: "open" });
});

test("a lead sees that photos are still to come, and a thumbnail that failed is tried again", async () => {
  const photoIds = [randomUUID(), randomUUID(), randomUUID()];
  const { id } = await site.picker.post("/issues", { ...SPILL, photoIds });
  await site.picker.post(`/issues/${id}/photos?id=${photoIds[0]}`, photoForm(await photo()));
  await openApp(`/issue/${id}`, { as: site.lead });
  await screen.findByText("2 photos still to come");

  fireEvent(screen.getByLabelText("Photo 1"), "error", { nativeEvent: { error: "Timed out" } });
  expect(screen.getByText("Not loaded")).toBeOnTheScreen();
  await screen.findByLabelText("Photo 1");
});

test("photos that are being prepared stay with their draft, and go when it is discarded", async () => {
  let finish;
  camera.resizing = new Promise(resolve => (finish = resolve));
  camera.next = [await photo(), await photo()];
  await openApp("/issues", { as: site.colleague });
  await tap("Report issue");
  await tap("Choose photos");
  await screen.findByLabelText("Preparing photo");
  await tap("Back");

  await goTo("/issue/new");
  expect(await screen.findByRole("button", { name: "Submit report" })).toBeDisabled();
  await tap("Discard");
  finish();
  await waitFor(() => expect([...phone.files.keys()]).toEqual([]));
  expect(screen.getByText("Photos (0 of 5)")).toBeOnTheScreen();
  await button("Submit report");
});
