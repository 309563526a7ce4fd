import type { ReactElement } from "react";
import { ScrollView } from "react-native";
import { create } from "zustand";
import { RADIUS, SPACE, WIDTH } from "../../theme";
import { AppText } from "./AppText";
import { ActionButton } from "./buttons";
import { Column, RaisedCard } from "./layout";
import { Overlay } from "./Overlay";
import { themedStyles } from "./themed";
import { useOnPageChange } from "./useOnPageChange";

export interface Question {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** The action destroys something. */
  danger?: boolean;
}

const useQuestion = create<{ asked?: Question & { answer: (yes: boolean) => void } }>(() => ({}));

export function declineQuestion(): void {
  useQuestion.getState().asked?.answer(false);
}

/** Resolves to whether the person agreed. `Alert.alert` would do nothing on the web. */
export function askToConfirm(question: Question): Promise<boolean> {
  declineQuestion();
  return new Promise(resolve => {
    const answer = (yes: boolean): void => {
      useQuestion.setState({ asked: undefined });
      resolve(yes);
    };
    useQuestion.setState({ asked: { ...question, answer } });
  });
}

export function ConfirmDialog(): ReactElement | null {
  const styles = useStyles();
  const asked = useQuestion(state => state.asked);
  useOnPageChange(declineQuestion);
  if (!asked) return null;
  return (
    <Overlay title={asked.title} onDismiss={declineQuestion}>
      <ScrollView style={styles.scrim} contentContainerStyle={styles.centre}>
        <RaisedCard gap="xl" style={styles.dialog}>
          <Column gap="sm">
            <AppText kind="pageTitle" role="heading">
              {asked.title}
            </AppText>
            {!!asked.message && <AppText tone="quiet">{asked.message}</AppText>}
          </Column>
          <Column gap="sm">
            <ActionButton
              kind={asked.danger ? "danger" : "primary"}
              label={asked.confirmLabel}
              onPress={() => asked.answer(true)}
            />
            <ActionButton
              kind="secondary"
              label={asked.cancelLabel ?? "Cancel"}
              onPress={declineQuestion}
            />
          </Column>
        </RaisedCard>
      </ScrollView>
    </Overlay>
  );
}

const useStyles = themedStyles(palette => ({
  scrim: { backgroundColor: palette.scrim },
  centre: { flexGrow: 1, alignItems: "center", justifyContent: "center", padding: SPACE.xl },
  dialog: {
    width: "100%",
    maxWidth: WIDTH.dialog,
    padding: SPACE.xl,
    borderRadius: RADIUS.sheet,
    boxShadow: palette.floatShadow,
  },
}));
