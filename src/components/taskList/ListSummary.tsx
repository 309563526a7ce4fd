import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { LIMITS } from "../../../domain/limits";
import { leadsPeople } from "../../../domain/roles";
import type { TaskCount } from "../../../domain/schemas/taskLists";
import { type TaskFilter, type TaskSort, holdsOnlyUnfinished } from "../../../domain/taskFilter";
import { pluralize } from "../../../domain/text";
import { taskCalls } from "../../api/tasks";
import { useServerData } from "../../hooks/useServerData";
import type { TaskListRead } from "../../hooks/useTaskList";
import { useViewer } from "../../store/session/signIn";
import { SPACE } from "../../theme";
import { AppText, SectionLabel } from "../ui/AppText";
import { ActionButton } from "../ui/buttons";
import { Column, Row } from "../ui/layout";
import type { Selection } from "./useSelection";

interface ListSummaryProps {
  list: TaskListRead;
  selection: Selection;
  filter: TaskFilter;
  sort: TaskSort;
}

function lengthWords(loaded: number, hasMore: boolean, counted: TaskCount | undefined): string {
  if (!hasMore) return pluralize(loaded, "task");
  return counted ? pluralize(counted.unfinished, "task") : `Over ${pluralize(loaded, "task")}`;
}

/** How long the list is, and the way into moving it. */
export function ListSummary({
  list,
  selection,
  filter,
  sort,
}: ListSummaryProps): ReactElement | null {
  const mayMove = leadsPeople(useViewer()) && sort === "due";
  const { data: counted } = useServerData(taskCalls.count(filter), {
    // Finished tasks are not counted, since years of them would have to be gone through.
    enabled: list.hasNextPage && holdsOnlyUnfinished(filter),
  });
  const length = list.data?.length;
  if (!length) return null;
  const button = { kind: "plain", style: styles.button } as const;
  return (
    <Row wrap style={styles.summary}>
      <Column gap="hair">
        <SectionLabel>{lengthWords(length, list.hasNextPage, counted)}</SectionLabel>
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
