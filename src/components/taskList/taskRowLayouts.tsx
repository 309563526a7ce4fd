import { compact } from "es-toolkit/array/compact";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { Task } from "../../../domain/schemas/tasks";
import { SPACE, TARGET } from "../../theme";
import { AppText } from "../ui/AppText";
import { Icon } from "../ui/Icon";
import { Pill } from "../ui/Pill";
import { useTextScale } from "../ui/typeface";
import type { News } from "./taskNews";

export interface RowFacts {
  task: Task;
  due: News | undefined;
  assignee: News | undefined;
  states: News[];
  /** There is room on the right for the most pressing of the states. */
  hasRoom: boolean;
}

const COLUMN = { assignee: 140, due: 132 };

function NewsText({ label, tone }: News): ReactElement {
  return (
    <AppText kind={tone === "quiet" ? "small" : "smallStrong"} tone={tone}>
      {label}
    </AppText>
  );
}

function RoutineMark(): ReactElement {
  return <Icon name="repeat" size={12} tone="quiet" />;
}

/** A phone's row: the title over a line of news. */
export function StackedFacts({ task, due, assignee, states, hasRoom }: RowFacts): ReactElement {
  // With a reason, being blocked gets a line of its own. It comes first among the states.
  const blocked = task.blockedReason ? states[0] : undefined;
  const others = states.filter(state => state !== blocked);
  const pill = others.find(({ tone }) => hasRoom && (tone === "danger" || tone === "warning"));
  const line = compact([due, assignee, ...others.filter(state => state !== pill)]);
  return (
    <>
      <View style={styles.fill}>
        <AppText kind="strong" numberOfLines={3}>
          {task.title}
        </AppText>
        {(line.length > 0 || !!task.routineId) && (
          <AppText kind="small" tone="quiet">
            {line.flatMap((news, index) => [
              index > 0 && " · ",
              news.tone === "quiet" ? news.label : <NewsText key={index} {...news} />,
            ])}
            {!!task.routineId && (
              <>
                {line.length > 0 && " · "}
                <RoutineMark />
              </>
            )}
          </AppText>
        )}
        {blocked && (
          <AppText kind="small" numberOfLines={2}>
            <NewsText {...blocked} />
            {` · “${task.blockedReason}”`}
          </AppText>
        )}
      </View>
      {pill && (
        <View>
          <Pill {...pill} />
        </View>
      )}
    </>
  );
}

function Cell({ name, news }: { name: keyof typeof COLUMN; news: News | undefined }): ReactElement {
  const width = COLUMN[name] * useTextScale();
  const tone = news?.tone ?? "quiet";
  return (
    <AppText
      kind={tone === "quiet" ? "small" : "smallStrong"}
      tone={tone}
      numberOfLines={2}
      style={{ width }}
    >
      {news?.label}
    </AppText>
  );
}

/** A desk's row: one line, under `ColumnNames`. */
export function ColumnFacts({ task, due, assignee, states }: RowFacts): ReactElement {
  return (
    <>
      <View style={[styles.fill, styles.line]}>
        <AppText kind="strong" numberOfLines={1}>
          {task.title}
        </AppText>
        {!!task.routineId && <RoutineMark />}
        {states.map(state => (
          <View key={state.label}>
            <Pill {...state} />
          </View>
        ))}
        {!!task.blockedReason && (
          <AppText
            kind="small"
            tone="quiet"
            numberOfLines={1}
            style={styles.fill}
          >{`“${task.blockedReason}”`}</AppText>
        )}
      </View>
      <Cell name="assignee" news={assignee} />
      <Cell name="due" news={due} />
    </>
  );
}

export function ColumnNames({ lastName }: { lastName: string }): ReactElement {
  return (
    <View aria-hidden style={styles.names}>
      <AppText kind="small" tone="quiet" style={styles.fill}>
        Task
      </AppText>
      <Cell name="assignee" news={{ label: "Assignee", tone: "quiet" }} />
      <Cell name="due" news={{ label: lastName, tone: "quiet" }} />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, minWidth: 0 },
  line: { flexDirection: "row", alignItems: "center", gap: SPACE.sm },
  names: {
    flexDirection: "row",
    gap: SPACE.md,
    paddingLeft: SPACE.lg + 1,
    paddingRight: TARGET + SPACE.sm + 1,
  },
});
