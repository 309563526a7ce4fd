export type SortValue = string | number;

/** Compares two sort keys of the same shape, value by value. */
export function compareKeys(a: SortValue[], b: SortValue[]): number {
  const deciding = a.findIndex((value, at) => value !== b[at]);
  return deciding < 0 ? 0 : (a[deciding] ?? 0) < (b[deciding] ?? 0) ? -1 : 1;
}
