import { createContext, useContext } from 'react';
import { lightColors, type Colors } from '../config/tokens';

export interface Theme {
  isDark: boolean;
  colors: Colors;
}

export const ThemeContext = createContext<Theme>({ isDark: false, colors: lightColors });

/** For colours that a class name cannot set: SVG, maps and third-party components. */
export function useTheme(): Theme {
  return useContext(ThemeContext);
}
