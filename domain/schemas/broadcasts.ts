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
  /** By the caller. */
  read: z.boolean(),
});
export type Broadcast = z.infer<typeof broadcastSchema>;

export const newBroadcastSchema = z
  .strictObject({
    id: idSchema.optional(),
    title: titleSchema,
    body: required("Message", paragraphs("Message", LONGEST_BROADCAST)),
    audience: audienceSchema,
    teamId: idSchema.nullish(),
  })
  .refine(({ audience, teamId }) => audience === "all" || teamId, {
    path: ["teamId"],
    error: "Choose the team to send it to",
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
