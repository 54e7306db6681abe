import type { FieldGroup } from '@sumbi/core/dives/conflict';
import type { DiveFields } from '@sumbi/core/dives/dive';
import { computeTotals } from '@sumbi/core/dives/totals';
import type { PrintedFact, PrintTexts } from '@sumbi/core/logFiles/writers/writePrintHtml';
import type { ExportedDive } from '@sumbi/core/logFiles/writers/writerInput';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../hooks/useFormatters';
import { useLocale } from '../../../hooks/useLocale';
import { getDeviceDate } from '../../../lib/deviceDate';
import { LANGUAGE_TAGS } from '../../../lib/formatters';
import { joinFacts } from '../../../lib/joinFacts';
import { useDiveTexts } from '../../logbook/useDiveTexts';
import { useFieldFormatter } from '../../logbook/useFieldFormatter';

const FIGURE_GROUPS: FieldGroup[] = ['maxDepthM', 'bottomMin', 'waterTempC', 'visibilityM'];
const FACT_GROUPS: FieldGroup[] = [
  'buddies',
  'resortName',
  'tripName',
  'diveType',
  'current',
  'avgDepthM',
  'tanks',
  'weightKg',
  'suit',
  'equipment',
  'computerModel',
  'position',
  'tags',
  'rating',
];

/** Returns a function that words the printed logbook in the diver's language and units. */
export function usePrintTexts(): (dives: ExportedDive[], diverName: string) => PrintTexts {
  const { t } = useTranslation(['logFiles', 'logbook']);
  const locale = useLocale();
  const { formatDate, formatNumber, formatMeasurement } = useFormatters();
  const { formatTitle, formatStart, formatDuration } = useDiveTexts();
  const formatField = useFieldFormatter();
  const listFacts = (groups: FieldGroup[], fields: DiveFields): PrintedFact[] =>
    groups.map((group) => [t(`logbook:fields.${group}`), formatField(group, fields)]);

  return (dives, diverName) => {
    const { diveCount, totalBottomMin, deepestM } = computeTotals(dives);
    return {
      languageTag: LANGUAGE_TAGS[locale],
      title: t('print.title'),
      subtitle: joinFacts([diverName, formatDate(getDeviceDate())]),
      totals: [
        [t('logbook:summary.dives'), formatNumber(diveCount)],
        [t('logbook:summary.totalTime'), formatDuration(totalBottomMin)],
        [t('logbook:summary.deepest'), formatMeasurement(deepestM, 'length')],
      ],
      signatureLabel: t('print.signature'),
      describeDive: ({ fields }) => ({
        title: formatTitle(fields),
        subtitle: formatStart(fields),
        figures: listFacts(FIGURE_GROUPS, fields),
        facts: listFacts(FACT_GROUPS, fields),
      }),
    };
  };
}
