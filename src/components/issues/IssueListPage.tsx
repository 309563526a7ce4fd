import { router } from "expo-router";
import type { ReactElement } from "react";
import { useIssueList } from "../../hooks/useIssues";
import { TabPage } from "../shell/pages";
import { ActionButton, IconButton } from "../ui/buttons";
import { PagedList } from "../ui/PagedList";
import { BlankState } from "../ui/states";
import { useLargeText } from "../ui/useLargeText";
import { IssueRow } from "./IssueRow";

export function IssueListPage(): ReactElement {
  const list = useIssueList();
  const ReportButton = useLargeText() ? IconButton : ActionButton;
  return (
    <TabPage
      title="Issues"
      actions={
        <ReportButton
          kind="primary"
          icon="plus"
          label="Report issue"
          onPress={() => router.push("/issue/new")}
        />
      }
    >
      <PagedList
        query={list}
        gap="sm"
        empty={
          <BlankState
            icon="alert-triangle"
            title="No issues reported"
            message="Seen damage, a hazard or missing stock? Report it, with photos if you can."
          />
        }
        renderItem={issue => <IssueRow issue={issue} editsSent={list.editsSent} />}
      />
    </TabPage>
  );
}
