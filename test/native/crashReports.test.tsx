import { once } from "node:events";
import { createServer } from "node:http";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import axios from "axios";
import { currentUserSession, goTo, openApp, setUpSite } from "./support/app";

// The real SDK, started as in a release build, where it does not ask Metro to explain stacks.
// With no native module it sends through fetch, as it does in Expo Go.
jest.mock("@sentry/react-native", () => {
  const sentry = jest.requireActual("@sentry/react-native");
  function init(options) {
    globalThis.__DEV__ = false;
    sentry.init(options);
    globalThis.__DEV__ = true;
  }
  return { ...sentry, init };
});

const site = setUpSite();
const envelopes = [];
const receiver = createServer(async (request, reply) => {
  let text = "";
  for await (const chunk of request) text += chunk;
  envelopes.push(text);
  reply.setHeader("Connection", "close").end("{}");
});

beforeAll(async () => {
  await once(receiver.listen(0, "127.0.0.1"), "listening");
  const origin = `127.0.0.1:${receiver.address().port}`;
  process.env.EXPO_PUBLIC_SENTRY_DSN = `http://key@${origin}/1`;
  // Expo's fetch is a native module.
  globalThis.fetch = async (url, { body }) => {
    if (!url.startsWith(`http://${origin}/`)) throw new Error(`Unexpected call to ${url}`);
    const { status } = await axios.post(url, body, { proxy: false });
    return { status, headers: new Map() };
  };
  for (const level of ["error", "warn"]) jest.spyOn(console, level).mockImplementation(() => {});
});
afterAll(() => void receiver.close());

function Broken() {
  console.warn("Pallet 77 is leaking");
  throw new Error("Cannot draw “Pallet 77 is leaking” for Pia Picker");
}

test("a crash is reported with the person's id and role, and nothing that anyone typed", async () => {
  await site.lead.post("/tasks", { title: "Pallet 77 is leaking", assigneeId: site.picker.id });
  await openApp("/tasks?q=leaking", { as: site.picker, routes: { broken: Broken } });
  await screen.findByText("Pallet 77 is leaking");
  await goTo("/broken");
  await waitFor(() => expect(envelopes).toHaveLength(1));

  const event = JSON.parse(envelopes[0].split("\n")[2]);
  expect(event.user).toEqual({ id: site.picker.id, role: 6 });
  expect(event.exception.values[0].stacktrace.frames.at(-1).function).toContain("Broken");
  const { accessToken, refreshToken } = currentUserSession().server.session();
  for (const secret of ["Pallet", "leaking", "Pia", site.picker.email, accessToken, refreshToken]) {
    expect(envelopes[0]).not.toContain(secret);
  }
});

test.each([
  ["broken", "/broken"],
  ["(tabs)/team", "/team"],
])("with Sentry out of reach, a crash in %s still offers a way back", async (route, path) => {
  await new Promise(resolve => receiver.close(resolve));
  await openApp("/", { as: site.lead, routes: { [route]: Broken } });
  await goTo(path);
  fireEvent.press(await screen.findByRole("button", { name: "Back to Dashboard" }));
  await screen.findByLabelText(/^My tasks: /);
  expect(screen.queryByText("This screen stopped working")).toBeNull();
});
