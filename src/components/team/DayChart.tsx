import { chunk } from "es-toolkit/array/chunk";
import { sumBy } from "es-toolkit/math/sumBy";
import { type ReactElement, useState } from "react";
import { View } from "react-native";
import type { DayResults } from "../../../domain/schemas/team";
import { inThousands } from "../../../domain/text";
import { SPACE } from "../../theme";
import { AppText } from "../ui/AppText";
import { IconButton } from "../ui/buttons";
import { useSurfaces } from "../ui/layout";
import { usePageRoom } from "../ui/room";
import { Tappable } from "../ui/Tappable";
import { themedStyles } from "../ui/themed";
import { longDateWords } from "../ui/timeWords";
import { type Whose, outcomeLinks } from "./countLinks";
import { openCounted } from "./destinations";

const TALLEST_BAR = 44;
/** With less room than this for each day, a tap enlarges a few days in place of opening one. */
const NARROWEST_DAY = 38;
const DAYS_ENLARGED = 6;
const WEEK = 7;

/** "Mon" and "4 Jan", cut from the date as the device orders it. */
function shortNames({ from }: DayResults): { weekday: string; date: string } {
  const [weekday = "", ...date] = longDateWords(from).split(" ");
  return { weekday: weekday.slice(0, 3), date: date.map(word => word.slice(0, 3)).join(" ") };
}

function doneWords(days: DayResults[]): string {
  const [done, late] = [sumBy(days, day => day.done), sumBy(days, day => day.late)];
  return `${inThousands(done)} done, ${inThousands(late)} late`;
}

function Bar({ day: { done, late }, most }: { day: DayResults; most: number }): ReactElement {
  const styles = useStyles();
  const heightOf = (count: number): number => Math.max(2, (TALLEST_BAR * count) / most);
  return (
    <View style={styles.bar}>
      {late > 0 && <View style={[styles.late, { height: heightOf(late) }]} />}
      {done > late && <View style={[styles.done, { height: heightOf(done - late) }]} />}
      {done === 0 && <View style={styles.none} />}
    </View>
  );
}

/** What was done on each day, with the late part in red on top. */
export function DayChart({ days, whose }: { days: DayResults[]; whose: Whose }): ReactElement {
  const styles = useStyles();
  const [enlarged, setEnlarged] = useState<number>();
  const crowded = usePageRoom() / days.length < NARROWEST_DAY && days.length > WEEK;
  const spans = crowded ? chunk(days, DAYS_ENLARGED) : [];
  const span = enlarged === undefined ? undefined : spans[enlarged];
  const most = Math.max(1, ...days.map(day => day.done));

  function renderDay(day: DayResults): ReactElement {
    const name = longDateWords(day.from);
    const { weekday, date } = shortNames(day);
    return (
      <Tappable
        key={day.date}
        aria-label={`${name}: ${doneWords([day])}`}
        style={styles.day}
        onPress={() => openCounted(outcomeLinks(day, whose, { ...day, name }).done)}
      >
        <AppText kind="micro" centered>
          {inThousands(day.done)}
        </AppText>
        <Bar day={day} most={most} />
        <AppText kind="micro" tone="quiet" centered>
          {days.length <= WEEK
            ? weekday
            : span
              ? date.replace(" ", "\n")
              : Number(day.date.slice(-2))}
        </AppText>
      </Tappable>
    );
  }

  function renderSpan(some: DayResults[], at: number): ReactElement {
    const first = shortNames(some[0] as DayResults).date;
    return (
      <Tappable
        key={first}
        aria-label={`Enlarge ${some.length} days from ${first}: ${doneWords(some)}`}
        style={[styles.day, styles.span]}
        onPress={() => setEnlarged(at)}
      >
        <View style={styles.slimBars}>
          {some.map(day => (
            <View key={day.date} style={styles.slim}>
              <Bar day={day} most={most} />
            </View>
          ))}
        </View>
        <AppText kind="micro" tone="quiet" numberOfLines={1}>
          {first}
        </AppText>
      </Tappable>
    );
  }

  return (
    <View role="group" aria-label="Done by day" style={[useSurfaces().card, styles.chart]}>
      {span && (
        <IconButton
          kind="plain"
          icon="zoom-out"
          label={`Show all ${days.length} days`}
          style={styles.zoomOut}
          onPress={() => setEnlarged(undefined)}
        />
      )}
      {crowded && !span ? spans.map(renderSpan) : (span ?? days).map(renderDay)}
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  chart: { flexDirection: "row", paddingHorizontal: SPACE.sm, paddingVertical: SPACE.sm },
  day: {
    flex: 1,
    minWidth: 0,
    minHeight: TALLEST_BAR + 38,
    justifyContent: "flex-end",
    gap: 3,
    paddingHorizontal: 3,
  },
  span: { paddingHorizontal: 1 },
  slimBars: { flexDirection: "row", alignItems: "flex-end", gap: 2 },
  slim: { flex: 1 },
  bar: {
    alignSelf: "center",
    width: "100%",
    maxWidth: 56,
    gap: 1,
    overflow: "hidden",
    borderTopLeftRadius: 3,
    borderTopRightRadius: 3,
  },
  late: { backgroundColor: palette.fill.danger },
  done: { backgroundColor: palette.fill.brand },
  none: { height: 2, backgroundColor: palette.inset },
  zoomOut: { alignSelf: "center", marginHorizontal: -SPACE.xs },
}));
