import { sql } from "kysely";
import { UNDATED } from "../../domain/calendar";
import {
  CATEGORY_NAMES,
  ISSUE_STATUS_NAMES,
  type IssueStatus,
  SEVERITY_NAMES,
} from "../../domain/issues";
import type { SyncedKind } from "../../domain/notion";
import type { IssuePatch, NewIssue } from "../../domain/schemas/issues";
import type { NewTask, TaskPatch } from "../../domain/schemas/tasks";
import { PRIORITY_NAMES, TASK_STATUS_NAMES, type TaskStatus } from "../../domain/tasks";
import type { Change } from "../db/change";
import type { Condition } from "../db/sqlParts";
import type { Db } from "../db/store";
import { isoTime } from "../db/isoTime";
import { Stage, type TaskRow } from "../db/tables";
import { createIssue, updateIssue } from "../issues/operations";
import type { IssueRow } from "../db/tables/issues";
import { createTask, updateTask } from "../tasks/operations";
import { saveNotionLink } from "../tasks/save";

// All that the sync needs to know about tasks and issues, and all that differs between them.

/** A field's value in the app's terms. Empty text is null. */
export type Value = string | null;
export type Values = Record<string, Value>;

export interface SyncedRecord {
  id: string;
  revision: number;
  title: string;
  values: Values;
  finished: boolean;
  deleted: boolean;
}

export interface RecordAdapter {
  /** For each field that is a choice, the names of its values. */
  choices: Record<string, Record<string, string>>;
  find(db: Db, where: Condition): Promise<SyncedRecord[]>;
  /** How many records there are, without the deleted ones. */
  count(db: Db): Promise<number>;
  create(change: Change, values: Values): Promise<{ id: string }>;
  update(change: Change, id: string, values: Values): Promise<unknown>;
  savePageId(tx: Db, ids: string[], pageId: string | null, now: number): Promise<unknown>;
  /** Deals with a record whose page was deleted, and says whether the page may come back. */
  onPageDeleted(change: Change, record: SyncedRecord): Promise<boolean>;
}

/** Notion keeps no seconds. */
export function toMinute(time: number): number {
  return Math.floor(time / 60_000) * 60_000;
}

type SharedColumns = Pick<
  TaskRow | IssueRow,
  "id" | "revision" | "title" | "description" | "status"
>;

/** The fields that tasks and issues both have, and then the kind's own. */
function withValues(row: SharedColumns, own: Values): Omit<SyncedRecord, "finished" | "deleted"> {
  const { id, revision, title, description, status } = row;
  return {
    id,
    revision,
    title,
    values: { title, description: description || null, status, ...own },
  };
}

export async function countRows(
  db: Db,
  table: "tasks" | "issues" | "notionLinks",
  where: Condition
): Promise<number> {
  const counting = db.selectFrom(table).select(eb => eb.fn.countAll<number>().as("count"));
  return (await counting.where(where).executeTakeFirstOrThrow()).count;
}

const TASKS: RecordAdapter = {
  choices: { status: TASK_STATUS_NAMES, priority: PRIORITY_NAMES },
  async find(db, where) {
    const rows = await db
      .selectFrom("tasks")
      .selectAll()
      // Naming every stage lets a range of revisions use its index.
      .where("stage", "in", Object.values(Stage))
      .where(where)
      .execute();
    return rows.map(({ priority, dueAt, assigneeId, stage, ...row }) => ({
      ...withValues(row, {
        priority,
        dueAt: dueAt === UNDATED ? null : isoTime(toMinute(dueAt)),
        assigneeId,
      }),
      finished: stage === Stage.Finished,
      deleted: stage === Stage.Deleted,
    }));
  },
  count: db => countRows(db, "tasks", sql`stage < ${sql.lit(Stage.Deleted)}`),
  create: (change, { status, ...fields }) =>
    createTask(change, fields as NewTask, { status: (status ?? "open") as TaskStatus }),
  update: (change, id, values) => updateTask(change, id, values as TaskPatch),
  savePageId: saveNotionLink,
  async onPageDeleted(change, { id, values }) {
    // Tidying Notion must not rewrite the record of finished work.
    if (values.status === "done") return false;
    await updateTask(change, id, { status: "cancelled" });
    return true;
  },
};

const ISSUES: RecordAdapter = {
  choices: { status: ISSUE_STATUS_NAMES, category: CATEGORY_NAMES, severity: SEVERITY_NAMES },
  async find(db, where) {
    const rows = await db.selectFrom("issues").selectAll().where(where).execute();
    return rows.map(({ category, severity, locationText, ...row }) => ({
      ...withValues(row, { category, severity, locationText }),
      finished: row.status === "resolved",
      deleted: false,
    }));
  },
  count: db => countRows(db, "issues", sql`true`),
  create: (change, { status, category, severity, ...words }) =>
    createIssue(
      change,
      { ...words, category: category ?? "other", severity: severity ?? "medium" } as NewIssue,
      { status: (status ?? "open") as IssueStatus }
    ),
  async update(change, id, values) {
    const [issue] = await findRecords(change.tx, ISSUES, [id]);
    // A run sees only the latest status, so a step may have been passed over in Notion.
    if (issue?.values.status === "open" && values.status === "resolved") {
      await updateIssue(change, id, { status: "acknowledged" });
    }
    return updateIssue(change, id, values as IssuePatch);
  },
  savePageId: (tx, ids, notionPageId) =>
    tx.updateTable("issues").set({ notionPageId }).where("id", "in", ids).execute(),
  onPageDeleted: async () => true,
};

export const ADAPTERS: Record<SyncedKind, RecordAdapter> = { task: TASKS, issue: ISSUES };

export async function findRecords(
  db: Db,
  adapter: RecordAdapter,
  ids: Value[]
): Promise<SyncedRecord[]> {
  return ids.length > 0 ? adapter.find(db, sql`id in (${sql.join(ids)})`) : [];
}
