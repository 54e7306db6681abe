import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** Returns a view's width, 0 until it is measured, and the `onLayout` handler that measures it. */
export function useMeasuredWidth(): [number, (event: LayoutChangeEvent) => void] {
  const [width, setWidth] = useState(0);
  function measureWidth({ nativeEvent }: LayoutChangeEvent): void {
    // A covered screen measures 0 in a browser.
    if (nativeEvent.layout.width > 0) setWidth(nativeEvent.layout.width);
  }
  return [width, measureWidth];
}
