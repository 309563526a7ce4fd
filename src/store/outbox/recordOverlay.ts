import type { Edit } from "./edits";

/** The part of an edit that says what to show: a whole record if it creates one, else some fields. */
export type RecordEdit<Item> = Pick<Edit<Partial<Item>>, "shown" | "about" | "creates">;

/** Gives the rows, newest first, as they will be once the server has had these edits. */
export function rowsWithEdits<Item extends { id: string }>(
  rows: Item[] | undefined,
  edits: RecordEdit<Item>[]
): Item[] | undefined {
  return edits.reduce((all, { shown, about, creates }) => {
    if (!creates) return all?.map(row => (about.includes(row.id) ? { ...row, ...shown } : row));
    return all?.some(row => row.id === creates) ? all : [shown as Item, ...(all ?? [])];
  }, rows);
}
