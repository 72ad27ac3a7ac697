import type { ComponentProps } from 'react';
import { Controller, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';

import { TextField } from '../TextField';

type InputProps = Omit<ComponentProps<typeof TextField>, 'ref' | 'value' | 'onChangeText' | 'onBlur' | 'error'>;

interface ControlledTextFieldProps<Values extends FieldValues, Output> extends InputProps {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  /** Shown while the value is invalid. The schemas' own messages are technical and untranslated. */
  errorMessage: string;
  /** Shows a character counter. Unlike `maxLength`, it does not truncate pasted text. */
  characterLimit?: number;
}

/** A TextField bound to a string value of a react-hook-form form. */
export function ControlledTextField<Values extends FieldValues, Output>({
  control,
  name,
  errorMessage,
  characterLimit,
  ...inputProps
}: ControlledTextFieldProps<Values, Output>) {
  return (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState }) => (
        <TextField
          ref={field.ref}
          value={field.value}
          onChangeText={field.onChange}
          onBlur={field.onBlur}
          error={fieldState.invalid ? errorMessage : undefined}
          detail={characterLimit === undefined ? undefined : `${field.value.length} / ${characterLimit}`}
          {...inputProps}
        />
      )}
    />
  );
}
