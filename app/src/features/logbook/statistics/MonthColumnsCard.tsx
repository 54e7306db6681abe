import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { Text } from '../../../components/Text';
import { useFormatters } from '../../../hooks/useFormatters';
import { useIsTextLarge } from '../../../hooks/useIsTextLarge';
import { useLocale } from '../../../hooks/useLocale';
import { BarRowsCard } from './BarRowsCard';

const MAX_COLUMN_HEIGHT = 96;
const MIN_COLUMN_HEIGHT = 3;

/** Twelve columns have no room for large text, which gets a row for each month instead. */
export function MonthColumnsCard({ monthCounts }: { monthCounts: number[] }): ReactElement {
  const { t } = useTranslation(['statistics', 'logbook']);
  const { formatDate } = useFormatters();
  const locale = useLocale();
  const isTextLarge = useIsTextLarge();
  const rows = monthCounts.map((count, index) => ({
    label: formatDate(`2000-${String(index + 1).padStart(2, '0')}-01`, 'month'),
    count,
  }));
  if (isTextLarge) return <BarRowsCard title={t('byMonth')} rows={rows} />;
  const maxCount = Math.max(1, ...monthCounts);
  return (
    <Card title={t('byMonth')}>
      <View className="flex-row items-end">
        {rows.map(({ label: monthName, count }, index) => (
          <View
            key={index}
            accessible
            role="group"
            aria-label={`${monthName}: ${t('logbook:diveCount', { count })}`}
            className="flex-1 items-center gap-1"
          >
            <Text variant="micro" color="title" numberOfLines={1} adjustsFontSizeToFit>
              {count > 0 ? count : ''}
            </Text>
            <View
              className={clsx('w-[64%] max-w-7 rounded-md', count > 0 ? 'bg-accent' : 'bg-border')}
              style={{
                height: Math.max(MIN_COLUMN_HEIGHT, (MAX_COLUMN_HEIGHT * count) / maxCount),
              }}
            />
            <Text variant="micro">{locale === 'en' ? monthName[0] : index + 1}</Text>
          </View>
        ))}
      </View>
    </Card>
  );
}
