import type { ReactElement } from "react";
import { UserListPage } from "../../../src/components/admin/UserListPage";

export default function UsersRoute(): ReactElement {
  return <UserListPage />;
}
