/** Sentry is loaded as a separate script, so that the first screen does not wait for it. */
export function loadSentry(): Promise<typeof import("./sentry")> {
  return import("./sentry");
}
