import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    include: ["test/{domain,server,client}/**/*.test.ts"],
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});
