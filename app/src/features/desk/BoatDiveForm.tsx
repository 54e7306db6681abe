import {
  boatDiveInputSchema,
  canReceiveBoatDive,
  type Board,
  type BoatDiveInput,
} from '@sumbi/core/bookings/desk';
import { bookingEndpoints } from '@sumbi/core/bookings/endpoints';
import { getPlaceName } from '@sumbi/core/places/placeName';
import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useContext, useState, type ReactElement } from 'react';
import { FormProvider, useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { DateTimeField } from '../../components/fields/DateTimeField';
import { FormNumberField } from '../../components/fields/FormNumberField';
import { FormTextField } from '../../components/fields/FormTextField';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { EmptyState } from '../../components/states/EmptyState';
import { Text } from '../../components/Text';
import { routes } from '../../config/routes';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useLocale } from '../../hooks/useLocale';
import { reportInvalidInput, useSchemaForm } from '../../hooks/useSchemaForm';
import { goBack } from '../../lib/navigation';
import { callApi } from '../../services/api/api';
import { showToast } from '../../services/toast';
import { usePreference } from '../../stores/preferenceStore';
import { refreshBookings } from '../bookings/bookingQueries';
import { FormUnitsContext, getKeyboardType, useUnitLabel } from '../logbook/editor/formUnits';
import { parseNumberInput } from '../logbook/editor/numberInput';
import { PlacePickerSheet } from '../places/PlacePickerSheet';
import { GuestChecklist } from './GuestChecklist';

function MeasurementField({
  name,
}: {
  name: 'waterTempC' | 'visibilityM' | 'maxDepthM' | 'bottomMin';
}): ReactElement {
  const { t } = useTranslation('logbook');
  const { control } = useFormContext<BoatDiveInput>();
  const units = useContext(FormUnitsContext);
  return (
    <FormNumberField
      control={control}
      name={name}
      label={t(`fields.${name}`)}
      suffix={useUnitLabel(name)}
      keyboardType={getKeyboardType(name)}
      parseText={(text) => parseNumberInput(name, text, units)}
      className="flex-1"
    />
  );
}

/** A catalogue site, or any typed name. */
function SiteFields(): ReactElement {
  const { t } = useTranslation('desk');
  const locale = useLocale();
  const { control, setValue } = useFormContext<BoatDiveInput>();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function setSite(placeName: string, siteId: string | null): void {
    setValue('siteId', siteId);
    setValue('placeName', placeName, { shouldDirty: true, shouldValidate: true });
  }

  return (
    <>
      <FormTextField
        control={control}
        name="placeName"
        label={t('boatDive.site')}
        onChangeText={(text) => setSite(text, null)}
      />
      <Button
        variant="secondary"
        icon="map-marker-outline"
        label={t('boatDive.chooseSite')}
        onPress={() => setIsPickerOpen(true)}
      />
      <PlacePickerSheet
        visible={isPickerOpen}
        kinds={['site']}
        onSelect={(site) => setSite(getPlaceName(site, locale), site.id)}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}

export function BoatDiveForm({ board }: { board: Board }): ReactElement {
  const { t } = useTranslation(['desk', 'logbook']);
  const { resortId, date } = board;
  const units = usePreference('units');
  const isOnline = useIsOnline();
  const [id] = useState(() => randomUUID());
  const bookings = board.bookings.filter((booking) => canReceiveBoatDive(booking, date));
  const form = useSchemaForm(boatDiveInputSchema, {
    id,
    date,
    placeName: '',
    bookingIds: bookings.map((booking) => booking.id),
  });
  const { control } = form;
  const entryTime = useController({ control, name: 'entryTime' });
  const { value: selectedIds = [], onChange: setSelectedIds } = useController({
    control,
    name: 'bookingIds',
  }).field;
  const releaseGuard = useDiscardGuard(Object.keys(form.formState.dirtyFields).length > 0);
  const creation = useMutation({
    mutationFn: (body: BoatDiveInput) =>
      callApi(bookingEndpoints.createBoatDive, { params: { id: resortId }, body }),
    onSuccess: ({ recipientCount }) => {
      showToast(t('boatDive.offered', { count: recipientCount }));
      releaseGuard();
      goBack(routes.resortDesk(resortId));
    },
    onSettled: refreshBookings,
  });
  const submitForm = form.handleSubmit((values) => creation.mutate(values), reportInvalidInput);
  if (bookings.length === 0) {
    return (
      <EmptyState
        icon="ferry"
        title={t('boatDive.noMembers')}
        hint={t('boatDive.hint')}
        action={{
          label: t('boatDive.openDesk'),
          onPress: () => goBack(routes.resortDesk(resortId)),
        }}
      />
    );
  }

  const submitButton = (
    <Button
      label={t('boatDive.submit')}
      disabled={!isOnline || selectedIds.length === 0}
      loading={creation.isPending}
      onPress={submitForm}
    />
  );
  return (
    <FormProvider {...form}>
      <ScrollContent footer={submitButton}>
        <Card>
          <SiteFields />
          <DateTimeField
            mode="time"
            label={t('logbook:fields.entryTime')}
            value={entryTime.field.value ?? null}
            error={entryTime.fieldState.error?.message}
            onChange={entryTime.field.onChange}
          />
        </Card>
        <Card title={t('boatDive.conditions')}>
          <FormUnitsContext value={units}>
            <View className="flex-row gap-3">
              <MeasurementField name="waterTempC" />
              <MeasurementField name="visibilityM" />
            </View>
            <View className="flex-row gap-3">
              <MeasurementField name="maxDepthM" />
              <MeasurementField name="bottomMin" />
            </View>
          </FormUnitsContext>
          <Text variant="caption">{t('boatDive.conditionsHint')}</Text>
        </Card>
        <Card title={t('boatDive.guests')}>
          <GuestChecklist bookings={bookings} selectedIds={selectedIds} onChange={setSelectedIds} />
        </Card>
      </ScrollContent>
    </FormProvider>
  );
}
