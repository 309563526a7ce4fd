import { foldText, sortKeyOf } from "../../domain/text";
import type { UserRow } from "../db/tables";

/** The columns by which a team or a person is searched and sorted. */
export function nameKeys(name: string): Pick<UserRow, "nameKey" | "sortKey"> {
  return { nameKey: foldText(name), sortKey: sortKeyOf(name) };
}

export function personKeys(
  person: Pick<UserRow, "displayName" | "email">
): Pick<UserRow, "nameKey" | "sortKey" | "emailKey"> {
  return { ...nameKeys(person.displayName), emailKey: foldText(person.email) };
}
