import type { ReactElement } from "react";
import type { Call } from "../../api/call";
import { useCsvExport } from "../../hooks/useCsvExport";
import { IconButton } from "../ui/buttons";

/** `name` begins the file's name, and today's date ends it. */
export function ExportButton({ name, call }: { name: string; call: Call<string> }): ReactElement {
  const { save, busy } = useCsvExport(name);
  return (
    <IconButton
      icon={busy ? "loader" : "download"}
      label="Export as CSV"
      aria-busy={busy}
      disabled={busy}
      onPress={() => save(call)}
    />
  );
}
