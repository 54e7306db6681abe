import type { ReactElement } from 'react';
import { Pill } from './Pill';
import type { Option } from './PillGroup';
import { PillRow } from './PillRow';

interface PillFilterProps<Value> {
  /** Read by screen readers only. */
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
}

/** A single choice in the header of a padded list. */
export function PillFilter<Value extends string>({
  label,
  options,
  value,
  onChange,
}: PillFilterProps<Value>): ReactElement {
  return (
    <PillRow role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <Pill
          key={option.value}
          role="radio"
          label={option.label}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </PillRow>
  );
}
