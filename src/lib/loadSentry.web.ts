/** A chunk of its own, so that the first screen does not wait for it. */
export function loadSentry(): Promise<typeof import("./sentry")> {
  return import("./sentry");
}
