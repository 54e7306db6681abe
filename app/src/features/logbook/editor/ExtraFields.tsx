import { CURRENTS, DIVE_TYPES } from '@sumbi/core/dives/dive';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { RatingField } from '../../../components/fields/RatingField';
import { PillGroup } from '../../../components/PillGroup';
import type { DiveFormValues } from './diveFormValues';
import { NameField } from './NameField';
import { NumberField } from './NumberField';
import { TextListField } from './TextListField';

export function ExtraFields(): ReactElement {
  const { t } = useTranslation('logbook');
  const diveType = useController<DiveFormValues, 'diveType'>({ name: 'diveType' }).field;
  const waterCurrent = useController<DiveFormValues, 'current'>({ name: 'current' }).field;
  const rating = useController<DiveFormValues, 'rating'>({ name: 'rating' }).field;
  return (
    <>
      <RatingField label={t('fields.rating')} value={rating.value} onChange={rating.onChange} />
      <PillGroup
        label={t('fields.diveType')}
        options={DIVE_TYPES.map((value) => ({ value, label: t(`diveTypes.${value}`) }))}
        value={diveType.value}
        onChange={diveType.onChange}
        onClear={() => diveType.onChange(null)}
      />
      <PillGroup
        label={t('fields.current')}
        options={CURRENTS.map((value) => ({ value, label: t(`currents.${value}`) }))}
        value={waterCurrent.value}
        onChange={waterCurrent.onChange}
        onClear={() => waterCurrent.onChange(null)}
      />
      <NumberField path="avgDepthM" label={t('fields.avgDepthM')} />
      <NameField name="tripName" />
      <NameField name="resortName" />
      <TextListField name="tags" />
    </>
  );
}
