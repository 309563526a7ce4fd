import { ASCENDING, type Comparison, type SortKey, type SortedBy } from "../counts/slips";

/** Which part of a list is wanted. */
export interface Stretch {
  by: SortedBy;
  descending?: boolean;
  after?: SortKey;
  limit: number;
}

/** The first of the tasks that it is offered: a page, and one to tell that there is another. */
export class Shortlist {
  readonly keys: SortKey[] = [];
  private readonly size: number;
  private readonly compare: Comparison;

  constructor(readonly stretch: Stretch) {
    const ascending = ASCENDING[stretch.by];
    this.size = stretch.limit + 1;
    this.compare = stretch.descending ? (a, b) => ascending(b, a) : ascending;
  }

  /** Does it come after the last of a full list? */
  endsBefore(key: SortKey): boolean {
    const last = this.keys[this.size - 1];
    return last !== undefined && this.compare(key, last) >= 0;
  }

  hasRoomFor(key: SortKey): boolean {
    const { after } = this.stretch;
    return !this.endsBefore(key) && (!after || this.compare(key, after) > 0);
  }

  offer(key: SortKey): void {
    const { keys } = this;
    const ahead = keys.findLastIndex(other => this.compare(other, key) <= 0);
    if (keys[ahead]?.number === key.number) return;
    keys.splice(ahead + 1, 0, key);
    if (keys.length > this.size) keys.pop();
  }
}
