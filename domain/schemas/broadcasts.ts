import { z } from "zod";
import { AUDIENCES, LONGEST_BROADCAST } from "../broadcasts";
import { idSchema, instantSchema, paragraphs, personRefSchema, required } from "./common";
import { teamSchema } from "./people";
import { titleSchema } from "./tasks";

const audienceSchema = z.enum(AUDIENCES, "Audience must be all or team");

export const broadcastSchema = z.object({
  id: idSchema,
  title: z.string(),
  body: z.string(),
  audience: audienceSchema,
  teamId: idSchema.nullable(),
  team: teamSchema.pick({ id: true, name: true }).nullable(),
  authorId: idSchema,
  author: personRefSchema,
  createdAt: instantSchema,
  /** Whether the caller has read it. */
  read: z.boolean(),
});
export type Broadcast = z.infer<typeof broadcastSchema>;

const typedSchema = z.strictObject({
  title: titleSchema,
  body: required("Message", paragraphs("Message", LONGEST_BROADCAST)),
  audience: audienceSchema,
});
const NO_TEAM = "Choose the team to send it to";

/** The form holds the team with its name, to show before the server has answered. */
export const broadcastFormSchema = typedSchema
  .extend({ team: broadcastSchema.shape.team })
  .refine(({ audience, team }) => audience === "all" || team, { path: ["team"], error: NO_TEAM });
export type BroadcastForm = z.infer<typeof broadcastFormSchema>;

export const newBroadcastSchema = typedSchema
  .extend({
    id: idSchema.optional(),
    teamId: idSchema.nullish(),
    /** Marks it as read for its author. */
    read: z.boolean().optional(),
  })
  .refine(({ audience, teamId }) => audience === "all" || teamId, {
    path: ["teamId"],
    error: NO_TEAM,
  })
  // Otherwise a message meant for one team could reach the whole company.
  .refine(({ audience, teamId }) => audience === "team" || !teamId, {
    path: ["teamId"],
    error: "A broadcast to all staff names no team",
  });
export type NewBroadcast = z.infer<typeof newBroadcastSchema>;

export const unreadBroadcastsSchema = z.object({
  count: z.number(),
  /** The newest few, for the Dashboard. */
  latest: z.array(broadcastSchema),
});
export type UnreadSummary = z.infer<typeof unreadBroadcastsSchema>;
