import { sql } from "kysely";
import { type Actor, isSuperadmin } from "../../domain/roles";
import type { Paged } from "../../domain/schemas/common";
import type { Issue, IssueListQuery } from "../../domain/schemas/issues";
import { type Sorting, onePage, sorted, toPage } from "../db/paging";
import { type Condition, allOf, contains, isAmong } from "../db/sqlParts";
import type { Db } from "../db/store";
import { selectIssues, toIssues } from "./records";
import { issueNumbersFor, issueVisibleTo } from "./scope";

const SORTINGS: Record<NonNullable<IssueListQuery["sort"]>, Sorting> = {
  newest: { by: { "issues.number": "number" }, descending: true },
  openFirst: { by: { "issues.urgency": "number", "issues.number": "number" }, descending: true },
};

/** A manager of more people than this sees so many issues that checking each in turn is quicker. */
const SMALL_SUBTREE = 150;

function seenBy(viewer: Actor & { reach: number }): Condition {
  if (isSuperadmin(viewer) || viewer.reach > SMALL_SUBTREE) return issueVisibleTo(viewer);
  return sql`issues.number in ${issueNumbersFor(viewer)}`;
}

export async function listIssues(
  db: Db,
  viewer: Actor & { reach: number },
  { status, q, sort = "newest", ...paging }: IssueListQuery
): Promise<Paged<Issue>> {
  const sorting = SORTINGS[sort];
  const matching = db
    .selectFrom("issues")
    .select("number")
    .where(
      allOf([
        status && isAmong("issues.status", status),
        q && contains("searchKey", q),
        seenBy(viewer),
      ])
    );
  // The page is chosen first, so that names and tasks are looked up for its rows alone.
  const page = selectIssues(db, viewer).where("number", "in", onePage(matching, sorting, paging));
  const { items, next } = toPage(await sorted(page, sorting).execute(), sorting, paging.limit);
  return { items: await toIssues(db, items), next };
}
