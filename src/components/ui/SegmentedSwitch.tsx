import { type ReactElement, startTransition, useOptimistic } from "react";
import { View } from "react-native";
import { RADIUS, SPACE } from "../../theme";
import { AppText } from "./AppText";
import type { Choice } from "./chips";
import { Tappable } from "./Tappable";
import { themedStyles } from "./themed";

interface SegmentedSwitchProps<Value> {
  label: string;
  choices: readonly Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** One of two to four views of the same thing. */
export function SegmentedSwitch<Value>({
  label,
  choices,
  value: settled,
  onChange,
}: SegmentedSwitchProps<Value>): ReactElement {
  const styles = useStyles();
  // The switch moves at once, however long the page under it takes to follow.
  const [value, showValue] = useOptimistic(settled);
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {choices.map(choice => {
        const chosen = choice.value === value;
        return (
          <Tappable
            key={choice.label}
            role="radio"
            aria-label={choice.label}
            aria-checked={chosen}
            style={[styles.segment, chosen && styles.chosen]}
            onPress={() =>
              startTransition(() => {
                showValue(choice.value);
                onChange(choice.value);
              })
            }
          >
            <AppText kind="label" tone={chosen ? "text" : "quiet"} centered>
              {choice.label}
            </AppText>
          </Tappable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  track: {
    flexDirection: "row",
    flexWrap: "wrap",
    borderRadius: RADIUS.control,
    backgroundColor: palette.inset,
  },
  // The border has the track's colour, so the target is full size and the thumb looks set in.
  segment: {
    flexGrow: 1,
    justifyContent: "center",
    paddingHorizontal: SPACE.sm,
    borderRadius: RADIUS.control,
    borderWidth: 3,
    borderColor: palette.inset,
  },
  chosen: { backgroundColor: palette.thumb },
}));
