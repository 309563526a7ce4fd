export type SortValue = string | number;

/** Compares two sort keys of the same shape, value by value. */
export function compareKeys(a: SortValue[], b: SortValue[]): number {
  for (let at = 0; at < a.length; at++) {
    if (a[at] !== b[at]) return (a[at] as SortValue) < (b[at] as SortValue) ? -1 : 1;
  }
  return 0;
}
