import type { ReactElement, ReactNode } from "react";
import { isRejection } from "../../api/serverError";
import { ActionButton } from "../ui/buttons";
import { type Loadable, NotLoaded } from "../ui/Loaded";
import { BlankState } from "../ui/states";
import { useLeavePage } from "./PageHeading";
import { FormPage } from "./pages";

interface MissingPageProps {
  /** The kind of record, such as "Issue". */
  what: string;
  /** Why the server may have refused it. */
  reason: string;
  read: Loadable<unknown>;
  /** Shown only once the record is known to be missing. */
  children?: ReactNode;
}

/** A record's page without its record. Only the server's refusal counts as "not found". */
export function MissingPage({ what, reason, read, children }: MissingPageProps): ReactElement {
  const leave = useLeavePage();
  return (
    <FormPage title={what}>
      {isRejection(read.error) ? (
        <BlankState icon="search" title={`${what} not found`} message={reason}>
          <ActionButton kind="secondary" label="Go back" onPress={leave} />
        </BlankState>
      ) : (
        <NotLoaded query={read} />
      )}
      {isRejection(read.error) && children}
    </FormPage>
  );
}
