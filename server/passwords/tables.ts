import type { Ddl } from "../db/ddl";

export type PasswordTables = object;

export function createPasswordTables({ run }: Ddl): Promise<void> {
  return run();
}
