import { router } from "expo-router";
import type { ReactElement } from "react";
import { ActionButton } from "../ui/buttons";

export function NewTaskButton(): ReactElement {
  return <ActionButton icon="plus" label="New task" onPress={() => router.push("/task/new")} />;
}
