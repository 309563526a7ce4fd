import { useMutation } from "@tanstack/react-query";
import { router } from "expo-router";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import type { Account, Team } from "../../../domain/schemas/people";
import { isolated, pluralize } from "../../../domain/text";
import type { Call } from "../../api/call";
import { peopleCalls } from "../../api/people";
import { useCurrentTime } from "../../hooks/useClock";
import { useDirectWrite } from "../../hooks/useDirectWrite";
import { useViewer } from "../../store/session/signIn";
import { SPACE } from "../../theme";
import { taskListHref } from "../taskList/taskListHref";
import { ActionButton } from "../ui/buttons";
import { askToConfirm } from "../ui/dialogs";
import { Row } from "../ui/layout";
import { Pill } from "../ui/Pill";
import { RowGroup } from "../ui/RowGroup";
import { LinkRow } from "../ui/rows";
import { Notice } from "../ui/states";
import { clockWords } from "../ui/timeWords";
import { TeamFormSheet } from "./TeamFormSheet";

function leftBehind({ unfinishedTasks, unassignedTasks, reports, teamsLed }: Account): string {
  const needs = [
    unfinishedTasks > 0 &&
      `${pluralize(unfinishedTasks, "unfinished task")} will need a new owner.`,
    unassignedTasks > 0 &&
      `Only Superadmins will see the ${pluralize(unassignedTasks, "unassigned task")} that they made.`,
    reports > 0 && `${pluralize(reports, "direct report")} will need a new manager.`,
    ...teamsLed.map(team => `${team.name} will need a new lead.`),
  ];
  return needs.filter(Boolean).join("\n") || "No tasks are left.";
}

/** Whether the person can sign in, and what they would leave behind. */
export function AccountStatus({ account }: { account: Account }): ReactElement {
  const { id, displayName, active, lockedUntil, unfinishedTasks, unassignedTasks, reports } =
    account;
  const write = useDirectWrite();
  const change = useMutation({ mutationFn: (call: Call<unknown>) => write(call) });
  const [openTeam, setOpenTeam] = useState<Team>();
  const who = useViewer().id === id ? "You" : "They";
  const now = useCurrentTime();

  async function deactivate(): Promise<void> {
    const agreed = await askToConfirm({
      title: `Deactivate ${displayName}?`,
      message: `${who} will be signed out everywhere, until the account is reactivated.\n\n${leftBehind(account)}`,
      confirmLabel: "Deactivate",
      danger: true,
    });
    if (agreed) change.mutate(peopleCalls.edit(id, { active: false }));
  }

  /** Once the person has left, each row says what is to be done about it. */
  const toDo = (detail: string): { tone?: "warning"; detail?: string } =>
    active ? {} : { tone: "warning", detail };

  return (
    <>
      {lockedUntil !== null && Date.parse(lockedUntil) > now && (
        <Notice
          tone="warning"
          icon="lock"
          message={`Locked until ${clockWords(lockedUntil)}, after too many wrong passwords`}
        >
          <ActionButton
            kind="plain"
            label="Unlock"
            onPress={() => change.mutate(peopleCalls.unlock(id))}
          />
        </Notice>
      )}
      {change.error && <Notice tone="danger" message={change.error.message} />}
      <RowGroup>
        <Row wrap style={styles.status}>
          <View role="status">
            <Pill tone={active ? "good" : "danger"} label={active ? "Active" : "Deactivated"} />
          </View>
          <ActionButton
            kind={active ? "danger" : "secondary"}
            label={active ? "Deactivate" : "Reactivate"}
            busy={change.isPending}
            onPress={
              active ? deactivate : () => change.mutate(peopleCalls.edit(id, { active: true }))
            }
          />
        </Row>
        {unfinishedTasks > 0 && (
          <LinkRow
            icon="check-square"
            label={pluralize(unfinishedTasks, "unfinished task")}
            {...toDo("Give them to someone else")}
            onPress={() =>
              router.push(taskListHref({ view: "unfinished", assigneeId: id }, displayName))
            }
          />
        )}
        {unassignedTasks > 0 && (
          <LinkRow
            icon="inbox"
            label={`Made ${pluralize(unassignedTasks, "unassigned task")}`}
            {...toDo("Give them to someone")}
            onPress={() =>
              router.push(
                taskListHref(
                  { view: "unfinished", assigneeId: "none", creatorId: id },
                  "Unassigned",
                  `Made by ${isolated(displayName)}`
                )
              )
            }
          />
        )}
        {reports > 0 && (
          <LinkRow
            icon="user"
            label={pluralize(reports, "direct report")}
            {...toDo("Give them a new manager")}
            onPress={() =>
              router.push({
                pathname: "/admin/users",
                params: { managerId: id, title: `Reports of ${displayName}` },
              })
            }
          />
        )}
        {account.teamsLed.map(team => (
          <LinkRow
            key={team.id}
            icon="users"
            label={`Leads ${team.name}`}
            {...toDo("Choose a new lead")}
            onPress={() =>
              setOpenTeam({
                ...team,
                leadUserId: id,
                lead: { id, displayName },
                leadDeactivated: !active,
              })
            }
          />
        ))}
      </RowGroup>
      {openTeam && <TeamFormSheet team={openTeam} onClose={() => setOpenTeam(undefined)} />}
    </>
  );
}

const styles = StyleSheet.create({
  status: {
    justifyContent: "space-between",
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
  },
});
