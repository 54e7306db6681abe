import type { LocalDive } from '@sumbi/core/dives/localDive';
import { computeTotals } from '@sumbi/core/dives/totals';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '../../../components/Text';
import { useFormatters } from '../../../hooks/useFormatters';
import { SeaCard, SeaCardFigures } from '../SeaCard';
import { useDiveTexts } from '../useDiveTexts';
import { DepthChart } from './DepthChart';

interface TotalsCardProps {
  /** Oldest first. */
  dives: readonly LocalDive[];
  earlierDiveCount?: number;
  children?: ReactNode;
}

/** The count, bottom time, deepest dive and depth chart of a log or a trip. */
export function TotalsCard({
  dives,
  earlierDiveCount = 0,
  children,
}: TotalsCardProps): ReactElement {
  const { t } = useTranslation('logbook');
  const { formatNumber, formatMeasurement } = useFormatters();
  const { formatDuration } = useDiveTexts();
  const totals = useMemo(() => computeTotals(dives), [dives]);
  return (
    <SeaCard>
      <SeaCardFigures
        stats={[
          { label: t('summary.dives'), value: formatNumber(totals.diveCount + earlierDiveCount) },
          { label: t('summary.totalTime'), value: formatDuration(totals.totalBottomMin) },
          { label: t('summary.deepest'), value: formatMeasurement(totals.deepestM, 'length') },
        ]}
      />
      <DepthChart dives={dives} />
      {earlierDiveCount > 0 && (
        <Text variant="caption" color="onMedia">
          {t('summary.includesEarlier', { count: earlierDiveCount })}
        </Text>
      )}
      {children}
    </SeaCard>
  );
}
