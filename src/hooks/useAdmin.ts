import { useEffect } from "react";
import type { AuditEntry, AuditQuery } from "../../domain/schemas/audit";
import type { Account, Team, User, UserSearch } from "../../domain/schemas/people";
import { useUserSession } from "../store/session/signIn";
import { type PagedRead, type Read, keyOf, usePagedList, useServerData } from "./useServerData";

export type UserFilter = Pick<UserSearch, "q" | "outranks" | "active">;
export type AuditFilter = Omit<AuditQuery, "limit" | "after">;

export function useUserList(params: UserFilter): PagedRead<User> {
  return usePagedList({ topic: "people", path: "/admin/users", params, saved: false });
}

export function useAccount(id: string): Read<Account> {
  const { queries } = useUserSession().cache;
  const path = `/admin/users/${encodeURIComponent(id)}`;
  // A copy kept from this visit would fill the next one's form with values since changed.
  useEffect(
    () => () => queries.removeQueries({ queryKey: keyOf({ topic: "tasks", path }) }),
    [queries, path]
  );
  // Under "tasks", so that its count of them stays live. A change of people refreshes that too.
  return useServerData({ topic: "tasks", path, saved: false });
}

export function useTeamList(q: string): PagedRead<Team> {
  return usePagedList({ topic: "people", path: "/teams", params: { q } });
}

export function useAuditLog(params: AuditFilter): PagedRead<AuditEntry> {
  return usePagedList({ topic: "people", path: "/audit", params, saved: false });
}
