import type { TextInputProps } from 'react-native';

// Safari reports the Enter that confirms a word after compositionend, with this key code.
const COMPOSITION_KEY_CODE = 229;

/** Enter sends, unless Shift is held or an input method is composing a word. */
export function getMessageInputProps(onSend: () => void): TextInputProps {
  return {
    numberOfLines: 1,
    onKeyPress(event) {
      const { key, keyCode, shiftKey, isComposing } = event.nativeEvent as unknown as KeyboardEvent;
      if (key !== 'Enter' || shiftKey || isComposing || keyCode === COMPOSITION_KEY_CODE) return;
      event.preventDefault();
      onSend();
    },
  };
}
