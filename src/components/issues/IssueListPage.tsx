import { router } from "expo-router";
import type { ReactElement } from "react";
import { useWindowDimensions } from "react-native";
import { useIssueList } from "../../hooks/useIssues";
import { TabPage } from "../shell/pages";
import { ActionButton, IconButton } from "../ui/buttons";
import { PagedList } from "../ui/PagedList";
import { BlankState } from "../ui/states";
import { useLargeText } from "../ui/useLargeText";
import { IssueRow } from "./IssueRow";

/** On a narrower screen, the button's icon would squeeze the title onto two lines. */
const ROOM_FOR_ICON = 350;

const openReport = (): void => router.push("/issue/new");

export function IssueListPage(): ReactElement {
  const list = useIssueList();
  const cramped = useWindowDimensions().width < ROOM_FOR_ICON;
  const button = { kind: "primary", label: "Report issue", onPress: openReport } as const;
  return (
    <TabPage
      title="Issues"
      actions={
        useLargeText() ? (
          <IconButton {...button} icon="plus" />
        ) : (
          <ActionButton {...button} icon={cramped ? undefined : "plus"} />
        )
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
