import { z } from "zod";
import { normalEmail } from "../emails";
import { LIMITS } from "../limits";
import { ROLES } from "../roles";
import {
  idSchema,
  instantSchema,
  line,
  pagingSchema,
  personRefSchema,
  required,
  searchSchema,
} from "./common";

export const roleSchema = z.literal(ROLES, "Role must be a number from 1 to 6");

const EMAIL = /^[^\s@\p{C}<>,;:"()]+@[^\s@\p{C}<>,;:"()]+$/u;

/** An address by which to find an account. Its spelling is kept: see `accountWith`. */
export const typedEmailSchema = z
  .string("Email is required")
  .trim()
  .toLowerCase()
  .normalize("NFC")
  .max(LIMITS.email, { error: `Email can have at most ${LIMITS.email} characters`, abort: true })
  .refine(
    text => EMAIL.test(normalEmail(text)),
    "Enter an email address, such as name@company.com"
  );

export const emailSchema = typedEmailSchema.overwrite(normalEmail);

/** Normalised, because keyboards disagree on how an accented letter is encoded. */
export const typedPasswordSchema = z
  .string("Password is required")
  .normalize("NFKC")
  .min(1, "Password is required")
  .max(LIMITS.longestPassword, `Password can have at most ${LIMITS.longestPassword} characters`);

export const newPasswordSchema = typedPasswordSchema
  .min(LIMITS.shortestPassword, `Password needs at least ${LIMITS.shortestPassword} characters`)
  .regex(/^$|[^\s\p{C}]/u, "Password cannot be only spaces");

/** A person as their managers see them. */
export const colleagueSchema = personRefSchema.extend({
  role: roleSchema,
  managerId: idSchema.nullable(),
  teamId: idSchema.nullable(),
  active: z.boolean(),
});
export type Colleague = z.infer<typeof colleagueSchema>;

const togglesSchema = z.strictObject({
  pushEnabled: z.boolean(),
  pushAssignments: z.boolean(),
  pushReminders: z.boolean(),
  pushUpdates: z.boolean(),
});

const teamRefSchema = z.object({ id: idSchema, name: z.string() });

export const userSchema = colleagueSchema.extend({
  ...togglesSchema.shape,
  email: z.string(),
  manager: personRefSchema.nullable(),
  team: teamRefSchema.nullable(),
  createdAt: instantSchema,
});
export type User = z.infer<typeof userSchema>;

/** One person as an administrator opens them. */
export const accountSchema = userSchema.extend({
  unfinishedTasks: z.number(),
  /** Unfinished tasks that they made and gave to nobody, which only they and Superadmins see. */
  unassignedTasks: z.number(),
  /** Active people whose manager they are. */
  reports: z.number(),
  teamsLed: z.array(teamRefSchema),
  /** Set while too many wrong passwords keep them from signing in. */
  lockedUntil: instantSchema.nullable(),
});
export type Account = z.infer<typeof accountSchema>;

export const profilePatchSchema = togglesSchema.partial();
export type ProfilePatch = z.infer<typeof profilePatchSchema>;

export const newUserSchema = z.strictObject({
  id: idSchema.optional(),
  email: emailSchema,
  displayName: required("Name", line("Name", LIMITS.name)),
  role: roleSchema,
  password: newPasswordSchema,
  managerId: idSchema.nullish(),
  teamId: idSchema.nullish(),
});
export type NewUser = z.infer<typeof newUserSchema>;

export const userPatchSchema = newUserSchema
  .omit({ id: true })
  .extend({ active: z.boolean() })
  .partial();
export type UserPatch = z.infer<typeof userPatchSchema>;

export const nameSearchSchema = pagingSchema.extend({ q: searchSchema.optional() });

export const userSearchSchema = nameSearchSchema.extend({
  /** Only people who outrank this role, and so could manage someone who has it. */
  outranks: z.coerce.number().pipe(roleSchema).optional(),
  active: z.stringbool().optional(),
  teamId: idSchema.optional(),
  managerId: idSchema.optional(),
});
export type UserSearch = z.infer<typeof userSearchSchema>;

export const teamSchema = z.object({
  id: idSchema,
  name: z.string(),
  leadUserId: idSchema.nullable(),
  lead: personRefSchema.nullable(),
  leadDeactivated: z.boolean(),
});
export type Team = z.infer<typeof teamSchema>;

export const newTeamSchema = z.strictObject({
  id: idSchema.optional(),
  name: required("Name", line("Name", LIMITS.name)),
  leadUserId: idSchema.nullish(),
});
export type NewTeam = z.infer<typeof newTeamSchema>;

export const teamPatchSchema = newTeamSchema.omit({ id: true }).partial();
export type TeamPatch = z.infer<typeof teamPatchSchema>;
