import { once } from "node:events";
import { request } from "node:http";
import { range } from "es-toolkit";
import { expect, test } from "vitest";
import { MOST_UPLOADS_WAITING, UPLOADS_AT_ONCE } from "../../server/issues/uploadQueue";
import { ADMIN } from "../support/client";
import { eventually } from "../support/liveSocket";
import { SPILL, newPhoto } from "../support/stock";
import { startServer } from "../support/testServer";

test("past the queue an upload is told to wait, and senders who leave give up their places", async () => {
  let arrived = 0;
  const server = await startServer({
    extend: app =>
      app.addHook("preHandler", async ({ url }) => void (arrived += /photos/.test(url))),
  });
  const admin = await server.signIn(ADMIN);
  const issue = await admin.post("/issues", SPILL);
  const path = `/issues/${issue.id}/photos`;
  const upload = async () => admin.send("POST", path, await newPhoto(), { "Idempotency-Key": "1" });

  const headers = {
    authorization: `Bearer ${admin.session.accessToken}`,
    "content-type": "multipart/form-data; boundary=b",
  };
  const stalled = range(UPLOADS_AT_ONCE + MOST_UPLOADS_WAITING).map(() => {
    const sending = request(server.url + path, { method: "POST", headers, agent: false });
    sending.write(
      '--b\r\nContent-Disposition: form-data; name="photo"; filename="a.jpg"\r\n\r\nxx'
    );
    return sending;
  });
  await eventually(() => expect(arrived).toBe(stalled.length));
  expect(await upload()).toMatchObject({
    status: 429,
    headers: { "retry-after": "5" },
    body: { code: "too_often" },
  });
  expect(await admin.get("/health")).toEqual({ ok: true });

  await Promise.all(stalled.reverse().map(sending => once(sending.destroy(), "error")));
  await eventually(async () => expect((await upload()).status).toBe(201));
  expect((await admin.get(`/issues/${issue.id}`)).photoKeys).toHaveLength(1);
});
