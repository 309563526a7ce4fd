import { compact } from "es-toolkit/array/compact";
import { router } from "expo-router";
import { type ReactElement, memo } from "react";
import { View } from "react-native";
import type { Task } from "../../../domain/schemas/tasks";
import { isStatusMove } from "../../../domain/tasks";
import { useCurrentTime } from "../../hooks/useClock";
import { useHasWaitingEdits } from "../../hooks/useOutbox";
import { useTaskActions } from "../../hooks/useTaskActions";
import { useHasUnreadComments } from "../../hooks/useUnread";
import { useViewer } from "../../store/session/signIn";
import { SPACE, TARGET } from "../../theme";
import { ActionButton, IconButton } from "../ui/buttons";
import { Icon } from "../ui/Icon";
import { useHasColumns, usePageRoom } from "../ui/room";
import { Tappable } from "../ui/Tappable";
import { themedStyles } from "../ui/themed";
import { type News, assigneeNews, dueNews, spokenTask, stateNews } from "./taskNews";
import { ColumnFacts, StackedFacts } from "./taskRowLayouts";

interface TaskRowProps {
  task: Task;
  /** It stands under its `dueSection`, which names the day. */
  underHeading?: boolean;
  /** The whole list is one person's, so the row does not name them. */
  oneAssignee?: boolean;
  /** Replaces pushing the task's page, as when the task opens beside the list. */
  onOpen?: (id: string) => void;
  /** It is open beside the list. */
  chosen?: boolean;
  /** While tasks are being ticked for a move, a tap ticks the row instead of opening it. */
  ticked?: boolean;
  onTick?: (id: string) => void;
}

const COMMENTED: News = { label: "New comment", tone: "info" };
const WAITING: News = { label: "Waiting to sync", tone: "info" };

/** With less room, as with large text, the Done button goes under the title. */
const ROOM_FOR_SIDE = 300;

const pushTask = (id: string): void => router.push(`/task/${id}`);

function DoneButton({ task, small }: { task: Task; small: boolean }): ReactElement {
  const styles = useStyles();
  const { finish } = useTaskActions();
  const button = {
    "aria-label": `Done: ${task.title}`,
    label: "Done",
    kind: "good",
    icon: "check",
    onPress: () => void finish(task),
  } as const;
  if (small) return <IconButton {...button} style={styles.tick} />;
  return <ActionButton {...button} style={styles.done} />;
}

/** Goes in a card of rows. The viewer's own unfinished work also has a Done button. */
export const TaskRow = memo(function TaskRow({
  task,
  underHeading,
  oneAssignee,
  onOpen = pushTask,
  chosen,
  ticked,
  onTick,
}: TaskRowProps): ReactElement {
  const styles = useStyles();
  const viewer = useViewer();
  const now = useCurrentTime();
  const waiting = useHasWaitingEdits(task.id);
  const marks = compact([useHasUnreadComments(task.id) && COMMENTED, waiting && WAITING]);
  const columns = useHasColumns();
  const sideBySide = usePageRoom() >= ROOM_FOR_SIDE;
  const isOwn = task.assigneeId === viewer.id;
  const finishable = !onTick && isOwn && isStatusMove(task.status, "done");
  const Facts = columns ? ColumnFacts : StackedFacts;
  return (
    <View style={[sideBySide && styles.across, (chosen || ticked) && styles.chosen]}>
      <Tappable
        feedback="darken"
        role={onTick ? "checkbox" : "button"}
        aria-checked={onTick && ticked}
        aria-expanded={onTick ? undefined : chosen}
        aria-label={[
          spokenTask(task, viewer.id, now),
          ...marks.map(({ label }) => label.toLowerCase()),
        ].join(", ")}
        style={[
          styles.main,
          sideBySide && styles.fill,
          columns && !finishable && styles.noButton,
          sideBySide && finishable && styles.besideButton,
        ]}
        onPress={() => (onTick ?? onOpen)(task.id)}
      >
        {onTick && (
          <Icon
            name={ticked ? "check-square" : "square"}
            size={22}
            tone={ticked ? "brand" : "quiet"}
          />
        )}
        <Facts
          task={task}
          due={dueNews(task, now, underHeading)}
          assignee={!columns && (isOwn || oneAssignee) ? undefined : assigneeNews(task, viewer.id)}
          states={[...stateNews(task, now), ...marks]}
          hasRoom={sideBySide && !finishable}
        />
      </Tappable>
      {finishable && <DoneButton task={task} small={columns} />}
    </View>
  );
});

const useStyles = themedStyles(palette => ({
  across: { flexDirection: "row", alignItems: "center" },
  chosen: { backgroundColor: palette.tint.brand },
  main: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
  },
  fill: { flex: 1, alignSelf: "stretch" },
  noButton: { paddingRight: TARGET + SPACE.sm },
  besideButton: { paddingRight: SPACE.xs },
  tick: { marginRight: SPACE.xs, borderWidth: 6, borderColor: palette.card },
  // The border has the card's colour, so the target is full size and the rows stay close.
  done: {
    margin: 3,
    marginRight: 6,
    paddingHorizontal: 10,
    paddingVertical: 0,
    gap: SPACE.xs,
    borderWidth: 3,
    borderColor: palette.card,
  },
}));
