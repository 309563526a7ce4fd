import type { ReactElement } from "react";
import { View } from "react-native";
import { type AppearanceChoice, chooseAppearance, useAppearance } from "../../store/appearance";
import type { Choice } from "../ui/chips";
import { SectionHeading } from "../ui/SectionHeading";
import { SegmentedSwitch } from "../ui/SegmentedSwitch";

const TITLE = "Theme on this device";

const CHOICES: Choice<AppearanceChoice>[] = [
  { value: "system", label: "System" },
  { value: "light", label: "Light" },
  { value: "dark", label: "Dark" },
];

export function AppearanceChoices(): ReactElement {
  const choice = useAppearance(state => state.choice);
  return (
    <View>
      <SectionHeading title={TITLE} />
      <SegmentedSwitch label={TITLE} choices={CHOICES} value={choice} onChange={chooseAppearance} />
    </View>
  );
}
