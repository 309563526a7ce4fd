import { spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { ADMIN } from "./client";

export const FROM_SOURCE = ["--import", "tsx", "server/cli/cli.ts"];
/** The built command, which serves the web app too. */
export const BUILT = ["dist/server/cli.mjs"];

export async function endProcess(child, signal) {
  if (child.exitCode !== null || child.signalCode !== null) return;
  child.kill(signal);
  await once(child, "exit");
}

/** The real command in its own process, on a free loopback port, with its own data folder. */
export async function spawnServer({
  program = FROM_SOURCE,
  command = "start",
  env = {},
  dataDir = mkdtempSync(join(tmpdir(), "team-tasks-")),
  executable = process.execPath,
  cwd = undefined,
} = {}) {
  let child;
  const server = {
    url: "",
    output: "",
    dataDir,
    pid: () => child.pid,
    exitCode: () => child.exitCode,
    /** Also starts a stopped server again, on the same port and data. */
    async start() {
      child = spawn(executable, [...program, command], {
        cwd,
        env: {
          PATH: process.env.PATH,
          TZ: "UTC",
          HOST: "127.0.0.1",
          PORT: server.url ? new URL(server.url).port : "0",
          DATA_DIR: dataDir,
          ADMIN_EMAIL: ADMIN.email,
          ADMIN_PASSWORD: ADMIN.password,
          ...env,
        },
      });
      server.output = "";
      server.url = await new Promise((resolve, reject) => {
        const read = chunk => {
          server.output += chunk;
          const address = /is ready at (http:\/\/[^/\s]+)/.exec(server.output);
          if (address) resolve(address[1]);
        };
        child.stdout.on("data", read);
        child.stderr.on("data", read);
        child.once("close", () => reject(new Error(server.output)));
      });
    },
    stop: (signal = "SIGTERM") => endProcess(child, signal),
    async discard() {
      await server.stop("SIGKILL");
      rmSync(dataDir, { recursive: true, force: true });
    },
  };
  await server.start();
  return server;
}
