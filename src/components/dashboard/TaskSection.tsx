import { router } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";
import type { Task } from "../../../domain/schemas/tasks";
import type { TaskFilter } from "../../../domain/taskFilter";
import { taskListHref } from "../taskList/taskListHref";
import { TaskRow } from "../taskList/TaskRow";
import { MovableRow } from "../ui/movedRow";
import { RowGroup } from "../ui/RowGroup";
import { SectionHeading, SectionLink } from "../ui/SectionHeading";

interface TaskSectionProps {
  title: string;
  tasks: readonly Task[] | undefined;
  /** The list that these are the top of. */
  all: { filter: TaskFilter; title: string };
}

/** With no tasks it takes no room: the tiles say when there are none, or when loading failed. */
export function TaskSection({ title, tasks, all }: TaskSectionProps): ReactElement | null {
  if (!tasks?.length) return null;
  return (
    <View>
      <SectionHeading title={title}>
        <SectionLink
          label="All"
          aria-label={`See all: ${all.title}`}
          onPress={() => router.push(taskListHref(all.filter, all.title))}
        />
      </SectionHeading>
      <RowGroup>
        {tasks.map((task, place) => (
          <MovableRow key={task.id} place={place}>
            <TaskRow task={task} />
          </MovableRow>
        ))}
      </RowGroup>
    </View>
  );
}
