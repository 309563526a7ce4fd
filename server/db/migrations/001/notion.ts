import type { Ddl } from "../ddl";

export function createNotionTables({ run, keyed }: Ddl): Promise<void> {
  return run(
    `create table "notionSync" (
      id integer primary key, "actorId" text not null, version integer not null,
      wanted smallint not null, "nextRunAt" bigint not null,
      "leaseOwner" text, "leaseUntil" bigint not null, "pausedUntil" bigint not null,
      "lastSyncAt" bigint, "lastError" text
    )`,
    `create table "notionSources" (
      id text primary key, kind text not null, replaced smallint not null,
      "givenId" text not null, "databaseId" text not null, "dataSourceId" text not null,
      name text not null, mapping text not null,
      revision integer not null, "listedAt" bigint, "sweptTo" bigint not null
    ) ${keyed}`,
    `create table "notionLinks" (
      id text primary key, "sourceId" text not null, "recordId" text,
      "pageId" text, "pageCreatedAt" bigint, state text not null, agreed text not null,
      turn smallint, "queuedAt" bigint not null, "attemptedAt" bigint, "hiddenAt" bigint,
      misses integer not null, name text, problem text
    )`,
    `create unique index links_by_record on "notionLinks" ("sourceId", "recordId")`,
    `create unique index links_by_page on "notionLinks" ("pageId", "sourceId")`,
    `create index links_by_age on "notionLinks" ("sourceId", "pageCreatedAt", state)
      where state = 'live' and "pageCreatedAt" is not null`,
    `create index links_waiting on "notionLinks" (turn, "queuedAt" desc) where turn is not null`,
    `create index links_missed on "notionLinks" ("sourceId", misses) where misses > 0`,
    `create index links_with_problems on "notionLinks" (name) where problem is not null`
  );
}
