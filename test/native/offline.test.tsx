import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { useForm } from "react-hook-form";
import { useComments } from "../../src/hooks/useComments";
import { useDashboard } from "../../src/hooks/useCounts";
import { useFormDraft } from "../../src/hooks/useDraft";
import { useHasWaitingEdits, useUncountedEdits } from "../../src/hooks/useOutbox";
import { useTask } from "../../src/hooks/useTask";
import { useTaskActions } from "../../src/hooks/useTaskActions";
import { useTaskList } from "../../src/hooks/useTaskList";
import { newId } from "../../src/lib/newId";
import { storeQueuedPhoto } from "../../src/lib/queuedPhotos";
import { hire } from "../support/client";
import { currentUserSession, killApp, outboxDrained, phone, setUpSite } from "./support/app";
import { openProbe, titlesOf } from "./support/probe";

const site = setUpSite();
const BANNER = "Offline – changes will sync";
const BLANK = { description: "", priority: "medium", dueAt: null, assignee: null };

let hired = 0;
async function pickerWith(...titles) {
  const picker = await hire(site.server.url, site.admin, `Picker ${++hired}`, 6, site.lead);
  const tasks = [];
  for (const title of titles) {
    tasks.push(await site.lead.post("/tasks", { title, assigneeId: picker.id }));
  }
  return { picker, tasks };
}

const saved = row => [...phone.disk].find(([key]) => key.endsWith(`/${row}`))?.[1] ?? "";
const statusOf = async task => (await site.lead.get(`/tasks/${task.id}`)).status;

test("after a restart with no network, a picker lists, searches, opens and finishes their tasks", async () => {
  const { picker, tasks } = await pickerWith("Café crates", "Count aisle 4");
  await openProbe(() => null, { as: picker });
  await waitFor(() => expect(saved("own")).toContain("Count aisle 4"));
  await killApp();
  site.wifi.cut();

  const useScreens = () => ({
    all: useTaskList({ view: "unfinished" }),
    found: useTaskList({ q: " CAFE" }),
    urgent: useTaskList({ view: "unfinished", priority: ["urgent"] }),
    opened: useTask(tasks[0].id),
    counts: useDashboard(),
    marked: useHasWaitingEdits(tasks[0].id),
    uncounted: useUncountedEdits(),
    actions: useTaskActions(),
  });
  let probe = await openProbe(useScreens);
  await screen.findByText(BANNER);
  expect(titlesOf(probe.now.all)).toEqual(["Café crates", "Count aisle 4"]);
  expect(titlesOf(probe.now.found)).toEqual(["Café crates"]);
  expect(titlesOf(probe.now.urgent)).toEqual([]);
  expect(probe.now.counts).toMatchObject({ data: undefined, error: null, fetchStatus: "paused" });

  await act(() => probe.now.actions.setStatus(probe.now.opened.data, "done"));
  await killApp();
  probe = await openProbe(useScreens);
  await screen.findByText("1 edit waiting");
  expect(titlesOf(probe.now.all)).toEqual(["Count aisle 4"]);
  expect(probe.now).toMatchObject({
    marked: true,
    uncounted: 1,
    opened: { data: { status: "done" } },
  });

  site.wifi.mend();
  await outboxDrained();
  expect(await statusOf(tasks[0])).toBe("done");
  await waitFor(() => expect(screen.queryByText(BANNER)).toBeNull());
});

test("a saved list leaves out a task that the person is known to have lost since", async () => {
  const { picker, tasks } = await pickerWith("Kept", "Handed on");
  const useList = () => useTaskList({ view: "unfinished" });
  await openProbe(useList, { as: picker });
  await waitFor(() => expect(saved("recent")).toContain("Handed on"));
  await killApp();

  await site.lead.patch(`/tasks/${tasks[1].id}`, { assigneeId: site.colleague.id });
  await site.lead.post("/tasks", { title: "Newer", assigneeId: picker.id });
  await openProbe(() => null);
  await waitFor(() => expect(saved("own")).toContain("Newer"));
  await killApp();

  site.wifi.cut();
  const probe = await openProbe(useList);
  await waitFor(() => expect(titlesOf(probe.now)).toEqual(["Kept", "Newer"]));
});

test("the queue drains while NetInfo says offline but the server answers", async () => {
  const { picker, tasks } = await pickerWith("Sweep");
  phone.setRadio(false);
  const probe = await openProbe(useTaskActions, { as: picker });
  await act(() => probe.now.setStatus(tasks[0], "done"));
  await outboxDrained();
  expect(await statusOf(tasks[0])).toBe("done");
  await waitFor(() => expect(screen.queryByText(BANNER)).toBeNull());
});

test("an edit never flickers between its success and the refetch, however late that is", async () => {
  const { picker, tasks } = await pickerWith("Finish me");
  const parent = { ...tasks[0], type: "task" };
  const probe = await openProbe(
    () => ({
      list: useTaskList({ view: "unfinished" }),
      task: useTask(parent.id),
      thread: useComments(parent),
      actions: useTaskActions(),
    }),
    { as: picker }
  );
  await waitFor(() => expect(probe.now.list.data && probe.now.thread.data).toEqual([]));
  let release;
  const held = new Promise(resolve => (release = resolve));
  site.wifi.fault = ({ method }) => method === "GET" && held;

  await act(async () => {
    void probe.now.thread.add("On it");
    void probe.now.thread.add("On it");
    void probe.now.actions.setStatus(tasks[0], "done");
  });
  const since = probe.seen.length - 1;
  await outboxDrained();
  release();
  await waitFor(() => {
    const { list, task, thread } = probe.now;
    expect([list.editsSent, task.editsSent, thread.editsSent]).toEqual([2, 2, 2]);
  });
  for (const { list, task, thread } of probe.seen.slice(since)) {
    expect([list.data, task.data.status, thread.data.length]).toEqual([[], "done", 1]);
  }
});

test("a rejected edit shows its reason, reverts, and keeps its text until dismissed", async () => {
  const probe = await openProbe(
    () => ({ list: useTaskList({ q: "Refused" }), actions: useTaskActions() }),
    { as: site.lead }
  );
  await waitFor(() => expect(probe.now.list.data).toEqual([]));
  const fields = { ...BLANK, title: "Refused", description: "Long notes", moreAssignees: [] };
  await act(() => probe.now.actions.create(newId(), { ...fields, assignee: site.otherPicker }));
  expect(probe.seen.some(({ list }) => list.data?.length === 1)).toBe(true);

  await screen.findByText(/^Not saved: New task “Refused”\. \w+/);
  expect(probe.now.list.data).toEqual([]);
  fireEvent.press(screen.getByRole("button", { name: "Review" }));
  fireEvent.press(screen.getByRole("button", { name: "Copy text" }));
  await waitFor(() => expect(phone.clipboard).toBe("Refused\n\nLong notes"));
  fireEvent.press(screen.getByRole("button", { name: "Dismiss: New task “Refused”" }));
  await waitFor(() => expect(screen.queryByText("1 edit was not saved")).toBeNull());
});

test("a draft and a queued photo survive the app being killed, and a refetch leaves the form alone", async () => {
  const useDraftedForm = () => {
    const form = useForm({ defaultValues: { title: "", priority: "medium" } });
    return { form, draft: useFormDraft("probe", form), counts: useDashboard() };
  };
  let probe = await openProbe(useDraftedForm, { as: site.lead });
  act(() => probe.now.form.setValue("title", "Half wri"));
  await act(() => probe.now.counts.refetch());
  expect(probe.now.form.getValues("title")).toBe("Half wri");

  site.wifi.cut();
  phone.files.set("file:///cache/shot.jpg", Buffer.from("jpeg bytes"));
  await storeQueuedPhoto("shot", "file:///cache/shot.jpg");
  const call = { method: "POST", path: "/issues/none/photos" };
  const upload = { kind: "photo", shown: null, topics: [], about: [], summary: "Photo", call };
  await act(() => currentUserSession().outbox.add({ ...upload, photoId: "shot" }));
  await killApp();
  phone.files.delete("file:///cache/shot.jpg");
  site.wifi.mend();
  site.wifi.requests.length = 0;

  probe = await openProbe(useDraftedForm);
  expect(probe.now.form.getValues()).toEqual({ title: "Half wri", priority: "medium" });
  await waitFor(() => expect(String(site.wifi.sent(/photos/)[0]?.body)).toContain("jpeg bytes"));

  act(() => probe.now.draft.discard());
  await act(() => probe.now.form.handleSubmit(() => {})());
  await killApp();
  probe = await openProbe(useDraftedForm);
  expect(probe.now.form.getValues("title")).toBe("");
});

test("on a full disk the cache gives way to the queue, and a write that still fails is shown", async () => {
  const { picker, tasks } = await pickerWith("One", "Two");
  const probe = await openProbe(useTaskActions, { as: picker });
  await waitFor(() => expect(saved("own")).toContain("Two"));
  site.wifi.cut();
  const queued = () => [...phone.disk.keys()].filter(key => key.startsWith("outbox/"));

  phone.diskSpace = [...phone.disk.values()].join("").length;
  await act(() => probe.now.setStatus(tasks[0], "done"));
  expect(queued()).toHaveLength(1);
  expect(screen.queryByText(/could not save your work/)).toBeNull();

  phone.diskSpace = 0;
  await act(() => probe.now.setStatus(tasks[1], "done"));
  await screen.findByText(/could not save your work/);
  site.wifi.mend();
  await outboxDrained();
  expect(await Promise.all(tasks.map(statusOf))).toEqual(["done", "done"]);
});

test("the saved cache stays within Android's row size, keeps the soonest tasks, and is not fetched whole again", async () => {
  const { picker } = await pickerWith();
  const bulky = { title: "Bulky", description: "x".repeat(2000), assigneeId: picker.id };
  await Promise.all(Array.from({ length: 260 }, () => site.lead.post("/tasks", bulky)));
  await site.lead.post("/tasks", { ...bulky, title: "Soonest", dueAt: "2020-01-01T00:00:00Z" });
  await openProbe(() => null, { as: picker });
  await waitFor(() => expect(saved("own")).toContain("Soonest"));
  expect(saved("own").length).toBeLessThan(2_000_000 / 3);

  await killApp();
  await site.lead.post("/tasks", { ...bulky, title: "Sooner", dueAt: "2019-01-01T00:00:00Z" });
  site.wifi.requests.length = 0;
  await openProbe(() => null);
  await waitFor(() => expect(saved("own")).toContain("Sooner"));
  expect(site.wifi.sent(/GET \/tasks\?.*(since=(0|now)(&|$)|sort=)/)).toEqual([]);
});
