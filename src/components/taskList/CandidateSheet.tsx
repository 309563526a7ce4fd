import { sortBy } from "es-toolkit/array/sortBy";
import { type ReactElement, type ReactNode, useState } from "react";
import { isAway, mayBeSuggested } from "../../../domain/presence";
import type { PersonRef } from "../../../domain/schemas/common";
import type { Candidate } from "../../../domain/schemas/team";
import { useCurrentTime } from "../../hooks/useClock";
import { useAssignees } from "../../hooks/usePeople";
import { useViewer } from "../../store/session/signIn";
import { awayWords, postWords, lastSeenWords } from "../team/personWords";
import { UncountedNotice } from "../team/UncountedNotice";
import { AppText } from "../ui/AppText";
import { Chip, ChipRow } from "../ui/chips";
import { Column } from "../ui/layout";
import { PickerSheet } from "../ui/PickerSheet";

export interface CandidateWords {
  /** Their role, and what tells them from a namesake. */
  post: string;
  /** Given for someone who is away, or whose device has been silent. */
  absence: string | undefined;
}

interface CandidateSheetProps {
  title: string;
  /** The manager whose direct reports are offered first. */
  nearbyManager: PersonRef | undefined;
  leftOutId?: string;
  renderPerson: (person: Candidate, words: CandidateWords) => ReactElement;
  footer?: ReactNode;
  onClose: () => void;
}

/** The people whom work can go to: first those who are there, and the lightest load among them. */
export function CandidateSheet({
  nearbyManager,
  leftOutId,
  renderPerson,
  ...sheet
}: CandidateSheetProps): ReactElement {
  const viewer = useViewer();
  const now = useCurrentTime();
  const [q, setQ] = useState("");
  const [everyone, setEveryone] = useState(false);
  const managerId = everyone || q ? undefined : nearbyManager?.id;
  const candidates = useAssignees({ q, sort: "load", managerId });
  const isSilent = (person: Candidate): boolean =>
    person.id !== viewer.id && !mayBeSuggested(person, now);
  const all = candidates.data ?? [];
  const listed = sortBy(
    all.filter(person => person.id !== leftOutId),
    [person => isAway(person, now), isSilent]
  );
  if (managerId && candidates.data && listed.length === 0) setEveryone(true);

  const scope = (label: string, value: boolean): ReactElement => (
    <Chip
      role="radio"
      label={label}
      selected={everyone === value}
      onPress={() => setEveryone(value)}
    />
  );
  return (
    <PickerSheet
      {...sheet}
      searchLabel="Search people"
      onSearch={setQ}
      query={{ ...candidates, data: candidates.data && listed }}
      header={
        <Column gap="hair">
          {nearbyManager && !q && (
            <ChipRow>
              {scope(
                nearbyManager.id === viewer.id
                  ? "My reports"
                  : `${nearbyManager.displayName}’s team`,
                false
              )}
              {scope("Everyone", true)}
            </ChipRow>
          )}
          <UncountedNotice />
          <AppText kind="caption" tone="quiet">
            Lightest load first, among those who are here
          </AppText>
        </Column>
      }
      renderItem={person =>
        renderPerson(person, {
          post: postWords(person, all),
          absence:
            awayWords(person, now) ?? (isSilent(person) ? lastSeenWords(person, now) : undefined),
        })
      }
    />
  );
}
