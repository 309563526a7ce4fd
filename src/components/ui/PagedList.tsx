import { countBy } from "es-toolkit/array/countBy";
import type { ReactElement, ReactNode } from "react";
import { ActivityIndicator, FlatList, RefreshControl, StyleSheet, View } from "react-native";
import { SPACE } from "../../theme";
import { AfterFirstFrame } from "./AfterFirstFrame";
import { Column } from "./layout";
import { AsOf, type Loadable, NotLoaded } from "./Loaded";
import { MovableRow } from "./movedRow";
import { useBottomClearance, useGutters } from "./pageParts";
import { RowGroupSlice } from "./RowGroup";
import { SectionHeading } from "./SectionHeading";
import { usePalette } from "./themed";
import { usePullToRefresh } from "./usePullToRefresh";

/** An infinite query whose `data` is every item loaded so far. */
export interface PagedLoadable<Item> extends Loadable<readonly Item[]> {
  hasNextPage?: boolean;
  isFetchingNextPage: boolean;
  fetchNextPage: () => unknown;
}

interface PagedListProps<Item> {
  query: PagedLoadable<Item>;
  /** A row out of view is unmounted, so it keeps no state of its own. */
  renderItem: (item: Item) => ReactElement;
  empty: ReactElement;
  /** Scrolls away with the rows. */
  header?: ReactNode;
  /** The rows share one card. Otherwise they stand bare, with `gap` between them. */
  inCard?: boolean;
  gap?: keyof typeof SPACE;
  /** An item's section, which gets a heading and a card of its own. The items come sorted by it. */
  sectionOf?: (item: Item) => string;
  /** On the right of the first section's heading. */
  sectionAction?: ReactNode;
}

/** Mounts only the rows in view, and loads the next page as the end comes near. */
export function PagedList<Item extends { id: string }>({
  query,
  renderItem,
  empty,
  header,
  inCard,
  gap = "md",
  sectionOf,
  sectionAction,
}: PagedListProps<Item>): ReactElement {
  const palette = usePalette();
  const clearance = useBottomClearance();
  const gutters = useGutters();
  const pullToRefresh = usePullToRefresh(query.refetch);
  const sections = query.data?.map(item => sectionOf?.(item) ?? "") ?? [];
  const counts = countBy(sections, section => section);
  // The next page may hold more of the last section.
  const unfinished = query.hasNextPage ? sections.at(-1) : undefined;

  function renderRow({ item, index }: { item: Item; index: number }): ReactElement {
    const row = <MovableRow place={index}>{renderItem(item)}</MovableRow>;
    if (!inCard) return <View style={{ paddingBottom: SPACE[gap] }}>{row}</View>;
    const section = sections[index];
    const first = section !== sections[index - 1];
    return (
      <>
        {first && !!section && (
          <SectionHeading
            title={section}
            count={section === unfinished ? undefined : counts[section]}
          >
            {index === 0 && sectionAction}
          </SectionHeading>
        )}
        <RowGroupSlice first={first} last={section !== sections[index + 1]}>
          {row}
        </RowGroupSlice>
      </>
    );
  }

  return (
    <AfterFirstFrame>
      <FlatList
        data={query.data}
        contentContainerStyle={gutters}
        keyExtractor={item => item.id}
        renderItem={renderRow}
        ListHeaderComponent={
          <Column gap="sm" style={!sectionOf && styles.header}>
            {header}
            <AsOf query={query} />
          </Column>
        }
        ListEmptyComponent={
          <View style={styles.spaced}>{query.data ? empty : <NotLoaded query={query} />}</View>
        }
        ListFooterComponent={
          <View style={{ paddingBottom: clearance }}>
            {query.isFetchingNextPage && (
              <ActivityIndicator
                aria-label="Loading more"
                color={palette.brand}
                style={styles.spaced}
              />
            )}
          </View>
        }
        onEndReached={() => void query.fetchNextPage()}
        onEndReachedThreshold={2}
        initialNumToRender={9}
        maxToRenderPerBatch={9}
        windowSize={3}
        // Android has crashed on clipped rows that changed while out of view.
        removeClippedSubviews={false}
        keyboardShouldPersistTaps="handled"
        refreshControl={<RefreshControl {...pullToRefresh} />}
      />
    </AfterFirstFrame>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: SPACE.sm },
  spaced: { paddingTop: SPACE.sm },
});
