import { randomUUID } from "node:crypto";
import fc from "fast-check";
import { expect, test } from "vitest";
import { write } from "../../server/db/change";
import { bringInTeam, convertIssue, createIssue } from "../../server/issues/operations";
import { listIssues } from "../../server/issues/list";
import { issueVisibleTo } from "../../server/issues/scope";
import { createUser, updateUser } from "../../server/people/accounts";
import { createTeam, updateTeam } from "../../server/people/teams";
import { deleteTask, updateTask } from "../../server/tasks/operations";
import { ADMIN } from "../support/client";
import { startServer } from "../support/testServer";

/** The rule as the docs word it, read off plain objects. */
function sees(viewer, issue) {
  const isAtOrAbove = person => !!person && (person === viewer || isAtOrAbove(person.manager));
  const { reporter, teams, task } = issue;
  return (
    viewer.role === 1 ||
    isAtOrAbove(reporter) ||
    teams.some(team => viewer.team === team || isAtOrAbove(team.lead)) ||
    (task && !task.deleted && (task.creator === viewer || isAtOrAbove(task.assignee)))
  );
}

/** Builds a random company through the real operations, and returns the same as plain objects. */
async function randomCompany(change, seed) {
  const dice = fc.sample(fc.noBias(fc.nat()), { seed, numRuns: 2000 });
  const oneOf = choices => choices[dice.pop() % choices.length];
  const as = actor => ({ ...change, actor });

  const teams = [];
  for (const name of "abcde") teams.push({ id: (await createTeam(change, { name })).id });
  const people = [change.actor];
  const aboveRole = role => people.filter(person => person.role < role);
  for (const role of [2, 2, 3, 3, 4, 4, 4, 5, 5, 5, 5, 6, 6, 6, 6, 6, 6, 6, 6, 6]) {
    const id = randomUUID();
    const person = { id, role, manager: oneOf(aboveRole(role)), team: oneOf([...teams, null]) };
    const fields = { id, role, email: `${id}@example.test`, displayName: id, passwordHash: "" };
    await createUser(change, { ...fields, managerId: person.manager.id, teamId: person.team?.id });
    people.push(person);
  }
  for (const team of teams.slice(1)) {
    team.lead = oneOf(people);
    await updateTeam(change, team.id, { leadUserId: team.lead.id });
  }

  const issues = [];
  for (let count = 0; count < 30; count++) {
    const reporter = oneOf(people);
    const fields = { title: "Spill", category: "other", severity: "low" } as const;
    const { id } = await createIssue(as(reporter), fields);
    const issue = { id, reporter, teams: teams.filter(() => oneOf([1, 0, 0, 0, 0, 0])) };
    for (const team of issue.teams) await bringInTeam(change, id, team.id);
    issues.unshift(issue);
    if (oneOf([0, 1])) continue;

    const creator = oneOf(aboveRole(6).filter(person => sees(person, issue)));
    const task = { creator, assignee: oneOf([...people, null]), deleted: oneOf([1, 0, 0, 0]) };
    const { id: taskId } = await convertIssue(as(creator), id, {});
    await updateTask(change, taskId, { assigneeId: task.assignee?.id ?? null });
    if (task.deleted) await deleteTask(change, taskId);
    Object.assign(issue, { task });
  }

  for (const mover of [oneOf(people.slice(1)), oneOf(people.slice(1))]) {
    Object.assign(mover, { manager: oneOf(aboveRole(mover.role)), team: oneOf(teams) });
    await updateUser(change, mover.id, { managerId: mover.manager.id, teamId: mover.team.id });
  }
  return { people, issues };
}

test.each([1, 2, 3, 4])(
  "everyone sees exactly the issues that the rule gives (seed %i)",
  async seed => {
    const server = await startServer();
    const { db } = server.context;
    const admin = await server.signIn(ADMIN);
    const { people, issues } = await write(server.context, admin, change =>
      randomCompany(change, seed)
    );
    const ids = list => list.map(one => one.id);

    for (const viewer of people) {
      const expected = ids(issues.filter(issue => sees(viewer, issue)));
      const opened = await db
        .selectFrom("issues")
        .select("id")
        .where(issueVisibleTo(viewer))
        .execute();
      expect(ids(opened).sort()).toEqual(expected.toSorted());

      // A list is fetched one way for a small subtree, and another for a large one.
      for (const [reach, limit] of [
        [0, 7],
        [Infinity, 1],
      ]) {
        const listed = [];
        let after;
        do {
          const page = await listIssues(db, { ...viewer, reach }, { limit, after });
          listed.push(...page.items);
          after = page.next;
        } while (after);
        expect(ids(listed)).toEqual(expected);
      }
    }
  }
);
