import type { Report } from "../../../domain/schemas/team";

/**
 * The least loaded of those who can take work and are not behind. People who lead others are left
 * out: their own tasks say little about how busy they are.
 */
export function withMostRoom(reports: readonly Report[]): Report | undefined {
  const workers = reports.filter(({ user, below }) => user.active && !below);
  if (workers.length < 2) return undefined;
  return workers
    .filter(({ own }) => own.overdue === 0)
    .sort((a, b) => a.own.open - b.own.open || a.own.dueToday - b.own.dueToday)[0];
}
