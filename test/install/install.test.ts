import { execFile } from "node:child_process";
import { readdirSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { pathToFileURL } from "node:url";
import { promisify } from "node:util";
import { expect, test } from "vitest";
import { ADMIN, connect, signIn } from "../support/client";
import { scratchFolder, serving } from "../support/command";
import { download } from "../support/photos";

const HALF_AN_HOUR = 30 * 60_000;

async function npm(cwd, ...args) {
  // As from a new shell: what `npm run` and Vitest set would steer the inner npm.
  const kept = Object.entries(process.env).filter(
    ([name]) => !/^(npm_|NODE_ENV|VITEST)/.test(name)
  );
  const options = { cwd, env: Object.fromEntries(kept) };
  return (await promisify(execFile)("npm", args, options)).stdout.trim();
}

async function expectWebApp(url) {
  const page = await connect(url).get("/app/tasks");
  const [, script] = /<script src="([^"]+)"/.exec(page);
  const { status, headers } = await connect(url).send("GET", script);
  expect([status, headers["content-type"]]).toEqual([200, expect.stringContaining("javascript")]);
}

const SOURCES = {
  "a tarball": async folder =>
    join(folder, await npm(".", "pack", "--silent", "--pack-destination", folder)),
  "a git URL, at the last commit": async () => `git+${pathToFileURL(".")}`,
};

test.for(Object.keys(SOURCES))(
  "installed from %s, the command serves the API and the web app, with no React Native",
  { timeout: HALF_AN_HOUR },
  async source => {
    const cwd = scratchFolder();
    writeFileSync(join(cwd, "package.json"), "{}");
    await npm(cwd, "install", "--prefer-offline", await SOURCES[source](cwd));
    const installed = readdirSync(join(cwd, "node_modules"));
    expect(installed.filter(name => /^@?(react|expo|metro)/.test(name))).toEqual([]);

    const command = { cwd, executable: join(cwd, "node_modules/.bin/team-tasks"), program: [] };
    const company = await serving({}, command);
    const admin = await signIn(company.url, ADMIN);
    await admin.post("/tasks", { title: "Sweep" });
    expect(await admin.all("/tasks")).toMatchObject([{ title: "Sweep" }]);
    await expectWebApp(company.url);

    const demo = await serving({}, { ...command, command: "demo" });
    const { password, items } = await connect(demo.url).get("/demo/accounts");
    const visitor = await signIn(demo.url, { email: items[0].email, password });
    const [photoKey] = (await visitor.all("/issues")).flatMap(issue => issue.photoKeys);
    const photo = await download(demo.url, visitor, `/media/${photoKey}`);
    expect(photo.subarray(0, 2).toString("hex")).toBe("ffd8");
    await expectWebApp(demo.url);
  }
);
