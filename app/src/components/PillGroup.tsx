import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Field } from './fields/Field';
import type { IconName } from './Icon';
import { Pill } from './Pill';

export interface Option<Value> {
  value: Value;
  label: string;
  icon?: IconName;
}

interface PillGroupProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange(value: Value): void;
  /** Called when the selected pill is pressed again, if the choice is optional. */
  onClear?(): void;
  error?: string;
}

/** A labelled single choice. */
export function PillGroup<Value>(props: PillGroupProps<Value>): ReactElement {
  const { label, options, value, onChange, onClear, error } = props;
  return (
    <Field label={label} error={error}>
      <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-x-2">
        {options.map((option) => (
          <Pill
            key={String(option.value)}
            role="radio"
            label={option.label}
            icon={option.icon}
            selected={option.value === value}
            onPress={() => (option.value === value && onClear ? onClear() : onChange(option.value))}
          />
        ))}
      </View>
    </Field>
  );
}
