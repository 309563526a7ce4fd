import { camera } from "./support/camera";
import { fireEvent, screen, waitFor, within } from "@testing-library/react-native";
import { Linking, Platform } from "react-native";
import { cameraPortrait, cleanJpeg, describeJpeg, download, flagImage } from "../support/photos";
import { goTo, killApp, openApp, outboxDrained, phone, setUpSite } from "./support/app";
import { androidTest } from "./support/platforms";

const site = setUpSite();
const UPLOAD = /^POST .*\/photos/;
const SPILL = { category: "safety", severity: "high" };

const button = name => screen.findByRole("button", { name, disabled: false });
const tap = async name => fireEvent.press(await button(name));
const newestIssue = async () => (await site.admin.get("/issues?limit=1")).items[0];

async function startReport(title) {
  fireEvent.changeText(await screen.findByLabelText("Title"), title);
  fireEvent.press(screen.getByRole("radio", { name: "Damage" }));
}

async function storedPhotos() {
  const stored = (await newestIssue()).photoKeys.map(async key =>
    describeJpeg(await download(site.server.url, site.lead, `/media/${key}`))
  );
  return Promise.all(stored);
}

test("photos arrive as upright JPEGs within the limits, and no copy stays on the phone", async () => {
  await openApp("/issues", { as: site.picker });
  await screen.findByText("No issues reported");
  await tap("Report issue");
  await tap("Submit report");
  await screen.findByText("Title is required");
  await startReport("Torn wrap");
  camera.next = [await cameraPortrait(1800, 2400)];
  await tap("Take photo");
  await button("Remove photo 1");
  // AVIF is HEIC's container with an open codec, and like HEIC the server would refuse it.
  camera.next = [await flagImage(40, 30).avif().toBuffer(), await flagImage().png().toBuffer()];
  await tap("Choose photos");
  await button("Remove photo 3");
  await tap("Submit report");

  const thumbnail = within(await button("Open photo 3")).getByLabelText("Photo 3");
  expect(await storedPhotos()).toEqual([
    cleanJpeg(1200, 1600),
    cleanJpeg(40, 30),
    cleanJpeg(400, 300),
  ]);
  expect(thumbnail.props).toMatchObject({
    cachePolicy: "none",
    source: [
      {
        uri: `${site.wifi.url}/media/${(await newestIssue()).photoKeys[2]}?size=thumb`,
        headers: { Authorization: expect.stringMatching(/^Bearer ./) },
      },
    ],
  });
  await waitFor(() => expect([...phone.files.keys()]).toEqual([]));
  await tap("Open photo 3");
  await screen.findByLabelText("Photo 3 of 3, full size");
});

test("with the camera denied, the library opens and a hint leads to Settings", async () => {
  camera.allowed = false;
  camera.next = [await flagImage().jpeg().toBuffer()];
  await openApp("/issue/new", { as: site.picker });
  await tap("Take photo");
  await tap("Remove photo 1");
  await tap("Settings");

  expect(camera.opened).toEqual(["library"]);
  expect(Linking.openSettings).toHaveBeenCalled();
  expect(phone.files.size).toBe(0);
});

test("a draft and its photo outlast the app, a dropped upload and a lost answer", async () => {
  await openApp("/issue/new", { as: site.picker });
  await startReport("Bent upright");
  camera.next = [await flagImage().jpeg().toBuffer()];
  await tap("Take photo");
  await button("Remove photo 1");
  await killApp();

  site.wifi.cut();
  await openApp("/issue/new");
  await screen.findByText("Your unsaved draft is back.");
  await tap("Submit report");
  await screen.findByText("1 photo waiting to upload");
  await killApp();

  site.wifi.mend();
  site.wifi.fault = ({ method, url }) => UPLOAD.test(`${method} ${url}`) && "drop";
  await openApp("/issues");
  await tap(/^Bent upright.*1 photo, upload failed/);
  const retry = await button("Retry upload");
  site.wifi.spoil(UPLOAD, "lose");
  fireEvent.press(retry);
  await outboxDrained();

  expect(await storedPhotos()).toEqual([cleanJpeg(400, 300)]);
  expect(site.wifi.sent(UPLOAD).filter(({ status }) => status === 201)).toHaveLength(2);
  await goTo("/issue/new");
  await screen.findByText("Photos (0 of 5)");
  expect(screen.getByLabelText("Title").props.value).toBe("");
});

test("offline, a lead opens a listed issue, converts and resolves it, and it all syncs", async () => {
  const { id } = await site.picker.post("/issues", { ...SPILL, title: "Oil spill" });
  await openApp("/issues", { as: site.lead });
  const row = await button(/^Oil spill, Open/);
  site.wifi.cut();
  fireEvent.press(row);
  await tap("Convert to task");
  await tap("Create task");
  await button(/^Open the task/);
  expect(screen.queryByRole("button", { name: "Convert to task" })).toBeNull();
  await tap("Resolve");
  await tap("Resolve issue");
  await screen.findByText("Resolved by Lena Lead");

  site.wifi.mend();
  phone.setRadio(true);
  await outboxDrained();
  const { status, taskId } = await site.lead.get(`/issues/${id}`);
  expect(status).toBe("resolved");
  const task = await site.lead.get(`/tasks/${taskId}`);
  expect(task).toMatchObject({ priority: "high", assigneeId: site.lead.id });
});

test("a picker brings in a team but cannot triage, and an unseen issue is not found", async () => {
  const own = await site.picker.post("/issues", { ...SPILL, title: "Loose rail" });
  const unseen = await site.otherPicker.post("/issues", { ...SPILL, title: "Wet floor" });
  await openApp(`/issue/convert/${own.id}`, { as: site.picker });
  await tap(/^Bring in a team/);
  fireEvent.press(await screen.findByRole("radio", { name: /^Packing/ }));
  await tap("Bring them in");
  await screen.findByText("Teams brought in");
  await outboxDrained();

  expect(screen.queryByRole("button", { name: /Acknowledge|Convert/ })).toBeNull();
  expect((await site.otherPicker.get(`/issues/${own.id}`)).title).toBe("Loose rail");
  await goTo(`/issue/${unseen.id}`);
  await screen.findByText("Issue not found");
});

test("a long list mounts only the rows in view", async () => {
  const report = () => site.colleague.post("/issues", { ...SPILL, title: "Dented guard" });
  await Promise.all(Array.from({ length: 60 }, report));
  await openApp("/issues", { as: site.colleague });
  expect((await screen.findAllByText("Dented guard")).length).toBeLessThan(40);
});

async function dieBehindCamera(ends, photos) {
  await openApp("/issue/new", { as: site.picker });
  await startReport("Bent rack");
  Object.assign(camera, { ends, next: photos });
  await tap("Take photo");
  await waitFor(() => expect(camera.opened).toEqual(["camera"]));
  await killApp();
}

for (const ends of ["process", "screen"]) {
  androidTest(
    `a photo outlives the ${ends} that Android ended behind the camera, for its taker alone`,
    async () => {
      await dieBehindCamera(ends, [await flagImage().jpeg().toBuffer()]);
      await openApp("/issue/new", { as: site.colleague });
      await button("Take photo");
      await killApp();

      await openApp("/issue/new", { as: site.picker });
      await button("Remove photo 1");
      await tap("Submit report");
      await button("Open photo 1");
      expect(await storedPhotos()).toEqual([cleanJpeg(400, 300)]);
      await waitFor(() => expect([...phone.files.keys()]).toEqual([]));
    }
  );
}

androidTest("a camera that was left with no photo adds none, and leaves no file", async () => {
  await dieBehindCamera("process", []);
  await openApp("/issue/new");
  await waitFor(() => expect(phone.files.size).toBe(0));
  expect(screen.queryByLabelText("Remove photo 1")).toBeNull();
});

androidTest("on Android 9, refusing storage counts as refusing the camera", async () => {
  const version = jest.spyOn(Platform, "Version", "get").mockReturnValue(28);
  camera.storageAllowed = false;
  await openApp("/issue/new", { as: site.picker });
  await tap("Take photo");
  await button("Settings");
  version.mockRestore();
  expect(camera.opened).toEqual(["library"]);
});

test("whoever converts an issue second is told, and can still read what they typed", async () => {
  const issue = await site.picker.post("/issues", { title: "Oil by dock 5", ...SPILL });
  await openApp(`/issue/convert/${issue.id}`, { as: site.supervisor });
  fireEvent.changeText(await screen.findByLabelText("Description"), "Use the spill kit");
  await site.lead.post(`/issues/${issue.id}/convert`, { assigneeId: site.picker.id });
  await tap("Create task");
  await screen.findByText(/Someone else made it first/);
  await tap("Review");
  expect(await screen.findByText(/Use the spill kit/)).toBeOnTheScreen();
});

test("a photo that will not upload can be given up, and the report stays", async () => {
  site.wifi.fault = ({ method, url }) => UPLOAD.test(`${method} ${url}`) && "drop";
  await openApp("/issue/new", { as: site.picker });
  await startReport("Cracked tote");
  camera.next = [await flagImage().jpeg().toBuffer()];
  await tap("Take photo");
  await button("Remove photo 1");
  await tap("Submit report");
  await tap("Remove unsent photos");
  await tap("Remove");
  await outboxDrained();
  expect(await newestIssue()).toMatchObject({
    title: "Cracked tote",
    photoKeys: [],
    photosToCome: 0,
  });
  await waitFor(() => expect(phone.files.size).toBe(0));
});
