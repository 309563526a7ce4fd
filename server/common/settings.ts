import { resolve } from "node:path";
import envPaths from "env-paths";
import { z } from "zod";
import { emailSchema, newPasswordSchema } from "../../domain/schemas/people";
import { canonicalZone } from "./zones";

const webAddress = z
  .url({ protocol: /^https?$/, error: "must start with http:// or https://" })
  .overwrite(url => url.replace(/\/+$/, ""));

/** An unencoded password can also pass for a port and a path, which messages would then show. */
function serviceAddress(protocol: RegExp, start: string): z.ZodURL {
  const error = `must start with ${start}, with any # / ? or % in its password percent-encoded`;
  return z
    .url({ protocol, error, abort: true })
    .refine(url => !/#|\/\/[^/?]*[/?][^=]*@/.test(url), error);
}

const BAD_PORT = "must be a whole number from 0 to 65535";

const NO_PATH =
  "must have no path, as in https://tasks.example.com. Team Tasks needs a host of its own";

const settingsSchema = z
  .object({
    PORT: z.coerce
      .number(BAD_PORT)
      .int(BAD_PORT)
      .min(0, BAD_PORT)
      .max(65535, BAD_PORT)
      .default(3000),
    HOST: z.string().trim().default("127.0.0.1"),
    DATA_DIR: z
      .string()
      .overwrite(path => resolve(path))
      .default(envPaths("team-tasks", { suffix: "" }).data),
    DATABASE_URL: z
      .string()
      // The socket form has no host, which a URL needs. Its `host` parameter replaces this one.
      .overwrite(url => url.replace(/^([^/]*\/\/[^/]*@)\//, "$1localhost/"))
      .pipe(serviceAddress(/^postgres(ql)?$/, "postgres://"))
      .optional(),
    PUBLIC_URL: webAddress.refine(url => !/\/\/[^/?#]*[/?#]/.test(url), NO_PATH).optional(),
    SITE_TIME_ZONE: z
      .string()
      .transform(canonicalZone)
      .pipe(z.string("must be an IANA time zone, such as Europe/London"))
      .prefault(Intl.DateTimeFormat().resolvedOptions().timeZone),
    SMTP_URL: serviceAddress(/^smtps?$/, "smtp:// or smtps://").optional(),
    MAIL_FROM: emailSchema.optional(),
    NOTION_TOKEN: z.string().trim().optional(),
    NOTION_BASE_URL: webAddress.optional(),
    EXPO_PUBLIC_SENTRY_DSN: webAddress.optional(),
    ADMIN_EMAIL: emailSchema.optional(),
    ADMIN_PASSWORD: newPasswordSchema.optional(),
  })
  .refine(settings => !settings.SMTP_URL || settings.PUBLIC_URL, {
    path: ["PUBLIC_URL"],
    error: "must be set with SMTP_URL, because reset links are built from it",
  });

export type Settings = z.infer<typeof settingsSchema> & {
  /** The folder of the built web app. */
  webRoot?: string;
};

/** A setting left blank counts as unset. */
export function readSettings(env: Record<string, string | undefined>): Settings {
  const given = Object.fromEntries(Object.entries(env).filter(([, value]) => value?.trim()));
  const { data, error } = settingsSchema.safeParse(given);
  if (data) return data;
  throw new Error(error.issues.map(issue => `${issue.path.join()}: ${issue.message}`).join("; "));
}
