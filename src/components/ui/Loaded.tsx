import type { ReactElement, ReactNode } from "react";
import { ActionButton } from "./buttons";
import { BlankState, LoadingCards, Notice } from "./states";
import { momentWords } from "./timeWords";
import { useCurrentTime } from "../../hooks/useClock";
import { clock } from "../../lib/clock";

/** The part of a TanStack query that says how its load went. */
export interface Loadable<Data> {
  data: Data | undefined;
  error: Error | null;
  refetch: () => unknown;
  dataUpdatedAt: number;
  fetchStatus: "fetching" | "paused" | "idle";
  /** The data is only as much as the device happens to hold. */
  partial?: boolean;
}

/** Stands in for data that has not come: loading, offline or failed. */
export function NotLoaded({
  query,
  skeleton = <LoadingCards />,
}: {
  query: Loadable<unknown>;
  skeleton?: ReactElement;
}): ReactElement {
  const retry = (
    <ActionButton
      kind="secondary"
      icon="refresh-cw"
      label="Try again"
      onPress={() => void query.refetch()}
    />
  );
  if (query.fetchStatus === "paused") {
    return (
      <BlankState
        icon="wifi-off"
        tone="warning"
        title="Not available offline"
        message="This will load when the connection is back."
      >
        {retry}
      </BlankState>
    );
  }
  if (!query.error) return skeleton;
  return (
    <BlankState
      icon="alert-triangle"
      tone="danger"
      title="Could not load"
      message={query.error.message}
    >
      {retry}
    </BlankState>
  );
}

/** "Saved copy, as of 14:02", when what is shown could not be refreshed. */
export function AsOf({ query }: { query: Loadable<unknown> }): ReactElement | null {
  const now = useCurrentTime();
  const stale = query.fetchStatus === "paused" || query.error !== null;
  if (!stale || query.data === undefined) return null;
  if (!query.dataUpdatedAt) {
    return query.partial ? (
      <Notice tone="warning" icon="clock" message="Only what this device holds" />
    ) : null;
  }
  const shown = query.partial ? "Only what this device holds" : "Saved copy";
  return (
    <Notice
      tone="warning"
      icon="clock"
      message={`${shown}, as of ${momentWords(query.dataUpdatedAt + clock.skew(), now)}`}
    >
      <ActionButton kind="plain" label="Refresh" onPress={() => void query.refetch()} />
    </Notice>
  );
}

interface LoadedProps<Data> {
  query: Loadable<Data>;
  skeleton?: ReactElement;
  children: (data: Data) => ReactNode;
}

export function Loaded<Data>({ query, skeleton, children }: LoadedProps<Data>): ReactElement {
  if (query.data === undefined) return <NotLoaded query={query} skeleton={skeleton} />;
  return (
    <>
      <AsOf query={query} />
      {children(query.data)}
    </>
  );
}
