import { type ReactElement } from 'react';
import { ListRow } from '../../../components/ListRow';
import { useFormatters } from '../../../hooks/useFormatters';
import { useDiveTexts } from '../../logbook/useDiveTexts';
import type { NumberedDive } from './useNumberedDives';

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
