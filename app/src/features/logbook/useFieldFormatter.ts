import { listBuddies } from '@sumbi/core/dives/buddies';
import type { FieldGroup } from '@sumbi/core/dives/conflict';
import type { DiveFields, Tank } from '@sumbi/core/dives/dive';
import { identifyGasMix } from '@sumbi/core/dives/gas';
import { convertFromMetric, getUnitSymbol, type Quantity } from '@sumbi/core/dives/units';
import moment from 'moment';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { joinFacts } from '../../lib/joinFacts';
import { usePreference } from '../../stores/preferenceStore';
import { formatDivePosition, useDiveTexts } from './useDiveTexts';

/** Returns null for a value that was not recorded. */
export type FieldFormatter = (group: FieldGroup, fields: DiveFields) => string | null;

function formatUtcOffset(utcOffsetMin: number | null): string | null {
  return utcOffsetMin === null ? null : moment().utcOffset(utcOffsetMin).format('[UTC]Z');
}

/** Formats any field of a dive in the diver's language and units. */
export function useFieldFormatter(): FieldFormatter {
  const { t } = useTranslation(['logbook', 'common']);
  const { formatMeasurement, formatMeasurementValue, formatNumber } = useFormatters();
  const { formatPlace, formatStart, formatMinutes } = useDiveTexts();
  const units = usePreference('units');

  function formatOptional(value: number | null, quantity: Quantity): string | null {
    return value === null ? null : formatMeasurement(value, quantity);
  }

  function formatPressures({ startBar, endBar }: Tank): string | null {
    if (startBar === null && endBar === null) return null;
    const values = [startBar, endBar].map((bar) =>
      bar === null ? '–' : formatMeasurementValue(bar, 'pressure'),
    );
    return `${values.join(' → ')} ${getUnitSymbol('pressure', units)}`;
  }

  function formatTankSize({ sizeL }: Tank): string | null {
    if (sizeL === null) return null;
    const size = formatNumber(convertFromMetric(sizeL, 'tankSize', units), 1);
    return `${size} ${getUnitSymbol('tankSize', units)}`;
  }

  function formatTank(tank: Tank): string {
    const mix = identifyGasMix(tank);
    const gasName = mix && t(`gases.${mix.kind}`, { o2: mix.o2, he: mix.he });
    return joinFacts([gasName, formatTankSize(tank), formatPressures(tank)]);
  }

  const formatters: Record<FieldGroup, (fields: DiveFields) => string | null> = {
    start: (fields) => joinFacts([formatStart(fields), formatUtcOffset(fields.utcOffsetMin)]),
    maxDepthM: (fields) => formatOptional(fields.maxDepthM, 'length'),
    bottomMin: (fields) => formatMinutes(fields.bottomMin),
    avgDepthM: (fields) => formatOptional(fields.avgDepthM, 'length'),
    waterTempC: (fields) => formatOptional(fields.waterTempC, 'temperature'),
    visibilityM: (fields) => formatOptional(fields.visibilityM, 'length'),
    place: formatPlace,
    position: formatDivePosition,
    buddies: (fields) =>
      listBuddies(fields)
        .map((buddy) => buddy.name || t('member'))
        .join(', '),
    equipment: (fields) => fields.equipment.join(', '),
    tanks: (fields) => fields.tanks.map(formatTank).filter(Boolean).join('\n'),
    weightKg: (fields) => formatOptional(fields.weightKg, 'weight'),
    suit: (fields) => fields.suit,
    diveType: ({ diveType }) => diveType && t(`diveTypes.${diveType}`),
    current: ({ current }) => current && t(`currents.${current}`),
    tags: (fields) => fields.tags.join(', '),
    rating: ({ rating }) => (rating ? t('common:rating.stars', { count: rating }) : null),
    tripName: (fields) => fields.tripName,
    resortName: (fields) => fields.resortName,
    notes: (fields) => fields.notes,
    media: ({ media }) => (media.length > 0 ? t('photos.count', { count: media.length }) : null),
    importedNo: ({ importedNo }) => (importedNo === null ? null : `#${importedNo}`),
    computerModel: (fields) => fields.computerModel,
  };
  return (group, fields) => formatters[group](fields) || null;
}
