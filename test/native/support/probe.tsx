import { waitFor } from "@testing-library/react-native";
import { ToastArea } from "../../../src/components/ui/ToastArea";
import { openApp } from "./app";

/** Runs hooks on a screen of the real app. `now` is what they last gave, and `seen` all that they have. */
export async function openProbe(useWatched, { as, routes } = {}) {
  const probe = { now: undefined, seen: [] };
  function Probe() {
    probe.now = useWatched();
    probe.seen.push(probe.now);
    return <ToastArea />;
  }
  await openApp("/probe", { as, routes: { ...routes, probe: Probe } });
  await waitFor(() => expect(probe.seen).not.toEqual([]));
  return probe;
}

export const titlesOf = read => read.data?.map(task => task.title);
