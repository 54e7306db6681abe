import { collectFieldErrors } from '@sumbi/core/contract/fieldErrors';
import {
  getObservationDate,
  getObservationName,
  MAX_OBSERVATION_COUNT,
} from '@sumbi/core/marineLife/observation';
import { getPlaceName } from '@sumbi/core/places/placeName';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { DateTimeField } from '../../components/fields/DateTimeField';
import { SelectField } from '../../components/fields/SelectField';
import { TextField } from '../../components/fields/TextField';
import { routes } from '../../config/routes';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useLocale } from '../../hooks/useLocale';
import { reportInvalidInput } from '../../hooks/useSchemaForm';
import { getDeviceDate } from '../../lib/deviceDate';
import { goBack } from '../../lib/navigation';
import { playSuccessHaptic } from '../../services/haptics';
import { DivePickerSheet } from '../logbook/DivePickerSheet';
import { PhotoField } from '../media/PhotoField';
import { PhotoFormContent } from '../media/PhotoFormContent';
import { PlacePickerSheet } from '../places/PlacePickerSheet';
import { usePlace } from '../places/placeStore';
import { getDiveContext, parseDraft, type ObservationDraft } from './observationDraft';
import { useSaveObservation } from './observationQueries';
import { SpeciesPickerSheet } from './SpeciesPickerSheet';
import { useDiveLabel } from './useDiveLabel';

export function ObservationForm({
  id,
  initialDraft,
}: {
  id: string;
  initialDraft: ObservationDraft;
}): ReactElement {
  const { t } = useTranslation(['marineLife', 'common']);
  const locale = useLocale();
  const [isPhotoPending, setIsPhotoPending] = useState(false);
  const [draft, setDraft] = useState(initialDraft);
  const [isEdited, setIsEdited] = useState(false);
  const [showsErrors, setShowsErrors] = useState(false);
  const [openPicker, setOpenPicker] = useState<'dive' | 'site' | 'species' | null>(null);
  const site = usePlace(draft.siteId);
  const diveLabel = useDiveLabel(draft.diveLogId);
  const releaseGuard = useDiscardGuard(isEdited || isPhotoPending);
  const save = useSaveObservation(id);
  const parsed = parseDraft(draft);
  const errors = showsErrors && parsed.error ? collectFieldErrors(parsed.error) : {};
  const closePicker = (): void => setOpenPicker(null);

  function updateDraft(changes: Partial<ObservationDraft>): void {
    setDraft((current) => ({ ...current, ...changes }));
    setIsEdited(true);
  }

  function applyChoice(changes: Partial<ObservationDraft>): void {
    updateDraft(changes);
    closePicker();
  }

  function submitForm(): void {
    setShowsErrors(true);
    if (!parsed.success) return reportInvalidInput();
    save.mutate(parsed.data, {
      onSuccess: () => {
        playSuccessHaptic();
        releaseGuard();
        goBack(routes.marineLife);
      },
    });
  }

  return (
    <PhotoFormContent isPhotoPending={isPhotoPending} isSaving={save.isPending} onSave={submitForm}>
      <Card>
        <PhotoField
          onPendingChange={setIsPhotoPending}
          label={t('form.photo')}
          value={draft.photo}
          onChange={(photo) => updateDraft({ photo })}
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
          <TextField
            label={t('form.count')}
            inputMode="numeric"
            value={draft.countText}
            error={errors.count && t('form.countRange', { max: MAX_OBSERVATION_COUNT })}
            onChangeText={(countText) => updateDraft({ countText })}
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
        photo={draft.photo}
        onClose={closePicker}
        onSelect={applyChoice}
      />
    </PhotoFormContent>
  );
}
