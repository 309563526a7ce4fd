import { LIMITS } from "../../../domain/limits";
import type { Paged } from "../../../domain/schemas/common";
import { type Call, type Send, withParams } from "../../api/call";

/** Android reads a stored row of about 2 MB at most, and a character takes up to three bytes. */
export const CHARACTERS_PER_ROW = 600_000;
const ROW_OVERHEAD = 2000;

/** The first items of a list, and whether it has more. */
export interface ListStart<Item> {
  items: Item[];
  more: boolean;
}

export async function fetchListStart<Item extends { id: string }>(
  send: Send,
  list: Call<Paged<Item>>,
  most: number
): Promise<ListStart<Item>> {
  // An item that moves between two fetches can arrive on two pages.
  const items = new Map<string, Item>();
  let after: string | null = null;
  do {
    const limit = Math.min(LIMITS.page, most - items.size);
    const page: Paged<Item> = await send(withParams(list, { limit, after }));
    for (const item of page.items) items.set(item.id, item);
    after = page.next;
  } while (after !== null && items.size < most);
  return { items: [...items.values()], more: after !== null };
}

/** As many of the first items as one stored row can take. */
export function fittingOneRow<Item>(items: Item[]): Item[] {
  let used = ROW_OVERHEAD;
  return items.filter(item => (used += JSON.stringify(item).length + 1) <= CHARACTERS_PER_ROW);
}
