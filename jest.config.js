const project = platform => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  roots: ["<rootDir>/test/native"],
  testMatch: ["**/*.test.{ts,tsx}"],
  setupFilesAfterEnv: ["<rootDir>/test/native/support/edges.ts"],
  // Their builds for a phone need what Jest lacks: XMLHttpRequest, a native socket, ES modules.
  moduleNameMapper: {
    "^axios$": "<rootDir>/node_modules/axios/dist/node/axios.cjs",
    "^ws$": "<rootDir>/node_modules/ws/index.js",
    "^uuid$": "<rootDir>/node_modules/uuid/dist/cjs/index.js",
  },
});

module.exports = {
  projects: ["ios", "android"].map(project),
  testTimeout: 120_000,
  maxWorkers: 2,
  // The app polls for as long as it is mounted, and a test that fails may leave it so.
  forceExit: true,
};
