import type { Tank } from '@sumbi/core/dives/dive';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { TextField } from '../../../components/fields/TextField';
import type { DiveFormValues, DiveNumberName } from './diveFormValues';
import { getKeyboardType, MAX_NUMBER_LENGTH, useUnitLabel } from './formUnits';
import type { NumberName } from './numberInput';

type NumberPath = DiveNumberName | `tanks.${number}.${keyof Tank}`;

interface NumberFieldProps {
  path: NumberPath;
  label: string;
  /** A field whose validity depends on this one. */
  dependentPath?: NumberPath;
}

/** A number with its unit. */
export function NumberField({ path, label, dependentPath }: NumberFieldProps): ReactElement {
  const name = path.split('.').at(-1) as NumberName;
  const { field, fieldState } = useController<DiveFormValues, NumberPath>({
    name: path,
    rules: { deps: dependentPath },
  });
  return (
    <TextField
      label={label}
      suffix={useUnitLabel(name)}
      value={field.value}
      onChangeText={field.onChange}
      error={fieldState.error?.message}
      keyboardType={getKeyboardType(name)}
      maxLength={MAX_NUMBER_LENGTH}
      autoCorrect={false}
    />
  );
}
