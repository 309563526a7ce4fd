import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTeamOverview } from "../../hooks/useCounts";
import { ActionButton } from "../ui/buttons";
import { BlankState } from "../ui/states";

/** A new site's first step, for a Superadmin. It goes once anyone is under them. */
export function AddPeople(): ReactElement | null {
  if (useTeamOverview().data?.reports.length !== 0) return null;
  return (
    <BlankState
      icon="users"
      title="Nobody here yet"
      message="Import everyone from a spreadsheet, or add them one by one, managers first."
    >
      <ActionButton
        icon="user-plus"
        label="Add people"
        onPress={() => router.push("/admin/users")}
      />
    </BlankState>
  );
}
