import { readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { gunzipSync } from "node:zlib";
import { signIn } from "../test/support/client";
import { expect, signInOn, test } from "./support/fixtures";
import { button, field, words } from "./support/taskSteps";

/** What the web app of version 0.1.0 saved for Amir, working offline on the store of format 001. */
const SAVED = JSON.parse(readFileSync("test/fixtures/device-0.1.0/storage.json", "utf8"));
const AMIR = { email: "amir.area@example.test" };

async function putOnDevice({ rows, photos }) {
  Object.assign(localStorage, rows);
  const opening = indexedDB.open("team-tasks");
  opening.onupgradeneeded = () => {
    const store = opening.result.createObjectStore("photos");
    for (const [id, base64] of Object.entries(photos)) {
      const bytes = Uint8Array.from(atob(base64), character => character.charCodeAt(0));
      store.put(new Blob([bytes], { type: "image/jpeg" }), id);
    }
  };
  await new Promise(resolve => (opening.onsuccess = resolve));
}

test("the edits and drafts that version 0.1.0 saved are sent and opened", async ({
  server,
  device,
}) => {
  await server.stop();
  const store = gunzipSync(readFileSync("test/fixtures/format-001/store.db.gz"));
  writeFileSync(join(server.dataDir, "team-tasks.db"), store);
  await server.start();
  const page = await device();
  await page.evaluate(putOnDevice, SAVED);
  const bodies = [];
  page.on("request", request => {
    const batched = request.url().endsWith("/batch") ? request.postDataJSON().writes : [];
    bodies.push(request.postData(), ...batched.map(({ body }) => JSON.stringify(body)));
  });
  await signInOn(page, AMIR);

  const amir = await signIn(server.url, AMIR);
  await expect.poll(() => amir.all("/broadcasts")).toMatchObject([{ title: "Fire drill" }]);
  await expect
    .poll(async () => (await amir.all("/issues")).find(issue => issue.title === "Torn wrap"))
    .toMatchObject({ photoKeys: Object.keys(SAVED.photos) });
  const tasks = await amir.all("/tasks");
  const titled = title => tasks.find(task => task.title === title);
  const sweep = titled("Sweep dock 2");
  expect(sweep).toMatchObject({ priority: "urgent", status: "in_progress" });
  expect(titled("Spill in aisle 4").assignee.displayName).toBe("Pia Picker");
  expect(await amir.all(`/tasks/${titled("Label bay 7").id}/comments`)).toMatchObject([
    { body: "Yellow labels" },
  ]);
  // The server knows a repeat by its body, so each must go exactly as it was saved.
  const waiting = Object.values(SAVED.rows)
    .map(row => JSON.parse(row))
    .filter(entry => entry.state === "waiting" && entry.call.body);
  expect(bodies).toEqual(
    expect.arrayContaining(waiting.map(entry => JSON.stringify(entry.call.body)))
  );

  await button(page, "Review").click();
  await button(page, "Open again: New task “Check the dock plates”").click();
  await expect(button(page, "Assignee: Lena Lead")).toBeVisible();
  await page.goto("/app/task/new");
  await expect(field(page, "Title")).toHaveValue("Order more film");
  await page.goto(`/app/task/${sweep.id}`);
  await expect(field(page, "Add a comment")).toHaveValue("Half a thought");
  await button(page, "Edit").click();
  await expect(words(page, "Description: Mind the ramp")).toBeVisible();
  await button(page, "Use mine").click();
  await button(page, "Save changes").click();
  await expect
    .poll(() => amir.get(`/tasks/${sweep.id}`))
    .toMatchObject({ description: "Mind the ramp" });
});
