import { expect, onTestFinished, test, vi } from "vitest";
import { hire } from "../support/client";
import { gate, setUpSite } from "./site";

const site = setUpSite();
const EXPIRED = { session: { accessToken: "no.longer.valid" } };
const REFRESH = /^POST \/auth\/refresh/;

test("requests that meet a 401 together cause one refresh and no sign-out", async () => {
  const handheld = await site.handheldOf(site.picker, EXPIRED);
  const answers = await Promise.all(
    Array.from({ length: 8 }, () => handheld.server.call({ path: "/me" }))
  );
  expect(answers.map(user => user.id)).toEqual(Array(8).fill(site.picker.id));
  expect(site.wifi.sent(REFRESH)).toHaveLength(1);
  expect(handheld.refusals).toEqual([]);
});

test.each(["lose", "drop", "portal", "502", "500", "429"])(
  "a refresh that meets %s signs nobody out, and works a moment later",
  async fault => {
    const handheld = await site.handheldOf(site.picker, EXPIRED);
    site.wifi.spoil(REFRESH, fault);
    await expect(handheld.server.call({ path: "/me" })).rejects.toThrow();
    expect(await handheld.server.call({ path: "/me" })).toMatchObject({ id: site.picker.id });
    expect(handheld.refusals).toEqual([]);
  }
);

test("a deactivated person is signed out once, and their unsent edit is kept", async () => {
  const leaver = await hire(site.server.url, site.admin, "Lee Leaver", 5, site.supervisor);
  const handheld = await site.handheldOf(leaver);
  await site.admin.patch(`/admin/users/${leaver.id}`, { active: false });
  handheld.create("Last job");
  await vi.waitUntil(() => handheld.outbox.store.getState().flow === "failing", 30_000);
  expect(handheld.refusals).toMatchObject([{ status: 403, code: "account_disabled" }]);
  expect(handheld.entries()).toMatchObject([{ state: "waiting" }]);
});

test("a refresh that is answered after sign-out stores nothing and sends nothing", async () => {
  const handheld = await site.handheldOf(site.picker, EXPIRED);
  const held = gate();
  site.wifi.fault = ({ url }) => url === "/auth/refresh" && held.passed;
  const asking = handheld.server.call({ path: "/me" });
  await vi.waitUntil(() => site.wifi.sent(REFRESH).length === 1, 30_000);
  handheld.server.close();
  held.open();
  await expect(asking).rejects.toMatchObject({ status: 401 });
  expect(handheld.session.accessToken).toBe("no.longer.valid");
  expect(site.wifi.sent(/^GET \/me/)).toHaveLength(1);
});

test("a refusal carries its message and fields", async () => {
  const handheld = await site.handheldOf(site.lead);
  const creating = handheld.server.call({ method: "POST", path: "/tasks", body: { title: " " } });
  await expect(creating).rejects.toMatchObject({
    status: 400,
    fields: { title: "Title is required" },
  });
});

test("calls name the device's zone, and follow it when it changes", async () => {
  const handheld = await site.handheldOf(site.lead);
  onTestFinished(() => vi.unstubAllEnvs());
  for (const zone of ["Asia/Karachi", "America/Lima"]) {
    vi.stubEnv("TZ", zone);
    await handheld.server.call({ path: "/me" });
    expect(site.wifi.requests.at(-1).headers["time-zone"]).toBe(zone);
  }
});

test("a call that is never answered times out and counts as offline", async () => {
  const handheld = await site.handheldOf(site.lead);
  site.wifi.fault = () => gate().passed;
  const asking = handheld.server.call({ path: "/me", timeoutMs: 50 });
  await expect(asking).rejects.toMatchObject({ status: 0, code: "unreachable" });
  expect(handheld.reached).toBe(false);
});
