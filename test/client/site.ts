import { afterAll, afterEach, beforeAll } from "vitest";
import { signIn } from "../support/client";
import { startHandheld } from "./handheld";
import { serveOverWifi } from "./serverOverWifi";

/** The real server and the small company, with handhelds that reach it over a faulty Wi-Fi. */
export function setUpSite() {
  const handhelds = [];
  const site = serveOverWifi({ beforeAll, afterEach, afterAll }, () => {
    for (const handheld of handhelds.splice(0)) handheld.stop();
  });
  site.handheldOf = async (
    person,
    { wifi = site.wifi, session: changes = {}, ...options } = {}
  ) => {
    const { session } = await signIn(site.server.url, person);
    const handheld = await startHandheld(wifi.url, { ...session, ...changes }, options);
    handhelds.push(handheld);
    return handheld;
  };
  return site;
}

/** A promise that a test settles by hand, to hold a request or a read at a chosen moment. */
export function gate() {
  let open;
  const passed = new Promise(resolve => (open = resolve));
  return { passed, open };
}
