import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { File } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { hire } from "../support/client";
import { currentPath, killApp, openApp, outboxDrained, phone, setUpSite } from "./support/app";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

const site = setUpSite();
const button = name => screen.findByRole("button", { name });
const press = async name => fireEvent.press(await button(name));

const choose = async name => fireEvent.press(await screen.findByRole("radio", { name }));
const tick = async name => fireEvent.press(await screen.findByRole("checkbox", { name }));

let teams = 0;

/** A lead of their own for each test, with one late picker and one idle picker. */
async function newTeam() {
  const { server, admin, supervisor } = site;
  const n = ++teams;
  const lead = await hire(server.url, admin, `Lead ${n}`, 5, supervisor);
  const late = await hire(server.url, admin, `Late ${n}`, 6, lead);
  const idle = await hire(server.url, admin, `Idle ${n}`, 6, lead);
  const dueAt = new Date(Date.now() - 30 * 3_600_000).toISOString();
  const task = await lead.post("/tasks", { title: "Clear dock 4", assigneeId: late.id, dueAt });
  return { lead, late, idle, task };
}

test("a manager drills down to the late picker and moves their task to a colleague", async () => {
  const { lead, late, idle, task } = await newTeam();
  await openApp("/team", { as: site.supervisor });
  await button(`${lead.displayName}’s team: 1 overdue`);
  await press(`Open the team of ${lead.displayName}: Team of 2`);
  await button(new RegExp(`^${late.displayName}, Senior Picker: 30 h late`));

  await press(`${late.displayName}: 1 overdue`);
  await press("Move tasks");
  fireEvent.press(await screen.findByRole("checkbox", { name: /^Clear dock 4/ }));
  await press("Move 1 task");
  await press(new RegExp(`^${idle.displayName}, .*: 0 open, 0 overdue, 0 due today`));
  await screen.findByText("No tasks here");
  await outboxDrained();
  expect((await lead.get(`/tasks/${task.id}`)).assigneeId).toBe(idle.id);

  await press("Back");
  await button(`${idle.displayName}: 1 overdue`);
  expect(currentPath()).toBe(`/team/${lead.id}`);
});

test("from a person's page, a lead marks them away and shares their work out", async () => {
  const { lead, late, idle } = await newTeam();
  await lead.post("/tasks", { title: "Count bay 2", assigneeId: late.id });
  await openApp("/team", { as: lead });
  await press(new RegExp(`^${late.displayName}, `));
  await press("Mark away");
  await press(/^Back in 2 days/);
  await button("Mark back");
  expect(currentPath()).toBe(`/team/person/${late.id}`);

  await button(/^Count bay 2/);
  await press("Share out");
  await press("Share out 2 tasks");
  await tick(new RegExp(`^${idle.displayName}, `));
  await choose("Everyone");
  await tick(new RegExp(`^${lead.displayName}, `));
  await press("See who gets what");
  expect(await screen.findAllByText("Gets 1 task, then 1 open")).toHaveLength(2);
  await press("Close");
  await press("Give to 2 people");
  await screen.findByText("No open tasks");
  await outboxDrained();

  const holders = (await lead.all("/tasks")).map(task => [task.title, task.assigneeId]);
  expect(Object.fromEntries(holders)).toEqual({ "Clear dock 4": idle.id, "Count bay 2": lead.id });
  expect((await lead.get(`/team/people/${late.id}/away`)).awayUntil).not.toBeNull();
});

test("a week's results are shared as a file, and a bar opens its day's tasks", async () => {
  const { lead, late, task } = await newTeam();
  await late.patch(`/tasks/${task.id}`, { status: "done" });
  await openApp("/team", { as: lead });
  await choose("7 days");
  await button(`${late.displayName}: 1 late`);

  await press("Export as CSV");
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  expect(await new File(shareAsync.mock.calls[0][0]).text()).toMatch(
    new RegExp(`^\uFEFF.*\r\n${late.displayName},`)
  );

  await press(/: 1 done, 1 late$/);
  await button(/^Clear dock 4, Done/);
});

test("the person who holds the first page of a long selection can still be given all of it", async () => {
  const { lead, late, idle } = await newTeam();
  const dueAt = new Date(Date.now() + 3_600_000).toISOString();
  for (let n = 0; n < 50; n++)
    await lead.post("/tasks", { title: `Bay ${n}`, assigneeId: late.id, dueAt });
  await lead.post("/tasks", { title: "Last", assigneeId: idle.id });
  await openApp("/team", { as: lead });
  await press("Total: 52 open");
  await press("Move tasks");
  await press("Select all");
  await press("Move 52 tasks");
  await button(new RegExp(`^${late.displayName}, .*: 51 open`));
});

test("offline after a restart, it shows the last figures and their time", async () => {
  const { lead, late, idle } = await newTeam();
  await openApp("/team", { as: lead });
  await button(`${late.displayName}: 1 overdue`);
  await waitFor(() =>
    expect([...phone.disk.values()].join()).toMatch(/^(?=.*needsOwner)(?=.*"days":"7")/s)
  );
  await killApp();

  site.wifi.cut();
  await openApp("/team");
  await screen.findByText(/as of (yesterday )?\d\d:\d\d/);
  await button(`${late.displayName}: 1 overdue`);

  await press("Find a person");
  fireEvent.changeText(screen.getByLabelText("Name, at any level"), "idle");
  await waitFor(() => expect(screen.queryByLabelText(`${late.displayName}: 1 overdue`)).toBeNull());
  await button(`${idle.displayName}: 0 overdue`);

  await choose("7 days");
  await button(`${idle.displayName}: 0 done`);
  await press(new RegExp(`^${idle.displayName}, `));
  await button("Mark away");
  await button("Total: 0 done");
});

test("loading, failure, offline and no reports each have their own look", async () => {
  const loner = await hire(site.server.url, site.admin, "Lone Lead", 5, site.supervisor);
  let answer;
  const held = new Promise(resolve => (answer = resolve));
  site.wifi.fault = ({ url }) => url.startsWith("/team/overview") && held;
  await openApp("/team", { as: loner });
  await screen.findByLabelText("Loading");

  answer("500");
  await screen.findByText("Could not load");
  expect(screen.queryByLabelText(/^Total/)).toBeNull();

  site.wifi.cut();
  await press("Try again");
  await screen.findByText("Not available offline");

  site.wifi.mend();
  await press("Try again");
  await screen.findByText("No reports yet");
});
