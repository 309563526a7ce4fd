import { execFile, execFileSync, spawn } from "node:child_process";
import { once } from "node:events";
import { chownSync, existsSync, mkdtempSync, readdirSync, renameSync, rmSync } from "node:fs";
import { createServer } from "node:net";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { promisify } from "node:util";
import { endProcess } from "./serverProcess";

const VERSIONS = "/usr/lib/postgresql";

/** Debian keeps the server's programs off the PATH. */
export function postgresProgram(name) {
  if (!existsSync(VERSIONS)) return name;
  return join(VERSIONS, String(Math.max(...readdirSync(VERSIONS).map(Number))), "bin", name);
}

/** PostgreSQL refuses to run as root. */
function owner() {
  if (process.getuid() !== 0) return {};
  const [uid, gid] = ["-u", "-g"].map(flag => Number(execFileSync("id", [flag, "nobody"])));
  return { uid, gid };
}

export async function freePort() {
  const trial = createServer().listen(0, "127.0.0.1");
  await once(trial, "listening");
  const { port } = trial.address();
  await once(trial.close(), "close");
  return port;
}

/** A throw-away PostgreSQL on loopback. */
export async function startCluster(parent = tmpdir()) {
  const folder = mkdtempSync(join(parent, "postgres-"));
  const options = { ...owner(), cwd: folder };
  if (options.uid) chownSync(folder, options.uid, options.gid);
  const init = ["-D", folder, "-U", "postgres", "-A", "trust", "-E", "UTF8", "--locale=C", "-N"];
  await promisify(execFile)(postgresProgram("initdb"), init, options);

  const port = await freePort();
  const settings = ["listen_addresses=127.0.0.1", "unix_socket_directories=", "fsync=off"];
  const args = ["-D", folder, "-p", String(port), ...settings.flatMap(one => ["-c", one])];
  let child;
  const cluster = {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    start: () =>
      new Promise<void>((resolve, reject) => {
        let log = "";
        child = spawn(postgresProgram("postgres"), args, options);
        child.once("close", () => reject(new Error(log)));
        child.stderr.on("data", text => {
          log = log.slice(-2000) + text;
          if (log.includes("ready to accept connections")) resolve();
        });
      }),
    /** SIGINT is PostgreSQL's fast shutdown, and SIGQUIT its crash. */
    stop: (signal = "SIGINT") => endProcess(child, signal),
    /** Copies the cluster as it is now. The function returned fails over to that copy. */
    async replicate() {
      const copy = mkdtempSync(join(parent, "postgres-"));
      if (options.uid) chownSync(copy, options.uid, options.gid);
      const backUp = ["-d", cluster.url, "-D", copy, "--checkpoint=fast", "--no-sync"];
      await promisify(execFile)(postgresProgram("pg_basebackup"), backUp, options);
      return async () => {
        await cluster.stop("SIGQUIT");
        rmSync(folder, { recursive: true });
        renameSync(copy, folder);
        await cluster.start();
      };
    },
    async discard() {
      await cluster.stop("SIGQUIT");
      rmSync(folder, { recursive: true, force: true });
    },
  };
  await cluster.start();
  return cluster;
}
