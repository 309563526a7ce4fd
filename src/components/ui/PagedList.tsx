import type { ReactElement, ReactNode } from "react";
import { ActivityIndicator, FlatList, StyleSheet, View } from "react-native";
import { SPACE } from "../../theme";
import { AfterFirstFrame } from "./AfterFirstFrame";
import { Column } from "./layout";
import { AsOf, type Loadable, NotLoaded } from "./Loaded";
import { Gutters, useBottomClearance } from "./pageParts";
import { usePalette } from "./themed";
import { usePullToRefresh } from "./usePullToRefresh";

/** An infinite query whose `data` is every item loaded so far. */
export interface PagedLoadable<Item> extends Loadable<readonly Item[]> {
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
  gap?: keyof typeof SPACE;
}

/** Mounts only the rows in view, and loads the next page as the end comes near. */
export function PagedList<Item extends { id: string }>({
  query,
  renderItem,
  empty,
  header,
  gap = "md",
}: PagedListProps<Item>): ReactElement {
  const palette = usePalette();
  const clearance = useBottomClearance();
  const pullToRefresh = usePullToRefresh(query.refetch);
  return (
    <AfterFirstFrame>
      <FlatList
        data={query.data}
        keyExtractor={item => item.id}
        renderItem={({ item }) => (
          <Gutters style={{ paddingBottom: SPACE[gap] }}>{renderItem(item)}</Gutters>
        )}
        ListHeaderComponent={
          <Gutters style={styles.header}>
            <Column>
              {header}
              <AsOf query={query} />
            </Column>
          </Gutters>
        }
        ListEmptyComponent={<Gutters>{query.data ? empty : <NotLoaded query={query} />}</Gutters>}
        ListFooterComponent={
          <View style={{ paddingBottom: clearance }}>
            {query.isFetchingNextPage && (
              <ActivityIndicator aria-label="Loading more" color={palette.brand} />
            )}
          </View>
        }
        onEndReached={() => void query.fetchNextPage()}
        onEndReachedThreshold={2}
        initialNumToRender={6}
        maxToRenderPerBatch={6}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        {...pullToRefresh}
      />
    </AfterFirstFrame>
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: SPACE.sm } });
