import type { PressableProps } from 'react-native';

/** The system activates a focused control of any role from a hardware keyboard. */
export function getKeyboardProps(): PressableProps {
  return {};
}
