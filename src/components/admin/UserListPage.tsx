import { router } from "expo-router";
import { type ReactElement, useState } from "react";
import { useUserList } from "../../hooks/useAdmin";
import { PushedPage } from "../shell/pages";
import { IconButton } from "../ui/buttons";
import { type Choice, ChipRow } from "../ui/chips";
import { Column } from "../ui/layout";
import { MenuChip } from "../ui/MenuChip";
import { PagedList } from "../ui/PagedList";
import { SearchBox } from "../ui/SearchBox";
import { BlankState } from "../ui/states";
import { CardLink } from "./CardLink";
import { personRow } from "./personRow";

const STANDINGS: Choice<boolean | undefined>[] = [
  { value: undefined, label: "Everyone" },
  { value: true, label: "Active" },
  { value: false, label: "Deactivated" },
];

export function UserListPage(): ReactElement {
  const [q, setQ] = useState("");
  const [active, setActive] = useState<boolean>();
  return (
    <PushedPage
      title="Users"
      actions={
        <IconButton
          kind="primary"
          icon="user-plus"
          label="New user"
          onPress={() => router.push("/admin/users/new")}
        />
      }
    >
      <PagedList
        gap="sm"
        query={useUserList({ q, active })}
        header={
          <Column gap="xs">
            <SearchBox label="Search by name or email" onSearch={setQ} />
            <ChipRow>
              <MenuChip label="Status" choices={STANDINGS} value={active} onChange={setActive} />
            </ChipRow>
          </Column>
        }
        empty={
          <BlankState icon="search" title="Nobody matches" message="Try another name or status." />
        }
        renderItem={person => (
          <CardLink
            {...personRow(person)}
            onPress={() => router.push(`/admin/users/${person.id}`)}
          />
        )}
      />
    </PushedPage>
  );
}
