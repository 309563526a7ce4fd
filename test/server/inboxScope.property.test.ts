import { expect, test } from "vitest";
import { dice } from "../../bench/dice";
import { makeRoutineTasks } from "../../server/routines/makeTasks";
import { eventually, openLive } from "../support/liveSocket";
import { NaiveCompany } from "../support/naiveCompany";
import { startCompany } from "../support/testServer";

const ALWAYS = { weekdays: [1, 2, 3, 4, 5, 6, 7], startTime: "00:00", dueTime: "00:00" };

/** Tries something at random. The server refuses much of it, which is fine here. */
async function actAtRandom({ roll, admin, people }, n) {
  const [actor, other] = [roll.pick(people), roll.pick(people)];
  const task = roll.pick((await actor.get("/tasks")).items);
  const path = `/tasks/${task?.id}`;
  const status = roll.pick(["in_progress", "blocked", "done", "open"]);
  const [who, ...request] = roll.pick([
    [actor, "POST", "/tasks", { title: `Task ${n}.`, assigneeId: other.id }],
    [admin, "POST", "/tasks", { title: `Task ${n}.`, assigneeId: other.id }],
    [actor, "POST", "/routines", { ...ALWAYS, title: `Task ${n}.`, assigneeIds: [other.id] }],
    [actor, "POST", "/routines", { ...ALWAYS, title: `Task ${n}.`, assigneeIds: [actor.id] }],
    [actor, "POST", `${path}/comments`, { body: "Noted" }],
    [actor, "PATCH", path, { status, description: `${n}` }],
    [actor, "PATCH", path, { assigneeId: other.id }],
    [admin, "PATCH", path, { assigneeId: other.id, title: `Task ${n}.` }],
    [admin, "PATCH", `/admin/users/${other.id}`, { managerId: actor.id }],
    [admin, roll.chance(30) ? "DELETE" : "GET", path],
  ]);
  expect((await who.send(...request)).status).toBeLessThan(500);
}

test.each([1, 2, 3])(
  "nobody's inbox, pushes or routines hold what is out of their sight (seed %i)",
  async seed => {
    const { server, team, otherTeam, ...cast } = await startCompany();
    const [roll, people, { admin }] = [dice(seed), Object.values(cast), cast];
    let linked = 0;
    for (let round = 0; round < 3; round++) {
      for (let n = 0; n < 40; n++) await actAtRandom({ roll, admin, people }, round * 40 + n);
      await makeRoutineTasks(server.context);
      const naive = Object.assign(new NaiveCompany(), { people: await admin.all("/admin/users") });
      const [tasks, routines] = [await admin.all("/tasks"), await admin.all("/routines")];

      for (const person of people) {
        const visible = tasks.filter(task => naive.sees(person, task));
        const owned = routines.filter(
          ({ ownerId }) =>
            person.role === 1 || ownerId === person.id || naive.isUnder(ownerId, person.id)
        );
        expect(await person.all("/routines")).toEqual(owned);

        const inbox = await person.all("/notifications?all=true");
        const live = await openLive(server.url, person, { register: true });
        if (inbox.some(one => one.kind !== "assignment")) {
          await eventually(() => expect(live.notifications()).not.toEqual([]));
        }
        const ids = visible.map(task => task.id);
        for (const { taskIds, body } of [...inbox, ...live.notifications()]) {
          if (taskIds.length === 0) continue;
          linked++;
          expect(ids).toEqual(expect.arrayContaining(taskIds));
          expect(body).toContain(visible.find(task => task.id === taskIds[0]).title);
        }
        const unread = await person.get("/notifications/unread");
        expect(unread.count).toBe(inbox.length);
        expect(ids).toEqual(expect.arrayContaining(unread.commentedTaskIds));
      }
    }
    expect(linked).toBeGreaterThan(20);
  }
);
