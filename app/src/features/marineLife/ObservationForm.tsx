import {
  getObservationDate,
  getObservationName,
  MAX_OBSERVATION_COUNT,
} from '@sumbi/core/marineLife/observation';
import { getPlaceName } from '@sumbi/core/places/placeName';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { DateTimeField } from '../../components/fields/DateTimeField';
import { FormTextField } from '../../components/fields/FormTextField';
import { SelectField } from '../../components/fields/SelectField';
import { routes } from '../../config/routes';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useLocale } from '../../hooks/useLocale';
import { reportInvalidInput, useSchemaForm } from '../../hooks/useSchemaForm';
import { getDeviceDate } from '../../lib/deviceDate';
import { goBack } from '../../lib/navigation';
import { playSuccessHaptic } from '../../services/haptics';
import { DivePickerSheet } from '../logbook/DivePickerSheet';
import { PhotoField } from '../media/PhotoField';
import { PhotoFormContent } from '../media/PhotoFormContent';
import { useFormRecovery } from '../media/useFormRecovery';
import { PlacePickerSheet } from '../places/PlacePickerSheet';
import { usePlace } from '../places/placeStore';
import { getDiveContext, observationDraftSchema, type ObservationDraft } from './observationDraft';
import { useSaveObservation } from './observationQueries';
import { SpeciesPickerSheet } from './SpeciesPickerSheet';
import { useDiveLabel } from './useDiveLabel';

interface ObservationFormProps {
  id: string;
  /** Names the form across restarts, which the random `id` of a new observation cannot. */
  formKey: string;
  initialDraft: ObservationDraft;
}

export function ObservationForm({ id, formKey, initialDraft }: ObservationFormProps): ReactElement {
  const { t } = useTranslation(['marineLife', 'common']);
  const locale = useLocale();
  const [isPhotoPending, setIsPhotoPending] = useState(false);
  const [openPicker, setOpenPicker] = useState<'dive' | 'site' | 'species' | null>(null);
  const form = useSchemaForm(observationDraftSchema, initialDraft);
  const { control } = form;
  const { errors, isDirty, isSubmitted } = form.formState;
  const draft = useWatch({ control, compute: (values: ObservationDraft) => values });
  const photo = draft.photoKey ? { key: draft.photoKey } : null;
  const site = usePlace(draft.siteId);
  const diveLabel = useDiveLabel(draft.diveLogId);
  const updateStoredInput = useFormRecovery(`observation:${formKey}`, form);
  const releaseGuard = useDiscardGuard(isDirty || isPhotoPending);
  const save = useSaveObservation(id);
  const closePicker = (): void => setOpenPicker(null);

  function updateDraft(changes: Partial<ObservationDraft>): void {
    form.setValues(changes, { shouldDirty: true });
    // `shouldValidate` would skip these fields, because no input registers them.
    if (isSubmitted) void form.trigger();
  }

  function applyChoice(changes: Partial<ObservationDraft>): void {
    updateDraft(changes);
    closePicker();
  }

  const submitForm = form.handleSubmit(
    (input) =>
      save.mutate(input, {
        onSuccess: () => {
          playSuccessHaptic();
          releaseGuard();
          goBack(routes.marineLife);
        },
      }),
    reportInvalidInput,
  );

  return (
    <PhotoFormContent isPhotoPending={isPhotoPending} isSaving={save.isPending} onSave={submitForm}>
      <Card>
        <PhotoField
          onPendingChange={setIsPhotoPending}
          label={t('form.photo')}
          value={photo}
          onChange={(newPhoto) => updateDraft({ photoKey: newPhoto?.key ?? '' })}
          onPickerToggle={updateStoredInput}
          error={errors.photoKey && t('form.photoRequired')}
        />
      </Card>
      <Card>
        <SelectField
          icon="notebook-outline"
          label={t('form.dive')}
          value={diveLabel}
          placeholder={t('form.linkDive')}
          onPress={() => setOpenPicker('dive')}
          onClear={() => updateDraft({ diveLogId: null })}
        />
        <SelectField
          icon="map-marker-outline"
          label={t('form.site')}
          value={site ? getPlaceName(site, locale) : undefined}
          placeholder={t('form.chooseSite')}
          onPress={() => setOpenPicker('site')}
          onClear={() => updateDraft({ siteId: null, lat: null, lng: null })}
        />
        <SelectField
          icon="fish"
          label={t('form.species')}
          value={getObservationName(draft, locale)}
          placeholder={t('form.chooseSpecies')}
          hint={draft.species?.scientificName}
          error={errors.candidateLabel && t('form.speciesRequired')}
          onPress={() => setOpenPicker('species')}
        />
        <View className="flex-row gap-3">
          <DateTimeField
            mode="date"
            label={t('form.date')}
            value={getObservationDate(draft)}
            maxDate={getDeviceDate()}
            error={errors.observedAt && t('common:validation.invalid')}
            onChange={(date) =>
              updateDraft({ observedAt: draft.observedAt.replace(/^[^T]+/, date) })
            }
            className="flex-[2]"
          />
          <FormTextField
            control={control}
            name="count"
            label={t('form.count')}
            inputMode="numeric"
            error={errors.count && t('form.countRange', { max: MAX_OBSERVATION_COUNT })}
            className="flex-1"
          />
        </View>
      </Card>
      <DivePickerSheet
        visible={openPicker === 'dive'}
        onClose={closePicker}
        onSelect={(dive) => applyChoice(getDiveContext(dive))}
      />
      <PlacePickerSheet
        includesPrivate
        kinds={['site']}
        visible={openPicker === 'site'}
        onClose={closePicker}
        onSelect={({ id: siteId, lat, lng }) => applyChoice({ siteId, lat, lng })}
      />
      <SpeciesPickerSheet
        visible={openPicker === 'species'}
        region={site?.region ?? null}
        photo={photo}
        onClose={closePicker}
        onSelect={applyChoice}
      />
    </PhotoFormContent>
  );
}
