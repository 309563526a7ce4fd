import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { TeamSort } from "../../hooks/useTeamRows";
import { SPACE } from "../../theme";
import { AppText } from "../ui/AppText";
import type { Choice } from "../ui/chips";
import { Icon } from "../ui/Icon";
import { MenuChip } from "../ui/MenuChip";
import { Tappable } from "../ui/Tappable";
import { COLUMNS_ON_A_PHONE, LOAD_COLUMNS, RESULT_COLUMNS } from "./figures";
import { CELL, type RowLayout } from "./rowLayout";

const LOAD_SORT_CHOICES: Choice<TeamSort>[] = [
  { value: "worst", label: "Worst first" },
  { value: "open", label: "Most open" },
  { value: "dueToday", label: "Most due today" },
  { value: "blocked", label: "Most blocked" },
  { value: "name", label: "By name" },
];

const RESULT_SORT_CHOICES: Choice<TeamSort>[] = [
  { value: "late", label: "Most late first" },
  { value: "done", label: "Most done" },
  { value: "onTimeShare", label: "Least on time" },
  { value: "cancelled", label: "Most cancelled" },
  { value: "name", label: "By name" },
];

interface ColumnHeadsProps {
  ofResults: boolean;
  layout: RowLayout;
  sort: TeamSort;
  onSort: (sort: TeamSort) => void;
}

/** A table sorts by its column names. A phone has a menu for that, beside them. */
export function ColumnHeads({ ofResults, layout, sort, onSort }: ColumnHeadsProps): ReactElement {
  const columns = ofResults ? RESULT_COLUMNS : LOAD_COLUMNS;

  if (layout !== "table") {
    const choices = ofResults ? RESULT_SORT_CHOICES : LOAD_SORT_CHOICES;
    return (
      <View style={styles.heads}>
        <View style={styles.menu}>
          <MenuChip label="Sort" choices={choices} value={sort} onChange={onSort} />
        </View>
        {layout === "beside" &&
          columns.slice(0, COLUMNS_ON_A_PHONE).map(({ label }) => (
            <AppText key={label} aria-hidden kind="micro" tone="quiet" centered style={styles.name}>
              {label}
            </AppText>
          ))}
      </View>
    );
  }

  const head = (label: string, value: TeamSort): ReactElement => (
    <Tappable
      key={value}
      role="radio"
      aria-label={label}
      aria-checked={sort === value}
      style={[styles.head, value === "name" ? styles.person : styles.figure]}
      onPress={() => onSort(value)}
    >
      <AppText kind="caption" tone={sort === value ? "brand" : "quiet"} numberOfLines={1}>
        {label}
      </AppText>
      {sort === value && <Icon name="chevron-down" size={12} tone="brand" />}
    </Tappable>
  );
  return (
    <View role="radiogroup" aria-label="Sort by" style={styles.heads}>
      {head("Person", "name")}
      <AppText aria-hidden kind="caption" tone="quiet" style={styles.progress}>
        {ofResults ? "Done on time" : "Today’s work"}
      </AppText>
      {columns.map(column => head(column.label, column.sort))}
    </View>
  );
}

const styles = StyleSheet.create({
  // The names stand close over the card that they belong to.
  heads: {
    flexDirection: "row",
    alignItems: "flex-end",
    marginTop: -SPACE.xs,
    marginBottom: -SPACE.sm,
    paddingRight: SPACE.xs + 1,
  },
  menu: { flex: 1, alignItems: "flex-start" },
  name: { width: CELL.beside, paddingBottom: 6 },
  head: { flexDirection: "row", alignItems: "center", paddingTop: SPACE.md },
  person: { flex: 1, paddingLeft: SPACE.md },
  figure: { width: CELL.table, justifyContent: "center" },
  progress: { width: CELL.progress, paddingLeft: SPACE.md, paddingBottom: 10 },
});
