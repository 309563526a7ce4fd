import type { ReactElement, ReactNode } from "react";
import { AppText, SectionLabel } from "../ui/AppText";
import { Column, RaisedCard } from "../ui/layout";

interface SettingsGroupProps {
  title: string;
  /** Under the card. */
  note?: string;
  children: ReactNode;
}

export function SettingsGroup({ title, note, children }: SettingsGroupProps): ReactElement {
  return (
    <Column gap="sm">
      <SectionLabel>{title}</SectionLabel>
      <RaisedCard gap="xs">{children}</RaisedCard>
      {!!note && (
        <AppText kind="small" tone="quiet">
          {note}
        </AppText>
      )}
    </Column>
  );
}
