import { useFormatters } from '../../hooks/useFormatters';
import { joinFacts } from '../../lib/joinFacts';
import { useLogbookState } from '../logbook/useLogbook';

/** Describes a linked dive in one line, or returns undefined if the log no longer has it. */
export function useDiveLabel(diveId: string | null): string | undefined {
  const { formatDate, formatMeasurement } = useFormatters();
  const dive = useLogbookState().divesById.get(diveId ?? '');
  if (!dive || dive.deletedAt) return undefined;
  const { date, entryTime, maxDepthM } = dive.fields;
  return joinFacts([formatDate(date), entryTime, formatMeasurement(maxDepthM, 'length')]);
}
