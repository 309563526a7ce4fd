import type { ReactElement } from "react";
import type { ResultDays } from "../../../domain/results";
import { overviewCalls } from "../../api/overview";
import { useTeamCounts } from "../../hooks/useCounts";
import { LoadingCards, Notice } from "../ui/states";
import { tasksOf } from "./countLinks";
import { DayChart } from "./DayChart";
import { resultFigures } from "./figures";
import { periodName } from "./periods";
import { Totals } from "./Totals";

/** What one person finished in a period. */
export function PersonResults({ id, days }: { id: string; days: ResultDays }): ReactElement {
  const read = useTeamCounts(overviewCalls.results({ managerId: id, days, limit: 1 }));
  if (!read.data) {
    if (read.error) return <Notice tone="danger" message={read.error.message} />;
    if (read.fetchStatus !== "paused") return <LoadingCards count={1} />;
    return (
      <Notice icon="wifi-off" message="These figures will load when the connection is back." />
    );
  }
  const { person, from, to } = read.data;
  const whose = tasksOf(person.user);
  return (
    <>
      <Totals figures={resultFigures(person.own, whose, { from, to, name: periodName(days) })} />
      {days > 1 && <DayChart key={from} days={person.byDay} whose={whose} />}
    </>
  );
}
