import { execFileSync } from "node:child_process";

/** Tests that start the command use its bundle, which loads several times faster than the source. */
export function setup() {
  const build = ["--import", "tsx", "scripts/build.ts", "server"];
  execFileSync(process.execPath, build, { stdio: "inherit" });
}
