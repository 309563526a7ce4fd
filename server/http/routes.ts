import type {
  FastifyBaseLogger,
  FastifyInstance,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from "fastify";
import type { ZodTypeProvider } from "fastify-type-provider-zod";
import type { Actor } from "../../domain/roles";
import type { SignedIn } from "../auth/sessions";
import type { ZonedCalendar } from "../common/zones";
import type { ServerContext } from "../db/context";

export type Api = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

export type Routes = (app: Api, context: ServerContext) => void | Promise<void>;

/** Who is asking, and what day it is for them. */
export interface Viewer extends SignedIn {
  calendar: ZonedCalendar;
}

declare module "fastify" {
  interface FastifyRequest {
    viewer: Viewer;
  }
  interface FastifyContextConfig {
    /** Unset means anyone who is signed in. */
    access?: "public" | ((actor: Actor) => boolean);
  }
  interface FastifySchema {
    summary?: string;
    hide?: boolean;
  }
}
