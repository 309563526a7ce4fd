import { zodResolver } from "@hookform/resolvers/zod";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import {
  CATEGORY_NAMES,
  ISSUE_CATEGORIES,
  SEVERITIES,
  SEVERITY_NAMES,
} from "../../../domain/issues";
import { type NewIssue, newIssueSchema } from "../../../domain/schemas/issues";
import { useFormDraft } from "../../hooks/useDraft";
import { useNewRecord } from "../../hooks/useNewRecord";
import { issueCreation, photoUpload } from "../../store/outbox/issueEdits";
import { submitNewRecord } from "../../store/outbox/reopening";
import { draftNames } from "../../store/session/drafts";
import { useUserSession, useViewer } from "../../store/session/signIn";
import { FormPage } from "../shell/pages";
import { ActionButton } from "../ui/buttons";
import { DraftNotice } from "../ui/DraftNotice";
import { FormChoiceGroup, FormTextField } from "../ui/formFields";
import { CATEGORY_ICONS } from "./issueLooks";
import { PhotoField } from "./PhotoField";
import { usePhotoDraft } from "./usePhotoDraft";

const CATEGORY_CHOICES = ISSUE_CATEGORIES.map(value => ({
  value,
  label: CATEGORY_NAMES[value],
  icon: CATEGORY_ICONS[value],
}));
const SEVERITY_CHOICES = SEVERITIES.map(value => ({ value, label: SEVERITY_NAMES[value] }));

export function ReportIssuePage(): ReactElement {
  const viewer = useViewer();
  const { outbox } = useUserSession();
  const { id, draftName } = useNewRecord("issue/new");
  const form = useForm<NewIssue>({
    resolver: zodResolver(newIssueSchema),
    defaultValues: { title: "", severity: "medium", locationText: "", description: "" },
  });
  const { control } = form;
  const draft = useFormDraft(draftName, form);
  const photos = usePhotoDraft(draftNames.photosOf(draftName));

  async function report(fields: NewIssue): Promise<void> {
    const issue = { ...fields, id };
    const uploads = photos.ids.map(photoId => photoUpload(issue, photoId));
    await submitNewRecord(
      outbox,
      issueCreation({ ...issue, photoIds: photos.ids }, viewer),
      ...uploads
    );
    draft.discard();
    photos.handOver();
    router.replace(`/issue/${id}`);
  }

  function startOver(): void {
    form.reset();
    draft.discard();
    photos.discard();
  }

  return (
    <FormPage
      title="Report issue"
      footer={
        <ActionButton
          label="Submit report"
          busy={photos.busy}
          onPress={() => void form.handleSubmit(report)()}
        />
      }
    >
      <DraftNotice
        restored={draft.restored || photos.ids.length > 0 || photos.busy}
        onDiscard={startOver}
      />
      <FormTextField control={control} name="title" label="Title" placeholder="What is wrong?" />
      <FormChoiceGroup
        control={control}
        name="category"
        label="Category"
        choices={CATEGORY_CHOICES}
      />
      <FormChoiceGroup
        control={control}
        name="severity"
        label="Severity"
        choices={SEVERITY_CHOICES}
      />
      <FormTextField
        control={control}
        name="locationText"
        label="Location"
        icon="map-pin"
        placeholder="Aisle, bay or dock"
      />
      <PhotoField photos={photos} />
      <FormTextField
        multiline
        control={control}
        name="description"
        label="Description"
        placeholder="What happened?"
      />
    </FormPage>
  );
}
