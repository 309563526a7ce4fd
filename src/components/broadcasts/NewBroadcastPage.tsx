import { zodResolver } from "@hookform/resolvers/zod";
import { Redirect, router } from "expo-router";
import { type ReactElement, useState } from "react";
import { type Control, useController, useForm, useWatch } from "react-hook-form";
import { Keyboard } from "react-native";
import { AUDIENCES, AUDIENCE_NAMES, mayBroadcast } from "../../../domain/broadcasts";
import { type BroadcastForm, broadcastFormSchema } from "../../../domain/schemas/broadcasts";
import { useFormDraft } from "../../hooks/useDraft";
import { useNewRecord } from "../../hooks/useNewRecord";
import { announcement } from "../../store/outbox/broadcastEdits";
import { submitNewRecord } from "../../store/outbox/reopening";
import { useUserSession, useViewer } from "../../store/session/signIn";
import { TeamSheet } from "../issues/TeamSheet";
import { FormPage } from "../shell/pages";
import { ActionButton } from "../ui/buttons";
import { DraftNotice } from "../ui/DraftNotice";
import { FormChoiceGroup, FormTextField } from "../ui/formFields";
import { SelectField } from "../ui/SelectField";

const AUDIENCE_CHOICES = AUDIENCES.map(value => ({ value, label: AUDIENCE_NAMES[value] }));

function AudienceTeam({ control }: { control: Control<BroadcastForm> }): ReactElement | null {
  const { field, fieldState } = useController({ control, name: "team" });
  const [choosing, setChoosing] = useState(false);
  if (useWatch({ control, name: "audience" }) === "all") return null;
  return (
    <>
      <SelectField
        label="Team"
        icon="users"
        placeholder="Choose a team"
        value={field.value?.name}
        error={fieldState.error?.message}
        onPress={() => {
          Keyboard.dismiss();
          setChoosing(true);
        }}
      />
      {choosing && (
        <TeamSheet
          title="Send to"
          among="audiences"
          chosen={field.value ? [field.value] : []}
          onChoose={field.onChange}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}

export function NewBroadcastPage(): ReactElement {
  const viewer = useViewer();
  const { outbox } = useUserSession();
  const { id, draftName } = useNewRecord("broadcast/new");
  const form = useForm<BroadcastForm>({
    resolver: zodResolver(broadcastFormSchema),
    defaultValues: { title: "", body: "", audience: "all", team: null },
  });
  const { control } = form;
  const draft = useFormDraft(draftName, form);
  if (!mayBroadcast(viewer)) return <Redirect href="/broadcasts" />;

  async function send({ title, body, audience, team }: BroadcastForm): Promise<void> {
    const fields = { title, body, team: audience === "team" ? team : null };
    await submitNewRecord(outbox, announcement(id, fields, viewer));
    draft.discard();
    router.replace(`/broadcast/${id}`);
  }

  function startOver(): void {
    form.reset();
    draft.discard();
  }

  return (
    <FormPage
      title="New broadcast"
      footer={
        <ActionButton
          icon="send"
          label="Send broadcast"
          onPress={() => void form.handleSubmit(send)()}
        />
      }
    >
      <DraftNotice restored={draft.restored} onDiscard={startOver} />
      <FormChoiceGroup
        control={control}
        name="audience"
        label="Audience"
        choices={AUDIENCE_CHOICES}
      />
      <AudienceTeam control={control} />
      <FormTextField
        control={control}
        name="title"
        label="Title"
        placeholder="The news in a line"
      />
      <FormTextField
        multiline
        control={control}
        name="body"
        label="Message"
        hint="A broadcast cannot be changed once it is sent."
        numberOfLines={8}
      />
    </FormPage>
  );
}
