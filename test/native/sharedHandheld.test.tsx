import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { tokenStore } from "../../src/lib/tokenStore";
import { signIn, signOut } from "../../src/store/session/signIn";
import { statusChange } from "../../src/store/outbox/taskEdits";
import { PASSWORD, connect, hire } from "../support/client";
import {
  currentPath,
  currentUserSession,
  goTo,
  killApp,
  openApp,
  outboxDrained,
  phone,
  setUpSite,
} from "./support/app";

const site = setUpSite();
const HIDDEN_TOO = { includeHiddenElements: true };
const tomorrow = () => new Date(Date.now() + 86_400_000).toISOString();
const signInAs = ({ email }) => act(() => signIn({ email, password: PASSWORD }));
const arriveAt = path => waitFor(() => expect(currentPath()).toBe(path));

test("a link opened while signed out is where signing in leads, for that person only", async () => {
  await openApp("/tasks?view=overdue");
  await arriveAt("/sign-in");
  expect(site.wifi.requests.filter(({ headers }) => headers.authorization)).toEqual([]);
  await signInAs(site.picker);
  await arriveAt("/tasks?view=overdue");

  await act(signOut);
  await arriveAt("/sign-in");
  await signInAs(site.colleague);
  await arriveAt("/");
});

test("the next person gets none of the last one's rows, drafts, alerts or unsent edits", async () => {
  await openApp("/tasks", { as: site.picker });
  const fields = { title: "Pia's secret", assigneeId: site.picker.id, dueAt: tomorrow() };
  const task = await site.lead.post("/tasks", fields);
  await screen.findByText("Pia's secret");
  await waitFor(() => expect(phone.tray.length && phone.scheduled.size).toBeGreaterThan(0));
  await goTo(`/task/${task.id}`);
  site.wifi.fault = ({ method }) => method === "PATCH" && "502";
  await act(async () => {
    currentUserSession().drafts.set("note", "Pia's draft");
    await currentUserSession().outbox.add(statusChange(task, "in_progress"));
  });

  await act(signOut);
  await arriveAt("/sign-in");
  expect([phone.tray.length, phone.scheduled.size]).toEqual([0, 0]);
  await waitFor(() => expect(phone.keychain.size).toBe(0));
  expect([...phone.disk.keys()].filter(key => key.startsWith("cache/"))).toEqual([]);

  await signInAs(site.colleague);
  site.wifi.mend();
  await arriveAt("/");
  await goTo("/tasks");
  await screen.findByText("No tasks yet");
  expect(screen.queryByText(/Pia's/, HIDDEN_TOO)).toBeNull();
  expect(currentUserSession().outbox.store.getState().entries).toEqual([]);
  expect(currentUserSession().drafts.store.getState()).toEqual({});
  expect((await site.lead.get(`/tasks/${task.id}`)).status).toBe("open");

  await act(signOut);
  await signInAs(site.picker);
  await outboxDrained();
  const [latest] = await site.lead.all(`/tasks/${task.id}/history`);
  expect(latest).toMatchObject({ actorId: site.picker.id, after: { status: "in_progress" } });
  expect(currentUserSession().drafts.store.getState()).toEqual({ note: "Pia's draft" });
});

test("signing out removes the push registration before the tokens, then ends them on the server", async () => {
  const said = [];
  const send = WebSocket.prototype.send;
  const spy = jest.spyOn(WebSocket.prototype, "send").mockImplementation(function (text) {
    said.push({ type: JSON.parse(text).type, hadTokens: phone.keychain.size === 1 });
    send.call(this, text);
  });
  await openApp("/", { as: site.colleague });
  await waitFor(() => expect(said.at(-1)?.type).toBe("register"));
  const { refreshToken } = currentUserSession().server.session();

  await act(signOut);
  spy.mockRestore();
  expect(said.at(-1)).toEqual({ type: "unregister", hadTokens: true });
  expect(phone.keychain.has("signIn")).toBe(false);
  await waitFor(() => expect(site.wifi.sent(/logout/)[0]?.status).toBe(204));
  await waitFor(() => expect(phone.keychain.size).toBe(0));
  const refresh = await connect(site.server.url).send("POST", "/auth/refresh", { refreshToken });
  expect(refresh.status).toBe(401);
});

test("someone deactivated while the app is open is signed out at once, and told why", async () => {
  const leaver = await hire(site.server.url, site.admin, "Lee Leaver", 6, site.lead);
  await openApp("/", { as: leaver });
  await screen.findByLabelText("My tasks: 0");
  await site.admin.patch(`/admin/users/${leaver.id}`, { active: false });
  await screen.findByText("Account disabled, contact your administrator");
  await waitFor(() => expect(phone.keychain.size).toBe(0));
});

test("a question left open when a sign-in ends is not there for the next person to answer", async () => {
  const leaver = await hire(site.server.url, site.admin, "Quinn Quitter", 6, site.lead);
  const task = await site.lead.post("/tasks", { title: "Quinn's secret", assigneeId: leaver.id });
  await openApp(`/task/${task.id}`, { as: leaver });
  fireEvent.press(await screen.findByLabelText("More actions"));
  fireEvent.press(await screen.findByLabelText("Cancel task"));
  await screen.findByText("Cancel “Quinn's secret”?");

  await site.admin.patch(`/admin/users/${leaver.id}`, { active: false });
  await screen.findByText("Account disabled, contact your administrator", HIDDEN_TOO);
  expect(screen.queryByText(/Quinn's secret/, HIDDEN_TOO)).toBeNull();
  await waitFor(() => expect(phone.keychain.size).toBe(0));
});

test("a sheet that is open when a sign-in ends goes with it", async () => {
  const task = await site.lead.post("/tasks", { title: "Wrap bay 4", assigneeId: site.picker.id });
  await site.picker.patch(`/tasks/${task.id}`, { status: "in_progress" });
  await openApp(`/task/${task.id}`, { as: site.picker });
  fireEvent.press(await screen.findByLabelText("Mark blocked"));
  await screen.findByLabelText("Another reason");

  await act(signOut);
  await screen.findByLabelText("Password");
  expect(screen.queryByText("What is in the way?", HIDDEN_TOO)).toBeNull();
});

test("an expired access token is renewed once at start, and the new one is saved", async () => {
  await openApp("/", { as: site.colleague });
  await killApp();
  const session = JSON.parse(tokenStore.read());
  tokenStore.write(JSON.stringify({ ...session, accessToken: "no.longer.valid" }));
  site.wifi.carriesSockets = false;

  await openApp("/");
  await screen.findByLabelText("My tasks: 0");
  expect(site.wifi.sent(/refresh/)).toHaveLength(1);
  expect(phone.keychain.get("signIn")).not.toContain(session.refreshToken);
  expect(Buffer.byteLength(phone.keychain.get("signIn"))).toBeLessThan(2048);
});
