import { range } from "es-toolkit";
import fc from "fast-check";
import { expect, test } from "vitest";
import { PRIORITY_NAMES, TASK_STATUS_NAMES } from "../../domain/tasks";
import { startWithNotion } from "../support/notion";
import { MINUTE } from "../support/testServer";

const PROPERTIES = { title: "Name", description: "Description" };
const FAULTS = [
  { status: 0 },
  { status: 0, saved: true },
  { status: 409 },
  { status: 429, retryAfter: 70 },
  { status: 500 },
  { status: 502 },
  { status: 503, saved: true },
];

test.each([1, 2, 3])("random edits and faults converge and lose nothing (seed %i)", async seed => {
  const dice = fc.sample(fc.noBias(fc.nat(999_999)), { seed, numRuns: 20_000 });
  const roll = sides => dice.pop() % sides;
  const pick = items => items[roll(items.length)];
  const c = await startWithNotion();
  const rows = () => [...c.notion.workspace.rows.values()].filter(row => !c.isTrashed(row));
  const taskIds = [];
  let [made, words] = [0, 0];

  // Each text is unique. One that its own side's users replace before a sync is owed no record.
  const typedInNotion = new Set();
  const inNotion = () => {
    typedInNotion.add(`notion ${++words}`);
    return `notion ${words}`;
  };
  const steps = [
    async () => {
      made++;
      taskIds.push((await c.app.post("/tasks", { title: `app ${++words}` })).id);
    },
    () => void (made++, c.addPage({ Name: inNotion() })),
    ...range(4).flatMap(() => [
      () =>
        c.app.patch(`/tasks/${pick(taskIds)}`, {
          [pick(Object.keys(PROPERTIES))]: `app ${++words}`,
        }),
      () => {
        const [row, name] = [pick(rows()), pick(Object.values(PROPERTIES))];
        typedInNotion.delete(c.page(row)[name]);
        c.editPage(row, { [name]: inNotion() });
      },
    ]),
    () =>
      c.app.send("PATCH", `/tasks/${pick(taskIds)}`, {
        status: pick(Object.keys(TASK_STATUS_NAMES)),
        priority: pick(Object.keys(PRIORITY_NAMES)),
      }),
    () => c.editPage(pick(rows()), { Status: pick(Object.values(TASK_STATUS_NAMES)) }),
    () => c.editPage(pick(rows()), { Priority: pick([null, ...Object.values(PRIORITY_NAMES)]) }),
  ];

  for (const step of [steps[0], steps[0], steps[1]]) await step();
  await c.sync();
  c.fault = async () => {
    // People go on working in the app during a run.
    if (roll(25) === 0) await steps[2]();
    return roll(5) === 0 ? pick(FAULTS) : undefined;
  };
  for (let run = 0; run < 20; run++) {
    for (let edit = 0; edit < 7; edit++) {
      await pick(steps)();
      c.server.advance(roll(40_000));
    }
    c.notion.lagMs = pick([0, 0, MINUTE, 3 * MINUTE]);
    await c.sync();
  }
  c.fault = undefined;
  c.notion.lagMs = 0;
  c.server.advance(6 * MINUTE);
  expect(await c.sync()).toMatchObject({ waiting: 0, lastError: null, linked: made });

  const tasks = await c.app.all("/tasks");
  expect([tasks.length, rows().length]).toEqual([made, made]);
  for (const task of tasks) {
    const page = c.page(task);
    expect({ ...page, Description: page.Description ?? "" }).toMatchObject({
      Name: task.title,
      Description: task.description,
      Status: TASK_STATUS_NAMES[task.status],
      Priority: PRIORITY_NAMES[task.priority],
      "App ID": task.id,
    });
  }

  const log = (await c.app.all("/audit?limit=200&entityType=task")).reverse();
  const logged = new Set(
    log.flatMap(({ before, after }) =>
      [before, after].flatMap(fields => Object.values(fields ?? {}))
    )
  );
  expect([...typedInNotion].filter(text => !logged.has(text))).toEqual([]);

  // An app text that a sync replaced had either reached Notion, or lost a conflict.
  const conflicts = log.filter(entry => entry.action === "sync.conflict");
  const accounted = new Set([
    ...rows().flatMap(row => row.versions.flatMap(version => Object.values(version.cells))),
    ...conflicts.flatMap(entry => Object.values(entry.before)),
  ]);
  const replaced = log
    .filter(({ action, source }) => action === "task.update" && source === "notion")
    .flatMap(({ before }) => [before.title, before.description].filter(Boolean));
  expect(replaced.filter(text => !accounted.has(text))).toEqual([]);
  expect(conflicts.length).toBeGreaterThan(0);

  c.heard.length = 0;
  await c.sync();
  expect(c.writes()).toEqual([]);
});
