import { latest } from "../../server/demo/notion/workspace";

/** Two empty databases in the stand-in, and what people do in them, by property name. */
export function peopleAt({ workspace }) {
  const tasks = workspace.addTable("task", "Tasks");
  const issues = workspace.addTable("issue", "Issues");
  const column = (table, name) => table.columns.find(one => one.name === name);
  const cells = (table, named) =>
    Object.fromEntries(Object.entries(named).map(([name, cell]) => [column(table, name).id, cell]));
  const shown = row => {
    const { table, cells } = latest(row);
    return Object.fromEntries(table.columns.map(({ id, name }) => [name, cells[id] ?? null]));
  };
  const rowsIn = table =>
    [...workspace.rows.values()].filter(row => latest(row).table === table && !latest(row).inTrash);
  /** Takes a row, or a synced record. */
  const rowOf = one => workspace.rows.get(one.notionPageId ?? one.id);
  return {
    tasks,
    issues,
    databases: { taskDatabaseId: tasks.id, issueDatabaseId: issues.id },
    column,
    rowOf,
    page: one => shown(rowOf(one)),
    pages: (table = tasks) => rowsIn(table).map(shown),
    addPage: (named, table = tasks) => workspace.addRow(table, cells(table, named)),
    editPage: (one, named) =>
      workspace.revise(rowOf(one), { cells: cells(latest(rowOf(one)).table, named) }),
    movePage: (one, change) => workspace.revise(rowOf(one), change),
    isTrashed: one => latest(rowOf(one)).inTrash,
  };
}
