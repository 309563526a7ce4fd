import type { Db, Store } from "./store";
import type { SendMail } from "../common/mail";
import type { Settings } from "../common/settings";

/** One company's server: what every operation is given. */
export interface ServerContext {
  settings: Settings;
  store: Store;
  db: Db;
  /** Epoch milliseconds. Passed in, so that tests move time instead of waiting. */
  clock: () => number;
  /** Signs tokens. Generated with the store and kept in it. */
  secret: string;
  sendMail?: SendMail;
}
