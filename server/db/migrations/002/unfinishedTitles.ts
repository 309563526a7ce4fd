import type { Ddl } from "../ddl";

/** New tasks join the index together, once their numbers are this far past it. */
const BATCH = 500;

const INDEXED_UP_TO = `(select number from unfinished_titles_end)`;

const CATCH_UP = [
  `insert into unfinished_titles (rowid, title)
    select number, "titleKey" from tasks where number > ${INDEXED_UP_TO} and +stage = 0`,
  `update unfinished_titles_end set number = (select coalesce(max(number), 0) from tasks)`,
];

/**
 * Indexing each title as it is written would slow every new task. In SQLite, a search therefore
 * also reads the few tasks after `unfinished_titles_end`. PostgreSQL defers the work by itself.
 */
export function indexUnfinishedTitles({ run, dialect }: Ddl): Promise<void> {
  if (dialect === "postgres") {
    return run(
      `create index unfinished_titles on tasks using gin ("titleKey" gin_trgm_ops) where stage = 0`
    );
  }
  return run(
    `create virtual table unfinished_titles using fts5
      (title, content = '', contentless_delete = 1, detail = none,
        tokenize = 'trigram case_sensitive 1')`,
    `create table unfinished_titles_end (number integer not null)`,
    `insert into unfinished_titles_end values (0)`,
    ...CATCH_UP,
    `create trigger unfinished_titles_added after insert on tasks
      when new.number >= ${INDEXED_UP_TO} + ${BATCH}
      begin ${CATCH_UP.join("; ")}; end`,
    `create trigger unfinished_title_changed after update of stage, "titleKey" on tasks
      when 0 in (old.stage, new.stage) and (old.stage, old."titleKey") <> (new.stage, new."titleKey")
        and new.number <= ${INDEXED_UP_TO}
      begin
        delete from unfinished_titles where rowid = old.number;
        insert into unfinished_titles (rowid, title)
          select new.number, new."titleKey" where new.stage = 0;
      end`
  );
}
