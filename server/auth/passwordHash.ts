import { hash, verify } from "@node-rs/argon2";
import { takingTurns } from "../common/turns";

// Each hash takes 19 MB and a core. Two at a time keeps a shift change from starving other calls.
const inTurn = takingTurns(2);

/** Without a `salt`, a random one is used. */
export function hashPassword(password: string, salt?: Buffer): Promise<string> {
  return inTurn(() => hash(password, { salt }));
}

/** With no account it does the same work, so that timing does not reveal which addresses exist. */
export function isPassword(passwordHash: string | undefined, password: string): Promise<boolean> {
  return inTurn(() =>
    passwordHash ? verify(passwordHash, password) : hash(password).then(() => false)
  );
}
