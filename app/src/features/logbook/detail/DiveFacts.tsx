import type { FieldGroup } from '@sumbi/core/dives/conflict';
import type { DiveFields } from '@sumbi/core/dives/dive';
import { computeGasConsumption } from '@sumbi/core/dives/gas';
import type { DiveProfile } from '@sumbi/core/dives/profile';
import { computeAverageDepthM } from '@sumbi/core/dives/profileAnalysis';
import { getSurfaceIntervalMin } from '@sumbi/core/dives/timing';
import { convertFromMetric, getUnitSymbol } from '@sumbi/core/dives/units';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Stars } from '../../../components/Stars';
import { useFormatters } from '../../../hooks/useFormatters';
import { usePreference } from '../../../stores/preferenceStore';
import { FIELD_ICONS } from '../fieldIcons';
import { useDiveTexts } from '../useDiveTexts';
import { useFieldFormatter } from '../useFieldFormatter';
import { FactCard, type Fact } from './FactCard';

const WIDE_GROUPS: FieldGroup[] = ['tanks', 'equipment', 'tags'];

interface DiveFactsProps {
  fields: DiveFields;
  previousFields: DiveFields | undefined;
  profile: DiveProfile | null;
}

/** The recorded and the derived facts of a dive. */
export function DiveFacts({ fields, previousFields, profile }: DiveFactsProps): ReactElement {
  const { t } = useTranslation('logbook');
  const { formatNumber } = useFormatters();
  const { formatDuration } = useDiveTexts();
  const formatField = useFieldFormatter();
  const units = usePreference('units');
  const profileAvgDepthM = useMemo(() => profile && computeAverageDepthM(profile), [profile]);
  const avgDepthM = fields.avgDepthM ?? profileAvgDepthM;
  const intervalMin = previousFields ? getSurfaceIntervalMin(previousFields, fields) : null;
  const consumption = computeGasConsumption(fields, avgDepthM);

  function buildFact(group: FieldGroup): Fact {
    return {
      icon: FIELD_ICONS[group],
      label: t(`fields.${group}`),
      value: formatField(group, { ...fields, avgDepthM }),
      isWide: WIDE_GROUPS.includes(group),
    };
  }

  function buildRateFact(quantity: 'volume' | 'pressure', metricRate: number | null = null): Fact {
    const rate = convertFromMetric(metricRate ?? 0, quantity, units);
    const amount = `${formatNumber(rate, rate < 10 ? 2 : 1)} ${getUnitSymbol(quantity, units)}`;
    return {
      icon: quantity === 'volume' ? 'lungs' : 'gauge',
      label: t(`detail.consumption.${quantity}`),
      value: metricRate === null ? null : `${amount}/${t('minuteUnit')}`,
    };
  }

  const diveFacts: Fact[] = [
    buildFact('avgDepthM'),
    {
      icon: 'timer-sand',
      label: t('detail.surfaceInterval'),
      value: intervalMin === null ? null : formatDuration(intervalMin),
    },
    ...(['visibilityM', 'current', 'diveType'] as const).map(buildFact),
    { ...buildFact('rating'), value: fields.rating && <Stars rating={fields.rating} size={20} /> },
    ...(['importedNo', 'tags'] as const).map(buildFact),
  ];
  const gearFacts: Fact[] = [
    buildFact('tanks'),
    buildRateFact('volume', consumption?.volumeRateL),
    buildRateFact('pressure', consumption?.pressureRateBar),
    ...(['weightKg', 'suit', 'computerModel', 'equipment'] as const).map(buildFact),
  ];
  return (
    <>
      <FactCard title={t('sections.dive')} facts={diveFacts} />
      <FactCard title={t('sections.gear')} facts={gearFacts} />
    </>
  );
}
