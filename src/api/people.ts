import type {
  Account,
  NewUser,
  ProfilePatch,
  User,
  UserPatch,
  UserSearch,
} from "../../domain/schemas/people";
import type { ImportResult } from "../../domain/schemas/peopleImport";
import type { Paged } from "../../domain/schemas/common";
import { type ById, type Call, defineRead, queryParams } from "./call";

export type UserFilter = Pick<UserSearch, "q" | "outranks" | "active" | "teamId" | "managerId">;

export interface PeopleFile {
  name: string;
  csv: string;
  newPasswords?: boolean;
}

const CHECK_TIMEOUT_MS = 60_000;
const IMPORT_TIMEOUT_MS = 15 * 60_000;

function importCall({ csv, newPasswords }: PeopleFile, dryRun: boolean): Call<ImportResult> {
  return {
    method: "POST",
    path: "/admin/users/import",
    params: queryParams({ dryRun, newPasswords }),
    headers: { "Content-Type": "text/csv" },
    body: csv,
    timeoutMs: dryRun ? CHECK_TIMEOUT_MS : IMPORT_TIMEOUT_MS,
  };
}

export const peopleCalls = {
  me: defineRead<User>("people", "me", "/me"),
  editMe: (body: ProfilePatch): Call<User> => ({ method: "PATCH", path: "/me", body }),

  list: defineRead<Paged<User>, UserFilter>("people", "users", "/admin/users"),
  /** Its topic is "tasks", so that its count of them stays live. A change of people refreshes it too. */
  account: defineRead<Account, ById>("tasks", "account", "/admin/users/:id"),
  create: (body: NewUser): Call<User> => ({ method: "POST", path: "/admin/users", body }),
  edit: (id: string, body: UserPatch): Call<User> => ({
    method: "PATCH",
    path: `/admin/users/${id}`,
    body,
  }),
  unlock: (id: string): Call => ({ method: "DELETE", path: `/admin/users/${id}/lock` }),

  checkImport: (file: PeopleFile): Call<ImportResult> => importCall(file, true),
  /** The answer begins with one byte for each password, sent as soon as that one is ready. */
  runImport: (file: PeopleFile, onProgress: (passwords: number) => void): Call<ImportResult> => ({
    ...importCall(file, false),
    onProgress,
  }),
};
