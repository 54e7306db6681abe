import type { RefObject } from 'react';
import type { View } from 'react-native';

/** Actions by `KeyboardEvent.key`. */
export type KeyboardShortcuts = Record<string, (() => void) | undefined>;

/** React Native reports no hardware key events outside a text input, so only the web has these. */
export function useKeyboardShortcuts(
  _scopeRef: RefObject<View | null>,
  _shortcuts: KeyboardShortcuts,
): void {}
