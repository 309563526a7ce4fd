import type { Ddl } from "../ddl";

export function addNotionOrigin({ run }: Ddl): Promise<void> {
  return run(
    `create index audit_from_notion on audit (seq, at) where source = 'notion'`,
    ...["task", "issue"].flatMap(kind => [
      `alter table ${kind}s add column "fromNotion" smallint not null default 0`,
      `update ${kind}s set "fromNotion" = 1
        where number in (select seq from audit where source = 'notion' and action = '${kind}.create')`,
    ])
  );
}
