import type { Calendar } from "../../domain/calendar";
import type { Countable } from "../../domain/taskFilter";
import { type Tally, tallyOf } from "./tally";

export interface Slip extends Countable {
  number: number;
  assigneeId: string | null;
  creatorId: string;
  titleKey: string;
}

/** Some unfinished tasks, counted again only when they change, one falls due or the day differs. */
class Pile {
  readonly slips = new Set<Slip>();
  private counted?: { tally: Tally; calendar: Calendar };
  private titles?: string;

  set(slip: Slip, present: boolean): void {
    this.slips[present ? "add" : "delete"](slip);
    this.counted = this.titles = undefined;
  }

  /** One long string is searched many times faster than its parts, which lie all over memory. */
  mentions(text: string): boolean {
    this.titles ??= Array.from(this.slips, slip => slip.titleKey).join("\n");
    return this.titles.includes(text);
  }

  tally(calendar: Calendar): Tally {
    const { tally, calendar: then } = this.counted ?? {};
    const sameDay = then?.today === calendar.today && then.tomorrow === calendar.tomorrow;
    if (tally && sameDay && then.now <= calendar.now && calendar.now <= tally.nextDue) return tally;
    this.counted = { tally: tallyOf([...this.slips], calendar), calendar };
    return this.counted.tally;
  }
}

/** Every unfinished task, sorted into piles by assignee and by creator. */
export class Piles {
  private readonly byNumber = new Map<number, Slip>();
  private readonly byAssignee = new Map<string | null, Pile>();
  private readonly byCreator = new Map<string | null, Pile>();

  private pile(piles: Map<string | null, Pile>, id: string | null): Pile {
    let pile = piles.get(id);
    if (!pile) piles.set(id, (pile = new Pile()));
    return pile;
  }

  private set(slip: Slip, present: boolean): void {
    this.pile(this.byAssignee, slip.assigneeId).set(slip, present);
    this.pile(this.byCreator, slip.creatorId).set(slip, present);
  }

  update(slip: Slip, unfinished: boolean): void {
    const earlier = this.byNumber.get(slip.number);
    if (earlier) this.set(earlier, false);
    this.byNumber.delete(slip.number);
    if (!unfinished) return;
    this.byNumber.set(slip.number, slip);
    this.set(slip, true);
  }

  /** With null, the unassigned tasks. */
  heldBy(assigneeId: string | null, calendar: Calendar): Tally {
    return this.pile(this.byAssignee, assigneeId).tally(calendar);
  }

  sizeOf(assigneeId: string): number {
    return this.byAssignee.get(assigneeId)?.slips.size ?? 0;
  }

  /** The numbers of the tasks whose titles hold this folded text. Stops once it has `enough`. */
  titled(text: string, enough: number): number[] {
    const numbers: number[] = [];
    for (const pile of this.byAssignee.values()) {
      if (!pile.mentions(text)) continue;
      for (const slip of pile.slips) if (slip.titleKey.includes(text)) numbers.push(slip.number);
      if (numbers.length >= enough) break;
    }
    return numbers;
  }

  createdBy(creatorId: string): Slip[] {
    return [...this.pile(this.byCreator, creatorId).slips];
  }
}
