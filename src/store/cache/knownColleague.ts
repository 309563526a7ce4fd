import type { QueryClient } from "@tanstack/react-query";
import type { Presence } from "../../../domain/presence";
import type { Load, Overview, Report } from "../../../domain/schemas/team";
import { overviewCalls } from "../../api/overview";
import { cachedAnswers } from "./cachedAnswers";

/** Someone under the viewer, as of the read that last told of them. */
export interface KnownColleague extends Presence, Pick<Report, "user" | "manager"> {
  load: Load;
  /** How many are under them. */
  people: number;
  fetchedAt: number;
  editsSent: number;
}

/** From the newest cached overview that has their row. */
export function knownColleague(queries: QueryClient, id: string): KnownColleague | undefined {
  for (const read of cachedAnswers<Overview>(queries, overviewCalls.overview.keyPrefix)) {
    const { answer, fetchedAt, editsSent } = read;
    const row = [answer.person, ...answer.reports].find(({ user }) => user.id === id);
    if (row) return { ...row, load: row.own, people: row.below?.people ?? 0, fetchedAt, editsSent };
  }
  return undefined;
}
