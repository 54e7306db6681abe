import type { ReactElement } from 'react';
import { Touchable } from '../Touchable';
import { PickerFrame, type PickerFrameProps } from './PickerFrame';

interface SelectFieldProps extends Omit<PickerFrameProps, 'children'> {
  placeholder: string;
  onPress(): void;
}

/** A field that opens a picker sheet. */
export function SelectField({ onPress, ...frameProps }: SelectFieldProps): ReactElement {
  const { label, value, placeholder } = frameProps;
  return (
    <PickerFrame {...frameProps}>
      {(displayedValue) => (
        <Touchable
          aria-label={`${label}: ${value || placeholder}`}
          onPress={() => onPress()}
          className="flex-1"
        >
          {displayedValue}
        </Touchable>
      )}
    </PickerFrame>
  );
}
