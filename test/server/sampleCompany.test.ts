import { expect, test } from "vitest";
import { SAMPLE_PASSWORD, sampleEmail } from "../../server/demo/samplePeople";
import { signIn } from "../support/client";
import { spawnServer } from "../support/serverProcess";

test("the demo's Team Lead has a month of results, blocked work, an absence and someone with room", async ({
  onTestFinished,
}) => {
  const server = await spawnServer({ command: "demo" });
  onTestFinished(() => server.discard());
  const lead = await signIn(server.url, {
    email: sampleEmail("Priya Nair"),
    password: SAMPLE_PASSWORD,
  });

  const { totals, byDay } = await lead.get("/team/results?days=30");
  expect(Math.min(...Object.values(totals))).toBeGreaterThan(0);
  expect(byDay.slice(0, -1).filter(day => day.done === 0)).toEqual([]);

  const overview = await lead.get("/team/overview");
  expect(overview.needsOwner.away).toBeGreaterThan(0);
  expect(overview.mostRoom.user.displayName).toBe("Ines Carvalho");
  expect(await lead.all("/tasks?status=blocked")).toMatchObject([
    { blockedReason: expect.stringContaining("reach truck") },
  ]);
});
