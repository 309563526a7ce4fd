import { type ReactElement, useState } from "react";
import { useFormState, useWatch } from "react-hook-form";
import { View } from "react-native";
import { pluralize } from "../../../domain/text";
import { usePlannedPeople } from "../../hooks/usePlannedPeople";
import type { TaskPlan } from "../../store/outbox/taskPlan";
import { AppText } from "../ui/AppText";
import { Chip, ChipRow } from "../ui/chips";
import { SelectField } from "../ui/SelectField";
import { AssigneeSheet } from "./AssigneeSheet";
import { AssigneesSheet } from "./AssigneesSheet";
import { peopleWords } from "./peopleWords";

/** One person, several, or all of the viewer's direct reports. Each gets a task of their own. */
export function AssigneesField(): ReactElement {
  const [choosing, setChoosing] = useState<"one" | "several">();
  const { people, setPeople, reportsFor, holdsReports } = usePlannedPeople();
  const repeats = useWatch<TaskPlan, "repeat">({ name: "repeat" }) !== null;
  const { errors } = useFormState<TaskPlan>({ name: ["assignee", "moreAssignees"] });
  const reports = reportsFor(repeats);
  const isAll = holdsReports(repeats);
  const absent = reportsFor(true).filter(person => !reports.includes(person));
  const close = (): void => setChoosing(undefined);
  return (
    <View>
      <SelectField
        label="Assignee"
        icon={people.length > 1 ? "users" : "user"}
        placeholder="Nobody"
        value={people.length > 0 ? peopleWords(people) : undefined}
        error={errors.moreAssignees?.message ?? (errors.assignee && "Choose the assignee again")}
        onPress={() => setChoosing(people.length > 1 ? "several" : "one")}
      />
      <ChipRow>
        {reportsFor(true).length > 1 && reports.length > 0 && (
          <Chip
            role="checkbox"
            icon="users"
            label="All my reports"
            selected={isAll}
            onPress={() => setPeople(isAll ? [] : reports)}
          />
        )}
        <Chip icon="user-plus" label="Several people" onPress={() => setChoosing("several")} />
      </ChipRow>
      {isAll && absent.length > 0 && (
        <AppText kind="small" tone="quiet">
          {`Leaves out ${pluralize(absent.length, "person who is", "people who are")} away: ${peopleWords(absent)}`}
        </AppText>
      )}
      {choosing === "one" && (
        <AssigneeSheet
          current={people[0] ?? null}
          onChoose={person => setPeople(person ? [person] : [])}
          onClose={close}
        />
      )}
      {choosing === "several" && (
        <AssigneesSheet chosen={people} onChange={setPeople} onClose={close} />
      )}
    </View>
  );
}
