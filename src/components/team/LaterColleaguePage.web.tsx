import type { ReactElement } from "react";
import { LaterScript } from "../shell/LaterScript";
import type { Days } from "./periods";

/** A person's page for the overview, which is in the first script and must not import it. */
export function LaterColleaguePage(page: { id: string; days: Days }): ReactElement {
  return <LaterScript>{({ ColleaguePage }) => <ColleaguePage {...page} />}</LaterScript>;
}
