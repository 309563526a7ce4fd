import type { ReactElement } from "react";
import { useAccount } from "../../hooks/useAdmin";
import { MissingPage } from "../shell/MissingPage";
import { AccountStatus } from "./AccountStatus";
import { UserForm } from "./UserForm";

export function EditUserPage({ id }: { id: string }): ReactElement {
  const read = useAccount(id);
  if (!read.data) return <MissingPage what="User" reason="Check the link." read={read} />;
  return (
    <UserForm user={read.data}>
      <AccountStatus account={read.data} />
    </UserForm>
  );
}
