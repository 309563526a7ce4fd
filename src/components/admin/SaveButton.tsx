import type { ReactElement } from "react";
import type { FieldValues } from "react-hook-form";
import type { ServerForm } from "../../hooks/useServerForm";
import { ActionButton } from "../ui/buttons";
import { Notice } from "../ui/states";
import { NeedsConnection } from "./NeedsConnection";

type SaveButtonProps = Omit<ServerForm<FieldValues, unknown>, "form"> & { label: string };

/** A Save button that also shows why the form was not saved, or cannot be. */
export function SaveButton({ label, submit, busy, problem }: SaveButtonProps): ReactElement {
  return (
    <>
      {problem ? <Notice tone="danger" message={problem} /> : <NeedsConnection />}
      <ActionButton label={label} busy={busy} onPress={submit} />
    </>
  );
}
