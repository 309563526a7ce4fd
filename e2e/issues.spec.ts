import sharp from "sharp";
import {
  cameraPortrait,
  cleanJpeg,
  describeJpeg,
  download,
  flagImage,
} from "../test/support/photos";
import { expect, expectAccessible, test } from "./support/fixtures";
import { button } from "./support/taskSteps";

const field = (page, name) => page.getByRole("textbox", { name, exact: true });
const openIssues = page => page.getByRole("tab", { name: "Issues" }).click();
const file = (name, buffer) => ({ name, buffer, mimeType: `image/${name.split(".")[1]}` });
const smallPhoto = async () => file("small.jpeg", await flagImage().jpeg().toBuffer());

async function startReport(page, title) {
  await button(page, "Report issue").click();
  await field(page, "Title").fill(title);
  await page.getByRole("radio", { name: "Damage" }).click();
}

async function attach(page, source, files) {
  const [chooser] = await Promise.all([
    page.waitForEvent("filechooser"),
    button(page, source).click(),
  ]);
  await chooser.setFiles(files);
}

/** Pictures that the browser has really decoded, by their width. */
function widthsOf(page, name) {
  return expect.poll(() =>
    page.getByRole("img", { name }).evaluateAll(all => all.map(image => image.naturalWidth))
  );
}

test("acceptance check 6: three photos show as thumbnails, to the reporter and those above", async ({
  server,
  company,
  device,
}) => {
  const page = await device(company.picker);
  await openIssues(page);
  await expect(page.getByText("No issues reported")).toBeVisible();
  await startReport(page, "Torn <b>wrap</b>");
  await field(page, "Location").fill("Dock 3");
  await attach(page, "Take photo", file("camera.jpeg", await cameraPortrait(1800, 2400)));
  await expect(button(page, "Remove photo 1")).toBeEnabled();
  await attach(page, "Choose photos", [
    file("wide.png", await flagImage(2000, 1000).png().toBuffer()),
    file("broken.jpeg", Buffer.from("not a picture")),
    await smallPhoto(),
  ]);
  await expect(page.getByText("1 file could not be read or saved as a photo.")).toBeVisible();
  await expectAccessible(page);
  await button(page, "Submit report").dblclick();
  await widthsOf(page, /^Photo \d$/).toEqual([320, 320, 320]);

  const [issue, ...others] = await company.lead.all("/issues");
  expect(others).toEqual([]);
  const stored = issue.photoKeys.map(async key =>
    describeJpeg(await download(server.url, company.lead, `/media/${key}`))
  );
  expect(await Promise.all(stored)).toEqual([
    cleanJpeg(1200, 1600),
    cleanJpeg(1600, 800),
    cleanJpeg(400, 300),
  ]);

  const above = await device(company.supervisor);
  const addresses = [];
  above.on("request", request => addresses.push(request.url()));
  await openIssues(above);
  const row = button(above, /^Torn <b>wrap<\/b>,.*Dock 3.*3 photos/);
  await expect(row).toBeVisible();
  await expectAccessible(above);
  await row.click();
  await widthsOf(above, /^Photo \d$/).toEqual([320, 320, 320]);
  await expectAccessible(above);
  await button(above, "Open photo 1").click();
  await widthsOf(above, "Photo 1 of 3, full size").toEqual([1200]);
  await expectAccessible(above);
  await button(above, "Previous").click();
  await widthsOf(above, "Photo 3 of 3, full size").toEqual([400]);
  for (const address of addresses.filter(one => one.includes("/media/"))) {
    expect(address).toMatch(/\/media\/[\da-f-]{36}(\?size=thumb)?$/);
  }
});

test("a report made offline survives a reload and a failed upload, and adds no photo twice", async ({
  company,
  device,
}) => {
  const { picker, lead } = company;
  const task = await lead.post("/tasks", { title: "Count aisle 4", assigneeId: picker.id });
  const page = await device(picker);
  await openIssues(page);
  await expect(page.getByText("No issues reported")).toBeVisible();
  await page.context().setOffline(true);
  await startReport(page, "Bent upright");
  await attach(page, "Choose photos", Array(6).fill(await smallPhoto()));
  await expect(page.getByText("An issue holds 5 photos, so 1 was left out.")).toBeVisible();
  for (const place of [5, 4, 3]) await button(page, `Remove photo ${place}`).click();
  await button(page, "Submit report").click();
  await expect(page.getByText("2 photos waiting to upload")).toBeVisible();
  expect(await lead.all("/issues")).toEqual([]);

  let upload = route => route.abort();
  await page.route("**/photos?*", route => upload(route));
  await page.context().setOffline(false);
  await expect(page.getByText("Upload failed. 2 photos still queued.")).toBeVisible();
  await page.reload();
  await widthsOf(page, /^Photo \d$/).toEqual([400, 400]);
  await expectAccessible(page);

  await button(page, "Back").click();
  await button(page, "Done: Count aisle 4").click();
  await expect.poll(async () => (await lead.get(`/tasks/${task.id}`)).status).toBe("done");

  await openIssues(page);
  await button(page, /^Bent upright.*upload failed/).click();
  // Retry is tapped with the link still bad, or a retry of the outbox's own could come first.
  await Promise.all([page.waitForRequest("**/photos?*"), button(page, "Retry upload").click()]);
  upload = route => route.continue();
  await page.reload();
  await widthsOf(page, /^Photo \d$/).toEqual([320, 320]);
  expect((await lead.all("/issues")).map(issue => issue.photoKeys.length)).toEqual([2]);
});

test("a lead brings in a team, converts the issue and resolves it", async ({ company, device }) => {
  const { picker, lead, otherPicker } = company;
  const fields = { title: "Oil spill", category: "safety", severity: "high", locationText: "Dock" };
  const issue = await picker.post("/issues", fields);
  const [page, packer] = await Promise.all([device(lead), device(otherPicker)]);
  await openIssues(packer);
  await expect(packer.getByText("No issues reported")).toBeVisible();

  await page.goto(`/app/issue/${issue.id}`);
  await button(page, /^Bring in a team/).click();
  await page.getByRole("radio", { name: /^Packing/ }).click();
  await button(page, "Bring them in").click();
  await button(packer, /^Oil spill, Open/).click();
  await field(packer, "Add a comment").fill("We have a spill kit");
  await button(packer, "Send").click();
  await expect(button(packer, "Acknowledge")).toBeHidden();
  await expect(page.getByText("We have a spill kit")).toBeVisible();

  await button(page, "Convert to task").click();
  await button(page, "Create task").click();
  await button(page, "Resolve").click();
  await button(page, "Resolve issue").click();
  await expect.poll(async () => (await picker.get(`/issues/${issue.id}`)).status).toBe("resolved");
  await button(page, /^Open the task/).click();
  await expect(button(page, /^Made from an issue/)).toBeVisible();
  expect(await lead.all("/tasks")).toMatchObject([
    {
      title: "Oil spill",
      description: "Location: Dock",
      priority: "high",
      sourceIssueId: issue.id,
    },
  ]);
});

test("what is transparent in a picture is stored as white", async ({ server, company, device }) => {
  const create = { width: 40, height: 30, channels: 4, background: "#0000" };
  const page = await device(company.picker);
  await openIssues(page);
  await startReport(page, "Wrong label");
  await attach(page, "Choose photos", file("label.png", await sharp({ create }).png().toBuffer()));
  await expect(button(page, "Remove photo 1")).toBeEnabled();
  await button(page, "Submit report").click();

  const keys = async () => (await company.lead.all("/issues")).flatMap(issue => issue.photoKeys);
  await expect.poll(keys).toHaveLength(1);
  const stored = await download(server.url, company.lead, `/media/${(await keys())[0]}`);
  expect((await sharp(stored).stats()).channels[0].min).toBeGreaterThan(250);
});

test("an upload that is under way says so, and stops when its photo is removed", async ({
  company,
  device,
}) => {
  const page = await device(company.picker);
  await page.route("**/photos?*", () => {});
  await openIssues(page);
  await startReport(page, "Cracked tote");
  await attach(page, "Choose photos", await smallPhoto());
  await expect(button(page, "Remove photo 1")).toBeEnabled();
  await button(page, "Submit report").click();
  await expect(page.getByText("Uploading. 1 photo to go.")).toBeVisible();
  expect(await company.lead.all("/issues")).toMatchObject([{ photosToCome: 1 }]);

  await button(page, "Remove unsent photos").click();
  await Promise.all([
    page.waitForEvent("requestfailed", request => request.url().includes("/photos?")),
    button(page, "Remove").click(),
  ]);
  await expect
    .poll(() => company.lead.all("/issues"))
    .toMatchObject([{ photoKeys: [], photosToCome: 0 }]);
});
