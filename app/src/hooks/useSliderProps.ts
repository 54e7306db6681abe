import { useState, type RefObject } from 'react';
import type { View, ViewProps } from 'react-native';
import { useKeyboardShortcuts } from './useKeyboardShortcuts';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** Returns the props that let a screen reader and the arrow keys operate a drawn slider. */
export function useSliderProps(
  sliderRef: RefObject<View | null>,
  onStep: (direction: 1 | -1) => void,
): ViewProps {
  const [isFocused, setIsFocused] = useState(false);
  useKeyboardShortcuts(
    sliderRef,
    isFocused ? { ArrowLeft: () => onStep(-1), ArrowRight: () => onStep(1) } : {},
  );
  return {
    accessible: true,
    role: 'slider',
    tabIndex: 0,
    accessibilityActions: ACCESSIBILITY_ACTIONS,
    onAccessibilityAction: ({ nativeEvent }) =>
      onStep(nativeEvent.actionName === 'increment' ? 1 : -1),
    onFocus: () => setIsFocused(true),
    onBlur: () => setIsFocused(false),
  };
}
