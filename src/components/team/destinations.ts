import { router } from "expo-router";
import type { PersonRef } from "../../../domain/schemas/common";
import { taskListHref } from "../taskList/taskListHref";
import type { CountLink } from "./countLinks";
import type { Days } from "./periods";

export function openCounted({ filter, title, subtitle }: CountLink): void {
  router.push(taskListHref(filter, title, subtitle));
}

export function openTeamOf(id: string, days: Days): void {
  router.push({ pathname: "/team/[id]", params: { id, ...(days && { days }) } });
}

export function openPerson(id: string, days: Days): void {
  router.push({ pathname: "/team/person/[id]", params: { id, ...(days && { days }) } });
}

export function openNewTaskFor({ id, displayName }: PersonRef): void {
  router.push({ pathname: "/task/new", params: { assigneeId: id, assigneeName: displayName } });
}
