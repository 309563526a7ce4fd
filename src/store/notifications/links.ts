import type { Notification } from "../../../domain/schemas/notifications";

export const INBOX = "/inbox";

type Subjects = Pick<Notification, "id" | "taskIds" | "issueIds" | "routineIds">;

/** The page that a notification opens. A task that was taken away or deleted has none. */
export function linkOf({ id, taskIds, issueIds, routineIds }: Subjects): string | undefined {
  const pages = [
    { ids: taskIds, one: "/task", several: `${INBOX}/${id}` },
    { ids: issueIds, one: "/issue", several: "/issues" },
    { ids: routineIds, one: "/routines", several: "/routines" },
  ];
  const page = pages.find(({ ids }) => ids.length > 0);
  return page && (page.ids.length === 1 ? `${page.one}/${page.ids[0]}` : page.several);
}
