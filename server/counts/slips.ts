import type { Countable } from "../../domain/taskFilter";

/** What a task's place in a list depends on. */
export interface SortKey {
  number: number;
  revision: number;
  dueTime: number;
}

/** As much of an unfinished task as the board keeps. */
export interface Slip extends SortKey, Countable {
  assigneeId: string | null;
  creatorId: string;
  titleKey: string;
}

export type Comparison = (a: SortKey, b: SortKey) => number;

export const ASCENDING = {
  due: (a, b) => a.dueTime - b.dueTime || a.number - b.number,
  revision: (a, b) => a.revision - b.revision,
} satisfies Record<string, Comparison>;

export type SortedBy = keyof typeof ASCENDING;
