import type { LocalDive } from '@sumbi/core/dives/localDive';
import { useMemo, type ReactElement } from 'react';
import { ListRow } from '../../../components/ListRow';
import { useFormatters } from '../../../hooks/useFormatters';
import { usePreference } from '../../../stores/preferenceStore';
import { useDiveTexts } from '../../logbook/useDiveTexts';
import { useLogbookState } from '../../logbook/useLogbook';

interface NumberedDive {
  dive: LocalDive;
  diveNo: number;
}

/** Returns the member's dives that pass `isIncluded`, newest first. */
export function useNumberedDives(isIncluded: (dive: LocalDive) => boolean): NumberedDive[] {
  const { orderedDives } = useLogbookState();
  const firstDiveNo = usePreference('earlierDiveCount') + 1;
  return useMemo(
    () =>
      orderedDives
        .flatMap((dive, index) => (isIncluded(dive) ? { dive, diveNo: firstDiveNo + index } : []))
        .reverse(),
    [orderedDives, firstDiveNo, isIncluded],
  );
}

/** A dive without its place, for a list whose dives all share one. */
export function MyDiveRow({
  dive: { fields },
  diveNo,
  onPress,
}: NumberedDive & { onPress(): void }): ReactElement {
  const { formatDate, formatMeasurement } = useFormatters();
  const { formatMinutes } = useDiveTexts();
  return (
    <ListRow
      icon="diving-scuba"
      tone="success"
      title={formatDate(fields.date, 'weekday')}
      subtitle={`#${diveNo} · ${formatMeasurement(fields.maxDepthM, 'length')} · ${formatMinutes(fields.bottomMin)}`}
      onPress={onPress}
    />
  );
}
