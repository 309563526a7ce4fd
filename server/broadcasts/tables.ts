import type { Ddl } from "../db/ddl";

export type BroadcastTables = object;

export function createBroadcastTables({ run }: Ddl): Promise<void> {
  return run();
}
