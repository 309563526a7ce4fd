import { router } from "expo-router";
import { type ReactElement, useState } from "react";
import { useUserList } from "../../hooks/useAdmin";
import { AddingPage } from "../shell/AddingPage";
import { IconButton } from "../ui/buttons";
import type { Choice } from "../ui/chips";
import { MenuChip } from "../ui/MenuChip";
import { PagedList } from "../ui/PagedList";
import { LinkRow } from "../ui/rows";
import { SearchRow } from "../ui/SearchBox";
import { BlankState } from "../ui/states";
import { personRow } from "./personRow";

const STATUSES: Choice<boolean | undefined>[] = [
  { value: undefined, label: "Everyone" },
  { value: true, label: "Active" },
  { value: false, label: "Deactivated" },
];

interface UserListPageProps {
  title?: string;
  /** Narrows the list to this person's direct reports. */
  managerId?: string;
}

export function UserListPage({ title = "Users", managerId }: UserListPageProps): ReactElement {
  const [q, setQ] = useState("");
  const [active, setActive] = useState<boolean | undefined>(managerId ? true : undefined);
  return (
    <AddingPage
      title={title}
      actions={
        <IconButton
          icon="upload"
          label="Import people"
          onPress={() => router.push("/admin/users/import")}
        />
      }
      add={{ icon: "user-plus", label: "New user", onPress: () => router.push("/admin/users/new") }}
    >
      <PagedList
        inCard
        query={useUserList({ q, active, managerId })}
        header={
          <SearchRow label="Search people" onSearch={setQ}>
            <MenuChip label="Status" choices={STATUSES} value={active} onChange={setActive} />
          </SearchRow>
        }
        empty={
          <BlankState
            icon="search"
            title="Nobody matches"
            message="Try another name, email or status."
          />
        }
        renderItem={person => (
          <LinkRow
            {...personRow(person)}
            onPress={() => router.push(`/admin/users/${person.id}`)}
          />
        )}
      />
    </AddingPage>
  );
}
