import { range } from "es-toolkit";
import { expect, test } from "vitest";
import { write } from "../../server/db/change";
import { newTaskRow } from "../../server/tasks/operations";
import { saveTasks } from "../../server/tasks/save";
import { ADMIN } from "../support/client";
import { DAY, startCompany } from "../support/testServer";

/** More than the API makes in a test's time, so that the indexes and the cache work in batches. */
function addTasks({ server, admin, picker }, count, status = "open") {
  const people = { creatorId: admin.id, assigneeId: picker.id };
  return write(server.context, admin, change =>
    saveTasks(
      change,
      range(count).map(n => ({
        after: newTaskRow(change, { title: `Sweep bay ${n}` }, people, { status }),
        madeAt: change.now,
      }))
    )
  );
}

test("a search follows each rename, finish, reopening and deletion, of new tasks and older ones", async () => {
  const company = await startCompany();
  const { admin } = company;
  const make = title => admin.post("/tasks", { title });
  const expectFound = async (q, unfinished, finished) => {
    const counts = await admin.get(`/tasks/count?q=${q}`);
    expect([q, counts]).toEqual([q, { unfinished, finished }]);
    expect(await admin.all(`/tasks?q=${q}`)).toHaveLength(unfinished + finished);
  };

  const older = await make("Oil the conveyor");
  const doneEarly = await make("Oil the shutter");
  await admin.patch(`/tasks/${doneEarly.id}`, { status: "done" });
  await addTasks(company, 600);
  const newer = await make("Oil the conveyor belt");
  await expectFound("conveyor", 2, 0);
  await expectFound("sweep+bay+599", 1, 0);
  await expectFound("sweep", 600, 0);

  const changeBoth = async patch => {
    for (const { id } of [older, newer]) await admin.patch(`/tasks/${id}`, patch);
  };
  await changeBoth({ title: "Grease the rollers" });
  await expectFound("conveyor", 0, 0);
  await expectFound("grease+the+rollers", 2, 0);
  await changeBoth({ status: "done" });
  await expectFound("rollers", 0, 2);
  await changeBoth({ status: "open" });
  await admin.patch(`/tasks/${doneEarly.id}`, { status: "open" });
  await expectFound("shutter", 1, 0);
  await addTasks(company, 600);
  await expectFound("rollers", 2, 0);
  await admin.delete(`/tasks/${older.id}`);
  await expectFound("rollers", 1, 0);
});

test("results hold a month of work, with or without a restart, and follow later changes to it", async () => {
  const company = await startCompany();
  const { server, picker, colleague } = company;
  const [reopened, moved, deleted] = await addTasks(company, 2100, "done");
  const read = async () => {
    const admin = await server.signIn(ADMIN);
    const { reports } = await admin.get("/team/results?days=30&everyone=true");
    const doneBy = ({ id }) => reports.find(row => row.user.id === id).own.done;
    const { finished } = await admin.get("/tasks/count?status=done");
    return [doneBy(picker), doneBy(colleague), finished];
  };
  expect(await read()).toEqual([2100, 0, 2100]);

  server.advance(29 * DAY);
  const admin = await server.signIn(ADMIN);
  await admin.patch(`/tasks/${reopened.id}`, { status: "open" });
  await admin.patch(`/tasks/${moved.id}`, { assigneeId: colleague.id });
  await admin.delete(`/tasks/${deleted.id}`);
  expect(await read()).toEqual([2097, 1, 2098]);
  await server.restart();
  expect(await read()).toEqual([2097, 1, 2098]);

  server.advance(5 * DAY);
  expect(await read()).toEqual([0, 0, 2098]);
  server.advance(-5 * DAY);
  expect(await read()).toEqual([2097, 1, 2098]);
});
