import { router } from "expo-router";
import type { PersonRef } from "../../../domain/schemas/common";
import { taskListHref } from "../taskList/taskListHref";
import type { CountLink } from "./countLinks";

export function openCounted({ filter, title }: CountLink): void {
  router.push(taskListHref(filter, title));
}

/** The same list, ready for its tasks to be ticked. */
export function openToMove({ filter, title }: CountLink): void {
  const { pathname, params } = taskListHref(filter, title);
  router.push({ pathname, params: { ...params, choosing: "true" } });
}

export function openTeamOf(manager: PersonRef): void {
  router.push({ pathname: "/team/[id]", params: { id: manager.id } });
}

export function openNewTaskFor({ id, displayName }: PersonRef): void {
  router.push({ pathname: "/task/new", params: { assigneeId: id, assigneeName: displayName } });
}
