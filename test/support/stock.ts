import { download, flagImage, photoForm } from "./photos";

export const SPILL = { title: "Spill in aisle 4", category: "safety", severity: "high" };

export const newPhoto = async () => photoForm(await flagImage(40, 30).jpeg().toBuffer());

/** One record of each kind, seen by the picker and everyone above. */
export async function stock({ admin, lead, picker }) {
  const task = await lead.post("/tasks", { title: "Sweep dock 2", assigneeId: picker.id });
  await picker.post(`/tasks/${task.id}/comments`, { body: "Où est le balai ? 🧹" });
  const issue = await picker.post("/issues", SPILL);
  const { photoKey } = await picker.post(`/issues/${issue.id}/photos`, await newPhoto());
  const news = { title: "Stocktake", body: "On Friday", audience: "team", teamId: picker.teamId };
  return { task, issue, photoKey, broadcast: await admin.post("/broadcasts", news) };
}

/** All that a Superadmin can read, photos included. Sign-ins are left out, as reading needs one. */
export async function everything(url, admin) {
  const threads = (kind, records) =>
    Promise.all(records.map(({ id }) => admin.all(`/${kind}/${id}/comments`)));
  const [tasks, issues] = [await admin.all("/tasks"), await admin.all("/issues")];
  const photos = issues
    .flatMap(issue => issue.photoKeys)
    .flatMap(key => [`/media/${key}`, `/media/${key}?size=thumb`]);
  return {
    people: await admin.all("/admin/users"),
    teams: await admin.all("/teams"),
    tasks,
    issues,
    comments: [...(await threads("tasks", tasks)), ...(await threads("issues", issues))].flat(),
    photos: await Promise.all(
      photos.map(async path => (await download(url, admin, path)).toString("base64"))
    ),
    // The next start is worked out from the time of reading.
    routines: (await admin.all("/routines")).map(({ nextStartAt, ...routine }) => routine),
    broadcasts: await admin.all("/broadcasts"),
    audit: (await admin.all("/audit")).filter(entry => entry.action !== "auth.sign_in"),
  };
}
