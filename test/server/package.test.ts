import { readFileSync } from "node:fs";
import { isBuiltin } from "node:module";
import { buildSync } from "esbuild";
import { expect, test } from "vitest";
import { dependencies } from "../../package.json";
import { packages } from "../../package-lock.json";
import { apiPages } from "../../scripts/apiDocs/apiPages";

test("all that the server imports is among its dependencies", () => {
  const { metafile } = buildSync({
    entryPoints: ["server/cli/cli.ts"],
    bundle: true,
    format: "esm",
    platform: "node",
    packages: "external",
    write: false,
    metafile: true,
  });
  const imported = Object.values(metafile.outputs)
    .flatMap(output => output.imports)
    .filter(({ path }) => !isBuiltin(path))
    .map(({ path }) => /^(@[^/]+\/)?[^/]+/.exec(path)[0]);
  expect(imported).toContain("sharp");
  expect(imported.filter(name => !(name in dependencies))).toEqual([]);
});

test("installing the server brings no React Native", () => {
  const installed = Object.keys(packages).filter(path => !packages[path].dev);
  expect(installed).toContain("node_modules/fastify");
  expect(installed.filter(path => /\/@?(react|expo|metro)/.test(path))).toEqual([]);
});

test("the API's pages are what `npm run docs:api` writes", async () => {
  for (const [path, text] of Object.entries(await apiPages())) {
    expect(readFileSync(path, "utf8"), path).toBe(text);
  }
});
