import { useFocusEffect, useNavigation } from "expo-router";
import { startTransition, useCallback, useMemo, useState } from "react";
import type { Report } from "../../../domain/schemas/team";
import { type ReportSort, reportOrder } from "../../../domain/workload";

interface Asked {
  sort: ReportSort;
  q: string;
}

interface HeldOrder {
  reports: Report[];
  /** The counts have moved on since the cards were put in order. */
  outOfOrder: boolean;
  hold: () => void;
  release: () => void;
}

/**
 * A page pushed on top does not count as leaving, so that Back finds each card where it was. It
 * follows a change of screen once that has been drawn, so that the tap does not wait for the cards.
 */
function useSettledInView(): boolean {
  const navigation = useNavigation();
  const [inView, setInView] = useState(false);
  useFocusEffect(
    useCallback(() => {
      startTransition(() => setInView(true));
      return () => {
        const state = navigation.getState();
        const onAnotherTab = state?.type === "tab" && state.routes[state.index]?.name !== "team";
        if (onAnotherTab) startTransition(() => setInView(false));
      };
    }, [navigation])
  );
  return inView;
}

/**
 * Keeps cards where they are while the screen is in view, so that none moves under a finger.
 * The order is taken once the figures are fresh, or at the first touch if that comes sooner.
 */
export function useHeldOrder(
  reports: readonly Report[] | undefined,
  { sort, q }: Asked,
  fetching: boolean
): HeldOrder {
  const inView = useSettledInView();
  const [held, setHeld] = useState<Asked & { places: Map<string, number> }>();
  const sorted = useMemo(() => [...(reports ?? [])].sort(reportOrder(sort)), [reports, sort]);

  const holdable = inView && !held && reports !== undefined;
  const hold = (): void => {
    if (holdable)
      setHeld({ sort, q, places: new Map(sorted.map(({ user }, at) => [user.id, at])) });
  };
  if (held && (!inView || held.sort !== sort || held.q !== q)) setHeld(undefined);
  else if (!fetching) hold();

  const shown = useMemo(() => {
    const placeOf = ({ user }: Report): number =>
      held?.places.get(user.id) ?? Number.MAX_SAFE_INTEGER;
    return [...sorted].sort((a, b) => placeOf(a) - placeOf(b));
  }, [sorted, held]);

  return {
    reports: shown,
    outOfOrder: shown.some((report, at) => report !== sorted[at]),
    hold,
    release: () => setHeld(undefined),
  };
}
