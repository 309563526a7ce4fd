import type { ReactElement } from "react";
import { FlatList, StyleSheet, View, useWindowDimensions } from "react-native";
import type { Report } from "../../../domain/schemas/team";
import { SPACE, WIDTH } from "../../theme";
import { Gutters, useBottomClearance } from "../ui/pageParts";
import { useTextScale } from "../ui/typeface";
import { usePullToRefresh } from "../ui/usePullToRefresh";
import { ReportCard } from "./ReportCard";

const NARROWEST_CARD = 360;
/** So that in an idle team one task does not look like a full load. */
const SHORTEST_SCALE = 5;

interface ReportGridProps {
  reports: readonly Report[];
  namesManagers: boolean;
  header: ReactElement;
  blank: ReactElement;
  onRefresh: () => unknown;
  onEndReached?: () => void;
}

/** The cards, in as many columns as fit. */
export function ReportGrid({
  reports,
  namesManagers,
  header,
  blank,
  onRefresh,
  onEndReached,
}: ReportGridProps): ReactElement {
  const room = Math.min(useWindowDimensions().width, WIDTH.board) / useTextScale();
  const columns = Math.max(1, Math.floor(room / NARROWEST_CARD));
  const barScale = Math.max(SHORTEST_SCALE, ...reports.map(report => report.own.open));
  const rows = Array.from({ length: Math.ceil(reports.length / columns) }, (_, row) =>
    Array.from({ length: columns }, (_, column) => reports[row * columns + column])
  );
  return (
    <FlatList
      initialNumToRender={3}
      maxToRenderPerBatch={3}
      windowSize={7}
      data={rows}
      renderItem={({ item: row }) => (
        <Gutters width="board" style={styles.row}>
          {row.map((report, column) => (
            <View key={column} style={styles.slot}>
              {report && (
                <ReportCard report={report} barScale={barScale} namesManager={namesManagers} />
              )}
            </View>
          ))}
        </Gutters>
      )}
      ListHeaderComponent={header}
      ListEmptyComponent={<Gutters width="board">{blank}</Gutters>}
      ListFooterComponent={<View style={{ height: useBottomClearance() }} />}
      onEndReached={onEndReached}
      keyboardShouldPersistTaps="handled"
      {...usePullToRefresh(onRefresh)}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: SPACE.md, paddingBottom: SPACE.md },
  slot: { flex: 1, minWidth: 0 },
});
