import type { Report } from "../../../domain/schemas/team";

/**
 * The least loaded of those who can take work and are least behind. People who lead others are
 * left out: their own tasks say little about how busy they are.
 */
export function withMostRoom(reports: readonly Report[]): Report | undefined {
  const workers = reports.filter(({ user, below }) => user.active && !below);
  if (workers.length < 2) return undefined;
  return workers.sort(
    ({ own: a }, { own: b }) => a.overdue - b.overdue || a.open - b.open || a.dueToday - b.dueToday
  )[0];
}
