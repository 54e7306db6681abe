import { vars } from 'nativewind';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { darkColors } from '../../config/tokens';
import { ThemeContext } from '../../hooks/useTheme';

const DARK_THEME = { isDark: true, colors: darkColors };
const DARK_COLOR_VARIABLES = vars(darkColors);

/** A near-black area whose controls use the dark colours in both themes. */
export function MediaTheme({ children }: { children: ReactNode }): ReactElement {
  return (
    <ThemeContext value={DARK_THEME}>
      <View style={DARK_COLOR_VARIABLES} className="flex-1 bg-media">
        {children}
      </View>
    </ThemeContext>
  );
}
