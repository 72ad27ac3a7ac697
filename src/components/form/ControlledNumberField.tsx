import { useState } from 'react';
import { Controller, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';
import { Platform, type KeyboardTypeOptions } from 'react-native';

import { TextField } from '../TextField';
import { parseDecimalInput } from './parseDecimalInput';

const MAX_TEXT_LENGTH = 20;

const KEYBOARD_TYPES = {
  integer: 'number-pad',
  decimal: 'decimal-pad',
  // The numeric keypad of iOS has no minus key.
  signedDecimal: Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric',
} satisfies Record<string, KeyboardTypeOptions>;

interface ControlledNumberFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPathByValue<Values, number>;
  /** A field whose validity depends on this one, and which is validated again with it. */
  dependentName?: FieldPathByValue<Values, number>;
  numberType: keyof typeof KEYBOARD_TYPES;
  label: string;
  /** Shown while the value is invalid. */
  errorMessage: string;
}

/** Keeps the text as it was typed, such as "46,", unless the value has been set from elsewhere. */
function getDisplayedText(value: number, typedText: string): string {
  if (Object.is(parseDecimalInput(typedText), value)) {
    return typedText;
  }
  return Number.isNaN(value) ? '' : String(value);
}

/** A TextField bound to a number of a react-hook-form form. An empty field is NaN, which every schema rejects. */
export function ControlledNumberField<Values extends FieldValues>(props: ControlledNumberFieldProps<Values>) {
  const { control, name, dependentName, numberType, label, errorMessage } = props;
  const [typedText, setTypedText] = useState('');
  return (
    <Controller
      control={control}
      name={name}
      rules={{ deps: dependentName }}
      render={({ field, fieldState }) => (
        <TextField
          ref={field.ref}
          label={label}
          keyboardType={KEYBOARD_TYPES[numberType]}
          maxLength={MAX_TEXT_LENGTH}
          value={getDisplayedText(field.value, typedText)}
          onChangeText={(text) => {
            setTypedText(text);
            field.onChange(parseDecimalInput(text));
          }}
          onBlur={field.onBlur}
          error={fieldState.invalid ? errorMessage : undefined}
        />
      )}
    />
  );
}
