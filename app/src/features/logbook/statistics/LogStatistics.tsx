import type { LocalDive } from '@sumbi/core/dives/localDive';
import { computeStatistics, countDivesByYear, type Bin } from '@sumbi/core/dives/statistics';
import { computeTotals } from '@sumbi/core/dives/totals';
import { getUnitSymbol, type Quantity } from '@sumbi/core/dives/units';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollContent } from '../../../components/layout/ScrollContent';
import { PillFilter } from '../../../components/PillFilter';
import { useFormatters } from '../../../hooks/useFormatters';
import { usePreference } from '../../../stores/preferenceStore';
import { SeaCard, SeaCardFigures } from '../SeaCard';
import { useDiveTexts } from '../useDiveTexts';
import { BarRowsCard, type BarRow } from './BarRowsCard';
import { MonthColumnsCard } from './MonthColumnsCard';
import { RecordsCard } from './RecordsCard';

/** `allDives` must not be empty. */
export function LogStatistics({ allDives }: { allDives: readonly LocalDive[] }): ReactElement {
  const { t } = useTranslation(['statistics', 'logbook']);
  const { formatNumber } = useFormatters();
  const { formatDuration, formatMinutes, formatTitle } = useDiveTexts();
  const units = usePreference('units');
  const [chosenYear, setChosenYear] = useState('');
  const yearCounts = useMemo(() => countDivesByYear(allDives), [allDives]);
  const years = yearCounts.map(({ item }) => item);
  // A sync can remove the last dive of the chosen year. The empty string matches every year.
  const year = years.includes(chosenYear) ? chosenYear : '';
  const statistics = useMemo(() => {
    const dives = allDives.filter((dive) => dive.fields.date.startsWith(year));
    return { ...computeStatistics(dives, units), ...computeTotals(dives) };
  }, [allDives, year, units]);
  const { diveCount, totalBottomMin } = statistics;

  function convertBins(bins: Bin[], quantity: Quantity): BarRow[] {
    const symbol = getUnitSymbol(quantity, units);
    return bins.map(({ start, end, count }) => ({ label: `${start}–${end} ${symbol}`, count }));
  }

  return (
    <ScrollContent>
      <PillFilter
        label={t('period')}
        options={['', ...years].map((value) => ({ value, label: value || t('allYears') }))}
        value={year}
        onChange={setChosenYear}
      />
      <SeaCard>
        <SeaCardFigures
          stats={[
            { label: t('loggedDives'), value: formatNumber(diveCount) },
            { label: t('logbook:summary.totalTime'), value: formatDuration(totalBottomMin) },
            {
              label: t('averageTime'),
              value: formatMinutes(Math.round(totalBottomMin / diveCount)),
            },
          ]}
        />
      </SeaCard>
      <MonthColumnsCard monthCounts={statistics.monthCounts} />
      {year === '' && (
        <BarRowsCard
          title={t('byYear')}
          rows={yearCounts.map(({ item, count }) => ({ label: item, count }))}
        />
      )}
      <BarRowsCard
        title={t('byDepth')}
        color="highlight"
        rows={convertBins(statistics.depthBins, 'length')}
      />
      <BarRowsCard
        title={t('byTemperature')}
        color="resort"
        rows={convertBins(statistics.temperatureBins, 'temperature')}
      />
      <BarRowsCard
        hasLongLabels
        title={t('topSites')}
        rows={statistics.topPlaces.map(({ item, count }) => ({ label: formatTitle(item), count }))}
      />
      <BarRowsCard
        hasLongLabels
        title={t('topBuddies')}
        color="success"
        rows={statistics.topBuddyNames.map(({ item, count }) => ({
          label: item || t('logbook:member'),
          count,
        }))}
      />
      <RecordsCard records={statistics.records} />
    </ScrollContent>
  );
}
