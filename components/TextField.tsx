import type { ReactNode } from "react";
import { AppTextInput, type AppTextInputProps } from "./AppTextInput";
import { Field, type FieldProps } from "./Field";

/** A field with one text input, and `children` below it. */
export function TextField({
  error,
  children,
  ...inputProps
}: FieldProps & AppTextInputProps): ReactNode {
  return (
    <Field label={inputProps.label} error={error}>
      <AppTextInput {...inputProps} />
      {children}
    </Field>
  );
}
