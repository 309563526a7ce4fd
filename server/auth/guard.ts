import jwt from "@fastify/jwt";
import type { Api } from "../http/routes";
import { followZone } from "../notifications/zoneChanges";
import { invalid, notAllowed, notSignedIn } from "../common/refusal";
import type { ServerContext } from "../db/context";
import { calendarIn, canonicalZone } from "../common/zones";
import { noteSeen } from "../team/lastSeen";
import { type Grant, type SignedIn, whoHolds } from "./sessions";

const ACCESS_LIFE_SECONDS = 15 * 60;
/** A token with more time left than this was signed while the clock was far ahead. */
const LONGEST_CREDIBLE_LIFE_SECONDS = 24 * 3600;
/** A device sends the same token for many minutes, and its signature is checked once. */
const TOKENS_REMEMBERED = 2000;

interface Claims {
  sid: string;
  exp: number;
}

export function accessTokenFor(app: Api, context: ServerContext, grant: Grant): string {
  noteSeen(context, grant.userId);
  const iat = Math.floor(context.clock() / 1000);
  const { userId: sub, sessionId: sid, generation } = grant;
  return app.jwt.sign({ sub, sid, generation, iat, exp: iat + ACCESS_LIFE_SECONDS });
}

export async function bearerOf(
  app: Api,
  context: ServerContext,
  token: string
): Promise<SignedIn | undefined> {
  let claims: Claims;
  try {
    claims = app.jwt.verify<Claims>(token);
  } catch {
    return undefined;
  }
  const lifeLeft = claims.exp - context.clock() / 1000;
  return lifeLeft > 0 && lifeLeft < LONGEST_CREDIBLE_LIFE_SECONDS
    ? whoHolds(context, claims.sid)
    : undefined;
}

function zoneNamed(header: string | string[] | undefined): string | undefined {
  if (!header) return undefined;
  const zone = canonicalZone(header.toString());
  if (zone) return zone;
  throw invalid("Time-Zone", "Time-Zone must be an IANA time zone, such as Europe/London");
}

/** Every route needs a signed-in person, unless its `access` says otherwise. */
export async function requireSignIn(app: Api, context: ServerContext): Promise<void> {
  await app.register(jwt, {
    secret: context.secret,
    // Expiry is checked above, by the server's own clock.
    verify: { algorithms: ["HS256"], ignoreExpiration: true, cache: TOKENS_REMEMBERED },
  });
  app.decorateRequest("viewer");

  app.addHook("onRequest", async (request, reply) => {
    const { access } = request.routeOptions.config;
    if (access === "public" || request.is404) return;
    // Handhelds are shared, so a browser must keep nothing for the next person.
    reply.header("cache-control", "no-store").header("x-content-type-options", "nosniff");

    const token = request.headers.authorization?.replace(/^bearer +/i, "");
    const person = token && (await bearerOf(app, context, token));
    if (!person) throw notSignedIn();
    noteSeen(context, person.id);
    if (access && !access(person)) throw notAllowed("Your role does not allow this");

    const zone = zoneNamed(request.headers["time-zone"]);
    if (zone && zone !== person.timeZone) await followZone(context, person.id, zone);
    const calendar = calendarIn(zone ?? context.settings.SITE_TIME_ZONE, context.clock());
    request.viewer = Object.assign(person, { timeZone: zone ?? person.timeZone, calendar });
  });
}
