import { type ReactElement, type ReactNode, startTransition, useMemo, useOptimistic } from "react";
import { StyleSheet, View } from "react-native";
import { isSuperadmin } from "../../../domain/roles";
import { inThousands } from "../../../domain/text";
import type { TeamChoice, TeamRows } from "../../hooks/useTeamRows";
import { useViewer } from "../../store/session/signIn";
import { AddPeople } from "../admin/AddPeople";
import type { Chosen } from "../shell/ListBesideDetail";
import { Chip, ChipRow } from "../ui/chips";
import { AsOf } from "../ui/Loaded";
import { MovableRow } from "../ui/movedRow";
import { PagedList } from "../ui/PagedList";
import { BlankState } from "../ui/states";
import { ColumnHeads } from "./ColumnHeads";
import { ownerlessLinks } from "./countLinks";
import { openPerson, openTeamOf } from "./destinations";
import { periodName } from "./periods";
import { PersonRow, type RowSetting } from "./PersonRow";
import { useRowLayout } from "./rowLayout";
import { TeamSummary } from "./TeamSummary";
import { UncountedNotice } from "./UncountedNotice";
import { useOrderUnderFinger } from "./useOrderUnderFinger";

interface TeamListProps extends TeamRows {
  choice: TeamChoice;
  onChange: (changed: Partial<TeamChoice>) => void;
  chosen: Chosen;
  /** Goes above everything else, and scrolls away with it. */
  children: ReactNode;
}

function Nobody({ q, managerId }: TeamChoice): ReactElement {
  const viewer = useViewer();
  if (q)
    return <BlankState icon="search" title="Nobody by that name" message="Try part of the name." />;
  if (isSuperadmin(viewer) && !managerId) return <AddPeople />;
  return (
    <BlankState
      icon="users"
      title="No reports yet"
      message="People show here once an administrator has set their manager."
    />
  );
}

interface ScopeChipsProps extends Pick<TeamListProps, "choice" | "onChange"> {
  direct: number;
  all: number;
}

function ScopeChips({ choice, direct, all, onChange }: ScopeChipsProps): ReactElement {
  // The chip shows a choice at once, however long the list under it takes to follow.
  const [everyone, showEveryone] = useOptimistic(choice.everyone);
  const chip = (label: string, count: number, value: boolean): ReactElement => (
    <Chip
      role="radio"
      label={`${label} ${inThousands(count)}`}
      selected={everyone === value}
      onPress={() =>
        startTransition(() => {
          showEveryone(value);
          onChange({ everyone: value });
        })
      }
    />
  );
  return (
    <ChipRow>
      {chip(choice.managerId ? "Reports" : "My reports", direct, false)}
      {chip("Everyone", all, true)}
    </ChipRow>
  );
}

export function TeamList({
  team,
  rows,
  choice,
  onChange,
  chosen: { id: chosenId, choose },
  children,
}: TeamListProps): ReactElement {
  const { days, everyone, q } = choice;
  const layout = useRowLayout();
  const [shown, holdOrder] = useOrderUnderFinger(rows.data, JSON.stringify(choice));
  const overview = team && "needsOwner" in team ? team : undefined;
  const { from, to } = team && "byDay" in team ? team : { from: "", to: "" };
  const { direct = 0, everyone: all = 0 } = team?.headcount ?? {};
  const flat = (everyone || !!q) && all > direct;
  const setting = useMemo(
    (): RowSetting => ({
      layout,
      flat,
      period: days && { from, to, name: periodName(days) },
      onOpenPerson: choose ?? (id => openPerson(id, days)),
      onOpenTeam: id => openTeamOf(id, days),
    }),
    [layout, flat, days, from, to, choose]
  );
  // A pile that comes or goes moves every row, just as a change of order moves some.
  const piles = overview ? ownerlessLinks(overview.person.user, overview.needsOwner).length : 0;
  const places = new Map(shown?.map(({ id }, at) => [id, at + piles / 4]));

  const header = (
    <>
      {children}
      <AsOf query={{ ...rows, data: team }} />
      <UncountedNotice />
      {team && !q && <TeamSummary team={team} />}
      {all > direct && !q && (
        <ScopeChips choice={choice} direct={direct} all={all} onChange={onChange} />
      )}
      {direct > 0 && (
        <ColumnHeads
          ofResults={!!days}
          layout={layout}
          sort={choice.sort}
          onSort={sort => onChange({ sort })}
        />
      )}
    </>
  );

  return (
    <View style={styles.fill} onTouchStart={holdOrder}>
      <PagedList
        inCard
        // The figures' age is told over the totals, so the list must not tell it again.
        query={{ ...rows, data: shown, dataUpdatedAt: 0, partial: false }}
        header={header}
        empty={<Nobody {...choice} />}
        renderItem={({ id, row }) => (
          <MovableRow place={places.get(id) ?? 0}>
            <PersonRow
              row={row}
              setting={setting}
              hasMostRoom={id === overview?.mostRoom?.user.id}
              chosen={choose && id === chosenId}
            />
          </MovableRow>
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
