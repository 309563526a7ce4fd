/** Stated in docs/rules.md. Lengths count characters as people do, so an emoji is one. */
export const LIMITS = {
  title: 120,
  description: 2000,
  comment: 1000,
  blockedReason: 200,
  name: 80,
  email: 254,
  shortestPassword: 8,
  longestPassword: 200,
  search: 120,
  page: 200,
  tasksPerMove: 500,
  assigneesPerRoutine: 200,
  routinesPerOwner: 500,
  writesPerBatch: 50,
} as const;
