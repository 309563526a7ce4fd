import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { RADIUS } from "../../theme";
import { ActionButton } from "../ui/buttons";

export function RoutinesButton(): ReactElement {
  return (
    <ActionButton
      kind="secondary"
      icon="repeat"
      label="Routines"
      style={styles.button}
      onPress={() => router.push("/routines")}
    />
  );
}

const styles = StyleSheet.create({ button: { alignSelf: "stretch", borderRadius: RADIUS.inner } });
