import { useWindowDimensions } from 'react-native';
import { layout } from '../config/tokens';

interface WindowLayout {
  /** The menu is a side rail. */
  hasRail: boolean;
  /** List and detail show side by side. */
  isSplit: boolean;
}

export function useWindowLayout(): WindowLayout {
  const { width } = useWindowDimensions();
  return {
    hasRail: width >= layout.railMinWindowWidth,
    isSplit: width >= layout.splitMinWindowWidth,
  };
}
