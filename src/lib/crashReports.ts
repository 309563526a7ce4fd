import type { Actor } from "../../domain/roles";
import { loadSentry } from "./loadSentry";

type Sentry = Awaited<ReturnType<typeof loadSentry>>;

let started: Promise<Sentry | undefined> | undefined;

/** With no DSN it does nothing. Nor does a Sentry that fails to load or start affect the app. */
export function startCrashReports(): void {
  const dsn = process.env.EXPO_PUBLIC_SENTRY_DSN;
  if (!dsn) return;
  started ??= loadSentry()
    .then(sentry => {
      sentry.start(dsn);
      return sentry;
    })
    .catch(() => undefined);
}

export function reportCrashesAs(person: Actor | null): void {
  void started?.then(sentry => sentry?.setUser(person && { id: person.id, role: person.role }));
}

export function reportCrash(error: unknown): void {
  void started?.then(sentry => sentry?.captureException(error));
}
