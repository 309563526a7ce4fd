import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { hire } from "../support/client";
import { currentPath, killApp, openApp, outboxDrained, phone, setUpSite } from "./support/app";

const site = setUpSite();
const button = name => screen.findByRole("button", { name });
const press = async name => fireEvent.press(await button(name));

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
  await press(`Open the team of ${lead.displayName}`);
  await button(
    `${late.displayName}, Senior Picker: 1 open, 1 overdue, 0 due today; Oldest is 30 h late; 1 not started.`
  );

  await press(`${late.displayName}: 1 overdue`);
  await press("Move tasks");
  fireEvent.press(await screen.findByRole("checkbox", { name: /^Clear dock 4/ }));
  await press("Move 1 task");
  await press(`${idle.displayName}, Senior Picker: 0 open, 0 overdue, 0 due today`);
  await screen.findByText("No tasks here");
  await outboxDrained();
  expect((await lead.get(`/tasks/${task.id}`)).assigneeId).toBe(idle.id);

  await press("Back");
  await button(`${idle.displayName}: 1 overdue`);
  expect(currentPath()).toBe(`/team/${lead.id}`);
});

test("offline after a restart, it shows the last figures and their time", async () => {
  const { lead, late, idle } = await newTeam();
  await openApp("/team", { as: lead });
  await button(`${late.displayName}: 1 overdue`);
  await waitFor(() => expect([...phone.disk.values()].join()).toContain("needsOwner"));
  await killApp();

  site.wifi.cut();
  await openApp("/team");
  await screen.findByText(/as of (yesterday )?\d\d:\d\d/);
  await button(`${late.displayName}: 1 overdue`);

  fireEvent.changeText(screen.getByLabelText("Find a person"), "idle");
  await waitFor(() => expect(screen.queryByLabelText(`${late.displayName}: 1 overdue`)).toBeNull());
  await button(`${idle.displayName}: 0 overdue`);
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
