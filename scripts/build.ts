/** Builds the named parts, or all of them, into dist/. Each is built only if its inputs have changed. */
import { execFileSync } from "node:child_process";
import { createHash } from "node:crypto";
import { existsSync, readFileSync, readdirSync, rmSync, statSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { gzipSync } from "node:zlib";
import { buildSync } from "esbuild";
import { prepareScripts } from "./webScripts";

function filesIn(path: string): string[] {
  if (!existsSync(path)) return [];
  if (statSync(path).isFile()) return [path];
  return readdirSync(path).flatMap(name => filesIn(join(path, name)));
}

function digest(parts: (string | Buffer)[]): string {
  return parts.reduce((hash, part) => hash.update(part), createHash("sha256")).digest("hex");
}

const named = process.argv.slice(2);

function buildIfStale(part: string, inputs: string[], settings: string, build: () => void): void {
  if (named.length > 0 && !named.includes(part)) return;
  const folder = join("dist", part);
  const files = ["package-lock.json", "scripts/build.ts", "domain", ...inputs].flatMap(filesIn);
  const wanted = digest([settings, ...files.flatMap(file => [file, readFileSync(file)])]);
  const stamp = join(folder, ".inputs");
  if (existsSync(stamp) && readFileSync(stamp, "utf8") === wanted) return;
  console.error(`Building ${folder}…`);
  rmSync(folder, { recursive: true, force: true });
  build();
  writeFileSync(stamp, wanted);
}

buildIfStale("server", ["server"], "", () =>
  buildSync({
    entryPoints: { cli: "server/cli/cli.ts", readThread: "server/db/readThread.mjs" },
    outdir: "dist/server",
    outExtension: { ".js": ".mjs" },
    bundle: true,
    splitting: true,
    format: "esm",
    platform: "node",
    target: "node20",
    // Bundling saves 10 MB of memory. These are left out, as they are native or loaded on demand.
    external: [
      "better-sqlite3",
      "@node-rs/argon2",
      "sharp",
      "pg",
      "nodemailer",
      "@notionhq/client",
    ],
    // Node keeps the source in memory. Names stay, so that a stack trace can be read.
    minifyWhitespace: true,
    minifySyntax: true,
    legalComments: "external",
    lineLimit: 120,
    // CommonJS libraries need `require` to load Node's own modules.
    banner: { js: 'const require = (await import("node:module")).createRequire(import.meta.url);' },
  })
);

// The web app calls the server that serves it, so of the app's settings only the DSN is built in.
const dsn = process.env.EXPO_PUBLIC_SENTRY_DSN ?? "";
const webInputs = [
  "index.web.tsx",
  "app",
  "src",
  "assets",
  "public",
  "app.config.ts",
  "babel.config.js",
  "metro.config.js",
  "scripts/webScripts.ts",
];

function exportWebApp(part: string): void {
  const folder = join("dist", part);
  execFileSync(
    process.execPath,
    ["node_modules/expo/bin/cli", "export", "--platform", "web", "--output-dir", folder],
    {
      // Standard output stays clean, because `npm pack` prints the tarball's name there.
      stdio: ["ignore", "ignore", "inherit"],
      env: {
        ...process.env,
        NODE_ENV: "production",
        EXPO_OFFLINE: "1",
        EXPO_NO_TELEMETRY: "1",
        EXPO_NO_DOTENV: "1",
        EXPO_PUBLIC_API_URL: "",
        WEB_BUILD: part,
      },
    }
  );
  prepareScripts(folder);
  for (const file of filesIn(folder).filter(name => /\.(js|css|ttf)$/.test(name))) {
    writeFileSync(`${file}.gz`, gzipSync(readFileSync(file), { level: 9 }));
  }
}

for (const part of ["web", "demo"]) buildIfStale(part, webInputs, dsn, () => exportWebApp(part));
