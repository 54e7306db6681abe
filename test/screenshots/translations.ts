import type { Locale } from '@sumbi/core/contract/fields';
import { createInstance } from 'i18next';
import type { Translate } from './scene';

interface Resources {
  [key: string]: string | Resources;
}

export interface Translations {
  translate: Translate;
  /** Every namespace and key segment. Error codes are among them. */
  keys: Set<string>;
  texts: Set<string>;
}

function listEntries(resources: Resources): [string, string | Resources][] {
  return Object.entries(resources).flatMap((entry) =>
    typeof entry[1] === 'string' ? [entry] : [entry, ...listEntries(entry[1])],
  );
}

export async function loadTranslations(locale: Locale): Promise<Translations> {
  const { resources } = await import(`../../app/src/locales/${locale}/index.ts`);
  const entries = listEntries(resources);
  return {
    translate: await createInstance().init({
      lng: locale,
      resources: { [locale]: resources },
      interpolation: { escapeValue: false },
    }),
    keys: new Set(entries.map(([key]) => key)),
    texts: new Set(entries.map(([, value]) => value).filter((value) => typeof value === 'string')),
  };
}
