import type { Ddl } from "../db/ddl";

export type NotionTables = object;

export function createNotionTables({ run }: Ddl): Promise<void> {
  return run();
}
