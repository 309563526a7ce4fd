import { type ReactElement, useState } from "react";
import { Keyboard } from "react-native";
import type { PersonRef } from "../../../domain/schemas/common";
import { SelectField } from "../ui/SelectField";
import { AssigneeSheet } from "./AssigneeSheet";

interface AssigneeFieldProps {
  value: PersonRef | null;
  error?: string;
  onChange: (assignee: PersonRef | null) => void;
}

export function AssigneeField({ value, error, onChange }: AssigneeFieldProps): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <>
      <SelectField
        label="Assignee"
        icon="user"
        placeholder="Nobody"
        value={value?.displayName}
        error={error}
        onPress={() => {
          Keyboard.dismiss();
          setOpen(true);
        }}
      />
      {open && <AssigneeSheet current={value} onChoose={onChange} onClose={() => setOpen(false)} />}
    </>
  );
}
