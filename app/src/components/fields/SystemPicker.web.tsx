import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { SystemPickerProps } from './SystemPicker';

/** The browser's input covers `children`. global.css shows it only while it has focus. */
export function SystemPicker(props: SystemPickerProps): ReactElement {
  const { label, mode, value, onChange, minDate, maxDate, children } = props;
  return (
    <View className="flex-1">
      <View aria-hidden>{children}</View>
      <input
        type={mode}
        aria-label={label}
        className="system-picker"
        value={value ?? ''}
        min={minDate}
        max={maxDate}
        onClick={(event) => event.currentTarget.showPicker()}
        onChange={(event) => event.target.value && onChange(event.target.value)}
      />
    </View>
  );
}
