import type { ComponentProps, ReactElement } from "react";
import { type Control, type FieldPath, type FieldValues, useController } from "react-hook-form";
import { ChoiceGroup } from "./chips";
import { TextField, type TextFieldProps } from "./TextField";

interface Binding<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...rest
}: Binding<Values, Output> & Omit<TextFieldProps, "ref">): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      value={value ?? ""}
      onChangeText={onChange}
      onBlur={onBlur}
      error={error?.message}
      {...rest}
    />
  );
}

export function FormChoiceGroup<Values extends FieldValues, Output>({
  control,
  name,
  ...rest
}: Binding<Values, Output> &
  Pick<ComponentProps<typeof ChoiceGroup>, "label" | "choices">): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <ChoiceGroup<unknown>
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
      {...rest}
    />
  );
}
