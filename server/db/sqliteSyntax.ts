// Queries are written for PostgreSQL, with what only SQLite needs in comments. See sqlParts.ts.

export function toSqliteSyntax(statement: string): string {
  // A deferred transaction fails, instead of waiting, when another process is writing.
  if (statement === "begin") return "begin immediate";
  return statement
    .replace(/\/\* (indexed by \w+) \*\//g, "$1")
    .replaceAll("= any(?)", "in (select value from json_each(?))");
}

/** Makes about one row in 256 check whether the read has run out of time. */
export function withTimeChecks(statement: string): string {
  return statement.replace(/true \/\* paced by ([\w.]+) \*\//g, "($1 & 255 or in_time())");
}

export function withListsAsJson(parameters: readonly unknown[]): unknown[] {
  return parameters.map(value => (Array.isArray(value) ? JSON.stringify(value) : value));
}
