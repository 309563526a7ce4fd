/** A lower number is a higher rank. */
export const Role = {
  Superadmin: 1,
  OperationsManager: 2,
  AreaManager: 3,
  Supervisor: 4,
  TeamLead: 5,
  SeniorPicker: 6,
} as const;
export type Role = (typeof Role)[keyof typeof Role];

export const ROLES: readonly Role[] = Object.values(Role);

export const ROLE_NAMES: Record<Role, string> = {
  1: "Superadmin",
  2: "Operations Manager",
  3: "Area Manager",
  4: "Supervisor",
  5: "Team Lead",
  6: "Senior Picker",
};

/** The least that a rule needs to know about whoever is acting. */
export interface Actor {
  id: string;
  role: Role;
}

export function ranksAtLeast(person: { role: Role }, role: Role): boolean {
  return person.role <= role;
}

export function outranks(manager: { role: Role }, report: { role: Role }): boolean {
  return manager.role < report.role;
}

export function isSuperadmin(person: { role: Role }): boolean {
  return person.role === Role.Superadmin;
}

/** Roles 1 to 5 create tasks, hand them out and have a Team overview. */
export function leadsPeople(person: { role: Role }): boolean {
  return ranksAtLeast(person, Role.TeamLead);
}
