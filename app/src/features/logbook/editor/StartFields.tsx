import { MIN_DATE } from '@sumbi/core/contract/fields';
import { getDateAtOffset, MAX_UTC_OFFSET_MIN } from '@sumbi/core/time/calendar';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DateTimeField } from '../../../components/fields/DateTimeField';
import { useIsTextLarge } from '../../../hooks/useIsTextLarge';
import type { DiveFormValues } from './diveFormValues';

export function StartFields(): ReactElement {
  const { t } = useTranslation('logbook');
  const isTextLarge = useIsTextLarge();
  const date = useController<DiveFormValues, 'date'>({ name: 'date' });
  const entryTime = useController<DiveFormValues, 'entryTime'>({ name: 'entryTime' });
  return (
    <View className="flex-row flex-wrap gap-3">
      <DateTimeField
        mode="date"
        label={t('fields.date')}
        value={date.field.value}
        onChange={date.field.onChange}
        error={date.fieldState.error?.message}
        minDate={MIN_DATE}
        maxDate={getDateAtOffset(new Date(), MAX_UTC_OFFSET_MIN)}
        className={isTextLarge ? 'w-full' : 'grow basis-[168px]'}
      />
      <DateTimeField
        mode="time"
        label={t('fields.entryTime')}
        value={entryTime.field.value}
        onChange={entryTime.field.onChange}
        onClear={() => entryTime.field.onChange(null)}
        className={isTextLarge ? 'w-full' : 'grow basis-[132px]'}
      />
    </View>
  );
}
