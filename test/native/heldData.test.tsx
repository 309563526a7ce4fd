import { act, screen, waitFor } from "@testing-library/react-native";
import { useBroadcastList } from "../../src/hooks/useBroadcasts";
import { useComments } from "../../src/hooks/useComments";
import { useTeamOverview } from "../../src/hooks/useCounts";
import { useIssueList } from "../../src/hooks/useIssues";
import { useAssignees } from "../../src/hooks/usePeople";
import { useTask } from "../../src/hooks/useTask";
import { useTaskList } from "../../src/hooks/useTaskList";
import { useTeams } from "../../src/hooks/useTeams";
import { useConnection } from "../../src/lib/connection";
import { POLL_EVERY_MS } from "../../src/store/cache/cache";
import { newComment } from "../../src/store/outbox/commentEdits";
import { creation } from "../../src/store/outbox/taskEdits";
import { signOut } from "../../src/store/session/signIn";
import { newId } from "../../src/lib/newId";
import { connect, hire } from "../support/client";
import {
  currentUserSession,
  goTo,
  killApp,
  openApp,
  outboxDrained,
  phone,
  setUpSite,
} from "./support/app";
import { openProbe, titlesOf } from "./support/probe";

const site = setUpSite();
const BANNER = "Offline – changes will sync";
const saved = row => [...phone.disk].find(([key]) => key.endsWith(`/${row}`))?.[1] ?? "";
const savedHolds = texts =>
  waitFor(() => {
    for (const [row, text] of Object.entries(texts)) expect(saved(row)).toContain(text);
  });

afterEach(() => jest.restoreAllMocks());

test("a supervisor who opened nothing has tasks, people, teams and broadcasts after a restart offline", async () => {
  const { admin, supervisor, lead, picker, otherPicker } = site;
  const leaver = await hire(site.server.url, admin, "Lee Leaver", 6, supervisor);
  const assign = (title, person) => supervisor.post("/tasks", { title, assigneeId: person.id });
  const picking = await assign("Pick aisle 4", picker);
  await assign("Pack dock 2", otherPicker);
  await assign("Plan the shift", lead);
  await assign("Left behind", leaver);
  await admin.patch(`/admin/users/${leaver.id}`, { active: false });
  const until = new Date(Date.now() + 86_400_000).toISOString();
  await supervisor.post("/tasks", {
    title: "Due while away",
    assigneeId: otherPicker.id,
    dueAt: new Date(Date.now() + 3_600_000).toISOString(),
  });
  await supervisor.put(`/team/people/${otherPicker.id}/away`, { until });
  await admin.post("/broadcasts", { title: "Fire drill", body: "At noon", audience: "all" });
  await openProbe(() => null, { as: supervisor });
  await savedHolds({
    visible: "Left behind",
    assignees: "Pat Packer",
    overview: "Lee Leaver",
    teams: "Packing",
    broadcasts: "Fire drill",
  });
  await killApp();
  site.wifi.cut();

  const view = "unfinished";
  const probe = await openProbe(() => ({
    underLead: useTaskList({ view, under: lead.id }),
    inactive: useTaskList({ view, assigneeId: "inactive" }),
    away: useTaskList({ view, assigneeId: "away" }),
    found: useTaskList({ view, q: "dock" }),
    overdue: useTaskList({ view: "overdue" }),
    finished: useTaskList({ status: ["done"] }, "recent"),
    anyStatus: useTaskList({ q: "dock" }),
    opened: useTask(picking.id),
    people: useAssignees({ managerId: lead.id, sort: "load" }),
    overview: useTeamOverview(),
    teams: useTeams("pack"),
    broadcasts: useBroadcastList(),
  }));
  await screen.findByText(BANNER);
  const { now } = probe;
  expect([now.underLead, now.inactive, now.away, now.found, now.overdue].map(titlesOf)).toEqual([
    ["Pick aisle 4"],
    ["Left behind"],
    ["Due while away"],
    ["Pack dock 2"],
    [],
  ]);
  expect([now.underLead.partial, now.anyStatus.partial]).toEqual([false, true]);
  expect(now.finished).toMatchObject({ data: undefined, fetchStatus: "paused" });
  expect(now.opened.data.title).toBe("Pick aisle 4");
  expect(now.people.data.map(one => one.displayName)).toEqual(["Carl Colleague", "Pia Picker"]);
  expect(now.overview.data.totals.open).toBe(5);
  expect(now.teams.data.map(team => team.name)).toEqual(["Packing"]);
  expect(titlesOf(now.broadcasts)).toEqual(["Fire drill"]);
});

test("a task that a lead made, and that was then finished, is not in their lists offline", async () => {
  const { lead, picker } = site;
  await openProbe(() => null, { as: lead });
  await savedHolds({ visible: "cursor" });
  const ids = [newId(), newId()];
  for (const [n, title] of ["Sweep bay 1", "Sweep bay 2"].entries()) {
    const fields = { title, description: "", priority: "medium", dueAt: null, assignee: picker };
    await act(() => currentUserSession().outbox.add(creation(ids[n], fields, lead)));
  }
  await outboxDrained();
  await picker.patch(`/tasks/${ids[0]}`, { status: "done" });
  await picker.patch(`/tasks/${ids[1]}`, { title: "Sweep bay 3" });
  await savedHolds({ visible: "Sweep bay 3" });
  await killApp();
  site.wifi.cut();

  const probe = await openProbe(() => useTaskList({ view: "unfinished", q: "sweep" }));
  await screen.findByText(BANNER);
  expect(titlesOf(probe.now)).toEqual(["Sweep bay 3"]);
});

test("a picker's open issue list stays live, and is still there after a restart offline", async () => {
  let probe = await openProbe(() => useIssueList({}), { as: site.picker });
  await savedHolds({ teams: "Packing" });
  await site.picker.post("/issues", { title: "Bent upright", category: "damage", severity: "low" });
  await waitFor(() => expect(titlesOf(probe.now)).toEqual(["Bent upright"]));
  await savedHolds({ issues: "Bent upright" });
  await killApp();

  site.wifi.cut();
  probe = await openProbe(() => useIssueList({}));
  expect(titlesOf(probe.now)).toEqual(["Bent upright"]);
});

test("what another version of the app saved is not shown, and is fetched afresh", async () => {
  await site.lead.post("/tasks", { title: "Saved earlier", assigneeId: site.colleague.id });
  await openProbe(() => null, { as: site.colleague });
  await savedHolds({ own: "Saved earlier" });
  await killApp();
  for (const [key, row] of phone.disk) {
    phone.disk.set(key, row.replace(/^\{"version":"[^"]+"/, '{"version":"0.0.1"'));
  }

  site.wifi.cut();
  const probe = await openProbe(() => useTaskList({ view: "unfinished" }));
  await screen.findByText(BANNER);
  expect(probe.seen.filter(list => list.data)).toEqual([]);
  site.wifi.mend();
  await waitFor(() => expect(saved("own")).not.toContain("0.0.1"));
  expect(titlesOf(probe.now)).toEqual(["Saved earlier"]);
});

test("a sign-out made offline ends the sign-in on the server after a restart with a connection", async () => {
  await openProbe(() => null, { as: site.picker });
  const { refreshToken } = currentUserSession().server.session();
  site.wifi.cut();
  await act(signOut);
  await killApp();

  site.wifi.mend();
  await openApp("/");
  await waitFor(() => expect(phone.keychain.size).toBe(0));
  const refresh = await connect(site.server.url).send("POST", "/auth/refresh", { refreshToken });
  expect(refresh.status).toBe(401);
});

test("the banner waits a moment, and the end of an outage shows no error", async () => {
  const task = await site.lead.post("/tasks", { title: "Sweep", assigneeId: site.picker.id });
  const parent = { ...task, type: "task" };
  const probe = await openProbe(() => useComments(parent), { as: site.picker });
  await waitFor(() => expect(probe.now.data).toEqual([]));

  site.wifi.cut();
  act(() => phone.setRadio(false));
  expect(screen.queryByText(BANNER)).toBeNull();
  await act(async () => {
    const comment = newComment(parent, { id: newId(), body: "On it" }, site.picker);
    await currentUserSession().outbox.add(comment);
    await probe.now.refetch();
  });
  await screen.findByText(BANNER);

  site.wifi.mend();
  act(() => useConnection.setState({ offline: false, outage: false }));
  expect(screen.queryByText(/Server trouble/)).toBeNull();
  await outboxDrained();
  await waitFor(() => expect(probe.now.fetchStatus).toBe("idle"));
  expect(probe.seen.filter(thread => thread.error)).toEqual([]);
});

test("only the screen in view is polled, and a hidden one catches up when it is shown", async () => {
  const polls = new Map();
  const { setInterval: start, clearInterval: stop } = globalThis;
  jest.spyOn(globalThis, "setInterval").mockImplementation((tick, ms) => {
    const timer = start(tick, ms);
    if (ms === POLL_EVERY_MS) polls.set(timer, tick);
    return timer;
  });
  jest.spyOn(globalThis, "clearInterval").mockImplementation(timer => {
    polls.delete(timer);
    stop(timer);
  });
  const settled = () =>
    waitFor(() => expect(currentUserSession().cache.queries.isFetching()).toBe(0));
  site.wifi.carriesSockets = false;
  await openApp("/", { as: site.otherPicker });
  await screen.findByLabelText(/^My tasks: \d/);
  await goTo("/issues");
  await settled();

  site.wifi.requests.length = 0;
  act(() => [...polls.values()].forEach(tick => tick()));
  await waitFor(() => expect(site.wifi.sent(/GET \/issues/)).not.toEqual([]));
  await settled();
  expect(site.wifi.sent(/dashboard/)).toEqual([]);

  await goTo("/");
  await waitFor(() => expect(site.wifi.sent(/dashboard/)).not.toEqual([]), { timeout: 20_000 });
});
