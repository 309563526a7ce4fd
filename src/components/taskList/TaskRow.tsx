import { router } from "expo-router";
import { type ReactElement, memo } from "react";
import { View } from "react-native";
import type { Task } from "../../../domain/schemas/tasks";
import { PRIORITY_NAMES, TASK_STATUS_NAMES, isStatusMove } from "../../../domain/tasks";
import { useCurrentTime } from "../../hooks/useClock";
import { useHasWaitingEdits } from "../../hooks/useOutbox";
import { useViewer } from "../../store/session/signIn";
import { RADIUS, SPACE } from "../../theme";
import { AppText } from "../ui/AppText";
import { Icon } from "../ui/Icon";
import { Column, Row, useSurfaces } from "../ui/layout";
import { Tappable } from "../ui/Tappable";
import { themedStyles } from "../ui/themed";
import { useLargeText } from "../ui/useLargeText";
import { dueWords } from "./dueWords";
import { PriorityPill, StatusPill, WaitingPill } from "./taskPills";
import { useFinishTask } from "./useFinishTask";

interface TaskRowProps {
  task: Task;
  /** While tasks are being chosen, a tap ticks the row instead of opening it. */
  ticked?: boolean;
  onTick?: (id: string) => void;
}

function holderWords({ assignee }: Task, viewerId: string): string {
  if (!assignee) return "Unassigned";
  if (assignee.id === viewerId) return "You";
  return assignee.active ? assignee.displayName : `${assignee.displayName} (deactivated)`;
}

function DoneButton({ task }: { task: Task }): ReactElement {
  const styles = useStyles();
  const finish = useFinishTask();
  return (
    <Tappable
      aria-label={`Done: ${task.title}`}
      style={styles.done}
      onPress={() => void finish(task)}
    >
      <Icon name="check" tone="good" />
      <AppText kind="caption" tone="good">
        Done
      </AppText>
    </Tappable>
  );
}

/** Opens the task. The viewer's own unfinished work also has a Done button. */
export const TaskRow = memo(function TaskRow({ task, ticked, onTick }: TaskRowProps): ReactElement {
  const styles = useStyles();
  const viewer = useViewer();
  const waiting = useHasWaitingEdits(task.id);
  const due = dueWords(task, useCurrentTime());
  const holder = holderWords(task, viewer.id);
  const finishable = !onTick && task.assigneeId === viewer.id && isStatusMove(task.status, "done");
  const spoken = [
    task.title,
    due.label,
    holder,
    TASK_STATUS_NAMES[task.status],
    `${PRIORITY_NAMES[task.priority]} priority`,
    ...(waiting ? ["waiting to sync"] : []),
  ];
  return (
    <View style={[useSurfaces().card, !useLargeText() && styles.across, ticked && styles.ticked]}>
      <Tappable
        role={onTick ? "checkbox" : "button"}
        aria-checked={onTick && ticked}
        aria-label={spoken.join(", ")}
        style={styles.main}
        onPress={() => (onTick ? onTick(task.id) : router.push(`/task/${task.id}`))}
      >
        {onTick && (
          <Icon
            name={ticked ? "check-square" : "square"}
            size={24}
            tone={ticked ? "brand" : "quiet"}
          />
        )}
        <Column gap="xs" grow>
          <AppText kind="strong" numberOfLines={3}>
            {task.title}
          </AppText>
          <AppText kind="small" tone="quiet">
            <AppText kind={due.tone === "quiet" ? "small" : "smallStrong"} tone={due.tone}>
              {due.label}
            </AppText>
            {` · ${holder}`}
          </AppText>
          <Row wrap gap="xs" style={styles.pills}>
            <StatusPill status={task.status} />
            <PriorityPill priority={task.priority} />
            {waiting && <WaitingPill />}
          </Row>
        </Column>
      </Tappable>
      {finishable && <DoneButton task={task} />}
    </View>
  );
});

const useStyles = themedStyles(palette => ({
  across: { flexDirection: "row", alignItems: "center" },
  ticked: { borderColor: palette.brand, boxShadow: `0 0 0 1px ${palette.brand}` },
  main: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
  },
  pills: { marginTop: SPACE.hair },
  done: {
    alignItems: "center",
    justifyContent: "center",
    minWidth: 60,
    minHeight: 60,
    margin: SPACE.md,
    borderRadius: RADIUS.inner,
    backgroundColor: palette.tint.good,
  },
}));
