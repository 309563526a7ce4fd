import { type ReactElement, useState } from "react";
import type { AuditEntry } from "../../../domain/schemas/audit";
import type { PersonRef } from "../../../domain/schemas/common";
import { Chip, ChipRow, type Choice } from "../ui/chips";
import { MenuChip } from "../ui/MenuChip";
import { type Period, PeriodChip } from "./PeriodChip";
import { PersonSheet } from "./PersonSheet";

export interface AuditChoices {
  actor?: PersonRef;
  fromNotion?: boolean;
  q?: string;
  entityType?: string;
  /** One record, which stands in for its type. */
  record?: Pick<AuditEntry, "entityId" | "entityName">;
  period?: Period;
}

const ENTITY_TYPES: Choice<string | undefined>[] = [
  { value: undefined, label: "Everything" },
  { value: "task", label: "Tasks" },
  { value: "issue", label: "Issues" },
  { value: "broadcast", label: "Broadcasts" },
  { value: "user", label: "Users" },
  { value: "team", label: "Teams" },
  { value: "notion", label: "Notion settings" },
];

interface AuditFiltersProps {
  choices: AuditChoices;
  onChange: (changed: AuditChoices) => void;
}

export function AuditFilters({ choices, onChange }: AuditFiltersProps): ReactElement {
  const { actor, fromNotion, entityType, record, period } = choices;
  const [pickingActor, setPickingActor] = useState(false);
  return (
    <ChipRow>
      <Chip
        opens
        label={actor?.displayName ?? "Actor"}
        aria-label={`Actor: ${actor?.displayName ?? "Anyone"}`}
        selected={!!actor}
        onPress={() => setPickingActor(true)}
      />
      {record ? (
        <Chip
          selected
          icon="x"
          label={record.entityName}
          aria-label={`Stop showing only ${record.entityName}`}
          onPress={() => onChange({ record: undefined })}
        />
      ) : (
        <MenuChip
          label="Entity"
          choices={ENTITY_TYPES}
          value={entityType}
          onChange={chosen => onChange({ entityType: chosen })}
        />
      )}
      <PeriodChip value={period} onChange={chosen => onChange({ period: chosen })} />
      <Chip
        role="checkbox"
        label="By Notion"
        selected={fromNotion}
        onPress={() => onChange({ fromNotion: !fromNotion, actor: undefined })}
      />
      {pickingActor && (
        <PersonSheet
          title="Actor"
          noOne="Anyone"
          chosenId={actor?.id}
          onChoose={person => onChange({ actor: person ?? undefined, fromNotion: false })}
          onClose={() => setPickingActor(false)}
        />
      )}
    </ChipRow>
  );
}
