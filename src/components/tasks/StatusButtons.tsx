import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { ActionButton } from "../ui/buttons";
import { Row } from "../ui/layout";
import type { TaskChoice } from "./useTaskChoices";

export function StatusButtons({ choices }: { choices: TaskChoice[] }): ReactElement {
  return (
    <Row wrap>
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

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
