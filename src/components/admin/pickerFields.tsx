import { type ReactElement, useState } from "react";
import type { ControllerFieldState } from "react-hook-form";
import { Keyboard, StyleSheet } from "react-native";
import type { User } from "../../../domain/schemas/people";
import type { UserFilter } from "../../api/people";
import { TeamSheet } from "../issues/TeamSheet";
import { ActionButton } from "../ui/buttons";
import { Column } from "../ui/layout";
import { SelectField } from "../ui/SelectField";
import { PersonSheet } from "./PersonSheet";

/** What a `Controller` hands over. The form holds an id, and the field remembers its name. */
interface PickerFieldProps {
  field: { value: string | null | undefined; onChange: (id: string | null) => void };
  fieldState: ControllerFieldState;
  initialName: string | undefined;
}

interface Picking {
  select: { value: string | undefined; error: string | undefined; onPress: () => void };
  open: boolean;
  close: () => void;
  choose: (id: string | null, name?: string) => void;
}

function usePicking({ field, fieldState, initialName }: PickerFieldProps): Picking {
  const [open, setOpen] = useState(false);
  const [name, setName] = useState(initialName);
  return {
    select: {
      value: name,
      error: fieldState.error?.message,
      onPress() {
        Keyboard.dismiss();
        setOpen(true);
      },
    },
    open,
    close: () => setOpen(false),
    choose(id, chosenName) {
      setName(chosenName);
      field.onChange(id);
    },
  };
}

interface PersonFieldProps extends PickerFieldProps {
  label: string;
  among: UserFilter;
  /** While it is hidden, the field keeps its choice. */
  hidden?: boolean;
  onChoose?: (person: User | null) => void;
}

export function PersonField({
  label,
  among,
  hidden,
  onChoose,
  ...props
}: PersonFieldProps): ReactElement | null {
  const { select, open, close, choose } = usePicking(props);
  if (hidden) return null;
  return (
    <>
      <SelectField label={label} icon="user" placeholder="Nobody" {...select} />
      {open && (
        <PersonSheet
          title={label}
          noOne="Nobody"
          among={among}
          chosenId={props.field.value}
          onChoose={person => {
            choose(person?.id ?? null, person?.displayName);
            onChoose?.(person);
          }}
          onClose={close}
        />
      )}
    </>
  );
}

interface TeamFieldProps extends PickerFieldProps {
  managersTeam: User["team"];
}

export function TeamField({ managersTeam, ...props }: TeamFieldProps): ReactElement {
  const { select, open, close, choose } = usePicking(props);
  const id = props.field.value;
  return (
    <Column gap="hair">
      <SelectField label="Team" icon="users" placeholder="No team" {...select} />
      {managersTeam && managersTeam.id !== id && (
        <ActionButton
          kind="plain"
          label={`Use the manager's team, ${managersTeam.name}`}
          style={styles.link}
          onPress={() => choose(managersTeam.id, managersTeam.name)}
        />
      )}
      {!!id && (
        <ActionButton
          kind="plain"
          label="Remove from team"
          style={styles.link}
          onPress={() => choose(null)}
        />
      )}
      {open && (
        <TeamSheet
          title="Team"
          chosen={id ? [{ id }] : []}
          onChoose={team => choose(team.id, team.name)}
          onClose={close}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ link: { alignSelf: "flex-end" } });
