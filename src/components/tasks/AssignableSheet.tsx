import { compact } from "es-toolkit/array/compact";
import { pick } from "es-toolkit/object/pick";
import { type ReactElement, type ReactNode, useState } from "react";
import { isAway } from "../../../domain/presence";
import { leadsPeople } from "../../../domain/roles";
import type { PersonRef } from "../../../domain/schemas/common";
import type { Candidate } from "../../../domain/schemas/team";
import { useCurrentTime } from "../../hooks/useClock";
import { useAssignees } from "../../hooks/usePeople";
import { useViewer } from "../../store/session/signIn";
import { type Listed, awayWords, postWords } from "../team/personWords";
import { Avatar } from "../ui/Avatar";
import { PickerSheet } from "../ui/PickerSheet";
import { Notice } from "../ui/states";

/** The viewer can be chosen before their load is known, and with no connection. */
type Assignable = Listed & Partial<Pick<Candidate, "load" | "awayUntil">>;

interface AssignableSheetProps {
  title: string;
  /** Stands above the people, except during a search. */
  firstRow?: ReactNode;
  footer?: ReactNode;
  renderPerson: (
    person: PersonRef,
    row: { leading: ReactNode; label: string; detail: string }
  ) => ReactElement;
  onClose: () => void;
}

/** "Senior Picker · Picking A · 7 open · 2 overdue", after any absence. */
function standingWords(person: Assignable, listed: readonly Assignable[], now: number): string {
  const { load } = person;
  return compact([
    awayWords(person, now),
    postWords(person, listed),
    load && `${load.open} open`,
    load?.overdue && `${load.overdue} overdue`,
  ]).join(" · ");
}

/** The viewer first, then the active people under them. Whoever is away comes last. */
export function AssignableSheet({
  firstRow,
  renderPerson,
  ...sheet
}: AssignableSheetProps): ReactElement {
  const viewer = useViewer();
  const [q, setQ] = useState("");
  const found = useAssignees({ q });
  const now = useCurrentTime();
  const isAbsent = ({ awayUntil = null }: Assignable): boolean => isAway({ awayUntil }, now);
  function viewerFirst(people: Assignable[] = []): Assignable[] {
    const self = people.find(({ id }) => id === viewer.id) ?? viewer;
    return isAbsent(self) ? people : [self, ...people.filter(person => person !== self)];
  }
  const offline = found.fetchStatus === "paused";
  const listsViewer = !q && (found.data !== undefined || offline);
  const listed = listsViewer ? viewerFirst(found.data) : found.data;

  return (
    <PickerSheet<Assignable>
      {...sheet}
      searchLabel="Search people"
      onSearch={setQ}
      query={{ ...found, data: listed }}
      header={
        <>
          {leadsPeople(viewer) && offline && (!found.data || found.partial) && (
            <Notice icon="smartphone" message="Showing only the people that this device knows." />
          )}
          {!q && firstRow}
        </>
      }
      renderItem={person =>
        renderPerson(pick(person, ["id", "displayName"]), {
          leading: (
            <Avatar name={person.displayName} tone={isAbsent(person) ? "quiet" : undefined} />
          ),
          label: person.id === viewer.id ? `${person.displayName} (you)` : person.displayName,
          detail: standingWords(person, listed ?? [], now),
        })
      }
    />
  );
}
