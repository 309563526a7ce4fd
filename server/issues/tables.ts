import type { Ddl } from "../db/ddl";

export type IssueTables = object;

export function createIssueTables({ run }: Ddl): Promise<void> {
  return run();
}
