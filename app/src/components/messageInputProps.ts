import type { TextInputProps } from 'react-native';

/** The return key of a phone's keyboard confirms a word or starts a line. Only the button sends. */
export function getMessageInputProps(_onSend: () => void): TextInputProps {
  return { submitBehavior: 'newline' };
}
