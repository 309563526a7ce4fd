import type { InfiniteData } from "@tanstack/react-query";
import { useMemo } from "react";
import type { Paged } from "../../domain/schemas/common";
import type { ById, ReadCall } from "../api/call";
import { isRejection } from "../api/serverError";
import type { Stamped } from "../store/cache/readOptions";
import { type OutboxEntry, isMissingFrom } from "../store/outbox/edits";
import { type RecordEdit, rowsWithEdits } from "../store/outbox/recordOverlay";
import { useUserSession } from "../store/session/signIn";
import { useIsUnsent, useOutboxEntries } from "./useOutbox";
import { type PagedRead, type Read, usePagedList, useServerData } from "./useServerData";

/** Records that are listed, and can be read one by one. */
export interface RecordKind<Item> {
  calls: { list: () => ReadCall<Paged<Item>>; one: (args: ById) => ReadCall<Item> };
  /** What an edit in the outbox does to a record of this kind, if anything. */
  effectOf: (entry: OutboxEntry) => RecordEdit<Item> | undefined;
}

function useEffects<Item>({ effectOf }: RecordKind<Item>, editsSent: number): RecordEdit<Item>[] {
  const entries = useOutboxEntries(entry => isMissingFrom(entry, editsSent) && !!effectOf(entry));
  return useMemo(() => entries.flatMap(entry => effectOf(entry) ?? []), [entries, effectOf]);
}

/** The list, or a `narrowed` one, with the viewer's edits applied. */
export function useRecordList<Item extends { id: string }>(
  kind: RecordKind<Item>,
  narrowed?: ReadCall<Paged<Item>>
): PagedRead<Item> {
  const read = usePagedList(narrowed ?? kind.calls.list());
  const effects = useEffects(kind, read.editsSent);
  const data = useMemo(() => rowsWithEdits(read.data, effects), [read.data, effects]);
  return { ...read, data, partial: !read.data };
}

/** One record with the viewer's edits applied. It opens at once, and offline, if the list holds it. */
export function useRecord<Item extends { id: string }>(
  kind: RecordKind<Item>,
  id: string,
  /** A copy from some other read, to use if there is no better one. */
  spare?: Item
): Read<Item> {
  const { calls } = kind;
  const enabled = !useIsUnsent(id);
  const own = useServerData(calls.one({ id }), { enabled });
  const list = useUserSession().cache.queries.getQueryState<InfiniteData<Stamped<Paged<Item>>>>(
    calls.list().key
  );

  let read = own;
  if (list && list.dataUpdatedAt > own.dataUpdatedAt) {
    for (const { answer, editsSent } of list.data?.pages ?? []) {
      const data = answer.items.find(item => item.id === id);
      if (data) read = { ...own, data, editsSent, dataUpdatedAt: list.dataUpdatedAt };
    }
  }
  const effects = useEffects(kind, read.editsSent);
  if (enabled && isRejection(own.error)) return { ...own, data: undefined };
  const copy = read.data ?? spare;
  return { ...read, data: rowsWithEdits(copy && [copy], effects)?.find(item => item.id === id) };
}
