import type { Paged } from "../../domain/schemas/common";
import type { NewRoutine, Routine, RoutinePatch } from "../../domain/schemas/routines";
import { type ById, type Call, defineRead } from "./call";

export const routineCalls = {
  list: defineRead<Paged<Routine>>("tasks", "routines", "/routines"),
  one: defineRead<Routine, ById>("tasks", "routine", "/routines/:id"),

  create: (body: NewRoutine): Call<Routine> => ({ method: "POST", path: "/routines", body }),
  edit: (id: string, body: RoutinePatch): Call<Routine> => ({
    method: "PATCH",
    path: `/routines/${id}`,
    body,
  }),
  stop: (id: string): Call => ({ method: "DELETE", path: `/routines/${id}` }),
};
