import { type ErrorEvent, captureException, init, setUser } from "@sentry/react-native";

export { captureException, setUser };

/** An error's message can quote a task or a search, so only its type and stack are sent. */
function scrubbed(event: ErrorEvent): ErrorEvent {
  const { message, logentry, breadcrumbs, request, extra, transaction, ...safe } = event;
  for (const exception of safe.exception?.values ?? []) {
    exception.value = "(withheld)";
    for (const frame of exception.stacktrace?.frames ?? []) {
      frame.filename = frame.filename?.replace(/[?#].*/, "");
      delete frame.abs_path;
    }
  }
  // People name their phones after themselves.
  delete safe.contexts?.device?.name;
  return safe;
}

export function start(dsn: string): void {
  init({
    dsn,
    sendDefaultPii: false,
    // Breadcrumbs would hold addresses with search text, and the labels of whatever was tapped.
    maxBreadcrumbs: 0,
    enableAutoSessionTracking: false,
    enableAutoPerformanceTracing: false,
    sendClientReports: false,
    beforeSend: scrubbed,
  });
}
