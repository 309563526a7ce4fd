import { memoize } from "es-toolkit/function";
import BTree from "sorted-btree";
import type { Calendar } from "../../domain/calendar";
import { type Packed, pack } from "./packed";
import { ASCENDING, type Slip, type SortedBy, type SortKey } from "./slips";
import { type Tally, tallyOf } from "./tally";

/** Some unfinished tasks, counted again only when they change, one falls due or the day differs. */
export class Pile {
  readonly slips = new Set<Slip>();
  private counted?: { tally: Tally; calendar: Calendar };
  private titles?: string;
  private lastPacked?: Packed;

  set(slip: Slip, present: boolean): void {
    this.slips[present ? "add" : "delete"](slip);
    this.counted = this.titles = this.lastPacked = undefined;
  }

  /** One long string is searched many times faster than its parts, which lie all over memory. */
  mentions(text: string): boolean {
    this.titles ??= Array.from(this.slips, slip => slip.titleKey).join("\n");
    return this.titles.includes(text);
  }

  packed(): Packed {
    return (this.lastPacked ??= pack([...this.slips]));
  }

  tally(calendar: Calendar): Tally {
    const { tally, calendar: then } = this.counted ?? {};
    const sameDay = then?.today === calendar.today && then.tomorrow === calendar.tomorrow;
    if (tally && sameDay && then.now <= calendar.now && calendar.now <= tally.nextDue) return tally;
    this.counted = { tally: tallyOf([...this.slips], calendar), calendar };
    return this.counted.tally;
  }
}

const NO_TASKS = new Pile();

/** Every unfinished task: in the orders that lists have, and in piles by assignee and by creator. */
export class Piles {
  private readonly inOrder = {
    due: new BTree<SortKey, undefined>([], ASCENDING.due),
    revision: new BTree<SortKey, undefined>([], ASCENDING.revision),
  };
  private readonly byNumber = new Map<number, Slip>();
  private readonly byAssignee = new Map<string | null, Pile>();
  private readonly byCreator = new Map<string | null, Pile>();
  /** Each row arrives with its own copy of a few common strings, which would triple the memory. */
  readonly shared = memoize(<Text>(text: Text): Text => text) as <Text>(text: Text) => Text;

  private set(slip: Slip, present: boolean): void {
    const pileIn = (piles: Map<string | null, Pile>, id: string | null): Pile =>
      piles.get(id) ?? (piles.set(id, new Pile()).get(id) as Pile);
    pileIn(this.byAssignee, slip.assigneeId).set(slip, present);
    pileIn(this.byCreator, slip.creatorId).set(slip, present);
    for (const tree of Object.values(this.inOrder)) {
      if (present) tree.set(slip, undefined);
      else tree.delete(slip);
    }
  }

  update(slip: Slip, unfinished: boolean): void {
    const earlier = this.byNumber.get(slip.number);
    if (earlier) this.set(earlier, false);
    if (!unfinished) return void this.byNumber.delete(slip.number);
    this.byNumber.set(slip.number, slip);
    this.set(slip, true);
  }

  /** The whole company's, in order, from about this place. Nothing may change meanwhile. */
  walk(by: SortedBy, descending: boolean, from?: SortKey): Iterable<[Slip, unknown]> {
    const tree = this.inOrder[by];
    const entries = descending ? tree.entriesReversed(from, []) : tree.entries(from, []);
    return entries as Iterable<[Slip, unknown]>;
  }

  /** With null, the unassigned tasks. */
  assignedTo(assigneeId: string | null): Pile {
    return this.byAssignee.get(assigneeId) ?? NO_TASKS;
  }

  createdBy(creatorId: string): Pile {
    return this.byCreator.get(creatorId) ?? NO_TASKS;
  }

  heldBy(assigneeId: string | null, calendar: Calendar): Tally {
    return this.assignedTo(assigneeId).tally(calendar);
  }

  sizeOf(assigneeId: string): number {
    return this.assignedTo(assigneeId).slips.size;
  }
}
