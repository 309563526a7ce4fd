import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { RADIUS, SPACE, TALL_TARGET, type Tone, WIDTH } from "../../theme";
import { AppText } from "./AppText";
import { useErrorInView } from "./errorInView";
import { type Glyph, Icon } from "./Icon";
import { Column, Row } from "./layout";
import { RowGroup } from "./RowGroup";
import { themedStyles, useTints } from "./themed";
import { TintedIcon } from "./TintedIcon";
import { useTextScale } from "./typeface";

interface BlankStateProps {
  icon: Glyph;
  title: string;
  /** What to do next. */
  message?: string;
  tone?: Tone;
  /** A button for the next step. */
  children?: ReactNode;
}

export function BlankState({
  icon,
  title,
  message,
  tone,
  children,
}: BlankStateProps): ReactElement {
  return (
    <Column style={useStyles().blank}>
      <TintedIcon icon={icon} tone={tone} size={64} />
      <Column gap="xs">
        <AppText kind="heading" role="heading" aria-level={2} centered>
          {title}
        </AppText>
        {!!message && (
          <AppText kind="small" tone="quiet" centered>
            {message}
          </AppText>
        )}
      </Column>
      {children}
    </Column>
  );
}

/** With less room than this beside it, a notice's button goes under its words. */
const LEAST_WIDTH_OF_WORDS = 100;

/** A tinted line of news within a page. A danger is announced, and scrolled to, when it appears. */
export function Notice({
  tone = "info",
  icon = tone === "danger" ? "alert-circle" : "info",
  message,
  children,
}: Omit<BlankStateProps, "icon" | "title"> & { icon?: Glyph; message: string }): ReactElement {
  const styles = useStyles();
  // A notice with a button of its own is not about the form, so it is not scrolled to.
  const view = useErrorInView(tone === "danger" && !children ? message : undefined);
  const wordsWidth = LEAST_WIDTH_OF_WORDS * useTextScale();
  return (
    <Row
      wrap={!!children}
      ref={view}
      role={tone === "danger" ? "alert" : "status"}
      style={[styles.notice, useTints()[tone]]}
    >
      <Icon name={icon} size={16} tone={tone} />
      <AppText
        kind="smallStrong"
        tone={tone}
        style={[styles.noticeWords, !!children && { minWidth: wordsWidth }]}
      >
        {message}
      </AppText>
      {children}
    </Row>
  );
}

/** The skeleton: the outline of the rows to come. */
export function LoadingCards({
  count = 3,
  height = TALL_TARGET,
}: {
  count?: number;
  height?: number;
}): ReactElement {
  const styles = useStyles();
  return (
    <RowGroup role="progressbar" aria-label="Loading">
      {Array.from({ length: count }, (_, index) => (
        <Column key={index} gap="sm" style={[styles.boneRow, { minHeight: height }]}>
          <View style={[styles.bone, { width: index % 2 ? "50%" : "65%" }]} />
          <View style={[styles.bone, { width: "35%" }]} />
        </Column>
      ))}
    </RowGroup>
  );
}

const useStyles = themedStyles(palette => ({
  blank: {
    alignItems: "center",
    alignSelf: "center",
    maxWidth: WIDTH.dialog,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.xxl,
  },
  notice: { paddingHorizontal: SPACE.md, borderRadius: RADIUS.control },
  noticeWords: { flex: 1, paddingVertical: 10 },
  bone: { height: 12, borderRadius: RADIUS.round, backgroundColor: palette.line },
  boneRow: { justifyContent: "center", paddingHorizontal: SPACE.lg },
}));
