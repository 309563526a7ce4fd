import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useRef } from "react";
import { Platform } from "react-native";
import { goBack } from "../shell/PageHeading";
import { type Question, askToConfirm } from "./dialogs";

const DISCARD: Question = {
  title: "Discard your changes?",
  confirmLabel: "Discard",
  cancelLabel: "Keep editing",
  danger: true,
};

export function askToDiscard(): Promise<boolean> {
  return askToConfirm(DISCARD);
}

/** Asks before what was typed is lost. Returns the way out for after a save, which does not ask. */
export function useLeaving(unsaved: boolean, question: Question = DISCARD): () => void {
  const navigation = useNavigation();
  const saved = useRef(false);
  usePreventRemove(unsaved, async ({ data }) => {
    if (saved.current || (await askToConfirm(question))) navigation.dispatch(data.action);
    // A browser's Back has changed the address before anyone could be asked.
    else if (Platform.OS === "web" && data.action.type === "RESET") history.forward();
  });
  return () => {
    saved.current = true;
    goBack();
  };
}
