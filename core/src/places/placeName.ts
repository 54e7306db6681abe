import type { Locale, LocalizedText } from '../contract/fields';

export interface NamedPlace {
  name: string;
  names: LocalizedText;
}

/** Returns the name in `locale`, or the place's own name if it has no translation. */
export function getPlaceName({ name, names }: NamedPlace, locale: Locale): string {
  return names[locale] || name;
}

/** Lists the distinct names of a place in all languages. */
export function listPlaceNames({ name, names }: NamedPlace): string[] {
  return [...new Set([name, ...Object.values(names)])];
}
