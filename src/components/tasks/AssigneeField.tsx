import { type ReactElement, useState } from "react";
import { useController } from "react-hook-form";
import type { TaskFields } from "../../store/outbox/taskEdits";
import { SelectField } from "../ui/SelectField";
import { AssigneeSheet } from "./AssigneeSheet";

export function AssigneeField(): ReactElement {
  const [open, setOpen] = useState(false);
  const {
    field: { value, onChange },
    fieldState,
  } = useController<TaskFields, "assignee">({ name: "assignee" });
  return (
    <>
      <SelectField
        label="Assignee"
        icon="user"
        placeholder="Nobody"
        value={value?.displayName}
        error={fieldState.invalid ? "Choose the assignee again" : undefined}
        onPress={() => setOpen(true)}
      />
      {open && <AssigneeSheet current={value} onChoose={onChange} onClose={() => setOpen(false)} />}
    </>
  );
}
