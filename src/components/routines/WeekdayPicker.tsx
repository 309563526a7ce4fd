import { xor } from "es-toolkit/array/xor";
import type { ReactElement } from "react";
import { View } from "react-native";
import { RADIUS, TARGET } from "../../theme";
import { AppText } from "../ui/AppText";
import { usePageRoom } from "../ui/room";
import { Tappable } from "../ui/Tappable";
import { themedStyles } from "../ui/themed";
import { EVERY_DAY, weekdayWords } from "./scheduleWords";

/** With less room, the seven days go on two lines. */
const ROOM_FOR_A_WEEK = 8 * TARGET;

interface WeekdayPickerProps {
  value: number[];
  onChange: (weekdays: number[]) => void;
}

export function WeekdayPicker({ value, onChange }: WeekdayPickerProps): ReactElement {
  const styles = useStyles();
  const oneLine = usePageRoom() >= ROOM_FOR_A_WEEK;
  return (
    <View style={styles.week}>
      {EVERY_DAY.map(day => {
        const ticked = value.includes(day);
        return (
          <Tappable
            key={day}
            role="checkbox"
            aria-label={weekdayWords(day)}
            aria-checked={ticked}
            style={[styles.day, oneLine ? styles.seventh : styles.quarter, ticked && styles.ticked]}
            onPress={() => onChange(xor(value, [day]).sort())}
          >
            <AppText kind="label" tone={ticked ? "onBrand" : "text"} centered>
              {weekdayWords(day)}
            </AppText>
          </Tappable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  week: { flexDirection: "row", flexWrap: "wrap", gap: 2 },
  day: {
    justifyContent: "center",
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: palette.cardEdge,
    backgroundColor: palette.card,
  },
  seventh: { flex: 1 },
  quarter: { width: "24%" },
  ticked: { borderColor: palette.brand, backgroundColor: palette.brand },
}));
