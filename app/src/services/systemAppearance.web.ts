import type { ThemeSetting } from '@sumbi/core/accounts/user';
import type { Locale } from '@sumbi/core/contract/fields';
import { LANGUAGE_TAGS } from '../lib/formatters';

export function applySystemAppearance(theme: ThemeSetting, locale: Locale): void {
  document.documentElement.lang = LANGUAGE_TAGS[locale];
  document.documentElement.style.colorScheme = theme === 'system' ? 'light dark' : theme;
  // Browsers break Korean inside words by default.
  document.documentElement.style.wordBreak = locale === 'ko' ? 'keep-all' : 'normal';
}
