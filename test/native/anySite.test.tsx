import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { statusChange } from "../../src/store/outbox/taskEdits";
import { chooseServer } from "../../src/store/session/chooseServer";
import { signIn, signOut, useSignIn } from "../../src/store/session/signIn";
import { startWifi } from "../client/wifi";
import { PASSWORD, signIn as signInElsewhere } from "../support/client";
import {
  currentUserSession,
  killApp,
  openApp,
  outboxDrained,
  phone,
  setUpSite,
} from "./support/app";

const site = setUpSite();
/** A second address with the same people and ids, as a copy restored from a backup would have. */
let copy;
beforeAll(async () => void (copy = await startWifi(site.server.url)));
afterAll(() => copy.close());
beforeEach(() => {
  delete process.env.EXPO_PUBLIC_API_URL;
  copy.requests.length = 0;
});

const credentials = () => ({ email: site.picker.email, password: PASSWORD });
const signInAsPicker = () => act(() => signIn(credentials()));
const statusOf = async task => (await site.lead.get(`/tasks/${task.id}`)).status;
const tap = async name =>
  fireEvent.press(await screen.findByRole("button", { name, disabled: false }));

async function giveAddress(typed) {
  const field = await screen.findByLabelText("Server address");
  fireEvent.changeText(field, typed);
  fireEvent(field, "submitEditing");
}

/** Leaves a Done and a draft unsent on the phone, as its signed-in person. */
async function leaveWorkBehind() {
  const task = await site.lead.post("/tasks", { title: "Count bay 3", assigneeId: site.picker.id });
  site.wifi.cut();
  await act(async () => {
    currentUserSession().drafts.set("note", "Half written");
    await currentUserSession().outbox.add(statusChange(task, "done"));
  });
  return task;
}

test("a build with no address asks for one once, and takes a pasted link", async () => {
  await openApp("/");
  site.wifi.spoil(/health/, "portal");
  await giveAddress(site.wifi.url);
  await screen.findByText(/No Team Tasks server answers at http:\/\/127/);
  await giveAddress(` ${site.wifi.url.toUpperCase()}/app/task/7 `);
  await screen.findByLabelText("Password");
  await killApp();

  await openApp("/");
  await screen.findByLabelText("Password");
  await signInAsPicker();
  await killApp();
  await openApp("/");
  await screen.findByLabelText(/^My tasks: \d/);
});

test("tokens, waiting edits and drafts stay with their own server, though another knows the person", async () => {
  await openApp("/");
  await giveAddress(site.wifi.url);
  await screen.findByLabelText("Password");
  await signInAsPicker();
  const { accessToken, refreshToken } = currentUserSession().server.session();
  const task = await leaveWorkBehind();
  await act(signOut);

  await tap(/^Change server/);
  await giveAddress(copy.url);
  await screen.findByLabelText("Password");
  await signInAsPicker();
  await screen.findByLabelText(/^My tasks: \d/);
  expect(currentUserSession().outbox.store.getState().entries).toEqual([]);
  expect(currentUserSession().drafts.store.getState()).toEqual({});
  await act(signOut);
  const received = copy.requests.map(({ headers, body }) => headers.authorization + body).join();
  expect([accessToken, refreshToken].filter(token => received.includes(token))).toEqual([]);
  expect(await statusOf(task)).toBe("open");

  site.wifi.mend();
  await act(() => chooseServer(site.wifi.url));
  await signInAsPicker();
  await outboxDrained();
  expect(await statusOf(task)).toBe("done");
  expect(currentUserSession().drafts.store.getState()).toEqual({ note: "Half written" });
});

test("a sign-in that is answered after the address has changed is dropped", async () => {
  await openApp("/");
  await act(() => chooseServer(site.wifi.url));
  site.wifi.fault = ({ url }) => url.endsWith("/login") && chooseServer(copy.url);
  await signInAsPicker();
  expect(useSignIn.getState().current).toBeNull();
});

test("a build for another address does not take over the sign-in", async () => {
  process.env.EXPO_PUBLIC_API_URL = site.wifi.url;
  await openApp("/", { as: site.picker });
  await killApp();
  process.env.EXPO_PUBLIC_API_URL = copy.url;
  await openApp("/");
  await screen.findByLabelText("Password");
  expect(copy.requests.filter(({ headers }) => headers.authorization)).toEqual([]);
});

test.each(["the same", "no"])(
  "what version 0.1.0 stored opens in a build with %s address",
  async address => {
    process.env.EXPO_PUBLIC_API_URL = site.wifi.url;
    await openApp("/", { as: site.picker });
    const task = await leaveWorkBehind();
    await killApp();
    const { session } = await signInElsewhere(site.server.url, site.picker);
    phone.keychain = new Map([["session", JSON.stringify(session)]]);
    const formerRows = new RegExp(`^(outbox|drafts)/${site.picker.id}/`);
    phone.disk = new Map([...phone.disk].filter(([key]) => formerRows.test(key)));
    site.wifi.mend();

    if (address === "no") delete process.env.EXPO_PUBLIC_API_URL;
    await openApp("/");
    if (address === "no") {
      await act(() => chooseServer(site.wifi.url));
      await signInAsPicker();
    }
    await waitFor(async () => expect(await statusOf(task)).toBe("done"));
    expect(currentUserSession().drafts.store.getState()).toEqual({ note: "Half written" });
    expect(phone.keychain.has("session")).toBe(false);
  }
);
