import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { UserListPage } from "../../../src/components/admin/UserListPage";

export default function UsersRoute(): ReactElement {
  const { managerId, title } = useLocalSearchParams<{ managerId?: string; title?: string }>();
  return <UserListPage managerId={managerId} title={title} />;
}
