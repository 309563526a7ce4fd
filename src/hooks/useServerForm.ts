import { zodResolver } from "@hookform/resolvers/zod";
import { useRef } from "react";
import {
  type DefaultValues,
  type FieldValues,
  type Path,
  type UseFormReturn,
  useForm,
} from "react-hook-form";
import type { ZodType } from "zod";
import { ServerError } from "../api/serverError";

interface ServerFormOptions<Typed extends FieldValues, Checked> {
  schema: ZodType<Checked, Typed>;
  defaultValues: DefaultValues<Typed>;
  send: (values: Checked) => Promise<unknown>;
}

export interface ServerForm<Typed extends FieldValues, Checked> {
  form: UseFormReturn<Typed, unknown, Checked>;
  submit: () => Promise<void>;
  busy: boolean;
  /** Why it was not saved, when no one field is at fault. */
  problem: string | undefined;
}

/** A form that waits for the server instead of queueing, and shows a refusal beside its field. */
export function useServerForm<Typed extends FieldValues, Checked>({
  schema,
  defaultValues,
  send,
}: ServerFormOptions<Typed, Checked>): ServerForm<Typed, Checked> {
  const form = useForm<Typed, unknown, Checked>({ resolver: zodResolver(schema), defaultValues });
  const { isSubmitting, errors } = form.formState;
  const sending = useRef(false);

  function show(error: Error): void {
    const faults = Object.entries(error instanceof ServerError ? error.fields : {}).filter(
      ([field]) => field in defaultValues
    );
    for (const [field, message] of faults) {
      form.setError(field as Path<Typed>, { message }, { shouldFocus: true });
    }
    if (faults.length === 0) form.setError("root", { message: error.message });
  }

  async function submit(): Promise<void> {
    // The Enter key does not know that the button is busy.
    if (sending.current) return;
    sending.current = true;
    await form.handleSubmit(values => send(values).catch(show))();
    sending.current = false;
  }

  return { form, submit, busy: isSubmitting, problem: errors.root?.message };
}
