import { Fragment, type ReactElement } from "react";
import type { PagedRead } from "../../hooks/useServerData";
import { AppText } from "../ui/AppText";
import { ActionButton } from "../ui/buttons";
import { Notice } from "../ui/states";

interface CardListProps<Item> {
  query: PagedRead<Item>;
  /** Names the rows in messages, such as "comments". */
  what: string;
  moreLabel: string;
  /** The next page goes above the rows, and so does the button that loads it. */
  growsUpwards?: boolean;
  renderItem: (item: Item) => ReactElement;
}

/** A short paged list inside a card. Whatever keeps it from loading takes one line, not the page. */
export function CardList<Item extends { id: string }>({
  query,
  what,
  moreLabel,
  growsUpwards,
  renderItem,
}: CardListProps<Item>): ReactElement {
  const { data, error, fetchStatus, partial } = query;
  const loaded = data !== undefined && !partial;

  function news(): ReactElement | null {
    if (fetchStatus === "paused" && !loaded) {
      return (
        <Notice tone="warning" icon="wifi-off" message={`Offline: ${what} will load later.`} />
      );
    }
    if (error) {
      return (
        <Notice tone="danger" message={`Could not load ${what}.`}>
          <ActionButton kind="plain" label="Try again" onPress={() => void query.refetch()} />
        </Notice>
      );
    }
    if (fetchStatus === "paused") {
      return (
        <AppText kind="small" tone="quiet">{`Offline: any newer ${what} will load later.`}</AppText>
      );
    }
    if (loaded && data.length > 0) return null;
    return (
      <AppText kind="small" tone="quiet">
        {loaded ? `No ${what} yet.` : `Loading ${what}…`}
      </AppText>
    );
  }

  const more = query.hasNextPage && (
    <ActionButton
      kind="plain"
      label={moreLabel}
      busy={query.isFetchingNextPage}
      onPress={query.fetchNextPage}
    />
  );
  return (
    <>
      {news()}
      {growsUpwards && more}
      {data?.map(item => (
        <Fragment key={item.id}>{renderItem(item)}</Fragment>
      ))}
      {!growsUpwards && more}
    </>
  );
}
