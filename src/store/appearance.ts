import AsyncStorage from "@react-native-async-storage/async-storage";
import { useColorScheme } from "react-native";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";
import type { Scheme } from "../theme";

export type AppearanceChoice = Scheme | "system";

/** Belongs to the device, not to the person signed in. */
export const useAppearance = create<{ choice: AppearanceChoice }>()(
  persist((): { choice: AppearanceChoice } => ({ choice: "system" }), {
    name: "appearance",
    storage: createJSONStorage(() => AsyncStorage),
  })
);

export function chooseAppearance(choice: AppearanceChoice): void {
  useAppearance.setState({ choice });
}

export function useSchemeInForce(): Scheme {
  const choice = useAppearance(state => state.choice);
  const system = useColorScheme() === "dark" ? "dark" : "light";
  return choice === "system" ? system : choice;
}
