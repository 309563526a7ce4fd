import type { ReactElement } from "react";
import { LaterScript } from "../shell/LaterScript";

/** A task's page for a screen of the first script, which must not import it. */
export function LaterTaskPage({ id }: { id: string }): ReactElement {
  return <LaterScript>{({ TaskPage }) => <TaskPage id={id} />}</LaterScript>;
}
