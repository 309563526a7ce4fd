import { Redirect } from "expo-router";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import { isSuperadmin, leadsPeople } from "../../../domain/roles";
import { containsText, pluralize } from "../../../domain/text";
import type { ReportSort } from "../../../domain/workload";
import { useTeamOverview } from "../../hooks/useCounts";
import { useUncountedEdits } from "../../hooks/useOutbox";
import { useTeamSearch } from "../../hooks/usePeople";
import { useViewer } from "../../store/session/signIn";
import { SPACE } from "../../theme";
import { AddPeople } from "../admin/AddPeople";
import { PageToasts } from "../shell/pages";
import { Column } from "../ui/layout";
import { AsOf, NotLoaded } from "../ui/Loaded";
import { Gutters } from "../ui/pageParts";
import { BlankState, LoadingCards, Notice } from "../ui/states";
import { ReportGrid } from "./ReportGrid";
import { TeamHeader } from "./TeamHeader";
import { TeamHighlights } from "./TeamHighlights";
import { TeamTools } from "./TeamTools";
import { useHeldOrder } from "./useHeldOrder";
import { useStillUnderFinger } from "./useStillUnderFinger";

interface TeamPageProps {
  /** Someone under the viewer. Without it, the viewer's own team. */
  managerId?: string;
}

function TeamOverview({ managerId }: TeamPageProps): ReactElement {
  const viewer = useViewer();
  const [sort, setSort] = useState<ReportSort>("worst");
  const [q, setQ] = useState("");
  const overview = useTeamOverview(managerId);
  const search = useTeamSearch(q, managerId);
  const uncounted = useUncountedEdits();
  const team = overview.data;
  // A panel that comes or goes moves every card.
  const [highlighted, holdHighlights] = useStillUnderFinger(team);

  // Offline, only the direct reports are here to be searched.
  const searchesLocally = !!q && !search.data && search.fetchStatus === "paused";
  const source = q && !searchesLocally ? search : overview;
  const order = useHeldOrder(
    source === search ? search.data : team?.reports,
    { sort, q },
    source.fetchStatus === "fetching"
  );

  function blank(): ReactElement {
    if (!source.data)
      return <NotLoaded query={source} skeleton={<LoadingCards count={4} height={160} />} />;
    if (q)
      return (
        <BlankState icon="search" title="Nobody by that name" message="Try part of the name." />
      );
    if (isSuperadmin(viewer) && !managerId) return <AddPeople />;
    return (
      <BlankState
        icon="users"
        title="No reports yet"
        message="People show here once an administrator has set their manager."
      />
    );
  }

  return (
    <View
      style={styles.page}
      onTouchStart={() => {
        order.hold();
        if (team) holdHighlights();
      }}
    >
      <ReportGrid
        reports={
          searchesLocally
            ? order.reports.filter(({ user }) => containsText(user.displayName, q))
            : order.reports
        }
        namesManagers={!!q}
        header={
          <>
            <TeamHeader overview={team} pushed={managerId !== undefined} />
            <Gutters width="board">
              <Column style={styles.aboveCards}>
                <AsOf query={overview} />
                {uncounted > 0 && (
                  <Notice
                    icon="upload-cloud"
                    message={`${pluralize(uncounted, "waiting change")} not counted yet`}
                  />
                )}
                {highlighted && <TeamHighlights team={highlighted} />}
                {!!team?.reports.length && (
                  <TeamTools
                    sort={sort}
                    onSort={setSort}
                    onSearch={setQ}
                    onResort={order.outOfOrder ? order.release : undefined}
                  />
                )}
                {searchesLocally && (
                  <Notice message="Offline, the search covers direct reports only." />
                )}
              </Column>
            </Gutters>
          </>
        }
        blank={blank()}
        onEndReached={q ? search.fetchNextPage : undefined}
        onRefresh={() => source.refetch().then(order.release)}
      />
      <PageToasts />
    </View>
  );
}

export function TeamPage(props: TeamPageProps): ReactElement {
  return leadsPeople(useViewer()) ? <TeamOverview {...props} /> : <Redirect href="/" />;
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  aboveCards: { paddingVertical: SPACE.md },
});
