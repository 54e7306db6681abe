import { createRequiredTextSchema, dateSchema } from '@sumbi/core/contract/fields';
import { MAX_NAME_LENGTH } from '@sumbi/core/dives/dive';
import type { LocalDive } from '@sumbi/core/dives/localDive';
import { isWithinTrip, listTripCandidates, type Trip } from '@sumbi/core/dives/trips';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button } from '../../../components/Button';
import { DateTimeField } from '../../../components/fields/DateTimeField';
import { FormTextField } from '../../../components/fields/FormTextField';
import { FormSheet, useSheetDiscardGuard } from '../../../components/FormSheet';
import { Columns } from '../../../components/layout/Columns';
import { Text } from '../../../components/Text';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { getDeviceDate } from '../../../lib/deviceDate';
import type { Logbook } from '../sync/logbook';
import { useLogbookState } from '../useLogbook';

const tripSchema = z.object({
  name: createRequiredTextSchema(MAX_NAME_LENGTH),
  firstDate: dateSchema,
  lastDate: dateSchema,
});

interface TripSheetProps {
  logbook: Logbook;
  /** Absent for a new trip. */
  trip?: Trip<LocalDive>;
  onSaved?(name: string): void;
  onClose(): void;
}

function TripForm({ logbook, trip, onSaved, onClose }: TripSheetProps): ReactElement {
  const { t } = useTranslation(['logbook', 'common']);
  const { orderedDives } = useLogbookState();
  const latestDate =
    orderedDives.filter((dive) => !dive.fields.tripName).at(-1)?.fields.date ?? getDeviceDate();
  const { control, setValue, handleSubmit, formState } = useSchemaForm(tripSchema, {
    name: trip?.name ?? '',
    firstDate: trip?.firstDate ?? latestDate,
    lastDate: trip?.lastDate ?? latestDate,
  });
  useSheetDiscardGuard(formState.isDirty);
  const [firstDate, lastDate] = useWatch({ control, name: ['firstDate', 'lastDate'] });
  const range = { firstDate, lastDate };
  const members = listTripCandidates(orderedDives, range, trip?.name);
  const saving = useMutation({
    async mutationFn(name: string) {
      const affectedIds = new Set([...members, ...(trip?.dives ?? [])].map((dive) => dive.id));
      await logbook.updateFields([...affectedIds], (fields) => ({
        ...fields,
        tripName: isWithinTrip(fields.date, range) ? name : null,
      }));
    },
    onSuccess(_result, name) {
      onSaved?.(name);
      onClose();
    },
  });
  return (
    <>
      <FormTextField control={control} name="name" label={t('trips.name')} />
      <Columns minColumnWidth={160}>
        {(['firstDate', 'lastDate'] as const).map((name) => (
          <DateTimeField
            key={name}
            mode="date"
            label={t(`trips.${name}`)}
            value={range[name]}
            error={formState.errors[name]?.message}
            onChange={(date) => setValue(name, date, { shouldDirty: true, shouldValidate: true })}
          />
        ))}
      </Columns>
      <Text variant="caption" aria-live="polite">
        {t('trips.memberCount', { count: members.length })}
      </Text>
      <Button
        label={t('common:actions.save')}
        disabled={members.length === 0}
        loading={saving.isPending}
        onPress={handleSubmit(({ name }) => saving.mutate(name))}
      />
    </>
  );
}

/** Groups the dives between two dates as a trip, or changes a trip's name and dates. */
export function TripSheet(props: TripSheetProps): ReactElement {
  const { t } = useTranslation('logbook');
  return (
    <FormSheet title={t(props.trip ? 'trips.edit' : 'trips.new')} onClose={props.onClose}>
      <TripForm {...props} />
    </FormSheet>
  );
}
