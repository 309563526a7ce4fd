import { router } from "expo-router";
import { type ReactElement, useMemo, useState } from "react";
import { ISSUE_STATUSES, ISSUE_STATUS_NAMES, type IssueStatus } from "../../../domain/issues";
import { useIssueList } from "../../hooks/useIssues";
import { ListBesideDetail, useChosen } from "../shell/ListBesideDetail";
import { TabPage } from "../shell/pages";
import { ActionButton } from "../ui/buttons";
import { MenuChip } from "../ui/MenuChip";
import { PagedList } from "../ui/PagedList";
import { SearchRow } from "../ui/SearchBox";
import { BlankState } from "../ui/states";
import { IssuePage } from "./IssuePage";
import { IssueRow } from "./IssueRow";

const STATUS_CHOICES = [
  { value: undefined, label: "Any" },
  ...ISSUE_STATUSES.map(value => ({ value, label: ISSUE_STATUS_NAMES[value] })),
];

const NO_ISSUES = (
  <BlankState
    icon="alert-triangle"
    title="No issues reported"
    message="Seen damage, a hazard or missing stock? Report it, with photos if you can."
  />
);
const NO_MATCH = (
  <BlankState
    icon="search"
    title="No issues match"
    message="Search looks at titles and locations. Try fewer words, or another status."
  />
);

export function IssueListPage(): ReactElement {
  const chosen = useChosen("issue");
  const [q, setQ] = useState("");
  const [status, setStatus] = useState<IssueStatus>();
  const list = useIssueList(useMemo(() => ({ q, status: status && [status] }), [q, status]));
  return (
    <ListBesideDetail chosen={chosen} renderDetail={id => <IssuePage id={id} />}>
      <TabPage
        title="Issues"
        floating={
          <ActionButton
            kind={chosen.id ? "secondary" : "primary"}
            icon="plus"
            label="Report issue"
            onPress={() => router.push("/issue/new")}
          />
        }
      >
        <PagedList
          inCard
          query={list}
          sectionOf={issue => ISSUE_STATUS_NAMES[issue.status]}
          header={
            <SearchRow label="Search issues" onSearch={setQ}>
              <MenuChip
                label="Status"
                choices={STATUS_CHOICES}
                value={status}
                onChange={setStatus}
              />
            </SearchRow>
          }
          empty={q || status ? NO_MATCH : NO_ISSUES}
          renderItem={issue => (
            <IssueRow
              issue={issue}
              editsSent={list.editsSent}
              chosen={issue.id === chosen.id}
              onChoose={chosen.choose}
            />
          )}
        />
      </TabPage>
    </ListBesideDetail>
  );
}
