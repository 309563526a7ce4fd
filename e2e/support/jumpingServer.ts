import { expect } from "@playwright/test";
import { BUILT } from "../../test/support/serverProcess";

/** For `test.use`: a server whose clock moves on by this many milliseconds at `jumpClock`. */
export function serverThatJumps(span) {
  const script = `
    const real = Date.now;
    let ahead = 0;
    Date.now = () => real() + ahead;
    process.on("SIGUSR2", () => console.log("jumped", (ahead = ${span})));`;
  return { serverOptions: { program: ["--import", `data:text/javascript,${script}`, ...BUILT] } };
}

export async function jumpClock(server) {
  process.kill(server.pid(), "SIGUSR2");
  await expect.poll(() => server.output).toContain("jumped");
}
