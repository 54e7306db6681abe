import { parseDecimal } from '@sumbi/core/text/decimal';
import { useState, type ReactElement } from 'react';
import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';
import { TextField, type TextFieldProps } from './TextField';

const MAX_NUMBER_LENGTH = 12;

type FormNumberFieldProps<Values extends FieldValues, Output> = TextFieldProps & {
  control: Control<Values, unknown, Output>;
  name: Path<Values>;
  /** Converts the typed text to the form's value. The field must start blank if the units differ. */
  parseText?(text: string): number | null;
};

/** A typed number in a `useSchemaForm` form. Blank text is null, and other non-numeric text is NaN. */
export function FormNumberField<Values extends FieldValues, Output>({
  control,
  name,
  parseText = parseDecimal,
  ...props
}: FormNumberFieldProps<Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  const [text, setText] = useState(String(value ?? ''));
  return (
    <TextField
      ref={ref}
      value={text}
      onChangeText={(nextText) => {
        setText(nextText);
        onChange(parseText(nextText));
      }}
      onBlur={onBlur}
      error={fieldState.error?.message}
      keyboardType="decimal-pad"
      maxLength={MAX_NUMBER_LENGTH}
      {...props}
    />
  );
}
