import type { ReactNode } from "react";
import { isSuperadmin } from "../../../domain/roles";
import { useViewer } from "../../store/session";
import { FormPage } from "../shell/pages";
import { BlankState } from "../ui/states";

/** For anyone else no admin screen is mounted, so none makes a call that the server would refuse. */
export function SuperadminsOnly({ children }: { children: ReactNode }): ReactNode {
  if (isSuperadmin(useViewer())) return children;
  return (
    <FormPage title="Admin">
      <BlankState
        icon="lock"
        title="For Superadmins only"
        message="Ask your administrator if an account or a team needs changing."
      />
    </FormPage>
  );
}
