import { afterAll, afterEach, beforeAll } from "vitest";
import { buildCompany, signIn } from "../support/client";
import { spawnServer } from "../support/serverProcess";
import { startHandheld } from "./handheld";
import { startWifi } from "./wifi";

/** The real server and the small company, with handhelds that reach it over a faulty Wi-Fi. */
export function setUpSite() {
  const handhelds = [];
  const site = {
    async handheldOf(person, { wifi = site.wifi, session: changes = {}, ...options } = {}) {
      const { session } = await signIn(site.server.url, person);
      const handheld = await startHandheld(wifi.url, { ...session, ...changes }, options);
      handhelds.push(handheld);
      return handheld;
    },
  };
  beforeAll(async () => {
    site.server = await spawnServer();
    site.wifi = await startWifi(site.server.url);
    Object.assign(site, await buildCompany(site.server.url));
  });
  afterEach(() => {
    for (const handheld of handhelds.splice(0)) handheld.stop();
    site.wifi.mend();
    site.wifi.requests.length = 0;
  });
  afterAll(async () => {
    await site.wifi?.close();
    await site.server?.discard();
  });
  return site;
}

/** A promise that a test settles by hand, to hold a request or a read at a chosen moment. */
export function gate() {
  let open;
  const passed = new Promise(resolve => (open = resolve));
  return { passed, open };
}
