import type { Db, Store } from "./db/store";
import type { SendMail } from "./mail";
import type { Settings } from "./settings";

/** One company's server: what every operation is given. */
export interface Site {
  settings: Settings;
  store: Store;
  db: Db;
  /** Epoch milliseconds. Passed in, so that tests move time instead of waiting. */
  clock: () => number;
  /** Signs tokens. Generated with the store and kept in it. */
  secret: string;
  sendMail?: SendMail;
}
