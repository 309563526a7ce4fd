import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { issueLink } from "../../server/passwords/resetLinks";
import { PASSWORD, connect, hire } from "../support/client";
import { startWithEveryRoute } from "../support/everyRoute";
import { openLive } from "../support/liveSocket";
import { SPILL, newPhoto, stock } from "../support/stock";

// Roles 1 to 6 in one line, a Team Lead from outside that line, deactivated, and signed out.
const PUBLIC = "ok ok ok ok ok ok ok ok ok";
const STAFF = "ok ok ok ok ok ok ok 401 401";
const LEADS = "ok ok ok ok ok 403 ok 401 401";
const MANAGERS = "ok ok ok 403 403 403 403 401 401";
const SUPERADMIN = "ok 403 403 403 403 403 403 401 401";
const IN_SCOPE = "ok ok ok ok ok ok 404 401 401";
const LEADS_IN_SCOPE = "ok ok ok ok ok 403 404 401 401";
const OWNER_AND_ABOVE = "ok ok ok ok ok 404 404 401 401";

const SWEEP = { title: "Sweep", weekdays: [7], startTime: "06:00", dueTime: "07:00" };

/** Each route: what each caller gets, and what is sent. `id` fills the route's parameter. */
async function table(
  { server, lead, picker, colleague, team, otherTeam, databases },
  records,
  spare
) {
  const { task, issue, photoKey, broadcast } = records;
  const newTask = () => lead.post("/tasks", { title: "Count", assigneeId: picker.id });
  const newRoutine = () => lead.post("/routines", { ...SWEEP, assigneeIds: [picker.id] });
  const newIssue = () => picker.post("/issues", SPILL);
  const tokens = async () => ({
    body: { refreshToken: (await server.signIn(spare)).session.refreshToken },
  });
  const comment = { body: "Noted" };
  const readMark = { method: "POST", path: "/notifications/read", idempotencyKey: "read" };
  return {
    "GET /": [PUBLIC],
    "GET /app": [PUBLIC],
    "GET /app/*": [PUBLIC, { id: "tasks" }],
    "GET /health": [PUBLIC],
    "GET /demo/accounts": [PUBLIC],
    "GET /auth/options": [PUBLIC],
    "POST /auth/login": [PUBLIC, { body: { email: spare.email, password: PASSWORD } }],
    "POST /auth/refresh": [PUBLIC, tokens],
    "POST /auth/logout": [PUBLIC, tokens],
    "POST /auth/forgot": [PUBLIC, { body: { email: spare.email } }],
    "POST /auth/reset/check": [
      PUBLIC,
      { body: { token: await issueLink(server.context.db, spare.id, server.now()) } },
    ],
    "POST /auth/reset": [
      PUBLIC,
      async () => {
        const token = await issueLink(server.context.db, spare.id, server.now());
        return { body: { token, password: PASSWORD } };
      },
    ],

    "GET /me": [STAFF],
    "PATCH /me": [STAFF, { body: { pushReminders: false } }],
    "POST /me/password": [STAFF, { body: { currentPassword: PASSWORD, password: PASSWORD } }],
    "GET /live": ["ok ok ok ok ok ok ok 4401 4401"],
    "GET /notifications": [STAFF],
    "GET /notifications/unread": [STAFF],
    "GET /notifications/:id/tasks": [STAFF, { id: randomUUID() }],
    "POST /notifications/read": [STAFF],
    "GET /reminders": [STAFF],
    "GET /teams": [STAFF],
    "GET /teams/:id": [STAFF, { id: team.id }],
    "GET /dashboard": [STAFF],
    "GET /assignees": [STAFF],
    "GET /team/overview": [LEADS],
    "GET /team/search": [LEADS],
    "GET /team/results": [LEADS, { query: "?days=7" }],
    "GET /team/results/export": [LEADS, { query: "?days=7" }],
    "GET /team/people/:id/away": [IN_SCOPE, { id: picker.id }],
    "PUT /team/people/:id/away": [IN_SCOPE, { id: picker.id, body: { until: null } }],

    "GET /tasks": [STAFF],
    "GET /tasks/count": [STAFF],
    "GET /tasks/export": [STAFF],
    "POST /tasks": [LEADS, { body: { title: "Count" } }],
    "POST /tasks/reassign": [IN_SCOPE, { body: { taskIds: [task.id], assigneeId: picker.id } }],
    "GET /tasks/:id": [IN_SCOPE, task],
    "PATCH /tasks/:id": [IN_SCOPE, { id: task.id, body: { priority: "high" } }],
    // The Team Lead made the task, which is why they may and the Supervisor may not.
    "DELETE /tasks/:id": ["ok ok ok 403 ok 403 404 401 401", newTask],
    "GET /tasks/:id/history": [IN_SCOPE, task],
    "GET /tasks/:id/comments": [IN_SCOPE, task],
    "POST /tasks/:id/comments": [IN_SCOPE, { id: task.id, body: comment }],

    "POST /batch": [STAFF, { body: { writes: [readMark] } }],

    "GET /routines": [STAFF],
    "POST /routines": [LEADS, caller => ({ body: { ...SWEEP, assigneeIds: [caller.id] } })],
    "GET /routines/:id": [OWNER_AND_ABOVE, newRoutine],
    "PATCH /routines/:id": [
      OWNER_AND_ABOVE,
      async () => ({ ...(await newRoutine()), body: { title: "Mop" } }),
    ],
    "DELETE /routines/:id": [OWNER_AND_ABOVE, newRoutine],

    "GET /issues": [STAFF],
    "POST /issues": [STAFF, { body: SPILL }],
    "GET /issues/:id": [IN_SCOPE, issue],
    "PATCH /issues/:id": [LEADS_IN_SCOPE, { id: issue.id, body: { status: "acknowledged" } }],
    "POST /issues/:id/convert": [LEADS_IN_SCOPE, newIssue],
    "POST /issues/:id/teams": [
      IN_SCOPE,
      async () => ({ id: (await newIssue()).id, body: { teamId: otherTeam.id } }),
    ],
    "GET /issues/:id/comments": [IN_SCOPE, issue],
    "POST /issues/:id/comments": [IN_SCOPE, { id: issue.id, body: comment }],
    "DELETE /issues/:id/photos-to-come": ["403 403 403 403 403 ok 404 401 401", issue],
    "POST /issues/:id/photos": [
      "403 403 403 403 403 ok 404 401 401",
      async () => ({ id: issue.id, body: await newPhoto() }),
    ],
    "GET /media/:key": [IN_SCOPE, { id: photoKey }],

    "GET /broadcasts": [STAFF],
    "GET /broadcasts/unread": [STAFF],
    "GET /broadcasts/teams": [MANAGERS],
    "POST /broadcasts": [MANAGERS, { body: { title: "Hello", body: "All", audience: "all" } }],
    // Sent by the Superadmin to the Team Lead's team.
    "GET /broadcasts/:id": ["ok 404 404 404 ok ok 404 401 401", { id: broadcast.id }],
    "POST /broadcasts/:id/read": ["ok 404 404 404 ok ok 404 401 401", { id: broadcast.id }],

    "GET /admin/users": [SUPERADMIN],
    "GET /admin/users/:id": [SUPERADMIN, { id: colleague.id }],
    "DELETE /admin/users/:id/lock": [SUPERADMIN, { id: colleague.id }],
    "POST /admin/users/import": [
      SUPERADMIN,
      { body: "Name,Email,Role\nIda,ida@site,6", headers: { "Content-Type": "text/csv" } },
    ],
    "POST /admin/users": [
      SUPERADMIN,
      { body: { email: "new@example.test", displayName: "New", role: 6, password: PASSWORD } },
    ],
    "PATCH /admin/users/:id": [SUPERADMIN, { id: colleague.id, body: { displayName: "Carl C" } }],
    "POST /admin/teams": [SUPERADMIN, () => ({ body: { name: randomUUID() } })],
    "PATCH /admin/teams/:id": [SUPERADMIN, { id: team.id, body: { name: "Pickers" } }],
    "GET /audit": [SUPERADMIN],
    "GET /notion/config": [SUPERADMIN],
    "PUT /notion/config": [SUPERADMIN, { body: databases }],
    "POST /notion/proposal": [SUPERADMIN, { body: databases }],
    "POST /notion/sync": [SUPERADMIN],
    "POST /notion/confirm-deleted": [SUPERADMIN],

    // Last, since it spoils the caller's token.
    "POST /demo/faults": [STAFF, { body: { fault: "expired" } }],
  };
}

test("every route answers each role, an outsider, a leaver and a stranger as the table says", async () => {
  const company = await startWithEveryRoute();
  const { server, routes, admin, ops, area, supervisor, lead, picker, otherLead } = company;
  const leaver = await hire(server.url, admin, "Lee Leaver", 1);
  await admin.patch(`/admin/users/${leaver.id}`, { active: false });
  const callers = [admin, ops, area, supervisor, lead, picker, otherLead, leaver];
  callers.push({ ...connect(server.url), session: { accessToken: "" } });

  const entries = await table(company, await stock(company), company.otherPicker);
  const served = routes.map(({ method, url }) => `${method} ${url}`);
  expect(Object.keys(entries).sort()).toEqual(served.sort());

  async function call(route, caller, request) {
    if (route === "GET /live") return (await openLive(server.url, caller)).closedWith ?? "ok";
    const [method, path] = route.split(" ");
    const given = typeof request === "function" ? await request(caller) : request;
    const { id, query = "", body, headers } = given;
    const { status } = await caller.send(
      method,
      path.replace(/:\w+|\*/, id) + query,
      body,
      headers
    );
    return status < 300 ? "ok" : status;
  }
  for (const [route, [expected, request = {}]] of Object.entries(entries)) {
    const answers = [];
    for (const caller of callers) answers.push(await call(route, caller, request));
    expect.soft(answers.join(" "), route).toBe(expected);
  }
});
