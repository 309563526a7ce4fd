import { getRandomValues } from "expo-crypto";
import { v7 } from "uuid";
import { clock } from "./clock";

/** Ordered by time, so that the server's indexes of ids and keys grow at one end. */
export function newId(): string {
  return v7({ msecs: clock.now(), random: getRandomValues(new Uint8Array(16)) });
}
