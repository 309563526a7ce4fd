import { Redirect } from "expo-router";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import { ROLE_NAMES, leadsPeople } from "../../../domain/roles";
import { pluralize } from "../../../domain/text";
import { overviewCalls } from "../../api/overview";
import { type TeamChoice, teamQuery, useTeamRows, usualSort } from "../../hooks/useTeamRows";
import { useViewer } from "../../store/session/signIn";
import { SPACE } from "../../theme";
import { type Chosen, ListBesideDetail, useChosen } from "../shell/ListBesideDetail";
import { PushedPage, TabPage } from "../shell/pages";
import { ExportButton } from "../taskList/ExportButton";
import { IconButton } from "../ui/buttons";
import { Gutters } from "../ui/pageParts";
import { useHasColumns } from "../ui/room";
import { SearchBox } from "../ui/SearchBox";
import { SegmentedSwitch } from "../ui/SegmentedSwitch";
import { useLargeText } from "../ui/useLargeText";
import { LaterColleaguePage } from "./LaterColleaguePage";
import { type Days, PERIOD_CHOICES } from "./periods";
import { TeamList } from "./TeamList";
import { Trail } from "./Trail";

interface TeamPageProps {
  /** Someone under the viewer. Without it, the viewer's own team. */
  managerId?: string;
  /** The period that it opens on. */
  days?: Days;
}

interface TeamOverviewProps {
  choice: TeamChoice;
  onChange: (changed: Partial<TeamChoice>) => void;
  chosen: Chosen;
}

function TeamOverview({ choice, onChange, chosen }: TeamOverviewProps): ReactElement {
  const { managerId, days, sort } = choice;
  const largeText = useLargeText();
  const columns = useHasColumns() && !largeText;
  const [searching, setSearching] = useState(false);
  const { team, rows } = useTeamRows(choice);
  const manager = managerId ? team?.person.user : undefined;
  const people = pluralize(team?.headcount.everyone ?? 0, "person", "people");
  const Page = managerId ? PushedPage : TabPage;

  function showPeriod(next: Days): void {
    const sortStays = !next === !days || sort === "name";
    onChange({ days: next, sort: sortStays ? sort : usualSort(next) });
  }

  function toggleSearch(): void {
    setSearching(!searching);
    onChange({ q: "" });
  }

  const periods = (
    <SegmentedSwitch label="Period" choices={PERIOD_CHOICES} value={days} onChange={showPeriod} />
  );
  // A phone's heading has room for one button.
  const exports = days && (columns || !searching);
  const actions = (
    <>
      {exports && (
        <ExportButton
          name={`results-${pluralize(days, "day").replace(" ", "-")}`}
          call={overviewCalls.exportResults(teamQuery(choice))}
        />
      )}
      {columns && <View style={styles.periodsBeside}>{periods}</View>}
      {(columns || !exports) && (
        <IconButton
          icon={searching ? "x" : "search"}
          label={searching ? "Close the search" : "Find a person"}
          onPress={toggleSearch}
        />
      )}
    </>
  );

  return (
    <Page
      title={manager ? `${manager.displayName}’s team` : "Team"}
      subtitle={manager && `${ROLE_NAMES[manager.role]} · ${people}`}
      actions={actions}
    >
      {!columns && !largeText && <Gutters style={styles.periodsUnder}>{periods}</Gutters>}
      <TeamList team={team} rows={rows} choice={choice} onChange={onChange} chosen={chosen}>
        {largeText && periods}
        {searching && (
          <SearchBox autoFocus label="Name, at any level" onSearch={q => onChange({ q })} />
        )}
        {team && managerId && !searching && <Trail trail={team.trail} />}
      </TeamList>
    </Page>
  );
}

export function TeamPage({ managerId, days }: TeamPageProps): ReactElement {
  const chosen = useChosen("person");
  const [choice, setChoice] = useState<TeamChoice>({
    managerId,
    days,
    sort: usualSort(days),
    everyone: false,
    q: "",
  });
  if (!leadsPeople(useViewer())) return <Redirect href="/" />;
  return (
    <ListBesideDetail
      chosen={chosen}
      renderDetail={id => <LaterColleaguePage key={choice.days} id={id} days={choice.days} />}
    >
      <TeamOverview
        choice={choice}
        chosen={chosen}
        onChange={changed => setChoice(current => ({ ...current, ...changed }))}
      />
    </ListBesideDetail>
  );
}

const styles = StyleSheet.create({
  periodsBeside: { width: 300 },
  periodsUnder: { paddingBottom: SPACE.sm },
});
