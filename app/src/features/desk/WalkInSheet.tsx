import { MAX_STAY_DAYS } from '@sumbi/core/bookings/booking';
import { walkInSchema, type WalkIn } from '@sumbi/core/bookings/desk';
import { bookingEndpoints } from '@sumbi/core/bookings/endpoints';
import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import { FormProvider, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { FormTextField } from '../../components/fields/FormTextField';
import { Stepper } from '../../components/fields/Stepper';
import { FormSheet, useSheetDiscardGuard } from '../../components/FormSheet';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { callApi } from '../../services/api/api';
import { playSuccessHaptic } from '../../services/haptics';
import { showToast } from '../../services/toast';
import { refreshBookings } from '../bookings/bookingQueries';
import { PartyFields } from '../bookings/form/PartyFields';

interface WalkInSheetProps {
  resortId: string;
  onClose(): void;
}

function WalkInForm({ resortId, onClose }: WalkInSheetProps): ReactElement {
  const { t } = useTranslation(['desk', 'bookings']);
  const [id] = useState(() => randomUUID());
  const form = useSchemaForm(walkInSchema, {
    id,
    name: '',
    dayCount: 1,
    divers: 1,
    party: [],
    note: '',
  });
  const { control } = form;
  const { value: dayCount = 1, onChange: setDayCount } = useController({
    control,
    name: 'dayCount',
  }).field;
  useSheetDiscardGuard(form.formState.isDirty);
  const walkIn = useMutation({
    mutationFn: (body: WalkIn) =>
      callApi(bookingEndpoints.createWalkIn, { params: { id: resortId }, body }),
    onSuccess: (_booking, { name }) => {
      playSuccessHaptic();
      showToast(t('bookings:results.check_in', { name }));
      onClose();
    },
    onSettled: refreshBookings,
  });
  return (
    <FormProvider {...form}>
      <FormTextField
        control={control}
        name="name"
        label={t('walkIn.name')}
        autoCapitalize="words"
        autoComplete="off"
        autoFocus
      />
      <Stepper
        label={t('walkIn.days')}
        value={dayCount}
        min={1}
        max={MAX_STAY_DAYS}
        onChange={setDayCount}
      />
      <PartyFields />
      <FormTextField
        control={control}
        name="note"
        label={t('bookings:note')}
        placeholder={t('walkIn.notePlaceholder')}
      />
      <Button
        label={t('bookings:actions.check_in')}
        loading={walkIn.isPending}
        onPress={form.handleSubmit((values) => walkIn.mutate(values))}
      />
    </FormProvider>
  );
}

export function WalkInSheet(props: WalkInSheetProps): ReactElement {
  const { t } = useTranslation('desk');
  return (
    <FormSheet title={t('walkIn.title')} onClose={props.onClose}>
      <WalkInForm {...props} />
    </FormSheet>
  );
}
