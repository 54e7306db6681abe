import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useWindowLayout } from '../hooks/useWindowLayout';
import { Pill } from './Pill';
import type { Option } from './PillGroup';

interface PillFilterProps<Value> {
  /** Read by screen readers only. */
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
}

/** A single choice in the header of a padded list. On a phone it scrolls across the gutters. */
export function PillFilter<Value extends string>({
  label,
  options,
  value,
  onChange,
}: PillFilterProps<Value>): ReactElement {
  // A mouse cannot swipe a row of pills sideways.
  const wraps = useWindowLayout().hasRail;
  const pills = (
    <View
      role="radiogroup"
      aria-label={label}
      className={clsx('flex-row gap-x-2', wraps ? 'flex-wrap' : 'px-4')}
    >
      {options.map((option) => (
        <Pill
          key={option.value}
          role="radio"
          label={option.label}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
  if (wraps) return pills;
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} className="-mx-4 -mb-1">
      {pills}
    </ScrollView>
  );
}
