import type { ReactElement } from "react";
import { View } from "react-native";
import { RADIUS, SPACE, TARGET } from "../../theme";
import { AppText } from "../ui/AppText";
import { ProgressBar } from "../ui/ProgressBar";
import { Tappable } from "../ui/Tappable";
import { themedStyles } from "../ui/themed";
import { openCounted } from "./destinations";
import { COLUMNS_ON_A_PHONE, type Figure } from "./figures";
import type { Line, Progress } from "./rowFacts";
import { CELL, type RowLayout } from "./rowLayout";

interface CellsProps {
  layout: RowLayout;
  /** A manager's own figures, under those of their team. */
  minor?: boolean;
}

const LONGEST_AT_FULL_SIZE = 4;

function FigureCell({ figure, layout, minor }: CellsProps & { figure: Figure }): ReactElement {
  const styles = useStyles();
  const { link, label, text, spoken, tone } = figure;
  const isLong = layout === "beside" && text.length > LONGEST_AT_FULL_SIZE;
  const isLight = minor || tone === "quiet" || text.endsWith("%");
  return (
    <Tappable
      aria-label={`${link.title}: ${spoken}`}
      style={[styles.cell, styles[layout]]}
      onPress={() => openCounted(link)}
    >
      {layout === "stacked" && (
        <AppText kind="small" tone="quiet">
          {label}
        </AppText>
      )}
      <AppText
        kind={isLong ? "caption" : isLight ? "label" : "heading"}
        tone={tone}
        centered
        style={tone === "danger" && !minor && styles.marked}
      >
        {text}
      </AppText>
    </Tappable>
  );
}

function ProgressCell({ progress }: { progress: Progress | undefined }): ReactElement {
  const styles = useStyles();
  if (!progress) return <View style={styles.progress} />;
  return (
    <Tappable
      aria-label={`${progress.link.title}: ${progress.spoken}`}
      style={styles.progress}
      onPress={() => openCounted(progress.link)}
    >
      <AppText kind="caption" tone="quiet">
        {progress.text}
      </AppText>
      <ProgressBar share={progress.share} />
    </Tappable>
  );
}

/** The numbers of one line, each of which opens its tasks. */
export function FigureCells({ line, ...look }: CellsProps & { line: Line }): ReactElement {
  const styles = useStyles();
  const inTable = look.layout === "table";
  const figures = inTable ? line.figures : line.figures.slice(0, COLUMNS_ON_A_PHONE);
  // Keyed by place, so that another period changes each cell's words and mounts nothing.
  const cells = figures.map((figure, column) => (
    <FigureCell key={column} figure={figure} {...look} />
  ));
  if (look.layout === "stacked") return <View style={styles.wrapping}>{cells}</View>;
  return (
    <>
      {inTable && <ProgressCell progress={line.progress} />}
      {cells}
    </>
  );
}

const useStyles = themedStyles(palette => ({
  wrapping: {
    flexDirection: "row",
    paddingRight: SPACE.xs,
    flexWrap: "wrap",
    columnGap: SPACE.md,
    paddingLeft: SPACE.md,
  },
  cell: { alignItems: "center", justifyContent: "center" },
  beside: { width: CELL.beside },
  table: { width: CELL.table },
  stacked: { flexGrow: 1, flexDirection: "row", justifyContent: "flex-start", gap: 6 },
  marked: {
    minWidth: TARGET - SPACE.md,
    padding: SPACE.xs,
    overflow: "hidden",
    borderRadius: RADIUS.control - SPACE.xs,
    backgroundColor: palette.tint.danger,
  },
  progress: {
    width: CELL.progress,
    justifyContent: "center",
    gap: 3,
    paddingHorizontal: SPACE.md,
  },
}));
