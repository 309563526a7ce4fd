import { router } from "expo-router";
import type { ReactElement } from "react";
import { mayBroadcast } from "../../../domain/broadcasts";
import { useBroadcastList } from "../../hooks/useBroadcasts";
import { useViewer } from "../../store/session/signIn";
import { TabPage } from "../shell/pages";
import { ActionButton } from "../ui/buttons";
import { PagedList } from "../ui/PagedList";
import { BlankState } from "../ui/states";
import { BroadcastRow } from "./BroadcastRow";

export function BroadcastListPage(): ReactElement {
  const sends = mayBroadcast(useViewer());
  return (
    <TabPage title="Broadcasts">
      <PagedList
        query={useBroadcastList()}
        gap="sm"
        header={
          sends && (
            <ActionButton
              icon="plus"
              label="New broadcast"
              onPress={() => router.push("/broadcast/new")}
            />
          )
        }
        empty={
          <BlankState
            icon="radio"
            title="No broadcasts"
            message="Announcements for all staff, or for your team, will show here."
          />
        }
        renderItem={broadcast => <BroadcastRow broadcast={broadcast} />}
      />
    </TabPage>
  );
}
