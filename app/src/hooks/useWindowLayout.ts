import { useWindowDimensions } from 'react-native';
import { layout } from '../config/tokens';

const SHORT_WINDOW_HEIGHT = 560;

interface WindowLayout {
  /** The menu is a side rail. */
  hasRail: boolean;
  /** List and detail show side by side. */
  isSplit: boolean;
  /** There is little room to stack controls, as on a phone in landscape. */
  isShort: boolean;
}

export function useWindowLayout(): WindowLayout {
  const { width, height } = useWindowDimensions();
  return {
    hasRail: width >= layout.railMinWindowWidth,
    isSplit: width >= layout.splitMinWindowWidth,
    isShort: height < SHORT_WINDOW_HEIGHT,
  };
}
