import { defineConfig } from "vitest/config";

const BUILD = "test/support/buildServer.ts";

const SUITES = {
  test: { include: ["test/{domain,server,client}/**/*.test.ts"], globalSetup: [BUILD] },
  postgres: {
    include: ["test/{server,postgres}/**/*.test.ts"],
    globalSetup: [BUILD, "test/support/providePostgres.ts"],
  },
  install: { include: ["test/install/**/*.test.ts"] },
};

export default defineConfig(({ mode }) => ({
  test: { testTimeout: 120_000, hookTimeout: 120_000, ...SUITES[mode] },
}));
