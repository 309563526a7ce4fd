import { type ReactElement, useEffect, useState } from "react";
import { StyleSheet } from "react-native";
import { ActionButton } from "../ui/buttons";
import { Row } from "../ui/layout";
import type { TaskChoice } from "./useTaskChoices";

const SECOND_TAP_MS = 400;

/**
 * These take the place of whichever button was just tapped, so for a moment they let a touch pass:
 * a double tap on "Start" must not also mark the task blocked. Give them a new key for each status.
 */
export function StatusButtons({ choices }: { choices: TaskChoice[] }): ReactElement {
  const [settled, setSettled] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(true), SECOND_TAP_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Row wrap style={!settled && styles.untouchable}>
      {choices.map(({ label, icon, take }, index) => (
        <ActionButton
          key={label}
          kind={index === choices.length - 1 ? "primary" : "secondary"}
          label={label}
          icon={icon}
          style={styles.button}
          onPress={() => void take()}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  untouchable: { pointerEvents: "none" },
  button: { flexGrow: 1 },
});
