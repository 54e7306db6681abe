import type { Locale } from '@sumbi/core/contract/fields';
import { useTranslation } from 'react-i18next';

/** Returns the language on screen, which follows the preference once its texts have loaded. */
export function useLocale(): Locale {
  return useTranslation().i18n.language as Locale;
}
