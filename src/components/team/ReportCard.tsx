import { type ReactElement, memo } from "react";
import { StyleSheet, View, useWindowDimensions } from "react-native";
import { ROLE_NAMES } from "../../../domain/roles";
import type { Report } from "../../../domain/schemas/team";
import { wholeLoad } from "../../../domain/workload";
import { SPACE } from "../../theme";
import { AppText, SectionLabel } from "../ui/AppText";
import { Avatar } from "../ui/Avatar";
import { Icon } from "../ui/Icon";
import { Column, RaisedCard, Row, Rule } from "../ui/layout";
import { Pill } from "../ui/Pill";
import { Tappable } from "../ui/Tappable";
import { useCurrentTime } from "../../hooks/useClock";
import { useLargeText } from "../ui/useLargeText";
import { CellAction, CountCells } from "./CountCells";
import { ownLinks, teamLinks } from "./countLinks";
import { openCounted, openNewTaskFor, openTeamOf, openToMove } from "./destinations";
import { LoadBar } from "./LoadBar";
import {
  figureWords,
  peopleWords,
  reportSentence,
  standingOf,
  todayTotal,
  todayWords,
} from "./reportWords";
import { TodayRing } from "./TodayRing";

const AVATAR_FROM_WIDTH = 360;

interface ReportCardProps {
  report: Report;
  barScale: number;
  /** For a search result, which may be anywhere down the line. */
  namesManager: boolean;
}

/** Shown also when all is well, so that a task falling due does not change the card's height. */
function TeamStanding({ overdue }: { overdue: number }): ReactElement {
  if (overdue === 0) return <Pill label="Their team is on time" tone="good" icon="check-circle" />;
  return (
    <Pill label={figureWords(overdue, "overdue in their team")} tone="danger" icon="alert-circle" />
  );
}

function Person({ report, barScale, namesManager }: ReportCardProps): ReactElement {
  const { user, manager, own, below, flag } = report;
  const now = useCurrentTime();
  const standing = standingOf(report, now);
  const largeText = useLargeText();
  const hasRoomForAvatar = useWindowDimensions().width >= AVATAR_FROM_WIDTH && !largeText;
  return (
    <Tappable
      aria-label={reportSentence(report, now)}
      style={styles.person}
      onPress={() => openCounted(ownLinks(report).open)}
    >
      <Row gap="md">
        {hasRoomForAvatar && (
          <Avatar
            name={user.displayName}
            tone={wholeLoad(report).overdue > 0 ? "danger" : "brand"}
          />
        )}
        <Column gap="hair" grow>
          <View style={styles.nameAndRole}>
            <AppText kind="heading">{user.displayName}</AppText>
            <AppText kind="caption" tone="quiet">
              {ROLE_NAMES[user.role]}
              {!user.active && " · deactivated"}
              {namesManager && manager && ` · reports to ${manager.displayName}`}
            </AppText>
          </View>
          <Row gap="xs">
            <Icon name={standing.icon} size={14} tone={standing.tone} />
            <AppText
              kind={standing.tone === "quiet" ? "small" : "smallStrong"}
              tone={standing.tone}
            >
              {standing.label}
            </AppText>
          </Row>
          {flag && <Pill label={flag} tone="warning" icon="user-x" />}
          {below && <TeamStanding overdue={below.overdue} />}
        </Column>
        <TodayRing own={own} />
      </Row>
      {(own.open > 0 || !below) && <LoadBar own={own} scale={barScale} />}
      {/* The words inside the ring cannot grow. */}
      {largeText && todayTotal(own) > 0 && (
        <AppText kind="caption" tone="quiet">
          {todayWords(own)}
        </AppText>
      )}
    </Tappable>
  );
}

export const ReportCard = memo(function ReportCard(props: ReportCardProps): ReactElement {
  const { user, own, below } = props.report;
  const links = ownLinks(props.report);
  return (
    <RaisedCard gap="sm" style={styles.card}>
      <Person {...props} />
      <CountCells links={links}>
        {user.active && (
          <CellAction
            icon="plus"
            label="Assign"
            spoken={`Assign a task to ${user.displayName}`}
            onPress={() => openNewTaskFor(user)}
          />
        )}
        {!user.active && own.open > 0 && (
          <CellAction
            icon="corner-up-right"
            label="Move"
            spoken={`Move the tasks of ${user.displayName}`}
            onPress={() => openToMove(links.open)}
          />
        )}
      </CountCells>
      {below && (
        <Column gap="sm" style={styles.team}>
          <Rule />
          <SectionLabel>Their team · {peopleWords(below.people)}</SectionLabel>
          <CountCells links={teamLinks(user, below)}>
            <CellAction
              icon="arrow-right"
              label="Team"
              spoken={`Open the team of ${user.displayName}`}
              onPress={() => openTeamOf(user)}
            />
          </CountCells>
        </Column>
      )}
    </RaisedCard>
  );
});

const styles = StyleSheet.create({
  card: { flexGrow: 1, padding: SPACE.md, paddingTop: 10 },
  person: {
    flexGrow: 1,
    justifyContent: "space-between",
    gap: 6,
    paddingHorizontal: SPACE.hair,
  },
  nameAndRole: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    columnGap: SPACE.sm,
  },
  team: { paddingTop: SPACE.xs },
});
