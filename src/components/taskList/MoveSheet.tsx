import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { ROLE_NAMES } from "../../../domain/roles";
import type { PersonRef } from "../../../domain/schemas/common";
import type { Candidate } from "../../../domain/schemas/team";
import { pluralize } from "../../../domain/text";
import { useAssignees } from "../../hooks/usePeople";
import { useViewer } from "../../store/session/signIn";
import { LOAD_WORDS, figureWords, loadTone, loadWords } from "../team/reportWords";
import { AppText } from "../ui/AppText";
import { Avatar } from "../ui/Avatar";
import { Chip, ChipRow } from "../ui/chips";
import { Column } from "../ui/layout";
import { PickerSheet } from "../ui/PickerSheet";
import { LinkRow } from "../ui/rows";
import { useLargeText } from "../ui/useLargeText";

interface MoveSheetProps {
  count: number;
  /** The one person who has all of the chosen tasks, and so is no candidate. */
  holderId: string | undefined;
  /** The manager whose direct reports are offered first. */
  nearbyManager: PersonRef | undefined;
  onChoose: (assignee: PersonRef) => void;
  onClose: () => void;
}

function CandidateRow({
  person,
  onPress,
}: {
  person: Candidate;
  onPress: () => void;
}): ReactElement {
  const { displayName, role, team, load } = person;
  const pressing = load.overdue > 0 ? "overdue" : "dueToday";
  const largeText = useLargeText();
  const post = [ROLE_NAMES[role], team?.name].filter(Boolean).join(" · ");
  return (
    <LinkRow
      aria-label={`${displayName}, ${ROLE_NAMES[role]}: ${loadWords(load)}`}
      label={displayName}
      detail={largeText ? `${post}\n${loadWords(load)}` : post}
      leading={!largeText && <Avatar name={displayName} />}
      trailing={
        !largeText && (
          <View style={{ alignItems: "flex-end" }}>
            <AppText kind="strong" tone={load.open === 0 ? "good" : "text"}>
              {figureWords(load.open, LOAD_WORDS.open)}
            </AppText>
            {load[pressing] > 0 && (
              <AppText kind="caption" tone={loadTone(pressing, load[pressing])}>
                {figureWords(load[pressing], LOAD_WORDS[pressing])}
              </AppText>
            )}
          </View>
        )
      }
      onPress={onPress}
    />
  );
}

export function MoveSheet({
  count,
  holderId,
  nearbyManager,
  onChoose,
  onClose,
}: MoveSheetProps): ReactElement {
  const viewer = useViewer();
  const [q, setQ] = useState("");
  const [everyone, setEveryone] = useState(false);
  const managerId = everyone || q ? undefined : nearbyManager?.id;
  const candidates = useAssignees({ q, sort: "load", managerId });
  const others = candidates.data?.filter(person => person.id !== holderId);
  if (managerId && others?.length === 0) setEveryone(true);

  return (
    <PickerSheet
      title={`Move ${pluralize(count, "task")} to`}
      searchLabel="Search people"
      onSearch={setQ}
      onClose={onClose}
      query={{ ...candidates, data: others }}
      header={
        <Column gap="hair">
          {nearbyManager && !q && (
            <ChipRow>
              <Chip
                role="radio"
                label={
                  nearbyManager.id === viewer.id
                    ? "My reports"
                    : `${nearbyManager.displayName}’s team`
                }
                selected={!everyone}
                onPress={() => setEveryone(false)}
              />
              <Chip
                role="radio"
                label="Everyone"
                selected={everyone}
                onPress={() => setEveryone(true)}
              />
            </ChipRow>
          )}
          <AppText kind="caption" tone="quiet">
            Lightest load first
          </AppText>
        </Column>
      }
      renderItem={person => <CandidateRow person={person} onPress={() => onChoose(person)} />}
    />
  );
}
