import type { ReactElement } from "react";
import { Controller } from "react-hook-form";
import { type Team, newTeamSchema } from "../../../domain/schemas/people";
import { teamCalls } from "../../api/teams";
import { useDirectWrite } from "../../hooks/useDirectWrite";
import { useServerForm } from "../../hooks/useServerForm";
import { showToast } from "../../store/toasts";
import { FormTextField } from "../ui/formFields";
import { Sheet } from "../ui/Sheet";
import { changedValues } from "./changedValues";
import { PersonField } from "./pickerFields";
import { SaveButton } from "./SaveButton";
import { TeamMembers } from "./TeamMembers";

interface TeamFormSheetProps {
  /** It is absent when a new team is being made. */
  team?: Team;
  onClose: () => void;
}

export function TeamFormSheet({ team, onClose }: TeamFormSheetProps): ReactElement {
  const write = useDirectWrite();
  const { form, ...saving } = useServerForm({
    schema: newTeamSchema,
    defaultValues: { name: team?.name ?? "", leadUserId: team?.leadUserId ?? null },
    async send(body) {
      await write(
        team ? teamCalls.edit(team.id, changedValues(body, team)) : teamCalls.create(body)
      );
      onClose();
      showToast({ tone: "good", message: `${body.name} was saved` });
    },
  });
  return (
    <Sheet title={team ? "Edit team" : "New team"} onClose={onClose}>
      <FormTextField control={form.control} name="name" label="Name" autoComplete="off" />
      <Controller
        control={form.control}
        name="leadUserId"
        render={binding => (
          <PersonField
            {...binding}
            label="Lead"
            among={{ active: true }}
            initialName={team?.lead?.displayName}
          />
        )}
      />
      <SaveButton label={team ? "Save" : "Create team"} {...saving} />
      {team && <TeamMembers teamId={team.id} />}
    </Sheet>
  );
}
