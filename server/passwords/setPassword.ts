import type { User } from "../../domain/schemas/people";
import { forgetAttempts } from "../auth/attempts";
import { signOutEverywhere } from "../auth/sessions";
import type { Change } from "../db/change";
import { prepared } from "../db/prepared";
import { voidLinksOf } from "./resetLinks";

type Account = Pick<User, "id" | "email" | "displayName">;

const storeHash = prepared((db, { id, passwordHash }: { id: string; passwordHash: string }) =>
  db.updateTable("users").set({ passwordHash }).where("id", "=", id)
);

/** Signs nobody out, so by itself it is only for people who have never signed in. */
export async function storePasswords(
  { tx, audit }: Change,
  accounts: (Account & { passwordHash: string })[]
): Promise<void> {
  for (const account of accounts) {
    await storeHash(tx, account);
    audit({
      action: "user.password_change",
      entityId: account.id,
      entityName: account.displayName,
    });
  }
  await forgetAttempts(
    tx,
    accounts.map(account => account.email)
  );
  await voidLinksOf(
    tx,
    accounts.map(account => account.id)
  );
}

/** Sets a password, which signs the person out everywhere but on the device that is named. */
export async function setPassword(
  change: Change,
  account: Account,
  passwordHash: string,
  keptSessionId?: string
): Promise<void> {
  await storePasswords(change, [{ ...account, passwordHash }]);
  await signOutEverywhere(change, account.id, keptSessionId);
}
