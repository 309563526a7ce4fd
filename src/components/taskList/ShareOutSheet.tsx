import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import type { PersonRef } from "../../../domain/schemas/common";
import type { Task } from "../../../domain/schemas/tasks";
import type { Candidate } from "../../../domain/schemas/team";
import { type Share, shareOut } from "../../../domain/shareOut";
import { inThousands, pluralize } from "../../../domain/text";
import { SPACE } from "../../theme";
import { AppText, SectionLabel } from "../ui/AppText";
import { ActionButton } from "../ui/buttons";
import { Column, Rule } from "../ui/layout";
import { Gutters, useBottomClearance } from "../ui/pageParts";
import { Sheet } from "../ui/Sheet";
import { CandidateRow } from "./CandidateRow";
import { CandidateSheet } from "./CandidateSheet";

type Shares = Share<Candidate>[];

interface ShareOutSheetProps {
  tasks: readonly Task[];
  nearbyManager: PersonRef | undefined;
  onConfirm: (shares: Shares) => void;
  onClose: () => void;
}

function WhoGetsWhat({ shares, onClose }: { shares: Shares; onClose: () => void }): ReactElement {
  return (
    <Sheet title="Who gets what" onClose={onClose}>
      {shares.map(({ person, tasks, openAfter }) => (
        <Column key={person.id} gap="hair">
          <SectionLabel>{person.displayName}</SectionLabel>
          <AppText kind="small" tone="quiet">
            Gets {pluralize(tasks.length, "task")}, then {inThousands(openAfter)} open
          </AppText>
          {tasks.map(task => (
            <AppText key={task.id}>{task.title}</AppText>
          ))}
        </Column>
      ))}
    </Sheet>
  );
}

interface FooterProps {
  people: number;
  onReview: () => void;
  onConfirm: () => void;
}

function Footer({ people, onReview, onConfirm }: FooterProps): ReactElement {
  const none = people === 0;
  return (
    <View style={{ paddingBottom: useBottomClearance() }}>
      <Rule />
      <Gutters style={styles.buttons}>
        <ActionButton kind="plain" label="See who gets what" disabled={none} onPress={onReview} />
        <ActionButton
          label={none ? "Tick who takes them" : `Give to ${pluralize(people, "person", "people")}`}
          disabled={none}
          onPress={onConfirm}
        />
      </Gutters>
    </View>
  );
}

/** Each tick deals the tasks again, so the sheet always shows what confirming would do. */
export function ShareOutSheet({ tasks, onConfirm, ...sheet }: ShareOutSheetProps): ReactElement {
  const [ticked, setTicked] = useState<Candidate[]>([]);
  const [reviewing, setReviewing] = useState(false);
  const shares = shareOut(tasks, ticked);

  function toggle(person: Candidate): void {
    setTicked(people => {
      const others = people.filter(({ id }) => id !== person.id);
      return others.length < people.length ? others : [...people, person];
    });
  }

  return (
    <>
      <CandidateSheet
        {...sheet}
        title={`Share out ${pluralize(tasks.length, "task")}`}
        renderPerson={(person, words) => (
          <CandidateRow
            person={person}
            {...words}
            share={shares.find(share => share.person.id === person.id) ?? null}
            onPress={() => toggle(person)}
          />
        )}
        footer={
          <Footer
            people={shares.filter(share => share.tasks.length > 0).length}
            onReview={() => setReviewing(true)}
            onConfirm={() => onConfirm(shares)}
          />
        }
      />
      {reviewing && <WhoGetsWhat shares={shares} onClose={() => setReviewing(false)} />}
    </>
  );
}

const styles = StyleSheet.create({ buttons: { paddingTop: SPACE.xs, gap: SPACE.xs } });
