import type { ReactElement } from "react";
import { isSuperadmin } from "../../domain/roles";
import { PageStack } from "../../src/components/shell/navigators";
import { FormPage } from "../../src/components/shell/pages";
import { BlankState } from "../../src/components/ui/states";
import { useViewer } from "../../src/store/session";

/** For anyone else no admin screen is mounted, so none makes a call that the server would refuse. */
export default function AdminLayout(): ReactElement {
  if (isSuperadmin(useViewer())) return <PageStack />;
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
