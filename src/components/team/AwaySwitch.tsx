import { type ReactElement, useState } from "react";
import { useOwnAway, useSetAway } from "../../hooks/useAway";
import { useCurrentTime } from "../../hooks/useClock";
import { useViewer } from "../../store/session/signIn";
import { SwitchRow } from "../ui/rows";
import { AwaySheet } from "./AwaySheet";
import { awayWords } from "./personWords";

/** For Profile, where people mark themselves away or back. */
export function AwaySwitch(): ReactElement {
  const viewer = useViewer();
  const setAway = useSetAway();
  const [asking, setAsking] = useState(false);
  const away = awayWords({ awayUntil: useOwnAway() }, useCurrentTime());
  return (
    <>
      <SwitchRow
        icon="moon"
        label="I am away"
        detail={away ?? "Tells your managers, and pauses reminders"}
        value={!!away}
        onChange={on => (on ? setAsking(true) : void setAway(viewer, null))}
      />
      {asking && <AwaySheet person={viewer} onClose={() => setAsking(false)} />}
    </>
  );
}
