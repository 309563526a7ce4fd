import type { ReactElement } from "react";
import type { ResultDays } from "../../../domain/teamChoices";
import { useColleagueResults } from "../../hooks/useColleague";
import { AsOf } from "../ui/Loaded";
import { LoadingCards, Notice } from "../ui/states";
import { tasksOf } from "./countLinks";
import { DayChart } from "./DayChart";
import { resultFigures } from "./figures";
import { periodName } from "./periods";
import { Totals } from "./Totals";

/** What one person finished in a period. */
export function PersonResults({ id, days }: { id: string; days: ResultDays }): ReactElement {
  const read = useColleagueResults(id, days);
  if (!read.data) {
    if (read.error) return <Notice tone="danger" message={read.error.message} />;
    if (read.fetchStatus !== "paused") return <LoadingCards count={1} />;
    return (
      <Notice icon="wifi-off" message="These figures will load when the connection is back." />
    );
  }
  const { user, own, byDay, from, to } = read.data;
  const whose = tasksOf(user);
  return (
    <>
      <AsOf query={read} />
      <Totals figures={resultFigures(own, whose, { from, to, name: periodName(days) })} />
      {byDay && days > 1 && <DayChart key={from} days={byDay} whose={whose} />}
    </>
  );
}
