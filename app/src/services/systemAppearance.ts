import type { ThemeSetting } from '@sumbi/core/accounts/user';
import type { Locale } from '@sumbi/core/contract/fields';
import { Appearance } from 'react-native';

/** Makes the controls that the system draws (keyboard, pickers, share sheet) follow the app. */
export function applySystemAppearance(theme: ThemeSetting, _locale: Locale): void {
  Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme);
}
