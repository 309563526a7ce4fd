import { router } from "expo-router";
import { type ReactElement, memo } from "react";
import { ActionButton, IconButton } from "../ui/buttons";
import { useLargeText } from "../ui/useLargeText";

/** With large text, a floating button keeps only its icon, or it would hide a whole row. */
export const NewTaskButton = memo(function NewTaskButton({
  floats,
}: {
  floats?: boolean;
}): ReactElement {
  const Button = useLargeText() && floats ? IconButton : ActionButton;
  return (
    <Button kind="primary" icon="plus" label="New task" onPress={() => router.push("/task/new")} />
  );
});
