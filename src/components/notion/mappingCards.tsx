import { type ReactElement, type ReactNode, useState } from "react";
import { View } from "react-native";
import {
  SYNCED_FIELDS,
  type SyncedField,
  type SyncedKind,
  canHold,
  typeWords,
} from "../../../domain/notion";
import type { NotionConfig, Proposal } from "../../../domain/schemas/notion";
import { AppText } from "../ui/AppText";
import { Column, RaisedCard, Rule } from "../ui/layout";
import { RowGroup } from "../ui/RowGroup";
import { DetailRow, StaticRow, OptionRow } from "../ui/rows";
import { SectionHeading } from "../ui/SectionHeading";
import { SelectField } from "../ui/SelectField";
import { Sheet } from "../ui/Sheet";

export const DATABASE_LABELS: Record<SyncedKind, string> = {
  task: "Task database",
  issue: "Issue database",
};
const LEFT_OUT = "Not synced";

function DatabaseSection({
  kind,
  children,
}: {
  kind: SyncedKind;
  children: ReactNode;
}): ReactElement {
  return (
    <View role="group" aria-label={DATABASE_LABELS[kind]}>
      <SectionHeading title={DATABASE_LABELS[kind]} />
      {children}
    </View>
  );
}

export function SavedMapping({
  kind,
  config,
}: {
  kind: SyncedKind;
  config: NotionConfig;
}): ReactElement {
  return (
    <DatabaseSection kind={kind}>
      <RowGroup>
        <StaticRow
          icon="database"
          label={config[`${kind}DatabaseName`] ?? ""}
          detail="Name in Notion"
        />
        {Object.entries(SYNCED_FIELDS[kind]).map(([key, { label }]) => (
          <DetailRow key={key} label={label}>
            {config.fieldMap[kind]?.[key] ?? LEFT_OUT}
          </DetailRow>
        ))}
      </RowGroup>
    </DatabaseSection>
  );
}

interface PropertyPickerProps extends Pick<Proposal, "properties"> {
  field: SyncedField;
  chosen: string | null;
  onChoose: (id: string | null) => void;
}

function PropertyPicker({
  field,
  properties,
  chosen,
  onChoose,
}: PropertyPickerProps): ReactElement {
  const [open, setOpen] = useState(false);
  const fitting = properties.filter(property => canHold(property, field));
  const options = field.required ? fitting : [...fitting, { id: null, name: LEFT_OUT }];
  const advice = `Choose a ${typeWords(field)} property, or add one in Notion`;
  return (
    <>
      <SelectField
        label={field.label}
        value={fitting.find(property => property.id === chosen)?.name}
        placeholder={LEFT_OUT}
        error={field.required && !chosen ? advice : undefined}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title={field.label} onClose={() => setOpen(false)}>
          <AppText tone="quiet">{advice}.</AppText>
          <Column role="radiogroup" aria-label={field.label} gap="hair">
            {options.map(({ id, name }) => (
              <OptionRow
                key={id ?? ""}
                label={name}
                selected={id === chosen}
                onPress={() => {
                  setOpen(false);
                  onChoose(id);
                }}
              />
            ))}
          </Column>
        </Sheet>
      )}
    </>
  );
}

interface MappingPickerProps {
  kind: SyncedKind;
  proposal: Proposal;
  onChange: (proposal: Proposal) => void;
}

export function MappingPicker({ kind, proposal, onChange }: MappingPickerProps): ReactElement {
  return (
    <DatabaseSection kind={kind}>
      <RaisedCard>
        <DetailRow icon="database" label="Name in Notion">
          {proposal.name}
        </DetailRow>
        <Rule />
        {Object.entries(SYNCED_FIELDS[kind]).map(([key, field]) => (
          <PropertyPicker
            key={key}
            field={field}
            properties={proposal.properties}
            chosen={proposal.fields[key] ?? null}
            onChoose={id => onChange({ ...proposal, fields: { ...proposal.fields, [key]: id } })}
          />
        ))}
      </RaisedCard>
    </DatabaseSection>
  );
}
