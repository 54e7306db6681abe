import { useWindowDimensions } from 'react-native';
import { useFontScale } from '../components/fontScale';

const MIN_REGULAR_WIDTH = 360;

/** True when a line holds less text than on a regular phone: in a small window, or with large text. */
export function useIsNarrow(): boolean {
  return useWindowDimensions().width / useFontScale() < MIN_REGULAR_WIDTH;
}
