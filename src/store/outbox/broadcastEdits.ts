import type { Broadcast } from "../../../domain/schemas/broadcasts";
import type { PersonRef } from "../../../domain/schemas/common";
import { broadcastCalls } from "../../api/broadcasts";
import { isoNow } from "../../lib/clock";
import type { Edit, OutboxEntry } from "./edits";

export type BroadcastFields = Pick<Broadcast, "title" | "body" | "team">;

type BroadcastEdit = Edit<Partial<Broadcast>>;

export function announcement(
  id: string,
  { title, body, team }: BroadcastFields,
  author: PersonRef
): BroadcastEdit {
  const audience = team ? "team" : "all";
  const given = { id, title, body, audience, teamId: team?.id ?? null, read: true } as const;
  const shown: Broadcast = {
    ...given,
    team,
    authorId: author.id,
    author: { id: author.id, displayName: author.displayName },
    createdAt: isoNow(),
  };
  return {
    kind: "broadcast",
    shown,
    call: broadcastCalls.send(given),
    topics: ["broadcasts"],
    about: [id],
    creates: id,
    summary: `Broadcast “${title}”`,
    typed: `${title}\n\n${body}`,
  };
}

export function readMark({ id, title }: Pick<Broadcast, "id" | "title">): BroadcastEdit {
  return {
    kind: "broadcast",
    shown: { read: true },
    call: broadcastCalls.markRead(id),
    topics: ["broadcasts"],
    about: [id],
    summary: `Marking “${title}” as read`,
  };
}

export function effectOnBroadcasts(entry: OutboxEntry): BroadcastEdit | undefined {
  return entry.kind === "broadcast" ? (entry as BroadcastEdit) : undefined;
}
