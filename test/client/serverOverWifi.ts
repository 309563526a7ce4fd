import { buildCompany } from "../support/client";
import { spawnServer } from "../support/serverProcess";
import { startWifi } from "./wifi";

/**
 * Runs the real server behind a faulty Wi-Fi for one test file, through Vitest's hooks or Jest's.
 * Once tests run, `site` has `server`, `wifi`, and each person and team of `buildCompany`.
 * `stopDevices` runs after each test, before the Wi-Fi is mended.
 */
export function serveOverWifi({ beforeAll, afterEach, afterAll }, stopDevices, serverOptions = {}) {
  const site = {};
  beforeAll(async () => {
    site.server = await spawnServer(serverOptions);
    site.wifi = await startWifi(site.server.url);
    Object.assign(site, await buildCompany(site.server.url));
  });
  afterEach(async () => {
    await stopDevices();
    site.wifi.mend();
    site.wifi.requests.length = 0;
  });
  afterAll(async () => {
    await site.wifi?.close();
    await site.server?.discard();
  });
  return site;
}
