import { execFile } from "node:child_process";
import { createHash } from "node:crypto";
import { mkdtempSync, readFileSync, readdirSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { expect, onTestFinished } from "vitest";
import { emptyDatabase } from "./database";
import { BUILT, spawnServer } from "./serverProcess";

export function scratchFolder() {
  const folder = mkdtempSync(join(tmpdir(), "team-tasks-"));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

/** The settings for an empty store of the kind under test, which lasts until the test ends. */
export async function scratchStore() {
  const { env, drop } = await emptyDatabase();
  onTestFinished(drop);
  return { ...env, DATA_DIR: scratchFolder() };
}

/** The built command, serving until the test ends. */
export async function serving(env, options = {}) {
  const server = await spawnServer({ program: BUILT, env, ...options });
  onTestFinished(server.discard);
  return server;
}

/** Runs the built command to its end. */
export function teamTasks(args, env) {
  const options = { env: { PATH: process.env.PATH, PORT: "0", ...env }, timeout: 60_000 };
  return new Promise(resolve =>
    execFile(process.execPath, [...BUILT, ...args], options, (error, stdout, stderr) =>
      resolve({ code: error ? error.code : 0, stdout, stderr })
    )
  );
}

export function expectOneLine({ code, stdout, stderr }, saying) {
  expect(stderr).toMatch(/^team-tasks: [^\n]+\n$/);
  expect(stderr).toMatch(saying);
  expect({ code, stdout }).toEqual({ code: 1, stdout: "" });
}

export const printedPassword = output => /Password \(shown only once\): (\S+)/.exec(output)[1];

/** Each file's name and hash. */
export function filesIn(folder) {
  const hashOf = name =>
    createHash("sha256")
      .update(readFileSync(join(folder, name)))
      .digest("hex");
  return Object.fromEntries(readdirSync(folder).map(name => [name, hashOf(name)]));
}
