import { defineConfig } from "vitest/config";

const BUILD = "test/support/buildServer.ts";

const SUITES = {
  test: { include: ["test/{domain,server,client}/**/*.test.ts"], globalSetup: [BUILD] },
  postgres: {
    include: ["test/{server,postgres}/**/*.test.ts"],
    // These do not depend on the kind of store, or are about the embedded one.
    exclude: ["test/server/{backup,formats,limits,movedStore,package}.test.ts"],
    globalSetup: [BUILD, "test/support/providePostgres.ts"],
  },
  prebuild: { include: ["test/prebuild/**/*.test.ts"] },
  install: { include: ["test/install/**/*.test.ts"] },
};

export default defineConfig(({ mode }) => ({
  // Times are written in the style of the locale.
  test: {
    env: { LC_ALL: "en_GB.UTF-8" },
    testTimeout: 120_000,
    hookTimeout: 120_000,
    ...SUITES[mode],
  },
}));
