import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { RADIUS, SPACE, type Tone, WIDTH, tintOf } from "../../theme";
import { AppText } from "./AppText";
import { IconDisc } from "./Avatar";
import { type Glyph, Icon } from "./Icon";
import { Column, RaisedCard, Row } from "./layout";
import { themedStyles, usePalette } from "./themed";

interface BlankStateProps {
  icon: Glyph;
  title: string;
  /** What to do next. */
  message?: string;
  tone?: Tone;
  /** A button. */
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
      <IconDisc icon={icon} tone={tone} size={64} />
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

/** A tinted line of news within a page. A danger is announced when it appears. */
export function Notice({
  tone = "info",
  icon = tone === "danger" ? "alert-circle" : "info",
  message,
  children,
}: Omit<BlankStateProps, "icon" | "title"> & { icon?: Glyph; message: string }): ReactElement {
  const styles = useStyles();
  const backgroundColor = tintOf(usePalette()[tone]);
  return (
    <Row role={tone === "danger" ? "alert" : "status"} style={[styles.notice, { backgroundColor }]}>
      <Icon name={icon} size={16} tone={tone} />
      <AppText kind="smallStrong" tone={tone} style={styles.noticeWords}>
        {message}
      </AppText>
      {children}
    </Row>
  );
}

/** The skeleton: the outline of the cards to come. */
export function LoadingCards({
  count = 3,
  height = 88,
}: {
  count?: number;
  height?: number;
}): ReactElement {
  const styles = useStyles();
  return (
    <Column role="progressbar" aria-label="Loading">
      {Array.from({ length: count }, (_, index) => (
        <RaisedCard key={index} style={{ minHeight: height, opacity: 1 - index / (count + 1) }}>
          <Row gap="md">
            <View style={[styles.bone, styles.roundBone]} />
            <Column gap="sm" grow>
              <View style={[styles.bone, { width: "65%" }]} />
              <View style={[styles.bone, { width: "40%" }]} />
            </Column>
          </Row>
        </RaisedCard>
      ))}
    </Column>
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
  roundBone: { width: 40, height: 40 },
}));
