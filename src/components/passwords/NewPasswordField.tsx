import type { ComponentProps, ReactElement } from "react";
import type { FieldValues } from "react-hook-form";
import { LIMITS } from "../../../domain/limits";
import { FormTextField } from "../ui/formFields";

export function NewPasswordField<Values extends FieldValues, Output>(
  props: ComponentProps<typeof FormTextField<Values, Output>>
): ReactElement {
  return (
    <FormTextField
      password
      icon="lock"
      autoComplete="new-password"
      hint={`At least ${LIMITS.shortestPassword} characters`}
      {...props}
    />
  );
}
