import { useMemo } from 'react';
import { createFormatters, type Formatters } from '../lib/formatters';
import { usePreference } from '../stores/preferenceStore';
import { useLocale } from './useLocale';

export function useFormatters(): Formatters {
  const locale = useLocale();
  const units = usePreference('units');
  return useMemo(() => createFormatters(locale, units), [locale, units]);
}
