import type { ReactElement } from "react";
import { type AppearanceChoice, chooseAppearance, useAppearance } from "../../store/appearance";
import { type Choice, ChoiceGroup } from "../ui/chips";
import { SettingsGroup } from "./SettingsGroup";

const CHOICES: Choice<AppearanceChoice>[] = [
  { value: "system", label: "System", icon: "smartphone" },
  { value: "light", label: "Light", icon: "sun" },
  { value: "dark", label: "Dark", icon: "moon" },
];

export function AppearanceChoices(): ReactElement {
  const choice = useAppearance(state => state.choice);
  return (
    <SettingsGroup title="Appearance">
      <ChoiceGroup
        label="Theme on this device"
        choices={CHOICES}
        value={choice}
        onChange={chooseAppearance}
      />
    </SettingsGroup>
  );
}
