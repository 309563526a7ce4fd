import * as sentry from "./sentry";

export async function loadSentry(): Promise<typeof sentry> {
  return sentry;
}
