import axios from "axios";
import { expect, test } from "vitest";
import { createCaller } from "../../src/api/http";

test("an upload is given far longer than other calls, and its failure does not mean offline", async () => {
  const [waits, reached] = [[], []];
  axios.defaults.adapter = async ({ timeout }) => {
    waits.push(timeout);
    throw new Error("Timed out");
  };
  const call = createCaller(
    () => "http://127.0.0.1",
    reach => reached.push(reach)
  );

  await expect(call({ method: "POST", path: "/", body: new FormData() })).rejects.toThrow(/reach/);
  expect(reached).toEqual([]);
  await expect(call({ method: "POST", path: "/", body: {} })).rejects.toThrow(/reach/);
  expect(waits[0]).toBeGreaterThanOrEqual(6 * waits[1]);
});
