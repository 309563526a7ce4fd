import type { ReactElement } from "react";
import type { Read } from "../../hooks/useServerData";
import { MissingPage } from "../shell/MissingPage";

export function NoTaskPage({ read }: { read: Read<unknown> }): ReactElement {
  const reason = "It may have been deleted, or given to someone outside your team.";
  return <MissingPage what="Task" reason={reason} read={read} />;
}
