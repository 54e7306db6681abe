import type { ReactElement } from 'react';
import { useFormatters } from '../../hooks/useFormatters';
import type { FieldProps } from './Field';
import { PickerFrame, type PickerFrameProps } from './PickerFrame';
import { SystemPicker, type SystemPickerProps } from './SystemPicker';

type DateTimeFieldProps = FieldProps &
  Omit<SystemPickerProps, 'children'> &
  Pick<PickerFrameProps, 'onClear'>;

/** A wall date (YYYY-MM-DD) or wall time (HH:mm), chosen with the platform's picker. */
export function DateTimeField(props: DateTimeFieldProps): ReactElement {
  const { hint, error, className, onClear, ...pickerProps } = props;
  const { label, mode, value } = pickerProps;
  const { formatDate } = useFormatters();
  return (
    <PickerFrame
      label={label}
      hint={hint}
      error={error}
      className={className}
      onClear={onClear}
      icon={mode === 'date' ? 'calendar-blank-outline' : 'clock-outline'}
      value={value && mode === 'date' ? formatDate(value) : value}
    >
      {(displayedValue) => <SystemPicker {...pickerProps}>{displayedValue}</SystemPicker>}
    </PickerFrame>
  );
}
