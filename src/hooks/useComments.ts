import { useMemo, useRef } from "react";
import type { Comment } from "../../domain/schemas/comments";
import { commentCalls } from "../api/comments";
import { isRejection } from "../api/serverError";
import { newId } from "../lib/newId";
import { type CommentParent, newComment } from "../store/outbox/commentEdits";
import { useUserSession, useViewer } from "../store/session/signIn";
import { useEditsOver, useIsUnsent } from "./useOutbox";
import { type PagedRead, usePagedList } from "./useServerData";

const DOUBLE_TAP_MS = 1000;

export interface CommentThread extends PagedRead<Comment> {
  /** Shows the comment at once and queues it. A double tap adds one. */
  add: (body: string) => Promise<void>;
}

/** A thread's latest comments, oldest first, then the viewer's unsent ones. The next page is earlier. */
export function useComments(parent: CommentParent): CommentThread {
  const { outbox } = useUserSession();
  const viewer = useViewer();
  const unsent = useIsUnsent(parent.id);
  const read = usePagedList(commentCalls.list(parent), { enabled: !unsent });
  const edits = useEditsOver<Comment>(read, "comment");
  const latest = useRef({ id: "", body: "", at: 0 });
  const { data: rows, error } = read;

  const data = useMemo(() => {
    const own = edits
      .map(edit => edit.shown)
      .filter(comment => comment.parentId === parent.id)
      .filter(comment => !rows?.some(row => row.id === comment.id));
    const sent = rows && [...rows].reverse();
    if (own.length === 0 && !unsent) return sent;
    return isRejection(error) ? undefined : [...(sent ?? []), ...own];
  }, [edits, rows, parent.id, unsent, error]);

  function add(body: string): Promise<void> {
    const at = Date.now();
    const isRepeat = body === latest.current.body && at - latest.current.at < DOUBLE_TAP_MS;
    latest.current = { id: isRepeat ? latest.current.id : newId(), body, at };
    return outbox.add(newComment(parent, latest.current, viewer));
  }

  return { ...read, data, add, partial: !rows && !unsent };
}
