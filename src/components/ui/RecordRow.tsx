import type { ReactElement } from "react";
import { View } from "react-native";
import { SPACE, TALL_TARGET, type Tone } from "../../theme";
import { AppText } from "./AppText";
import type { Glyph } from "./Icon";
import { Pill } from "./Pill";
import { useHasColumns } from "./room";
import { ROW_IN_CARD } from "./RowGroup";
import { Tappable, type TappableProps } from "./Tappable";
import { themedStyles } from "./themed";
import { TintedIcon } from "./TintedIcon";
import { useLargeText } from "./useLargeText";

interface RecordRowProps extends Omit<TappableProps, "children"> {
  icon: Glyph;
  tone?: Tone;
  title: string;
  /** Says where the record is from, who made it and when. */
  detail: string;
  /** What is unusual about the record. It leads the second line, in colour. */
  news: { label: string; tone: Tone }[];
  /** Its page is open beside the list. */
  chosen?: boolean;
}

/** A row of a long list in a card. At a desk it is one line, with the detail as a column. */
export function RecordRow({
  icon,
  tone,
  title,
  detail,
  news,
  chosen,
  ...rest
}: RecordRowProps): ReactElement {
  const styles = useStyles();
  const oneLine = useHasColumns();
  const largeText = useLargeText();
  return (
    <Tappable
      feedback="darken"
      aria-expanded={chosen}
      style={[styles.row, !oneLine && styles.tall, chosen && styles.chosen]}
      {...rest}
    >
      {!largeText && <TintedIcon icon={icon} tone={tone} size={oneLine ? 32 : 40} />}
      <View style={[styles.words, oneLine && styles.line]}>
        <AppText kind="strong" numberOfLines={oneLine ? 1 : 3}>
          {title}
        </AppText>
        {oneLine && (
          <View style={styles.pills}>
            {news.map(item => (
              <Pill key={item.label} {...item} />
            ))}
          </View>
        )}
        <AppText
          kind="small"
          tone="quiet"
          numberOfLines={oneLine ? 1 : 3}
          style={oneLine && styles.column}
        >
          {!oneLine &&
            news.map(({ label, tone }) => (
              <AppText key={label} kind="smallStrong" tone={tone}>{`${label} · `}</AppText>
            ))}
          <AppText kind="small" tone="quiet">
            {detail}
          </AppText>
        </AppText>
      </View>
    </Tappable>
  );
}

const useStyles = themedStyles(palette => ({
  row: ROW_IN_CARD,
  tall: { minHeight: TALL_TARGET },
  chosen: { backgroundColor: palette.tint.brand },
  words: { flex: 1, minWidth: 0 },
  line: { flexDirection: "row", alignItems: "center", gap: SPACE.sm },
  column: { width: "36%", flexShrink: 0 },
  pills: { flexDirection: "row", flexGrow: 1, gap: SPACE.xs },
}));
