import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { LIMITS } from "../../../domain/limits";
import { leadsPeople } from "../../../domain/roles";
import { countOf } from "../../../domain/text";
import type { TaskListRead } from "../../hooks/useTaskList";
import { useViewer } from "../../store/session";
import { SPACE } from "../../theme";
import { AppText, SectionLabel } from "../ui/AppText";
import { ActionButton } from "../ui/buttons";
import { Column, Row } from "../ui/layout";
import type { Selection } from "./useSelection";

interface ListSummaryProps {
  list: TaskListRead;
  selection: Selection;
  movable: boolean;
}

/** How long the list is, and the way into moving it. */
export function ListSummary({ list, selection, movable }: ListSummaryProps): ReactElement | null {
  const mayMove = leadsPeople(useViewer()) && movable;
  const length = list.data?.length;
  if (!length) return null;
  const button = { kind: "plain", style: styles.button } as const;
  return (
    <Row wrap style={styles.summary}>
      <Column gap="hair">
        <SectionLabel>
          {list.hasNextPage ? `At least ${countOf(length, "task")}` : countOf(length, "task")}
        </SectionLabel>
        {selection.ids && (
          <AppText kind="caption" tone="quiet">
            Up to {LIMITS.tasksPerMove} in one move
          </AppText>
        )}
      </Column>
      {mayMove && !selection.ids && (
        <ActionButton
          {...button}
          icon="corner-up-right"
          label="Move tasks"
          onPress={selection.start}
        />
      )}
      {selection.ids && (
        <ActionButton
          {...button}
          label={selection.complete ? "Select none" : "Select all"}
          onPress={selection.complete ? selection.start : selection.selectAll}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  summary: {
    justifyContent: "space-between",
    rowGap: 0,
    paddingLeft: SPACE.xs,
    paddingTop: SPACE.hair,
  },
  button: { paddingHorizontal: SPACE.xs },
});
