import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { blockedFormSchema } from "../../../domain/schemas/taskForm";
import type { Task } from "../../../domain/schemas/tasks";
import { useFormDraft } from "../../hooks/useDraft";
import { useTaskActions } from "../../hooks/useTaskActions";
import { useUserSession } from "../../store/session/signIn";
import { ActionButton } from "../ui/buttons";
import { FormTextField } from "../ui/formFields";
import type { Glyph } from "../ui/Icon";
import { Column } from "../ui/layout";
import { LinkRow } from "../ui/rows";
import { Sheet } from "../ui/Sheet";

const USUAL_REASONS: [string, Glyph][] = [
  ["Stock is missing", "package"],
  ["Equipment is not available", "tool"],
  ["No space, or no access", "slash"],
  ["Waiting for someone", "user"],
  ["Not safe to carry on", "alert-triangle"],
];

interface BlockedSheetProps {
  /** The task as it was when the sheet opened. */
  task: Task;
  onClose: () => void;
}

interface OtherReasonProps {
  draftName: string;
  onSave: (reason: string) => void;
}

/** A component of its own, since a form is drawn again as soon as it opens. */
function OtherReason({ draftName, onSave }: OtherReasonProps): ReactElement {
  const form = useForm({ resolver: zodResolver(blockedFormSchema), defaultValues: { reason: "" } });
  useFormDraft(draftName, form);
  const submit = (): void => void form.handleSubmit(({ reason }) => onSave(reason))();
  return (
    <>
      <FormTextField
        control={form.control}
        name="reason"
        label="Another reason"
        placeholder="In a few words"
        returnKeyType="done"
        onSubmitEditing={submit}
      />
      <ActionButton label="Save the reason" onPress={submit} />
    </>
  );
}

/** Asks why a task is blocked. A usual reason is one tap. */
export function BlockedSheet({ task, onClose }: BlockedSheetProps): ReactElement {
  const { edit } = useTaskActions();
  const { drafts } = useUserSession();
  const draftName = `blocked/${task.id}`;

  function block(blockedReason: string): void {
    void edit(task, { status: "blocked", blockedReason });
    drafts.set(draftName, undefined);
    onClose();
  }

  return (
    <Sheet title="What is in the way?" onClose={onClose}>
      <Column gap="hair">
        {USUAL_REASONS.map(([reason, icon]) => (
          <LinkRow
            key={reason}
            icon={icon}
            label={reason}
            trailing={null}
            onPress={() => block(reason)}
          />
        ))}
      </Column>
      <OtherReason draftName={draftName} onSave={block} />
    </Sheet>
  );
}
