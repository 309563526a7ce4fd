import { Redirect, router } from "expo-router";
import { type ReactElement, useState } from "react";
import { isConvertible, mayTriage, taskDescriptionFor } from "../../../domain/issues";
import type { Issue } from "../../../domain/schemas/issues";
import { useIssue } from "../../hooks/useIssues";
import { useNewRecord } from "../../hooks/useNewRecord";
import { conversion } from "../../store/outbox/issueEdits";
import { submitNewRecord } from "../../store/outbox/reopening";
import { useUserSession, useViewer } from "../../store/session/signIn";
import type { TaskFields } from "../../store/outbox/taskEdits";
import { TaskForm } from "../tasks/TaskForm";
import { NoIssuePage } from "./IssuePage";

function ConversionForm({ issue }: { issue: Issue }): ReactElement {
  const { id, title, severity } = issue;
  const viewer = useViewer();
  const { outbox } = useUserSession();
  const { id: taskId, draftName } = useNewRecord(`issue/convert/${id}`);
  const [wasOffered] = useState(mayTriage(viewer) && isConvertible(issue));
  if (!wasOffered) return <Redirect href={`/issue/${id}`} />;

  async function convert(fields: TaskFields): Promise<void> {
    await submitNewRecord(outbox, conversion(issue, taskId, fields, viewer));
    // The issue links to whichever task the server ends up with.
    router.dismissTo(`/issue/${id}`);
  }

  return (
    <TaskForm
      title="Convert to task"
      draftName={draftName}
      initial={{
        title,
        description: taskDescriptionFor(issue),
        priority: severity,
        // Unassigned work is hidden from the managers above whoever made it.
        assignee: { id: viewer.id, displayName: viewer.displayName },
      }}
      onSubmit={convert}
    />
  );
}

export function ConvertIssuePage({ id }: { id: string }): ReactElement {
  const read = useIssue(id);
  return read.data ? <ConversionForm issue={read.data} /> : <NoIssuePage id={id} read={read} />;
}
