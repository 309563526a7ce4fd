import type { ReactElement } from "react";
import { isRejection } from "../../api/serverError";
import type { Read } from "../../hooks/useServerData";
import { goBack } from "../shell/PageHeading";
import { FormPage } from "../shell/pages";
import { ActionButton } from "../ui/buttons";
import { NotLoaded } from "../ui/Loaded";
import { BlankState } from "../ui/states";

/** Says "not found" only when the server has said so, never for a load that failed. */
export function NoTaskPage({ title, read }: { title: string; read: Read<unknown> }): ReactElement {
  return (
    <FormPage title={title}>
      {isRejection(read.error) ? (
        <BlankState
          icon="search"
          title="Task not found"
          message="It may have been deleted, or given to someone outside your team."
        >
          <ActionButton kind="secondary" label="Go back" onPress={goBack} />
        </BlankState>
      ) : (
        <NotLoaded query={read} />
      )}
    </FormPage>
  );
}
