import { useIsFocused } from "expo-router";
import { useEffect, useEffectEvent } from "react";
import { BackHandler } from "react-native";

/** While a page is in a mode of its own, Android's Back leaves the mode and not the page. */
export function useBackStep(isInMode: boolean, leaveMode: () => void): void {
  const isOnShow = useIsFocused();
  const leave = useEffectEvent(leaveMode);
  useEffect(() => {
    if (!isInMode || !isOnShow) return;
    const back = BackHandler.addEventListener("hardwareBackPress", () => {
      leave();
      return true;
    });
    return () => back.remove();
  }, [isInMode, isOnShow]);
}
