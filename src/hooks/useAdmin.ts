import { useEffect } from "react";
import type { AuditEntry } from "../../domain/schemas/audit";
import type { Account, Team, User } from "../../domain/schemas/people";
import { type AuditFilter, auditCalls } from "../api/audit";
import { type UserFilter, peopleCalls } from "../api/people";
import { teamCalls } from "../api/teams";
import { useUserSession } from "../store/session/signIn";
import { type PagedRead, type Read, usePagedList, useServerData } from "./useServerData";

export function useUserList(params: UserFilter): PagedRead<User> {
  return usePagedList(peopleCalls.list(params), { saved: false });
}

export function useAccount(id: string): Read<Account> {
  const { queries } = useUserSession().cache;
  // A cached copy would fill the form with out-of-date values the next time that it opens.
  useEffect(
    () => () => queries.removeQueries({ queryKey: peopleCalls.account({ id }).key }),
    [queries, id]
  );
  return useServerData(peopleCalls.account({ id }), { saved: false });
}

export function useTeamList(q: string): PagedRead<Team> {
  return usePagedList(teamCalls.list({ q }));
}

export function useAuditLog(params: AuditFilter): PagedRead<AuditEntry> {
  return usePagedList(auditCalls.list(params), { saved: false });
}
