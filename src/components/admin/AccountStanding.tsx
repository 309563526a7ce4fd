import { useMutation } from "@tanstack/react-query";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { Account } from "../../../domain/schemas/people";
import { pluralize } from "../../../domain/text";
import { peopleCalls } from "../../api/people";
import { useDirectWrite } from "../../hooks/useDirectWrite";
import { useViewer } from "../../store/session/signIn";
import { taskListHref } from "../taskList/taskListHref";
import { ActionButton } from "../ui/buttons";
import { askToConfirm } from "../ui/dialogs";
import { RaisedCard, Row } from "../ui/layout";
import { Pill } from "../ui/Pill";
import { LinkRow } from "../ui/rows";
import { Notice } from "../ui/states";

/** Whether the person can sign in, and the work that they would leave behind. */
export function AccountStanding({ account }: { account: Account }): ReactElement {
  const { id, displayName, active, unfinishedTasks } = account;
  const write = useDirectWrite();
  const who = useViewer().id === id ? "You" : "They";
  const unfinished = pluralize(unfinishedTasks, "unfinished task");
  const change = useMutation({
    mutationFn: (body: { active: boolean }) => write(peopleCalls.edit(id, body)),
  });

  async function deactivate(): Promise<void> {
    const left =
      unfinishedTasks > 0 ? `${unfinished} will need a new owner.` : "No tasks are left.";
    const agreed = await askToConfirm({
      title: `Deactivate ${displayName}?`,
      message: `${who} will be signed out everywhere, until the account is reactivated. ${left}`,
      confirmLabel: "Deactivate",
      danger: true,
    });
    if (agreed) change.mutate({ active: false });
  }

  return (
    <RaisedCard gap="sm">
      <Row wrap style={styles.apart}>
        <View role="status">
          <Pill tone={active ? "good" : "danger"} label={active ? "Active" : "Deactivated"} />
        </View>
        <ActionButton
          kind={active ? "danger" : "secondary"}
          label={active ? "Deactivate" : "Reactivate"}
          busy={change.isPending}
          onPress={active ? deactivate : () => change.mutate({ active: true })}
        />
      </Row>
      {change.error && <Notice tone="danger" message={change.error.message} />}
      {unfinishedTasks > 0 && (
        <LinkRow
          icon={active ? "check-square" : "alert-triangle"}
          tone={active ? undefined : "warning"}
          label={unfinished}
          detail={active ? undefined : "Give them to someone else"}
          onPress={() =>
            router.push(taskListHref({ view: "unfinished", assigneeId: id }, displayName))
          }
        />
      )}
    </RaisedCard>
  );
}

const styles = StyleSheet.create({ apart: { justifyContent: "space-between" } });
