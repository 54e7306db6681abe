import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Pressable, type PressableProps } from 'react-native';
import { getKeyboardProps } from './touchableProps';

/** A pressable area with the button role and pressed and disabled feedback. */
export function Touchable({ className, role = 'button', ...props }: PressableProps): ReactElement {
  return (
    <Pressable
      {...getKeyboardProps()}
      {...props}
      role={role}
      className={clsx('active:opacity-60', props.disabled && 'opacity-40', className)}
    />
  );
}
