import { UNDO_MS } from "../../src/store/outbox/undoPeriods";
import { button } from "./taskSteps";

/** Taps a Done and then its Undo. The seconds between them stand still, however slow the machine is. */
export async function finishAndUndo(page, done) {
  await page.evaluate(frozenMs => {
    const real = (window.realSetTimeout = window.setTimeout);
    window.setTimeout = (fire, ms, ...rest) => (ms === frozenMs ? 0 : real(fire, ms, ...rest));
  }, UNDO_MS);
  await done.click();
  await done.waitFor({ state: "hidden" });
  await button(page, "Undo").click();
  await page.evaluate(() => void (window.setTimeout = window.realSetTimeout));
}
