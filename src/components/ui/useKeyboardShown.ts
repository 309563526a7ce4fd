import { useEffect, useState } from "react";
import { Keyboard, Platform } from "react-native";

/** Android says nothing before the keyboard moves. */
const WHEN = Platform.OS === "ios" ? "Will" : "Did";

/** The keyboard covers the home bar, so no room is kept for that while someone types. */
export function useKeyboardShown(): boolean {
  const [shown, setShown] = useState(false);
  useEffect(() => {
    const listeners = [
      Keyboard.addListener(`keyboard${WHEN}Show`, () => setShown(true)),
      Keyboard.addListener(`keyboard${WHEN}Hide`, () => setShown(false)),
    ];
    return () => listeners.forEach(listener => listener.remove());
  }, []);
  return shown;
}
