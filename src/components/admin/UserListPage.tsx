import { router } from "expo-router";
import { type ReactElement, useState } from "react";
import { useUserList } from "../../hooks/useAdmin";
import { PushedPage } from "../shell/pages";
import { ActionButton, IconButton } from "../ui/buttons";
import { type Choice, ChipRow } from "../ui/chips";
import { Column } from "../ui/layout";
import { MenuChip } from "../ui/MenuChip";
import { PagedList } from "../ui/PagedList";
import { LinkRow } from "../ui/rows";
import { SearchBox } from "../ui/SearchBox";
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
    <PushedPage
      title={title}
      actions={
        <IconButton
          icon="upload"
          label="Import people"
          onPress={() => router.push("/admin/users/import")}
        />
      }
      floating={
        <ActionButton
          icon="user-plus"
          label="New user"
          onPress={() => router.push("/admin/users/new")}
        />
      }
    >
      <PagedList
        inCard
        query={useUserList({ q, active, managerId })}
        header={
          <Column gap="xs">
            <SearchBox label="Search by name or email" onSearch={setQ} />
            <ChipRow>
              <MenuChip label="Status" choices={STATUSES} value={active} onChange={setActive} />
            </ChipRow>
          </Column>
        }
        empty={
          <BlankState icon="search" title="Nobody matches" message="Try another name or status." />
        }
        renderItem={person => (
          <LinkRow
            {...personRow(person)}
            onPress={() => router.push(`/admin/users/${person.id}`)}
          />
        )}
      />
    </PushedPage>
  );
}
