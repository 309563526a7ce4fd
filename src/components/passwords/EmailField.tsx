import type { ComponentProps, ReactElement } from "react";
import type { FieldValues } from "react-hook-form";
import { FormTextField } from "../ui/formFields";

export function EmailField<Values extends FieldValues, Output>(
  props: Omit<ComponentProps<typeof FormTextField<Values, Output>>, "label">
): ReactElement {
  return (
    <FormTextField
      label="Email"
      icon="mail"
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}
