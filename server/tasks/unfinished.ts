import { sumBy } from "es-toolkit/math";
import { boundsOf } from "../../domain/calendar";
import { isSuperadmin } from "../../domain/roles";
import { type TaskConditions, testFor } from "../../domain/taskFilter";
import { holdsWords, searchWords } from "../../domain/text";
import { type Board, holdersSeenBy } from "../counts/board";
import { counterFor } from "../counts/packed";
import type { Pile } from "../counts/piles";
import type { Roster } from "../counts/roster";
import type { Slip } from "../counts/slips";
import type { Viewer } from "../http/routes";
import type { Shortlist } from "./shortlist";

/** The more people someone sees, the longer a walk through everyone's tasks is worth trying. */
const STEPS_PER_PERSON = 4;
const MOST_STEPS = 2500;

interface Search {
  board: Board;
  viewer: Viewer;
  all: TaskConditions[];
  /** Folded. */
  words: string[];
  fitsHolder(holder: string | null): boolean;
  matches(slip: Slip): boolean;
}

function isHeldAs(roster: Roster, wanted: TaskConditions, holder: string | null): boolean {
  const { assigneeId, under } = wanted;
  if (under && (holder === under || !roster.isUnderOrSelf(holder, under))) return false;
  if (assigneeId === "inactive") return roster.members.get(holder ?? "")?.user.active === false;
  return !assigneeId || assigneeId === (holder ?? "none");
}

/** Goes through the company's tasks in order. False if it gave up, as too few of them were wanted. */
function walkInOrder({ board, viewer, all, matches }: Search, shortlist: Shortlist): boolean {
  const { by, descending = false, after } = shortlist.stretch;
  const period = by === "due" && all.find(conditions => conditions.due)?.due;
  const [from, until] = period ? boundsOf(period, viewer.calendar) : [-Infinity, Infinity];
  const start = after ?? (period ? { dueTime: from, number: 0, revision: 0 } : undefined);
  const sees = ({ creatorId, assigneeId }: Slip): boolean =>
    isSuperadmin(viewer) ||
    creatorId === viewer.id ||
    board.roster.isUnderOrSelf(assigneeId, viewer.id);

  let steps = Math.min(viewer.reach * STEPS_PER_PERSON, MOST_STEPS);
  for (const [slip] of board.piles.walk(by, descending, start)) {
    if (slip.dueTime >= until || shortlist.endsBefore(slip)) break;
    if (steps-- === 0) return false;
    if (matches(slip) && sees(slip) && shortlist.hasRoomFor(slip)) shortlist.offer(slip);
  }
  return true;
}

/** The piles that could hold a match: what the viewer's people hold, and what the viewer made. */
function likelyPiles({ board, viewer, words, fitsHolder }: Search): Pile[] {
  const held = holdersSeenBy(board, viewer)
    .filter(fitsHolder)
    .map(holder => board.piles.assignedTo(holder));
  return [...held, board.piles.createdBy(viewer.id)].filter(pile =>
    words.every(word => pile.mentions(word))
  );
}

function searchFor(board: Board, viewer: Viewer, all: TaskConditions[]): Search {
  const words = searchWords(all[0]?.q ?? "");
  const tests = all.map(conditions => testFor(conditions, viewer.calendar));
  const fitsHolder = (holder: string | null): boolean =>
    all.every(conditions => isHeldAs(board.roster, conditions, holder));
  const matches = (slip: Slip): boolean =>
    holdsWords(slip.titleKey, words) &&
    tests.every(test => test(slip)) &&
    fitsHolder(slip.assigneeId);
  return { board, viewer, all, words, fitsHolder, matches };
}

/** Counts the unfinished tasks that the viewer sees and that meet all of the conditions. */
export function countUnfinished(board: Board, viewer: Viewer, all: TaskConditions[]): number {
  const search = searchFor(board, viewer, all);
  const made = board.piles.createdBy(viewer.id);
  const isHandedOut = ({ assigneeId }: Slip): boolean =>
    !isSuperadmin(viewer) && !board.roster.isUnderOrSelf(assigneeId, viewer.id);
  const countPacked = counterFor(all, viewer.calendar);
  return sumBy(likelyPiles(search), pile => {
    if (pile !== made && search.words.length === 0) return countPacked(pile.packed());
    let count = 0;
    for (const slip of pile.slips) {
      if ((pile !== made || isHandedOut(slip)) && search.matches(slip)) count++;
    }
    return count;
  });
}

/** Offers those same tasks to a list's page. */
export function offerUnfinished(
  board: Board,
  viewer: Viewer,
  all: TaskConditions[],
  shortlist: Shortlist
): void {
  const search = searchFor(board, viewer, all);
  const { words, matches } = search;
  // A few piles are soon sifted. Among many, a walk in order usually fills the page sooner.
  const isNarrow = words.length > 0 || all.some(conditions => conditions.assigneeId);
  const piles = isNarrow ? likelyPiles(search) : undefined;
  const areFew = piles && sumBy(piles, pile => pile.slips.size) <= MOST_STEPS;
  if (!areFew && walkInOrder(search, shortlist)) return;
  for (const pile of piles ?? likelyPiles(search)) {
    for (const slip of pile.slips) {
      if (shortlist.hasRoomFor(slip) && matches(slip)) shortlist.offer(slip);
    }
  }
}
