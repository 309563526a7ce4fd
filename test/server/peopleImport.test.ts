import { request } from "node:http";
import { once } from "node:events";
import { range, sortBy } from "es-toolkit";
import { sql } from "kysely";
import { expect, test } from "vitest";
import { IMPORT_LIMITS } from "../../domain/schemas/peopleImport";
import { linesFor } from "../../server/people/lines";
import { ADMIN, connect, hire } from "../support/client";
import { eventually } from "../support/liveSocket";
import { startServer } from "../support/testServer";

const HEADER = "Name,Email,Role,Manager,Team";
const SITE = `${HEADER}
María de la Cruz,e10234@site,Senior Picker,lena@example.test,Réception
"Lead, Lena",lena@example.test,5,sue@example.test,Réception
Sue Supervisor,sue@example.test,Supervisor,,
`;
const pickers = count => [HEADER, ...range(count).map(n => `P ${n},p${n}@site,6,,`)].join("\n");

async function start(options?) {
  const server = await startServer(options);
  const admin = await server.signIn(ADMIN);
  const send = (csv, query = "", headers = {}) =>
    admin.send("POST", `/admin/users/import${query}`, Buffer.from(csv), {
      "Content-Type": "text/csv",
      ...headers,
    });
  return {
    server,
    admin,
    send,
    run: async (...call) => (await send(...call)).body,
    preview: async csv => (await send(csv, "?dryRun=true")).body,
    emails: async () => (await admin.all("/admin/users")).map(user => user.email),
  };
}

test("rows in any order become people who can sign in, with their managers and teams", async () => {
  const { server, admin, run, preview, emails } = await start();
  expect(await preview(SITE)).toMatchObject({
    created: [
      { email: "e10234@site", password: null, role: 6, managerName: "Lead, Lena" },
      { displayName: "Lead, Lena", teamName: "Réception" },
      { managerName: null, teamName: null },
    ],
    newTeams: ["Réception"],
  });
  expect([await emails(), await admin.all("/teams")]).toEqual([[ADMIN.email], []]);

  const { created, unchanged, problems } = await run(SITE);
  expect({ unchanged, problems }).toEqual({ unchanged: 0, problems: [] });
  for (const { password } of created) expect(password).toMatch(/^[a-z]{12}$/);
  const [maria, lena, sue] = await Promise.all(created.map(server.signIn));
  expect(maria).toMatchObject({ role: 6, managerId: lena.id, team: { name: "Réception" } });
  expect(lena).toMatchObject({ managerId: sue.id, teamId: maria.teamId });

  await lena.post("/tasks", { title: "Count", assigneeId: maria.id });
  expect((await sue.get("/team/overview")).totals.open).toBe(1);
  expect(await admin.all("/admin/users?q=maria+cruz")).toHaveLength(1);
  expect((await admin.all(`/audit?entityId=${maria.id}`)).at(-1)).toMatchObject({
    action: "user.create",
    actorId: admin.id,
    after: { email: maria.email, manager: { displayName: "Lead, Lena" }, team: maria.team },
  });
});

test("reporting lines come out whole under existing managers and over existing people", async () => {
  const { server, admin, run } = await start();
  const supervisor = await hire(server.url, admin, "Sam Supervisor", 4);
  await hire(server.url, admin, "Pia Picker", 6, supervisor);
  await admin.post("/admin/teams", { name: "Réception" });
  const result = await run(`${HEADER}
Pat,pat@site,6,lee@site,RECEPTION
Lee,lee@site,5,${supervisor.email},
Ola,ola@site,2,boss@site,
Boss,boss@site,1,,`);
  expect(result).toMatchObject({ newTeams: [], problems: [] });

  const { db } = server.context;
  const users = await db.selectFrom("users").selectAll().execute();
  const lines = await db.selectFrom("lines").selectAll().execute();
  const inOrder = rows => sortBy(rows, ["managerId", "personId"]);
  expect(inOrder(lines)).toEqual(inOrder(linesFor(users, users)));
  for (const { id, reach } of users) {
    expect(reach).toBe(lines.filter(line => line.managerId === id).length - 1);
  }
});

test("each problem is named by its row, and with any of them nothing is made", async () => {
  const { server, admin, run, emails } = await start();
  const leaver = await hire(server.url, admin, "Lee Leaver", 5);
  await admin.patch(`/admin/users/${leaver.id}`, { active: false });
  const { created, problems } = await run(`${HEADER}
Fine,fine@site,5,,New team

,noname@site,6,,
Bad Role,role@site,Forklift,,
Under Bad Role,under@site,6,role@site,
Twice,FINE@site,6,,
Lost,lost@site,6,nobody@site,
Equal,equal@site,5,fine@site,
Own,own@site,5,own@site,
Late,late@site,6,${leaver.email},
Cruz, Maria,maria@site,6,,Dock
By Name,byname@site,6,Lena Lead,`);
  expect(created).toEqual([]);
  expect(problems.map(({ row, message }) => `${row} ${message}`)).toEqual(
    [
      /^4 Name is empty/,
      /^5 Role “Forklift”: Role must be .*Team Lead/,
      /^7 fine@site is in row 2 too/,
      /^8 The manager nobody@site has no account/,
      /^9 A manager must outrank/,
      /^10 A manager must outrank/,
      /^11 Lee Leaver is deactivated/,
      /^12 This row has more cells/,
      /^13 Manager “Lena Lead”: Enter an email/,
    ].map(pattern => expect.stringMatching(pattern))
  );
  expect([(await emails()).length, await admin.all("/teams")]).toEqual([2, []]);
});

test("the same file again changes nobody, or gives new passwords to those never signed in", async () => {
  const { server, admin, run } = await start();
  const [maria, lena, sue] = (await run(SITE)).created;
  const signedIn = await server.signIn(lena);
  await admin.patch(`/admin/users/${signedIn.managerId}`, { active: false });
  expect(await run(SITE.replace("María", "Mary"))).toMatchObject({ created: [], unchanged: 3 });

  const key = { "Idempotency-Key": "slips" };
  const again = await run(SITE, "?newPasswords=true", key);
  expect(again).toMatchObject({ created: [{ email: maria.email, isNew: false }], unchanged: 2 });
  expect(await run(SITE, "?newPasswords=true", key)).toMatchObject({ created: [], unchanged: 3 });
  await expect(server.signIn(maria)).rejects.toThrow(/401/);
  expect(await server.signIn(again.created[0])).toMatchObject({ displayName: maria.displayName });
  await server.signIn(lena);

  const stored = [];
  for (const table of ["audit", "receipts", "users"]) {
    stored.push(await sql`select * from ${sql.table(table)}`.execute(server.context.db));
  }
  for (const { password } of [maria, lena, sue, ...again.created]) {
    expect(JSON.stringify(stored)).not.toContain(password);
  }
});

test("a file as a spreadsheet saves or copies it gives the same result as a clean one", async () => {
  const { preview } = await start();
  const clean = await preview(SITE);
  const rows = [
    [" TEAM ", "e-mail", "Notes", "Full name", "role", "Manager email"],
    [
      "Réception ",
      "E10234@Site",
      "x",
      " María\u00a0de  la Cruz",
      "senior  picker",
      "Lena@example.test",
    ],
    ["reception", "lena@example.test\u200b", "", "Lead, Lena", "5.0", "sue@example.test"],
    ["", "", "", "", "", ""],
    ["\u00a0", "sue@example.test", "", "Sue Supervisor", "SUPERVISOR"],
  ];
  for (const [above, separator, newline] of [
    ["\ufeff", ";", "\r\n"],
    ["", "\t", "\n"],
    ["Staff list, March\r\r", "|", "\r"],
    ['sep=;\n"Staff; by name";;\n;;\n', ";", "\r\n"],
  ]) {
    const csv = above + rows.map(cells => cells.join(separator)).join(newline);
    expect(await preview(csv), JSON.stringify(above)).toEqual(clean);
  }
});

test("a file that cannot be read is told why", async () => {
  const { preview, send } = await start();
  for (const [csv, row, saying] of [
    [Buffer.from(SITE, "latin1"), 2, /CSV UTF-8/],
    [Buffer.from(SITE, "utf16le"), 1, /CSV UTF-8/],
    ["", 1, /no header row/],
    ["Ann,ann@site,6", 1, /no header row/],
    [`${HEADER}\n\n`, 1, /nobody under the header/],
    ["Name,Email\nAnn,ann@site", 1, /no Role column/],
    ["Name,Email,Role,Boss,Team\nAnn,ann@site,6,lee@site,", 1, /no Manager column.*“Boss”/],
    [`${HEADER},E-mail\nAnn,ann@site,6,,,a@site`, 1, /two Email columns/],
    [`${HEADER}\nAnn,ann@site,6,,\n"Bob,bob@site,6,,\nCy,cy@site,6,,`, 3, /quotation mark/],
    [pickers(IMPORT_LIMITS.people + 1), IMPORT_LIMITS.people + 2, /at most 2,000 people/],
  ]) {
    expect((await preview(csv)).problems).toEqual([
      { row, message: expect.stringMatching(saying) },
    ]);
  }
  expect((await preview(pickers(IMPORT_LIMITS.people))).created).toHaveLength(2000);
  expect(await send(" ".repeat(IMPORT_LIMITS.bytes + 1))).toMatchObject({
    status: 413,
    body: { message: expect.stringMatching(/over 1 MB/) },
  });
});

test("a long import sends a space for each password, and makes nothing if its caller leaves", async () => {
  let hasLeft = false;
  const { server, admin, emails } = await start({
    extend: app =>
      app.addHook("onSend", async ({ url }, { raw }) => {
        if (url.includes("import")) raw.once("close", () => (hasLeft = true));
      }),
  });
  const headers = {
    authorization: `Bearer ${admin.session.accessToken}`,
    "content-type": "text/csv",
  };
  const begin = async csv => {
    const sent = request(`${server.url}/admin/users/import`, {
      method: "POST",
      headers,
      agent: false,
    });
    return (await once(sent.end(csv), "response"))[0];
  };
  (await begin(pickers(2000))).destroy();
  await eventually(() => expect(hasLeft).toBe(true));

  const answer = await begin(pickers(41));
  await connect(server.url).post("/auth/login", ADMIN);
  const text = (await answer.toArray()).join("");
  expect(text).toMatch(/^ {41}\{/);
  expect(new Set(JSON.parse(text).created.map(person => person.password)).size).toBe(41);
  expect(await emails()).toHaveLength(42);
});

test("two imports of one file at once make each person once, with a password that works", async () => {
  const { server, run, emails } = await start();
  const results = await Promise.all([run(SITE), run(SITE)]);
  expect(results.map(result => result.unchanged).sort()).toEqual([0, 3]);
  await Promise.all(results.flatMap(result => result.created).map(server.signIn));
  expect(await emails()).toHaveLength(4);
});

test("a manager who is deactivated just before the write stops the import", async () => {
  const { server, admin, run, emails } = await start();
  const lead = await hire(server.url, admin, "Lena Lead", 5);
  const { store } = server.context;
  const transact = store.transact;
  store.transact = async work => {
    store.transact = transact;
    await admin.patch(`/admin/users/${lead.id}`, { active: false });
    return transact(work);
  };
  expect(await run(`${HEADER}\nAnn,ann@site,6,${lead.email},`)).toMatchObject({
    created: [],
    problems: [{ row: 2, message: expect.stringMatching(/is deactivated/) }],
  });
  expect(await emails()).toHaveLength(2);
});
