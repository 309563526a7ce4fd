import { type ReactElement, memo } from "react";
import type { Overview, TeamResults } from "../../../domain/schemas/team";
import { ownerlessLinks, tasksUnder } from "./countLinks";
import { DayChart } from "./DayChart";
import { loadFigures, resultFigures } from "./figures";
import { NeedsOwner } from "./NeedsOwner";
import { periodName } from "./periods";
import { Totals } from "./Totals";

/** What stands over the rows: the totals, and then the work without an owner or the day chart. */
export const TeamSummary = memo(function TeamSummary({
  team,
}: {
  team: Overview | TeamResults;
}): ReactElement {
  const manager = team.person.user;
  const whose = { ...tasksUnder(manager), ...(team.trail.length === 1 && { title: "My team" }) };
  const hasPeople = team.headcount.direct > 0;

  if ("needsOwner" in team) {
    const piles = ownerlessLinks(manager, team.needsOwner);
    return (
      <>
        {hasPeople && <Totals figures={loadFigures(team.totals, whose)} />}
        {piles.length > 0 && <NeedsOwner piles={piles} />}
      </>
    );
  }
  const { from, to, byDay } = team;
  const period = { from, to, name: periodName(byDay.length) };
  return (
    <>
      {hasPeople && <Totals figures={resultFigures(team.totals, whose, period)} />}
      {hasPeople && byDay.length > 1 && <DayChart key={from} days={byDay} whose={whose} />}
    </>
  );
});
