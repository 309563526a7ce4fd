import type { ReactElement } from "react";
import type { Issue } from "../../../domain/schemas/issues";
import { useIssue, useIssuePhotos } from "../../hooks/useIssues";
import { useHasWaitingEdits } from "../../hooks/useOutbox";
import type { Read } from "../../hooks/useServerData";
import { useUserSession } from "../../store/session/signIn";
import { Discussion } from "../comments/Discussion";
import { MissingRecordPage } from "../sync/MissingRecordPage";
import { PushedPage } from "../shell/pages";
import { WaitingPill } from "../taskList/taskPills";
import { StatusButtons } from "../tasks/StatusButtons";
import { AppText } from "../ui/AppText";
import { RaisedCard, Row } from "../ui/layout";
import { AsOf } from "../ui/Loaded";
import { ScrollBody } from "../ui/pageParts";
import { IssueFacts } from "./IssueFacts";
import { IssuePills } from "./issueLooks";
import { IssuePhotos } from "./IssuePhotos";
import { useIssueChoices } from "./useIssueChoices";

function LoadedIssue({ issue, read }: { issue: Issue; read: Read<Issue> }): ReactElement {
  const { id, title, description } = issue;
  const { queries } = useUserSession().cache;
  const choices = useIssueChoices(issue);
  return (
    <PushedPage title="Issue" footer={choices.length > 0 && <StatusButtons choices={choices} />}>
      <ScrollBody onRefresh={() => queries.refetchQueries({ type: "active" })}>
        <AsOf query={read} />
        <RaisedCard>
          <Row wrap gap="xs">
            <IssuePills issue={issue} />
            {useHasWaitingEdits(id) && <WaitingPill />}
          </Row>
          <AppText kind="headline" role="heading" aria-level={2} selectable>
            {title}
          </AppText>
          {!!description && <AppText selectable>{description}</AppText>}
          <IssuePhotos issueId={id} photos={useIssuePhotos(issue, read.editsSent)} />
        </RaisedCard>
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
