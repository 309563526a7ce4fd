import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SPACE } from "../../theme";
import { AppText } from "../ui/AppText";
import { RowGroup } from "../ui/RowGroup";
import { SectionHeading } from "../ui/SectionHeading";

interface SettingsGroupProps {
  title: string;
  /** This is drawn under the card. */
  note?: string;
  /** The children are the card's rows. */
  children: ReactNode;
}

export function SettingsGroup({ title, note, children }: SettingsGroupProps): ReactElement {
  return (
    <View>
      <SectionHeading title={title} />
      <RowGroup>{children}</RowGroup>
      {!!note && (
        <AppText kind="small" tone="quiet" style={styles.note}>
          {note}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ note: { padding: SPACE.xs } });
