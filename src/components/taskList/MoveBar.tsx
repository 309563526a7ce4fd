import { type ReactElement, useState } from "react";
import { StyleSheet } from "react-native";
import type { PersonRef } from "../../../domain/schemas/common";
import type { Task } from "../../../domain/schemas/tasks";
import { pluralize } from "../../../domain/text";
import { useTeamOverview } from "../../hooks/useCounts";
import { useTaskActions } from "../../hooks/useTaskActions";
import { showToast } from "../../store/toasts";
import { ActionButton } from "../ui/buttons";
import { Row } from "../ui/layout";
import { MoveSheet } from "./MoveSheet";

interface MoveBarProps {
  /** As they were when ticked. */
  chosen: readonly Task[];
  onDone: () => void;
}

/** The footer of a list while tasks are being chosen. */
export function MoveBar({ chosen, onDone }: MoveBarProps): ReactElement {
  const { move } = useTaskActions();
  const [choosingWho, setChoosingWho] = useState(false);
  const holders = new Set(chosen.map(task => task.assigneeId));
  const holderId = (holders.size === 1 && [...holders][0]) || undefined;
  // The trail ends with the holder, so the step before it is their manager.
  const overview = useTeamOverview(holderId);
  const trail = overview.data?.trail;
  // Opening the sheet sooner would swap its people under a finger.
  const findingTeam =
    !!holderId && !trail && overview.fetchStatus === "fetching" && !overview.error;
  const nearbyManager = holderId ? (trail?.at(-2) ?? trail?.[0]) : undefined;
  const tasks = pluralize(chosen.length, "task");

  function moveTo(assignee: PersonRef): void {
    onDone();
    showToast({ tone: "info", message: `Moving ${tasks} to ${assignee.displayName}` });
    void move(chosen, assignee);
  }

  return (
    <Row wrap>
      <ActionButton kind="secondary" label="Cancel" style={styles.cancel} onPress={onDone} />
      <ActionButton
        label={chosen.length > 0 ? `Move ${tasks}` : "Tick tasks to move"}
        disabled={chosen.length === 0}
        busy={choosingWho && findingTeam}
        style={styles.move}
        onPress={() => setChoosingWho(true)}
      />
      {choosingWho && !findingTeam && chosen.length > 0 && (
        <MoveSheet
          count={chosen.length}
          holderId={holderId}
          nearbyManager={nearbyManager}
          onChoose={moveTo}
          onClose={() => setChoosingWho(false)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ cancel: { flexGrow: 1 }, move: { flexGrow: 6 } });
