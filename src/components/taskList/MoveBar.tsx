import { type ReactElement, useState } from "react";
import { StyleSheet } from "react-native";
import type { PersonRef } from "../../../domain/schemas/common";
import type { Task } from "../../../domain/schemas/tasks";
import type { Share } from "../../../domain/shareOut";
import { pluralize } from "../../../domain/text";
import { useColleague } from "../../hooks/useColleague";
import { useTaskActions } from "../../hooks/useTaskActions";
import { useViewer } from "../../store/session/signIn";
import { showToast } from "../../store/toasts";
import { ActionButton, IconButton } from "../ui/buttons";
import { Row } from "../ui/layout";
import { CandidateRow } from "./CandidateRow";
import { CandidateSheet } from "./CandidateSheet";
import { ShareOutSheet } from "./ShareOutSheet";

interface MoveBarProps {
  /** The chosen tasks, as they were when they were ticked. */
  chosen: readonly Task[];
  /** Sharing out is the main action, in place of a move to one person. */
  sharing?: boolean;
  onDone: () => void;
}

/** The footer of a list while tasks are being chosen. */
export function MoveBar({ chosen, sharing = false, onDone }: MoveBarProps): ReactElement {
  const viewer = useViewer();
  const { move } = useTaskActions();
  const [sheet, setSheet] = useState<"move" | "share">();
  const assigneeIds = new Set(chosen.map(task => task.assigneeId));
  const fromId = (assigneeIds.size === 1 && [...assigneeIds][0]) || undefined;
  const fromPerson = useColleague(fromId ?? viewer.id);
  // Opening a sheet sooner would swap its people under a finger.
  const findingTeam =
    !!fromId && !fromPerson.data && fromPerson.fetchStatus === "fetching" && !fromPerson.error;
  const theirManager = (fromId && fromPerson.data?.manager) || undefined;
  const nearbyManager = fromId === viewer.id ? viewer : theirManager;
  const tasks = pluralize(chosen.length, "task");
  const none = chosen.length === 0;
  const shown = findingTeam || none ? undefined : sheet;
  const close = (): void => setSheet(undefined);

  function moveTo(assignee: PersonRef): void {
    onDone();
    showToast({ tone: "info", message: `Moving ${tasks} to ${assignee.displayName}` });
    void move(chosen, assignee);
  }

  function deal(shares: Share<PersonRef>[]): void {
    onDone();
    showToast({ tone: "info", message: `Sharing out ${tasks}` });
    for (const { person, tasks: dealt } of shares) {
      const moving = dealt.filter(task => task.assigneeId !== person.id);
      if (moving.length > 0) void move(moving, person);
    }
  }

  function action(opens: "move" | "share", verb: string, isMain: boolean): ReactElement {
    const label = none ? "Tick tasks" : `${verb} ${tasks}`;
    return (
      <ActionButton
        kind={isMain ? "primary" : "secondary"}
        label={isMain ? label : verb}
        aria-label={none && !isMain ? verb : label}
        disabled={none}
        busy={sheet === opens && findingTeam}
        style={isMain ? styles.main : styles.other}
        onPress={() => setSheet(opens)}
      />
    );
  }

  return (
    <Row wrap>
      <IconButton icon="x" label="Cancel" onPress={onDone} />
      {sharing ? action("move", "Move", false) : action("share", "Share out", false)}
      {sharing ? action("share", "Share out", true) : action("move", "Move", true)}
      {shown === "move" && (
        <CandidateSheet
          title={`Move ${tasks} to`}
          nearbyManager={nearbyManager}
          leftOutId={fromId}
          renderPerson={(person, words) => (
            <CandidateRow person={person} {...words} onPress={() => moveTo(person)} />
          )}
          onClose={close}
        />
      )}
      {shown === "share" && (
        <ShareOutSheet
          tasks={chosen}
          nearbyManager={nearbyManager}
          onConfirm={deal}
          onClose={close}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  other: { flexGrow: 1, alignSelf: "stretch" },
  main: { flexGrow: 6 },
});
