import { router } from "expo-router";
import { type ReactNode, useEffect, useState } from "react";
import { isSuperadmin } from "../../../domain/roles";
import { useViewer } from "../../store/session/signIn";
import { FormPage } from "../shell/pages";
import { BlankState } from "../ui/states";

/** For anyone else no admin screen is mounted, so none makes a call that the server would refuse. */
export function SuperadminsOnly({ children }: { children: ReactNode }): ReactNode {
  const allowed = isSuperadmin(useViewer());
  const [wasAllowed] = useState(allowed);
  const steppedDown = wasAllowed && !allowed;
  // Otherwise Back would lead through a pile of locked pages.
  useEffect(() => {
    if (steppedDown) router.dismissTo("/profile");
  }, [steppedDown]);

  if (allowed) return children;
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
