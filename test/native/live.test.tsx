import { act, screen, waitFor } from "@testing-library/react-native";
import { useDashboard, useTeamOverview } from "../../src/hooks/useCounts";
import { useCalendar } from "../../src/hooks/useClock";
import { useTask } from "../../src/hooks/useTask";
import { useMatchingTasks } from "../../src/hooks/useMatchingTasks";
import { useTaskList } from "../../src/hooks/useTaskList";
import { useViewer } from "../../src/store/session/signIn";
import { statusChange } from "../../src/store/outbox/taskEdits";
import { hire } from "../support/client";
import { currentPath, currentUserSession, killApp, openApp, phone, setUpSite } from "./support/app";
import { openProbe, titlesOf } from "./support/probe";

const site = setUpSite();
const DAY_MS = 86_400_000;
/** Shorter than the poll, so that only what is under test can explain the change. */
const BEFORE_THE_POLL = { timeout: 20_000 };
const after = milliseconds => new Date(Date.now() + milliseconds).toISOString();

let hired = 0;
const newPicker = () => hire(site.server.url, site.admin, `Picker ${++hired}`, 6, site.lead);
const assign = (person, title, more = {}) =>
  site.lead.post("/tasks", { title, assigneeId: person.id, ...more });

afterEach(() => jest.restoreAllMocks());

test("a change on another device shows by itself, and so does one missed while the link was down", async () => {
  const picker = await newPicker();
  const probe = await openProbe(() => useTaskList({}), { as: picker });
  await assign(picker, "First");
  await waitFor(() => expect(titlesOf(probe.now)).toEqual(["First"]), BEFORE_THE_POLL);

  site.wifi.cut();
  await screen.findByText("Offline – changes will sync");
  await assign(picker, "Missed");
  site.wifi.mend();
  await waitFor(() => expect(titlesOf(probe.now)).toEqual(["First", "Missed"]), BEFORE_THE_POLL);
  await waitFor(() => expect(phone.shown).toHaveLength(2));
});

test("with no socket and a wrong clock, a task still turns overdue when it falls due", async () => {
  const picker = await newPicker();
  const trueNow = Date.now;
  await assign(picker, "Soon", { dueAt: after(4000) });
  jest.spyOn(Date, "now").mockImplementation(() => trueNow() - 3_600_000);
  site.wifi.carriesSockets = false;
  const probe = await openProbe(useDashboard, { as: picker });
  await waitFor(() => expect(probe.now.data?.overdue).toBe(1), BEFORE_THE_POLL);
  expect(site.wifi.sent(/dashboard/).length).toBeLessThanOrEqual(3);
});

test("a phone woken the next day shows that day's calendar and fresh counts", async () => {
  const picker = await newPicker();
  site.wifi.carriesSockets = false;
  const probe = await openProbe(() => ({ counts: useDashboard(), day: useCalendar() }), {
    as: picker,
  });
  await waitFor(() => expect(probe.now.counts.data?.myTasks).toBe(0));
  const { tomorrow } = probe.now.day;

  act(() => phone.setAppState("background"));
  await assign(picker, "Overnight");
  const [trueNow, slept] = [Date.now, tomorrow - Date.now()];
  jest.spyOn(Date, "now").mockImplementation(() => trueNow() + slept);
  site.wifi.timeAhead = slept;
  act(() => phone.setAppState("active"));
  expect(probe.now.day.today).toBe(tomorrow);
  await waitFor(() => expect(probe.now.counts.data.myTasks).toBe(1), BEFORE_THE_POLL);
});

test("a phone left open moves to the new day at midnight and fetches its counts", async () => {
  const midnight = new Date().setHours(24, 0, 0, 0);
  const trueNow = Date.now;
  site.wifi.carriesSockets = false;
  await openProbe(() => null, { as: site.colleague });
  await killApp();

  const ahead = midnight - 3000 - trueNow();
  site.wifi.timeAhead = ahead;
  jest.spyOn(Date, "now").mockImplementation(() => trueNow() + ahead);
  const probe = await openProbe(() => ({ counts: useDashboard(), day: useCalendar() }));
  await waitFor(() => {
    expect(probe.now.day.today).toBe(midnight);
    expect(probe.now.counts.dataUpdatedAt).toBeGreaterThanOrEqual(midnight);
  }, BEFORE_THE_POLL);
});

test("when a picker moves to another manager, their tasks leave the old one's screens and cache", async () => {
  const picker = await newPicker();
  const fields = { title: "Follows its picker", assigneeId: picker.id };
  const task = await site.supervisor.post("/tasks", fields);
  const everythingSaved = () => [...phone.disk.values()].join();
  await openProbe(() => useTaskList({ q: "follows" }), { as: site.lead });
  await waitFor(() => expect(everythingSaved()).toMatch(/Follows its picker/));
  await waitFor(() => expect(everythingSaved()).toMatch(/"cursor"/));
  await killApp();

  const probe = await openProbe(() => ({
    list: useTaskList({}),
    task: useTask(task.id),
    team: useTeamOverview(),
  }));
  await waitFor(() => expect(titlesOf(probe.now.list)).toContain(task.title));
  await site.admin.patch(`/admin/users/${picker.id}`, { managerId: site.otherLead.id });
  await waitFor(() => {
    expect(titlesOf(probe.now.list)).not.toContain(task.title);
    expect(probe.now.task).toMatchObject({ data: undefined, error: { status: 404 } });
    expect(probe.now.team.data.reports.map(({ user }) => user.id)).not.toContain(picker.id);
    expect(everythingSaved()).not.toContain(task.title);
  }, BEFORE_THE_POLL);
});

test("a task that has gone out of sight does not come back from an old list during a refetch", async () => {
  const picker = await newPicker();
  const task = await assign(picker, "Taken away");
  await openProbe(() => useTaskList({}), { as: picker });
  await waitFor(() => expect([...phone.disk.values()].join()).toMatch(/"pages".*Taken away/));
  await killApp();

  await site.lead.delete(`/tasks/${task.id}`);
  const probe = await openProbe(() => useTask(task.id));
  await waitFor(() => expect(probe.now.error?.status).toBe(404));
  const since = probe.seen.length;
  await act(() => probe.now.refetch());
  site.wifi.cut();
  await screen.findByText("Offline – changes will sync");
  expect(probe.seen.slice(since).filter(read => read.data || !read.error)).toEqual([]);
});

test("a change of role reaches the open app", async () => {
  const picker = await hire(site.server.url, site.admin, "Pam Promoted", 6, site.supervisor);
  const probe = await openProbe(useViewer, { as: picker });
  await site.admin.patch(`/admin/users/${picker.id}`, { role: 5 });
  await waitFor(() => expect(probe.now.role).toBe(5), BEFORE_THE_POLL);
});

test("a long list pages to its end with no row twice, and select-all stops at the largest move", async () => {
  const picker = await newPicker();
  await Promise.all(Array.from({ length: 510 }, (_, n) => assign(picker, `Row ${n}`)));
  const filter = { assigneeId: picker.id };
  const probe = await openProbe(() => ({ list: useTaskList(filter), all: useMatchingTasks() }), {
    as: site.lead,
  });
  await waitFor(() => {
    probe.now.list.fetchNextPage();
    expect(new Set(titlesOf(probe.now.list)).size).toBe(510);
  });
  expect(probe.now.list.data).toHaveLength(510);
  const tasks = probe.now.list.data.slice(0, 500);
  expect(await probe.now.all(filter)).toEqual({ tasks, more: true });
});

test("an assignment shows once as a notification, and tapping it opens the task", async () => {
  const picker = await newPicker();
  await openApp("/", { as: picker });
  const task = await assign(picker, "Unload dock 2");
  await waitFor(() => expect(phone.shown).toHaveLength(1));
  expect(JSON.stringify(phone.shown[0].content)).toContain("Unload dock 2");

  await killApp();
  phone.tap(phone.shown[0]);
  await openApp("/");
  await waitFor(() => expect(currentPath()).toBe(`/task/${task.id}`));
  await assign(picker, "Second");
  await waitFor(() => expect(JSON.stringify(phone.shown.at(-1))).toContain("Second"));
  expect(phone.shown).toHaveLength(2);
});

test("the phone's schedule follows the server's reminders, and a task finished offline", async () => {
  const picker = await newPicker();
  const [kept, moved] = await Promise.all(
    ["Kept", "Moved"].map(title => assign(picker, title, { dueAt: after(2 * DAY_MS) }))
  );
  const scheduleMatches = async () => {
    const reminders = await picker.all("/reminders");
    expect(reminders.length).toBeGreaterThan(0);
    await waitFor(() => {
      const pending = [...phone.scheduled].map(([id, { trigger }]) => [id, trigger.date.toJSON()]);
      expect(pending.sort()).toEqual(reminders.map(({ id, fireAt }) => [id, fireAt]).sort());
    });
  };
  await openProbe(() => null, { as: picker });
  await waitFor(() => expect(phone.scheduled.size).toBeGreaterThan(0));
  await scheduleMatches();
  await site.lead.patch(`/tasks/${moved.id}`, { assigneeId: site.colleague.id });
  await scheduleMatches();

  site.wifi.cut();
  await act(() => currentUserSession().outbox.add(statusChange(kept, "done")));
  await waitFor(() => expect(phone.scheduled.size).toBe(0));
});
