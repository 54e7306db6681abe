import type { RefObject } from 'react';
import type { View } from 'react-native';

/** On a phone or tablet the pager's pan gesture receives pointer and trackpad input too. */
export function useMousePaging(
  _pagerRef: RefObject<View | null>,
  _onStep: (direction: number) => void,
): void {}
