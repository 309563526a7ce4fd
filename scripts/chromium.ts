import { execSync } from "node:child_process";
import type { LaunchOptions } from "@playwright/test";

/** The browser for tests, screenshots and the benchmark: `CHROMIUM`, or `chromium` on the PATH. */
export const launchOptions: LaunchOptions = {
  executablePath: process.env.CHROMIUM ?? execSync("command -v chromium").toString().trim(),
  args: ["--disable-gpu", "--disable-quic"],
};
