import { type Stay, type stayInputSchema } from '@sumbi/core/bookings/booking';
import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { Card } from '../../../components/Card';
import { PartyFields } from './PartyFields';
import { StayCalendar } from './StayCalendar';

type StayValues = z.output<typeof stayInputSchema>;

/** The dates and the party of the surrounding FormProvider. Empty dates mean no selection. */
export function StayFields({
  resortId,
  heldStay,
}: {
  resortId: string;
  heldStay?: Stay;
}): ReactElement {
  const { t } = useTranslation('bookings');
  const start = useController<StayValues, 'startDate'>({ name: 'startDate' });
  const end = useController<StayValues, 'endDate'>({ name: 'endDate' });
  const divers = useWatch<StayValues, 'divers'>({ name: 'divers' });
  return (
    <>
      <StayCalendar
        resortId={resortId}
        heldStay={heldStay}
        divers={divers}
        value={
          start.field.value ? { startDate: start.field.value, endDate: end.field.value } : null
        }
        error={(start.fieldState.error ?? end.fieldState.error)?.message}
        onChange={({ startDate, endDate }) => {
          start.field.onChange(startDate);
          end.field.onChange(endDate);
          // Marks the field as touched, so that a stay that is too long is reported at once.
          end.field.onBlur();
        }}
      />
      <Card title={t('party.title')}>
        <PartyFields includesSelf />
      </Card>
    </>
  );
}
