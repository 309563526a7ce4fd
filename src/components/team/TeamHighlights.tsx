import { type ReactElement, memo } from "react";
import { StyleSheet, View, useWindowDimensions } from "react-native";
import type { Overview } from "../../../domain/schemas/team";
import { SPACE, WIDTH } from "../../theme";
import { ownerlessLinks } from "./countLinks";
import { MostRoom } from "./MostRoom";
import { NeedsOwner } from "./NeedsOwner";

/** Work with no owner, and the person with room for it. Side by side on a tablet or desktop. */
export const TeamHighlights = memo(function TeamHighlights({
  team,
}: {
  team: Overview;
}): ReactElement | null {
  const wide = useWindowDimensions().width > WIDTH.page;
  const manager = team.trail.at(-1);
  const ownerless = manager && team.needsOwner.inactive + team.needsOwner.unassigned > 0;
  const freest = team.mostRoom;
  if (!ownerless && !freest) return null;
  return (
    <View style={[styles.panels, wide && styles.across]}>
      {ownerless && (
        <NeedsOwner
          links={ownerlessLinks(manager, team.needsOwner)}
          style={wide && styles.twoThirds}
        />
      )}
      {freest && <MostRoom person={freest.user} style={wide && styles.oneThird} />}
    </View>
  );
});

const styles = StyleSheet.create({
  panels: { gap: SPACE.sm },
  across: { flexDirection: "row" },
  twoThirds: { flexGrow: 1, flexBasis: "66%" },
  oneThird: { flexGrow: 1, flexBasis: "30%", minWidth: 0 },
});
