import { useMutation, useMutationState } from "@tanstack/react-query";
import type { ReactElement } from "react";
import type { ProfilePatch, User } from "../../../domain/schemas/people";
import { peopleCalls } from "../../api/people";
import { replaceViewer, useUserSession, useViewer } from "../../store/session/signIn";
import { showToast } from "../../store/toasts";
import { SwitchRow } from "../ui/rows";
import { SettingsGroup } from "./SettingsGroup";

const KINDS = [
  {
    name: "pushAssignments",
    icon: "user-check",
    label: "Assignments",
    detail: "When a task is given to you",
  },
  {
    name: "pushReminders",
    icon: "clock",
    label: "Reminders",
    detail: "At 08:00 on the day, and two hours before",
  },
  {
    name: "pushUpdates",
    icon: "message-circle",
    label: "Updates",
    detail: "Comments, blocks, changes and issues",
  },
] as const;

const mutationKey = ["notification toggles"];

/** A toggle moves at once, and moves back if the server does not take it. */
function useToggles(): [User, (patch: ProfilePatch) => void] {
  const { server, cache } = useUserSession();
  const { mutate } = useMutation({
    mutationKey,
    // One at a time, so that the last tap wins.
    scope: { id: "notification toggles" },
    mutationFn: (body: ProfilePatch) => server.call(peopleCalls.editMe(body)),
    async onSuccess(user) {
      // A read that began before the tap would move the toggle back.
      await cache.queries.cancelQueries({ queryKey: peopleCalls.me().key });
      replaceViewer(user);
      cache.refresh("people");
    },
    onError: ({ message }) => showToast({ tone: "danger", message: `Not changed. ${message}` }),
  });
  const unanswered = useMutationState({
    filters: { mutationKey, status: "pending" },
    select: ({ state }) => state.variables,
  });
  return [Object.assign({}, useViewer(), ...unanswered), mutate];
}

export function NotificationToggles(): ReactElement {
  const [toggles, set] = useToggles();
  return (
    <SettingsGroup
      title="Notifications"
      note="These decide what rings. Your inbox gets everything."
    >
      <SwitchRow
        icon="bell"
        label="Allow notifications"
        value={toggles.pushEnabled}
        onChange={pushEnabled => set({ pushEnabled })}
      />
      {KINDS.map(({ name, ...row }) => (
        <SwitchRow
          key={name}
          {...row}
          disabled={!toggles.pushEnabled}
          value={toggles[name]}
          onChange={on => set({ [name]: on })}
        />
      ))}
    </SettingsGroup>
  );
}
