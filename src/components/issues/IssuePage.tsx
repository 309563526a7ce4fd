import type { ReactElement } from "react";
import type { Issue } from "../../../domain/schemas/issues";
import { useReadWhileOpen } from "../../hooks/useInbox";
import { useIssue } from "../../hooks/useIssues";
import { useHasWaitingEdits } from "../../hooks/useOutbox";
import type { Read } from "../../hooks/useServerData";
import { useUserSession } from "../../store/session/signIn";
import { Discussion } from "../comments/Discussion";
import { MissingRecordPage } from "../sync/MissingRecordPage";
import { PushedPage } from "../shell/pages";
import { WaitingPill } from "../taskList/taskPills";
import { StatusButtons } from "../tasks/StatusButtons";
import { AppText } from "../ui/AppText";
import { Column, RaisedCard, Row } from "../ui/layout";
import { LinkedText } from "../ui/LinkedText";
import { AsOf } from "../ui/Loaded";
import { ScrollBody } from "../ui/pageParts";
import { IssueFacts } from "./IssueFacts";
import { IssuePills } from "./issueLooks";
import { IssuePhotos } from "./IssuePhotos";
import { useIssueChoices } from "./useIssueChoices";

function LoadedIssue({ issue, read }: { issue: Issue; read: Read<Issue> }): ReactElement {
  const { id, title, description } = issue;
  const { queries } = useUserSession().cache;
  useReadWhileOpen({ issueId: id });
  const choices = useIssueChoices(issue);
  return (
    <PushedPage title="Issue" footer={choices.length > 0 && <StatusButtons choices={choices} />}>
      <ScrollBody gap="md" onRefresh={() => queries.refetchQueries({ type: "active" })}>
        <AsOf query={read} />
        <Column gap="sm">
          <AppText kind="headline" role="heading" aria-level={2} selectable>
            {title}
          </AppText>
          <Row wrap gap="xs">
            <IssuePills issue={issue} />
            {useHasWaitingEdits(id) && <WaitingPill />}
          </Row>
        </Column>
        <IssuePhotos issue={issue} editsSent={read.editsSent} />
        {!!description && (
          <RaisedCard>
            <LinkedText>{description}</LinkedText>
          </RaisedCard>
        )}
        <IssueFacts issue={issue} />
        <Discussion type="issue" id={id} title={title} />
      </ScrollBody>
    </PushedPage>
  );
}

export function NoIssuePage({ id, read }: { id: string; read: Read<Issue> }): ReactElement {
  const reason = "Someone who can see it can bring your team in.";
  return <MissingRecordPage id={id} what="Issue" reason={reason} read={read} />;
}

export function IssuePage({ id }: { id: string }): ReactElement {
  const read = useIssue(id);
  return read.data ? (
    <LoadedIssue issue={read.data} read={read} />
  ) : (
    <NoIssuePage id={id} read={read} />
  );
}
