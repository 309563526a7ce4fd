import type { ReactElement } from "react";
import { UserForm } from "../../../src/components/admin/UserForm";

export default function NewUserRoute(): ReactElement {
  return <UserForm />;
}
