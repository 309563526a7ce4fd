import type { ReactElement } from "react";
import type { Read } from "../../hooks/useServerData";
import { MissingRecordPage } from "../sync/MissingRecordPage";

export function NoTaskPage({ id, read }: { id: string; read: Read<unknown> }): ReactElement {
  const reason = "It may have been deleted, or given to someone outside your team.";
  return <MissingRecordPage id={id} what="Task" reason={reason} read={read} />;
}
