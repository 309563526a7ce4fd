import { router } from "expo-router";
import type { ReactElement } from "react";
import { mayBroadcast } from "../../../domain/broadcasts";
import { useBroadcastList } from "../../hooks/useBroadcasts";
import { useViewer } from "../../store/session/signIn";
import { ListBesideDetail, useChosen } from "../shell/ListBesideDetail";
import { TabPage } from "../shell/pages";
import { ActionButton } from "../ui/buttons";
import { PagedList } from "../ui/PagedList";
import { BlankState } from "../ui/states";
import { BroadcastPage } from "./BroadcastPage";
import { BroadcastRow } from "./BroadcastRow";

export function BroadcastListPage(): ReactElement {
  const sends = mayBroadcast(useViewer());
  const chosen = useChosen("broadcast");
  const list = useBroadcastList();
  return (
    <ListBesideDetail chosen={chosen} renderDetail={id => <BroadcastPage id={id} />}>
      <TabPage
        title="Broadcasts"
        floating={
          sends && (
            <ActionButton
              icon="plus"
              label="New broadcast"
              onPress={() => router.push("/broadcast/new")}
            />
          )
        }
      >
        <PagedList
          inCard
          query={list}
          empty={
            <BlankState
              icon="radio"
              title="No broadcasts"
              message="Announcements for all staff, or for your team, will show here."
            />
          }
          renderItem={broadcast => (
            <BroadcastRow
              broadcast={broadcast}
              chosen={broadcast.id === chosen.id}
              onChoose={chosen.choose}
            />
          )}
        />
      </TabPage>
    </ListBesideDetail>
  );
}
