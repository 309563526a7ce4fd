import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { ReportSort } from "../../../domain/workload";
import { SPACE } from "../../theme";
import { IconButton } from "../ui/buttons";
import type { Choice } from "../ui/chips";
import { Row } from "../ui/layout";
import { MenuChip } from "../ui/MenuChip";
import { SearchBox } from "../ui/SearchBox";
import { useTextScale } from "../ui/typeface";

const SORT_CHOICES: Choice<ReportSort>[] = [
  { value: "worst", label: "Worst first" },
  { value: "open", label: "Most open" },
  { value: "name", label: "By name" },
];

interface TeamToolsProps {
  sort: ReportSort;
  onSort: (sort: ReportSort) => void;
  onSearch: (text: string) => void;
  /** Given while the cards are being held in an order that their counts no longer have. */
  onResort: (() => void) | undefined;
}

export function TeamTools({ sort, onSort, onSearch, onResort }: TeamToolsProps): ReactElement {
  return (
    <Row wrap style={styles.tools}>
      <View style={[styles.search, { flexBasis: 100 * useTextScale() ** 2 }]}>
        <SearchBox label="Find a person" onSearch={onSearch} />
      </View>
      {onResort && (
        <IconButton
          kind="primary"
          icon="refresh-cw"
          label="Counts changed: sort again"
          onPress={onResort}
        />
      )}
      <MenuChip label="Sort" choices={SORT_CHOICES} value={sort} onChange={onSort} />
    </Row>
  );
}

const styles = StyleSheet.create({
  tools: { rowGap: SPACE.xs },
  search: { flexGrow: 1, flexShrink: 1 },
});
