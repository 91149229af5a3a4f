import { TextField } from "@stillin/ui";
import type { ComponentProps } from "react";
import { Controller } from "react-hook-form";
import type { Control, FieldPathByValue, FieldValues } from "react-hook-form";

import { getFieldErrorMessage } from "@/lib/error-messages";

type FormTextFieldProps<Values extends FieldValues, Output> = ComponentProps<typeof TextField> & {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
};

/** A `TextField` bound to a form. A validation error takes precedence over the `error` prop. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  error,
  onChangeText,
  ...props
}: FormTextFieldProps<Values, Output>) {
  return (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState }) => (
        <TextField
          {...props}
          ref={field.ref}
          value={field.value}
          onBlur={field.onBlur}
          onChangeText={(text) => {
            field.onChange(text);
            onChangeText?.(text);
          }}
          error={getFieldErrorMessage(fieldState.error) ?? error}
        />
      )}
    />
  );
}
