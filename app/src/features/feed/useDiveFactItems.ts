import { DIVE_FACT_NAMES, type DiveFactName, type DiveFacts } from '@sumbi/core/posts/diveFacts';
import { useTranslation } from 'react-i18next';
import type { IconName } from '../../components/Icon';
import { useFormatters } from '../../hooks/useFormatters';
import { FIELD_ICONS } from '../logbook/fieldIcons';

const FACT_ICONS: Record<DiveFactName, IconName> = {
  ...FIELD_ICONS,
  date: FIELD_ICONS.start,
  profileDepthsM: 'chart-bell-curve-cumulative',
};

export interface DiveFactItem {
  name: DiveFactName;
  icon: IconName;
  /** The formatted value. */
  label: string;
  /** The value with the name of the fact. */
  accessibilityLabel: string;
}

/** Formats the facts that are set, in the viewer's language and units. */
export function useDiveFactItems(facts: DiveFacts): DiveFactItem[] {
  const { t } = useTranslation(['feed', 'common']);
  const { formatDate, formatMeasurement } = useFormatters();
  const { date, maxDepthM, bottomMin, waterTempC, visibilityM, profileDepthsM } = facts;
  const labels: Record<DiveFactName, string | false> = {
    date: date !== null && formatDate(date),
    maxDepthM: maxDepthM !== null && formatMeasurement(maxDepthM, 'length'),
    bottomMin: bottomMin !== null && t('common:duration.minutes', { minutes: bottomMin }),
    waterTempC: waterTempC !== null && formatMeasurement(waterTempC, 'temperature'),
    visibilityM: visibilityM !== null && formatMeasurement(visibilityM, 'length'),
    profileDepthsM: profileDepthsM !== null && t('facts.profileDepthsM'),
  };
  return DIVE_FACT_NAMES.flatMap((name) => {
    const label = labels[name];
    if (!label) return [];
    return {
      name,
      label,
      icon: FACT_ICONS[name],
      accessibilityLabel: t(`facts.${name}`, { value: label }),
    };
  });
}
