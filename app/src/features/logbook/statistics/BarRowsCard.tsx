import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { Text } from '../../../components/Text';
import type { ColorName } from '../../../config/tokens';
import { useFormatters } from '../../../hooks/useFormatters';
import { useIsTextLarge } from '../../../hooks/useIsTextLarge';
import { useTheme } from '../../../hooks/useTheme';

export interface BarRow {
  label: string;
  count: number;
}

interface BarRowsCardProps {
  title: string;
  rows: BarRow[];
  color?: ColorName;
  /** Gives names more room than figures need. */
  hasLongLabels?: boolean;
}

/** Dive counts as horizontal bars. Without rows it renders nothing. */
export function BarRowsCard({
  title,
  rows,
  color = 'accent',
  hasLongLabels,
}: BarRowsCardProps): ReactElement | null {
  const { t } = useTranslation('logbook');
  const { colors } = useTheme();
  const { formatNumber } = useFormatters();
  const isTextLarge = useIsTextLarge();
  if (rows.length === 0) return null;
  const nameClass = isTextLarge ? 'w-full' : 'w-[44%]';
  const figureClass = isTextLarge ? 'w-[38%] max-w-48' : 'w-[29%] max-w-28';
  const maxCount = Math.max(...rows.map((row) => row.count));
  return (
    <Card title={title}>
      <View className="gap-2">
        {rows.map(({ label, count }, index) => (
          <View
            key={index}
            accessible
            role="group"
            aria-label={`${label}: ${t('diveCount', { count })}`}
            className="flex-row flex-wrap items-center gap-x-2"
          >
            <Text
              variant="caption"
              color="body"
              numberOfLines={2}
              className={hasLongLabels ? nameClass : figureClass}
            >
              {label}
            </Text>
            <View className="h-3 flex-1 rounded-full bg-inset">
              <View
                className="h-3 rounded-full"
                style={{ width: `${(100 * count) / maxCount}%`, backgroundColor: colors[color] }}
              />
            </View>
            <Text
              variant="label"
              className={clsx('text-right', isTextLarge ? 'min-w-14' : 'min-w-9')}
            >
              {formatNumber(count)}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}
