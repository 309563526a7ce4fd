import { range } from "es-toolkit";
import Papa from "papaparse";
import { expect, test } from "vitest";
import { write } from "../../server/db/change";
import { createTask } from "../../server/tasks/operations";
import { HOUR, startCompany } from "../support/testServer";

/** By `fetch`, since axios strips the byte order mark. */
async function download(server, person, path, zone = "UTC") {
  const headers = { Authorization: `Bearer ${person.session.accessToken}`, "Time-Zone": zone };
  const answer = await fetch(server.url + path, { headers });
  const bytes = Buffer.from(await answer.arrayBuffer());
  const { data } = Papa.parse(bytes.toString(), { header: true, skipEmptyLines: true });
  return { answer, bytes, rows: data };
}

test("an export keeps accents and line breaks, gives the viewer's times, and holds no formula", async () => {
  const { server, lead, picker } = await startCompany();
  const description = 'Zoë said: "bay 2;\nthen bay 3"';
  const fields = {
    title: "Écrous, M8",
    description,
    assigneeId: picker.id,
    dueAt: server.in(-HOUR),
  };
  await picker.patch(`/tasks/${(await lead.post("/tasks", fields)).id}`, { status: "done" });
  const formulas = ["=1+1", "+44 20", "-5 pallets", "@SUM(A1)"];
  for (const title of formulas) await lead.post("/tasks", { title, description: "=a\n=b" });

  const { answer, bytes, rows } = await download(server, lead, "/tasks/export", "Asia/Kathmandu");
  expect(answer.headers.get("content-type")).toBe("text/csv; charset=utf-8");
  expect(answer.headers.get("content-disposition")).toContain("tasks-2027-03-10.csv");
  expect([...bytes.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  expect(bytes.toString()).toContain(`,"'=a\n=b",`);
  expect(rows).toMatchObject([
    {
      Title: "Écrous, M8",
      Description: description,
      Assignee: "Pia Picker",
      Status: "Done",
      Due: "2027-03-10 13:45",
      Finished: "2027-03-10 14:45",
      Timing: "Late",
    },
    ...formulas.map(title => ({ Title: `'${title}`, Assignee: "", Due: "" })),
  ]);
});

test("an export holds exactly its list, however long, and only a header if that is empty", async () => {
  const { server, lead, picker, otherLead } = await startCompany();
  await write(server.context, lead, async change => {
    for (const n of range(520))
      await createTask(change, { title: `Bin ${n}`, assigneeId: picker.id });
  });
  await otherLead.post("/tasks", { title: "Bin of another team" });
  for (const query of ["view=unfinished", "q=bin 7&sort=recent"]) {
    const { rows } = await download(server, picker, `/tasks/export?${query}`);
    const listed = await picker.all(`/tasks?${query}&limit=200`);
    expect(rows.map(row => row.ID)).toEqual(listed.map(task => task.id));
  }
  const { bytes } = await download(server, otherLead, `/tasks/export?assigneeId=${picker.id}`);
  expect(bytes.toString()).toMatch(/^\ufeffTitle,[^\n]*\r\n$/);
});

test("the results export has a row for each person, with their own and their team's numbers", async () => {
  const { server, supervisor, lead, picker } = await startCompany();
  for (const hours of [-1, 1, 2, 3]) {
    const fields = { title: "Sweep", assigneeId: picker.id, dueAt: server.in(hours * HOUR) };
    await picker.patch(`/tasks/${(await lead.post("/tasks", fields)).id}`, { status: "done" });
  }
  const { rows } = await download(server, supervisor, "/team/results/export?days=7&everyone=true");
  expect(rows).toHaveLength(5);
  expect(rows[0]).toMatchObject({
    Name: "Pia Picker",
    Manager: "Lena Lead",
    Done: "4",
    Late: "1",
    "On time %": "75",
  });
  expect(rows.find(row => row.Name === "Lena Lead")).toMatchObject({
    Done: "0",
    "Team done": "4",
    "First day": "2027-03-04",
    "Last day": "2027-03-10",
  });
});
