import type {
  Account,
  NewUser,
  ProfilePatch,
  User,
  UserPatch,
  UserSearch,
} from "../../domain/schemas/people";
import type { Paged } from "../../domain/schemas/common";
import { type ById, type Call, defineRead } from "./call";

export type UserFilter = Pick<UserSearch, "q" | "outranks" | "active">;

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
};
