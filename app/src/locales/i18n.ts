import '../lib/installPluralRules';
import type { Locale } from '@sumbi/core/contract/fields';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import type { resources as englishResources } from './en';
import type { Translation } from './translation';

type Resources = typeof englishResources;

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: Resources;
  }
}

const RESOURCE_LOADERS: Record<Locale, () => Promise<{ resources: Translation<Resources> }>> = {
  en: () => import('./en'),
  ko: () => import('./ko'),
  ja: () => import('./ja'),
  zh: () => import('./zh'),
};

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: {},
  defaultNS: 'common',
  fallbackLng: false,
  initAsync: false,
  // React renders strings as text, so escaping would show entities.
  interpolation: { escapeValue: false },
});

let requestedLocale: Locale | undefined;

/** Loads the texts of `locale` on demand and switches to it. */
export async function activateLocale(locale: Locale): Promise<void> {
  requestedLocale = locale;
  if (i18n.language === locale) return;
  const { resources } = await RESOURCE_LOADERS[locale]();
  for (const [namespace, texts] of Object.entries(resources)) {
    i18n.addResourceBundle(locale, namespace, texts);
  }
  if (requestedLocale === locale) await i18n.changeLanguage(locale);
}

/** Looks up a key that is built at run time, such as an error code, in every area's texts. */
export function findTranslation(key: string): string | undefined {
  return Object.keys(i18n.getDataByLanguage(i18n.language) ?? {})
    .map((namespace): unknown => i18n.getResource(i18n.language, namespace, key))
    .find((text) => typeof text === 'string');
}
