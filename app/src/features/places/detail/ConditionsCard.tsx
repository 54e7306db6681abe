import { convertFromMetric, getUnitSymbol, type Quantity } from '@sumbi/core/dives/units';
import type { MonthlyAverage, SiteDetail } from '@sumbi/core/places/site';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { Text, type TextProps } from '../../../components/Text';
import { useFormatters } from '../../../hooks/useFormatters';
import { usePreference } from '../../../stores/preferenceStore';

const MONTHS = Array.from({ length: 12 }, (_, index) => index + 1);
const MIN_BAR_HEIGHT = 4;
const MAX_BAR_HEIGHT = 52;
/** A full bar is 30 °C or 30 m, or the largest value if higher, so that sites are comparable. */
const DEFAULT_SCALE_MAX = 30;

interface MonthlyChartProps {
  title: string;
  averages: MonthlyAverage[];
  quantity: Quantity;
  barClassName: string;
}

// Twelve columns share 256 dp on the smallest phone. The accessible labels carry the full text.
function ColumnText(props: TextProps): ReactElement {
  return <Text variant="micro" numberOfLines={1} maxFontSizeMultiplier={1.2} {...props} />;
}

function MonthlyChart({
  title,
  averages,
  quantity,
  barClassName,
}: MonthlyChartProps): ReactElement | null {
  const { t } = useTranslation('places');
  const { formatDate, formatMeasurement, formatNumber } = useFormatters();
  const units = usePreference('units');
  if (averages.length === 0) return null;

  const monthLabels = t('conditions.monthLabels').split(' ');
  const scaleMax = Math.max(DEFAULT_SCALE_MAX, ...averages.map(({ average }) => average));
  const totalCount = averages.reduce((sum, { count }) => sum + count, 0);
  const describeMonth = ({ month, average, count }: MonthlyAverage): string => {
    const monthName = formatDate(`2000-${String(month).padStart(2, '0')}-01`, 'month');
    return `${monthName}: ${formatMeasurement(average, quantity)}, ${t('conditions.count', { count })}`;
  };

  return (
    <View className="gap-1">
      <View className="flex-row flex-wrap justify-between gap-x-2">
        <Text variant="label">{`${title} (${getUnitSymbol(quantity, units)})`}</Text>
        <Text variant="caption">{t('conditions.count', { count: totalCount })}</Text>
      </View>
      <View
        accessible
        role="img"
        aria-label={[title, ...averages.map(describeMonth)].join('. ')}
        className="flex-row items-end"
      >
        {MONTHS.map((month) => {
          const entry = averages.find((candidate) => candidate.month === month);
          const barHeight = Math.max(
            MIN_BAR_HEIGHT,
            ((entry?.average ?? 0) / scaleMax) * MAX_BAR_HEIGHT,
          );
          return (
            <View key={month} className="flex-1 items-center gap-0.5">
              {entry && (
                <ColumnText color="title">
                  {formatNumber(convertFromMetric(entry.average, quantity, units))}
                </ColumnText>
              )}
              <View
                className={clsx('w-2/3 max-w-7 rounded', entry ? barClassName : 'bg-border')}
                style={{ height: barHeight }}
              />
              <ColumnText color="body">{monthLabels[month - 1]}</ColumnText>
              <ColumnText style={{ fontWeight: '400' }}>
                {entry ? `(${entry.count})` : '–'}
              </ColumnText>
            </View>
          );
        })}
      </View>
    </View>
  );
}

export function ConditionsCard({
  conditions: { waterTempC, visibilityM },
}: Pick<SiteDetail, 'conditions'>): ReactElement {
  const { t } = useTranslation('places');
  const isEmpty = waterTempC.length === 0 && visibilityM.length === 0;
  return (
    <Card title={t('conditions.title')}>
      <MonthlyChart
        title={t('conditions.waterTemperature')}
        averages={waterTempC}
        quantity="temperature"
        barClassName="bg-highlight"
      />
      <MonthlyChart
        title={t('conditions.visibility')}
        averages={visibilityM}
        quantity="length"
        barClassName="bg-success"
      />
      <Text variant="caption">{t(isEmpty ? 'conditions.empty' : 'conditions.explanation')}</Text>
    </Card>
  );
}
