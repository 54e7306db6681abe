import type { MapSize } from '@sumbi/core/places/camera';
import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** Returns the size of the view that gets the handler. It keeps its value while the view is hidden. */
export function useMapSize(): [MapSize | null, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<MapSize | null>(null);
  function measureSize({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (layout.width > 0 && layout.height > 0)
      setSize({ width: layout.width, height: layout.height });
  }
  return [size, measureSize];
}
