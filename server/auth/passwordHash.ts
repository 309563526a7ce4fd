import { hash, verify } from "@node-rs/argon2";
import pLimit from "p-limit";

// Each hash takes 19 MB and a core. Two at a time keeps a shift change from starving other calls.
const limit = pLimit(2);

/** Without a `salt`, a random one is used. */
export function hashPassword(password: string, salt?: Buffer): Promise<string> {
  return limit(() => hash(password, { salt }));
}

/** With no account it does the same work, so that timing does not reveal which addresses exist. */
export function isPassword(passwordHash: string | undefined, password: string): Promise<boolean> {
  return limit(() =>
    passwordHash ? verify(passwordHash, password) : hash(password).then(() => false)
  );
}
