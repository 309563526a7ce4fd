import { randomUUID } from "node:crypto";
import type { SelectQueryBuilder } from "kysely";
import type { Actor } from "../../domain/roles";
import type { Comment, CommentQuery, NewComment } from "../../domain/schemas/comments";
import type { Paged } from "../../domain/schemas/common";
import { type Change, madeNoEarlierThan } from "../db/change";
import { readPage } from "../db/paging";
import type { Db } from "../db/store";
import { isoTime } from "../db/isoTime";
import type { Tables } from "../db/tables";
import { tell } from "../notifications/send";
import { conflict } from "../common/refusal";

/** How much of a comment its notification quotes. */
const EXCERPT_LENGTH = 140;

export interface CommentParent {
  number: number;
  id: string;
  title: string;
  createdAt: number;
}

/** A kind of record that can be commented on. */
export interface Commentable<Parent extends CommentParent> {
  type: Comment["parentType"];
  /** Refuses with 404 what the actor cannot see. */
  read(db: Db, actor: Actor, id: string): Promise<Parent>;
  /** Who is told of a comment, besides those who have commented before. */
  followers(parent: Parent): (string | null)[];
  announce(change: Change, parent: Parent): void | Promise<void>;
}

type CommentRow = Tables["comments"] & { displayName: string };

function selectComments(db: Db): SelectQueryBuilder<Tables, "comments" | "users", CommentRow> {
  return db
    .selectFrom("comments")
    .innerJoin("users", "users.id", "comments.authorId")
    .selectAll("comments")
    .select("displayName");
}

function toComment({ seq, displayName, createdAt, ...row }: CommentRow): Comment {
  return { ...row, author: { id: row.authorId, displayName }, createdAt: isoTime(createdAt) };
}

export async function readComment(db: Db, id: string): Promise<Comment> {
  return toComment(
    await selectComments(db).where("comments.id", "=", id).executeTakeFirstOrThrow()
  );
}

export async function commentersOn(db: Db, parentId: string): Promise<string[]> {
  const authors = db.selectFrom("comments").select("authorId").distinct();
  return (await authors.where("parentId", "=", parentId).execute()).map(row => row.authorId);
}

function excerptOf(body: string): string {
  const characters = [...body.replace(/\s+/g, " ")];
  return (
    characters.slice(0, EXCERPT_LENGTH).join("") + (characters.length > EXCERPT_LENGTH ? "…" : "")
  );
}

export async function addComment<Parent extends CommentParent>(
  change: Change,
  kind: Commentable<Parent>,
  parentId: string,
  { id = randomUUID(), body }: NewComment
): Promise<Comment> {
  const { tx, actor } = change;
  const parent = await kind.read(tx, actor, parentId);
  const createdAt = madeNoEarlierThan(change, parent.createdAt);
  const seq = change.audit({
    action: `${kind.type}.comment`,
    entityId: parentId,
    entityName: parent.title,
    after: { commentId: id, body },
    madeAt: createdAt,
  });
  const added = await tx
    .insertInto("comments")
    .values({ seq, id, parentType: kind.type, parentId, authorId: actor.id, body, createdAt })
    .onConflict(taken => taken.column("id").doNothing())
    .executeTakeFirst();
  if (!added.numInsertedOrUpdatedRows) throw conflict("A comment with this id already exists");
  await kind.announce(change, parent);
  await tell(change, [...kind.followers(parent), ...(await commentersOn(tx, parentId))], {
    event: `${kind.type}_comment`,
    subject: parent.number,
    detail: excerptOf(body),
  });
  return readComment(tx, id);
}

export function listComments(
  db: Db,
  type: Comment["parentType"],
  parentId: string,
  { sort, ...paging }: CommentQuery
): Promise<Paged<Comment>> {
  const thread = selectComments(db).where("parentId", "=", parentId).where("parentType", "=", type);
  return readPage(
    thread,
    { by: { seq: "number" }, descending: sort === "recent" },
    paging,
    toComment
  );
}
