import { Fragment, type ReactElement, type ReactNode, memo } from "react";
import { View } from "react-native";
import type { Report, ResultsRow } from "../../../domain/schemas/team";
import { useCurrentTime } from "../../hooks/useClock";
import { SPACE, TALL_TARGET } from "../../theme";
import type { News } from "../taskList/taskNews";
import { AppText } from "../ui/AppText";
import { Avatar } from "../ui/Avatar";
import { Icon } from "../ui/Icon";
import { ProgressBar } from "../ui/ProgressBar";
import { Tappable } from "../ui/Tappable";
import { themedStyles } from "../ui/themed";
import { useLargeText } from "../ui/useLargeText";
import { FigureCells } from "./FigureCells";
import type { Period } from "./periods";
import { type Line, reportFacts, resultsFacts, spokenLine, spokenPerson } from "./rowFacts";
import type { RowLayout } from "./rowLayout";

/** What every row of one list shares. It must be memoised. */
export interface RowSetting {
  layout: RowLayout;
  /** It is given only when the rows show results. */
  period: Period | undefined;
  /** The rows come from every level, so each has only its own figures and names its manager. */
  flat: boolean;
  onOpenPerson: (id: string) => void;
  onOpenTeam: (id: string) => void;
}

interface PersonRowProps {
  row: Report | ResultsRow;
  setting: RowSetting;
  hasMostRoom: boolean;
  /** Their page is open beside the list. It is undefined where no page can be. */
  chosen: boolean | undefined;
}

const LETTERS_BESIDE_FIGURES = 20;
const AVATAR = { stacked: 36, beside: 36, table: 32 };

/** Beside the figures there is room for a second piece of news only if both are short. */
function fitting(news: News[], layout: RowLayout): News[] {
  if (layout !== "beside") return news;
  const two = news.slice(0, 2);
  const letters = two.map(({ label }) => label).join("").length;
  return letters <= LETTERS_BESIDE_FIGURES ? two : news.slice(0, 1);
}

interface RowLineProps {
  line: Line;
  layout: RowLayout;
  leading: ReactNode;
  name: string;
  under?: string;
  minor?: boolean;
  spoken: string;
  chosen?: boolean;
  onPress: () => void;
}

function RowLine({
  line,
  layout,
  leading,
  name,
  under,
  minor,
  ...tap
}: RowLineProps): ReactElement {
  const styles = useStyles();
  const inTable = layout === "table";
  const largeText = useLargeText();
  const across = layout !== "stacked";
  const news = fitting(line.news, layout);
  const names = (
    <>
      <AppText
        kind={minor ? "small" : "strong"}
        tone={minor ? "quiet" : "text"}
        numberOfLines={across ? 1 : undefined}
      >
        {name}
      </AppText>
      {!!under && (
        <AppText kind="small" tone="quiet" numberOfLines={1}>
          {under}
        </AppText>
      )}
    </>
  );
  return (
    <View style={[across && styles.across, tap.chosen && styles.chosen]}>
      <Tappable
        feedback="darken"
        aria-label={tap.spoken}
        aria-expanded={tap.chosen}
        style={[styles.person, across && styles.fill, !inTable && !minor && styles.tall]}
        onPress={tap.onPress}
      >
        {!largeText && leading}
        <View style={[styles.fill, inTable && styles.columns]}>
          {inTable ? <View style={styles.fill}>{names}</View> : names}
          {(inTable || news.length > 0) && (
            <AppText kind="small" tone="quiet" style={inTable && styles.fill}>
              {news.map(({ label, tone }, at) => (
                <Fragment key={label}>
                  {at > 0 && " · "}
                  <AppText kind={tone === "quiet" ? "small" : "smallStrong"} tone={tone}>
                    {label}
                  </AppText>
                </Fragment>
              ))}
            </AppText>
          )}
          {!inTable && !minor && line.progress && (
            <ProgressBar share={line.progress.share} style={styles.progress} />
          )}
        </View>
      </Tappable>
      <FigureCells line={line} layout={layout} minor={minor} />
    </View>
  );
}

/** One line for a picker. A manager has their team's line, and their own under it. */
export const PersonRow = memo(function PersonRow({
  row,
  setting: { layout, period, flat, onOpenPerson, onOpenTeam },
  hasMostRoom,
  chosen,
}: PersonRowProps): ReactElement {
  const styles = useStyles();
  const now = useCurrentTime();
  const { id, displayName } = row.user;
  const { own, team, absent, connected } =
    "flag" in row
      ? reportFacts(row, now, hasMostRoom)
      : resultsFacts(row, period as Period, layout === "table");
  const avatar = (
    <Avatar
      name={displayName}
      size={AVATAR[layout]}
      tone={absent ? "quiet" : undefined}
      connected={connected}
    />
  );
  const ownLine = {
    line: own,
    layout,
    chosen,
    spoken: spokenLine(spokenPerson(row, flat), own, connected ? "connected" : undefined),
    onPress: () => onOpenPerson(id),
  };

  if (flat || !team) {
    const under = flat && row.manager ? `under ${row.manager.displayName}` : undefined;
    return <RowLine {...ownLine} leading={avatar} name={displayName} under={under} />;
  }
  return (
    <>
      <RowLine
        line={team}
        layout={layout}
        leading={avatar}
        name={displayName}
        spoken={spokenLine(`Open the team of ${displayName}`, team)}
        onPress={() => onOpenTeam(id)}
      />
      <RowLine
        {...ownLine}
        minor
        name="Own tasks"
        leading={
          <View style={[styles.indent, { width: AVATAR[layout] }]}>
            <Icon name="user" size={16} tone="quiet" />
          </View>
        }
      />
    </>
  );
});

const useStyles = themedStyles(palette => ({
  across: { flexDirection: "row", paddingRight: SPACE.xs },
  chosen: { backgroundColor: palette.tint.brand },
  fill: { flex: 1, minWidth: 0 },
  person: {
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    paddingLeft: SPACE.md,
    paddingRight: SPACE.xs,
    paddingVertical: SPACE.xs,
  },
  tall: { minHeight: TALL_TARGET + SPACE.xs, paddingVertical: 6 },
  columns: { flexDirection: "row", alignItems: "center", gap: SPACE.sm },
  progress: { marginTop: 3, marginBottom: 2, marginRight: SPACE.sm },
  indent: { alignItems: "center" },
}));
