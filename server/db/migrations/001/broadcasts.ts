import type { Ddl } from "../ddl";

export function createBroadcastTables({ run, keyed }: Ddl): Promise<void> {
  return run(
    `create table broadcasts (
      number integer primary key, id text not null unique,
      "teamId" text references teams (id), "authorId" text not null references users (id),
      title text not null, body text not null, "createdAt" bigint not null
    )`,
    // Lets the unread be counted without reading any message.
    `create index broadcasts_by_audience on broadcasts ("teamId", "authorId", number)`,
    `create table "broadcastReads" (
      "userId" text not null references users (id),
      "broadcastNumber" integer not null references broadcasts (number),
      "readAt" bigint not null, primary key ("userId", "broadcastNumber")
    ) ${keyed}`
  );
}
